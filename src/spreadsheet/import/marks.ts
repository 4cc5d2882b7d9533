// An imported record keeps a short hash, a mark, of each thing that its row said. From these a later import knows
// what the row has changed since, on any device, and leaves alone what was only changed in the journal.
import { isKnown, UNKNOWN_DAY } from '@/domain/days';
import { MAX_LINE, type Field } from '@/domain/field-kinds';
import { isList } from '@/domain/merge/changes';
import { applyChanges } from '@/domain/merge/three-way';
import { rowsIn, type Row, type Shape } from '@/domain/shape';
import { hashOf } from './ids';

const PREFIX = '2.';
const MARK_LENGTH = 5;

export const markOf = (path: string, value: unknown = ''): string =>
  (hashOf(`${path}=${String(value)}`) % 36 ** MARK_LENGTH).toString(36).padStart(MARK_LENGTH, '0');

/** Null for a record that was made by hand, or by version 1. */
export const marksIn = (importKey: string): string[] | null =>
  importKey.startsWith(PREFIX) ? importKey.slice(PREFIX.length).match(/.{5}/g) : null;

const NOT_IN_CELLS = new Set([
  'id',
  'instant',
  'photos',
  'importKey',
  'remind',
  'addedToTotal',
  'followsPrice',
]);

const isFromRow = (key: string, { kind }: Field) => !NOT_IN_CELLS.has(kind) && !NOT_IN_CELLS.has(key);

/** Rows have no ids in a spreadsheet, so they go by their kind and turn: "final 2". */
export function rowsByTurn(owner: object | null, key: string): Map<string, Row> {
  const rows = new Map<string, Row>();
  for (const row of owner ? rowsIn(owner, key) : []) {
    let turn = 1;
    while (rows.has(`${row.kind ?? ''} ${turn}`)) turn += 1;
    rows.set(`${row.kind ?? ''} ${turn}`, row);
  }
  return rows;
}

function addMarks(marks: string[], { fields, parts }: Shape, value: Row, path: string): string[] {
  for (const key in fields) {
    const [field, held] = [fields[key]!, value[key]];
    if (held === field.blank || !isFromRow(key, field)) continue;
    if (!isList(field)) marks.push(markOf(`${path}/${key}`, held));
    else
      for (const element of held as unknown[])
        marks.push(markOf(`${path}/${key}`, elementText(field, element)));
  }
  for (const key in parts) {
    if (!value[key]) continue;
    for (const [turn, row] of rowsByTurn(value, key)) {
      marks.push(markOf(`${path}/${key}${turn}`));
      addMarks(marks, parts[key]!.shape, row, `${path}/${key}${turn}`);
    }
  }
  return marks;
}

const elementText = (field: Field, element: unknown) => (field.identity ? JSON.stringify(element) : element);

/** Its first mark is that of its name. */
export const importKeyOf = (shape: Shape, record: object): string =>
  (PREFIX + addMarks([], shape, record as Row, '').join('')).slice(0, MAX_LINE);

/** A list that lacks a column says nothing of it, so only these are emptied when the row no longer says them. */
const MAY_GO = /^\/(wish|sale) 1$|\/instalments|\/(deliveredAt|manualStatus|cancelledAt|returnedAt)$/;

/** The value as the row gave it last time, as far as that bears on what the row gives now. */
function earlierOf(
  shape: Shape,
  path: string,
  marks: ReadonlySet<string>,
  now: Row | null,
  held: Row | null,
): Row | null {
  if (path && !marks.has(markOf(path))) return null;
  if (!now) return MAY_GO.test(path) ? held : null;
  const earlier = { ...now };
  for (const [key, field] of Object.entries(shape.fields)) {
    const at = `${path}/${key}`;
    const wasSaid = (value: unknown) => marks.has(markOf(at, value));
    if (!isFromRow(key, field)) continue;
    if (isList(field)) {
      const elements = [now, ...((now[key] as unknown[]).length > 0 && held ? [held] : [])].flatMap(
        (row) => row[key] as unknown[],
      );
      const byText = new Map(elements.map((element) => [elementText(field, element), element]));
      earlier[key] = [...byText].flatMap(([text, element]) => (wasSaid(text) ? [element] : []));
    } else if (now[key] === field.blank)
      earlier[key] = MAY_GO.test(at) && held && wasSaid(held[key]) ? held[key] : field.blank;
    // "Yes" does not replace the day on which it happened.
    else if (
      !wasSaid(now[key]) &&
      !(now[key] === UNKNOWN_DAY && isKnown((held?.[key] ?? null) as string | null))
    )
      earlier[key] = field.blank;
  }
  for (const [key, part] of Object.entries(shape.parts)) {
    const [nowRows, heldRows] = [rowsByTurn(now, key), rowsByTurn(held, key)];
    const rows = [...new Set([...nowRows.keys(), ...heldRows.keys()])].flatMap(
      (turn) =>
        earlierOf(
          part.shape,
          `${path}/${key}${turn}`,
          marks,
          nowRows.get(turn) ?? null,
          heldRows.get(turn) ?? null,
        ) ?? [],
    );
    earlier[key] = part.isList ? rows : (rows[0] ?? null);
  }
  return earlier;
}

/** Gives each row inside `value` the id of the row that has its turn in `held`, or else one of its own. */
export function withRowIds<Value extends object>(
  shape: Shape,
  value: Value,
  held: object | null,
  idAt: (path: string) => string,
): Value {
  const copy = { ...value } as Row;
  for (const key in shape.parts) {
    const part = shape.parts[key]!;
    if (rowsIn(value, key).length === 0) continue;
    const heldRows = rowsByTurn(held, key);
    const rows = Array.from(rowsByTurn(value, key), ([turn, row]) =>
      part.isList
        ? { ...row, id: heldRows.get(turn)?.id ?? idAt(key + turn) }
        : withRowIds(part.shape, row, heldRows.get(turn) ?? null, idAt),
    );
    copy[key] = part.isList ? rows : rows[0];
  }
  return copy as Value;
}

/** What the row has changed since it left `marks`, written onto the record as it is now. */
export function withRowChanges<Value extends object>(
  shape: Shape<Value>,
  marks: readonly string[],
  row: Value,
  held: Value,
): Value {
  const earlier = earlierOf(shape, '', new Set(marks), row as Row, held as Row) as Value;
  return applyChanges(shape, earlier, row, held);
}
