// An order is stored beside its items, and a snapshot joins the two. An item gets a new identity whenever one of
// its orders changes, so that all that is derived from an item, and remembered by it, needs nothing but the item.
import { t } from '@lingui/core/macro';
import { firstAndMore, ORDER_LABEL } from '../labels';
import { ascending } from '../lists';
import { billOf, spentOn, type Bill } from '../payments/bill';
import { compareDays } from '../periods';
import type { Cents, Id, Item, Order, OrderLine, Purchase } from '../types';
import { apportion, weightsOf } from './apportion';
import { parcelsAmong } from './parcels';

export interface OrderBill extends Bill {
  order: Order;
  /** One for each line. They sum to what the order cost. */
  shares: OrderShare[];
  isParcel: boolean;
}

export interface OrderShare {
  bill: OrderBill;
  line: OrderLine;
  /** Null where it was deleted. Its share stays, so that no other item's cost moves. */
  item: Item | null;
  amount: Cents | null;
  /** This line's part of any other amount of the order. */
  partOf(amount: Cents): Cents;
}

const NONE: readonly OrderShare[] = [];
const SHARES = new WeakMap<Item, readonly OrderShare[]>();

/** The item must come from a snapshot: a copy of it is on no order. */
export const sharesOf = (item: Item): readonly OrderShare[] => SHARES.get(item) ?? NONE;

/** The item's own purchase, then its orders. */
export function billsFor(item: Item): Bill[] {
  const own = billOf(item);
  const orders = sharesOf(item).map(({ bill }) => bill);
  return own ? [own, ...orders] : orders;
}

/** Each order once, however many of the items are on it. */
export const ordersOf = (items: readonly Item[]): OrderBill[] => [
  ...new Set(items.flatMap((item) => sharesOf(item).map(({ bill }) => bill))),
];

export const isOrder = (bill: Bill): bill is OrderBill => bill.order !== null;

/** An order that is only a shared fee: its items were bought elsewhere. */
export const isParcel = (bill: Bill): boolean => isOrder(bill) && bill.isParcel;

export const orderLabelOf = (bill: Bill): string => (isParcel(bill) ? t`Shipped together` : ORDER_LABEL());

/** An order as one of its items sees it. */
export const asPurchase = ({ bill: { order }, line }: OrderShare): Purchase =>
  line.deliveredAt ? { ...order, deliveredAt: line.deliveredAt } : order;

/** Its share of the order that it was bought on, as against shipped with. None where its own purchase stands. */
export function boughtShareOf(item: Item): OrderShare | undefined {
  if (item.purchase && !item.purchase.cancelledAt) return undefined;
  const share = sharesOf(item).find(({ bill }) => !isParcel(bill));
  return item.purchase && share?.bill.order.cancelledAt ? undefined : share;
}

/** How the item was bought: its own purchase, or else its order. */
export function purchaseOf(item: Item): Purchase | null {
  const share = boughtShareOf(item);
  return share ? asPurchase(share) : item.purchase;
}

/** Null while all its items are deleted. */
function billFor(
  order: Order,
  found: readonly (Item | undefined)[],
  isParcel: boolean,
  unit: Cents,
): OrderBill | null {
  const kept = found.map((item) => (item && !item.deletedAt && !item.wish ? item : null));
  const [item, ...others] = kept.filter((each) => each !== null);
  if (!item) return null;
  const bill: OrderBill = {
    id: order.id,
    get name() {
      return order.name || firstAndMore(item.name, others.length);
    },
    item,
    order,
    purchase: order,
    isTakenOver: false,
    shares: [],
    isParcel,
  };
  const weights = weightsOf(order);
  const spent = spentOn(bill);
  const amounts = spent === null ? [] : apportion(spent, weights, unit);
  bill.shares = order.lines.map((line, place) => ({
    bill,
    line,
    item: kept[place]!,
    amount: amounts[place] ?? null,
    partOf: (amount) => amount && apportion(amount, weights, unit)[place]!,
  }));
  return bill;
}

const isSame = (a: readonly unknown[], b: readonly unknown[]) =>
  a.length === b.length && a.every((value, place) => value === b[place]);

/** Builds again only when one of `inputs` is another than the last time. */
function memoizeByInputs<Key extends object, Value>() {
  const built = new WeakMap<Key, { inputs: readonly unknown[]; value: Value }>();
  return (key: Key, inputs: readonly unknown[], build: () => Value): Value => {
    const last = built.get(key);
    if (last && isSame(last.inputs, inputs)) return last.value;
    const value = build();
    built.set(key, { inputs, value });
    return value;
  };
}

const lastBill = memoizeByInputs<Order, OrderBill | null>();
const lastItem = memoizeByInputs<Item, Item>();
const lastList = memoizeByInputs<readonly Item[], readonly Item[]>();

const rankOf = (bill: OrderBill) => (bill.order.cancelledAt ? 2 : Number(isParcel(bill)));

/** Purchases, parcels, then what was cancelled, each the earliest first. How orders are stored means nothing. */
const byStanding = ({ bill: a }: OrderShare, { bill: b }: OrderShare) =>
  rankOf(a) - rankOf(b) || compareDays(a.order.orderDate, b.order.orderDate) || ascending(a.id, b.id);

function joined(item: Item, shares: readonly OrderShare[]): Item {
  const copy = { ...item };
  SHARES.set(copy, shares);
  return copy;
}

/** The same items in the same places, each knowing its shares. `unit` is the currency's smallest amount. */
export function withOrders(
  items: readonly Item[],
  orders: readonly Order[],
  unit: Cents,
  find: (id: Id) => Item | undefined = (id) => items.find((item) => item.id === id),
): readonly Item[] {
  return lastList(items, [orders, unit], () => {
    const byItem = new Map<Item, OrderShare[]>();
    const parcels = parcelsAmong(orders, find);
    for (const order of orders) {
      const found = order.lines.map(({ itemId }) => find(itemId));
      const isParcel = parcels.has(order);
      const bill = lastBill(order, [unit, isParcel, ...found], () => billFor(order, found, isParcel, unit));
      for (const share of bill?.shares ?? NONE)
        if (share.item) byItem.set(share.item, [...(byItem.get(share.item) ?? NONE), share].sort(byStanding));
    }
    return items.map((item) => {
      // An item that was written back as it came from a snapshot still knows the shares that it had then.
      const shares = byItem.get(item) ?? (SHARES.has(item) ? NONE : null);
      return shares ? lastItem(item, shares, () => joined(item, shares)) : item;
    });
  });
}
