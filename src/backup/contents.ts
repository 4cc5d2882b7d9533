import { allPhotoIds } from '@/domain/collection';
import { shelvesOf } from '@/domain/items/shelves';
import { digestOf } from '@/domain/merge/lineage';
import type { Photo } from '@/domain/types';
import { VERSION } from '@/domain/upgrades';
import { checksumOf, sha1Of } from '@/journal/checksums';
import { CHANGE_COUNT, DEVICE_ID } from '@/journal/device-state';
import type { Journal } from '@/journal/journal';
import { yieldIfDue } from '@/journal/progress';
import { newId } from '@/platform/new-id';
import { readPhotos } from '@/storage/records';
import type { BackupRecord } from './format/record';
import type { Contents } from './format/write-data';
import { SUPERSEDED } from './store/ownership';

export type Origin = Pick<BackupRecord, 'deviceName' | 'automatic' | 'light'>;

/** A light backup's photos are checked by their checksums, so those that lack one get it now. */
async function withChecksums(journal: Journal, photos: readonly Photo[]): Promise<Photo[]> {
  const completed = new Map<Photo, Photo>();
  for (const photo of photos) {
    const bytes = photo.crc32 === null && (await journal.photos.read(photo.id));
    if (bytes) completed.set(photo, { ...photo, crc32: checksumOf(bytes), sha1: await sha1Of(bytes) });
  }
  if (completed.size > 0) await journal.write({ photos: [...completed.values()] });
  return photos.map((photo) => completed.get(photo) ?? photo);
}

/** Gives `work` the journal as it is at one moment, and keeps its photos meanwhile. Editing can go on. */
export async function withContents<Result>(
  journal: Journal,
  origin: Origin,
  work: (contents: Contents) => Promise<Result>,
): Promise<Result> {
  let release = () => {};
  try {
    const contents = await journal.withLock(async (snapshot): Promise<Contents> => {
      const { items, settings, device } = snapshot;
      await yieldIfDue();
      const photoIds = allPhotoIds(snapshot);
      release = journal.photoKeeper.hold(photoIds);
      const described = await readPhotos(journal.database);
      const lineages = new Map(await journal.lineages());
      await yieldIfDue();
      return {
        record: {
          ...origin,
          id: newId(),
          createdAt: journal.now().toISOString(),
          itemCount: shelvesOf(items).collection.length,
          sizeBytes: 0,
          schemaVersion: VERSION,
          deviceId: device(DEVICE_ID),
          changeCount: device(CHANGE_COUNT),
          supersedes: device(SUPERSEDED),
          digest: digestOf(lineages),
        },
        settings,
        collection: snapshot,
        photos: photoIds.map(
          (id) => described.get(id) ?? { id, width: 0, height: 0, crc32: null, sha1: null },
        ),
        lineages,
      };
    });
    return await work(
      origin.light ? { ...contents, photos: await withChecksums(journal, contents.photos) } : contents,
    );
  } finally {
    release();
  }
}
