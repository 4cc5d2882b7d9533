import { memoize, onePerName } from '../memoize';
import { isKept } from '../shelves';
import { byName } from '../text';
import type { Category, Item } from '../types';
import { canRead, fieldsOf, rulesOf, type FitField, type FitRule, type Measure } from './rules';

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
export interface FitList {
  item: Item;
  rule: FitRule;
  category: Category;
  /** All that the collector has of that category, by name. */
  candidates: readonly Item[];
  /** By name, those that the owner has tried first. */
  fitting: Item[];
  /** The fields of which the item needs one before sizes can say anything; none if it has one. */
  missing: FitField[];
  /** How many candidates nothing is known about. */
  unknown: number;
}

const keptByCategory = memoize((items: readonly Item[]) =>
  onePerName((category) => items.filter((item) => item.category === category && isKept(item)).sort(byName)),
);

const markOn = (item: Item, other: Item) => item.fitMarks.find((mark) => mark.itemId === other.id)?.fits;

/** The same answer in whichever order the two are given. */
export function fitOf(rule: FitRule, one: Item, other: Item): Fit {
  const [doll, part] = one.category === rule.doll ? [one, other] : [other, one];
  const mark = markOn(doll, part) ?? markOn(part, doll) ?? null;
  let measure: Measure | null = null;
  for (const tried of rule.measures) {
    const agrees = tried.agree(part.details?.[tried.part] ?? '', doll.details?.[tried.doll] ?? '');
    if (agrees) return { doll, part, mark, measure: tried, fits: mark ?? true };
    if (agrees === false) measure ??= tried;
  }
  return { doll, part, mark, measure, fits: mark ?? (measure ? false : null) };
}

/** The two sizes in words, such as "7–8 in wig, 18.5 cm head". Empty where one is lacking. */
export const reasonOf = ({ measure, part, doll }: Fit): string =>
  measure?.reason(part.details![measure.part], doll.details![measure.doll]) ?? '';

export function fitListsOf(item: Item, items: readonly Item[]): FitList[] {
  return rulesOf(item.category).map((rule) => {
    const category = rule.doll === item.category ? rule.part : rule.doll;
    const candidates = keptByCategory(items)(category);
    const [tried, bySize]: [Item[], Item[]] = [[], []];
    let unknown = 0;
    for (const candidate of candidates) {
      const { fits, mark } = fitOf(rule, item, candidate);
      if (fits) (mark ? tried : bySize).push(candidate);
      if (fits === null) unknown += 1;
    }
    const fields = fieldsOf(rule, item.category);
    const missing = fields.some((field) => canRead(field, item.details)) ? [] : fields;
    return { item, rule, category, candidates, fitting: [...tried, ...bySize], missing, unknown };
  });
}

/** Those of a pair that change with a new verdict. The doll holds it, and null takes it back. */
export function withMark(doll: Item, part: Item, fits: boolean | null): Item[] {
  const marksBut = (item: Item, other: Item) => item.fitMarks.filter((mark) => mark.itemId !== other.id);
  const mark = fits === null ? [] : [{ itemId: part.id, fits }];
  const marked = { ...doll, fitMarks: [...marksBut(doll, part), ...mark] };
  return markOn(part, doll) === undefined ? [marked] : [marked, { ...part, fitMarks: marksBut(part, doll) }];
}
