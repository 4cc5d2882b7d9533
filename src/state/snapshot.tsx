import { useIsFocused } from 'expo-router';
import { createContext, use, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { KIND_NAMES } from '@/domain/collection';
import type { Journal } from '@/journal/journal';
import type { Snapshot } from '@/journal/snapshot';
import { useJournal } from './services';

/** One part of a journal, wherever it is shown. `select` must give a stored value, not build a new one. */
export function useSelected<Part>(journal: Journal, select: (snapshot: Snapshot) => Part): Part {
  return useSyncExternalStore(journal.subscribe, () => select(journal.snapshot));
}

/** For what shows the device's values too. Every write draws it again, unless its screen is covered. */
export function useDeviceSnapshot(): Snapshot {
  const journal = useJournal();
  const isFocused = useIsFocused();
  return useSelected(journal, (snapshot) => (isFocused ? snapshot : null)) ?? journal.snapshot;
}

/** Without the device's values, whose frequent writes then draw no screen again. */
export type ShownSnapshot = Omit<Snapshot, 'device' | 'deviceValues'>;

const SHOWN_PARTS = [...KIND_NAMES, 'settings', 'isWhole'] as const;

const Shown = createContext<ShownSnapshot | null>(null);

/** Stands around each screen. A covered one catches up when it is shown, so it never slows a save. */
export function SnapshotProvider({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const latest = useDeviceSnapshot();
  const [shown, setShown] = useState(latest);
  if (isFocused && SHOWN_PARTS.some((part) => latest[part] !== shown[part])) setShown(latest);
  return <Shown value={shown}>{children}</Shown>;
}

export const useSnapshot = (): ShownSnapshot => use(Shown)!;
