import fc from 'fast-check';
import Papa from 'papaparse';
import { totalsOf } from '@/domain/finance/figures';
import { preview, previewOf, workbook } from '@test/spreadsheets';
import { pastedSource } from '../read/source';

test.each([
  ['Source of purchase', 'Lantern', 'purchase.store'],
  ['purchaseShop', 'Lantern', 'purchase.store'],
  ['Seller name', 'Lantern', 'purchase.store'],
  ['购入店铺名称', '月光', 'purchase.store'],
  ['Store rating', 'Good', 'toNotes'],
  ['税込価格', '12800', 'price'],
  ['Cost of the item', '25', 'price'],
  ['Pirce', '25', 'price'],
  ['Price incl. shipping (USD)', '25', 'purchase.totalPrice'],
  ['Retail price', '25', 'toNotes'],
  ['Year purchased', '2019', 'toNotes'],
  ['Order #', '5520981', 'purchase.orderNumber'],
  ['Order', '2026-01-05', 'purchase.orderDate'],
  ['Release date', '2019-06-01', 'toNotes'],
  ['発売日', '2019-06-01', 'toNotes'],
  ['Date added', '2026-01-05', 'toNotes'],
  ['date_of_arrival', '2026-01-05', 'purchase.deliveredAt'],
  ['Date I bought it', '2026-01-05', 'purchase.orderDate'],
  ['Cost of shipping', '12', 'shipping.amount'],
  ['Shipping method', 'EMS', 'toNotes'],
  ['Deposit price', '50', 'deposit.amount'],
  ['Faceup artist name', 'Kiki', 'makeup.artist'],
  ['Face-up', '60', 'makeup.fee'],
  ['Face-up', 'Kiki', 'makeup.artist'],
  ['Eye colour', 'Green', 'details.colour'],
  ['Shop URL', 'https://example.com/a', 'wish.link'],
  ['Where did you buy it?', 'Lantern', 'purchase.store'],
  ['Has it arrived?', 'Yes', 'purchase.deliveredAt'],
  ['Catagory', 'Odd', 'category'],
])('“%s” over “%s” is %s', async (header, cell, target) => {
  const { columns } = await preview(`Name,Notes,${header}\nLuna,fine,${cell}`);
  expect(columns.at(-1)!.target).toBe(target);
});

const told = async (content: string | Uint8Array, answers = {}) => {
  const { items, asked, characters } = await preview(content, { answers });
  const words = items.map(({ name, category, wish, sale, ocIds, details }) =>
    [
      name,
      category,
      wish && 'wish',
      sale && 'sold',
      details?.scale,
      characters.find(({ id }) => id === ocIds[0])?.name,
    ]
      .filter(Boolean)
      .join(' '),
  );
  return [...words, totalsOf(items).spent / 100, ...asked].join(', ');
};

test.each([
  [
    'a header over each section',
    'Heads\nName,Price\nLuna,10\n\nWigs\nName,Price\nBob,5',
    'Luna head, Bob wig, 15',
  ],
  [
    'another header further down',
    'Name,Type,Price\nLuna,head,10\n\nSold wigs\nPrice,Item,Shop\n5,Bob,Fern',
    'Luna head, Bob wig sold, 15',
  ],
  [
    'lists side by side',
    'Heads,,,Wigs\nName,Price,,Name,Price\nLuna,10,,Bob,5\nSol,20',
    'Luna head, Sol head, Bob wig, 35',
  ],
  ['lists headed by their category', 'Heads,Price,,Wigs,Price\nLuna,10,,Bob,5', 'Luna head, Bob wig, 15'],
  ['an empty column inside the list', 'Name,Type,,Price,Shop\nLuna,head,,10,Fern', 'Luna head, 10'],
  [
    'figures beside it, with no header',
    'Name,Type,Price\nLuna,head,10,,Spent,15\nBob,wig,5,,Budget,100',
    'Luna head, Bob wig, 15',
  ],
  [
    'figures beside its header',
    'Name,Type,Price,,Total spent,15\nLuna,head,10\nBob,wig,5',
    'Luna head, Bob wig, 15',
  ],
  [
    'figures by category beside it',
    'Name,Type,Cost,,Category,Amount\nLuna,head,10,,Heads,30\nSol,head,20',
    'Luna head, Sol head, 30',
  ],
  [
    'figures above it',
    'Total spent,Paid,Owed\n15,15,0\n\nName,Type,Price\nLuna,head,10\nBob,wig,5',
    'Luna head, Bob wig, 15',
  ],
  [
    'figures below it',
    'Name,Price\nLuna head,10\nBob wig,5\n\nHeads,10\nWigs,5',
    'Luna head head, Bob wig wig, 15',
  ],
  ['a summary below it', 'Name,Price\nLuna head,10\n\nSummary\nLantern,10', 'Luna head head, 10'],
  [
    'footnotes',
    'Name,Type,Price\nLuna,head,10\n* paid in cash\nLast updated in May\n※ 送料込み',
    'Luna head, 10',
  ],
  [
    'headings under a heading',
    'Name,Price\nWishlist\nHeads\nLuna,10\nWigs\nBob,5\nOwned\n1/4 Wigs\nAsh,7',
    'Luna head wish, Bob wig wish, Ash wig 1/4, 7',
  ],
  ['headings with their sums', 'Name,Price\nHEADS,30\nLuna,10\nSol,20', 'Luna head, Sol head, 30'],
  ['a row of units, and a rule', 'Name,Type,Price\n,,$\nLuna,head,10\n=====', 'Luna head, 10'],
  [
    'its headers down the side',
    'Name,Luna,Bob\nType,head,wig\nShop,Fern,\nPrice,10,5',
    'Luna head, Bob wig, 15',
  ],
  [
    'months as headings',
    'Name,Price\nMarch 2024\nLuna head,10\nHoliday 1998 dress',
    'Luna head head, Holiday 1998 dress clothes, 10',
  ],
  ['a name and nothing else', 'Name,Type,Price\nLuna,head,10\nBlue wig', 'Luna head, Blue wig wig, 10'],
  [
    'a header of two rows',
    'Name,Type,Deposit,,Final,\n,,Amount,Paid on,Amount,Due\nLuna,head,4,2026-01-05,6,2035-01-05',
    'Luna head, 10',
  ],
  [
    'a header of two rows with an empty one between them',
    'Name,Type,Deposit,,Final,\n\n,,Amount,Paid on,Amount,Due\nLuna,head,4,2026-01-05,6,2035-01-05',
    'Luna head, 10',
  ],
  [
    'a rule under the header',
    '| Name | Type | Price |\n|---|:-:|--:|\n| Luna | head | 10 |',
    'Luna head, 10',
  ],
  ['headings with a tick box', 'Done,Name,Price\nFALSE,WIGS\nTRUE,Bob,5\nTRUE,Ash,7', 'Bob wig, Ash wig, 12'],
  ['headings beside a formula', 'Name,Price,Code\nWIGS,,x-\nBob,5,x-B\nAsh,7,x-A', 'Bob wig, Ash wig, 12'],
  [
    'names that all begin with a bracket',
    '【现货】假发\n【预售】娃鞋',
    '【现货】假发 wig, 【预售】娃鞋 shoes, 0, columns',
  ],
  [
    'lines from a notes app',
    '- Big body - $1,200\n- Wig, blue $5.50',
    'Big body body, Wig, blue wig, 1205.5, columns',
  ],
  [
    'ditto marks',
    'Name\tType\tPrice\nBob\twig\t5\nAsh\t〃\tsame\nditto\t同上\t7',
    'Bob wig, Ash wig, Ash wig, 17',
  ],
  ['a shop’s titles', 'Item,Price\nMoon MSD doll wig blonde NEW,5', 'Moon MSD doll wig blonde NEW wig, 5'],
  ['a character’s link', 'Name,Type,OC\nBob,wig,Mei (https://example.com/Mei-1a2b)', 'Bob wig Mei, 0'],
  ['groups over the header', 'Details,,Values,\nName,Type,Price,Shipping\nLuna,head,10,2', 'Luna head, 12'],
])('%s', async (_, file, result) => expect(await told(file)).toBe(result));

test('a year over the rows is that of their dates', async () => {
  const { items, asked } = await preview('Item,Date\n2024\nBob wig,3/15\n2025\nAsh wig,1/20');
  expect([asked, items.map(({ purchase }) => purchase!.orderDate)]).toEqual([
    [],
    ['2024-03-15', '2025-01-20'],
  ]);
});

test('tabs may be characters, and those that hold no list are left out', async () => {
  const list = (name: string) => [
    ['Item', 'Price'],
    [name, 5],
  ];
  const file = workbook({
    Summary: [
      ['Name', 'Total'],
      ['Willow', 5],
    ],
    Willow: list('Wig'),
    Moss: list('Boots'),
    Cover: [['My dolls']],
  });
  expect(await told(file)).toBe('Wig wig, Boots shoes, 10, groups');
  expect(await told(file, { groups: 'characters' })).toBe('Wig wig Willow, Boots shoes Moss, 10');
  const { tabs, items } = await preview(file, { tabs: { Moss: false } });
  expect([tabs.map(({ isImported }) => isImported), items.length]).toEqual([[false, true, false, false], 1]);
});

test('every cell that holds something ends up in an item, or is listed as left out', () => {
  const header = fc.shuffledSubarray(
    [
      'Name',
      'Type',
      'Price',
      'Shop',
      'Status',
      'Date',
      'Deposit',
      'Paid',
      'Notes',
      'Odd',
      '',
      '',
      'Total',
      'Item',
      'Size',
    ],
    { minLength: 2 },
  );
  const plain = fc.constantFrom(
    '',
    '',
    '',
    'wig',
    'Heads',
    'Total',
    'Wishlist',
    'Summary',
    'yes',
    '25',
    '2026-03-14',
    'sold',
  );
  // Each of these becomes a word, or a number, that no other cell has.
  const traced = fc.constantFrom('word@', 'WORD@', '* word@', 'word@:', '@');
  const row = fc.oneof(
    { arbitrary: fc.array(fc.oneof(plain, traced), { maxLength: 16 }), weight: 6 },
    { arbitrary: header, weight: 1 },
  );
  fc.assert(
    fc.property(
      fc.array(row, { maxLength: 2 }),
      header,
      fc.array(row, { maxLength: 8 }),
      (above, top, below) => {
        const traces: string[] = [];
        const trace = () => traces[traces.push(String(700_001 + traces.length * 7)) - 1]!;
        const rows = [...above, top, ['Luna', 'x'], ...below].map((cells) =>
          cells.map((cell) => cell.replace('@', trace)),
        );
        const source = pastedSource(Papa.unparse(rows, { delimiter: '\t' }));
        const { items, leftOut, characters, columns } = previewOf(source, { answers: { groups: 'tags' } });
        const kept = JSON.stringify([
          items.map((item) => totalsOf([item])),
          items,
          leftOut,
          characters,
          columns.map((column) => column.header),
        ]);
        expect(traces.filter((each) => !kept.includes(each))).toEqual([]);
      },
    ),
    { seed: 7, numRuns: 500 },
  );
});
