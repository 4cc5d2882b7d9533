import fc from 'fast-check';
import { anyAmount, anyCollection } from '@test/arbitraries';
import { costOf } from '../finance/character-cost';
import { billsOf, figuresOf, totalsOf, type Figures } from '../finance/figures';
import { soldItemOf } from '../finance/sales';
import { sharesIn, spendByCategory, spendOverTime } from '../finance/spending';
import { priceOf } from '../items/price';
import { shelfOf } from '../items/shelves';
import { statusOf } from '../items/status';
import { sumOf } from '../money/amounts';
import { spentOn } from '../payments/bill';
import { newInstalment, newItem, newOrder, newPurchase, newSale } from '../records';
import { DEFAULT_SETTINGS } from '../settings';
import type { Item, Order } from '../types';
import { planReminders } from '../waiting/reminders';
import { waitingOf } from '../waiting/waiting';
import { apportion } from './apportion';
import { isOrder, withOrders } from './shares';

const TODAY = '2027-03-10';
const DELETED = { deletedAt: '2027-03-01T00:00:00.000Z' };

function ordered(prices: (number | null)[], order: Partial<Order>, values: Partial<Item>[] = [], unit = 1) {
  const items = prices.map((_, place) => newItem({ name: `Part ${place + 1}`, ...values[place] }));
  const lines = items.map(({ id }, place) => ({ itemId: id, price: prices[place]!, deliveredAt: null }));
  return withOrders(items, [newOrder({ lines, ...order })], unit);
}

const preorder = {
  totalPrice: 300_00,
  instalments: [
    newInstalment('deposit', { amount: 90_00, paidAt: '2027-01-05' }),
    newInstalment('final', { amount: 210_00, dueDate: '2027-04-01' }),
  ],
};

test.each([
  [345_00, [200_00, 60_00, 40_00], [230_00, 69_00, 46_00]],
  [270_00, [200_00, 100_00], [180_00, 90_00]],
  [800_00, [600_00, null, null], [600_00, 100_00, 100_00]],
  [100_00, [null, null, null], [33_34, 33_33, 33_33]],
  [270_00, [200_00, 100_00, null], [180_00, 90_00, 0]],
  [10_00, [0, 0], [5_00, 5_00]],
  [null, [200_00, null], [null, null]],
])('a total of %j over the prices %j gives the shares %j', (totalPrice, prices, shares) => {
  expect(ordered(prices, { totalPrice }).map(priceOf)).toEqual(shares);
});

test('yen are shared in whole units', () => {
  expect(ordered([null, null, null], { totalPrice: 1000_00 }, [], 100).map(priceOf)).toEqual([
    334_00, 333_00, 333_00,
  ]);
});

test('parts sum exactly to the amount, and each is within one unit of its proportion', () => {
  fc.assert(
    fc.property(
      anyAmount,
      fc.array(anyAmount, { minLength: 1 }).filter((all) => all.some(Boolean)),
      (amount, weights) => {
        const parts = apportion(amount, weights, 1);
        expect(sumOf(parts, (part) => part)).toBe(amount);
        for (const [place, part] of parts.entries())
          expect(
            Math.abs(part - (amount * weights[place]!) / sumOf(weights, (weight) => weight)),
          ).toBeLessThan(1.001);
      },
    ),
    { seed: 1 },
  );
});

test('an order counts, waits and reminds once, and each item has its status and its part', () => {
  const items = ordered([200_00, 100_00], preorder);
  expect(totalsOf(items)).toMatchObject({ spent: 300_00, paid: 90_00, outstanding: 210_00 });
  expect(items.map(statusOf)).toEqual(['awaiting_payment', 'awaiting_payment']);
  expect(waitingOf(items, TODAY).toPay.map(({ bill }) => bill.name)).toEqual(['Part 1 and 1 more']);
  expect(planReminders(items, DEFAULT_SETTINGS, new Date(2027, 2, 10))).toHaveLength(1);
  expect(costOf([items[1]!])).toMatchObject({ spent: 100_00, paid: 30_00, owed: 70_00 });
});

test('selling an item leaves the order alone, and its profit is reckoned from its share', () => {
  const items = ordered([200_00, 100_00], preorder, [
    { sale: newSale({ price: 250_00, buyerTakesOver: true }) },
  ]);
  expect(totalsOf(items)).toMatchObject({ spent: 300_00, outstanding: 210_00 });
  expect(soldItemOf(items[0]!).profit).toBe(50_00);
});

test('a deleted item’s share stays as "Other", until all are deleted', () => {
  const items = ordered([200_00, 100_00], preorder, [DELETED]);
  expect(figuresOf(items[1]!).spent).toBe(100_00);
  expect(spendByCategory(items)).toEqual([
    { category: 'other', amount: 200_00 },
    { category: 'head', amount: 100_00 },
  ]);
  expect(totalsOf(ordered([200_00, 100_00], preorder, [DELETED, DELETED]))).toEqual(totalsOf([]));
});

test('a cancelled order takes its items to that shelf, and a cancelled parcel does not', () => {
  const items = ordered([200_00, 100_00], { ...preorder, cancelledAt: TODAY, refund: 60_00 });
  expect(items.map((item) => [shelfOf(item), priceOf(item)])).toEqual([
    ['cancelled', 20_00],
    ['cancelled', 10_00],
  ]);
  expect(
    shelfOf(
      ordered([null], { totalPrice: 0, instalments: [newInstalment('shipping')], cancelledAt: TODAY })[0]!,
    ),
  ).toBe('collection');
});

test('what is shipped together costs its own price and its share, and is awaited as one parcel', () => {
  const bought = { purchase: newPurchase({ totalPrice: 50_00, manualStatus: 'paid' }) };
  const instalments = [newInstalment('shipping', { amount: 30_00, paidAt: TODAY })];
  const items = ordered([null, null], { totalPrice: 30_00, instalments }, [bought, bought]);
  expect(items.map(priceOf)).toEqual([65_00, 65_00]);
  expect(waitingOf(items, TODAY).onItsWay.map(isOrder)).toEqual([true]);
});

test('with any orders and refunds, the shares, the reconciliation, the lists and both charts sum', () => {
  fc.assert(
    fc.property(anyCollection, fc.constantFrom(1, 100), (collection, unit) => {
      const items = withOrders(collection.items, collection.orders, unit);
      for (const bill of billsOf(items).filter(isOrder))
        expect(sumOf(bill.shares, ({ amount }) => amount)).toBe(spentOn(bill) ?? 0);
      const totals = totalsOf(items);
      const { spent, aboveTotal, income, net, unknownCosts, unknownSales, ...parts } = totals;
      expect(sumOf(Object.values(parts), (part) => part) - aboveTotal).toBe(spent);
      expect(Math.min(aboveTotal, ...Object.values(parts))).toBeGreaterThanOrEqual(0);
      for (const chart of [spendByCategory(items), spendOverTime(items, TODAY).years])
        expect(sumOf<{ amount: number }>(chart, ({ amount }) => amount)).toBe(spent);
      for (const [figure, total] of Object.entries(totals))
        expect(sumOf(sharesIn(figure as keyof Figures, items), ({ amount }) => amount)).toBe(total);
    }),
    { seed: 2 },
  );
});
