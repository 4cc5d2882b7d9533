import { figuresOf } from '../finance/figures';
import { newInstalment, newItem, newPurchase } from '../records';
import { paidOn } from './bill';
import { reopened } from './endings';
import { purchaseFromVersion1 } from './version-1';

test.each([0, 70_00, 100_00])('an order cancelled with a refund of %d keeps its figures', (refund) => {
  const kept = 100_00 - refund;
  const instalments = kept ? [newInstalment('deposit', { amount: kept, paidAt: '2027-01-05' })] : [];
  const stored = {
    ...newPurchase({ cancelledAt: '2027-03-10', totalPrice: kept, refund, instalments }),
    totalBeforeCancelling: 300_00,
    paidBeforeCancelling: 100_00,
  };
  const purchase = purchaseFromVersion1(stored);
  expect(figuresOf(newItem({ purchase }))).toMatchObject({
    spent: kept,
    paid: kept,
    outstanding: 0,
    notScheduled: 0,
  });
  expect([reopened(purchase).totalPrice, paidOn(reopened(purchase))]).toEqual([300_00, 100_00]);
  expect(purchaseFromVersion1(stored)).toEqual(purchase);
});

test.each([
  [300_00, true],
  [280_00, false],
])('a single payment of %d on a price of 300 follows the price: %s', (amount, follows) => {
  const instalments = [newInstalment('final', { amount, paidAt: 'unknown' })];
  const [row] = purchaseFromVersion1(newPurchase({ totalPrice: 300_00, instalments })).instalments;
  expect(row!.followsPrice).toBe(follows);
});
