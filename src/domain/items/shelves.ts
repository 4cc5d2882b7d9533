import { memoize } from '../memoize';
import { purchaseOf } from '../orders/shares';
import type { Item } from '../types';

/** Every item stands on one shelf. Only the collection's items have a status. */
export type Shelf = 'collection' | 'wishlist' | 'cancelled' | 'deleted';

export function shelfOf(item: Item): Shelf {
  if (item.deletedAt) return 'deleted';
  if (item.wish) return 'wishlist';
  const purchase = purchaseOf(item);
  // A line that came before the rest of its order was cancelled is here to stay.
  return purchase?.cancelledAt && (item.purchase || !purchase.deliveredAt) ? 'cancelled' : 'collection';
}

export const shelvesOf: (items: readonly Item[]) => Record<Shelf, readonly Item[]> = memoize((items) => {
  const shelves: Record<Shelf, Item[]> = { collection: [], wishlist: [], cancelled: [], deleted: [] };
  for (const item of items) shelves[shelfOf(item)].push(item);
  return shelves;
});

/** Here or on its way: not wished for, cancelled, deleted or sold. */
export const isKept = (item: Item): boolean => shelfOf(item) === 'collection' && !item.sale;
