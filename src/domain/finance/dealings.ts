import { groupBy } from '../lists';
import { sumOf } from '../money/amounts';
import { isOrder, isParcel, purchaseOf, type OrderBill } from '../orders/shares';
import { spentOn } from '../payments/bill';
import { byPopularity, groupKey } from '../text';
import type { Cents, Day, Item } from '../types';
import { latenessOf } from '../waiting/promises';
import { makeupWait, purchaseWait } from '../waiting/waits';
import { billsOf, isCounted } from './figures';
import { billShare, largestFirst, type Share } from './spending';

/** One order from a store, or one session with an artist. */
export interface Dealing extends Share {
  name: string;
  /** Whether its amount is known. If not, it adds 0. */
  isPriced: boolean;
  /** In days, once the wait is over and both its ends are known. */
  wait: number | null;
  /** Days after the day that was first promised, once it has come. */
  lateness?: number | null;
  /** A part of a parcel's fee, which adds to the amount and is no order of its own. */
  isShipping?: boolean;
}

export type Trade = 'store' | 'artist';

/** A parcel names no store, so each part of its fee counts for the store that its item came from. */
const shippingOf = (parcel: OrderBill): Dealing[] =>
  parcel.shares.map(({ item, amount }) => ({
    ...billShare(parcel, amount ?? 0),
    name: purchaseOf(item ?? parcel.item)?.store ?? '',
    isPriced: Boolean(amount),
    wait: null,
    isShipping: true,
  }));

const DEALINGS: Record<Trade, (items: readonly Item[], today: Day) => Dealing[]> = {
  store: (items, today) =>
    billsOf(items).flatMap((bill) => {
      const { purchase } = bill;
      if (!purchase.store && isOrder(bill) && isParcel(bill)) return shippingOf(bill);
      const spent = spentOn(bill);
      const wait = purchase.deliveredAt === null ? null : purchaseWait(purchase, today);
      return {
        ...billShare(bill, spent ?? 0),
        name: purchase.store,
        isPriced: spent !== null,
        wait,
        lateness: latenessOf(purchase),
      };
    }),
  artist: (items, today) =>
    items.filter(isCounted).flatMap((item) =>
      item.makeup.map((session) => ({
        item,
        name: session.artist,
        amount: session.fee ?? 0,
        isPriced: session.fee !== null,
        wait: session.returnedAt === null ? null : makeupWait(session, today),
      })),
    ),
};

/** A store or an artist, however the name was spelled. Dealings that name nobody share the empty name. */
export interface Dealer {
  key: string;
  name: string;
  amount: Cents;
  /** Of orders or sessions. */
  count: number;
  typicalWait: number | null;
  typicalLateness: number | null;
  dealings: Dealing[];
}

/** The median, so that one lost parcel does not speak for a store. */
function typicalOf(waits: number[]): number | null {
  if (waits.length === 0) return null;
  waits.sort((a, b) => a - b);
  const middle = (waits.length - 1) / 2;
  return Math.round((waits[Math.floor(middle)]! + waits[Math.ceil(middle)]!) / 2);
}

/** The one that got the most money first. */
export function dealersOf(items: readonly Item[], trade: Trade, today: Day): Dealer[] {
  const groups = groupBy(DEALINGS[trade](items, today), ({ name }) => groupKey(name));
  return Array.from(groups, ([key, dealings]) => ({
    key,
    name: byPopularity(dealings.map(({ name }) => name))[0] ?? '',
    amount: sumOf(dealings, ({ amount }) => amount),
    count: dealings.filter(({ isShipping }) => !isShipping).length || 1,
    typicalWait: typicalOf(dealings.map(({ wait }) => wait).filter((wait) => wait !== null)),
    typicalLateness: typicalOf(dealings.flatMap(({ lateness }) => lateness ?? [])),
    dealings,
  })).sort(largestFirst);
}
