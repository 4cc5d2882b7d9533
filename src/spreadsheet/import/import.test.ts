import fc from 'fast-check';
import Papa from 'papaparse';
import { totalsOf } from '@/domain/finance/figures';
import { statusOf } from '@/domain/items/status';
import { KINDS } from '@/domain/kinds';
import { itemSchema, schemaFor } from '@/domain/schema/schemas';
import { preview, previewOf, workbook } from '@test/spreadsheets';
import { pastedSource } from '../read/source';
import { HEADERS } from '../words/headers';

// The columns and their cells, then the status and the amounts spent, paid and outstanding.
test.each<[string, string, string, number, number, number]>([
  ['Price', '300', 'owned', 300, 300, 0],
  ['Price,Shipping', '300,20', 'owned', 320, 320, 0],
  ['Price,Shipping', '300,incl.', 'owned', 300, 300, 0],
  ['Price,Shipping,Total', '300,20,320', 'owned', 320, 320, 0],
  ['Price,Shipping,Shipping due', '300,20,2027-05-01', 'awaiting_payment', 320, 300, 20],
  ['Cost (incl. shipping),Shipping', '320,20', 'owned', 320, 320, 0],
  ['Price,Price (sold)', '300,350', 'sold', 300, 300, 0],
  ['Price,Paid?,Arrived?', '300,Y,N', 'awaiting_delivery', 300, 300, 0],
  ['Price,Deposit', '300,100', 'awaiting_payment', 300, 100, 200],
  ['Price,Deposit,Final due', '300,100,2027-05-01', 'awaiting_payment', 300, 100, 200],
  ['Deposit,Final', '100,200', 'awaiting_payment', 300, 100, 200],
  ['Deposit,Final,Status', '100,200,Arrived', 'owned', 300, 300, 0],
  ['Deposit,Final,Final paid,Arrived', '100,200,yes,no', 'awaiting_delivery', 300, 300, 0],
  ['总价,定金,尾款,邮费,状态', '300,100,200,20,已到家', 'owned', 320, 320, 0],
  ['Price,Paid', '300,120', 'awaiting_payment', 300, 120, 180],
  ['Price,Paid', '300,300', 'owned', 300, 300, 0],
  ['Price,Paid', '300,Yes', 'owned', 300, 300, 0],
  ['Price,Paid', '300,No', 'awaiting_delivery', 300, 0, 0],
  ['Paid', '300', 'owned', 300, 300, 0],
  ['Price,Balance', '300,180', 'awaiting_payment', 300, 120, 180],
  ['Price,Paid,Due date', '300,120,2027-05-01', 'awaiting_payment', 300, 120, 180],
  ['Price,Deposit,Final,Amount paid', '300,100,200,300', 'owned', 300, 300, 0],
  ['Price,Status', '300,Pre-order', 'awaiting_delivery', 300, 0, 0],
  ['価格,状況', '300,発送済み', 'awaiting_delivery', 300, 300, 0],
  ['Price,Delivery date', '300,2027-06-01', 'awaiting_delivery', 300, 0, 0],
  ['Price,Sold for', '300,350', 'sold', 300, 300, 0],
  ['Price,Sold,Sale price', '300,No,350', 'owned', 300, 300, 0],
  ['Price,Face-up artist,Face-up fee', '300,Kiki,60', 'owned', 360, 360, 0],
  ['Price,Face-up artist,Expected back', '300,Kiki,2027-05-01', 'at_makeup', 300, 300, 0],
  ['Price,Deposit,Final due,Status', '300,100,2025-01-01,Arrived', 'owned', 300, 300, 0],
  ['Price,Deposit,Balance,Arrived', '300,100,200,2026-01-05', 'owned', 300, 300, 0],
  ['Deposit,Balance', '100,200', 'awaiting_payment', 300, 100, 200],
  ['Price,Deposit,Balance,Shipping', '300,100,200,20', 'awaiting_payment', 320, 100, 220],
  ['Price,Deposit,Final,Final paid,Status', '300,100,200,no,Arrived', 'awaiting_payment', 300, 100, 200],
  ['Price,Shipping,Status', '300,TBD,Paid in full', 'awaiting_payment', 300, 300, 0],
  ['Price,Status', '300,Paid', 'owned', 300, 300, 0],
  ['Price,Deposit', '300,30%', 'awaiting_payment', 300, 90, 210],
  ['Price,Deposit %', '300,30', 'awaiting_payment', 300, 90, 210],
  ['Price,Tax', '200,10%', 'owned', 220, 220, 0],
  ['Price,Deposit', '1.2k,1k', 'awaiting_payment', 1200, 1000, 200],
  ['Total,Payment 1,Payment 2,Payment 3', '300,100,100,100', 'owned', 300, 300, 0],
  [
    'Total,1st payment,Date,2nd payment,Date',
    '300,100,2027-01-05,200,2027-06-05',
    'awaiting_payment',
    300,
    100,
    200,
  ],
  ['总价,第一期,第二期', '900,300,300', 'awaiting_payment', 900, 600, 300],
  ['Price,Deposit,Status', '300,100,Cancelled', 'cancelled', 100, 100, 0],
  ['Price,Deposit,Status,Refund', '300,100,Cancelled,60', 'cancelled', 40, 40, 0],
  ['Price,Deposit,Status', '300,100,Refunded', 'cancelled', 0, 0, 0],
  ['Price,Deposit,Shipped,Arrived', '300,100,2027-03-01,no', 'awaiting_delivery', 300, 300, 0],
  ['Price,Deposit,Paid,Status', '300,100,200,Layaway', 'awaiting_payment', 300, 200, 100],
  ['Price,Refund', '300,25', 'owned', 275, 275, 0],
  ['Price,Status', '300,At makeup', 'at_makeup', 300, 300, 0],
  ['价格,状态,妆师', '300,送妆中,Kiki', 'at_makeup', 300, 300, 0],
])('%s: %s', async (header, cells, status, ...amounts) => {
  const { items, questions, problems } = await preview(`Name,Category,${header}\nLuna,head,${cells}`);
  const { spent, paid, outstanding } = totalsOf(items);
  expect([questions, problems]).toEqual([[], []]);
  const shown = items[0]!.purchase!.cancelledAt ? 'cancelled' : statusOf(items[0]!);
  expect([shown, spent / 100, paid / 100, outstanding / 100]).toEqual([status, ...amounts]);
});

test('heading rows give the category, and totals are no items', async () => {
  const { items, leftOut, questions } = await preview(
    'Item,Cost\nHeads\nTotal Eclipse,10\nHeads total,10\nWigs\nBob,5\n合计,15\n,15',
  );
  expect(items.map(({ name, category }) => `${name}: ${category}`)).toEqual([
    'Total Eclipse: head',
    'Bob: wig',
  ]);
  expect([leftOut.length, questions]).toEqual([5, []]);
});

test('a foreign price can stay a memo, with the payments beside it', async () => {
  const file = 'Name,Type,Price,Deposit\nA,wig,"KRW 650,000",200000\nB,wig,$20,';
  const { items } = await preview(file, { answers: { 'currency:KRW': 'memo' } });
  expect(items[0]).toMatchObject({ purchase: { totalPrice: null, foreignPrice: 'KRW 650,000' } });
  expect(totalsOf(items)).toMatchObject({ spent: 20_00, paid: 20_00 });
});

describe('a foreign price', () => {
  const answers = { 'currency:¥': 'CNY', 'rate:CNY': '0.14' };
  const rowOf = (header: string, cells: string) => `Name,Type,${header}\nLuna,head,${cells}`;

  test('waits for its rate', async () =>
    expect((await preview(rowOf('Price', '¥1000'), { answers: { 'currency:¥': 'CNY' } })).asked).toEqual([
      'currency:¥',
    ]));

  test.each([
    ['Price', '¥1000', { foreignTotal: 1000_00, totalPrice: 140_00, rate: '0.14' }],
    [
      'Price (¥),Deposit',
      '1000,30%',
      { instalments: [{ foreignAmount: 300_00, amount: 42_00 }, { amount: 98_00 }] },
    ],
    ['Price,Shipping', '¥1000,$12.34', { foreignTotal: 1000_00, totalPrice: 152_34 }],
    ['Price,Shipping', '$100,¥50', { foreignCurrency: '', totalPrice: 107_00 }],
    [
      'Price,Amount paid',
      '¥1000,$143.20',
      { foreignPrice: '¥1000', totalPrice: 143_20, deliveredAt: 'unknown' },
    ],
  ])('%s: %s', async (header, cells, purchase) => {
    const { items, asked, problems } = await preview(rowOf(header, cells), { answers });
    expect([itemSchema.validateSync(items[0]), asked, problems]).toMatchObject([{ purchase }, [], []]);
  });

  test('of a wish is converted', async () =>
    expect((await preview(rowOf('Price,Status', '¥1000,Wish'), { answers })).items).toMatchObject([
      { wish: { expectedPrice: 140_00 }, notes: 'Price: ¥1000' },
    ]));
});

test('each fee keeps its header as its label', async () => {
  const { items } = await preview(
    'Name,Price,Customs,Agent fee,Domestic shipping,International shipping\nLuna head,100,9,5,2,20',
  );
  expect(items[0]!.purchase).toMatchObject({
    totalPrice: 136_00,
    instalments: [{}, {}, {}, { label: 'Customs' }, { label: 'Agent fee' }],
  });
});

test('matches can be changed, and unknown statuses are the collector’s to explain', async () => {
  const file = 'Name,Type,Status,Wo,Secret\nA,wig,Lent,Etsy,x1\nB,wig,Gone,Etsy,x2';
  const answers = { status: 'owned', 'status:status:gone': 'leftOut' };
  const { items } = await preview(file, {
    answers,
    targets: { 'wo#0': 'purchase.store', 'secret#0': 'drop' },
  });
  expect(items).toMatchObject([{ name: 'A', notes: 'Status: Lent', purchase: { store: 'Etsy' } }]);
});

test('whatever a sheet holds, its items are valid and its words are kept', () => {
  const anyCell = fc.oneof(
    fc.constantFrom(
      '',
      '',
      '0',
      '25.50',
      '999999999.99',
      '-3',
      'yes',
      'no',
      '?',
      'Sold',
      'Wished',
      'Ordered',
      'Paid',
      'wig',
    ),
    fc.constantFrom('2026-03-14', '2025-01-02', '2035-01-01', '2026-03', '€5', 'odd words', '🎎'.repeat(501)),
    fc.string({ unit: 'binary', maxLength: 4 }).filter((text) => !text.includes('\0')),
  );
  const anyColumns = fc.shuffledSubarray(
    HEADERS.meanings.slice(1).filter((key) => key !== 'orderId'),
    { minLength: 3, maxLength: 30 },
  );
  const anySheet = anyColumns.chain((keys) =>
    fc.tuple(fc.constant(keys), fc.array(anyCell, { minLength: keys.length, maxLength: keys.length })),
  );
  fc.assert(
    fc.property(anySheet, ([keys, cells]) => {
      const rows = [
        ['Name', ...keys.map((key) => HEADERS.wordFor(key))],
        ['Luna', ...cells],
      ];
      const { items, characters } = previewOf(pastedSource(Papa.unparse(rows)), {
        answers: { 'currency:€': 'EUR', 'rate:EUR': '1.1' },
      });
      expect(items).toHaveLength(1);
      expect(itemSchema.validateSync(items[0])).toEqual(items[0]);
      for (const character of characters) schemaFor(KINDS.characters).validateSync(character);
      const words = cells.filter(
        (cell, index) => cell === 'odd words' && !['journalId', 'currency'].includes(keys[index]!),
      );
      expect(JSON.stringify([items, characters]).split('odd words').length).toBeGreaterThan(words.length);
    }),
    { seed: 7, numRuns: 500 },
  );
});

describe('what only the face of an XLSX cell shows', () => {
  const priced = (price: Parameters<typeof workbook>[0][string][0][0]) =>
    preview(
      workbook({
        Dolls: [
          ['Name', 'Category', 'Price'],
          ['Luna', 'head', price],
        ],
      }),
    );

  test.each([
    ['#,##0.00\\ [$€-407];[Red]\\-#,##0.00\\ [$€-407]', ['currency:€']],
    ['"¥"#,##0;"¥"\\-#,##0', ['currency:¥']],
    ['[$KRW]\\ #,##0', ['currency:KRW']],
    ['_("$"* #,##0.00_)', []],
    ['#,##0.00\\ _€', []],
    ['[$-407]0.00', []],
  ])('the format %s asks %j', async (format, asked) => {
    const { questions, items, problems } = await priced({ amount: 1200, format });
    expect([questions.map(({ id }) => id), items[0]!.purchase!.totalPrice, problems]).toEqual([
      asked,
      1200_00,
      [],
    ]);
  });

  test.each([
    ['0.00', 1200_51],
    ['#,##0', 1201_00],
  ])('an amount is rounded as the format %s shows it, and that is said', async (format, totalPrice) =>
    expect(await priced({ amount: 1200.505, format })).toMatchObject({
      items: [{ purchase: { totalPrice } }],
      problems: [{ kind: 'rounded' }],
    }),
  );

  test('an error is listed, and kept in the notes', async () => {
    expect(await priced({ error: '#DIV/0!' })).toMatchObject({
      problems: [{ row: 2, column: 'Price', text: '#DIV/0!' }],
      items: [{ notes: 'Price: #DIV/0!' }],
    });
  });
});

const asked = async (text: string) => (await preview(text)).questions.map(({ id }) => id);

describe('a row with more cells than the header', () => {
  const HEADER = 'Name,Category,Price,Store\n';

  test.each([
    ['Luna,head,1,200.50,Moon', ['shifted']],
    ['Luna,head,1,200.50,\nBob,wig,5,Moon', ['shifted']],
    ['Luna,head,"1,200.50",Moon\nBob,wig', []],
    ['Luna,head,300,Moon,\nBob,wig,5,Moon,', []],
  ])('%j asks %j', async (rows, questions) => expect(await asked(HEADER + rows)).toEqual(questions));

  test('can keep its cells in the notes, and so gets no wrong price', async () => {
    const { items } = await preview(`${HEADER}Luna,head,1,200.50,Moon\nBob,wig,5,Moon`, {
      answers: { shifted: 'notes' },
    });
    expect(items).toMatchObject([
      { name: 'Luna', category: 'head', purchase: null, notes: '1\n200.50\nMoon' },
      { name: 'Bob', purchase: { totalPrice: 5_00 } },
    ]);
  });
});

describe('a quantity', () => {
  test.each([
    ['Qty,Price', '3,10', ['quantity']],
    ['数量,单价', '３个,10', ['quantity']],
    ['Qty,Price', '1,10', []],
    ['Qty,Price,Total', '3,10,30', []],
  ])('%s of %s asks %j', async (header, cells, questions) =>
    expect(await asked(`Name,Category,${header}\nJade,eyes,${cells}`)).toEqual(questions),
  );

  test.each([
    ['each', '10', 30_00],
    ['all', '10', 10_00],
    ['each', '999999999', null],
  ])('with the price for %s at %s gives a total of %s', async (quantity, price, totalPrice) => {
    const { items } = await preview(`Name,Category,Qty,Price\nJade,eyes,3,${price}`, {
      answers: { quantity },
    });
    expect(items).toMatchObject([{ purchase: { totalPrice }, notes: expect.stringContaining('Qty: 3') }]);
  });
});
