// yup takes many times as long as the rule that it runs, and a backup holds a hundred thousand different values.
import type { AnySchema } from 'yup';

type QuickTest = (value: unknown) => boolean;

const quickTests = new WeakMap<AnySchema, QuickTest>();

/** Whatever `test` passes, the schema must too. A schema that is built on this one does not inherit the test. */
export function withQuickTest(schema: AnySchema, test: QuickTest): AnySchema {
  quickTests.set(schema, test);
  return schema;
}

/** It never refuses: what it does not pass is for the schema to judge. */
export const quickTestOf = (schema: AnySchema): QuickTest => quickTests.get(schema) ?? (() => false);

/** Adds a rule to a schema and to its quick test alike. It holds for every value but null. */
export function withRule<Value>(
  schema: AnySchema,
  message: () => string,
  test: (value: Value) => boolean,
): AnySchema {
  const passes = quickTestOf(schema);
  return withQuickTest(
    schema.test({ message, test, skipAbsent: true }),
    (value) => passes(value) && (value === null || test(value as Value)),
  );
}
