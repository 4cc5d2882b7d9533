import type { ValidationError } from 'yup';
import { formOf, ORDER_FORM } from '../orders/form';
import { withOrders } from '../orders/shares';
import { newInstalment, newItem, newMakeupSession, newOrder, newPurchase, newSale } from '../records';
import type { Item, Purchase } from '../types';
import { itemSchema, schemaFor } from './schemas';

const today = '2027-03-10';
const ordered = (values: Partial<Purchase>) => ({
  purchase: newPurchase({ orderDate: '2027-02-01', ...values }),
});

function problemsOf(item: Item, initial: Item, stored = initial) {
  try {
    itemSchema.validateSync(item, { abortEarly: false, context: { today, initial, findItem: () => stored } });
    return [];
  } catch (error) {
    return (error as ValidationError).inner.map(({ path, message }) => `${path}: ${message}`);
  }
}

test.each<[string, Partial<Item>]>([
  ['purchase.deliveredAt: This is before the order date', ordered({ deliveredAt: '2027-01-31' })],
  ['purchase.cancelledAt: This is before the order date', ordered({ cancelledAt: '2027-01-31' })],
  ['purchase.deliveredAt: This day has not come yet', ordered({ deliveredAt: '2027-03-11' })],
  ['purchase.orderDate: This day has not come yet', ordered({ orderDate: '2027-03-11' })],
  [
    'purchase.instalments[0].paidAt: This day has not come yet',
    ordered({ instalments: [newInstalment('final', { paidAt: '2027-03-11' })] }),
  ],
  [
    'makeup[0].returnedAt: This day has not come yet',
    { makeup: [newMakeupSession({ returnedAt: '2027-03-11' })] },
  ],
  ['sale.soldAt: This day has not come yet', { sale: newSale({ soldAt: '2027-03-11' }) }],
])('%s, unless it was stored so', (problem, values) => {
  const item = newItem({ name: 'Head', ...values });
  expect(problemsOf(item, newItem())).toEqual([problem]);
  expect(problemsOf({ ...item, name: 'Renamed' }, item)).toEqual([]);
  expect(itemSchema.isValidSync(item)).toBe(true);
});

test('a sale does not come before the item’s order, whichever of the two is edited', () => {
  const head = newItem({ name: 'Head', sale: newSale({ soldAt: '2027-02-10' }) });
  const order = newOrder({
    orderDate: '2027-02-01',
    totalPrice: 80_00,
    lines: [{ itemId: head.id, price: null, deliveredAt: null }],
  });
  const [stored] = withOrders([head], [order], 1);
  const soldOn = (soldAt: string) => problemsOf({ ...head, sale: newSale({ soldAt }) }, head, stored);
  expect(soldOn('2027-01-31')).toEqual(['sale.soldAt: This is before the order date']);
  expect(soldOn('2027-02-01')).toEqual([]);
  const context = { today, initial: formOf(order), findItem: () => stored };
  const orderedOn = (orderDate: string) => () =>
    schemaFor(ORDER_FORM).validateSync(formOf({ ...order, orderDate }), { context });
  expect(orderedOn('2027-02-11')).toThrow('It cannot be sold before it was ordered');
  expect(orderedOn('2027-02-10')).not.toThrow();
});

test('today, an unknown day, and what is only booked or expected are accepted', () => {
  const instalments = [
    newInstalment('deposit', { paidAt: 'unknown' }),
    newInstalment('final', { dueDate: '2028-01-01' }),
  ];
  const makeup = [newMakeupSession({ sentAt: '2027-04-01' })];
  const item = newItem({ name: 'Head', makeup, ...ordered({ deliveredAt: today, instalments }) });
  expect(problemsOf(item, newItem())).toEqual([]);
});
