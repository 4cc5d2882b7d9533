import type { StoredRecord } from '../kinds';
import type { Item, Order, Purchase } from '../types';

/** The purchase that a record itself holds. An order is one. */
export const purchaseIn = (record: StoredRecord | Order): Purchase | null =>
  'instalments' in record ? record : ((record as Partial<Item>).purchase ?? null);

/** What its foreign amounts and an order's line prices are in, if not the journal's currency. */
export const foreignCurrencyOf = (record: StoredRecord | Order): string | undefined =>
  purchaseIn(record)?.foreignCurrency || undefined;

/** Of an order, only what it has as a purchase. */
export function purchaseFieldsOf(held: Purchase & Partial<Order>): Purchase {
  const { id, name, lines, importKey, createdAt, updatedAt, ...purchase } = held;
  return purchase;
}
