import fc from 'fast-check';
import { anyCollection, anyDay } from '@test/arbitraries';
import { sumOf } from '../money/amounts';
import { withOrders } from '../orders/shares';
import { UNDATED } from '../periods';
import { newInstalment, newItem, newPurchase } from '../records';
import { budgetMonthsOf } from './budget';
import { billsOf, totalsOf } from './figures';
import { outlaysOf, paymentsMadeOf } from './payments-made';
import { costsOf, spendByCategory, spendOverTime } from './spending';

const total = (parts: readonly { amount: number }[]) => sumOf(parts, ({ amount }) => amount);

test('the reconciliation and the charts sum with orders, refunds and foreign prices', () => {
  let foreignOrdersWithRefunds = 0;
  fc.assert(
    fc.property(anyCollection, anyDay, (collection, today) => {
      const items = withOrders(collection.items, collection.orders, 1);
      const { spent, paid, markedPaid, materials, outstanding, notScheduled, makeupBalance, aboveTotal } =
        totalsOf(items);
      expect(paid + markedPaid + materials + outstanding + notScheduled + makeupBalance - aboveTotal).toBe(
        spent,
      );
      expect(total(spendByCategory(items))).toBe(spent);
      expect(total(outlaysOf(items))).toBe(paid + markedPaid + materials);
      for (const [amountsOf, sum] of [
        [costsOf, spent],
        [paymentsMadeOf, paid],
      ] as const) {
        const { years, monthsOf, undated } = spendOverTime(items, today, amountsOf);
        const months = years.flatMap(({ period }) => (period === UNDATED ? [] : monthsOf(period)));
        expect([total(years), total(months) + undated]).toEqual([sum, sum]);
        expect(months.filter(({ amount }) => amount < 0)).toEqual([]);
      }
      foreignOrdersWithRefunds += billsOf(items).filter(
        ({ order }) => order?.foreignCurrency && order.refund,
      ).length;
    }),
    { seed: 15, numRuns: 100 },
  );
  expect(foreignOrdersWithRefunds).toBeGreaterThan(5);
});

const layaway = newItem({
  purchase: newPurchase({
    orderDate: '2027-01-05',
    totalPrice: 600_00,
    refund: 30_00,
    instalments: [
      newInstalment('deposit', { amount: 50_00, paidAt: 'unknown' }),
      newInstalment('final', { amount: 100_00, paidAt: '2027-01-05' }),
      newInstalment('final', { amount: 100_00, paidAt: '2027-03-05', dueDate: '2027-02-05' }),
      newInstalment('final', { amount: 110_00, dueDate: '2027-02-28' }),
      newInstalment('final', { amount: 120_00, dueDate: '2027-09-30' }),
      newInstalment('final', { amount: 120_00, dueDate: '2027-10-01' }),
      newInstalment('shipping', { dueDate: '2027-04-01' }),
    ],
  }),
});

test('a payment counts on the day it was paid, and a refund comes off the latest', () => {
  const { lastTwelveMonths, undated } = spendOverTime([layaway], '2027-03-10', paymentsMadeOf);
  expect([...lastTwelveMonths.slice(-3).map(({ amount }) => amount), undated]).toEqual([
    100_00, 0, 70_00, 50_00,
  ]);
});

test('the budget holds this month, with what is overdue or marked paid by hand, and the next six', () => {
  const byHand = newItem({
    purchase: newPurchase({ orderDate: '2027-03-01', totalPrice: 5_00, manualStatus: 'paid' }),
  });
  const months = budgetMonthsOf([layaway, byHand], '2027-03-10');
  expect(
    months
      .map(({ month, paid, due, unknown }) => [month, paid, due, unknown])
      .filter((_, place) => place < 2 || place > 5),
  ).toEqual([
    ['2027-03', 75_00, 110_00, 0],
    ['2027-04', 0, 0, 1],
    ['2027-09', 0, 120_00, 0],
  ]);
  for (const { paid, due, shares } of months) expect(total(shares)).toBe(paid + due);
});
