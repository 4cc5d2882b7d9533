// What the screens see of the backups.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { memoize } from '@/domain/memoize';
import type { Id } from '@/domain/types';
import type { Journal } from '@/journal/journal';
import type { BackupRecord } from './format/record';
import type { MergePreview } from './merge/preview';
import type { RestorePreview } from './restore';

export interface ListedBackup extends BackupRecord {
  /** False for a copy that lives only in the app's own storage. */
  isInPlace: boolean;
  isOwn: boolean;
}

export interface Listing {
  /** `none`: no folder has been chosen. `onDevice`: the chosen one would be lost with the device. */
  place: 'ready' | 'onDevice' | 'none' | 'unavailable';
  /** Newest first. */
  backups: ListedBackup[];
  /** How many photos the records name that are not on this device. */
  missingPhotos: number;
}

/** Long work that the collector asked for. The app stays usable meanwhile. */
export interface Task {
  kind: 'backUp' | 'saveFile' | 'export' | 'check' | 'restore' | 'sync' | 'merge' | 'remove';
  percent: number;
  cancel(): void;
}

export type Review =
  | { kind: 'restore'; preview: RestorePreview; isFile: boolean }
  /** `isSync`: merging says yes to that device, unless she has said no to it, and sends the result on. */
  | { kind: 'merge'; preview: MergePreview; isSync: boolean };

export interface BackupState {
  /** Null until the first look, soon after launch. */
  listing: Listing | null;
  task: Task | null;
  /** What the collector is looking over. */
  review: Review | null;
  /** The backups that automatic sync has left to her, each with how many records are to be decided. */
  waiting: Record<Id, { conflicts: number; atChangeCount: number }>;
}

export const backupStateOf: (journal: Journal) => StoreApi<BackupState> = memoize(() =>
  createStore<BackupState>(() => ({ listing: null, task: null, review: null, waiting: {} })),
);
