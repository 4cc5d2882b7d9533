import type { ValidationError } from 'yup';
import { newInstalment, newItem, newMakeupSession, newPurchase, newSale } from './records';
import { itemSchema } from './schemas';
import type { Item, Purchase } from './types';

const today = '2027-03-10';
const ordered = (values: Partial<Purchase>) => ({
  purchase: newPurchase({ orderDate: '2027-02-01', ...values }),
});

function problemsOf(item: Item, initial: Item) {
  try {
    itemSchema.validateSync(item, { abortEarly: false, context: { today, initial } });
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

test('today, an unknown day, and what is only booked or expected are accepted', () => {
  const instalments = [
    newInstalment('deposit', { paidAt: 'unknown' }),
    newInstalment('final', { dueDate: '2028-01-01' }),
  ];
  const makeup = [newMakeupSession({ sentAt: '2027-04-01' })];
  const item = newItem({ name: 'Head', makeup, ...ordered({ deliveredAt: today, instalments }) });
  expect(problemsOf(item, newItem())).toEqual([]);
});
