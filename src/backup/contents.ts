import { photoIdsIn, recordsIn } from '@/domain/collection';
import { shelvesOf } from '@/domain/shelves';
import { VERSION } from '@/domain/upgrades';
import { CHANGE_COUNT, DEVICE_ID } from '@/journal/device-state';
import type { Journal } from '@/journal/journal';
import { newId } from '@/platform/new-id';
import { readLineages } from '@/storage/lineages';
import { readPhotos } from '@/storage/records';
import type { Contents } from './format/write-data';

/** Gives `work` the journal as it is at one moment, and keeps its photos meanwhile. Editing can go on. */
export async function withContents<Result>(
  journal: Journal,
  origin: { deviceName: string; automatic: boolean },
  work: (contents: Contents) => Promise<Result>,
): Promise<Result> {
  let release = () => {};
  try {
    const contents = await journal.withLock(async (snapshot): Promise<Contents> => {
      const { items, settings, device } = snapshot;
      const photoIds = photoIdsIn(recordsIn(snapshot));
      release = journal.photoKeeper.hold(photoIds);
      const described = new Map((await readPhotos(journal.database)).map((photo) => [photo.id, photo]));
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
        },
        settings,
        collection: snapshot,
        photos: photoIds.map((id) => described.get(id) ?? { id, width: 0, height: 0, crc32: null }),
        lineages: await readLineages(journal.database),
      };
    });
    return await work(contents);
  } finally {
    release();
  }
}
