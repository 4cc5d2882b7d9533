import fc from 'fast-check';
import { UNKNOWN_DAY } from '@/domain/days';
import * as fields from '@/domain/fields';
import { MAX_AMOUNT } from '@/domain/money/amounts';
import { repriced, withoutForeignPrice } from '@/domain/payments/foreign';
import type { Field, FieldKind } from '@/domain/schema/field-kinds';
import { itemSchema } from '@/domain/schema/schemas';
import type { Character, Item, Order, Purchase } from '@/domain/types';

const orNull = <Value>(arbitrary: fc.Arbitrary<Value>) => fc.option(arbitrary, { freq: 3 });
const anyDate = fc.date({ min: new Date('2020-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
const anyInstant = anyDate.map((date) => date.toISOString());
const anyText = fc.string({ unit: 'grapheme', maxLength: 8 });
const anyLine = anyText.map((text) => text.trim());
const anyName = anyLine.filter(Boolean);
const anyId = fc.noShrink(fc.noBias(fc.uuid({ version: 4 })));

export const anyDay = anyInstant.map((instant) => instant.slice(0, 10));
export const anyAmount = fc.oneof(fc.nat(100_000), fc.nat(MAX_AMOUNT));

const BY_KIND: Record<FieldKind, (field: Field) => fc.Arbitrary<unknown>> = {
  id: () => anyId,
  instant: (field) =>
    field.blank === null ? fc.oneof({ weight: 5, arbitrary: fc.constant(null) }, anyInstant) : anyInstant,
  line: () => anyLine,
  notes: () => anyText,
  amount: () => orNull(anyAmount),
  day: () => orNull(anyDay),
  pastDay: () => orNull(fc.oneof(anyDay, fc.constant(UNKNOWN_DAY))),
  flag: (field) => fc.constantFrom(field.blank, true, false),
  choice: (field) => fc.constantFrom(field.blank, ...Object.keys(field.options!)),
  photos: () => fc.array(anyId, { maxLength: 2 }),
  list: () => fc.constant([]),
};

function anyRecord(described: object, more: Record<string, fc.Arbitrary<unknown>> = {}) {
  const parts = Object.entries(described).map(([key, field]: [string, Field]) => [
    key,
    BY_KIND[field.kind](field),
  ]);
  return fc.record({ ...Object.fromEntries(parts), ...more }, { noNullPrototype: true });
}

const rarely = (arbitrary: fc.Arbitrary<unknown>) =>
  fc.oneof({ weight: 5, arbitrary: fc.constant(null) }, arbitrary);

const anyForeignPrice = fc.record({
  foreignCurrency: fc.constantFrom('CNY', 'KRW'),
  foreignTotal: orNull(fc.nat(10_000_000)),
  rate: fc.constantFrom('', '0.128', '0.000654', '7.5'),
  homeCurrency: fc.constantFrom('EUR', 'JPY'),
});

/** An item's purchase or an order, of which one in four is priced in another currency. */
const anyPurchase = (described: object, more: Record<string, fc.Arbitrary<unknown>> = {}) =>
  fc
    .tuple(
      anyRecord(described, {
        ...more,
        cancelledAt: rarely(anyDay),
        earlierPromises: fc.uniqueArray(anyDay, { maxLength: 2 }),
        instalments: fc.array(
          anyRecord(fields.INSTALMENT_FIELDS, { foreignAmount: orNull(fc.nat(10_000_000)) }),
          { maxLength: 4 },
        ),
      }) as fc.Arbitrary<unknown> as fc.Arbitrary<Purchase>,
      fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, anyForeignPrice),
    )
    .map(([purchase, price]) => (price ? repriced({ ...purchase, ...price }) : withoutForeignPrice(purchase)))
    .filter(({ totalPrice }) => (totalPrice ?? 0) <= MAX_AMOUNT);

/** Any valid item, made from the fields' own descriptions. It links to no character, and its photos have no files. */
export const anyItem = anyRecord(fields.ITEM_FIELDS, {
  name: anyName,
  tags: fc.array(anyName, { maxLength: 3 }),
  focuses: fc.array(
    fc.record({ photoId: anyId, x: fc.nat(100), y: fc.nat(100) }, { noNullPrototype: true }),
    { maxLength: 1 },
  ),
  purchase: orNull(anyPurchase(fields.PURCHASE_FIELDS)),
  makeup: fc.array(anyRecord(fields.MAKEUP_FIELDS), { maxLength: 2 }),
  sale: rarely(anyRecord(fields.SALE_FIELDS)),
  creation: rarely(anyRecord(fields.CREATION_FIELDS)),
  details: orNull(anyRecord(fields.DETAILS_FIELDS)),
  wish: rarely(anyRecord(fields.WISH_FIELDS)),
}).filter((item) => itemSchema.isValidSync(item)) as unknown as fc.Arbitrary<Item>;

export const anyCharacter = anyRecord(fields.CHARACTER_FIELDS, {
  name: anyName,
  traits: fc.array(fc.record({ key: anyLine, value: anyLine }, { noNullPrototype: true }), { maxLength: 3 }),
}) as unknown as fc.Arbitrary<Character>;

const anyOrderOf = (items: Item[]) =>
  anyPurchase(fields.ORDER_FIELDS, {
    lines: fc.uniqueArray(
      anyRecord(fields.ORDER_LINE_FIELDS, {
        itemId: fc.constantFrom(...items.map(({ id }) => id), 'purged'),
      }),
      {
        minLength: 1,
        selector: ({ itemId }) => itemId,
      },
    ),
  }) as unknown as fc.Arbitrary<Order>;

/** Some items, and orders that name some of them. */
export const anyCollection = fc
  .array(anyItem, { maxLength: 5 })
  .chain((items) => fc.array(anyOrderOf(items), { maxLength: 3 }).map((orders) => ({ items, orders })));
