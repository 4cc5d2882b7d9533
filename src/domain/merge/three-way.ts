// The one merge: editors, drafts, undo, imports and sync all go through it.
import { dequal } from 'dequal';
import type { Field } from '../schema/field-kinds';
import { rowsIn, type Row, type Shape } from '../schema/shape';
import { changedPaths, elementsOf, isInSameOrder, isList, ORDER, touching } from './changes';
import {
  factsOf,
  mapPair,
  onBothSides,
  type Choose,
  type Difference,
  type Pair,
  type Side,
} from './difference';
import { keepBoth, uniteInOrder } from './keep-both';

export interface MergePolicy {
  /** Whether a side changed anything at a path, or inside it, since the two copies parted. */
  hasChanged: Pair<(path: string) => boolean>;
  /** Decides what both changed. */
  choose: Choose;
}

interface Place extends MergePolicy {
  recordId: unknown;
  path: string;
  part: string;
}

const inside = (place: Place, step: string): Place => ({ ...place, path: `${place.path}/${step}` });

/** The side whose value stands without a question, if there is one. */
function settledSide({ hasChanged, path }: Place, values: Pair<unknown>): Side | null {
  if (dequal(values.here, values.there)) return 'here';
  const changed = mapPair(hasChanged, (test) => test(path));
  return changed.here === changed.there ? null : changed.here ? 'here' : 'there';
}

const ask = (place: Place, values: Pair<unknown>, question: Omit<Difference, 'key' | 'part'>) =>
  place.choose({ key: JSON.stringify([place.recordId, place.path, values]), part: place.part, ...question });

/** `lead` gives the order where both sides rearranged the list. */
function mergeElements<Element>(
  place: Place,
  lists: Pair<Map<string, Element>>,
  mergeOne: (place: Place, copies: Pair<Element | null>) => Element | null,
  lead?: Side,
): Element[] {
  const steps = mapPair(lists, (list) => [...list.keys()]);
  const order = inside(place, ORDER);
  const isRearranged = order.hasChanged.here(order.path) || order.hasChanged.there(order.path);
  const rearranger =
    isRearranged && !isInSameOrder(lists.here, lists.there) ? (settledSide(order, steps) ?? lead) : null;
  return uniteInOrder(steps, rearranger).flatMap((step) => {
    const copies = mapPair(lists, (list) => list.get(step) ?? null);
    const element = mergeOne(inside(place, step), copies);
    return element === null ? [] : [element];
  });
}

/** The list as it would be if one side, or the other, had its way in the elements that both changed. */
function mergeList(place: Place, field: Field, values: Pair<unknown>): Pair<unknown> {
  const lists = mapPair(values, (list) => elementsOf(list as unknown[], field.identity));
  return mapPair(lists, (_, side) =>
    mergeElements(
      place,
      lists,
      (at, copies) => copies[settledSide(at, copies) ?? side],
      field.linksTo ? undefined : side,
    ),
  );
}

function mergeField(place: Place, field: Field, values: Pair<unknown>): unknown {
  const side = settledSide(place, values);
  if (side) return values[side];
  if (field.reconcile) return field.reconcile(values.here, values.there);
  const merged = isList(field) ? mergeList(place, field, values) : values;
  const isAgreed = dequal(merged.here, merged.there);
  if (isAgreed && field.schema.isValidSync(merged.here)) return merged.here;
  const offered = isAgreed ? values : merged;
  const both = keepBoth(field, offered.here, offered.there);
  const shown = (value: unknown) => [{ field, value }];
  const options = { ...mapPair(offered, shown), ...(both !== undefined && { both: shown(both) }) };
  const choice = ask(place, offered, { field, options, isPastLimit: isAgreed });
  if (Array.isArray(choice)) return choice;
  return choice === 'both' ? (both ?? merged.here) : offered[choice];
}

function mergeTogether(place: Place, fields: Shape['fields'], keys: string[], copies: Pair<Row>): Row {
  const values = mapPair(copies, (copy) => Object.fromEntries(keys.map((key) => [key, copy[key]])));
  const hasChanged = mapPair(
    place.hasChanged,
    (test) => () => keys.some((key) => test(`${place.path}/${key}`)),
  );
  const shown = keys.filter((key) => !dequal(values.here[key], values.there[key]));
  const options = mapPair(values, (value) =>
    shown.map((key) => ({ field: fields[key]!, value: value[key] })),
  );
  return values[
    settledSide({ ...place, hasChanged }, values) ?? (ask(place, values, { field: null, options }) as Side)
  ];
}

function mergeValue(place: Place, shape: Shape, whole: Pair<Row | null>): Row | null {
  const side = settledSide(place, whole);
  if (side) return whole[side];
  if (!onBothSides(whole)) {
    const options = mapPair(whole, (value) => value && factsOf(shape, value));
    return whole[ask(place, whole, { field: null, options }) as Side];
  }
  const { merging } = shape;
  const copies = mapPair(whole, (value) => (merging?.split(value) ?? value) as Row);
  const merged = { ...copies.here };
  const fields = { ...shape.fields, ...merging?.fieldsFor([whole.here, whole.there]) };
  for (const [key, field] of Object.entries(fields)) {
    const group = shape.together?.find((keys) => keys.includes(key));
    const differing = group?.filter((each) => !dequal(copies.here[each], copies.there[each]));
    // Where only one field of a group differs, the question is that field's own.
    if (!group || differing!.length < 2)
      merged[key] = mergeField(
        inside(place, key),
        field,
        mapPair(copies, (copy) => copy[key]),
      );
    else if (key === group[0]) Object.assign(merged, mergeTogether(place, fields, group, copies));
  }
  for (const [key, part] of Object.entries(shape.parts)) {
    function mergePart(at: Place, pair: Pair<Row | null>) {
      const holder = pair.here ? 'here' : 'there';
      const title = pair[holder] ? part.shape.titleOf(pair[holder], whole[holder]!) : '';
      return mergeValue({ ...at, part: title }, part.shape, pair);
    }
    const at = inside(place, key);
    merged[key] = part.isList
      ? mergeElements(
          at,
          mapPair(copies, (copy) => elementsOf(rowsIn(copy, key), 'id')),
          mergePart,
        )
      : mergePart(
          at,
          mapPair(copies, (copy) => copy[key] as Row | null),
        );
  }
  return (merging?.join(merged) ?? merged) as Row;
}

/** One value from two copies: field by field, and lists element by element. Null stands for one that is not there. */
export function mergeCopies<Value extends object | null>(
  shape: Shape<NonNullable<Value>>,
  copies: Pair<Value>,
  policy: MergePolicy,
): Value {
  const rows = copies as Pair<Row | null>;
  return mergeValue({ ...policy, recordId: rows.here?.id, path: '', part: '' }, shape, rows) as Value;
}

/** The same, where the value that both copies came from is at hand. */
export function mergeFromBase<Value extends object | null>(
  shape: Shape<NonNullable<Value>>,
  base: Value,
  copies: Pair<Value>,
  choose: Choose,
): Value {
  const hasChanged = mapPair(copies, (copy) => touching(changedPaths(shape, base, copy)));
  return mergeCopies(shape, copies, { hasChanged, choose });
}

/**
 * What the collector changed from `base` to `edited`, written onto the value as it is now. Hers is the later
 * word. A list that grew too long keeps everything, so that validation says so and nothing is dropped unseen.
 */
export const applyChanges = <Value extends object>(
  shape: Shape<Value>,
  base: Value,
  edited: Value,
  latest: Value,
): Value =>
  mergeFromBase(shape, base, { here: edited, there: latest }, ({ isPastLimit }) =>
    isPastLimit ? 'both' : 'here',
  );
