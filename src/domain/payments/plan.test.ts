import fc from 'fast-check';
import { anyAmount, anyDay } from '@test/arbitraries';
import { UNKNOWN_DAY } from '../days';
import { paymentStatusOf, statusOf } from '../items/status';
import { smallestUnit, sumOf } from '../money/amounts';
import { newInstalment, newItem, newPurchase } from '../records';
import { itemSchema } from '../schema/schemas';
import { INSTALMENT_KINDS, type Purchase } from '../types';
import { paidOn } from './bill';
import { isFee } from './fees';
import { instalmentTitle, withPrice } from './instalments';
import {
  balanced,
  choosePreset,
  clearPreset,
  guideFor,
  lengthenLayaway,
  ownPriceRows,
  putRow,
  removeRow,
  setDelivery,
  setFirstPayment,
  setOrderDate,
  tickedOn,
  type Plan,
} from './plan';
import { datedFrom, PRESET_LABELS, type Preset } from './presets';

const TODAY = '2027-01-31';
const PRESETS = Object.keys(PRESET_LABELS) as Preset[];

type Step = (plan: Plan) => Plan;

function edit(steps: Step[], { unit = 1, purchase = newPurchase({ orderDate: TODAY }) } = {}) {
  return steps.reduce<Plan>((plan, step) => balanced(step(plan), unit), {
    ...guideFor(purchase, TODAY),
    purchase,
  });
}

const preset =
  (name: Preset): Step =>
  (plan) =>
    choosePreset(plan, name, TODAY);
const price =
  (totalPrice: number | null): Step =>
  (plan) => ({ ...plan, purchase: withPrice(plan.purchase, totalPrice) });
const amountAt =
  (index: number, amount: number): Step =>
  (plan) =>
    putRow(plan, { ...plan.purchase.instalments[index]!, amount });
const amounts = ({ purchase }: Plan) => purchase.instalments.map(({ amount }) => amount);
const withoutIds = (purchase: Purchase) => ({
  ...purchase,
  instalments: purchase.instalments.map((row) => ({ ...row, id: '' })),
});

test('"Already have it" is paid and delivered, on no invented day', () => {
  const { purchase } = edit([price(80_00), preset('owned')]);
  expect(purchase).toMatchObject({
    orderDate: null,
    deliveredAt: UNKNOWN_DAY,
    instalments: [{ amount: 80_00, paidAt: UNKNOWN_DAY }],
  });
  expect(statusOf(newItem({ purchase }))).toBe('owned');
  expect(edit([(plan) => setOrderDate(plan, '2021-05-01', TODAY), preset('owned')]).purchase.orderDate).toBe(
    '2021-05-01',
  );
});

test('"Paid in full" is a real payment, which moves with the order date', () => {
  const { purchase } = edit([
    preset('paidInFull'),
    price(80_00),
    (plan) => setOrderDate(plan, '2026-12-24', TODAY),
  ]);
  expect(paidOn(purchase)).toBe(80_00);
  expect(purchase).toMatchObject({ deliveredAt: null, instalments: [{ paidAt: '2026-12-24' }] });
});

test('a full payment that was saved with no price takes the price later', () => {
  const { purchase } = edit([preset('owned')]);
  expect(paymentStatusOf(edit([price(3_00), price(30_00)], { purchase }).purchase)).toBe('paid');
});

test('a preorder’s final is the price less the deposit, and is not known before both are', () => {
  expect(amounts(edit([price(300_00), preset('preorder')]))).toEqual([null, null, null]);
  expect(amounts(edit([preset('preorder'), amountAt(0, 100_00)]))).toEqual([100_00, null, null]);
  const plan = edit([preset('preorder'), amountAt(0, 100_00), price(300_00), amountAt(2, 45_00)]);
  expect(amounts(plan)).toEqual([100_00, 200_00, 45_00]);
  expect(plan.purchase.totalPrice).toBe(345_00);
});

test('a layaway counts months from its first date, and the first payment takes the rounding', () => {
  const { purchase } = edit([price(500_00), preset('layaway')]);
  expect(
    purchase.instalments.map((row) => [
      instalmentTitle(purchase, row),
      row.amount,
      row.dueDate,
      row.paidAt,
      row.remind,
    ]),
  ).toEqual([
    ['Deposit', 166_68, '2027-01-31', '2027-01-31', false],
    ['Payment 2 of 3', 166_66, '2027-02-28', null, true],
    ['Payment 3 of 3', 166_66, '2027-03-31', null, true],
  ]);
  expect(paidOn(datedFrom(purchase, '2027-02-01', TODAY))).toBe(0);
});

const dueDates = ({ purchase }: Plan) => purchase.instalments.map(({ dueDate }) => dueDate);

test('a layaway and its order date move together, and a first payment to come reminds', () => {
  const backDated = edit([preset('layaway'), (plan) => setOrderDate(plan, '2026-12-05', TODAY)]);
  expect(dueDates(backDated)).toEqual(['2026-12-05', '2027-01-05', '2027-02-05']);
  const from =
    (first: string): Step =>
    (plan) =>
      setFirstPayment(plan, first, TODAY);
  expect(edit([preset('layaway'), from('2027-01-02')]).purchase.orderDate).toBe('2027-01-02');
  const { purchase } = edit([preset('layaway'), from('2027-01-02'), from('2027-02-10')]);
  expect(purchase).toMatchObject({
    orderDate: TODAY,
    instalments: [{ kind: 'final', remind: true, paidAt: null }, {}, {}],
  });
  expect(instalmentTitle(purchase, purchase.instalments[0]!)).toBe('Payment 1 of 3');
});

test('one more layaway payment comes after the last, also where one was removed', () => {
  const dropSecond: Step = (plan) => removeRow(plan, plan.purchase.instalments[1]!.id);
  expect(dueDates(edit([preset('layaway'), dropSecond, lengthenLayaway]))).toEqual([
    TODAY,
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('once a payment is ticked, a new total moves only the open ones', () => {
  const tick: Step = (plan) => putRow(plan, { ...plan.purchase.instalments[1]!, paidAt: TODAY });
  expect(amounts(edit([price(300_00), preset('layaway'), tick, price(360_00)]))).toEqual([
    100_00, 100_00, 160_00,
  ]);
});

test('a layaway’s deposit follows the total and the dates only until she has said when, or whether, she paid it', () => {
  const deposit =
    (paidAt: string | null): Step =>
    (plan) =>
      putRow(plan, { ...plan.purchase.instalments[0]!, paidAt });
  const backDate: Step = (plan) => setOrderDate(plan, '2027-01-05', TODAY);
  const after = (...steps: Step[]) =>
    edit([price(300_00), preset('layaway'), ...steps, backDate, price(360_00)]).purchase.instalments[0];
  expect(after()).toMatchObject({ amount: 120_00, paidAt: '2027-01-05' });
  expect(after(deposit('2027-01-20'))).toMatchObject({ amount: 100_00, paidAt: '2027-01-20' });
  expect(after(deposit(null))).toMatchObject({ amount: 120_00, paidAt: null });
  const { purchase } = edit([price(300_00), preset('layaway')]);
  expect(amounts(edit([price(360_00)], { purchase }))).toEqual([100_00, 100_00, 100_00]);
});

test('a back-dated payment is ticked on its due day while it is entered, and today once it is saved', () => {
  const { purchase } = edit([preset('layaway'), (plan) => setOrderDate(plan, '2026-12-05', TODAY)]);
  const days = (stored: Purchase | null) =>
    purchase.instalments.slice(1).map((row) => tickedOn(row, stored, TODAY));
  expect(days(null)).toEqual(['2027-01-05', TODAY]);
  expect(days(purchase)).toEqual([TODAY, TODAY]);
});

test('a preorder with a blank deposit has its deposit paid, and its blank shipping row goes with a delivery', () => {
  const plan = edit([price(300_00), preset('preorder')]);
  expect(paymentStatusOf(plan.purchase)).toBe('deposit_paid');
  const delivered = setDelivery(plan, TODAY);
  expect(delivered.purchase.instalments.map(({ kind }) => kind)).toEqual(['deposit', 'final']);
  expect(setDelivery(delivered, null).purchase).toEqual(plan.purchase);
});

test('an amount that was typed stays, and the other payments share the rest', () => {
  expect(amounts(edit([preset('layaway'), amountAt(0, 200_00), lengthenLayaway, price(500_00)]))).toEqual([
    200_00, 100_00, 100_00, 100_00,
  ]);
});

test.each(['USD', 'JPY'])('a layaway in %s sums to its total, in whole units', (currency) => {
  const unit = smallestUnit(currency);
  fc.assert(
    fc.property(anyAmount, fc.nat(33), (total, more) => {
      const parts = amounts(
        edit([preset('layaway'), price(total), ...Array(more).fill(lengthenLayaway)], { unit }),
      );
      expect(parts).toHaveLength(3 + more);
      expect(sumOf(parts, (part) => part)).toBe(total);
      for (const part of parts.slice(1)) {
        expect(part! % (currency === 'JPY' ? 100 : 1)).toBe(0);
        expect(parts[0]! - part!).toBeLessThan(parts.length * unit);
      }
    }),
  );
});

test('a preset comes out the same whatever was typed or tapped before it', () => {
  const anyPreset = fc.constantFrom(...PRESETS);
  fc.assert(
    fc.property(anyPreset, anyPreset, anyAmount, anyAmount, (first, last, typo, total) => {
      const direct = edit([price(total), preset(last)]);
      const roundabout = edit([preset(first), price(typo), preset(last), price(NaN), price(total)]);
      expect(withoutIds(roundabout.purchase)).toEqual(withoutIds(direct.purchase));
      expect(clearPreset(direct).purchase).toEqual(edit([price(total)]).purchase);
    }),
  );
});

test('any edits give a valid item, and a preset drops only rows that it can name beforehand', () => {
  const small = fc.nat(100_000);
  const anyStep = fc.oneof(
    fc.constantFrom(...PRESETS).map(preset),
    fc.option(small).map(price),
    fc.option(anyDay).map(
      (day): Step =>
        (plan) =>
          setOrderDate(plan, day, TODAY),
    ),
    fc.constant(lengthenLayaway),
    fc.constant<Step>((plan) => removeRow(plan, plan.purchase.instalments[0]?.id ?? '')),
    fc.tuple(fc.constantFrom(...INSTALMENT_KINDS), fc.option(small), fc.boolean()).map(
      ([kind, amount, addedToTotal]): Step =>
        (plan) =>
          putRow(plan, newInstalment(kind, { amount, addedToTotal })),
    ),
  );
  fc.assert(
    fc.property(fc.array(anyStep, { maxLength: 8 }), fc.constantFrom(...PRESETS), (steps, last) => {
      const before = edit(steps);
      const { purchase } = edit([() => before, preset(last)]);
      const entered = before.purchase.instalments.filter(({ id }) => !before.untouched.includes(id));
      const lost = entered.filter(({ id }) => !purchase.instalments.some((row) => row.id === id));
      expect(lost).toEqual(ownPriceRows(before));
      expect(lost.some(({ kind }) => isFee(kind))).toBe(false);
      for (const each of [before.purchase, purchase]) {
        const item = newItem({ name: 'Head', purchase: each });
        expect(itemSchema.validateSync(item)).toEqual(item);
      }
    }),
  );
});
