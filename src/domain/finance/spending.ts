import { monthsAfter } from '../days';
import { memoize } from '../memoize';
import { isOrder } from '../orders/shares';
import { spentOn, type Bill } from '../payments/bill';
import { monthOf, monthsFrom, UNDATED, yearOf, type Period } from '../periods';
import type { Category, Cents, Day, Item } from '../types';
import { billsOf, isCounted, sumFigures, type Figures } from './figures';

/** An item's part in some sum, or a whole order's. */
export interface Share {
  item: Item;
  order?: Bill;
  amount: Cents;
}

export const billShare = (bill: Bill, amount: Cents): Share => ({
  item: bill.item,
  order: bill.order ? bill : undefined,
  amount,
});

/** "Other" holds the shares that deleted items leave in their orders. */
export type SliceName = Category | 'other';

export interface DatedShare extends Share {
  day: Day | null;
}

interface Cost extends DatedShare {
  category: SliceName;
}

/** Every price, makeup fee and materials cost, on the day on which it counts. They sum to Total spent. */
export const costsOf: (items: readonly Item[]) => readonly Cost[] = memoize((items) => {
  const costs: Cost[] = [];
  const add = (item: Item, amount: Cents | null, day: Day | null, more?: Partial<Cost>) => {
    if (amount) costs.push({ item, amount, day, category: item.category, ...more });
  };
  for (const bill of billsOf(items)) {
    const day = bill.purchase.orderDate;
    if (!isOrder(bill)) add(bill.item, spentOn(bill), day);
    else {
      for (const { item, amount } of bill.shares)
        add(item ?? bill.item, amount, day, { order: bill, category: item?.category ?? 'other' });
    }
  }
  for (const item of items.filter(isCounted)) {
    const { makeup, creation } = item;
    for (const { fee, sentAt } of makeup) add(item, fee, sentAt);
    if (creation) add(item, creation.materialsCost, creation.startedAt);
  }
  return costs;
});

function sumBy<Entry extends { amount: Cents }, Key>(
  entries: readonly Entry[],
  keyOf: (entry: Entry) => Key,
): Map<Key, Cents> {
  const sums = new Map<Key, Cents>();
  for (const entry of entries) {
    const key = keyOf(entry);
    sums.set(key, (sums.get(key) ?? 0) + entry.amount);
  }
  return sums;
}

export const largestFirst = (a: { amount: Cents }, b: { amount: Cents }): number => b.amount - a.amount;

/** One share for each item and each order. */
export const perItem = (shares: readonly Share[]): Share[] =>
  Array.from(
    sumBy(shares, ({ item, order }) => order ?? item),
    ([key, amount]) => ('order' in key ? { item: key.item, order: key, amount } : { item: key, amount }),
  ).sort(largestFirst);

/** What one figure is made of. An order stands in it once. */
export const sharesIn = (figure: keyof Figures, items: readonly Item[]): Share[] =>
  [
    ...items.map((item) => ({ item, amount: sumFigures([item], [])[figure] })),
    ...billsOf(items).flatMap((order) =>
      order.order ? { item: order.item, order, amount: sumFigures([], [order])[figure] } : [],
    ),
  ].filter(({ amount }) => amount !== 0);

/** What one slice is made of. Here each item of an order stands by itself. */
export const sharesInSlice = (name: SliceName, items: readonly Item[]): Share[] =>
  costsOf(items)
    .filter(({ category }) => category === name)
    .map((cost) => (name === 'other' ? cost : { item: cost.item, amount: cost.amount }));

export interface Slice {
  category: SliceName;
  amount: Cents;
}

export const spendByCategory = (items: readonly Item[]): Slice[] =>
  Array.from(
    sumBy(costsOf(items), ({ category }) => category),
    ([category, amount]) => ({ category, amount }),
  ).sort(largestFirst);

export interface Bar {
  period: Period;
  amount: Cents;
}

/** The ways to chart spending over time. `years` sums to all the amounts, and so do all the months with `undated`. */
export interface SpendOverTime {
  lastTwelveMonths: Bar[];
  /** Those with spending, the earliest first, and then Undated. */
  years: Bar[];
  monthsOf(year: Period): Bar[];
  undated: Cents;
}

export function spendOverTime(
  items: readonly Item[],
  today: Day,
  amountsOf: (items: readonly Item[]) => readonly DatedShare[] = costsOf,
): SpendOverTime {
  const byMonth = sumBy(amountsOf(items), ({ day }) => monthOf(day));
  const twelveFrom = (first: Day) =>
    monthsFrom(first, 12).map((period) => ({ period, amount: byMonth.get(period) ?? 0 }));
  const months = Array.from(byMonth, ([period, amount]) => ({ period, amount }));
  const byYear = sumBy(months, ({ period }) => yearOf(period));
  return {
    lastTwelveMonths: twelveFrom(monthsAfter(today, -11)),
    years: [...byYear.keys()].sort().map((period) => ({ period, amount: byYear.get(period)! })),
    monthsOf: (year) => twelveFrom(`${year}-01-01`),
    undated: byMonth.get(UNDATED) ?? 0,
  };
}
