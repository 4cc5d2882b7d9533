// An imported record keeps a short hash, a mark, of each thing that its row said. From these a later import knows
// what the row has changed since, on any device, and leaves alone what was only changed in the journal.
import { memoize, memoizeByKey } from '@/domain/memoize';
import { isList } from '@/domain/merge/changes';
import { MAX_LINE, type Field } from '@/domain/schema/field-kinds';
import { rowsIn, type Part, type Row, type Shape } from '@/domain/schema/shape';
import { hashOf } from './ids';

/** A hash of the steps that lead into a record. The record itself is at 0. */
export type Path = number;

export const pathTo = (from: Path, step: string): Path => hashOf(step, from);

const PREFIX = '2.';
const DIGITS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz-_';
const digitOf = (bits: number) => DIGITS.charCodeAt(bits & 63);

/** Five characters for a value at a path. With no value, it says that a module or a row is there. */
export function markOf(path: Path, value: unknown = ''): string {
  const hash = hashOf(typeof value === 'object' ? JSON.stringify(value) : String(value), path);
  return String.fromCharCode(
    digitOf(hash),
    digitOf(hash >> 6),
    digitOf(hash >> 12),
    digitOf(hash >> 18),
    digitOf(hash >> 24),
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
export function stepOf({ isList }: Part, key: string, rows: readonly Row[], at: number): string {
  if (!isList) return key;
  const { kind } = rows[at]!;
  let turn = 1;
  for (let earlier = 0; earlier < at; earlier += 1) if (rows[earlier]!.kind === kind) turn += 1;
  return `${kind ?? key}${turn}`;
}

type Marker = (marks: string[], value: Row) => void;

/** Adds the marks of a value. Its paths are the same in every record, and are worked out once. */
function markerAt(shape: Shape, path: Path, own: string): Marker {
  const fields = fieldsInCells(shape).map(([key, field]) => ({
    key,
    blank: field.blank,
    isMany: isList(field),
    at: pathTo(path, key),
  }));
  const parts = Object.entries(shape.parts).map(([key, part]) => ({
    key,
    part,
    markerOf: memoizeByKey((step) => markerAt(part.shape, pathTo(path, step), markOf(pathTo(path, step)))),
  }));
  return (marks, value) => {
    marks.push(own);
    for (const { key, blank, isMany, at } of fields) {
      const said = value[key];
      if (said === blank) continue;
      if (isMany) for (const element of said as unknown[]) marks.push(markOf(at, element));
      else marks.push(markOf(at, said));
    }
    for (const { key, part, markerOf } of parts) {
      const rows = rowsIn(value, key);
      for (let at = 0; at < rows.length; at += 1) markerOf(stepOf(part, key, rows, at))(marks, rows[at]!);
    }
  };
}

const markerOfRecords = memoize((shape: Shape) => markerAt(shape, 0, PREFIX));

/** An item's first mark is that of its name. */
export function importKeyOf(shape: Shape, record: object): string {
  const marks: string[] = [];
  markerOfRecords(shape)(marks, record as Row);
  return marks.join('').slice(0, MAX_LINE);
}
