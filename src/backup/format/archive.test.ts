import { zipSync } from 'fflate';
import { plainFolder } from '@test/backups';
import { openDevice } from '@test/device';
import { withContents } from '../contents';
import { readPhotoFiles } from '../copy-photos';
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
    sha1: null,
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

test('each photo is read whole, whatever its size, although the store takes the buffers of each batch over', async () => {
  const { journal } = await openDevice();
  const sizes = Array.from({ length: 100 }, (_, id) => (id % 40 === 3 ? 5_000_000 + id * 50_000 : id + 1));
  const photos = sizes.map((_, id) => ({ id: `${id}`, width: 1, height: 1, crc32: null, sha1: null }));
  const bytesOf = (id: string) => new Uint8Array(sizes[Number(id)]!).fill(Number(id) + 1);
  const store = { ...journal.photos, read: async (id: string) => bytesOf(id) };
  const folder = plainFolder();
  await withContents(journal, { deviceName: 'Phone', automatic: false }, (contents) =>
    folder.create('backup.zip', (append) => writeArchive({ ...contents, photos }, store, append, {})),
  );
  const ids = photos.map(({ id }) => id);
  const whole: string[] = [];
  await readPhotoFiles(await openBackup(await folder.open('backup.zip')), ids, {}, (jpegs) => {
    for (const [id, bytes] of jpegs) if (Buffer.compare(bytes, bytesOf(id)) === 0) whole.push(id);
    for (const { buffer } of jpegs.values()) new Uint8Array(buffer).fill(0);
  });
  expect(whole.sort()).toEqual(ids.sort());
});

test.each([
  ['250,000 files', 250_000],
  ['a list of files that would fill the memory', 50_000_000],
])('a ZIP with %s is refused before any entry is looked at', async (_, count) => {
  const zip = Buffer.from(zipSync({ 'data.json': new Uint8Array() }));
  const start = zip.indexOf('PK\x01\x02');
  // Its sizes point to a field that it lacks, so looking at it would end in another message.
  const entry = zip.subarray(start, -22).fill(0xff, 20, 28);
  const end = zip.subarray(-22);
  end.writeUInt32LE(count * entry.length, 12);
  const endOffset = start + count * entry.length;
  async function read(offset: number, length: number) {
    expect(length).toBeLessThan(100_000_000);
    const bytes = Buffer.alloc(length, offset < start ? zip : entry);
    if (offset + length > endOffset) end.copy(bytes, Math.max(0, endOffset - offset));
    return new Uint8Array(bytes);
  }
  const file = { name: 'absurd.zip', size: endOffset + end.length, source: '', read };
  await expect(openBackup(file)).rejects.toThrow('at most 200,000 files');
});
