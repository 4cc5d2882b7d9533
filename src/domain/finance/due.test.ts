import fc from 'fast-check';
import { anyDay, anyItem } from '@test/arbitraries';
import { sumOf } from '../money/amounts';
import { monthsFrom } from '../periods';
import { newInstalment, newItem, newPurchase } from '../records';
import { amountDue, dueGroupsOf, duesIn, duesOf } from './due';
import { totalsOf } from './figures';

const owing = (name: string, ...dueDates: (string | null)[]) =>
  newItem({
    name,
    purchase: newPurchase({
      instalments: dueDates.map((dueDate) => newInstalment('final', { amount: 10_00, dueDate })),
    }),
  });

test('the four groups sum to Outstanding', () => {
  fc.assert(
    fc.property(fc.array(anyItem, { maxLength: 6 }), anyDay, (items, today) => {
      expect(sumOf(Object.values(dueGroupsOf(items, today)), amountDue)).toBe(totalsOf(items).outstanding);
    }),
    { seed: 4 },
  );
});

test('payments stand by date, then by name, and those with no date last', () => {
  const dues = duesOf([owing('Wig', null, '2027-04-01', '2027-03-12'), owing('Body', '2027-04-01')]);
  expect(dues.map(({ bill, instalment }) => `${bill.name} ${instalment.dueDate}`)).toEqual([
    'Wig 2027-03-12',
    'Body 2027-04-01',
    'Wig 2027-04-01',
    'Wig null',
  ]);
});

test('the next six months run over the new year, and leave out what is overdue', () => {
  const today = '2027-10-31';
  const items = [owing('Body', '2027-10-30', today, '2028-02-01', '2028-02-29', '2028-04-01', null)];
  expect(monthsFrom(today, 6).map((month) => [month, amountDue(duesIn(items, month, today))])).toEqual([
    ['2027-10', 10_00],
    ['2027-11', 0],
    ['2027-12', 0],
    ['2028-01', 0],
    ['2028-02', 20_00],
    ['2028-03', 0],
  ]);
});
