import { monthsAfter } from '../days';
import { memoize } from '../memoize';
import { billOf, spentOn } from '../payments/bill';
import type { Category, Cents, Day, Item } from '../types';
import { isCounted } from './figures';
import { monthOf, monthsFrom, UNDATED, yearOf, type Period } from './periods';

/** An item's part in some sum. */
export interface Share {
  item: Item;
  amount: Cents;
}

interface Cost extends Share {
  day: Day | null;
}

/** Every price, makeup fee and materials cost, on the day on which it counts. They sum to Total spent. */
export const costsOf: (items: readonly Item[]) => readonly Cost[] = memoize((items) => {
  const costs: Cost[] = [];
  const add = (item: Item, amount: Cents | null, day: Day | null) => {
    if (amount) costs.push({ item, amount, day });
  };
  for (const item of items.filter(isCounted)) {
    const { makeup, creation } = item;
    const bill = billOf(item);
    if (bill) add(item, spentOn(bill), bill.purchase.orderDate);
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

/** One share for each item. */
export const perItem = (shares: readonly Share[]): Share[] =>
  Array.from(
    sumBy(shares, ({ item }) => item),
    ([item, amount]) => ({ item, amount }),
  ).sort(largestFirst);

export interface Slice {
  category: Category;
  amount: Cents;
}

export const spendByCategory = (items: readonly Item[]): Slice[] =>
  Array.from(
    sumBy(costsOf(items), ({ item }) => item.category),
    ([category, amount]) => ({ category, amount }),
  ).sort(largestFirst);

export interface Bar {
  period: Period;
  amount: Cents;
}

/** The ways to chart spending over time. `years` sums to Total spent, and so do all the months with `undated`. */
export interface Timeline {
  lastTwelveMonths: Bar[];
  /** Those with spending, the earliest first, and then Undated. */
  years: Bar[];
  monthsOf(year: Period): Bar[];
  undated: Cents;
}

export function timelineOf(items: readonly Item[], today: Day): Timeline {
  const byMonth = sumBy(costsOf(items), ({ day }) => monthOf(day));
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
