import { readFileSync } from 'node:fs';
import { i18n } from '@lingui/core';
import fc from 'fast-check';
import { totalsOf } from '@/domain/finance/figures';
import { priceOf } from '@/domain/items/price';
import { shelfOf } from '@/domain/items/shelves';
import { paymentStatusOf, statusOf } from '@/domain/items/status';
import { MAX_AMOUNT } from '@/domain/money/amounts';
import { settledOn } from '@/domain/payments/bill';
import {
  newCharacter,
  newDetails,
  newItem,
  newMakeupSession,
  newPurchase,
  newSale,
  newWish,
} from '@/domain/records';
import type { Item } from '@/domain/types';
import { loadLanguage } from '@/locales/languages';
import { anyCollection, anyItem } from '@test/arbitraries';
import { open, preview, previewOf, sample, snapshotWith, TODAY } from '@test/spreadsheets';
import { expected, fixturePath } from '@test/version-1';
import { HEADERS } from '../words/headers';
import { writeCsv } from './csv';
import { writeInventory } from './inventory';
import { writeXlsx } from './xlsx';

const csvOf = (items: Item[]) => writeCsv(items, snapshotWith({ items }));

function essentials(item: Item) {
  const { name, category, notes, purchase, sale, wish, creation } = item;
  return {
    ...{ name, category, wish, creation, notes: notes.trim(), status: statusOf(item), shelf: shelfOf(item) },
    sale: sale && { ...sale, buyerNote: sale.buyerNote.trim() },
    ...(creation && { creation: { ...creation, notes: creation.notes.trim() } }),
    makeup: item.makeup.map(({ id, beforePhotoIds, afterPhotoIds, receiptIds, ...session }) => ({
      ...session,
      notes: session.notes.trim(),
    })),
    details: item.details ?? newDetails(),
    purchase: purchase && {
      ...purchase,
      receiptIds: [],
      manualStatus: [paymentStatusOf(purchase), settledOn(purchase)],
      instalments: purchase.instalments
        .map(({ id, remind, addedToTotal, followsPrice, ...row }) => Object.values(row).join())
        .sort(),
    },
  };
}

function hasSumsInRange(item: Item) {
  const { spent, paid, outstanding } = totalsOf([{ ...item, deletedAt: null, wish: null }]);
  return Math.max(spent, paid, outstanding) <= MAX_AMOUNT;
}

afterEach(() => i18n.activate('en'));

describe.each([
  ['CSV', writeCsv],
  ['XLSX', writeXlsx],
])('an export as %s', (_, write) => {
  test.each(['en', 'zh-Hans', 'ja'] as const)('in %s imports back', async (language) => {
    await loadLanguage(language);
    i18n.activate(language);
    for (const key of HEADERS.meanings) expect(HEADERS.meaningOf(HEADERS.wordFor(key))).toBe(key);
    await fc.assert(
      fc.asyncProperty(
        fc.array(anyItem.filter(hasSumsInRange), { minLength: 1, maxLength: 4 }),
        async (any) => {
          const items = any.map((item) => ({ ...item, deletedAt: null }));
          const source = await open(write(items, snapshotWith({ items })));
          const back = previewOf(source);
          expect([back.questions, back.problems, back.leftOut]).toEqual([[], [], []]);
          expect(back.items.map(essentials)).toEqual(items.map(essentials));
          expect(previewOf(source, { items })).toMatchObject({ added: [], changed: [] });
        },
      ),
      { seed: 7, numRuns: 30, endOnFailure: true },
    );
  });

  test('has its orders, and gives each item the same share', async () => {
    const figuresOf = (items: readonly Item[]) => [totalsOf(items), items.map(priceOf), items.map(statusOf)];
    await fc.assert(
      fc.asyncProperty(anyCollection, async (collection) => {
        const snapshot = snapshotWith(collection);
        const items = snapshot.items.filter(({ deletedAt }) => !deletedAt);
        fc.pre(items.length > 0 && Object.values(totalsOf(items)).every((sum) => sum <= MAX_AMOUNT));
        const source = await open(write(items, snapshot));
        expect(figuresOf(previewOf(source).items)).toEqual(figuresOf(items));
        expect(previewOf(source, snapshot)).toMatchObject({ added: [], changed: [], orders: [] });
      }),
      { seed: 7, numRuns: 30, endOnFailure: true },
    );
  });

  test('keeps any text as it is', async () => {
    const names = [
      '=SUM(A1:A9)',
      '+1',
      '-',
      '@home',
      "'=x",
      '="a"',
      '1/3',
      '1:6',
      'Total',
      'a;=b',
      '"Sol"',
      '_x0041_',
      '🎎',
    ];
    const characters = names.map((name) => newCharacter({ name }));
    const items = [...names, 'Nu\0ll'].map((name) =>
      newItem({ name, tags: names, ocIds: characters.map(({ id }) => id) }),
    );
    const back = await preview(write(items, snapshotWith({ items, characters })));
    expect(back.items.map(({ name }) => name)).toEqual([...names, 'Null']);
    expect([back.items[0]!.tags, back.characters.map(({ name }) => name)]).toEqual([names, names]);
  });
});

test('in a CSV, an invisible character keeps formulas and sizes as text', () => {
  const firstCellOf = (name: string) =>
    csvOf([newItem({ name })])
      .split('\r\n')[1]!
      .split(',')[0];
  for (const name of ['=SUM(A1:A9)', '+1', '-x', '@home', '1/3', '1:6', '8-9', '007', 'Mar 3', '30%', 'TRUE'])
    expect(firstCellOf(name)).toBe(`\u200b${name}`);
  expect(['Luna', '14 mm eyes', 'a;=b'].map(firstCellOf)).toEqual(['Luna', '14 mm eyes', '"a;=b"']);
});

test.each(['resaved-export.xlsx', 'resaved-export.csv'])(
  '%s, which LibreOffice saved, has the figures of its journal',
  async (name) => {
    const { items, orders, asked, problems, leftOut } = await preview(sample(name));
    expect([items.length, orders.length, asked, problems, leftOut]).toEqual([30, 2, [], [], []]);
    expect(totalsOf(items)).toMatchObject({
      spent: 6774_62,
      paid: 5974_62,
      outstanding: 800_00,
      income: 80_40,
    });
    expect(items.find((item) => item.name === 'Mohair bob wig')!.details!.scale).toBe('7-8');
  },
);

describe('an export of version 1', () => {
  const file = readFileSync(fixturePath('export.csv'));

  test('imports to the same figures', async () => {
    const { items, asked, problems } = await preview(file, { currency: 'EUR' });
    const { spent, paid, outstanding, income } = expected.totals;
    expect([asked, problems, totalsOf(items)]).toMatchObject([[], [], { spent, paid, outstanding, income }]);
    expect(items.find(({ name }) => name === 'Spring head')!.details!.scale).toBe('1/4');
  });

  test('is read with a NUL in a name, and with its More payments', async () => {
    const header = '\ufeffName,Category,Total price,Delivered on,More payments,Journal id';
    const { items } = await preview(
      `${header}\r\nNu\0l\0l,Head,30.00,No,final 10.00 paid 2026-02-27; final 20.00 due 2026-04-01,a`,
    );
    expect([items[0]!.name, totalsOf(items)]).toMatchObject(['Null', { paid: 10_00, outstanding: 20_00 }]);
  });
});

describe('the inventory', () => {
  const bought = (totalPrice: number) =>
    newPurchase({ totalPrice, manualStatus: 'paid', deliveredAt: 'unknown', store: '<i>Shop' });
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
    newItem({ name: 'Unpaid', purchase: { ...bought(99_00), manualStatus: 'unpaid' } }),
    newItem({ name: 'Gone', wish: newWish() }),
  ];
  const pageOf = (showPrices: boolean) =>
    writeInventory(items, {
      currency: 'USD',
      today: TODAY,
      showPrices,
      embedThumbnail: async () => 'data:image/jpeg;base64,AQID',
    });

  test('sums what was paid for what is still owned, and escapes the collector’s words', async () => {
    const page = await pageOf(true);
    expect(page).toMatch(/Total<.*\$324\.50.*\$450\.00/);
    expect(page).toContain('base64,AQID');
    expect(page).toContain('&#60;script&#62;Luna');
    expect(page).not.toMatch(/<script|<i>|Gone/);
  });

  test('can hide every amount', async () => expect(await pageOf(false)).not.toMatch(/\$|300|450/));
});

test('the inventory does not give a makeup fee as the price of a doll whose price is not known', async () => {
  const painted = (fee: number, totalPrice?: number | null) =>
    newItem({
      name: 'Luna',
      category: 'head',
      makeup: [newMakeupSession({ fee, depositPaid: fee })],
      purchase:
        totalPrice === undefined
          ? null
          : newPurchase({ totalPrice, manualStatus: 'paid', deliveredAt: TODAY }),
    });
  const page = await writeInventory([painted(70_00), painted(80_00, null), painted(50_00, 300_00)], {
    currency: 'USD',
    today: TODAY,
    showPrices: true,
    embedThumbnail: async () => null,
  });
  expect(page.match(/\$[\d.]+/g)).toEqual(['$350.00', '$350.00', '$350.00']);
});
