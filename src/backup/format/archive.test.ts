import { plainFolder } from '@test/backups';
import { openDevice } from '@test/device';
import { withContents } from '../contents';
import { openBackup } from './open-backup';
import { writeArchive } from './write-archive';

const jpegOf = (id: string) => new TextEncoder().encode(`picture ${id}`);

test.each([
  ['more files than a ZIP without ZIP64 can count', 66_000, '2027-03-10T12:00:00'],
  ['a clock set before the first date of a ZIP', 2, '1970-01-02T12:00:00'],
])('a backup is whole with %s', async (_, count, now) => {
  const { journal } = await openDevice({ now });
  const photos = Array.from({ length: count }, (_, id) => ({
    id: `${id}`,
    width: 1,
    height: 1,
    crc32: null,
  }));
  const store = { ...journal.photos, read: async (id: string) => jpegOf(id) };
  const folder = plainFolder();
  await withContents(journal, { deviceName: 'Phone', automatic: false }, (contents) =>
    folder.create('backup.zip', (append) => writeArchive({ ...contents, photos }, store, append, {})),
  );
  const backup = await openBackup(await folder.open('backup.zip'));
  for (const id of ['0', `${count - 1}`])
    expect([...(await backup.photoFile(id)!.read())!]).toEqual([...jpegOf(id)]);
});
