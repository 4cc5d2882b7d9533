import type { Bill } from '@/domain/payments/bill';
import type { Purchase } from '@/domain/types';
import { editPurchase } from '@/journal/purchase-edits';
import { useJournal } from '@/state/services';
import { announceUndo } from '../outcomes';

/** Saves a change to a purchase as it is now, then says so and offers Undo. It rejects if nothing was saved. */
export type PurchaseEdit = (
  bill: Bill,
  done: string,
  edit: (purchase: Purchase) => Purchase,
) => Promise<void>;

export function usePurchaseEdit(): PurchaseEdit {
  const journal = useJournal();
  return async (bill, done, edit) => announceUndo(done, await editPurchase(journal, bill, edit));
}
