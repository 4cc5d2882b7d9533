import { suitsCategory } from './details';
import { SIZE_FIELDS, type SizeField } from './fit/sizes';
import type { Category, Id, Item } from './types';

export interface LastUsed {
  sizes: { key: SizeField | 'scale'; value: string }[];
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
  const sizes = (['scale', ...SIZE_FIELDS] as const).flatMap((key) => {
    const value = newest(alike, (item) => item.details?.[key])?.details?.[key];
    return value && suitsCategory(key, category) ? [{ key, value }] : [];
  });
  return {
    sizes,
    characterIds: newest(items, (item) => item.ocIds.length)?.ocIds ?? [],
    recordsPrices: items.some((item) => item.purchase),
  };
}
