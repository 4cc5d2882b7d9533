import { newItem, newMakeupSession, newPurchase, newSale } from '../records';
import { soldItemsOf } from './sales';

test('profit is the sale less its fees and every cost, and is not guessed where an amount is missing', () => {
  const sold = (soldAt: string | null, totalPrice: number | null, price: number | null) =>
    newItem({
      purchase: newPurchase({ totalPrice }),
      makeup: [newMakeupSession({ fee: 30_00 })],
      sale: newSale({ soldAt, price, fees: 10_00 }),
    });
  const items = [
    sold(null, 100_00, null),
    sold('2027-01-09', null, 150_00),
    sold('2027-01-10', 100_00, 90_00),
    sold('2027-02-01', 100_00, 150_00),
    newItem(),
  ];
  expect(soldItemsOf(items).map(({ profit }) => profit)).toEqual([10_00, -50_00, null, null]);
});
