import { dequal } from 'dequal';
import type { Field } from '@/domain/field-kinds';
import { keepBoth } from './keep-both';

export type Side = 'here' | 'there';
export type Choice = Side | 'both';
export type Pair<Value> = Record<Side, Value>;

export interface Fact {
  field: Field;
  value: unknown;
}

/** One thing to decide about a record that was changed on both sides. */
export interface Difference {
  /** Holds both values, so that a choice lapses when either of them changes. */
  key: string;
  /** The module, payment or makeup session that it lies in. Empty for the record's own fields. */
  part: string;
  /** Null where the part is taken or left as a whole. */
  field: Field | null;
  /** Null on a side that lacks the part. */
  options: Pair<Fact[] | null> & { both?: Fact[] };
}

export type Choose = (difference: Difference) => Choice;

export const mapPair = <From, To>(pair: Pair<From>, map: (value: From) => To): Pair<To> => ({
  here: map(pair.here),
  there: map(pair.there),
});

export const onBothSides = <Value>(pair: Pair<Value | null>): pair is Pair<Value> =>
  pair.here !== null && pair.there !== null;

/** Those of a part's fields that hold something. */
export function factsOf(fields: object, part: object): Fact[] {
  return Object.entries(fields)
    .map(([name, field]: [string, Field]) => ({ field, value: part[name as keyof typeof part] }))
    .filter(({ field, value }) =>
      field.kind === 'choice' ? value !== null : field.kind !== 'id' && !dequal(value, field.blank),
    );
}

/** Builds one part of a record from two copies of it, asking wherever they differ. */
export class Mixer {
  constructor(
    private readonly choose: Choose,
    private readonly path: string,
    private readonly part: string = '',
  ) {}

  within(name: string, part: string): Mixer {
    return new Mixer(this.choose, `${this.path}/${name}`, part);
  }

  /** Whatever is not among `fields`, and any timestamp, is taken from here. */
  byField<Part extends object>(fields: object, pair: Pair<Part>): Part {
    const mixed = { ...pair.here };
    for (const [name, field] of Object.entries(fields) as [keyof Part & string, Field][]) {
      const values = mapPair(pair, (part) => part[name]);
      if (field.kind === 'instant' || dequal(values.here, values.there)) continue;
      const both = keepBoth(field, values.here, values.there) as Part[typeof name] | undefined;
      const shown = (value: unknown) => [{ field, value }];
      const options = { ...mapPair(values, shown), ...(both && { both: shown(both) }) };
      const choice = this.choose({ key: this.keyOf(name, values), part: this.part, field, options });
      mixed[name] = choice === 'both' ? both! : values[choice];
    }
    return mixed;
  }

  asWhole<Part>(pair: Pair<Part | null>, describe: (part: Part) => Fact[]): Part | null {
    if (dequal(pair.here, pair.there)) return pair.here;
    const options = mapPair(pair, (part) => (part === null ? null : describe(part)));
    return pair[this.choose({ key: this.keyOf('', pair), part: this.part, field: null, options }) as Side];
  }

  /** Field by field where both sides have the part, else it is kept or left out. */
  optional<Part extends object>(fields: object, pair: Pair<Part | null>): Part | null {
    return onBothSides(pair)
      ? this.byField(fields, pair)
      : this.asWhole(pair, (part) => factsOf(fields, part));
  }

  private keyOf(name: string, values: Pair<unknown>): string {
    return JSON.stringify([this.path, name, values]);
  }
}
