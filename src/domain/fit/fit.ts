import { isKept } from '../items/shelves';
import { memoize, memoizeByKey } from '../memoize';
import { byName } from '../text';
import type { Category, Item } from '../types';
import {
  canRead,
  countsAs,
  fieldsOf,
  otherSide,
  rolesOf,
  type FitField,
  type Measure,
  type Role,
} from './rules';

/** How two items go together. */
export interface Fit {
  doll: Item;
  part: Item;
  /** The owner's own verdict, which overrides the sizes. */
  mark: boolean | null;
  /** The measure that decides by size, if both have one. */
  measure: Measure | null;
  /** Null where neither the owner nor the sizes say. */
  fits: boolean | null;
}

/** What one item goes with in one other category. */
export interface FitList extends Role {
  item: Item;
  category: Category;
  /** All that the collector has of that category, by name. */
  candidates: readonly Item[];
  /** By name, those that the owner has tried first. */
  fitting: Item[];
  /** What keeps the item's own size from saying anything, if something does. */
  gap: Gap | null;
  /** How many candidates say nothing for want of a size, and for a size that cannot be read. */
  unsized: number;
  unread: number;
}

export interface Gap {
  field: FitField;
  /** What stands there and cannot be read. Empty if the size is missing. */
  text: string;
}

const keptByCategory = memoize((items: readonly Item[]) =>
  memoizeByKey((category: Category) =>
    items.filter((item) => countsAs(item.category, category) && isKept(item)).sort(byName),
  ),
);

const markOn = (item: Item, other: Item) => item.fitMarks.find((mark) => mark.itemId === other.id)?.fits;

const textOf = (item: Item, field: FitField) => item.details?.[field] ?? '';

export function gapOf(item: Item, fields: readonly FitField[]): Gap | null {
  if (fields.some((field) => canRead(field, textOf(item, field)))) return null;
  const field = fields.find((filled) => textOf(item, filled)) ?? fields[0]!;
  return { field, text: textOf(item, field) };
}

/** `item` plays the role, and `other` the opposite one. */
export function fitOf({ rule, side }: Role, item: Item, other: Item): Fit {
  const [doll, part] = side === 'doll' ? [item, other] : [other, item];
  const mark = markOn(doll, part) ?? markOn(part, doll) ?? null;
  for (const measure of rule.measures) {
    const agrees = measure.agree(textOf(part, measure.part), textOf(doll, measure.doll));
    if (agrees !== null) return { doll, part, mark, measure, fits: mark ?? agrees };
  }
  return { doll, part, mark, measure: null, fits: mark };
}

/** The fields that the other items of a role's list need. */
export const oppositeFieldsOf = ({ rule, side }: Role): FitField[] =>
  fieldsOf({ rule, side: otherSide(side) });

/** The two sizes in words, such as "7–8 in wig, 18.5 cm head". Empty where one is lacking. */
export const reasonOf = ({ measure, part, doll }: Fit): string =>
  measure?.reason(part.details![measure.part], doll.details![measure.doll]) ?? '';

function fitListOf(role: Role, item: Item, items: readonly Item[]): FitList {
  const category = role.rule[otherSide(role.side)];
  const candidates = keptByCategory(items)(category).filter(({ id }) => id !== item.id);
  const theirFields = oppositeFieldsOf(role);
  const [tried, bySize]: [Item[], Item[]] = [[], []];
  const silent = { unsized: 0, unread: 0 };
  for (const candidate of candidates) {
    const { fits, mark } = fitOf(role, item, candidate);
    if (fits) (mark ? tried : bySize).push(candidate);
    const theirGap = fits === null && gapOf(candidate, theirFields);
    if (theirGap) silent[theirGap.text ? 'unread' : 'unsized'] += 1;
  }
  const gap = gapOf(item, fieldsOf(role));
  return { ...role, ...silent, item, category, candidates, fitting: [...tried, ...bySize], gap };
}

/** Few whole dolls are ever taken apart, so one is not asked for its neck. */
const asksInVain = ({ item, gap, fitting }: FitList) =>
  item.category === 'doll' && gap?.field === 'neckGirth' && !gap.text && fitting.length === 0;

/** One for each category that goes with the item, and of which the collector has something. */
export const fitListsOf = (item: Item, items: readonly Item[]): FitList[] =>
  rolesOf(item.category)
    .map((role) => fitListOf(role, item, items))
    .filter((list) => list.candidates.length > 0 && !asksInVain(list));

/** Those of a pair that change with a new verdict. The doll holds it, and null takes it back. */
export function withMark(doll: Item, part: Item, fits: boolean | null): Item[] {
  const marksBut = (item: Item, other: Item) => item.fitMarks.filter((mark) => mark.itemId !== other.id);
  const mark = fits === null ? [] : [{ itemId: part.id, fits }];
  const marked = { ...doll, fitMarks: [...marksBut(doll, part), ...mark] };
  return markOn(part, doll) === undefined ? [marked] : [marked, { ...part, fitMarks: marksBut(part, doll) }];
}
