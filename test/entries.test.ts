import { newCharacter, newEntry, newItem } from '@/domain/records';
import { deleteRecords, editRecords, saveRecord } from '@/journal/edits';
import { purgeRecords } from '@/journal/purge';
import { openBackedUpDevice, restoreFrom } from './backups';
import { backupOf, mergeFrom } from './merging';

const JPEG = new Uint8Array([0xff, 0xd8, 7]);
const [wig, hana] = [newItem({ name: 'Wig' }), newCharacter({ name: 'Hana' })];
const photoIds = Array.from({ length: 20 }, (_, place) => `photo-${place}`);
const written = { day: '2027-03-01', text: '第一场雪', photoIds, itemIds: [wig.id], ocIds: [hana.id] };
const entry = newEntry({ ...written, kind: 'care', care: ['cleaned'] });

async function withEntry() {
  const device = await openBackedUpDevice('Phone', null);
  await device.photos.write(new Map(photoIds.map((id) => [id, JPEG])));
  await saveRecord(device.journal, 'items', wig);
  await saveRecord(device.journal, 'characters', hana);
  await saveRecord(device.journal, 'entries', entry);
  return device;
}

it('an entry is restored with its 20 photos, and edits of it on two devices merge', async () => {
  const [phone, tablet] = [await withEntry(), await openBackedUpDevice('iPad', null)];
  await restoreFrom(tablet.journal, await backupOf(phone));
  expect([tablet.journal.snapshot.entries, await tablet.photos.read('photo-19')]).toMatchObject([
    [written],
    JPEG,
  ]);

  await editRecords(phone.journal, 'entries', [entry.id], (was) => ({
    ...was,
    care: ['cleaned', 'restrung'],
  }));
  await editRecords(tablet.journal, 'entries', [entry.id], (was) => ({ ...was, text: 'Snow' }));
  await mergeFrom(tablet.journal, await backupOf(phone));
  expect(tablet.journal.snapshot.entries).toMatchObject([{ text: 'Snow', care: ['cleaned', 'restrung'] }]);
});

it('an entry outlives its item and its character, and has the character again after an undo', async () => {
  const device = await withEntry();
  const undo = await deleteRecords(device.journal, 'characters', [hana.id]);
  await deleteRecords(device.journal, 'items', [wig.id]);
  await purgeRecords(device.journal, [wig.id]);
  expect(device.journal.snapshot.entries).toMatchObject([{ ...written, itemIds: [], ocIds: [] }]);
  await undo();
  await device.restart();
  expect(device.journal.snapshot.entries).toMatchObject([{ ...written, itemIds: [], deletedAt: null }]);
  expect(await device.photos.list()).toHaveLength(20);
});

it('an entry needs a day, and has room for 20 photos where an item has 9', async () => {
  const { journal } = await withEntry();
  const save = (values: object) => saveRecord(journal, 'entries', { ...entry, ...values });
  await expect(save({ day: null })).rejects.toThrow('Enter a whole, real date');
  await expect(save({ photoIds: [...photoIds, 'more'] })).rejects.toThrow('There is room for 20 photos');
  await expect(saveRecord(journal, 'items', { ...wig, photoIds })).rejects.toThrow(
    'There is room for 9 photos',
  );
});
