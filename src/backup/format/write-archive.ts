import { clamp } from 'date-fns/clamp';
import { Zip, type ZipInputFile } from 'fflate';
import pLimit from 'p-limit';
import { batchesOf } from '@/domain/lists';
import type { Photo } from '@/domain/types';
import { checksumOf } from '@/journal/checksums';
import type { Bytes } from '@/platform/bytes';
import type { Append } from '@/platform/files/types';
import type { PhotoStore } from '@/platform/photos/store';
import { report, type TaskControl } from '@/journal/progress';
import { runJobs } from '../jobs';
import { checkEntryCount } from './limits';
import { DATA_FILE, photoPath } from './names';
import type { Joined } from './pieces';
import type { BackupRecord } from './record';
import { writeData, type Contents } from './write-data';

const PHOTOS_PER_BATCH = 16;
// A wrong clock must not stop a backup.
const DATES_A_ZIP_HOLDS = { start: new Date(1981, 0), end: new Date(2099, 0) };

/** Streams the ZIP, holding a few photos at a time. Answers with its record, which counts the photos that were missing. */
export async function writeArchive(
  contents: Contents,
  store: PhotoStore,
  append: Append,
  control: TaskControl,
): Promise<BackupRecord> {
  const { record } = contents;
  const included = record.light ? [] : contents.photos;
  checkEntryCount(included.length + 1);
  const mtime = clamp(record.createdAt, DATES_A_ZIP_HOLDS);
  const unwritten: Bytes[] = [];
  // Not zip.js, which copies each entry through a chain of streams and takes twice as long.
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    unwritten.push(piece);
  });

  // With its checksum given, an entry is a plain copy.
  function add(filename: string, { bytes, size, crc32 }: Joined) {
    const entry: ZipInputFile = { filename, compression: record.light ? 8 : 0, size, crc: crc32, mtime };
    zip.add(entry);
    entry.ondata!(null, bytes, true);
  }

  const inTurn = pLimit(1);
  let missingPhotos = 0;
  async function addPhotos(photos: Photo[]) {
    const jpegs = await Promise.all(photos.map(({ id }) => store.read(id)));
    for (const [at, { id, crc32 }] of photos.entries()) {
      const bytes = jpegs[at];
      if (bytes) add(photoPath(id), { bytes, size: bytes.length, crc32: crc32 ?? checksumOf(bytes) });
      else missingPhotos++;
    }
    await inTurn(append, unwritten.splice(0));
  }

  // The records are written out while the photos are copied, and stand after them.
  let data: Joined | undefined;
  const copying = batchesOf(included, PHOTOS_PER_BATCH).map((photos) => () => addPhotos(photos));
  await runJobs([async () => (data = await writeData(contents)), ...copying], control);
  report(control, 1);
  add(DATA_FILE, data!);
  zip.end();
  await append(unwritten);
  return record.light
    ? { ...record, photoIds: contents.photos.map(({ id }) => id) }
    : { ...record, missingPhotos };
}
