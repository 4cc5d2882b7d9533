import { t } from '@lingui/core/macro';
import { array, type ValidationError, type AnySchema, type TestConfig } from 'yup';
import { isKnown } from './days';
import { schemaOf, type Field } from './field-kinds';
import * as fields from './fields';
import type { Label } from './labels';
import type { Character, Creation, Item, MakeupSession, PastDay } from './types';

/** Two days that must come in order where both are known. The message goes to the later one's field. */
interface DayOrder<Value> {
  path: string;
  message: Label;
  days: (value: Value) => [earlier?: PastDay | null, later?: PastDay | null];
}

const RETURN_ORDER: DayOrder<MakeupSession> = {
  path: 'returnedAt',
  message: () => t`It cannot return before it was sent`,
  days: (session) => [session.sentAt, session.returnedAt],
};

const FINISH_ORDER: DayOrder<Creation | null> = {
  path: 'finishedAt',
  message: () => t`It cannot be finished before it was started`,
  days: (creation) => [creation?.startedAt, creation?.finishedAt],
};

const SALE_ORDER: DayOrder<Item> = {
  path: 'sale.soldAt',
  message: () => t`It cannot be sold before it was ordered`,
  days: (item) => [item.purchase?.orderDate, item.sale?.soldAt],
};

function breaks<Value>({ days }: DayOrder<Value>, value: Value): boolean {
  const [earlier = null, later = null] = days(value);
  return isKnown(earlier) && isKnown(later) && later < earlier;
}

const testOf = <Value>(order: DayOrder<Value>): TestConfig<Value> => ({
  test: (value, { path, createError }) =>
    !breaks(order, value) ||
    createError({ path: path ? `${path}.${order.path}` : order.path, message: order.message }),
});

const optional = (module: AnySchema): AnySchema => module.nullable().default(null);

export const makeupSchema: AnySchema<MakeupSession> = schemaOf(fields.MAKEUP_FIELDS).test(
  testOf(RETURN_ORDER),
);

export const itemSchema: AnySchema<Item> = schemaOf(fields.ITEM_FIELDS, {
  purchase: optional(
    schemaOf(fields.PURCHASE_FIELDS, { instalments: array(schemaOf(fields.INSTALMENT_FIELDS)).defined() }),
  ),
  makeup: array(makeupSchema).defined(),
  sale: optional(schemaOf(fields.SALE_FIELDS)),
  creation: optional(schemaOf(fields.CREATION_FIELDS).test(testOf(FINISH_ORDER))),
  details: optional(schemaOf(fields.DETAILS_FIELDS)),
  wish: optional(schemaOf(fields.WISH_FIELDS)),
}).test(testOf(SALE_ORDER));

export const characterSchema: AnySchema<Character> = schemaOf(fields.CHARACTER_FIELDS);

// Thousands of records are checked with the two functions below: the same rules, many times faster,
// because a column repeats most of its values.

/** What is wrong with an item's days taken together, if anything. */
export function dayOrderProblem(item: Item): string | null {
  if (item.makeup.some((session) => breaks(RETURN_ORDER, session))) return RETURN_ORDER.message();
  if (breaks(FINISH_ORDER, item.creation)) return FINISH_ORDER.message();
  return breaks(SALE_ORDER, item) ? SALE_ORDER.message() : null;
}

/** Gives a check of one field's values, which answers with what is wrong, if anything. */
export function fieldChecker({ schema }: Field): (value: unknown) => string | null {
  const passed = { lists: new Set<unknown>(), others: new Set<unknown>() };
  return (value) => {
    const isList = Array.isArray(value);
    const known = isList ? passed.lists : passed.others;
    const key = isList ? JSON.stringify(value) : value;
    if (known.has(key)) return null;
    try {
      schema.validateSync(value, { strict: true });
    } catch (error) {
      return (error as ValidationError).message;
    }
    known.add(key);
    return null;
  };
}
