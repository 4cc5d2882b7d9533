import type { Id, Item } from '@/domain/types';
import { journalStore, type JournalStore } from '@/state/journal-store';

/** The chosen items. Null while the Gallery is not selecting. */
export const useSelection: JournalStore<ReadonlySet<Id> | null> = journalStore<ReadonlySet<Id> | null>(
  () => null,
);

export const select = (ids: Iterable<Id>): void => useSelection.setState(new Set(ids), true);

export const startSelecting = (): void => select([]);

export const stopSelecting = (): void => useSelection.setState(null, true);

export function toggleSelected({ id }: Item): void {
  const ids = new Set(useSelection.getState());
  if (!ids.delete(id)) ids.add(id);
  select(ids);
}
