import fc from 'fast-check';
import { KINDS, type StoredRecord } from '@/domain/kinds';
import type { Choice, Difference } from '@/domain/merge/difference';
import { mergeCopies } from '@/domain/merge/three-way';
import { byKind } from '@/domain/payments/instalments';
import {
  newCharacter,
  newInstalment,
  newItem,
  newMakeupSession,
  newPurchase,
  newSale,
} from '@/domain/records';
import { MAX_NOTES } from '@/domain/schema/field-kinds';
import { anyItem } from '@test/arbitraries';
import { conflictOf, differencesOf, resolve } from './conflict';
import type { Item } from '@/domain/types';

const labelOf = ({ part, field }: Difference) => [part, field?.label()].filter(Boolean).join(': ');
const copiesOf = (here: StoredRecord, there: StoredRecord) =>
  ({ kind: 'category' in here ? 'items' : 'characters', copies: { here, there } }) as const;
const labels = (here: StoredRecord, there: StoredRecord) => differencesOf(copiesOf(here, there)).map(labelOf);

/** Decides the differences in the order in which they are shown. The last choice goes for all that are left. */
function decide(here: StoredRecord, there: StoredRecord, ...choices: Choice[]) {
  const differences = differencesOf(copiesOf(here, there));
  const chosen = differences.map(({ key }, index) => [key, choices[index] ?? choices.at(-1)!] as const);
  return resolve(conflictOf(copiesOf(here, there)), new Map(chosen)) as {
    record?: Item;
    problem?: string;
  };
}

const deposit = newInstalment('deposit', { amount: 100_00, paidAt: '2027-01-05' });
const final = newInstalment('final', { amount: 200_00 });
const shipping = newInstalment('shipping', { amount: 45_00, addedToTotal: true });
const purchase = newPurchase({ totalPrice: 300_00, instalments: [deposit, final] });
const head = newItem({ name: 'Spring head', purchase });
const buying = (values: Partial<typeof purchase>) => ({ ...head, purchase: { ...purchase, ...values } });

test('only the fields that differ are asked about, never the timestamps', () => {
  const session = newMakeupSession({ artist: 'Ren' });
  const here = { ...head, name: 'Spring', makeup: [session], updatedAt: '2031-01-01T00:00:00.000Z' };
  const there = {
    ...buying({ store: 'Moon', instalments: [deposit, { ...final, paidAt: '2027-03-01' }] }),
    makeup: [{ ...session, fee: 80_00 }],
    sale: newSale(),
  };
  expect(labels(here, there)).toEqual([
    'Name',
    'Purchase: Store',
    'Final payment: Paid on',
    'Makeup · Ren: Fee',
    'Sale',
  ]);
  expect(labels({ ...head, ocIds: ['a', 'b'] }, { ...head, ocIds: ['b', 'a'] })).toEqual([]);
});

test('nothing is resolved while a difference is open', () => {
  const copies = copiesOf(head, { ...head, name: 'Winter', notes: 'Sleeping' });
  const differences = differencesOf(copies);
  expect(resolve(conflictOf(copies), new Map([[differences[0]!.key, 'here']]))).toEqual({});
});

test.each([
  ['Chipped ear', 'New lashes', 'Chipped ear\nNew lashes'],
  [
    'From Dolpa\nNew lashes\nNot for sale',
    'From Dolpa\nChipped ear\nNot for sale',
    'From Dolpa\nChipped ear\nNew lashes\nNot for sale',
  ],
])('both of the notes %j and %j can be kept, the same on either device', (a, b, both) => {
  expect(decide({ ...head, notes: a }, { ...head, notes: b }, 'both').record!.notes).toBe(both);
  expect(decide({ ...head, notes: b }, { ...head, notes: a }, 'both').record!.notes).toBe(both);
});

test('both lists and both lines can be kept', () => {
  const mira = newCharacter({ name: 'Mira', photoIds: ['a', 'b'], traits: [{ key: 'Age', value: '17' }] });
  const other = {
    ...mira,
    name: 'Mirabel Ash',
    photoIds: ['a', 'c'],
    traits: [{ key: 'Sign', value: 'Leo' }],
  };
  expect(decide({ ...mira, name: 'Mira Ash' }, other, 'both').record).toMatchObject({
    name: 'Mira Ash / Mirabel Ash',
    photoIds: ['a', 'b', 'c'],
    traits: [...mira.traits, ...other.traits],
  });
});

test.each<[string, Partial<Item>, Partial<Item>]>([
  ['one holds the other', { notes: 'Chipped' }, { notes: 'Chipped ear' }],
  ['one is empty', { tags: [] }, { tags: ['tan'] }],
  ['the notes would be too long', { notes: 'a'.repeat(MAX_NOTES) }, { notes: 'b' }],
  ['there would be ten photos', { photoIds: [...'abcde'] }, { photoIds: [...'fghij'] }],
  ['it is no text', { category: 'wig' }, { category: 'body' }],
])('keeping both is not offered where %s', (_, here, there) => {
  const [difference] = differencesOf(copiesOf({ ...head, ...here }, { ...head, ...there }));
  expect(Object.keys(difference!.options)).toEqual(['here', 'there']);
});

test('a fee that was added to the total takes the total with it', () => {
  const ticked = buying({ instalments: [deposit, { ...final, paidAt: '2027-03-01' }] });
  const quoted = buying({ totalPrice: 345_00, instalments: [deposit, final, shipping] });
  expect(labels(ticked, quoted)).toEqual(['Final payment: Paid on', 'Shipping fee']);
  expect(decide(ticked, quoted, 'here', 'there').record!.purchase).toMatchObject({
    totalPrice: 345_00,
    instalments: [deposit, { paidAt: '2027-03-01' }, shipping],
  });
  expect(decide(quoted, ticked, 'here', 'there').record!.purchase).toEqual(purchase);

  const cheaper = buying({ totalPrice: 280_00 });
  expect(labels(cheaper, quoted)).toEqual(['Purchase: Price before added fees', 'Shipping fee']);
  expect(decide(cheaper, quoted, 'here', 'there').record!.purchase!.totalPrice).toBe(325_00);
});

test('a cancellation is kept or left with its refund', () => {
  const cancelled = buying({ cancelledAt: '2027-02-01', refund: 0 });
  expect(labels(head, cancelled)).toEqual(['Purchase']);
  expect(decide(head, cancelled, 'there').record).toEqual(cancelled);
});

test('a mix that is no valid item names its problem', () => {
  const soldEarly = { ...buying({ orderDate: '2027-01-01' }), sale: newSale({ soldAt: '2027-01-10' }) };
  expect(decide(buying({ orderDate: '2027-02-01' }), soldEarly, 'here', 'there')).toEqual({
    problem: 'These choices do not go together. It cannot be sold before it was ordered.',
  });
});

test('choosing one side throughout gives that side, on whichever device it is chosen', () => {
  const hasChanged = { here: () => true, there: () => true };
  fc.assert(
    fc.property(anyItem, anyItem, (a, other) => {
      a.purchase?.instalments.sort(byKind);
      const { id, importKey, createdAt, updatedAt, deletedAt } = a;
      const b = { ...other, id, importKey, createdAt, updatedAt, deletedAt };
      expect(mergeCopies(KINDS.items, { here: a, there: b }, { hasChanged, choose: () => 'here' })).toEqual(
        a,
      );
      expect(mergeCopies(KINDS.items, { here: b, there: a }, { hasChanged, choose: () => 'there' })).toEqual(
        a,
      );
    }),
    { seed: 6, numRuns: 100 },
  );
});
