// An imported record keeps a short hash, a mark, of each thing that its row said. From these a later import knows
// what the row has changed since, on any device, and leaves alone what was only changed in the journal.
import { MAX_LINE, type Field } from '@/domain/field-kinds';
import { memoize } from '@/domain/memoize';
import { isList } from '@/domain/merge/changes';
import { rowsIn, type Row, type Shape } from '@/domain/shape';
import { hashOf } from './ids';

/** A hash of the steps that lead into a record. The record itself is at 0. */
export type Path = number;

export const pathTo = (from: Path, step: string): Path => hashOf(step, from);

const PREFIX = '2.';
const DIGITS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz-_';

/** Five characters for a value at a path. With no value, it says that a module or a row is there. */
export function markOf(path: Path, value: unknown = ''): string {
  const hash = hashOf(typeof value === 'object' ? JSON.stringify(value) : String(value), path);
  return (
    DIGITS[hash & 63]! +
    DIGITS[(hash >> 6) & 63] +
    DIGITS[(hash >> 12) & 63] +
    DIGITS[(hash >> 18) & 63] +
    DIGITS[(hash >> 24) & 63]
  );
}

/** For a field of the record itself, or of one of its modules. */
export const markAt = (steps: string[], value: unknown): string => markOf(steps.reduce(pathTo, 0), value);

/** Null for a record that was made by hand, or by version 1. */
export const marksIn = (importKey: string): string[] | null =>
  importKey.startsWith(PREFIX) ? importKey.slice(PREFIX.length).match(/.{5}/g) : null;

const NOT_IN_CELLS = new Set([
  'id',
  'instant',
  'photos',
  'importKey',
  'makeupWishes',
  'remind',
  'addedToTotal',
  'followsPrice',
]);

/** The fields that a row can speak of. */
export const fieldsInCells: (shape: Shape) => [string, Field][] = memoize(({ fields }) =>
  Object.entries(fields).filter(([key, { kind }]) => !NOT_IN_CELLS.has(kind) && !NOT_IN_CELLS.has(key)),
);

/** A part's module goes by its key. Its rows have no ids in a spreadsheet, so they go by kind and turn: "final2". */
export function rowsByStep(shape: Shape, owner: object | null, key: string): Map<string, Row> {
  const rows = new Map<string, Row>();
  for (const row of owner ? rowsIn(owner, key) : []) {
    const name = (row.kind as string | undefined) ?? key;
    let turn = 1;
    while (rows.has(name + turn)) turn += 1;
    rows.set(shape.parts[key]!.isList ? name + turn : key, row);
  }
  return rows;
}

function addMarks(marks: string[], shape: Shape, value: Row, path: Path): string[] {
  for (const [key, field] of fieldsInCells(shape)) {
    if (value[key] === field.blank) continue;
    const at = pathTo(path, key);
    if (isList(field)) for (const element of value[key] as unknown[]) marks.push(markOf(at, element));
    else marks.push(markOf(at, value[key]));
  }
  for (const key in shape.parts) {
    if (rowsIn(value, key).length === 0) continue;
    for (const [step, row] of rowsByStep(shape, value, key)) {
      marks.push(markOf(pathTo(path, step)));
      addMarks(marks, shape.parts[key]!.shape, row, pathTo(path, step));
    }
  }
  return marks;
}

/** An item's first mark is that of its name. */
export const importKeyOf = (shape: Shape, record: object): string =>
  (PREFIX + addMarks([], shape, record as Row, 0).join('')).slice(0, MAX_LINE);
