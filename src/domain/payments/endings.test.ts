import fc from 'fast-check';
import { anyItem } from '@test/arbitraries';
import { figuresOf } from '../finance/figures';
import { shelfOf } from '../items/shelves';
import { statusOf, unpaidOf } from '../items/status';
import { newInstalment, newItem, newPurchase, newSale } from '../records';
import { DEFAULT_SETTINGS } from '../settings';
import type { Item, Purchase } from '../types';
import { planReminders } from '../waiting/reminders';
import { hasUnknownPayment, settledOn } from './bill';
import { arrived, cancelled, reopened, withPaidSoFar } from './endings';

const TODAY = '2027-03-10';
const deposit = newInstalment('deposit', { amount: 100_00, paidAt: '2027-01-05' });
const preorder = newPurchase({
  totalPrice: 345_00,
  expectedDelivery: '2027-06-01',
  instalments: [
    deposit,
    newInstalment('final', { amount: 200_00, dueDate: '2027-04-15' }),
    newInstalment('shipping', { amount: 45_00, dueDate: '2027-05-15', addedToTotal: true }),
  ],
});

const outlook = (item: Item) => {
  const { spent, paid, outstanding } = figuresOf(item);
  return [spent, paid, outstanding, planReminders([item], DEFAULT_SETTINGS, new Date(TODAY)).length];
};
const figures = (purchase: Purchase) => figuresOf(newItem({ purchase }));

test('a cancelled order counts what the shop kept, and reopens with its plan and reminders', () => {
  const stopped = cancelled(cancelled(preorder, TODAY, 0), TODAY, 70_00);
  expect(outlook(newItem({ purchase: stopped }))).toEqual([30_00, 30_00, 0, 0]);
  expect(reopened(stopped)).toEqual(preorder);
  expect(outlook(newItem({ purchase: reopened(stopped) }))).toEqual([345_00, 100_00, 245_00, 3]);
});

test('a buyer who takes over leaves only what was paid, until the switch is turned off', () => {
  const sold = (buyerTakesOver: boolean) =>
    newItem({ purchase: preorder, sale: newSale({ buyerTakesOver }) });
  expect(outlook(sold(true))).toEqual([100_00, 100_00, 0, 0]);
  // The payments remind again, and the delivery of what is sold does not.
  expect(outlook(sold(false))).toEqual([345_00, 100_00, 245_00, 2]);
});

test('a refund without a cancellation lowers spent and paid alike, and outlasts one', () => {
  const refunded = { ...preorder, refund: 20_00 };
  expect(figures(refunded)).toMatchObject({
    spent: 325_00,
    paid: 80_00,
    outstanding: 245_00,
    notScheduled: 0,
  });
  expect(reopened(cancelled(refunded, TODAY, 100_00))).toEqual(refunded);
});

test('what was paid is asked for, and kept, where the journal cannot tell', () => {
  const unknown = [
    newPurchase({ totalPrice: 300_00, manualStatus: 'deposit_paid' }),
    newPurchase({ manualStatus: 'paid' }),
    { ...preorder, instalments: [{ ...deposit, amount: null }] },
  ];
  for (const purchase of unknown) {
    expect(figures(cancelled(purchase, TODAY, 0))).toMatchObject({ spent: 0, unknownCosts: 1 });
    const answered = withPaidSoFar(purchase, 80_00);
    expect([hasUnknownPayment(answered), settledOn(answered)]).toEqual([false, 80_00]);
  }
  expect(withPaidSoFar(preorder, 80_00)).toBe(preorder);
});

test('arriving drops a shipping fee that was never quoted, and no other row', () => {
  const paid = newPurchase({ totalPrice: 100_00, instalments: [deposit, newInstalment('shipping')] });
  expect(statusOf(newItem({ purchase: arrived(paid, TODAY) }))).toBe('owned');
  expect(arrived(preorder, TODAY).instalments).toEqual(preorder.instalments);
});

test('any cancelled order costs what the shop kept, has nothing due, and reopens as it was', () => {
  fc.assert(
    fc.property(
      anyItem.filter(({ purchase }) => purchase?.cancelledAt === null),
      fc.nat(100),
      (item, percent) => {
        const purchase = { ...item.purchase!, earlierRefund: null };
        const paid = settledOn(purchase);
        const refund = Math.floor((paid * percent) / 100);
        const after = newItem({ purchase: cancelled(purchase, TODAY, refund) });
        expect([shelfOf(after), unpaidOf(after)]).toEqual(['cancelled', []]);
        expect(figuresOf(after)).toMatchObject({
          spent: paid - refund,
          paid: paid - refund,
          notScheduled: 0,
        });
        expect(reopened(after.purchase!)).toEqual(purchase);
      },
    ),
    { seed: 1 },
  );
});
