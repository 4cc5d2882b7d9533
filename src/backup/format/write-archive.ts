import { clamp } from 'date-fns/clamp';
import { Zip, type ZipInputFile } from 'fflate';
import { batchesOf } from '@/domain/lists';
import { checksumOf } from '@/journal/checksums';
import type { Bytes } from '@/platform/bytes';
import type { Append } from '@/platform/files/types';
import type { PhotoStore } from '@/platform/photos/store';
import { report, type TaskControl } from '@/journal/progress';
import { checkEntryCount } from './limits';
import { DATA_FILE, photoPath } from './names';
import type { BackupRecord } from './record';
import { writeData, writeDeflatedData, type Contents } from './write-data';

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
  function add(filename: string, bytes: Bytes, crc32: number | null, deflatedFrom?: number) {
    const entry: ZipInputFile = {
      filename,
      compression: deflatedFrom ? 8 : 0,
      size: deflatedFrom ?? bytes.length,
      crc: crc32 ?? checksumOf(bytes),
      mtime,
    };
    zip.add(entry);
    entry.ondata!(null, bytes, true);
  }

  if (record.light) {
    const { bytes, crc32, size } = await writeDeflatedData(contents);
    add(DATA_FILE, bytes, crc32, size);
  } else add(DATA_FILE, await writeData(contents), null);
  const batches = batchesOf(included, PHOTOS_PER_BATCH);
  let missingPhotos = 0;
  for (const [index, photos] of batches.entries()) {
    report(control, index / batches.length);
    const reading = Promise.all(
      photos.map(async (photo) => ({ ...photo, bytes: await store.read(photo.id) })),
    );
    const [read] = await Promise.all([reading, append(unwritten.splice(0))]);
    for (const { id, bytes, crc32 } of read)
      if (bytes) add(photoPath(id), bytes, crc32);
      else missingPhotos++;
  }
  report(control, 1);
  zip.end();
  await append(unwritten);
  return record.light
    ? { ...record, photoIds: contents.photos.map(({ id }) => id) }
    : { ...record, missingPhotos };
}
