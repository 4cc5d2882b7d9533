import Papa from 'papaparse';
import { totalsOf } from '@/domain/finance/figures';
import { isOverdue, nextDueDate } from '@/domain/items/status';
import { itemSchema } from '@/domain/schema/schemas';
import { open, preview, previewOf, sample, TODAY, type Previewed } from '@test/spreadsheets';

const figures = ({ items }: Previewed) => {
  const { spent, paid, outstanding } = totalsOf(items);
  return [spent / 100, paid / 100, outstanding / 100];
};
const kinds = ({ items }: Previewed) =>
  items.map(({ category, wish }) => (wish ? `${category} wish` : category));
const names = ({ items }: Previewed) => items.map(({ name }) => name.toLowerCase());
const purchases = ({ items }: Previewed) => items.map(({ purchase }) => purchase!);
const pictures = ({ added }: Previewed) =>
  added.map((entry) => entry.pictures.map(({ name }) => name).join());

// What each sample must give, the questions that it asks, and the journal's currency.
const SAMPLES: Record<string, [check: (result: Previewed) => void, asked?: string[], currency?: string]> = {
  'settled-rows.csv': [
    (result) => {
      expect(figures(result)).toEqual([1830, 1430, 400]);
      expect(result.items.filter((item) => isOverdue(item, TODAY))).toEqual([]);
    },
  ],
  'sections.csv': [
    (result) =>
      expect([kinds(result), figures(result)[0]]).toEqual([['head', 'head', 'wig', 'body wish'], 425]),
  ],
  'repeated-headers.csv': [
    (result) =>
      expect([figures(result), result.items.map(nextDueDate)]).toEqual([
        [340, 140, 200],
        ['2035-04-05', null],
      ]),
  ],
  'numbered-payments.csv': [
    (result) => {
      expect([figures(result), result.items.map(nextDueDate)]).toEqual([
        [680, 480, 200],
        ['2035-02-01', null],
      ]);
      expect(purchases(result)[1]!.cancelledAt).toBe('unknown');
    },
  ],
  'loose-headers.csv': [
    (result) => {
      expect([kinds(result), figures(result)[0]]).toEqual([['wig', 'accessory', 'doll'], 343.5]);
      expect(purchases(result).map(({ orderDate }) => orderDate)).toEqual([
        '2025-11-03',
        '2025-12-24',
        '2024-04-18',
      ]);
      const [wig] = result.items;
      expect(`${wig!.purchase!.store} ${wig!.details!.place} ${result.characters[0]!.name}`).toMatch(
        /^Fern Drawer 2 Willow$/i,
      );
      expect(result.items.map(({ ocIds }) => ocIds.length)).toEqual([1, 1, 0]);
    },
  ],
  'china-words.csv': [
    (result) =>
      expect([figures(result), result.items.map(nextDueDate)]).toEqual([
        [12_900, 12_300, 600],
        [null, '2035-08-01'],
      ]),
    [],
    'CNY',
  ],
  'side-table.csv': [(result) => expect([figures(result)[0], result.leftOut.length]).toEqual([75, 4])],
  'number-as-name.csv': [
    (result) => {
      expect(names(result)).toEqual(['poppy in the rain', 'coral at dusk']);
      expect(result.items[0]!.notes).toMatch(/XK-204/i);
    },
  ],
  'no-header.csv': [
    (result) => expect([figures(result)[0], names(result)[0]]).toEqual([52.4, 'velvet coat']),
    ['columns'],
  ],
  'tabs.xlsx': [
    (result) => {
      expect([kinds(result), figures(result)]).toEqual([
        ['head', 'head', 'wig', 'shoes', 'body wish'],
        [550, 240, 310],
      ]);
      expect(pictures(result)).toEqual(['image1.png', 'image2.png', '', '', '']);
      expect(result.items.slice(0, 2)).toMatchObject([
        { details: { scale: '1/3' }, purchase: { store: 'Lantern', instalments: [{ amount: 90_00 }, {}] } },
        { details: { scale: '1/4' }, purchase: { store: 'Lantern', instalments: [{ amount: 100_00 }, {}] } },
      ]);
    },
  ],
  'chart-tab.xlsx': [(result) => expect([result.items.length, figures(result)[0]]).toEqual([2, 140])],
  'merged-cells.xlsx': [
    (result) =>
      expect(purchases(result)).toMatchObject(
        Array(3).fill({ store: 'Thimble Shop', orderDate: '2025-04-02' }),
      ),
  ],
  'two-row-header.xlsx': [
    (result) =>
      expect(purchases(result).map(({ instalments }) => instalments)).toMatchObject([
        [
          { amount: 40_00, paidAt: '2026-11-02' },
          { amount: 110_00, dueDate: '2027-06-01', paidAt: null },
        ],
        [
          { amount: 100_00, paidAt: '2026-12-05' },
          { amount: 250_00, dueDate: '2027-07-01', paidAt: null },
        ],
      ]),
  ],
  'id-only-rows.xlsx': [
    (result) => expect(names(result)).toEqual(['50412', '50977', '61230', '61544']),
    ['category:'],
  ],
  'month-format.xlsx': [
    ({ items }) =>
      expect(items).toMatchObject([{ purchase: { orderDate: null }, notes: 'Order date: Jun-19' }]),
  ],
  'number-format.xlsx': [(result) => expect(purchases(result)[0]!.trackingNumber).toBe('007-0315')],
  'sizes-as-dates.xlsx': [
    ({ items }) => expect(items[0]!.details).toMatchObject({ scale: '1/3', wigSize: '8-9' }),
  ],
  'hyperlink.xlsx': [
    ({ items }) =>
      expect(items).toMatchObject(
        Array(2).fill({ wish: { link: expect.stringMatching(/^https:/) }, notes: '' }),
      ),
  ],
  'comments.xlsx': [({ items }) => expect(items[0]!.notes).toBe('hairline crack behind the left ear')],
  'pictures-in-cells.xlsx': [
    (result) =>
      expect([pictures(result), result.items.map(({ notes }) => notes)]).toEqual([
        ['image1.png', 'image2.png'],
        ['', ''],
      ]),
  ],
  'hidden-rows.xlsx': [(result) => expect([result.hiddenRows, figures(result)[0]]).toEqual([1, 290])],
  'resin-family.xlsx': [
    (result) => {
      expect(kinds(result).join()).toBe('doll,doll,doll,doll,wig,wig,eyeball,body wish,accessory wish');
      expect([figures(result), pictures(result).filter(Boolean).length]).toEqual([[1570.5, 1570.5, 0], 3]);
      expect(result.tabs.flatMap(({ name, isImported }) => (isImported ? [] : name))).toEqual([
        'Overview',
        'Lists',
      ]);
    },
  ],
  'layaways.xlsx': [
    (result) =>
      expect([figures(result), result.items.map(nextDueDate)]).toEqual([
        [916, 716, 200],
        ['2035-01-14', null, null, null, null],
      ]),
  ],
  'wa-quan.xlsx': [
    (result) =>
      expect([kinds(result), figures(result)]).toEqual([
        ['head', 'head', 'clothes', 'clothes'],
        [2812, 2212, 600],
      ]),
    ['year'],
    'CNY',
  ],
  'omukae.xlsx': [
    (result) =>
      expect([kinds(result), figures(result)[0]]).toEqual([
        ['doll', 'wig', 'eyeball', 'clothes', 'head'],
        94_160,
      ]),
    ['orders'],
    'JPY',
  ],
  'blythe-shelf.xlsx': [
    (result) => {
      expect([result.items.length, figures(result)[0]]).toEqual([7, 768.4]);
      // One price is merged over three rows.
      expect(result.orders).toMatchObject([{ order: { totalPrice: 45_00, lines: [{}, {}, {}] } }]);
    },
    ['category:'],
    'EUR',
  ],
  'uncached-formula.xlsx': [
    ({ problems }) =>
      expect(problems).toMatchObject([{ row: 2, column: 'Price', text: '=100+20', kind: 'formula' }]),
  ],
};

async function expectRight(name: string, content: string | Uint8Array) {
  const [check, asked = [], currency = 'USD'] = SAMPLES[name]!;
  const result = await preview(content, { currency });
  expect(result.asked).toEqual(asked);
  for (const item of result.items) itemSchema.validateSync(item, { strict: true });
  check(result);
}

test.each(Object.keys(SAMPLES))('%s', (name) => expectRight(name, sample(name)));

const dated = (spelling: string) => (cell: string) => cell.replace(/^(\d{4})-(\d\d)-(\d\d)/, spelling);
const same = (cell: string) => cell;

describe.each<[string, (cell: string) => string, string, BufferEncoding]>([
  ['with semicolons and decimal commas', (cell) => cell.replace(/^(\d+)\.(\d\d)$/, '$1,$2'), ';', 'utf8'],
  ['with tabs, in UTF-16', same, '\t', 'utf16le'],
  ['in capitals', (cell) => cell.toUpperCase(), ',', 'utf8'],
  ['in small letters', (cell) => cell.toLowerCase(), ',', 'utf8'],
  ['with Chinese dates', dated('$1年$2月$3日'), ',', 'utf8'],
  ['with dotted dates', dated('$1.$2.$3'), '|', 'utf8'],
])('saved %s', (_, respell, delimiter, encoding) =>
  test.each(Object.keys(SAMPLES).filter((name) => name.endsWith('.csv')))('%s', async (name) => {
    const [table] = (await open(sample(name))).tables;
    const rows = table!.lines.map(({ cells, width }) =>
      Array.from({ length: width! }, (_, at) => respell(cells[at]?.text ?? '')),
    );
    await expectRight(name, Buffer.from(`\ufeff${Papa.unparse(rows, { delimiter })}`, encoding));
  }),
);

test('a hidden row can be left out, and any row left out or brought back', async () => {
  const source = await open(sample('hidden-rows.xlsx'));
  const without = previewOf(source, { withHiddenRows: false });
  expect([figures(without)[0], without.leftOut]).toMatchObject([140, [{ row: 3, reason: 'hidden' }]]);
  const rows = { [without.leftOut[0]!.key]: 'in', [without.added[0]!.place.key]: 'out' } as const;
  const chosen = previewOf(source, { withHiddenRows: false, rows });
  expect([figures(chosen)[0], chosen.leftOut]).toMatchObject([170, [{ row: 2, reason: 'chosen' }]]);
});
