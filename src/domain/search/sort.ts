import { priceOf } from '../items/price';
import { shelvesOf, type Shelf } from '../items/shelves';
import { nextDueDate } from '../items/status';
import { ascending } from '../lists';
import { memoize } from '../memoize';
import { purchaseOf } from '../orders/shares';
import { DEFAULT_SETTINGS, type Settings } from '../settings';
import { byName, compareText } from '../text';
import type { Item } from '../types';

type Value = string | number | null;

const SORT_VALUES: Record<Settings['sortKey'], (item: Item) => Value> = {
  name: (item) => item.name,
  purchaseDate: (item) => purchaseOf(item)?.orderDate ?? null,
  price: priceOf,
  updated: (item) => item.updatedAt,
  nextDue: (item) => item.wish?.closesAt ?? nextDueDate(item),
};

/** Comparing names is slow, and a list that is nearly in order needs few comparisons: so it starts from `earlier`. */
export function inNameOrder(items: readonly Item[], earlier: readonly Item[]): Item[] {
  const fresh = new Set(items);
  const unchanged = earlier.filter((item) => fresh.delete(item));
  // By their characters' codes, which is quick, new names are nearly in order too.
  const added = [...fresh].sort((a, b) => ascending(a.name, b.name));
  return [...unchanged, ...added].sort(byName);
}

/** Blank values come last in both directions. Equal ones keep their order. Selling is an update, but puts nothing first. */
export function sortItems(
  items: readonly Item[],
  key: Settings['sortKey'],
  direction: Settings['sortDir'],
): Item[] {
  const sign = direction === 'asc' ? 1 : -1;
  const compare = (key === 'name' ? compareText : ascending) as typeof ascending;
  const compareValues = (a: Value, b: Value) =>
    a === null || b === null ? Number(a === null) - Number(b === null) : sign * compare(a, b);
  const putsSoldLast = key === DEFAULT_SETTINGS.sortKey && direction === DEFAULT_SETTINGS.sortDir;
  return items
    .map((item) => ({ item, value: SORT_VALUES[key](item), rank: putsSoldLast && item.sale ? 1 : 0 }))
    .sort((a, b) => a.rank - b.rank || compareValues(a.value, b.value))
    .map(({ item }) => item);
}

// Only a head start for the next sort, which drops what is no longer among the items.
let lastNameOrder: readonly Item[] = [];
const nameOrderOf = memoize((items: readonly Item[]) => (lastNameOrder = inNameOrder(items, lastNameOrder)));

const sortingsOf = memoize((_shelved: readonly Item[]) => new Map<string, readonly Item[]>());

/** Items that sort alike go by name. Each order is worked out once for the same items. */
export function sortedShelf(
  items: readonly Item[],
  shelf: Shelf,
  key: Settings['sortKey'],
  direction: Settings['sortDir'],
): readonly Item[] {
  const shelved = shelvesOf(nameOrderOf(items))[shelf];
  const [sortings, name] = [sortingsOf(shelved), `${key} ${direction}`];
  if (!sortings.has(name)) sortings.set(name, sortItems(shelved, key, direction));
  return sortings.get(name)!;
}
