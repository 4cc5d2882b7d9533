import { format } from 'date-fns/format';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { momentOf } from '@/domain/days';
import { anyAmount, anyDay } from '@test/arbitraries';
import { expectLogged } from '@test/log';
import { open, preview, workbook } from '@test/spreadsheets';
import { readSheetAmount as readCell } from './amounts';
import { possibleOrders, readDay, type DayOrder } from './days';
import { openSource, pastedSource } from './source';

const readSheetAmount = (value: string | number, mark: 'thousands') =>
  readCell({ text: String(value), number: typeof value === 'number' ? value : undefined }, mark)?.cents ??
  null;

const SEEDED = { seed: 7, numRuns: 300 };

describe('dates', () => {
  const spellings: [string, DayOrder][] = [
    ...['dd/MM/yyyy', 'd.M.yy', 'd-M-yyyy HH:mm'].map((pattern): [string, DayOrder] => [pattern, 'dmy']),
    ...['M/d/yyyy', 'MM-dd-yy', 'M/d/yyyy h:mm:ss a'].map((pattern): [string, DayOrder] => [pattern, 'mdy']),
    ...[
      'yy/MM/dd',
      'yyyy.M.d',
      'yyyyMMdd',
      'yyyy年M月d日',
      'yy年M月d日',
      'd MMM yyyy',
      'dd-MMM-yy',
      'EEEE, MMMM do, yyyy',
    ].map((pattern): [string, DayOrder] => [pattern, 'ymd']),
  ];

  test('a column is read rightly, or asked about with the right order on offer', () => {
    fc.assert(
      fc.property(
        fc.array(anyDay, { minLength: 1, maxLength: 4 }),
        fc.constantFrom(...spellings),
        (days, [pattern, order]) => {
          const cells = days.map((day) => format(momentOf(day), pattern));
          const { orders } = possibleOrders(cells);
          if (orders.length > 1) expect(orders).toContain(order);
          expect(cells.map((cell) => readDay(cell, orders.length > 1 ? order : orders[0]!))).toEqual(days);
        },
      ),
      SEEDED,
    );
  });

  test.each(['46095', '令和8年3月14日', 'R8.3.14', '2026/3/14(土)', '２０２６年３月１４日', '14. März 2026'])(
    '%s',
    (cell) => expect(readDay(cell, 'mdy')).toBe('2026-03-14'),
  );

  test.each(['2026-02-30', '2026-03-00', 'March 2026', '2026', '3/14', '14 Mar', '1/3', 'soon'])(
    '%s is no day',
    (cell) => expect(readDay(cell, 'dmy')).toBeNull(),
  );

  test.each(['3月15日', '15-Mar', 'March 15th', '3/15'])('%s asks once for its year', async (day) => {
    const file = `Name,Price,Ordered,Arrived\nA wig,5,${day},\nB wig,5,20 Nov,${day}`;
    const daysIn = async (year: string) =>
      (await preview(file, { answers: { year } })).items.map(({ purchase }) => [
        purchase!.orderDate,
        purchase!.deliveredAt,
      ]);
    expect((await preview(file)).asked).toEqual(['year']);
    expect(await daysIn('2025')).toEqual([
      ['2025-03-15', 'unknown'],
      ['2025-11-20', '2026-03-15'],
    ]);
    expect(await daysIn('none')).toEqual([
      [null, 'unknown'],
      [null, 'unknown'],
    ]);
  });

  test('another column settles the order, and a column that contradicts itself is asked about', async () => {
    const settled = await preview('Name,Type,Ordered,Arrived\nA,wig,03/04/2026,25/04/2026');
    expect(settled).toMatchObject({ questions: [], items: [{ purchase: { orderDate: '2026-04-03' } }] });
    expect(possibleOrders(['13/04/2026', '04/13/2026', '03/04/2026']).orders).toEqual(['dmy', 'mdy']);
  });
});

describe('amounts', () => {
  test('any region’s spelling is read', () => {
    const region = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'zh-CN', 'pt-BR', 'sv-SE');
    fc.assert(
      fc.property(
        anyAmount,
        region,
        fc.constantFrom('USD', 'EUR', 'CNY', 'SEK'),
        (cents, locale, currency) => {
          const text = new Intl.NumberFormat(locale, { style: 'currency', currency }).format(cents / 100);
          expect([text, readSheetAmount(text, 'thousands')]).toEqual([text, cents]);
          expect(readSheetAmount(cents / 100, 'thousands')).toBe(cents);
        },
      ),
      SEEDED,
    );
  });

  test.each([
    ['1.2万', 12_000],
    ['1万2', 12_000],
    ['1万2千円', 12_000],
    ['1万2500', 12_500],
    ['$1k', 1000],
    ['2,5K €', 2500],
    ['1.5w', 15_000],
  ])('%s', (cell, amount) => expect(readSheetAmount(cell, 'thousands')).toBe(amount * 100));

  test.each([
    '12.3456',
    workbook({
      A: [
        ['Name', 'Price'],
        ['Bob wig', 12.345],
      ],
    }),
  ])('rounding is said', async (price) => {
    const result = await preview(typeof price === 'string' ? `Name,Price\nBob wig,${price}` : price);
    expect(result).toMatchObject({
      items: [{ purchase: { totalPrice: 12_35 } }],
      problems: [{ row: 2, kind: 'rounded' }],
    });
  });

  test('the yen sign as a Japanese Excel saves it', () =>
    expect(readSheetAmount('\\12,800', 'thousands')).toBe(12800_00));

  test.each(['-5', '(5.00)', '10-20', '2 x 30', '40 each', '12%', '1.2.3', '1000000000'])(
    '%s is unreadable',
    (cell) => expect(readSheetAmount(cell, 'thousands')).toBeNull(),
  );

  test.each([
    [['1.250', '14,99'], 0],
    [['12,800', '300'], 0],
    [['1.250', '300'], 1],
    [['1,250', '14,99'], 1],
  ])('%j raises %d questions', async (prices, count) => {
    const { questions } = await preview(
      ['Name;Type;Price', ...prices.map((price) => `A;wig;${price}`)].join('\n'),
    );
    expect(questions).toHaveLength(count);
  });
});

describe('refusals name the file', () => {
  beforeEach(() => expectLogged('reading a workbook'));

  const refusalOf = (content: string | Uint8Array) => preview(content).catch((error: Error) => error.message);
  const sheetOf = (xml: string, level: 0 | 9) =>
    zipSync(
      {
        ...unzipSync(workbook({ A: [] })),
        'xl/worksheets/sheet0.xml': strToU8(`<worksheet>${xml}</worksheet>`),
      },
      { level },
    );
  const huge = zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }, { level: 0 });
  // The size that the archive's directory declares for its one part.
  new DataView(huge.buffer).setUint32(Buffer.from(huge).indexOf('PK\x01\x02') + 24, 201 * 2 ** 20, true);

  test.each<[string, string | Uint8Array]>([
    ['is empty', '\n,,\n'],
    ['is not a spreadsheet', '%PDF-1.7'],
    ['is not a spreadsheet', '{"schemaVersion": 1}'],
    ['is not a spreadsheet', zipSync({ 'data.json': strToU8('{}') })],
    ['is not a spreadsheet', workbook({ Dolls: [['Name']] }).slice(0, 300)],
    ['has a password', new Uint8Array([0xd0, 0xcf, 0x11, 0xe0])],
    ['too large once it is unpacked', huge],
    ['more than 200 columns', 'a,'.repeat(201)],
    ['more than 100,000 rows', `Name\n${'a\n'.repeat(100_001)}`],
    ['more than 200 columns', `a${','.repeat(5_000_001)}a`],
    ['cells', `${`${','.repeat(99)}\n`.repeat(50_001)}a`],
    ['is empty', ','.repeat(5_000_001)],
    ['too large once it is unpacked', sheetOf(' '.repeat(12_000_000), 9)],
    ['too large once it is unpacked', sheetOf(' '.repeat(2_000_000), 0)],
    ['more than 200 columns', sheetOf('<row><c r="GS1"><v>1</v></c></row>', 0)],
    ['cells', sheetOf('<row><c r="A1"><v>1</v></c></row><mergeCell ref="A1:A9999999"/>', 0)],
    ['Row 2', 'Name,Price\n"Open,1\nNext,2'],
  ])('%s', async (words, content) => {
    const message = await refusalOf(content);
    expect(message).toContain(words);
    expect(message).toContain('list.csv');
  });

  test('a file that is too large is not read', async () => {
    const read = jest.fn(async (_: number, length: number) => new Uint8Array(length).fill(65));
    await expect(openSource({ name: 'big.csv', size: 51 * 2 ** 20, read })).rejects.toThrow(
      '“big.csv” is larger than 50 MB',
    );
    expect(read.mock.calls).toEqual([[0, 8]]);
  });
});

test('a workbook offers each sheet that holds anything', async () => {
  const { tables } = await open(workbook({ Dolls: [['Name']], Empty: [], Wigs: [['Name']] }));
  expect(tables.map(({ name }) => name)).toEqual(['Dolls', 'Wigs']);
});

test('what other programs write into a workbook', async () => {
  const cells = [
    '<x:c t="inlineStr"><x:is><x:r><x:t>&#127886; 桜</x:t></x:r><x:rPh><x:t>サクラ</x:t></x:rPh></x:is></x:c>',
    '<x:c t="str"><x:f>HYPERLINK("https://example.com/a","shop")</x:f><x:v>shop</x:v></x:c>',
    '<x:c t="str"><x:f>_xlfn.DISPIMG("ID_1",1)</x:f><x:v>=DISPIMG("ID_1",1)</x:v></x:c>',
  ];
  const parts = {
    'xl/worksheets/sheet0.xml': `<x:worksheet><x:row>${cells.join('')}</x:row></x:worksheet>`,
    'xl/cellimages.xml': '<images><cNvPr name="ID_1"/><a:blip r:embed="r1"/></images>',
    'xl/_rels/cellimages.xml.rels': '<list><Relationship Id="r1" Type="image" Target="media/a.png"/></list>',
    'xl/media/a.png': 'pixels',
  };
  const files = Object.entries(parts).map(([path, content]) => [path, strToU8(content)]);
  const { tables } = await open(zipSync({ ...unzipSync(workbook({ A: [] })), ...Object.fromEntries(files) }));
  const [name, link, picture] = tables[0]!.lines[0]!.cells;
  expect([name, link]).toEqual([{ text: '🎎 桜' }, { text: 'shop', link: 'https://example.com/a' }]);
  expect(Buffer.from(await picture!.pictures![0]!.read()).toString()).toBe('pixels');
});

test('pasted cells keep their quotation marks and commas', () => {
  const cellsOf = (text: string) =>
    pastedSource(text).tables[0]!.lines.map(({ cells }) => cells.map(({ text }) => text));
  expect(cellsOf('Name\tSize\n"Luna" head\t8"')[1]).toEqual(['"Luna" head', '8"']);
  expect(cellsOf('Wig, blue\nBoots\nDress')[0]).toEqual(['Wig, blue']);
});
