import { dequal } from 'dequal';
import type { Field } from '../schema/field-kinds';
import { rowsIn, type Row, type Shape } from '../schema/shape';
import type { Id } from '../types';

export type Side = 'here' | 'there';
/** A list is the photos that she picked from both sides. */
export type Choice = Side | 'both' | Id[];
export type Pair<Value> = Record<Side, Value>;

export interface Fact {
  field: Field;
  value: unknown;
}

/** One thing that both sides changed, each in its own way. */
export interface Difference {
  /** Holds both values, so that a choice lapses when either of them changes. */
  key: string;
  /** The module, payment or makeup session that it lies in. Empty for the record's own fields. */
  part: string;
  /** Null where a part, or a group of fields, is chosen as a whole. */
  field: Field | null;
  /** Null on a side that lacks the part. */
  options: Pair<Fact[] | null> & { both?: Fact[] };
  /** The two lists agree, but together they are longer than the field allows. */
  isPastLimit?: boolean;
}

export type Choose = (difference: Difference) => Choice;

export const mapPair = <From, To>(pair: Pair<From>, map: (value: From, side: Side) => To): Pair<To> => ({
  here: map(pair.here, 'here'),
  there: map(pair.there, 'there'),
});

export const onBothSides = <Value>(pair: Pair<Value | null>): pair is Pair<Value> =>
  pair.here !== null && pair.there !== null;

const isWorthSaying = ({ field, value }: Fact) =>
  field.kind === 'choice' ? value !== null : field.kind !== 'id' && !dequal(value, field.blank);

/** What a value holds. A row inside it is summed up by its amount, under its title, and its days. */
export function factsOf({ fields, parts }: Shape, value: Row): Fact[] {
  const own = Object.entries(fields).map(([key, field]) => ({ field, value: value[key] }));
  const inside = Object.entries(parts).flatMap(([key, { shape }]) =>
    rowsIn(value, key).flatMap((row) =>
      Object.entries(shape.fields).flatMap(([name, field]) => {
        const fact = { field, value: row[name] };
        if (name === 'amount')
          return { ...fact, field: { ...field, label: () => shape.titleOf(row, value) } };
        return ['day', 'pastDay'].includes(field.kind) && isWorthSaying(fact) ? fact : [];
      }),
    ),
  );
  return [...own.filter(isWorthSaying), ...inside];
}
