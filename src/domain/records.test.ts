import { duplicateOf, newInstalment, newItem, newPurchase, newWish } from './records';

describe('a duplicate', () => {
  it.each([
    [true, 300_00],
    [false, 345_00],
  ])('of an order whose fee was added to the total (%s) costs %d', (addedToTotal, price) => {
    const instalments = [newInstalment('shipping', { amount: 45_00, addedToTotal })];
    const item = newItem({ purchase: newPurchase({ totalPrice: 345_00, instalments }) });
    expect(duplicateOf(item).purchase).toMatchObject({ totalPrice: price, instalments: [] });
  });

  it('of a wish has its price, but no date', () => {
    const wish = newWish({ expectedPrice: 80_00, closesAt: '2027-03-01' });
    expect(duplicateOf(newItem({ wish })).wish).toEqual(newWish({ expectedPrice: 80_00 }));
  });
});
