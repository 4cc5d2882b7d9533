import type { Settings } from '@/domain/settings';
import type { Journal } from '@/journal/journal';
import { journalStore } from './journal-store';
import { useJournal } from './services';
import { useSelected } from './snapshot';

/** The Gallery's sort and view. They are settings, since they are remembered. */
export type Arrangement = Pick<Settings, 'sortKey' | 'sortDir' | 'viewMode'>;

const useUnsaved = journalStore<Partial<Arrangement>>(() => ({}));

export function useArrangement<Key extends keyof Arrangement>(key: Key): Arrangement[Key] {
  const saved = useSelected(useJournal(), ({ settings }) => settings[key]);
  return useUnsaved((unsaved) => unsaved[key]) ?? saved;
}

/** Shows a choice without waiting for the disk. One that cannot be saved is taken back. */
export async function arrange(journal: Journal, settings: Partial<Arrangement>): Promise<void> {
  useUnsaved.setState(settings);
  const shown = useUnsaved.getState();
  await journal.write({ settings }).finally(() => {
    if (useUnsaved.getState() === shown) useUnsaved.setState({}, true);
  });
}
