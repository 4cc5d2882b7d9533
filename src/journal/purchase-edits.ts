import { t } from '@lingui/core/macro';
import { awaitedBillsFor, billsEndedBy, withArrivals } from '@/domain/orders/arrival';
import type { Bill } from '@/domain/payments/bill';
import { arrived } from '@/domain/payments/endings';
import { purchaseFieldsOf } from '@/domain/payments/purchase-in';
import { Refusal } from '@/domain/refusal';
import type { Day, Id, Item, Order, Purchase } from '@/domain/types';
import { byId } from './change';
import { toSave } from './edits';
import type { Journal } from './journal';
import type { Snapshot } from './snapshot';
import type { Undo } from './undo';

type PurchaseEdit = (purchase: Purchase) => Purchase;

/** Each edit goes onto the latest value of its bill's purchase, be that an item's or an order. */
export function purchaseChange(
  snapshot: Snapshot,
  now: Date,
  edits: (readonly [Bill, PurchaseEdit])[],
): { items: Map<Id, Item | null>; orders: Map<Id, Order | null> } {
  const items: Item[] = [];
  const orders: Order[] = [];
  for (const [{ id }, edit] of edits) {
    const [order, item] = [snapshot.find('orders', id), snapshot.item(id)];
    if (order) orders.push(toSave(snapshot, now, 'orders', { ...order, ...edit(order) }));
    else if (item?.purchase)
      items.push(toSave(snapshot, now, 'items', { ...item, purchase: edit(item.purchase) }));
    else throw new Refusal(t`This purchase is no longer in the journal.`);
  }
  return { items: byId(items), orders: byId(orders) };
}

/** Only the purchase changes: an edit that began from an earlier copy of an order would bring back its lines too. */
export function editPurchase(journal: Journal, bill: Bill, edit: PurchaseEdit): Promise<Undo> {
  const purchaseOnly: PurchaseEdit = (latest) => purchaseFieldsOf(edit(latest));
  return journal.write((snapshot) => purchaseChange(snapshot, journal.now(), [[bill, purchaseOnly]]));
}

/** The items have come: with the bill that is named, or else with all that they were awaited on. */
export function markArrived(journal: Journal, itemIds: readonly Id[], day: Day, by?: Bill): Promise<Undo> {
  // What an order had still to bring may have been deleted, or taken off it.
  if (by && itemIds.length === 0)
    return editPurchase(journal, by, (latest) => arrived(latest, latest.deliveredAt ?? day));
  return journal.write((snapshot) => {
    const arrivals = new Map<Id, { bill: Bill; ids: Set<Id> }>();
    for (const item of itemIds.flatMap((id) => snapshot.item(id) ?? [])) {
      for (const bill of by ? billsEndedBy(by, item) : awaitedBillsFor(item)) {
        if (!arrivals.has(bill.id)) arrivals.set(bill.id, { bill, ids: new Set() });
        arrivals.get(bill.id)!.ids.add(item.id);
      }
    }
    const edits = Array.from(
      arrivals.values(),
      ({ bill, ids }) => [bill, () => withArrivals(bill, ids, day)] as const,
    );
    return purchaseChange(snapshot, journal.now(), edits);
  });
}
