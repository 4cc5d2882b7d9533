import { isStopped, type Bill } from '../payments/bill';
import { arrived } from '../payments/endings';
import type { Day, Id, Item, Order, Purchase } from '../types';
import { billsFor, isOrder, isParcel } from './shares';

/** The items that a bill has yet to bring. */
export function awaitedOn(bill: Bill): Item[] {
  if (bill.purchase.deliveredAt !== null || isStopped(bill)) return [];
  if (!isOrder(bill)) return [bill.item];
  return bill.shares.flatMap(({ item, line }) => (item && !line.deliveredAt ? item : []));
}

export const awaitedBillsFor = (item: Item): Bill[] =>
  billsFor(item).filter((bill) => awaitedOn(bill).some(({ id }) => id === item.id));

/** A parcel brings what was bought elsewhere, so either's arrival ends the other's wait. */
export const billsEndedBy = (bill: Bill, item: Item): Bill[] =>
  awaitedBillsFor(item).filter((other) => other.id === bill.id || isParcel(bill) || isParcel(other));

/** The bill's purchase or order once these items have come. The last of them delivers the whole. */
export function withArrivals(bill: Bill, ids: ReadonlySet<Id>, day: Day): Purchase | Order {
  const { order, purchase } = bill;
  if (!order || awaitedOn(bill).every(({ id }) => ids.has(id))) return arrived(purchase, day);
  const lines = order.lines.map((line) => (ids.has(line.itemId) ? { ...line, deliveredAt: day } : line));
  return { ...order, lines };
}
