import { strToU8, unzipSync, zipSync } from 'fflate';
import { totalsOf } from '@/domain/finance/figures';
import { statusOf } from '@/domain/items/status';
import { newItem } from '@/domain/records';
import type { Item } from '@/domain/types';
import { deleteItems, editItem, saveItem } from '@/journal/edits';
import type { Journal } from '@/journal/journal';
import { Cancelled } from '@/journal/progress';
import { undoablesOf, undoStored } from '@/journal/stored-undo';
import { openBackedUpDevice, plainFolder } from '@test/backups';
import { openDevice } from '@test/device';
import { expectLogged } from '@test/log';
import { backupOf, mergeFrom } from '@test/merging';
import { importInto, preview, sample, workbook } from '@test/spreadsheets';
import { NO_CHOICES } from './choices';
import { importPreview } from './write';

const HEADER = 'Name,Type,Shop,Price,Deposit,Status,OC';
const [WIG, HEAD] = ['Bob,wig,Fern,25,,Arrived,Luna', 'Willow,head,Lantern,300,100,Ordered,luna'];
const LIST = [HEADER, WIG, WIG, HEAD].join('\n');

const named = ({ snapshot }: Journal, name: string) => snapshot.items.find((item) => item.name === name)!;

async function counts({ snapshot }: Journal, content: string | Uint8Array) {
  const { added, changed, unchanged } = await preview(content, snapshot);
  return [added.length, changed.length, unchanged.length];
}

async function withList() {
  const device = await openDevice();
  await importInto(device.journal, LIST);
  return device;
}

test.each<[string, string | Uint8Array, number[]]>([
  ['as it was', LIST, [0, 0, 3]],
  [
    'as a workbook',
    workbook({ Sheet1: LIST.split('\n').map((line) => line.split(',').map((cell) => Number(cell) || cell)) }),
    [0, 0, 3],
  ],
  ['in another order', [HEADER, HEAD, WIG, WIG].join('\n'), [0, 0, 3]],
  ['with rows added', `${LIST}\n${WIG}\nBob,wig,Etsy,40,,Arrived,`, [2, 0, 3]],
  ['with a column added', `${HEADER},Maker\n${WIG},\n${WIG},\n${HEAD},Moon`, [0, 1, 2]],
  ['with fewer columns', 'Name,Type,Shop\nBob,wig,Fern\nWillow,head,Lantern', [0, 0, 2]],
  ['with only its prices', 'Name,Type,Price\nBob,wig,25\nWillow,head,300', [0, 0, 2]],
  ['with a price corrected', LIST.replace('300', '320'), [0, 1, 2]],
  ['as another thing of one name', `${HEADER}\nWillow,wig,Lantern,300,100,Ordered,`, [1, 0, 0]],
])('the list again, %s', async (_, content, newChangedAndUnchanged) =>
  expect(await counts((await withList()).journal, content)).toEqual(newChangedAndUnchanged),
);

describe('a row with a new name', () => {
  const DATED = 'Name,Type,Shop,Price,Date';
  const [AMBER, BOB, CURLS, LACE] = [
    'Amber,eyes,Fern,40,2026-03-01',
    'Bob,wig,Fern,25,2026-03-01',
    'Curls,wig,Fern,25,2026-03-01',
    'Lace,clothes,Fern,30,',
  ];
  const anew = (row: string) => `New ${row}`;

  test.each<[string, string[], number[]]>([
    ['is its item, changed', [anew(AMBER), BOB, CURLS, LACE], [0, 1, 3]],
    ['is new beside the row of the old name', [AMBER, anew(AMBER), BOB], [1, 0, 2]],
    ['is new where two items are alike', [AMBER, anew(BOB)], [1, 0, 1]],
    ['is new where two rows are alike', [anew(AMBER), anew(anew(AMBER)), BOB], [2, 0, 1]],
    ['is new where it says too little', [AMBER, anew(LACE)], [1, 0, 1]],
    ['is new where it says something else', [anew(AMBER).replace('40', '45'), BOB], [1, 0, 1]],
    ['is new in another list', [anew(AMBER)], [1, 0, 0]],
  ])('%s', async (_, rows, newChangedAndUnchanged) => {
    const { journal } = await openDevice();
    await importInto(journal, [DATED, AMBER, BOB, CURLS, LACE].join('\n'));
    const later = [DATED, ...rows].join('\n');
    expect(await counts(journal, later)).toEqual(newChangedAndUnchanged);
    await importInto(journal, later);
    expect(journal.snapshot.items).toHaveLength(4 + newChangedAndUnchanged[0]!);
    expect(await counts(journal, later)).toEqual([0, 0, rows.length]);
  });
});

test('an update brings what the row changed, and keeps what the collector changed', async () => {
  const { journal } = await withList();
  const { id } = named(journal, 'Willow');
  await editItem(journal, id, ({ purchase, ...item }) => {
    const [deposit, final] = purchase!.instalments;
    const instalments = [deposit!, { ...final!, paidAt: '2026-05-05' }];
    return {
      ...item,
      name: 'Willa',
      notes: 'Mine',
      tags: ['grail'],
      purchase: { ...purchase!, store: 'Lantern Co', instalments },
    };
  });
  expect(await counts(journal, LIST)).toEqual([0, 0, 3]);

  const later = `${HEADER},Tags,Notes\n${HEAD.replace('Ordered', 'Arrived')},boxed,Lovely`;
  await importInto(journal, later);
  expect(journal.snapshot.item(id)).toMatchObject({
    ...{ name: 'Willa', notes: 'Mine\nLovely', tags: expect.arrayContaining(['grail', 'boxed']) },
    purchase: { store: 'Lantern Co', deliveredAt: 'unknown', instalments: [{}, { paidAt: '2026-05-05' }] },
  });
  expect(await counts(journal, later)).toEqual([0, 0, 1]);
});

test('a row that names no payments erases none', async () => {
  const { journal } = await openDevice();
  await importInto(journal, 'Name,Price,Deposit,Deposit paid,Shipping\nMoss head,300,100,2026-01-05,20');
  await importInto(journal, 'Name,Price,Status\nMoss head,330,Arrived');
  const { totalPrice, instalments } = named(journal, 'Moss head').purchase!;
  expect([totalPrice, instalments.map(({ amount, paidAt }) => `${amount! / 100} ${paidAt}`)]).toEqual([
    350_00,
    ['100 2026-01-05', '200 unknown', '30 unknown', '20 unknown'],
  ]);
});

test('a wish is ordered, paid off and sold in the list', async () => {
  const { journal } = await openDevice();
  const steps = [];
  for (const cells of [
    '300,,Wishlist',
    '300,100,Ordered',
    '320,100,Paid in full',
    '320,,Arrived',
    '320,,Sold',
  ]) {
    await importInto(journal, `Name,Price,Deposit,Status\nMoss head,${cells}\nBob wig,,,Owned`);
    const { spent, paid } = totalsOf(journal.snapshot.items);
    steps.push(`${statusOf(named(journal, 'Moss head'))} ${paid / 100}/${spent / 100}`);
  }
  expect(steps).toEqual([
    'owned 0/0',
    'awaiting_payment 100/300',
    'awaiting_delivery 320/320',
    'owned 320/320',
    'sold 320/320',
  ]);
  expect(journal.snapshot.items).toHaveLength(2);
});

test('an item made by hand is updated only when that is chosen, and a deleted one comes anew', async () => {
  const { journal } = await withList();
  await saveItem(journal, newItem({ name: 'ASH', category: 'wig' }));
  await deleteItems(journal, [named(journal, 'Willow').id]);
  const file = `${LIST}\nAsh,wig,Fern,30,,,`;
  const { changed, added } = await importInto(journal, file);
  expect([added.length, named(journal, 'ASH').purchase, journal.snapshot.items.length]).toEqual([1, null, 5]);
  const { key } = changed[0]!.place;
  expect((await preview(file, { ...journal.snapshot, rows: { [key]: 'apart' } })).items).toHaveLength(1);
  await importInto(journal, file, { rows: { [key]: 'in' } });
  expect(named(journal, 'Ash').purchase!.totalPrice).toBe(30_00);
});

test('what version 1 imported is recognised, though it was renamed or the list has changed', async () => {
  const KEYS = ['1pd8sjk-ywde6f-1', 'o5upy2-gr7yb9-1', '18z16go-tf1bjx-1', '1eyjlmh-l3f34b-1'];
  const file = sample('plain.csv').toString();
  const items: Item[] = (await preview(file)).items.map((item, at) => ({
    ...item,
    id: `old${at}`,
    importKey: KEYS[at]!,
  }));
  items[0]!.name = 'Haru';
  const { added, changed, unchanged } = await preview(file.replace('24.50', '26.00'), { items });
  expect([
    added,
    changed.map(({ item, isChosen }) => [item.purchase!.totalPrice, isChosen]),
    unchanged.length,
  ]).toEqual([[], [[26_00, true]], 3]);
});

test('an import is written once, and can be undone after a restart', async () => {
  const device = await openDevice();
  const first = await preview(LIST);
  const write = () => importPreview(device.journal, first, { name: 'list.csv', choices: NO_CHOICES });
  await write();
  await write();
  await device.restart();
  const { journal } = device;
  const { items, characters } = journal.snapshot;
  expect(items.map(({ ocIds }) => ocIds)).toEqual(Array(3).fill([characters[0]!.id]));
  const undoables = undoablesOf(journal.snapshot, journal.now());
  await undoStored(journal, undoables.at(-1)!.key);
  expect(journal.snapshot).toMatchObject({ items: [], characters: [] });
});

test('one list imported on two devices merges to one of each item, with no question', async () => {
  const [phone, tablet] = [
    await openBackedUpDevice('Phone', null),
    await openBackedUpDevice('Tablet', plainFolder()),
  ];
  await importInto(phone.journal, LIST);
  await importInto(tablet.journal, [HEADER, HEAD, WIG, WIG].join('\n').replace('luna', 'Luna'));
  const before = totalsOf(phone.journal.snapshot.items);
  await mergeFrom(phone.journal, await backupOf(tablet));
  const { items, characters } = phone.journal.snapshot;
  expect([items.length, characters.length, totalsOf(items)]).toEqual([3, 1, before]);
});

test('a picture becomes a photo, and one that cannot be read is told of and offered again', async () => {
  expectLogged('converting a picture');
  const { journal } = await openDevice();
  // The phone's stand-in reads a picture's size from its text.
  const media = { 'xl/media/image1.png': strToU8('60x80'), 'xl/media/image2.png': strToU8('damaged') };
  const file = zipSync({ ...unzipSync(new Uint8Array(sample('tabs.xlsx'))), ...media });
  expect((await importInto(journal, file)).withoutPicture).toMatchObject([{ item: { name: 'Moss' } }]);
  const photoIds = journal.snapshot.items.flatMap((item) => item.photoIds);
  expect([photoIds.length, await journal.photos.list()]).toEqual([1, photoIds]);
  expect(await counts(journal, file)).toEqual([0, 1, 4]);
});

test('a cancelled import writes nothing', async () => {
  expectLogged('converting a picture');
  const { journal } = await openDevice();
  const controller = new AbortController();
  const control = { signal: controller.signal, onProgress: () => controller.abort() };
  const work = importPreview(journal, await preview(sample('tabs.xlsx')), {
    ...control,
    name: 'tabs.xlsx',
    choices: NO_CHOICES,
  });
  await expect(work).rejects.toBeInstanceOf(Cancelled);
  expect(journal.snapshot.items).toEqual([]);
});
