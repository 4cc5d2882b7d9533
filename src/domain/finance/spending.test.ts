import fc from 'fast-check';
import { anyDay, anyItem } from '@test/arbitraries';
import { sumOf } from '../money/amounts';
import { isIn, isPeriod, UNDATED } from '../periods';
import { newCreation, newItem, newMakeupSession, newPurchase } from '../records';
import { totalsOf } from './figures';
import { costsOf, perItem, spendByCategory, spendOverTime } from './spending';

const total = (parts: readonly { amount: number }[]) => sumOf(parts, ({ amount }) => amount);

test('each chart sums to Total spent, and each bar to the items that it opens', () => {
  fc.assert(
    fc.property(fc.array(anyItem, { maxLength: 6 }), anyDay, (items, today) => {
      const { spent } = totalsOf(items);
      const { years, monthsOf, undated } = spendOverTime(items, today);
      const months = years.flatMap(({ period }) => (period === UNDATED ? [] : monthsOf(period)));
      expect(total(spendByCategory(items))).toBe(spent);
      expect(total(years)).toBe(spent);
      expect(total(months) + undated).toBe(spent);
      for (const { period, amount } of [...years, ...months]) {
        expect(total(perItem(costsOf(items).filter(({ day }) => isIn(period, day))))).toBe(amount);
      }
    }),
    { seed: 3, numRuns: 60 },
  );
});

test('a price counts when ordered, makeup when sent, materials when started, and the rest as undated', () => {
  const head = newItem({
    purchase: newPurchase({ totalPrice: 300_00, orderDate: '2026-04-30', deliveredAt: '2026-09-01' }),
    makeup: [newMakeupSession({ fee: 80_00, sentAt: '2027-01-01' }), newMakeupSession({ fee: 7_00 })],
    creation: newCreation({ materialsCost: 12_00, startedAt: '2027-03-31' }),
  });
  const { lastTwelveMonths, years } = spendOverTime([head], '2027-03-31');
  expect(lastTwelveMonths.map(({ amount }) => amount / 100)).toEqual([
    300, 0, 0, 0, 0, 0, 0, 0, 0, 80, 0, 12,
  ]);
  expect(years).toEqual([
    { period: '2026', amount: 300_00 },
    { period: '2027', amount: 92_00 },
    { period: UNDATED, amount: 7_00 },
  ]);
});

test('only a real month, a year or "undated" is a period', () => {
  expect(['2027-03', '2027', UNDATED].filter(isPeriod)).toHaveLength(3);
  expect(['', '2', '2027-13', '2027-3', '2027-03-01', 'March'].filter(isPeriod)).toEqual([]);
});
