import fc from 'fast-check';
import { anyItem } from '@test/arbitraries';
import { moneyExamples } from '@test/money-examples';
import { shelvesOf } from '../items/shelves';
import { paymentStatusOf, statusOf } from '../items/status';
import { sumOf } from '../money/amounts';
import { newInstalment, newItem, newMakeupSession, newPurchase, newSale, newWish } from '../records';
import { makeupWait, purchaseWait } from '../waiting/waits';
import { amountDue, dueGroupsOf } from './due';
import { figuresOf, totalsOf, type Figures } from './figures';

describe.each(moneyExamples)('$title', ({ items, today, expected }) => {
  test('status, payment status and waiting days', () => {
    const found = shelvesOf(items).collection.map((item) => ({
      name: item.name,
      status: statusOf(item),
      paymentStatus: item.purchase && paymentStatusOf(item.purchase),
      waitingDays: {
        purchase: item.purchase && purchaseWait(item.purchase, today),
        makeup: item.makeup.map((session) => makeupWait(session, today)),
      },
    }));
    expect(found).toEqual(expected.items);
  });

  test('the five figures and the lines beside them', () => {
    const { unknownCosts, unknownSales, ...figures } = totalsOf(items);
    expect(figures).toEqual({ ...expected.finance, ...expected.beside });
  });

  test('the groups of upcoming payments', () => {
    const groups = Object.entries(dueGroupsOf(items, today))
      .filter(([, dues]) => dues.length > 0)
      .map(([group, dues]) => [group, amountDue(dues)]);
    expect(Object.fromEntries(groups)).toEqual(expected.due);
  });
});

const anyItems = fc.array(anyItem, { maxLength: 6 });

test('the lines reconcile Total paid and Outstanding with Total spent', () => {
  fc.assert(
    fc.property(anyItems, (items) => {
      const { spent, aboveTotal, income, net, unknownCosts, unknownSales, ...parts } = totalsOf(items);
      expect(sumOf(Object.values(parts), (part) => part) - aboveTotal).toBe(spent);
      expect(Math.min(aboveTotal, ...Object.values(parts))).toBeGreaterThanOrEqual(0);
    }),
    { seed: 1 },
  );
});

test('the items that a figure opens add up to it', () => {
  fc.assert(
    fc.property(anyItems, (items) => {
      for (const [figure, total] of Object.entries(totalsOf(items))) {
        expect(sumOf(items, (item) => figuresOf(item)[figure as keyof Figures])).toBe(total);
      }
    }),
    { seed: 2, numRuns: 50 },
  );
});

test('a wish is in no figure, and a cancelled order keeps its loss', () => {
  const purchase = newPurchase({
    totalPrice: 50_00,
    instalments: [newInstalment('deposit', { amount: 50_00, paidAt: '2027-01-05' })],
  });
  expect(figuresOf(newItem({ purchase, wish: newWish({ expectedPrice: 80_00 }) }))).toEqual(totalsOf([]));
  const cancelled = newItem({ purchase: { ...purchase, cancelledAt: '2027-02-01' } });
  expect(figuresOf(cancelled)).toMatchObject({ spent: 50_00, paid: 50_00, net: -50_00 });
});

test('an amount that is not known adds nothing and is counted once', () => {
  const ordered = (totalPrice: number | null, kind: 'final' | 'shipping') =>
    figuresOf(newItem({ purchase: newPurchase({ totalPrice, instalments: [newInstalment(kind)] }) }));
  expect(ordered(600_00, 'shipping')).toMatchObject({ spent: 600_00, outstanding: 0, unknownCosts: 1 });
  expect(ordered(null, 'final')).toMatchObject({ spent: 0, unknownCosts: 1 });
  expect(figuresOf(newItem({ sale: newSale() }))).toMatchObject({
    income: 0,
    unknownCosts: 0,
    unknownSales: 1,
  });
});

test('paying an artist more than the fee is above the total, and offsets no other balance', () => {
  const makeup = [
    newMakeupSession({ fee: 80_00, depositPaid: 90_00 }),
    newMakeupSession({ fee: 60_00, depositPaid: 20_00 }),
  ];
  expect(figuresOf(newItem({ makeup }))).toMatchObject({ makeupBalance: 40_00, aboveTotal: 10_00 });
});
