// What the records say has happened. It is derived, and never stored as an entry.
import { plural } from '@lingui/core/macro';
import { daysBetween, isKnown } from '../days';
import { memoize } from '../memoize';
import { asPurchase, isParcel, purchaseOf, sharesOf, type OrderBill } from '../orders/shares';
import type { Day, Item, PastDay } from '../types';

/** In the order in which they would come on one day. */
export const EVENT_KINDS = ['ordered', 'arrived', 'sent', 'back', 'finished', 'sold'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export interface ItemEvent {
  kind: EventKind;
  day: Day;
  item: Item;
  /** The order whose other items may share the event. */
  bill: OrderBill | undefined;
  /** The store or the artist. */
  party: string;
  /** The day on which the wait for it began. */
  since: Day | null;
}

/** In days. Null where its beginning is not known. */
export const waitBefore = ({ since, day }: ItemEvent): number | null =>
  since && since <= day ? daysBetween(since, day) : null;

export const describeWait = (days: number | null): string =>
  days ? plural(days, { one: 'After # day of waiting', other: 'After # days of waiting' }) : '';

/** An unknown day makes no event. */
export const eventsOf: (item: Item) => readonly ItemEvent[] = memoize((item) => {
  const events: ItemEvent[] = [];
  if (item.deletedAt) return events;
  function add(kind: EventKind, day: PastDay | null, party = '', since: Day | null = null, bill?: OrderBill) {
    if (isKnown(day)) events.push({ kind, day, item, bill, party, since });
  }
  const shares = sharesOf(item);
  const { purchase: own, makeup, creation, sale } = item;
  if (own) add('ordered', own.orderDate, own.store);
  for (const { bill } of shares)
    if (!isParcel(bill)) add('ordered', bill.order.orderDate, bill.order.store, null, bill);

  const bought = purchaseOf(item);
  const day = bought ? bought.deliveredAt : shares[0] ? asPurchase(shares[0]).deliveredAt : null;
  const carrier = shares.find((share) => asPurchase(share).deliveredAt === day)?.bill;
  add('arrived', day, bought?.store, bought?.orderDate, carrier);

  for (const { artist, sentAt, returnedAt } of makeup) {
    add('sent', sentAt, artist);
    add('back', returnedAt, artist, sentAt);
  }
  if (creation) add('finished', creation.finishedAt, creation.maker);
  if (sale) add('sold', sale.soldAt);
  return events;
});
