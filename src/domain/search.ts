import { testsOf, type Filter } from './filter';
import { memoize } from './memoize';
import { fold, matcher } from './text';
import type { Item } from './types';

/** All that a search looks through, folded once for each value of an item. */
export const searchTextOf: (item: Item) => string = memoize(
  ({ name, tags, notes, purchase, makeup, details }) => {
    const artists = makeup.map((session) => session.artist);
    return fold(
      [
        name,
        ...tags,
        notes,
        purchase?.store,
        ...artists,
        details?.maker,
        details?.sculpt,
        details?.place,
      ].join('\n'),
    );
  },
);

/** Keeps the order of `items`. */
export function findItems(items: readonly Item[], query: string, filter?: Filter): readonly Item[] {
  const tests = filter ? testsOf(filter) : [];
  if (query.trim()) {
    const matches = matcher(query);
    tests.push((item) => matches(searchTextOf(item)));
  }
  return tests.reduce((found, test) => found.filter(test), items);
}
