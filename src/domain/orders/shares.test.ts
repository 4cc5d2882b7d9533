import { shelfOf } from '../items/shelves';
import { itemPaymentStatus } from '../items/status';
import { newInstalment, newItem, newOrder, newPurchase } from '../records';
import type { Order, Purchase } from '../types';
import { purchaseOf, withOrders } from './shares';

const lines = [{ itemId: 'head', price: null, deliveredAt: null }];

const headOn = (orders: Order[], purchase: Purchase | null) =>
  withOrders([newItem({ id: 'head', purchase })], orders, 1)[0]!;

test('an item goes by the first purchase that still stands, however its orders are stored', () => {
  const cancelled = { store: 'Gone', orderDate: '2027-01-01', cancelledAt: '2027-01-20' };
  const orders = [
    newOrder({ ...cancelled, lines }),
    newOrder({ store: 'Later', orderDate: '2027-03-01', lines }),
    newOrder({ store: 'First', orderDate: '2027-02-01', lines }),
  ];
  for (const own of [null, newPurchase(cancelled)])
    for (const stored of [orders, [...orders].reverse()]) {
      const head = headOn(stored, own);
      expect([shelfOf(head), purchaseOf(head)!.store]).toEqual(['collection', 'First']);
    }
});

test('a cancelled parcel leaves a paid item paid', () => {
  const own = newPurchase({ totalPrice: 50_00, manualStatus: 'paid' });
  const instalments = [newInstalment('shipping', { amount: 10_00 })];
  const parcel = newOrder({ totalPrice: 10_00, instalments, lines });
  expect(itemPaymentStatus(headOn([parcel], own))).toBe('deposit_paid');
  expect(itemPaymentStatus(headOn([{ ...parcel, cancelledAt: '2027-03-10' }], own))).toBe('paid');
});
