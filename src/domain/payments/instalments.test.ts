import fc from 'fast-check';
import { anyAmount } from '@test/arbitraries';
import { newInstalment, newPurchase } from '../records';
import { INSTALMENT_KINDS } from '../types';
import {
  changeInstalment,
  nextKindOf,
  remainderOf,
  unplannedOf,
  withInstalment,
  withoutInstalment,
} from './instalments';

const order = newPurchase({ totalPrice: 300_00 });
const shipping = newInstalment('shipping', { amount: 45_00, addedToTotal: true });
const deposit = newInstalment('deposit', { amount: 100_00 });

test('the total follows a fee that was added to it', () => {
  const shipped = withInstalment(order, shipping);
  expect(shipped.totalPrice).toBe(345_00);
  expect(changeInstalment(shipped, shipping.id, { amount: 50_00 }).totalPrice).toBe(350_00);
  expect(changeInstalment(shipped, shipping.id, { paidAt: '2027-03-01' }).totalPrice).toBe(345_00);
  for (const change of [{ amount: null }, { addedToTotal: false }, { kind: 'final' as const }]) {
    expect(changeInstalment(shipped, shipping.id, change).totalPrice).toBe(300_00);
  }
});

test('a fee that was known before the total is part of the total typed later', () => {
  const early = withInstalment(newPurchase(), shipping);
  expect(early.totalPrice).toBeNull();
  expect(withoutInstalment({ ...early, totalPrice: 345_00 }, shipping.id).totalPrice).toBe(345_00);
});

test('only fees move the total, and removing a row moves it back', () => {
  const anyRow = fc.record({
    kind: fc.constantFrom(...INSTALMENT_KINDS),
    amount: fc.option(anyAmount),
    addedToTotal: fc.boolean(),
  });
  fc.assert(
    fc.property(anyRow, anyRow, (first, second) => {
      const row = newInstalment(first.kind, first);
      const changed = changeInstalment(withInstalment(order, row), row.id, second);
      const isAdded = ['shipping', 'other'].includes(second.kind) && second.addedToTotal;
      expect(changed.totalPrice).toBe(300_00 + (isAdded ? (second.amount ?? 0) : 0));
      expect(withoutInstalment(changed, row.id)).toEqual(order);
    }),
  );
});

test('the remainder is what no payment covers, unless a part of the price is not known', () => {
  const begun = withInstalment(withInstalment(order, shipping), deposit);
  expect(begun.instalments.map(({ kind }) => kind)).toEqual(['deposit', 'shipping']);
  expect(remainderOf(begun)).toBe(200_00);
  expect(remainderOf(withInstalment(begun, newInstalment('final')))).toBeNull();
  const above = withInstalment(begun, newInstalment('final', { amount: 250_00 }));
  expect([remainderOf(above), unplannedOf(above)]).toEqual([0, -50_00]);
  expect([order, begun, above].map(nextKindOf)).toEqual(['deposit', 'final', 'other']);
});
