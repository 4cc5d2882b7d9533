import { i18n } from '@lingui/core';
import fc from 'fast-check';
import { totalsOf } from '@/domain/finance/figures';
import { MAX_AMOUNT } from '@/domain/money';
import { newDetails, newItem, newMakeupSession, newPurchase, newSale, newWish } from '@/domain/records';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { shelfOf } from '@/domain/shelves';
import { paymentStatusOf, settledOn, statusOf } from '@/domain/status';
import type { Item } from '@/domain/types';
import { Memory } from '@/journal/snapshot';
import { loadLanguage } from '@/locales/languages';
import { anyItem } from '@test/arbitraries';
import { preview, previewOf, TODAY } from '@test/spreadsheets';
import { pastedSource } from '../read/source';
import { HEADERS } from '../words/headers';
import { writeCsv } from './csv';
import { writeInventory } from './inventory';

const csvOf = (items: Item[]) =>
  writeCsv(items, new Memory(items, [], { ...DEFAULT_SETTINGS, currency: 'USD' }, {}).snapshot);

function essentials(item: Item) {
  const { name, category, notes, purchase, sale, wish, creation } = item;
  return {
    ...{ name, category, wish, creation, notes: notes.trim(), status: statusOf(item), shelf: shelfOf(item) },
    sale: sale && { ...sale, buyerNote: sale.buyerNote.trim() },
    ...(creation && { creation: { ...creation, notes: creation.notes.trim() } }),
    details: item.details ?? newDetails(),
    purchase: purchase && {
      ...purchase,
      manualStatus: [paymentStatusOf(purchase), settledOn(purchase)],
      instalments: purchase.instalments
        .map(({ kind, amount, dueDate, paidAt }) => [kind, amount, dueDate, paidAt].join())
        .sort(),
    },
  };
}

function hasSumsInRange(item: Item) {
  const { spent, paid, outstanding } = totalsOf([{ ...item, deletedAt: null, wish: null }]);
  return Math.max(spent, paid, outstanding) <= MAX_AMOUNT;
}

afterEach(() => i18n.activate('en'));

test.each(['en', 'zh-Hans', 'ja'] as const)('an export in %s imports back', async (language) => {
  await loadLanguage(language);
  i18n.activate(language);
  for (const key of HEADERS.meanings) expect(HEADERS.meaningOf(HEADERS.wordFor(key))).toBe(key);
  fc.assert(
    fc.property(fc.array(anyItem.filter(hasSumsInRange), { minLength: 1, maxLength: 4 }), (any) => {
      const items = any.map((item) => ({ ...item, deletedAt: null }));
      const source = pastedSource(csvOf(items));
      const back = previewOf(source);
      expect([back.questions, back.problems]).toEqual([[], []]);
      expect(back.items.map(essentials)).toEqual(items.map(essentials));
      expect(previewOf(source, { items }).items).toEqual([]);
    }),
    { seed: 7, numRuns: 100 },
  );
});

test('formulas and sizes stay text', async () => {
  const names = ['=SUM(A1:A9)', '+1', '-x', '@home', "'=x", '1/3', 'Total', 'a;=b'];
  const csv = csvOf(names.map((name) => newItem({ name })));
  expect(
    csv
      .split('\r\n')
      .slice(1, -1)
      .map((line) => line.split(',')[0]),
  ).toEqual(["'=SUM(A1:A9)", "'+1", "'-x", "'@home", "''=x", "'1/3", 'Total', '"a;=b"']);
  expect((await preview(csv)).items.map(({ name }) => name)).toEqual(names);
});

describe('the inventory', () => {
  const bought = (totalPrice: number) =>
    newPurchase({ totalPrice, deliveredAt: 'unknown', store: '<i>Shop' });
  const items = [
    newItem({
      name: '<script>Luna',
      photoIds: ['a'],
      purchase: bought(300_00),
      details: newDetails({ estimatedValue: 450_00 }),
    }),
    newItem({ name: 'Bob', category: 'wig', purchase: bought(24_50) }),
    newItem({ name: 'Gone', purchase: bought(1), sale: newSale() }),
    newItem({ name: 'Gone', purchase: newPurchase({ totalPrice: 1 }) }),
    newItem({ name: 'Gone', wish: newWish() }),
  ];
  const pageOf = (showPrices: boolean) =>
    writeInventory(items, {
      currency: 'USD',
      today: TODAY,
      showPrices,
      embedThumbnail: async () => 'data:image/jpeg;base64,AQID',
    });

  test('sums what is still owned, and escapes the collector’s words', async () => {
    const page = await pageOf(true);
    expect(page).toMatch(/Total<.*\$324\.50.*\$450\.00/);
    expect(page).toContain('base64,AQID');
    expect(page).toContain('&#60;script&#62;Luna');
    expect(page).not.toMatch(/<script|<i>|Gone/);
  });

  test('can hide every amount', async () => expect(await pageOf(false)).not.toMatch(/\$|300|450/));
});

test.each([
  [[null, null], null],
  [[null, 50_00], 50_00],
])('makeup fees of %j go out as %j, never as 0', async (fees, fee) => {
  const makeup = fees.map((fee) => newMakeupSession({ artist: 'Mika', fee }));
  const csv = csvOf([newItem({ name: 'Luna', category: 'head', makeup })]);
  expect((await preview(csv)).items[0]!.makeup).toMatchObject([{ fee, depositPaid: null }]);
});

test('the inventory does not give a makeup fee as the price of a doll whose price is not known', async () => {
  const painted = (fee: number, totalPrice?: number | null) =>
    newItem({
      name: 'Luna',
      category: 'head',
      makeup: [newMakeupSession({ fee })],
      purchase: totalPrice === undefined ? null : newPurchase({ totalPrice, deliveredAt: TODAY }),
    });
  const page = await writeInventory([painted(70_00), painted(80_00, null), painted(50_00, 300_00)], {
    currency: 'USD',
    today: TODAY,
    showPrices: true,
    embedThumbnail: async () => null,
  });
  expect(page.match(/\$[\d.]+/g)).toEqual(['$350.00', '$350.00', '$350.00']);
});
