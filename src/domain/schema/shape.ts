import type { Label } from '../labels';
import { memoize, memoizeByKey } from '../memoize';
import type { Id } from '../types';
import type { FindItem, EventDate } from './chronology';
import { blankOf, type Field, type Fields } from './field-kinds';

export type Row = Record<string, unknown>;

/** A rule over several fields. Its message goes to the field at `path`. */
export interface Rule<Value> {
  path: string;
  message: Label;
  isBrokenBy(value: Value): boolean;
}

/** The description of a record, or of a module or row inside one. */
export interface Shape<Value extends object = object> {
  /** In the database and in `data.json`. */
  table: string;
  fields: Readonly<Record<string, Field>>;
  parts: Readonly<Record<string, Part>>;
  rules?: Rule<Value>[];
  /** Days that a form keeps out of the future. Unlike `rules`, they never refuse what is stored already. */
  eventDates?(value: Value, findItem: FindItem): EventDate[];
  /** What the collector calls it. `owner` is the value that holds it. */
  titleOf(value: Value, owner?: object): string;
  /** Groups of fields that a merge takes from one side or the other, never from both. */
  together?: string[][];
  /** For fields that follow from others: they are merged as `split` gives them, then joined again. */
  merging?: {
    split(value: Value): Value;
    join(value: Value): Value;
    /** The fields that mean something else while they are split. */
    fieldsFor(copies: Value[]): Record<string, Field>;
  };
}

/** A module that may be null, or a list of rows with ids. Rows have no parts of their own. */
export interface Part<Value extends object = object> {
  shape: Shape<Value>;
  isList: boolean;
}

type PartFor<Value> = [Value] extends [(infer Entry extends { id: Id })[]]
  ? Part<Entry> & { isList: true }
  : Part<NonNullable<Value> & object> & { isList: false };

/** Does not compile unless each key of `Value` is a field or a part of the right type. */
export function defineShape<Value extends object, PartKey extends keyof Value = never>(
  shape: Omit<Shape<Value>, 'fields' | 'parts'> & { fields: Fields<Omit<Value, PartKey>> },
  parts?: { [Key in PartKey]: PartFor<Value[Key]> },
): Shape<Value> {
  return { ...shape, parts: { ...parts } };
}

export const optional = <Value extends object>(shape: Shape<Value>): Part<Value> & { isList: false } => ({
  shape,
  isList: false,
});

export const listOf = <Value extends object>(shape: Shape<Value>): Part<Value> & { isList: true } => ({
  shape,
  isList: true,
});

/** A part's module or rows, as a list either way. */
export const rowsIn = (owner: object, key: string): Row[] => {
  const held = (owner as Row)[key] as Row | Row[] | null;
  return Array.isArray(held) ? held : held ? [held] : [];
};

export function blankValue({ fields, parts }: Shape): Row {
  const blank: Row = blankOf<Row>(fields);
  for (const [key, { isList }] of Object.entries(parts)) blank[key] = isList ? [] : null;
  return blank;
}

/** Calls `visit` with a value, and then with each module and row inside it. */
export function walk(shape: Shape, value: object, visit: (shape: Shape, value: Row) => void): void {
  visit(shape, value as Row);
  for (const key in shape.parts) {
    const held = (value as Row)[key];
    if (Array.isArray(held)) held.forEach((row: Row) => walk(shape.parts[key]!.shape, row, visit));
    else if (held) walk(shape.parts[key]!.shape, held, visit);
  }
}

const keysOf = memoize(({ fields }: Shape) =>
  memoizeByKey((kind: Field['kind']) => Object.keys(fields).filter((key) => fields[key]!.kind === kind)),
);

/** What all the fields of one kind hold, in a value and its parts. */
export function valuesOf(shape: Shape, value: object, kind: Field['kind']): unknown[] {
  const values: unknown[] = [];
  walk(shape, value, (part, row) => {
    for (const key of keysOf(part)(kind)) values.push(row[key]);
  });
  return values;
}

/** Adds to `ids`, so that thousands of records need no list each. */
export function addPhotoIds(ids: Set<Id>, shape: Shape, value: object): Set<Id> {
  for (const list of valuesOf(shape, value, 'photos'))
    (list as Id[] | undefined)?.forEach((id) => ids.add(id));
  return ids;
}

export const photoIdsOf = (shape: Shape, value: object): Id[] => [...addPhotoIds(new Set(), shape, value)];
