import type { Category, Id, Item } from '../types';
import { suitsCategory } from './details';

// Not the girths, which are measured on each doll.
const SHARED_SIZES = ['scale', 'wigSize', 'eyeSize', 'footLength'] as const;

export interface LastUsed {
  sizes: { key: (typeof SHARED_SIZES)[number]; value: string }[];
  characterIds: Id[];
  recordsPrices: boolean;
}

function newest(items: readonly Item[], has: (item: Item) => unknown): Item | undefined {
  let found: Item | undefined;
  for (const item of items) if (has(item) && (!found || item.createdAt >= found.createdAt)) found = item;
  return found;
}

/** What a new item of a category is offered. Only what the collector has recorded before is in it. */
export function lastUsed(all: readonly Item[], category: Category): LastUsed {
  const items = all.filter((item) => !item.deletedAt);
  const alike = items.filter((item) => item.category === category);
  const sizes = SHARED_SIZES.flatMap((key) => {
    const value = newest(alike, (item) => item.details?.[key])?.details?.[key];
    return value && suitsCategory(key, category) ? [{ key, value }] : [];
  });
  return {
    sizes,
    characterIds: newest(items, (item) => item.ocIds.length)?.ocIds ?? [],
    recordsPrices: items.some((item) => item.purchase),
  };
}
