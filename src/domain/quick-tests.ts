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
