import { isKnown, UNKNOWN_DAY } from '@/domain/days';
import { isList } from '@/domain/merge/changes';
import { applyChanges } from '@/domain/merge/three-way';
import type { Field } from '@/domain/schema/field-kinds';
import { rowsIn, type Part, type Row, type Shape } from '@/domain/schema/shape';
import type { Id, PastDay } from '@/domain/types';
import { idInside } from './ids';
import { fieldsInCells, markOf, pathTo, stepOf, type Path } from './marks';

/** A list that lacks a column says nothing of it, so only these are emptied when the row no longer says them. */
const MAY_GO = new Set([
  'wish',
  'sale',
  'instalments',
  'deliveredAt',
  'manualStatus',
  'cancelledAt',
  'returnedAt',
]);

interface Place {
  path: Path;
  mayGo: boolean;
  marks: ReadonlySet<string>;
}

const inside = ({ path, mayGo, marks }: Place, key: string, step: string = key): Place => ({
  marks,
  path: pathTo(path, step),
  mayGo: MAY_GO.has(key) || (mayGo && ['amount', 'dueDate', 'paidAt'].includes(key)),
});

/** A field as the row gave it last time: as it gives it now where that is the same, and anything else where not. */
function earlierValue(field: Field, { path, mayGo, marks }: Place, now: unknown, held: unknown): unknown {
  const wasSaid = (value: unknown) => marks.has(markOf(path, value));
  if (isList(field)) {
    const said = now as unknown[];
    const elements = said.length > 0 ? said.concat(held ?? []) : [];
    return [...new Map(elements.map((element) => [markOf(path, element), element])).values()].filter(wasSaid);
  }
  if (now === field.blank) return mayGo && held !== undefined && wasSaid(held) ? held : now;
  // "Yes" does not replace the day on which it happened.
  const isKnownBetter =
    now === UNKNOWN_DAY && field.kind === 'pastDay' && isKnown((held ?? null) as PastDay | null);
  return wasSaid(now) || isKnownBetter ? now : field.blank;
}

function rowsByStep(part: Part, key: string, owner: object | null | undefined): Map<string, Row> {
  return new Map(
    (owner ? rowsIn(owner, key) : []).map((row, at, rows) => [stepOf(part, key, rows, at), row]),
  );
}

function earlierOf(shape: Shape, place: Place, now: Row, held: Row | undefined): Row {
  const earlier = { ...now };
  for (const [key, field] of fieldsInCells(shape))
    earlier[key] = earlierValue(field, inside(place, key), now[key], held?.[key]);
  for (const [key, part] of Object.entries(shape.parts)) {
    const [nowRows, heldRows] = [rowsByStep(part, key, now), rowsByStep(part, key, held)];
    const rows = [...new Set([...nowRows.keys(), ...heldRows.keys()])].flatMap((step) => {
      const [at, row] = [inside(place, key, step), nowRows.get(step)];
      if (!place.marks.has(markOf(at.path))) return [];
      if (row) return earlierOf(part.shape, at, row, heldRows.get(step));
      return at.mayGo ? heldRows.get(step)! : [];
    });
    earlier[key] = part.isList ? rows : (rows[0] ?? null);
  }
  return earlier;
}

/** In place, gives each row inside `value` the id of the row that has its turn in `held`, or else one that follows from `ownerId`. */
export function withRowIds<Value extends object>(
  shape: Shape,
  value: Value,
  held: object | null,
  ownerId: Id,
): Value {
  for (const key in shape.parts) {
    const part = shape.parts[key]!;
    const rows = rowsIn(value, key);
    const heldRows = held && rowsByStep(part, key, held);
    for (let at = 0; at < rows.length; at += 1) {
      const step = stepOf(part, key, rows, at);
      if (part.isList) rows[at]!.id = heldRows?.get(step)?.id ?? idInside(ownerId, step);
      else withRowIds(part.shape, rows[at]!, heldRows?.get(step) ?? null, ownerId);
    }
  }
  return value;
}

/** What the row has changed since it left `marks`, written onto the record as it is now by the three-way merge. */
export function withRowChanges<Value extends { id: Id }>(
  shape: Shape<Value>,
  marks: readonly string[],
  row: Value,
  held: Value,
): Value {
  const now = withRowIds(shape, row, held, held.id);
  const earlier = earlierOf(shape, { path: 0, mayGo: false, marks: new Set(marks) }, now, held) as Value;
  return applyChanges(shape, earlier, now, held);
}
