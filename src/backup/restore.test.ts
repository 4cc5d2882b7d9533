import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync, type Zippable } from 'fflate';
import { anyCharacter, anyItem } from '@test/arbitraries';
import { fileOf, openBackedUpDevice, restoreFrom, serviceOf } from '@test/backups';
import { purgeOnTwoDays } from '@test/device';
import { expectLogged } from '@test/log';
import { backupOf } from '@test/merging';
import { compareLineages } from '@/domain/merge/lineage';
import { newCharacter, newInstalment, newItem, newMakeupSession, newPurchase } from '@/domain/records';
import { Refusal } from '@/domain/refusal';
import { byId } from '@/journal/change';
import { DEVICE_ID } from '@/journal/device-state';
import { deleteItems, saveItem } from '@/journal/edits';
import type { Journal } from '@/journal/journal';
import { purgeExpired, purgeRecords } from '@/journal/purge';
import { copyPhotos } from './copy-photos';
import { openBackup } from './format/open-backup';
import { countRemovedByUndo, undoablesOf, undoStored } from '@/journal/stored-undo';
import { readLineages } from '@/storage/lineages';

// A phone has none of these, so the archive code must do without.
beforeAll(() => {
  const lacking = () => {
    throw new Error('Not on a phone');
  };
  Object.assign(globalThis, {
    Blob: lacking,
    CompressionStream: undefined,
    DecompressionStream: undefined,
    Worker: undefined,
  });
});

const PHOTOS = ['front', 'before', 'after', 'portrait'];
const jpegOf = (id: string) => strToU8(`jpeg of ${id} `.repeat(50)) as Uint8Array<ArrayBuffer>;
const namesIn = (journal: Journal) => journal.snapshot.items.map((item) => item.name).sort();

const ren = newCharacter({ name: 'Ren', photoIds: ['portrait'] });
const head = newItem({
  name: 'Head',
  photoIds: ['front'],
  ocIds: [ren.id],
  purchase: newPurchase({
    totalPrice: 300_00,
    instalments: [newInstalment('deposit', { amount: 100_50, paidAt: 'unknown' })],
  }),
  makeup: [newMakeupSession({ beforePhotoIds: ['before'], afterPhotoIds: ['after'] })],
});

async function collector() {
  const device = await openBackedUpDevice('iPad', null);
  await device.photos.write(new Map(PHOTOS.map((id) => [id, jpegOf(id)])));
  await device.journal.write({ items: byId([head]), characters: byId([ren]) });
  const file = await backupOf(device);
  const zip = new Uint8Array(readFileSync(file.source as string));
  return { device, journal: device.journal, file, zip, entries: unzipSync(zip) };
}

const restoreBytes = async (journal: Journal, content: string | Uint8Array) =>
  restoreFrom(journal, await fileOf(content));

it('acceptance check 12: everything returns, each photo byte for byte', async () => {
  const { device, journal } = await collector();
  const backup = await device.backups().backUpNow();
  await deleteItems(journal, [head.id]);
  await journal.write({ characters: new Map([[ren.id, null]]) });
  await purgeRecords(journal, [head.id]);
  await device.restart();
  await purgeExpired(device.journal);
  expect(await device.photos.list()).toEqual([]);

  await restoreFrom(device.journal, backup!.id);
  await device.restart();
  expect(device.journal.snapshot).toMatchObject({ items: [head], characters: [ren] });
  for (const id of PHOTOS) expect(await device.photos.read(id)).toEqual(jpegOf(id));
});

it('gives back any journal unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyItem), fc.array(anyCharacter), async (items, characters) => {
      const [from, to] = [
        await openBackedUpDevice('a', null, { currency: 'JPY' }),
        await openBackedUpDevice('b', null),
      ];
      await from.journal.write({
        items: byId(items),
        characters: byId(characters),
        settings: { leadDays: 7 },
      });
      const deviceId = to.journal.snapshot.device(DEVICE_ID);
      await restoreFrom(to.journal, await backupOf(from));
      await to.restart();
      const { settings } = from.journal.snapshot;
      expect([
        to.journal.snapshot.items,
        to.journal.snapshot.characters,
        to.journal.snapshot.settings,
      ]).toEqual([items, characters, settings]);
      expect(await readLineages(to.journal.database)).toEqual(await readLineages(from.journal.database));
      expect(to.journal.snapshot.device(DEVICE_ID)).toBe(deviceId);
    }),
    { seed: 3, numRuns: 20 },
  );
});

it('a light backup, put together from pieces, reads as the same records in any unzipper, also after an edit', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyItem, { minLength: 1 }), async (some) => {
      const [from, to] = [await openBackedUpDevice('a', null), await openBackedUpDevice('b', null)];
      const many = Array.from({ length: 300 }, (_, index) => newItem({ name: `ウィッグ ${index}` }));
      for (const items of [[...many, ...some], [{ ...some[0]!, name: 'Edited' }]]) {
        await from.journal.write({ items: byId(items) });
        await from.backups().keepUp('change');
      }
      const file = await from.ownFolder.open(
        `${from.backups().state.getState().listing!.backups[0]!.id}.zip`,
      );
      expect(
        JSON.parse(strFromU8(unzipSync(await file.read(0, file.size))['data.json']!)).items,
      ).toHaveLength(300 + some.length);
      await restoreFrom(to.journal, file);
      expect(to.journal.snapshot.items).toEqual(from.journal.snapshot.items);
    }),
    { seed: 3, numRuns: 5 },
  );
});

it('writes the documented layout, with photos uncompressed', async () => {
  const { zip, entries } = await collector();
  expect(Object.keys(entries).sort()).toEqual(
    ['data.json', ...PHOTOS.map((id) => `photos/${id}.jpg`)].sort(),
  );
  expect(Buffer.from(zip).includes(Buffer.from(jpegOf('front')))).toBe(true);
  expect(JSON.parse(strFromU8(entries['data.json']!))).toMatchObject({
    schemaVersion: 2,
    record: { deviceName: 'iPad', itemCount: 1 },
    purchases: [{ itemId: head.id, totalPrice: '300.00', currency: 'USD', paymentStatus: 'deposit_paid' }],
    instalments: [{ amount: '100.50' }],
    photos: expect.arrayContaining([expect.objectContaining({ localPath: 'photos/front.jpg' })]),
  });
});

it('takes a backup that was unzipped and zipped again on a Mac', async () => {
  const { entries } = await collector();
  const rezipped = zipSync(
    {
      'My backup': { ...entries, '.DS_Store': strToU8('x') },
      '__MACOSX/My backup/._data.json': strToU8('x'),
    },
    { level: 6 },
  );
  const { journal, photos } = await openBackedUpDevice('Laptop', null);
  expect((await restoreBytes(journal, rezipped)).missing).toBe(0);
  expect([journal.snapshot.items, await photos.read('after')]).toEqual([[head], jpegOf('after')]);
});

it('restores an exported JSON with the photos that are here', async () => {
  const { device, journal } = await collector();
  const json = (await device.backups().exportJson())!;
  await saveItem(journal, { ...head, name: 'Renamed' });
  expect((await restoreBytes(journal, json)).missing).toBe(0);
  expect(journal.snapshot.items).toEqual([head]);
});

it('mends an item that a merge in version 1 left both wished for and purchased', async () => {
  const data = JSON.parse(strFromU8((await collector()).entries['data.json']!));
  const wishes = [{ itemId: head.id, link: 'https://example.com/head' }];
  const { journal } = await openBackedUpDevice('Phone', null);
  await restoreBytes(journal, JSON.stringify({ ...data, wishes, schemaVersion: 1 }));
  expect(journal.snapshot.items).toMatchObject([
    { wish: null, notes: wishes[0]!.link, purchase: { totalPrice: 300_00 } },
  ]);
});

it("restores a file that has only the specification's fields", async () => {
  const at = '2025-03-02T10:00:00Z';
  const data = {
    schemaVersion: 1,
    record: { id: '7f3c', createdAt: at, deviceName: 'iPad', itemCount: 1, sizeBytes: 1, schemaVersion: 1 },
    settings: { currency: 'EUR', viewMode: 'list', sortKey: 'updatedAt', lastBackupAt: at },
    items: [
      {
        id: 'a',
        name: 'Body',
        category: 'body',
        photoIds: [],
        tags: [],
        notes: '',
        ocIds: [],
        createdAt: at,
        updatedAt: at,
        deletedAt: null,
      },
    ],
    purchases: [
      {
        itemId: 'a',
        store: 'Moon',
        totalPrice: '520.00',
        currency: 'EUR',
        orderDate: '2019-06-15',
        expectedDelivery: null,
        deliveredAt: null,
        paymentStatus: 'paid',
      },
    ],
    ...{ instalments: [], makeupSessions: [], sales: [], creations: [], ocs: [], photos: [] },
  };
  const { journal } = await openBackedUpDevice('Phone', null);
  await restoreBytes(journal, `\ufeff${JSON.stringify(data, null, 2)}`);
  expect(journal.snapshot.item('a')?.purchase).toMatchObject({ totalPrice: 520_00, manualStatus: 'paid' });
  expect(journal.snapshot.settings).toMatchObject({ currency: 'EUR', viewMode: 'list', sortKey: 'updated' });
});

describe('a bad file', () => {
  beforeEach(() => expectLogged('listing a backup’s files', 'parsing a backup', 'reading from a backup'));

  type Data = Record<string, Record<string, unknown>[]>;
  type Made = Awaited<ReturnType<typeof collector>>;
  const edited =
    (edit: (data: Data) => unknown) =>
    ({ entries }: Made) => {
      const data = JSON.parse(strFromU8(entries['data.json']!));
      edit(data);
      return zipSync({ ...entries, 'data.json': strToU8(JSON.stringify(data)) });
    };
  const withEntries =
    (more: Zippable) =>
    ({ entries }: Made) =>
      zipSync({ ...entries, ...more });

  it.each<[string, (made: Made) => string | Uint8Array]>([
    [
      'Update the app to restore this backup',
      edited((data) => Object.assign(data, { schemaVersion: 3, items: 'changed' })),
    ],
    ['cut off or damaged', ({ zip }) => zip.slice(0, zip.length - 300)],
    [
      'its data.json cannot be read',
      ({ zip }) =>
        zip.map((byte, index) => (index === Buffer.from(zip).indexOf('schemaVersion') ? byte ^ 1 : byte)),
    ],
    [
      'its data.json cannot be read',
      ({ entries }) => {
        // Deflated, whole, and with another checksum in the list of files.
        const zip = Buffer.from(zipSync({ 'data.json': entries['data.json']! }));
        zip[zip.lastIndexOf('PK\x01\x02') + 16]! ^= 1;
        return new Uint8Array(zip);
      },
    ],
    ['it has no data.json', () => zipSync({ 'photos/a.jpg': jpegOf('a') })],
    ['not a Doll Journal backup', () => 'Name,Price'],
    ['not a Doll Journal backup', () => ''],
    ['cut off or are not JSON', () => '{"schemaVersion":1,"ite'],
    ['“photos/../../x.jpg”, which is outside', withEntries({ 'photos/../../x.jpg': jpegOf('x') })],
    ['“notes.txt”, which is outside', withEntries({ 'notes.txt': jpegOf('x') })],
    [
      'row 1 of “instalments” is not valid. (amount',
      edited((data) => (data.instalments![0]!.amount = '1.005')),
    ],
    ['row 1 of “items” is not valid. (category', edited((data) => delete data.items![0]!.category)],
    [
      'row 1 of “items” is not valid. (photoIds',
      edited((data) => (data.items![0]!.photoIds = ['../journal'])),
    ],
    ['row 1 of “items” is not valid. (name', edited((data) => (data.items![0]!.name = ''))],
    ['row 1 of “instalments” is not valid. (id', edited((data) => delete data.instalments![0]!.id)],
    ['row 1 of “items” is not valid. (tags', edited((data) => (data.items![0]!.tags = '[]'))],
    [
      'It cannot return before it was sent',
      edited((data) =>
        Object.assign(data.makeupSessions![0]!, { sentAt: '2027-01-02', returnedAt: '2027-01-01' }),
      ),
    ],
    [
      'row 2 of “items” is not valid. It stands there twice',
      edited((data) => data.items!.push(data.items![0]!)),
    ],
    ['row 1 of “instalments” is not valid. It belongs to nothing', edited((data) => data.purchases!.pop())],
    ['its “sales” is missing', edited((data) => delete data.sales)],
  ])('gets “%s” and changes nothing', async (message, spoil) => {
    const content = spoil(await collector());
    const { journal, photos } = await openBackedUpDevice('Phone', null);
    await saveItem(journal, newItem({ name: 'Mine' }));
    const error = await restoreBytes(journal, content).catch((refusal) => refusal);
    expect([error instanceof Refusal, error.message]).toEqual([true, expect.stringContaining(message)]);
    expect([namesIn(journal), await photos.list()]).toEqual([['Mine'], []]);
  });

  it('counts missing and damaged photos, and restores the rest', async () => {
    const { entries } = await collector();
    delete entries['photos/before.jpg'];
    const zip = zipSync(entries, { level: 0 });
    zip[Buffer.from(zip).indexOf('jpeg of after')]! ^= 1;
    const { journal, photos } = await openBackedUpDevice('Phone', null);
    expect((await restoreBytes(journal, zip)).missing).toBe(2);
    expect([namesIn(journal), (await photos.list()).sort()]).toEqual([['Head'], ['front', 'portrait']]);
  });

  it('is refused at once past a limit', async () => {
    const { file } = await collector();
    const { journal } = await openBackedUpDevice('Phone', null);
    await expect(copyPhotos(journal, await openBackup(file), PHOTOS, { freeBytes: 10 })).rejects.toThrow(
      'more than the free space',
    );
    await expect(openBackup({ ...(await fileOf('{')), size: 300 * 1024 * 1024 })).rejects.toThrow(
      'at most 256 MB',
    );
  });
});

describe('going back', () => {
  async function afterMoreWork() {
    const made = await collector();
    await made.device.photos.write(new Map([['new', jpegOf('new')]]));
    await saveItem(made.journal, newItem({ id: 'wig', name: 'Wig', photoIds: ['new'] }));
    await saveItem(made.journal, { ...head, name: 'Renamed' });
    return {
      ...made,
      backup: made.file,
      before: await readLineages(made.journal.database),
    };
  }

  it.each([false, true])('says what would be lost, also from Recently deleted: %s', async (isDeleted) => {
    const { journal, backup } = await afterMoreWork();
    if (isDeleted) await deleteItems(journal, ['wig', head.id]);
    await serviceOf(journal).reviewRestore(backup);
    expect(serviceOf(journal).state.getState().review!.preview).toMatchObject({
      removed: [{ record: { name: 'Wig' } }],
      reverted: [{ record: { name: 'Renamed' } }],
    });
  });

  it('asks again after an edit that was made while it was under way', async () => {
    const { journal, backup } = await afterMoreWork();
    await serviceOf(journal).reviewRestore(backup);
    await saveItem(journal, newItem({ name: 'Boots' }));
    expect(await serviceOf(journal).restore(async () => true)).toBeUndefined();
    expect(serviceOf(journal).state.getState().review!.preview).toMatchObject({ removed: [{}, {}] });
  });

  it('on a new device, its undo counts what goes, leaves later settings, and makes no empty backup', async () => {
    const { device } = await collector();
    await device.journal.write({ settings: { currency: 'EUR', theme: 'dark', leadDays: 7 } });
    const laptop = await openBackedUpDevice('Laptop', null);
    const { journal } = laptop;
    const { undo } = await restoreFrom(journal, await backupOf(device));
    await journal.write({ settings: { currency: 'JPY', theme: 'light' } });
    expect(await countRemovedByUndo(journal, undoablesOf(journal.snapshot, journal.now())[0]!.key)).toBe(2);
    await undo();
    expect(journal.snapshot.settings).toMatchObject({ currency: 'JPY', theme: 'light', leadDays: 3 });
    expect((await laptop.visit()).backups).toEqual([]);
  });

  it('descends from both sides, and leaves no trace of what the backup lacks', async () => {
    const { journal, backup, before } = await afterMoreWork();
    await restoreFrom(journal, backup);
    const after = await readLineages(journal.database);
    expect([compareLineages(after.get(head.id)!, before.get(head.id)!), after.has('wig')]).toEqual([
      'newer',
      false,
    ]);
  });

  it('can be undone weeks later, photos and lineages included, even after a second restore', async () => {
    const { device, backup, before } = await afterMoreWork();
    await restoreFrom(device.journal, backup);
    await restoreFrom(device.journal, backup);
    device.clock.now = new Date('2027-04-08');
    await device.restart();
    await purgeExpired(device.journal);
    for (const { key } of undoablesOf(device.journal.snapshot, device.clock.now))
      await undoStored(device.journal, key);
    expect([namesIn(device.journal), await device.photos.read('new')]).toEqual([
      ['Renamed', 'Wig'],
      jpegOf('new'),
    ]);
    expect(await readLineages(device.journal.database)).toEqual(
      new Map([...before, [head.id, [...before.get(head.id)!, expect.any(String)]]]),
    );
  });

  it('keeps an edit made after the restore when it is undone', async () => {
    const { journal, backup } = await afterMoreWork();
    const { undo } = await restoreFrom(journal, backup);
    await saveItem(journal, { ...head, name: 'Edited since' });
    await undo();
    expect(namesIn(journal)).toEqual(['Edited since', 'Wig']);
  });

  it('lets the replaced photos go after 30 days', async () => {
    const { device, backup } = await afterMoreWork();
    await restoreFrom(device.journal, backup);
    await device.restart();
    await purgeOnTwoDays(device, '2027-04-10');
    expect([undoablesOf(device.journal.snapshot, device.clock.now), await device.photos.read('new')]).toEqual(
      [[], null],
    );
  });
});
