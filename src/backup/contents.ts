import { photoIdsOf } from '@/domain/records';
import { shelvesOf } from '@/domain/shelves';
import { CHANGE_COUNT, DEVICE_ID } from '@/journal/device-state';
import type { Journal } from '@/journal/journal';
import { newId } from '@/platform/new-id';
import { readLineages } from '@/storage/lineages';
import { readPhotos } from '@/storage/records';
import { SCHEMA_VERSION } from './format/record';
import type { Contents } from './format/write-data';

/** Gives `work` the journal as it is at one moment, and keeps its photos meanwhile. Editing can go on. */
export async function withContents<Result>(
  journal: Journal,
  origin: { deviceName: string; automatic: boolean },
  work: (contents: Contents) => Promise<Result>,
): Promise<Result> {
  let release = () => {};
  try {
    const contents = await journal.inTurn(
      async ({ items, characters, settings, device }): Promise<Contents> => {
        const photoIds = [...new Set([...items, ...characters].flatMap(photoIdsOf))];
        release = journal.photoKeeper.hold(photoIds);
        const described = new Map((await readPhotos(journal.database)).map((photo) => [photo.id, photo]));
        return {
          record: {
            ...origin,
            id: newId(),
            createdAt: journal.now().toISOString(),
            itemCount: shelvesOf(items).collection.length,
            sizeBytes: 0,
            schemaVersion: SCHEMA_VERSION,
            deviceId: device(DEVICE_ID),
            changeCount: device(CHANGE_COUNT),
          },
          settings,
          items,
          characters,
          photos: photoIds.map((id) => described.get(id) ?? { id, width: 0, height: 0, crc32: null }),
          lineages: await readLineages(journal.database),
        };
      },
    );
    return await work(contents);
  } finally {
    release();
  }
}
