import { t } from '@lingui/core/macro';
import type { Bill } from '@/domain/payments/bill';
import { Refusal } from '@/domain/refusal';
import type { Purchase } from '@/domain/types';
import { editItem } from './edits';
import type { Journal } from './journal';
import type { Undo } from './undo';

/** Edits the latest value of a bill's purchase. */
export function editPurchase(
  journal: Journal,
  { id }: Bill,
  edit: (purchase: Purchase) => Purchase,
): Promise<Undo> {
  return editItem(journal, id, (item) => {
    if (!item.purchase) throw new Refusal(t`This purchase is no longer in the journal.`);
    return { ...item, purchase: edit(item.purchase) };
  });
}
