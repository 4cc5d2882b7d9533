import { onePerName } from './memoize';
import { paymentStatusOf, statusOf } from './status';
import { fold } from './text';
import type { Day, Item } from './types';

/** Names group regardless of case, accents and width. */
export const groupKey: (name: string) => string = onePerName(fold);

/** What an item is in each dimension of the filter. */
const DIMENSIONS = {
  category: (item) => item.category,
  status: statusOf,
  payment: (item) => (item.purchase ? paymentStatusOf(item.purchase) : ''),
  store: (item) => groupKey(item.purchase?.store ?? ''),
  makeup: (item) => String(item.makeup.length > 0),
  sold: (item) => String(item.sale !== null),
  character: (item) => item.ocIds,
  maker: (item) => groupKey(item.details?.maker ?? ''),
  scale: (item) => groupKey(item.details?.scale ?? ''),
} satisfies Record<string, (item: Item) => string | string[]>;

export type Dimension = keyof typeof DIMENSIONS;

export interface Filter {
  chosen: Partial<Record<Dimension, readonly string[]>>;
  orderedFrom: Day | null;
  orderedTo: Day | null;
}

export const NO_FILTER: Filter = { chosen: {}, orderedFrom: null, orderedTo: null };

/** One test for each dimension in use: an item must pass them all, and passes one with any chosen value. */
export function testsOf({ chosen, orderedFrom, orderedTo }: Filter): ((item: Item) => boolean)[] {
  const tests = Object.entries(chosen)
    .filter(([, values]) => values.length > 0)
    .map(([dimension, values]) => (item: Item) => {
      const own = DIMENSIONS[dimension as Dimension](item);
      return typeof own === 'string' ? values.includes(own) : own.some((value) => values.includes(value));
    });
  if (orderedFrom || orderedTo) {
    tests.push(({ purchase }) => {
      const day = purchase?.orderDate;
      return Boolean(day && day >= (orderedFrom ?? day) && day <= (orderedTo ?? day));
    });
  }
  return tests;
}
