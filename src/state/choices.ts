// A choice of how things look is shown without waiting for the disk. One that cannot be saved is taken back.
import type { Change } from '@/journal/change';
import type { Journal } from '@/journal/journal';
import type { Snapshot } from '@/journal/snapshot';
import { journalStore } from './journal-store';
import { useJournal } from './services';
import { useSelected } from './snapshot';

const useUnsaved = journalStore<Record<string, unknown>>(() => ({}));

/** `key` is the name of a setting or of a device value. */
export function useChoice<Value>(key: string, saved: (snapshot: Snapshot) => Value): Value {
  const journal = useJournal();
  const unsaved = useUnsaved((all) => all[key] as Value | undefined);
  return useSelected(journal, (snapshot) => unsaved ?? saved(snapshot));
}

export async function saveChoice(
  journal: Journal,
  change: Pick<Change, 'settings' | 'device'>,
): Promise<void> {
  useUnsaved.setState({ ...change.settings, ...change.device });
  const shown = useUnsaved.getState();
  await journal.write(change).finally(() => {
    if (useUnsaved.getState() === shown) useUnsaved.setState({}, true);
  });
}
