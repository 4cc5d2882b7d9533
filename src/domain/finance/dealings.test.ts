import { withOrders } from '../orders/shares';
import { newInstalment, newItem, newMakeupSession, newOrder, newPurchase } from '../records';
import { dealersOf } from './dealings';

const TODAY = '2027-12-01';

const order = (store: string, totalPrice: number, deliveredAt: string | null) =>
  newItem({ purchase: newPurchase({ store, totalPrice, orderDate: '2027-01-01', deliveredAt }) });

test('a store is one however it is spelled, and its typical wait is the middle of the finished ones', () => {
  const items = [
    order('', 5_00, null),
    order('moon atelier', 10_00, '2027-01-11'),
    order('Moon Atelier', 10_00, '2027-01-21'),
    order('Moon Atelier', 10_00, '2027-11-01'),
    order('Moon Atelier', 10_00, 'unknown'),
    order('Moon Atélier', 10_00, null),
    { ...order('Moon Atelier', 99_00, '2027-01-02'), deletedAt: '2027-02-01T00:00:00.000Z' },
  ];
  expect(dealersOf(items, 'store', TODAY)).toMatchObject([
    { name: 'Moon Atelier', amount: 50_00, typicalWait: 20 },
    { name: '', amount: 5_00, typicalWait: null },
  ]);
});

test('a parcel’s fee counts for the stores of its items, unless it names a store of its own', () => {
  const items = [order('Moon', 50_00, null), order('Moon', 40_00, null), order('Fern', 20_00, null)];
  const storesWith = (store: string) => {
    const parcel = newOrder({
      store,
      totalPrice: 30_00,
      instalments: [newInstalment('shipping', { amount: 30_00, addedToTotal: true })],
      lines: items.map(({ id }) => ({ itemId: id, price: null, deliveredAt: null })),
    });
    const dealers = dealersOf(withOrders(items, [parcel], 1), 'store', TODAY);
    return dealers.map(({ name, amount, count }) => `${name} ${amount / 100} in ${count}`);
  };
  expect(storesWith('')).toEqual(['Moon 110 in 2', 'Fern 30 in 1']);
  expect(storesWith('Agent')).toEqual(['Moon 90 in 2', 'Agent 30 in 1', 'Fern 20 in 1']);
});

test('each session counts for its own artist', () => {
  const session = (artist: string, fee: number, returnedAt: string | null) =>
    newMakeupSession({ artist, fee, sentAt: '2027-03-01', returnedAt });
  const makeup = [
    session('Ren', 80_00, '2027-03-11'),
    session('Ren', 60_00, '2027-03-21'),
    session('Io', 200_00, null),
  ];
  expect(dealersOf([newItem({ makeup })], 'artist', TODAY)).toMatchObject([
    { name: 'Io', amount: 200_00, typicalWait: null },
    { name: 'Ren', amount: 140_00, typicalWait: 15 },
  ]);
});
