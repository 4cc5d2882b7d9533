import type { Folder } from '../files/types';

/** Where backups go that are to leave the app's own storage. */
export interface BackupPlace {
  kind: 'icloud' | 'folder';
  /** Null where no folder was chosen. Rejects where the place cannot be reached. */
  connect(): Promise<Folder | null>;
  /** Absent where there is nothing to choose. Answers whether a folder was chosen. */
  choose?(): Promise<boolean>;
}

export const BACKUPS_FOLDER = 'backups';
