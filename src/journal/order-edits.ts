import { asOrdered } from '@/domain/items/wishes';
import { applyChanges } from '@/domain/merge/three-way';
import { PURCHASE } from '@/domain/modules';
import { awaitedOn } from '@/domain/orders/arrival';
import { usualName, type OrderForm } from '@/domain/orders/form';
import { billsFor, isParcel } from '@/domain/orders/shares';
import { isShippingToBeQuoted, withoutUnquotedShipping } from '@/domain/payments/instalments';
import { newInstalment, newItem, newOrder } from '@/domain/records';
import type { Day, Id, Instalment, Item, Order, Purchase } from '@/domain/types';
import { byId } from './change';
import { toSave } from './edits';
import type { Journal } from './journal';
import { purchaseChange } from './purchase-edits';
import type { Undo } from './undo';

const orderOf = ({ id, name, purchase, lines }: OrderForm): Order =>
  newOrder({
    ...purchase,
    id,
    name,
    lines: lines.map(({ id: itemId, price, deliveredAt }) => ({ itemId, price, deliveredAt })),
  });

/**
 * Writes the order, makes its new items and takes its wishes off the wishlist, all or none.
 * `grownFrom` is the item whose purchase becomes the order.
 */
export function saveOrder(journal: Journal, form: OrderForm, base: OrderForm, grownFrom?: Id): Promise<Undo> {
  return journal.write((snapshot) => {
    const now = journal.now();
    const source = snapshot.item(grownFrom ?? '')?.purchase;
    const purchase = source ? applyChanges(PURCHASE, base.purchase, form.purchase, source) : form.purchase;
    const items = form.lines.flatMap(({ id, isNew, name, category, photoIds }): Item | [] => {
      const item = snapshot.item(id);
      if (!item)
        return isNew ? newItem({ id, category, photoIds, name: name || usualName(form.name, category) }) : [];
      if (id === grownFrom) return { ...item, purchase: null };
      return item.wish ? asOrdered(item, item.purchase) : [];
    });
    return {
      items: byId(items.map((item) => toSave(snapshot, now, 'items', item))),
      orders: byId([toSave(snapshot, now, 'orders', orderOf({ ...form, purchase }), orderOf(base))]),
    };
  });
}

export type Shipment = Pick<Instalment, 'amount' | 'dueDate' | 'paidAt'> & Pick<Purchase, 'trackingNumber'>;

/** An order that is only the shared fee. It stands in for the fees that its items were still to be quoted. */
export function shipTogether(
  journal: Journal,
  ids: readonly Id[],
  { trackingNumber, ...fee }: Shipment,
  today: Day,
): Promise<Undo> {
  return journal.write((snapshot) => {
    const now = journal.now();
    const bills = new Set(ids.flatMap((id) => snapshot.item(id) ?? []).flatMap(billsFor));
    // The wait goes on from the first order that the parcel brings.
    const ordered = [...bills].flatMap(
      (bill) => (awaitedOn(bill).length > 0 && bill.purchase.orderDate) || [],
    );
    const parcel = newOrder({
      orderDate: [...ordered, today].sort()[0]!,
      trackingNumber,
      totalPrice: fee.amount ?? 0,
      instalments: [newInstalment('shipping', { ...fee, addedToTotal: true })],
      lines: ids.map((itemId) => ({ itemId, price: null, deliveredAt: null })),
    });
    const packed = [...bills].filter(
      (bill) =>
        bill.purchase.instalments.some(isShippingToBeQuoted) &&
        !isParcel(bill) &&
        awaitedOn(bill).every(({ id }) => ids.includes(id)),
    );
    const change = purchaseChange(
      snapshot,
      now,
      packed.map((bill) => [bill, withoutUnquotedShipping]),
    );
    change.orders.set(parcel.id, toSave(snapshot, now, 'orders', parcel));
    return change;
  });
}
