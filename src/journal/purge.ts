import { KIND_NAMES, kindNamed, mapKinds, recordsIn } from '@/domain/collection';
import { DAY_MS, timeOf } from '@/domain/days';
import type { StoredRecord } from '@/domain/kinds';
import type { Id } from '@/domain/types';
import { dropExpiredStash, readStashedPhotoIds } from '@/storage/stash';
import { readPhotos, removeRows } from '@/storage/records';
import { isLeftOver, removing } from './change';
import { PURGE_PAUSED_UNTIL } from './device-state';
import type { Journal } from './journal';
import { trustedTime } from './trusted-time';

export const DAYS_UNTIL_PURGE = 30;

/** For a deleted record. 0 once its time is up. */
export function daysUntilPurge(record: StoredRecord, now: Date): number {
  const daysDeleted = (now.getTime() - timeOf(record.deletedAt!)) / DAY_MS;
  return Math.max(0, Math.ceil(DAYS_UNTIL_PURGE - daysDeleted));
}

const KEPT_FOR_OTHERS = KIND_NAMES.filter((name) => kindNamed(name).keptFor);

const isDeleted = (record?: StoredRecord) => Boolean(record?.deletedAt);

function removeUnusedPhotos(journal: Journal): Promise<void> {
  return journal.withLock(async (snapshot) => {
    const { database, photos } = journal;
    const known = new Set([...(await photos.list()), ...(await readPhotos(database)).keys()]);
    for (const id of await readStashedPhotoIds(database)) known.delete(id);
    // Asked last, so that a photo taken into use while the lists were read is safe.
    const inUse = journal.photoKeeper.inUse(snapshot);
    const unused = [...known].filter((id) => !inUse.has(id));
    await photos.remove(unused);
    await removeRows(database, 'photos', unused);
  });
}

/** Removes deleted records for good, with the photos that nothing else uses. Their lineages stay. */
export async function purgeRecords(journal: Journal, ids: readonly Id[]): Promise<void> {
  if (ids.length > 0) {
    await journal.write((snapshot) => {
      const purged = mapKinds((kind) => removing(ids.filter((id) => isDeleted(snapshot.find(kind, id)))));
      for (const kind of KEPT_FOR_OTHERS)
        for (const record of snapshot[kind])
          if (isLeftOver(snapshot, purged, { kind, record })) purged[kind].set(record.id, null);
      return purged;
    });
  }
  await removeUnusedPhotos(journal);
}

export async function purgeExpired(journal: Journal): Promise<void> {
  const now = await trustedTime(journal);
  if (now.toISOString() < journal.snapshot.device(PURGE_PAUSED_UNTIL)) return;
  await dropExpiredStash(journal.database, now.toISOString());
  const expired = recordsIn(journal.snapshot).filter(
    ({ record }) => isDeleted(record) && daysUntilPurge(record, now) === 0,
  );
  await purgeRecords(
    journal,
    expired.map(({ record }) => record.id),
  );
}
