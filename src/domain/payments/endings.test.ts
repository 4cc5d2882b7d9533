import fc from 'fast-check';
import { anyItem } from '@test/arbitraries';
import { figuresOf } from '../finance/figures';
import { MAX_AMOUNT } from '../money';
import { newInstalment, newPurchase } from '../records';
import { itemSchema } from '../schemas';
import { shelfOf } from '../shelves';
import { paidOn, unpaidOf } from '../status';
import { cancelled, paidBeforeCancelling, reopened, takenOverByBuyer } from './endings';

const cancelledAt = '2027-03-10';
const deposit = newInstalment('deposit', { amount: 100_00, paidAt: '2027-01-05' });
const preorder = newPurchase({
  totalPrice: 300_00,
  expectedDelivery: '2027-06-01',
  instalments: [deposit, newInstalment('final', { amount: 200_00, dueDate: '2027-03-15' })],
});

const anyOrder = anyItem
  .filter(({ purchase }) => purchase !== null && paidOn(purchase) <= MAX_AMOUNT)
  .map((item) => ({
    ...item,
    purchase: item.purchase!,
    makeup: [],
    creation: null,
    wish: null,
    deletedAt: null,
  }));

test('a buyer who takes over leaves only what was paid', () => {
  expect(takenOverByBuyer(preorder)).toMatchObject({
    totalPrice: 100_00,
    expectedDelivery: null,
    instalments: [deposit],
  });
  expect(
    takenOverByBuyer({ ...preorder, instalments: [{ ...deposit, amount: null }] }).totalPrice,
  ).toBeNull();
  fc.assert(
    fc.property(anyOrder, (item) => {
      const sold = itemSchema.validateSync({ ...item, purchase: takenOverByBuyer(item.purchase) });
      const paid = paidOn(item.purchase);
      expect(figuresOf(sold)).toMatchObject({ spent: paid, paid, outstanding: 0 });
    }),
  );
});

test('cancelling keeps the first figures, also through a corrected refund and a reopening', () => {
  const once = cancelled(preorder, { cancelledAt, paid: paidBeforeCancelling(preorder)!, refund: 0 });
  const twice = cancelled(once, { cancelledAt, paid: paidBeforeCancelling(once)!, refund: 70_00 });
  expect(twice).toMatchObject({
    totalPrice: 30_00,
    totalBeforeCancelling: 300_00,
    paidBeforeCancelling: 100_00,
    refund: 70_00,
  });
  expect(reopened(twice)).toMatchObject({
    cancelledAt: null,
    totalPrice: 300_00,
    instalments: [{ amount: 100_00, paidAt: '2027-01-05' }],
  });
});

test('what was paid is asked for where the journal cannot tell', () => {
  const byHand = newPurchase({ totalPrice: 300_00 });
  expect(paidBeforeCancelling(byHand)).toBe(0);
  expect(paidBeforeCancelling({ ...byHand, manualStatus: 'paid' })).toBe(300_00);
  expect(paidBeforeCancelling({ ...byHand, manualStatus: 'deposit_paid' })).toBeNull();
  expect(paidBeforeCancelling({ ...preorder, instalments: [{ ...deposit, amount: null }] })).toBeNull();
});

test('a cancelled order costs what the shop kept, and nothing more is due', () => {
  fc.assert(
    fc.property(anyOrder, fc.nat(100), (item, percent) => {
      const paid = paidOn(item.purchase);
      const refund = Math.floor((paid * percent) / 100);
      const after = itemSchema.validateSync({
        ...item,
        purchase: cancelled(item.purchase, { cancelledAt, paid, refund }),
      });
      expect([shelfOf(after), unpaidOf(after)]).toEqual(['cancelled', []]);
      expect(figuresOf(after)).toMatchObject({ spent: paid - refund, paid: paid - refund, notScheduled: 0 });
    }),
  );
});
