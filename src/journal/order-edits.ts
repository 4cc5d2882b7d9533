import { applyChanges } from '@/domain/merge/three-way';
import { PURCHASE } from '@/domain/modules';
import { usualName, type OrderForm } from '@/domain/orders/form';
import { isShippingToBeQuoted } from '@/domain/payments/instalments';
import { newInstalment, newItem, newOrder } from '@/domain/records';
import type { Day, Id, Instalment, Item, Order, Purchase } from '@/domain/types';
import { asOrdered } from '@/domain/wishes';
import { byId } from './change';
import { toSave } from './edits';
import type { Journal } from './journal';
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
    const parcel = newOrder({
      orderDate: today,
      trackingNumber,
      totalPrice: fee.amount ?? 0,
      instalments: [newInstalment('shipping', { ...fee, addedToTotal: true })],
      lines: ids.map((itemId) => ({ itemId, price: null, deliveredAt: null })),
    });
    const items = ids.flatMap((id) => {
      const item = snapshot.item(id);
      if (!item?.purchase?.instalments.some(isShippingToBeQuoted)) return [];
      const instalments = item.purchase.instalments.filter((row) => !isShippingToBeQuoted(row));
      return toSave(snapshot, now, 'items', { ...item, purchase: { ...item.purchase, instalments } });
    });
    return { items: byId(items), orders: byId([toSave(snapshot, now, 'orders', parcel)]) };
  });
}
