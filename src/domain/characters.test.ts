import fc from 'fast-check';
import { anyItem } from '../../test/arbitraries';
import { linkedTo, partsOf } from './characters';
import { costOf } from './finance/character-cost';
import { figuresOf, totalsOf } from './finance/figures';
import { sumOf } from './money/amounts';
import { newInstalment, newItem, newMakeupSession, newPurchase, newSale, newWish } from './records';
import type { Item } from './types';

test('a character’s cost is the sum of its parts’ share of Total spent', () => {
  const anyLinkedItem = fc
    .tuple(anyItem, fc.subarray(['aria', 'bo']))
    .map(([item, ocIds]): Item => ({ ...item, ocIds }));
  fc.assert(
    fc.property(fc.array(anyLinkedItem, { maxLength: 6 }), (items) => {
      const { spent } = costOf(linkedTo('aria', items));
      const isPart = (item: Item) => item.ocIds.includes('aria');
      expect(spent).toBe(sumOf(items.filter(isPart), (item) => figuresOf(item).spent));
      expect(spent).toBe(totalsOf(items).spent - totalsOf(items.filter((item) => !isPart(item))).spent);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('what is owed includes an unplanned remainder and a makeup balance', () => {
  const instalments = [
    newInstalment('deposit', { amount: 100_00, paidAt: '2027-01-01' }),
    newInstalment('final', { amount: 150_00 }),
  ];
  const head = newItem({
    purchase: newPurchase({ totalPrice: 300_00, instalments }),
    makeup: [newMakeupSession({ fee: 80_00, depositPaid: 20_00 })],
  });
  expect(costOf([head])).toMatchObject({ spent: 380_00, owed: 260_00 });
});

test('parts are grouped, and those that are not or no longer here stand apart', () => {
  const part = (name: string, more: Partial<Item>) => newItem({ name, ocIds: ['aria'], ...more });
  const items = [
    part('Head', {}),
    part('Old head', { sale: newSale(), purchase: newPurchase() }),
    part('Dress', { category: 'clothes', purchase: newPurchase() }),
    part('Boots', { category: 'shoes' }),
    part('Red wig', { category: 'wig', wish: newWish() }),
    part('Deleted', { deletedAt: '2027-01-01T00:00:00.000Z' }),
    part('Another’s', { ocIds: ['bo'] }),
  ];
  const named = (...names: string[]) => names.map((name) => ({ name }));
  expect(partsOf(linkedTo('aria', items))).toMatchObject({
    current: { head: named('Head'), wig: [], wardrobe: named('Boots', 'Dress') },
    onTheirWay: named('Dress'),
    wished: named('Red wig'),
    former: named('Old head'),
  });
});
