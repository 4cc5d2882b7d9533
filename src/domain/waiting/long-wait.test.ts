import { dealersOf } from '../finance/dealings';
import { newInstalment, newItem, newPurchase } from '../records';
import type { Purchase } from '../types';
import { disputesClosing, suggestedDisputeDay } from './disputes';
import { readEstimate } from './estimates';
import { describeDelays, withExpected, withOrderDate, withShopEstimate } from './promises';

// A Wednesday.
const TODAY = '2027-03-10';

it.each([
  [
    '2027-07-08',
    ['90 to 120 days', '90-120d', 'may take 120 days', '90~120天', '90〜120日', '１２０日間', '一百二十天'],
  ],
  [
    '2027-06-02',
    [
      '60 working days',
      '45–60 business days',
      '60个工作日',
      '60個工作天',
      '約60営業日',
      '10-12 weeks',
      '12周',
      '12週間',
    ],
  ],
  ['2027-06-10', ['3 months', 'two to three months', '2-3个月', '三个月', '3ヶ月', '2〜3か月']],
  ['2027-09-10', ['半年', 'half a year', '90 days to 6 months']],
  ['2027-05-25', ['两个半月', '2ヶ月半', '2.5 months']],
  [
    '2027-06-30',
    [
      'June',
      'late Jun',
      'May to June 2027',
      '6月',
      '5-6月',
      '2027年6月下旬',
      '六月底',
      '2027-06',
      '06/2027',
      'Q2',
      '第二季度',
    ],
  ],
  ['2027-06-10', ['early June', '6月上旬', '6月初']],
  ['2027-06-20', ['mid-June', '6月中旬', '6月上旬〜中旬']],
  ['2027-06-15', ['June 15', '15 June 2027', 'June 15th, 2027', '6月15日', '2027/6/15']],
  ['2028-01-31', ['January', '1月', 'December to January', '来年1月', 'Jan 2028']],
  ['2028-06-30', ['明年6月', 'June next year']],
  [null, ['', 'soon', '90', '13月', '2月30日', '2027年', '99999 days', 'maybe']],
])('estimates that end on %s', (day, texts) => {
  expect(texts.map((text) => [text, readEstimate(text, TODAY, TODAY)])).toEqual(
    texts.map((text) => [text, day]),
  );
});

it('counts an estimate from the order, and moves it with the order’s date', () => {
  const typed = ['9', '90 d', '90 da', '90 days'].reduce(
    (purchase, words) => withShopEstimate(purchase, words, null, TODAY),
    newPurchase({ orderDate: '2027-01-01' }),
  );
  expect(typed).toMatchObject({ expectedDelivery: '2027-04-01', estimate: '90 days', earlierPromises: [] });
  expect(withOrderDate(typed, '2027-01-03', TODAY).expectedDelivery).toBe('2027-04-03');
  expect(withShopEstimate(typed, 'soon', null, TODAY)).toMatchObject({
    expectedDelivery: null,
    estimate: 'soon',
  });
  expect(withExpected(typed, '2027-05-01', null).estimate).toBe('');
});

const promised = (...days: (string | null)[]) =>
  days.reduce((stored: Purchase, day) => withExpected(stored, day, stored), newPurchase());

it.each([
  [['2027-03-12'], null],
  [['2027-03-12', '2027-04-01'], 'Delayed once; first promised for Mar 12'],
  [['2027-03-12', '2027-04-01', '2027-05-01'], 'Delayed twice; first promised for Mar 12'],
  [['2027-03-12', '2027-05-01', '2027-04-01'], 'Delayed once; first promised for Mar 12'],
  [['2027-03-12', null, '2027-04-01'], 'Delayed once; first promised for Mar 12'],
  [['2027-03-12', '2027-03-11'], 'First promised for Mar 12'],
  [['2027-03-12', '2027-04-01', '2027-03-12'], null],
])('promises %j read %j', (days, words) => {
  expect(describeDelays(promised(...days), TODAY)).toBe(words);
});

it('keeps no day that was only passed through in the form', () => {
  const stored = promised('2027-03-12');
  const moved = withExpected(withExpected(stored, '2027-04-01', stored), '2027-04-15', stored);
  expect(moved.earlierPromises).toEqual(['2027-03-12']);
  expect(withExpected(moved, '2027-03-12', stored)).toEqual(stored);
});

it('says how late a store usually is, against its first promises', () => {
  const items = ['2027-01-09', '2027-01-22', '2027-03-01', 'unknown', null].map((deliveredAt) =>
    newItem({ purchase: { ...promised('2027-01-10', '2027-03-01'), store: 'Moon', deliveredAt } }),
  );
  expect(dealersOf(items, 'store', TODAY)[0]!.typicalLateness).toBe(12);
});

it('suggests 180 days from the first payment that can still be disputed', () => {
  const paidOn = (...days: (string | null)[]) =>
    suggestedDisputeDay(
      newPurchase({ instalments: days.map((paidAt) => newInstalment('final', { paidAt })) }),
      TODAY,
    );
  expect(paidOn('2027-03-01', '2027-01-01', '2026-01-01')).toBe('2027-06-30');
  expect(paidOn('unknown', null, '2026-01-01')).toBeNull();
});

it('warns in the last 21 days to dispute, of what has not come', () => {
  const item = (name: string, disputeUntil: string, more?: Partial<Purchase>) =>
    newItem({ name, purchase: newPurchase({ disputeUntil, ...more }) });
  const items = [
    item('too early', '2027-03-31'),
    item('first day', '2027-03-30'),
    item('last day', TODAY),
    item('over', '2027-03-09'),
    item('came', TODAY, { deliveredAt: 'unknown' }),
    item('cancelled', TODAY, { cancelledAt: TODAY }),
  ];
  expect(disputesClosing(items, TODAY).map(({ name }) => name)).toEqual(['last day', 'first day']);
});
