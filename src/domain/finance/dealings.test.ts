import { newItem, newMakeupSession, newPurchase } from '../records';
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
