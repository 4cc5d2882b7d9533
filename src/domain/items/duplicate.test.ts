import { figuresOf } from '../finance/figures';
import { choosePreset, guideFor } from '../payments/plan';
import { newCreation, newInstalment, newItem, newPurchase, newWish } from '../records';
import { duplicateOf } from './duplicate';
import { statusOf } from './status';

const TODAY = '2027-03-10';

describe('a duplicate', () => {
  it.each([
    [true, 300_00],
    [false, 345_00],
  ])('of an order whose fee was added to the total (%s) costs %d', (addedToTotal, price) => {
    const instalments = [newInstalment('shipping', { amount: 45_00, addedToTotal })];
    const item = newItem({ purchase: newPurchase({ totalPrice: 345_00, instalments }) });
    expect(duplicateOf(item, TODAY).purchase).toMatchObject({
      totalPrice: price,
      orderDate: TODAY,
      instalments: [],
    });
  });

  it('of what is owned is owned, and becomes an order of today with another preset', () => {
    const purchase = newPurchase({ totalPrice: 80_00, manualStatus: 'paid', deliveredAt: '2026-01-05' });
    const copy = duplicateOf(newItem({ purchase }), TODAY);
    expect([statusOf(copy), figuresOf(copy).paid, copy.purchase!.orderDate]).toEqual(['owned', 80_00, null]);
    const plan = { ...guideFor(copy.purchase!, TODAY), purchase: copy.purchase! };
    expect(choosePreset(plan, 'preorder', TODAY).purchase).toMatchObject({
      orderDate: TODAY,
      deliveredAt: null,
    });
  });

  it('keeps the Creation, without its days', () => {
    const made = { maker: 'Ren', materialsCost: 12_00 };
    const creation = newCreation({ ...made, startedAt: '2026-01-05', finishedAt: '2026-02-05' });
    expect(duplicateOf(newItem({ creation }), TODAY).creation).toEqual(newCreation(made));
  });

  it('of a wish has its price, but no date', () => {
    const wish = newWish({ expectedPrice: 80_00, closesAt: '2027-03-01' });
    expect(duplicateOf(newItem({ wish }), TODAY).wish).toEqual(newWish({ expectedPrice: 80_00 }));
  });
});
