import fc from 'fast-check';
import type { ValidationError } from 'yup';
import { KINDS } from '../kinds';
import { MAX_AMOUNT } from '../money/amounts';
import { newCreation, newItem, newMakeupSession, newPurchase, newSale } from '../records';
import type { Item } from '../types';
import { fieldChecker, itemSchema, ruleProblem } from './schemas';
import { tablesOf } from './tables';

function problemsOf(values: Partial<Item>) {
  try {
    itemSchema.validateSync(newItem({ name: 'Head', ...values }), { abortEarly: false });
    return [];
  } catch (error) {
    return (error as ValidationError).inner.map(({ path, message }) => `${path}: ${message}`);
  }
}

it.each<[Partial<Item>, string]>([
  [{ name: ' ' }, 'name: Enter a name'],
  [{ name: 'x'.repeat(81) }, 'name: Use at most 80 characters'],
  [{ notes: 'x'.repeat(20_001) }, 'notes: Use at most 20000 characters'],
  [{ photoIds: [...'abcdefghij'] }, 'photoIds: There is room for 9 photos'],
  [{ photoIds: ['../x'] }, 'photoIds[0]: '],
  [{ purchase: newPurchase({ totalPrice: -1 }) }, 'purchase.totalPrice: An amount cannot be below 0'],
  [{ purchase: newPurchase({ totalPrice: NaN }) }, 'purchase.totalPrice: Enter an amount, such as 14.99'],
  [{ purchase: newPurchase({ orderDate: '2027-02-29' }) }, 'purchase.orderDate: Enter a whole, real date'],
  [{ purchase: newPurchase({ orderDate: 'unknown' }) }, 'purchase.orderDate: Enter a whole, real date'],
])('refuses %j', (values, problem) => {
  expect(problemsOf(values)).toEqual([expect.stringContaining(problem)]);
});

it.each<[Partial<Item>, string]>([
  [
    { makeup: [newMakeupSession({ sentAt: '2027-01-02', returnedAt: '2027-01-01' })] },
    'makeup[0].returnedAt',
  ],
  [
    { purchase: newPurchase({ orderDate: '2027-01-02' }), sale: newSale({ soldAt: '2027-01-01' }) },
    'sale.soldAt',
  ],
  [{ creation: newCreation({ startedAt: '2027-01-02', finishedAt: '2027-01-01' }) }, 'creation.finishedAt'],
])('refuses days out of order, on the later field: %#', (values, path) => {
  expect(problemsOf(values)).toEqual([`${path}: ${ruleProblem(KINDS.items, newItem(values))}`]);
});

it('accepts 80 emoji, a return on the day of sending, and an unknown day', () => {
  const makeup = ['2027-01-02', 'unknown'].map((returnedAt) =>
    newMakeupSession({ sentAt: '2027-01-02', returnedAt }),
  );
  expect(problemsOf({ name: '🎀'.repeat(80), makeup })).toEqual([]);
});

it('takes a NUL out of any text', () => {
  const pasted = { name: '\0 Spring\0 head', tags: ['a\0'], notes: 'one\0\ntwo' };
  expect(itemSchema.cast(newItem(pasted))).toMatchObject({
    name: 'Spring head',
    tags: ['a'],
    notes: 'one\ntwo',
  });
  expect(() => itemSchema.validateSyncAt('name', newItem({ name: '\0' }))).toThrow('Enter a name');
});

it('passes no value in bulk that its schema refuses', () => {
  const edges = [
    ...[null, undefined, true, -1, 0, 1.5, NaN, MAX_AMOUNT, MAX_AMOUNT + 1, '', ' ', '../a', 'unknown'],
    ...[40, 60, 64, 80, 500, 20_000].flatMap((most) => ['x'.repeat(most), 'x'.repeat(most + 1)]),
    ...['2026-02-28', '2026-02-30', '2026-02-28T10:00:00.000Z', '2026-02-28T10:00:00.000'],
  ];
  const others = fc.sample(fc.jsonValue({ maxDepth: 1 }), { numRuns: 10, seed: 1 });
  const line = { itemId: 'a', price: null, deliveredAt: null };
  const lines = edges.flatMap((edge) => Object.keys(line).map((key) => [{ ...line, [key]: edge }]));
  const lists = [...edges.map((edge) => ['a', edge]), [], [...'abcdefghij'], ...lines, [line, line], [null]];
  const values = [...edges, ...lists, ...others];
  const tables = Object.values(KINDS).flatMap(tablesOf);
  for (const field of new Set(tables.flatMap(({ columns }) => Object.values(columns)))) {
    const passed = values.filter((value) => fieldChecker(field)(value) === null);
    expect(passed.filter((value) => !field.schema.isValidSync(value, { strict: true }))).toEqual([]);
  }
});
