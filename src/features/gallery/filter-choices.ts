import type { Filter } from '@/domain/search/filter';
import { DIMENSIONS, type Dimension, type FilterOption } from '@/domain/search/filter-dimensions';
import type { Item } from '@/domain/types';
import type { ShownSnapshot } from '@/state/snapshot';

export interface FilterChoice {
  dimension: Dimension;
  label: string;
  options: FilterOption[];
}

/** What there is to choose on one shelf. A dimension with nothing takes no room. */
export function filterChoices(
  shelf: readonly Item[],
  { chosen }: Filter,
  snapshot: ShownSnapshot,
): FilterChoice[] {
  return (Object.keys(DIMENSIONS) as Dimension[]).flatMap((dimension) => {
    const { label, options: optionsAmong } = DIMENSIONS[dimension];
    const options = optionsAmong(shelf, snapshot, chosen[dimension] ?? []);
    return options.length > 0 ? { dimension, label: label(), options } : [];
  });
}
