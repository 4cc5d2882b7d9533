import fc from 'fast-check';
import { anyAmount } from '@test/arbitraries';
import { paymentStatusOf } from '../items/status';
import { newInstalment, newPurchase } from '../records';
import { INSTALMENT_KINDS, type Purchase } from '../types';
import { paidOn } from './bill';
import {
  changeInstalment,
  instalmentTitle,
  nextKindOf,
  remainderOf,
  unplannedOf,
  withInstalment,
  withoutInstalment,
  withPrice,
} from './instalments';
import { withEdited, withPaid } from './row-edits';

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

const progress = (purchase: Purchase) => [paidOn(purchase), purchase.totalPrice, paymentStatusOf(purchase)];
const full = newInstalment('final', { amount: 300_00, paidAt: 'unknown', followsPrice: true });
const owned = { ...order, instalments: [full] };

test('the first row keeps what was marked paid by hand, and never counts it twice', () => {
  const byHand = { ...order, manualStatus: 'paid' as const };
  expect(progress(withInstalment(byHand, shipping))).toEqual([300_00, 345_00, 'deposit_paid']);
  for (const amount of [100_00, 300_00])
    expect(paidOn(withInstalment(byHand, { ...deposit, amount, paidAt: '2027-01-05' }))).toBe(300_00);
  const begun = withInstalment({ ...order, manualStatus: 'deposit_paid' }, shipping);
  expect(begun.instalments[0]).toMatchObject({ kind: 'deposit', amount: null, paidAt: 'unknown' });
  expect(paymentStatusOf(begun)).toBe('deposit_paid');
});

test('only a preset’s single payment follows a corrected price', () => {
  expect(progress(withPrice(owned, 280_00))).toEqual([280_00, 280_00, 'paid']);
  expect(paidOn(withPrice(withInstalment(owned, shipping), 365_00))).toBe(320_00);
  expect(paidOn(withPrice(changeInstalment(owned, full.id, { amount: 290_00 }), 280_00))).toBe(290_00);
  expect(paidOn(withPrice(withInstalment(owned, deposit), 280_00))).toBe(300_00);
});

test('removing a fee never leaves 255 of an order of 300', () => {
  const shipped = withInstalment(owned, shipping);
  const roundabouts = [
    withPrice(shipped, 300_00),
    withPrice(withPrice(shipped, null), 300_00),
    withInstalment(owned, { ...shipping, addedToTotal: false }),
  ];
  for (const purchase of roundabouts)
    expect(withoutInstalment(purchase, shipping.id).totalPrice).toBe(300_00);
  expect(paidOn(roundabouts[0]!)).toBe(300_00);
  expect(paidOn(roundabouts[2]!)).toBe(300_00);
});

test('a shipping fee fills the row that waits for it', () => {
  const blank = newInstalment('shipping', { addedToTotal: true, dueDate: '2027-05-01' });
  const waiting = withInstalment(owned, blank);
  expect(nextKindOf(waiting)).toBe('shipping');
  expect(withInstalment(waiting, shipping)).toMatchObject({
    totalPrice: 345_00,
    instalments: [full, { ...blank, amount: 45_00 }],
  });
});

test('payments are numbered by date, whichever was entered first', () => {
  const rows = ['2027-05-01', null, '2027-04-01'].map((dueDate) => newInstalment('final', { dueDate }));
  const purchase = rows.reduce(withInstalment, order);
  expect(rows.map((row) => instalmentTitle(purchase, row))).toEqual([
    'Payment 2 of 3',
    'Payment 3 of 3',
    'Payment 1 of 3',
  ]);
});

test('a sheet or a tick writes only its own change onto the row as it is now', () => {
  const meanwhile = { ...order, instalments: [{ ...deposit, amount: 120_00, paidAt: '2027-01-05' }] };
  const dueDate = '2027-02-01';
  expect(withEdited(meanwhile, deposit, { ...deposit, dueDate }).instalments).toEqual([
    { ...meanwhile.instalments[0], dueDate },
  ]);
  expect(withPaid(meanwhile, deposit, deposit, '2027-03-10')).toEqual(meanwhile);
});
