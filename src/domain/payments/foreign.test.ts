import { lastRate } from '../finance/last-rate';
import { applyChanges } from '../merge/three-way';
import { PURCHASE } from '../modules';
import { weightsOf } from '../orders/apportion';
import { newInstalment, newItem, newOrder, newPurchase } from '../records';
import { schemaFor } from '../schema/schemas';
import type { Purchase } from '../types';
import { isTotalEstimate, readAsForeign } from './foreign';
import { dropCurrency, pickCurrency, setCurrency, setPrice, setRate } from './foreign-plan';
import { remainderOf, withInstalment } from './instalments';
import { balanced, choosePreset, guideFor, putRow, type Plan } from './plan';
import { withPaid } from './row-edits';

const TODAY = '2027-03-10';
const YUAN = { foreignCurrency: 'CNY', rate: '0.128', homeCurrency: 'EUR' };

type Step = (plan: Plan) => Plan;

const edit = (purchase: Purchase, ...steps: Step[]) =>
  steps.reduce((plan, step) => balanced(step(plan), 1), { ...guideFor(purchase, TODAY), purchase }).purchase;

const amountsOf = ({ totalPrice, instalments }: Purchase) => [
  totalPrice,
  ...instalments.map(({ amount }) => amount),
];

const preorder = (...more: Step[]) =>
  edit(
    newPurchase({ orderDate: TODAY }),
    (plan) => setPrice(setCurrency(plan, YUAN, null), 1280_00),
    (plan) => choosePreset(plan, 'preorder', TODAY),
    (plan) => putRow(plan, { ...plan.purchase.instalments[0]!, foreignAmount: 380_00 }),
    ...more,
  );

it('follows the rate until it is saved; after that a ticked payment stays', () => {
  expect(amountsOf(preorder())).toEqual([163_84, 48_64, 115_20, null]);
  expect(amountsOf(preorder((plan) => setRate(plan, '0.2')))).toEqual([256_00, 76_00, 180_00, null]);
  expect(amountsOf(edit(preorder(), (plan) => setRate(plan, '0.2')))).toEqual([228_64, 48_64, 180_00, null]);
});

it('counts as not known without a rate, and keeps its foreign amounts', () => {
  const purchase = preorder((plan) => setRate(plan, ''));
  expect(amountsOf(purchase)).toEqual([null, null, null, null]);
  expect(amountsOf(edit(purchase, (plan) => setRate(plan, '0.128')))).toEqual(amountsOf(preorder()));
});

it('takes what the card was charged into the total, with customs on top', () => {
  const purchase = preorder();
  const final = purchase.instalments[1]!;
  const paid = withPaid(purchase, final, { ...final, amount: 118_00 }, TODAY);
  const whole = withInstalment(paid, newInstalment('other', { amount: 30_00, addedToTotal: true }));
  expect(amountsOf(whole)).toEqual([196_64, 48_64, 118_00, null, 30_00]);
  expect([purchase, whole].map(isTotalEstimate)).toEqual([true, false]);
  expect(whole).toMatchObject({
    foreignTotal: 1280_00,
    instalments: [{}, { foreignAmount: 900_00 }, {}, {}],
  });
});

it('splits a layaway in whole won, and leaves no cent over', () => {
  const won = readAsForeign(newPurchase({ totalPrice: 650_000_00 }), {
    ...YUAN,
    foreignCurrency: 'KRW',
    rate: '0.000667',
  });
  const purchase = edit(won, (plan) => choosePreset(plan, 'layaway', TODAY));
  expect(purchase.instalments.map(({ foreignAmount }) => foreignAmount)).toEqual([
    216_668_00, 216_666_00, 216_666_00,
  ]);
  expect(remainderOf(purchase)).toBe(0);
});

it.each(['paidInFull', 'layaway'] as const)(
  'adding the foreign price to a saved %s changes no amount',
  (preset) => {
    const stored = edit(newPurchase({ totalPrice: 165_00, orderDate: TODAY }), (plan) =>
      choosePreset(plan, preset, TODAY),
    );
    const start: Step = (plan) => setCurrency(plan, YUAN, stored);
    const drop: Step = (plan) => dropCurrency(plan, stored);
    expect(schemaFor(PURCHASE).isValidSync(edit(stored, start))).toBe(false);
    const foreign = edit(stored, start, (plan) => setPrice(plan, 1280_00));
    expect(amountsOf(foreign)).toEqual(amountsOf(stored));
    expect(edit(stored, start, drop)).toEqual(stored);
    expect(edit(foreign, drop)).toEqual(stored);
  },
);

it('reads a price and a deposit in the currency that is picked after them, and leaves customs alone', () => {
  const purchase = edit(
    newPurchase({ totalPrice: 1280_00, orderDate: TODAY }),
    (plan) => choosePreset(plan, 'preorder', TODAY),
    (plan) => putRow(plan, { ...plan.purchase.instalments[0]!, amount: 380_00 }),
    (plan) => putRow(plan, newInstalment('other', { amount: 20_00, addedToTotal: true })),
    (plan) => pickCurrency(plan, YUAN, null),
  );
  expect(amountsOf(purchase)).toEqual([183_84, 48_64, 115_20, null, 20_00]);
});

it('merges a new rate with a payment that was made meanwhile', () => {
  const base = preorder();
  const final = base.instalments[1]!;
  const paid = withPaid(base, final, { ...final, amount: 118_00 }, TODAY);
  const merged = applyChanges(
    PURCHASE,
    base,
    edit(base, (plan) => setRate(plan, '0.2')),
    paid,
  );
  expect(merged).toEqual({ ...paid, rate: '0.2' });
});

it('shares a foreign order by its foreign prices', () => {
  const lines = [600_00, null].map((price) => ({ itemId: '', price, deliveredAt: null }));
  expect(weightsOf(readAsForeign(newOrder({ totalPrice: 800_00, lines }), YUAN))).toEqual([600_00, 200_00]);
});

it('offers the rate of the latest order in that currency', () => {
  const items = [
    ['2027-01-01', '0.1'],
    ['2027-02-01', '0.125'],
    ['2027-03-01', ''],
  ].map(([orderDate, rate]) => newItem({ purchase: newPurchase({ ...YUAN, orderDate, rate }) }));
  expect([
    lastRate(items, 'EUR', 'CNY'),
    lastRate(items, 'EUR', 'EUR', 'CNY'),
    lastRate(items, 'EUR', 'JPY'),
  ]).toEqual(['0.125', '8', '']);
});
