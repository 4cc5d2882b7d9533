import type { Item, Purchase } from '@/domain/types';
import { editItem } from '@/journal/edits';
import { useJournal } from '@/state/services';
import { announceUndo } from '../outcomes';

/** Saves a change to an item's purchase, then says so and offers Undo. It rejects if nothing was saved. */
export type PurchaseEdit = (
  item: Item,
  done: string,
  edit: (purchase: Purchase) => Purchase,
) => Promise<void>;

export function usePurchaseEdit(): PurchaseEdit {
  const journal = useJournal();
  return async ({ id }, done, edit) => {
    const write = editItem(journal, id, (item) => ({
      ...item,
      purchase: item.purchase && edit(item.purchase),
    }));
    announceUndo(done, await write);
  };
}
