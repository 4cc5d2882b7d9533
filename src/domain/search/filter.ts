import { billsFor, isParcel } from '../orders/shares';
import type { Day, Item } from '../types';
import { DIMENSIONS, type Dimension } from './filter-dimensions';
import type { SearchContext } from './search-text';

export interface Filter {
  chosen: Partial<Record<Dimension, readonly string[]>>;
  orderedFrom: Day | null;
  orderedTo: Day | null;
}

export const NO_FILTER: Filter = { chosen: {}, orderedFrom: null, orderedTo: null };

const inUse = ({ chosen }: Filter) =>
  Object.entries(chosen).filter(([, values]) => values.length > 0) as [Dimension, readonly string[]][];

export const orderDaysOf = (item: Item): Day[] =>
  billsFor(item).flatMap((bill) => (isParcel(bill) ? [] : (bill.purchase.orderDate ?? [])));

/** One test for each dimension in use: an item must pass them all, and passes one with any chosen value. */
export function testsOf(filter: Filter): ((item: Item, journal: SearchContext) => boolean)[] {
  const { orderedFrom, orderedTo } = filter;
  const tests = inUse(filter).map(
    ([dimension, values]) =>
      (item: Item, journal: SearchContext) =>
        DIMENSIONS[dimension].has(item, values, journal),
  );
  const isInRange = (day: Day) => day >= (orderedFrom ?? day) && day <= (orderedTo ?? day);
  if (orderedFrom || orderedTo) tests.push((item) => orderDaysOf(item).some(isInRange));
  return tests;
}

/** Keeps the order of `items`. */
export const filterItems = (
  items: readonly Item[],
  filter: Filter,
  journal: SearchContext,
): readonly Item[] =>
  testsOf(filter).reduce((found, test) => found.filter((item) => test(item, journal)), items);

/** Drops the choices that stand for nothing any more, such as a renamed store. With none, it gives the same filter. */
export function withoutStaleChoices(filter: Filter, journal: SearchContext): Filter {
  return inUse(filter).reduce((kept, [dimension, values]) => {
    // One that was remembered by another version of the app may name a dimension that this one lacks.
    const known = values.filter((value) => DIMENSIONS[dimension]?.knows(value, journal));
    return known.length === values.length
      ? kept
      : { ...kept, chosen: { ...kept.chosen, [dimension]: known } };
  }, filter);
}
