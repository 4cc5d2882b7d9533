import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { charactersByName } from '../characters';
import { wasEverWorn, WEARABLE } from '../diary/looks';
import { DETAILS_FIELDS } from '../fields';
import { readSize } from '../fit/read-size';
import { readScales } from '../fit/scales';
import { formatSize, type SizeField } from '../fit/sizes';
import { shelfOf } from '../items/shelves';
import { itemPaymentStatus, statusOf } from '../items/status';
import { CATEGORY_GROUP_LABELS, PAYMENT_STATUS_LABELS, STATUS_LABELS, type Label } from '../labels';
import { memoize, memoizeByKey } from '../memoize';
import { billsFor } from '../orders/shares';
import { byPopularity, groupKey } from '../text';
import type { Category, Item } from '../types';
import type { SearchContext } from './search-text';

export interface FilterOption {
  value: string;
  label: string;
}

type Values = string | readonly string[] | null | undefined;
type ValuesOf = (item: Item, journal: SearchContext) => Values;

/** One group of choices in the filter. */
export interface DimensionRule {
  label: Label;
  /** Whether the item has one of the values. */
  has(item: Item, values: readonly string[], journal: SearchContext): boolean;
  /** What there is to choose among these items, and whatever is chosen already. */
  options(items: readonly Item[], journal: SearchContext, chosen: readonly string[]): FilterOption[];
  /** Whether a value that was chosen still stands for anything. */
  knows(value: string, journal: SearchContext): boolean;
}

const hasAny = (own: Values, test: (value: string) => boolean) =>
  typeof own === 'string' ? own !== '' && test(own) : Boolean(own?.some(test));

/** A set of values that is offered whole, once any item has one that is not `false`. */
const fixed = (label: Label, labels: Readonly<Record<string, Label>>, valuesOf: ValuesOf): DimensionRule => ({
  label,
  has: (item, values, journal) => hasAny(valuesOf(item, journal), (own) => values.includes(own)),
  options: (items, journal, chosen) =>
    chosen.length > 0 || items.some((item) => hasAny(valuesOf(item, journal), (own) => own !== 'false'))
      ? Object.entries(labels).map(([value, word]) => ({ value, label: word() }))
      : [],
  knows: (value) => value in labels,
});

const yesOrNo = (
  label: Label,
  yes: Label,
  no: Label,
  test: (item: Item, journal: SearchContext) => boolean,
) => fixed(label, { true: yes, false: no }, (item, journal) => String(test(item, journal)));

/** What the collector typed, the most used first. */
function typed(label: Label, valuesOf: ValuesOf): DimensionRule {
  const has: DimensionRule['has'] = (item, values, journal) =>
    hasAny(valuesOf(item, journal), (own) => values.includes(groupKey(own)));
  const holderOf = (value: string, journal: SearchContext) =>
    journal.items.find((item) => !item.deletedAt && has(item, [value], journal));
  return {
    label,
    has,
    options(items, journal, chosen) {
      const elsewhere = chosen.flatMap((value) => holderOf(value, journal) ?? []);
      const used = items.concat(elsewhere).flatMap((item) => valuesOf(item, journal) || []);
      return byPopularity(used).map((name) => ({ value: groupKey(name), label: name }));
    },
    knows: (value, journal) => holderOf(value, journal) !== undefined,
  };
}

const sizeNames = memoizeByKey((_language) =>
  memoizeByKey((field: SizeField) =>
    memoizeByKey((text) => {
      const reading = readSize(field, text);
      return reading ? formatSize(reading) : text;
    }),
  ),
);

/** Goes by how a size is read, so that `7/8"` and `7-8 inch` are one choice. */
const size = (field: SizeField) =>
  typed(
    DETAILS_FIELDS[field].label,
    ({ details }) => details && sizeNames(i18n.locale)(field)(details[field]),
  );

const scalesIn = memoizeByKey((text) =>
  readScales(text).map((scale) => (scale === groupKey(text) ? text : scale)),
);

const ONCE_USED: Category[] = ['doll', 'accessory'];

/** Those that are not offered as a choice until something is in them. */
export const unusedCategories: (items: readonly Item[]) => string[] = memoize((items) =>
  ONCE_USED.filter((category) => !items.some((item) => item.category === category && !item.deletedAt)),
);

const anyCategory = fixed(
  () => t`Category`,
  CATEGORY_GROUP_LABELS,
  (item) => item.category,
);

const category: DimensionRule = {
  ...anyCategory,
  options: (items, journal, chosen) =>
    anyCategory
      .options(items, journal, chosen)
      .filter(({ value }) => chosen.includes(value) || !unusedCategories(journal.items).includes(value)),
};

const character: DimensionRule = {
  label: () => t`Character`,
  has: (item, values) => item.ocIds.some((id) => values.includes(id)),
  options: (_, { characters }) =>
    charactersByName(characters).map(({ id, name }) => ({ value: id, label: name })),
  knows: (id, journal) => journal.character(id) !== undefined,
};

const DIMENSION_RULES = {
  category,
  status: fixed(
    () => t`Status`,
    STATUS_LABELS,
    (item) => (shelfOf(item) === 'collection' ? statusOf(item) : null),
  ),
  payment: fixed(() => t`Payment status`, PAYMENT_STATUS_LABELS, itemPaymentStatus),
  store: typed(
    () => t`Store`,
    (item) =>
      billsFor(item)
        .map(({ purchase }) => purchase.store)
        .filter(Boolean),
  ),
  makeup: yesOrNo(
    () => t`Makeup`,
    () => t`Has makeup`,
    () => t`No makeup`,
    (item) => item.makeup.length > 0,
  ),
  sold: yesOrNo(
    () => t`Sale`,
    () => t`Sold`,
    () => t`Not sold`,
    (item) => item.sale !== null,
  ),
  character,
  worn: fixed(
    () => t`Looks`,
    { true: () => t`Has been worn`, false: () => t`Never worn` },
    (item, { entries }) => (WEARABLE.includes(item.category) ? String(wasEverWorn(item, entries)) : null),
  ),
  tag: typed(
    () => t`Tags`,
    (item) => item.tags,
  ),
  place: typed(DETAILS_FIELDS.place.label, (item) => item.details?.place),
  maker: typed(DETAILS_FIELDS.maker.label, (item) => item.details?.maker),
  scale: typed(DETAILS_FIELDS.scale.label, ({ details }) => details && scalesIn(details.scale)),
  wigSize: size('wigSize'),
  eyeSize: size('eyeSize'),
  footLength: size('footLength'),
};

export type Dimension = keyof typeof DIMENSION_RULES;

/** In the order in which the filter offers them. */
export const DIMENSIONS: Record<Dimension, DimensionRule> = DIMENSION_RULES;
