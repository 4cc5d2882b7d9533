import { isFee } from '../payments/fees';
import { unplannedOf } from '../payments/instalments';
import type { Id, Item, Order, OrderLine } from '../types';

const isOnlyFees = (order: Order) =>
  order.instalments.every(({ kind }) => isFee(kind)) && unplannedOf(order) === 0;

/**
 * The orders that only ship what was bought elsewhere. A gift or a prize also costs nothing but its postage, if
 * that, but its items came no other way.
 */
export function parcelsAmong(orders: readonly Order[], find: (id: Id) => Item | undefined): Set<Order> {
  const onlyFees = new Set(orders.filter(isOnlyFees));
  if (onlyFees.size === 0) return onlyFees;
  const purchases = orders.filter((order) => !onlyFees.has(order) && !order.cancelledAt);
  const ordered = new Set(purchases.flatMap(({ lines }) => lines.map(({ itemId }) => itemId)));
  const isBought = ({ itemId }: OrderLine) =>
    ordered.has(itemId) || find(itemId)?.purchase?.cancelledAt === null;
  const isParcel = ({ store, instalments, lines }: Order) =>
    // "Ship together" names no store, and its items need have no purchase. Its fee goes if none was ever quoted.
    store
      ? lines.every((line) => isBought(line) || !find(line.itemId))
      : instalments.length > 0 || lines.some(isBought);
  return new Set([...onlyFees].filter(isParcel));
}
