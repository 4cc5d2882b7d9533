import { purchaseOf } from '@/domain/orders/shares';
import { memoize } from '@/domain/memoize';
import { byPopularity } from '@/domain/text';
import type { Item } from '@/domain/types';
import { useJournal } from '@/state/services';

/** Where earlier items keep what a field suggests. Declare it outside the component: the answer is remembered by it. */
export type Earlier = (item: Item) => string | readonly string[] | undefined;

const finderFor = memoize((earlier: Earlier) =>
  memoize((items: readonly Item[]) =>
    byPopularity(items.flatMap((item) => (item.deletedAt ? [] : (earlier(item) ?? [])))),
  ),
);

/** Gives the values in use, the most used first. */
export function useEarlier(earlier: Earlier | undefined): () => string[] {
  const journal = useJournal();
  return () => (earlier ? finderFor(earlier)(journal.snapshot.items) : []);
}

export const earlierStore: Earlier = (item) => purchaseOf(item)?.store;
export const earlierMaker: Earlier = (item) => item.details?.maker;
export const earlierPlace: Earlier = (item) => item.details?.place;
