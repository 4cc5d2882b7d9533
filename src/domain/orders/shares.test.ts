import { shelfOf } from '../items/shelves';
import { itemPaymentStatus } from '../items/status';
import { newInstalment, newItem, newOrder, newPurchase } from '../records';
import type { Order, Purchase } from '../types';
import { isParcel, purchaseOf, sharesOf, withOrders } from './shares';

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

describe('an order that costs nothing but fees', () => {
  const postage = { totalPrice: 10_00, instalments: [newInstalment('shipping', { amount: 10_00 })] };
  const free = { totalPrice: 0 };
  const bought = { store: 'Shop', orderDate: '2027-02-01', totalPrice: 50_00 };

  test.each([
    { ...free, store: 'Dollmore' },
    { ...free, store: '' },
    { ...postage, store: 'Dollmore' },
  ])('is how a gift came, with its store and date: %#', (gift) => {
    const order = newOrder({ ...gift, orderDate: '2027-03-01', lines });
    const cancelled = newOrder({ ...bought, cancelledAt: '2027-02-02', lines });
    for (const orders of [[order], [cancelled, order], [newOrder({ ...postage, lines }), order]])
      expect(purchaseOf(headOn(orders, null))).toMatchObject({ store: gift.store, orderDate: '2027-03-01' });
  });

  test.each([postage, free, { ...postage, store: 'Forwarder' }])(
    'is a parcel where it brings what was bought elsewhere: %#',
    (fees) => {
      const parcel = newOrder({ ...fees, orderDate: '2027-01-01', lines });
      const heads = [
        headOn([parcel], newPurchase(bought)),
        headOn([parcel, newOrder({ ...bought, lines })], null),
      ];
      for (const head of heads)
        expect([purchaseOf(head)!.store, isParcel(sharesOf(head).at(-1)!.bill)]).toEqual(['Shop', true]);
    },
  );
});
