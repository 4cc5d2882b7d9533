import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import type { Settings } from '@/domain/settings';
import type { Journal } from '@/journal/journal';
import type { Snapshot } from '@/journal/snapshot';
import { useJournal } from './services';

/** The journal, for a screen. A covered screen catches up when it is shown, so it never slows a save. */
export function useSnapshot(): Snapshot {
  const journal = useJournal();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stops = [
        journal.subscribe(() => navigation.isFocused() && redraw()),
        navigation.addListener('focus', redraw),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [journal, navigation],
  );
  return useSyncExternalStore(subscribe, () => journal.snapshot);
}

/** One part of a journal, wherever it is shown. `select` must give a stored value, not build a new one. */
export function useSelected<Part>(journal: Journal, select: (snapshot: Snapshot) => Part): Part {
  return useSyncExternalStore(journal.subscribe, () => select(journal.snapshot));
}

export const useSettings = (): Settings => useSelected(useJournal(), ({ settings }) => settings);
