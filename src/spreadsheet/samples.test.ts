import { totalsOf } from '@/domain/finance/figures';
import { paymentStatusOf, statusOf } from '@/domain/items/status';
import { open, preview, previewOf, sample, workbook, type Previewed as Preview } from '@test/spreadsheets';
import { decodeSource } from './read/source';

const asked = (result: Preview) => result.asked;

test('a plain list needs no question', async () => {
  const { items, questions, problems } = await preview(sample('plain.csv'));
  expect([questions, problems]).toEqual([[], []]);
  expect(items.map((item) => `${statusOf(item)} ${paymentStatusOf(item.purchase!)}`)).toEqual(
    Array(4).fill('owned paid'),
  );
  expect(totalsOf(items)).toMatchObject({ spent: 1562_50, paid: 1562_50 });
  expect(items[0]).toMatchObject({ tags: ['limited', 'boxed'], notes: 'Faint seam line, left ear' });
});

test('a list from a German Excel', async () => {
  const result = await preview(sample('excel-germany.csv'), { currency: 'EUR' });
  expect(asked(result)).toEqual([]);
  expect(result.items.map(({ name, category, purchase }) => [name, category, purchase!.orderDate])).toEqual([
    ['Zoë head', 'head', '2026-03-14'],
    ['Lockenperücke', 'wig', '2026-04-02'],
    ['Glasaugen grün', 'eyeball', '2025-12-31'],
  ]);
  expect(totalsOf(result.items).spent).toBe(1302_99);
  expect(result.leftOut.map(({ row }) => row)).toEqual([1, 8]);
  expect(asked(await preview(sample('excel-germany.csv')))).toEqual(['currency:€']);
});

test('Chinese preorders', async () => {
  const source = await open(sample('china-preorders.csv'));
  const { items, questions } = previewOf(source, { currency: 'CNY' });
  expect(source.text).toMatchObject({ encoding: 'GB18030', sample: expect.stringContaining('名称') });
  expect(questions).toEqual([]);
  expect(totalsOf(items)).toMatchObject({ spent: 2045_00, outstanding: 480_00 });
  expect(items.map(statusOf)).toEqual(['awaiting_payment', 'owned', 'owned']);
  expect(items[0]!.purchase!.instalments).toMatchObject([
    { kind: 'deposit', amount: 200_00, paidAt: 'unknown' },
    { kind: 'final', amount: 480_00, dueDate: '2035-03-15', paidAt: null, remind: true },
  ]);
  expect(asked(previewOf(source))).toEqual(['currency:¥']);
  expect(decodeSource('list', source.text!.bytes, 'windows-1252').text!.sample).not.toContain('名称');
});

test('the export of a figure site', async () => {
  const file = sample('figure-site-export.csv');
  expect(asked(await preview(file))).toEqual(['price:price#0,price#1']);
  const result = await preview(file, {
    answers: { 'price:price#0,price#1': 'price#1' },
  });
  const [long, wish, ordered] = result.items;
  expect(asked(result)).toEqual([]);
  expect(result.items.map(({ category }) => category)).toEqual(['doll', 'doll', 'accessory']);
  expect(totalsOf(result.items).spent).toBe(193_23);
  expect(long!.name).toHaveLength(80);
  expect(long!.notes).toContain('Winter Festival Limited ver. (Moon Atelier)');
  expect(long!.notes).toContain('Price: 17000');
  expect(long!.purchase).toMatchObject({
    deliveredAt: '2024-09-27',
    instalments: [{ paidAt: '2024-08-26' }],
  });
  expect(wish).toMatchObject({ wish: { expectedPrice: null }, purchase: null });
  expect(statusOf(ordered!)).toBe('awaiting_delivery');
  expect(result.problems.map(({ kind }) => kind)).toEqual(['shortened']);
});

test('a checklist', async () => {
  const result = await preview(sample('checklist.csv'));
  expect(asked(result)).toEqual(['category:']);
  expect(result.items.map(({ name, wish }) => [name, Boolean(wish)])).toEqual([
    ['Autumn Walk', false],
    ['Ballet Lesson', true],
    ['Ballet Lesson', false],
    ['Autumn Walk', false],
  ]);
  expect(result.items[1]!.notes).toContain('saw one at the fair');
});

test('unclear dates', async () => {
  const file = sample('unclear-dates.tsv');
  expect(asked(await preview(file))).toEqual(['dates:dmy,mdy']);
  const { items, problems } = await preview(file, { answers: { 'dates:dmy,mdy': 'mdy' } });
  expect(items[0]!.purchase!.orderDate).toBe('2026-03-04');
  expect(items[1]!.name).toBe('=SUM(A1:A9)');
  expect(items[2]).toMatchObject({ notes: 'Cost: about 40', purchase: { totalPrice: null } });
  expect(problems).toMatchObject([{ row: 4, column: 'Cost', text: 'about 40', kind: 'amount' }]);
});

describe('the plain list, saved another way', () => {
  const plain = sample('plain.csv').toString();
  const essentials = ({ items }: Preview) =>
    items.map(({ name, category, tags, notes, purchase }) => [
      name,
      category,
      tags,
      notes,
      purchase!.store,
      purchase!.totalPrice,
      purchase!.orderDate,
    ]);
  const tabbed = plain.replace(/,(?! left)/g, '\t');
  const dated = (spelling: string) => plain.replace(/(\d\d(\d\d))-(\d\d)-(\d\d)/g, spelling);
  const cells = tabbed
    .replaceAll('"', '')
    .trim()
    .split('\n')
    .map((line) => line.split('\t'));
  const typed = cells.map((row, y) =>
    row.map((cell, x) => (y && x === 3 ? Number(cell) : y && x === 4 ? new Date(cell) : cell)),
  );

  test.each<[string, string | Uint8Array]>([
    ['tabs', tabbed],
    [
      'semicolons and decimal commas',
      cells.map((row) => row.map((cell) => `"${cell.replace(/\.(\d\d)$/, ',$1')}"`).join(';')).join('\n'),
    ],
    ['UTF-16', Buffer.from(`\ufeff${tabbed}`, 'utf16le')],
    ['a byte order mark and CRLF', `\ufeff${plain.replaceAll('\n', '\r\n')}`],
    ['CR', plain.replaceAll('\n', '\r')],
    ['spaces after the commas', plain.replace(/,(?! )/g, ', ')],
    ['a header in capitals', plain.replace(/.*/, (header) => header.toUpperCase())],
    [
      'titles, empty rows and a total',
      `sep=,\nMy dolls; 2026\n\n${plain.replaceAll('\n', '\n,,,\n')}Total:,,,1562.50`,
    ],
    ['the header repeated', plain.replace('Jade', `${plain.split('\n')[0]}\nJade`)],
    ['day first', dated('$4/$3/$1')],
    ['month first, short years', dated('$3/$4/$2')],
    ['times', dated('$1-$3-$4T00:00:00Z')],
    ['signs and thousands', plain.replace('1200.00', '"$1,200"').replace('24.50', '24.5 USD')],
    ['XLSX', workbook({ Dolls: typed })],
    ['XLSX in the 1904 system', workbook({ Dolls: typed }, true)],
    ['XLSX under a title', workbook({ Empty: [], Dolls: [['Dolls'], [], ...typed] })],
    ['XLSX of text', workbook({ Dolls: cells })],
  ])('%s', async (_, content) => {
    const result = await preview(content);
    expect([result.questions, result.problems]).toEqual([[], []]);
    expect(essentials(result)).toEqual(essentials(await preview(plain)));
  });

  test('with no header it asks about its matches', async () => {
    const result = await preview(plain.replace(/.*\n/, ''));
    expect(asked(result)).toEqual(['columns']);
    expect(totalsOf(result.items).spent).toBe(1562_50);
    expect(result.items[0]).toMatchObject({ name: 'Spring head', purchase: { orderDate: '2026-03-14' } });
  });
});
