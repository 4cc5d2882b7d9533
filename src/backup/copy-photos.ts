import { t } from '@lingui/core/macro';
import { allPhotoIds } from '@/domain/collection';
import { Refusal } from '@/domain/refusal';
import type { Id, Photo } from '@/domain/types';
import type { Journal } from '@/journal/journal';
import type { Bytes } from '@/platform/bytes';
import { readPhotos } from '@/storage/records';
import type { Backup, PhotoFile } from './format/open-backup';
import { runJobs } from './jobs';
import type { TaskControl } from '@/journal/progress';

const MAX_BATCH = { photos: 20, bytes: 7_000_000 };

type PhotoSource = Pick<Backup, 'photo' | 'photoFile'>;

export interface CopiedPhotos {
  /** For the `photos` of the change that saves the records. */
  rows: Photo[];
  /** How many are neither here nor whole in the backup. */
  missing: number;
  /** Call it once the records are saved or given up. Until then no purge takes the files. */
  release(): void;
}

/** Large, since each costs the store a flush, but a few must fit in a phone's memory. */
function inBatches<File extends PhotoFile>(files: readonly File[]): File[][] {
  const batches: File[][] = [];
  let bytes = Infinity;
  for (const file of files) {
    bytes += file.size;
    if (bytes > MAX_BATCH.bytes || batches.at(-1)!.length === MAX_BATCH.photos) {
      batches.push([]);
      bytes = file.size;
    }
    batches.at(-1)!.push(file);
  }
  return batches;
}

/** Gives `take` those of the photos that are whole in the backup, a few at a time. */
export function readPhotoFiles(
  backup: PhotoSource,
  ids: readonly Id[],
  control: TaskControl,
  take: (jpegs: Map<Id, Bytes>) => unknown,
): Promise<void> {
  async function readBatch(photos: (PhotoFile & { id: Id })[]) {
    const batch = { first: photos[0]!, last: photos.at(-1)! };
    const jpegs = new Map<Id, Bytes>();
    for (const { id, read } of photos) {
      const bytes = await read(batch);
      if (bytes) jpegs.set(id, bytes);
    }
    await take(jpegs);
  }
  const files = ids.flatMap((id) => {
    const file = backup.photoFile(id);
    return file ? { ...file, id } : [];
  });
  const batches = inBatches(files.sort((a, b) => a.offset - b.offset));
  return runJobs(
    batches.map((batch) => () => readBatch(batch)),
    control,
  );
}

/** Copies those of the photos that this device lacks. No file that is here is touched. */
export async function copyPhotos(
  journal: Journal,
  backup: PhotoSource,
  photoIds: readonly Id[],
  { freeBytes = Infinity, ...control }: TaskControl & { freeBytes?: number } = {},
): Promise<CopiedPhotos> {
  const named = [...new Set(photoIds)];
  // Under the lock, so that a purge that is under way has ended.
  const release = await journal.withLock(() => journal.photoKeeper.hold(named));
  try {
    const here = new Set(named.length > 0 ? await journal.photos.list() : []);
    const wanted = named.filter((id) => !here.has(id));
    const needed = wanted.reduce((sum, id) => sum + (backup.photoFile(id)?.size ?? 0), 0);
    const megabytes = Math.ceil(needed / 1024 / 1024);
    if (needed > freeBytes)
      throw new Refusal(t`This backup’s photos need ${megabytes} MB, which is more than the free space.`);

    const copied = new Set<Id>();
    await readPhotoFiles(backup, wanted, control, async (jpegs) => {
      await journal.photos.write(jpegs);
      for (const id of jpegs.keys()) copied.add(id);
    });

    const described = named.length > 0 ? await readPhotos(journal.database) : new Map();
    // Of a photo that is still to come, the backup's checksum will tell whether it came whole.
    const checksumFor = ({ id, crc32 }: Photo) =>
      copied.has(id) ? backup.photoFile(id)!.crc32 : here.has(id) ? null : crc32;
    const rows = named
      .flatMap((id) => (copied.has(id) || !described.has(id) ? (backup.photo(id) ?? []) : []))
      .map((photo) =>
        checksumFor(photo) === photo.crc32 ? photo : { ...photo, crc32: checksumFor(photo), sha1: null },
      );
    return { rows, missing: wanted.length - copied.size, release };
  } catch (error) {
    release();
    throw error;
  }
}

/** Those that the records name, and that have no file on this device. */
export async function missingPhotos(journal: Journal): Promise<Id[]> {
  const named = allPhotoIds(journal.snapshot);
  const here = new Set(await journal.photos.list());
  return named.filter((id) => !here.has(id));
}

/** Makes missing photos good. Answers with those that are still missing. */
export async function recoverPhotos(journal: Journal, source: PhotoSource, missing: Id[]): Promise<Id[]> {
  const photos = await copyPhotos(journal, source, missing);
  try {
    if (photos.missing === missing.length) return missing;
    await journal.write({ photos: photos.rows });
    return await missingPhotos(journal);
  } finally {
    photos.release();
  }
}
