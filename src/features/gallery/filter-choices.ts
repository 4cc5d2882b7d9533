import { t } from '@lingui/core/macro';
import {
  earlierMaker,
  earlierScale,
  earlierStore,
  valuesInUse,
  type Earlier,
} from '@/components/form/suggestions';
import { groupKey, type Dimension } from '@/domain/filter';
import { CATEGORY_GROUP_LABELS, PAYMENT_STATUS_LABELS, STATUS_LABELS } from '@/domain/labels';
import type { Snapshot } from '@/journal/snapshot';
import { optionsOf, type Option } from '@/ui/chips';

export interface FilterChoice {
  dimension: Dimension;
  label: string;
  options: Option<string>[];
}

export function filterChoices({ items, characters }: Snapshot): FilterChoice[] {
  const inUse = (earlier: Earlier) =>
    valuesInUse(items, earlier).map((label) => ({ value: groupKey(label), label }));
  return [
    { dimension: 'category', label: t`Category`, options: optionsOf(CATEGORY_GROUP_LABELS) },
    { dimension: 'status', label: t`Status`, options: optionsOf(STATUS_LABELS) },
    { dimension: 'payment', label: t`Payment status`, options: optionsOf(PAYMENT_STATUS_LABELS) },
    { dimension: 'store', label: t`Store`, options: inUse(earlierStore) },
    {
      dimension: 'makeup',
      label: t`Makeup`,
      options: optionsOf({ true: () => t`Has makeup`, false: () => t`No makeup` }),
    },
    {
      dimension: 'sold',
      label: t`Sale`,
      options: optionsOf({ true: () => t`Sold`, false: () => t`Not sold` }),
    },
    {
      dimension: 'character',
      label: t`Character`,
      options: characters.map(({ id, name }) => ({ value: id, label: name })),
    },
    { dimension: 'maker', label: t`Maker`, options: inUse(earlierMaker) },
    { dimension: 'scale', label: t`Scale`, options: inUse(earlierScale) },
  ];
}
