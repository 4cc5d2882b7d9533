// A kind of record is its description and its table. Nothing else here knows what a stand is.
import { newItem } from '@/domain/records';
import { deleteRecords, saveRecord } from '@/journal/edits';
import { purgeExpired, purgeRecords } from '@/journal/purge';
import { openBackedUpDevice, restoreFrom } from './backups';
import { backupOf, mergeFrom } from './merging';

jest.mock('@/domain/kinds', () => {
  const { KINDS } = jest.requireActual('@/domain/kinds');
  const { id, name, photoIds, createdAt, updatedAt, deletedAt } = KINDS.items.fields;
  const { amount, links } = jest.requireActual('@/domain/schema/field-kinds');
  const stands = {
    table: 'stands',
    ownerKey: 'standId',
    fields: {
      id,
      name,
      photoIds,
      createdAt,
      updatedAt,
      deletedAt,
      price: amount(() => 'Price'),
      itemIds: links(() => 'Holds', 'items'),
    },
    parts: {},
    titleOf: (stand) => stand.name,
    labelOf: () => 'Stand',
  };
  return { KINDS: { ...KINDS, stands } };
});

jest.mock('@/storage/schema-2', () => ({
  SCHEMA_2: [
    ...jest.requireActual('@/storage/schema-2').SCHEMA_2,
    `create table stands (
      id text primary key, name text, photoIds text, itemIds text, price integer,
      createdAt text, updatedAt text, deletedAt text
    ) strict`,
  ],
}));

const JPEG = new Uint8Array([0xff, 0xd8, 7]);
const head = newItem({ name: 'Head' });
const stand = {
  id: 'oak',
  name: 'Oak stand',
  photoIds: ['front'],
  itemIds: [head.id],
  price: 12_50,
  deletedAt: null,
};

async function withStand() {
  const device = await openBackedUpDevice('Phone', null);
  await device.photos.write(new Map([['front', JPEG]]));
  await saveRecord(device.journal, 'items', head);
  await saveRecord(device.journal, 'stands', stand);
  return device;
}

it('is saved, checked, undone and purged with its photo', async () => {
  const device = await withStand();
  await expect(saveRecord(device.journal, 'stands', { ...stand, name: '' })).rejects.toThrow('Enter a name');
  await (
    await saveRecord(device.journal, 'stands', { ...stand, name: 'Pine stand' })
  )();
  await device.restart();
  await purgeExpired(device.journal);
  expect([device.journal.snapshot.stands, await device.photos.list()]).toMatchObject([[stand], ['front']]);

  for (const [kind, id, left] of [
    ['items', head.id, [[{ itemIds: [] }], ['front']]],
    ['stands', stand.id, [[], []]],
  ]) {
    await deleteRecords(device.journal, kind, [id]);
    await purgeRecords(device.journal, [id]);
    expect([device.journal.snapshot.stands, await device.photos.list()]).toMatchObject(left);
  }
});

it('is backed up and restored with its photo, and the restore is undone', async () => {
  const { journal, photos } = await openBackedUpDevice('Laptop', null);
  const { undo } = await restoreFrom(journal, await backupOf(await withStand()));
  expect([journal.snapshot.stands, await photos.read('front')]).toMatchObject([[stand], JPEG]);
  await undo();
  expect(journal.snapshot.stands).toEqual([]);
});

it('is merged with its photo, conflicts and deletions included', async () => {
  const [phone, tablet] = [await withStand(), await openBackedUpDevice('iPad', null)];
  await mergeFrom(tablet.journal, await backupOf(phone));
  expect([tablet.journal.snapshot.stands, await tablet.photos.read('front')]).toMatchObject([[stand], JPEG]);

  await saveRecord(phone.journal, 'stands', { ...stand, price: 9_00 });
  await saveRecord(tablet.journal, 'stands', { ...stand, price: 11_00 });
  const { conflicts } = await mergeFrom(tablet.journal, await backupOf(phone), () => 'there');
  expect([conflicts, tablet.journal.snapshot.stands]).toMatchObject([
    [{ kind: 'stands' }],
    [{ price: 9_00 }],
  ]);

  await deleteRecords(tablet.journal, 'stands', [stand.id]);
  await mergeFrom(phone.journal, await backupOf(tablet));
  expect(phone.journal.snapshot.stands).toMatchObject([{ deletedAt: expect.any(String) }]);
});
