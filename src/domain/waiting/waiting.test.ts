import { newInstalment, newItem, newMakeupSession, newPurchase, newSale, newWish } from '../records';
import type { InstalmentKind, Item, Purchase } from '../types';
import { countByUrgency, waitingOf } from './waiting';

const TODAY = '2027-03-10';

const order = (name: string, purchase: Partial<Purchase> = {}, rest: Partial<Item> = {}) =>
  newItem({ name, purchase: newPurchase(purchase), ...rest });
const owing = (kind: InstalmentKind, ...dueDates: (string | null)[]) => ({
  instalments: dueDates.map((dueDate) => newInstalment(kind, { dueDate })),
});

function namesIn(items: Item[]) {
  const parts = Object.entries(waitingOf(items, TODAY));
  return Object.fromEntries(
    parts.map(([part, rows]) => [part, rows.map((row) => ('bill' in row ? row.bill : row).item.name)]),
  );
}

test('each thing that is awaited stands in its part', () => {
  const items = [
    order('Late', owing('final', '2027-03-09')),
    order('Today', owing('final', TODAY)),
    order('Customs to come', owing('other', null)),
    order('Sold, still owing', owing('final', '2027-04-01'), { sale: newSale() }),
    order('Sold before it came', {}, { sale: newSale() }),
    order('Sent straight to the artist', {}, { makeup: [newMakeupSession()] }),
    order('Home', { deliveredAt: 'unknown' }, { makeup: [newMakeupSession({ returnedAt: 'unknown' })] }),
  ];
  expect(namesIn(items)).toEqual({
    overdue: ['Late'],
    toPay: ['Today', 'Sold, still owing', 'Customs to come'],
    onItsWay: ['Customs to come'],
    atArtist: ['Sent straight to the artist'],
  });
});

test('an order whose price is not paid is to pay, and not on its way', () => {
  const deposit = newInstalment('deposit', { amount: 100_00, paidAt: 'unknown' });
  const items = [
    order('Nothing paid', { totalPrice: 300_00 }),
    order('Only a deposit', { totalPrice: 300_00, instalments: [deposit] }),
    order('Part by hand', { totalPrice: 300_00, manualStatus: 'deposit_paid' }),
    order('Paid by hand', { totalPrice: 300_00, manualStatus: 'paid' }),
  ];
  expect(namesIn(items).onItsWay).toEqual(['Paid by hand']);
  expect(waitingOf(items, TODAY).toPay.map(({ instalment }) => instalment.amount)).toEqual([
    300_00,
    200_00,
    null,
  ]);
});

test('cancelled orders, wishes and deleted items wait for nothing', () => {
  const late = owing('shipping', '2027-03-01');
  const makeup = [newMakeupSession()];
  const items = [
    order('Cancelled', { ...late, cancelledAt: TODAY }),
    order('Wish', late, { makeup, wish: newWish() }),
    order('Deleted', late, { makeup, deletedAt: '2027-03-09T00:00:00.000Z' }),
  ];
  expect(Object.values(namesIn(items)).flat()).toEqual([]);
  expect(countByUrgency(items, TODAY)).toMatchObject({ overdue: 0, thisWeek: 0 });
});

test('orders stand by when they are expected, then by how long they have been awaited', () => {
  const items = [
    order('No dates'),
    order('Recent', { orderDate: '2027-03-01' }),
    order('Old', { orderDate: '2026-03-01' }),
    order('Expected', { orderDate: '2027-03-05', expectedDelivery: '2027-09-01' }),
  ];
  expect(namesIn(items).onItsWay).toEqual(['Expected', 'Old', 'Recent', 'No dates']);
});

test('this week runs from today to this day next week', () => {
  const item = order('Body', owing('final', '2027-03-09', TODAY, '2027-03-17', '2027-03-18', null));
  expect(countByUrgency([item], TODAY)).toEqual({ overdue: 1, thisWeek: 2, none: 2 });
});
