import { array, type AnySchema, type ValidationError } from 'yup';
import { KINDS } from '../kinds';
import { memoize } from '../memoize';
import type { Item } from '../types';
import { inThePast } from './chronology';
import { schemaOf, type Field } from './field-kinds';
import { quickTestOf } from './quick-tests';
import { walk, type Shape } from './shape';

const built: (shape: Shape) => AnySchema = memoize(({ fields, parts, rules = [], eventDates }: Shape) => {
  const partSchemas = Object.entries(parts).map(([key, { shape, isList }]) => [
    key,
    isList ? array(built(shape)).defined() : built(shape).nullable().default(null),
  ]);
  const described = schemaOf(fields, Object.fromEntries(partSchemas));
  return rules.reduce(
    (schema, rule) =>
      schema.test(
        (value: object | null, { path, createError }) =>
          !value ||
          !rule.isBrokenBy(value) ||
          createError({ path: path ? `${path}.${rule.path}` : rule.path, message: rule.message }),
      ),
    eventDates ? described.test(inThePast(eventDates)) : described,
  );
});

export const schemaFor = <Value extends object>(shape: Shape<Value>): AnySchema<Value> => built(shape);

export const itemSchema: AnySchema<Item> = schemaFor(KINDS.items);

// Thousands of records are checked with the two functions below: the same rules, many times faster.

/** What is wrong with a value's fields taken together, if anything. */
export function ruleProblem<Value extends object>(shape: Shape<Value>, value: Value): string | null {
  let problem: string | undefined;
  walk(shape, value, ({ rules }, row) => {
    problem ??= rules?.find((rule) => rule.isBrokenBy(row))?.message();
  });
  return problem ?? null;
}

/** Gives a check of one field's values, which answers with what is wrong, if anything. */
export function fieldChecker({ schema }: Field): (value: unknown) => string | null {
  const passes = quickTestOf(schema);
  return (value) => {
    try {
      if (!passes(value)) schema.validateSync(value, { strict: true });
      return null;
    } catch (error) {
      return (error as ValidationError).message;
    }
  };
}
