import { t } from '@lingui/core/macro';
import { array, type AnySchema, type TestConfig } from 'yup';
import { isKnown } from './days';
import { schemaOf } from './field-kinds';
import * as fields from './fields';
import type { Label } from './labels';
import type { Character, Creation, Item, MakeupSession, PastDay } from './types';

/** A rule that two days, where both are known, come in order. Its message goes to the later one's field. */
function inOrder<Value>(
  path: string,
  message: Label,
  daysOf: (value: Value) => [earlier?: PastDay | null, later?: PastDay | null],
): TestConfig<Value> {
  return {
    skipAbsent: true,
    test(value, context) {
      const [earlier = null, later = null] = daysOf(value);
      if (!isKnown(earlier) || !isKnown(later) || earlier <= later) return true;
      return context.createError({ path: context.path ? `${context.path}.${path}` : path, message });
    },
  };
}

const optional = (module: AnySchema): AnySchema => module.nullable().default(null);

export const makeupSchema: AnySchema<MakeupSession> = schemaOf(fields.MAKEUP_FIELDS).test(
  inOrder<MakeupSession>(
    'returnedAt',
    () => t`It cannot return before it was sent`,
    (session) => [session.sentAt, session.returnedAt],
  ),
);

const creationSchema = schemaOf(fields.CREATION_FIELDS).test(
  inOrder<Creation>(
    'finishedAt',
    () => t`It cannot be finished before it was started`,
    (creation) => [creation.startedAt, creation.finishedAt],
  ),
);

const purchaseSchema = schemaOf(fields.PURCHASE_FIELDS, {
  instalments: array(schemaOf(fields.INSTALMENT_FIELDS)).defined(),
});

export const itemSchema: AnySchema<Item> = schemaOf(fields.ITEM_FIELDS, {
  purchase: optional(purchaseSchema),
  makeup: array(makeupSchema).defined(),
  sale: optional(schemaOf(fields.SALE_FIELDS)),
  creation: optional(creationSchema),
  details: optional(schemaOf(fields.DETAILS_FIELDS)),
  wish: optional(schemaOf(fields.WISH_FIELDS)),
}).test(
  inOrder<Item>(
    'sale.soldAt',
    () => t`It cannot be sold before it was ordered`,
    (item) => [item.purchase?.orderDate, item.sale?.soldAt],
  ),
);

export const characterSchema: AnySchema<Character> = schemaOf(fields.CHARACTER_FIELDS);
