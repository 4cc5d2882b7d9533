import { DAY_MS } from '@/domain/days';
import { shelvesOf } from '@/domain/shelves';
import type { Id, Item } from '@/domain/types';
import { dropExpiredKeepsakes, readKeepsakePhotoIds } from '@/storage/keepsakes';
import { readPhotos, removeRows } from '@/storage/records';
import { removing } from './change';
import { PURGE_PAUSED_UNTIL } from './device-state';
import type { Journal } from './journal';

export const DAYS_UNTIL_PURGE = 30;

/** For a deleted item. 0 once its time is up. */
export function daysUntilPurge(item: Item, now: Date): number {
  const daysDeleted = (now.getTime() - Date.parse(item.deletedAt!)) / DAY_MS;
  return Math.max(0, Math.ceil(DAYS_UNTIL_PURGE - daysDeleted));
}

function removeUnusedPhotos(journal: Journal): Promise<void> {
  return journal.inTurn(async (snapshot) => {
    const { database, photos } = journal;
    const known = new Set([
      ...(await photos.list()),
      ...(await readPhotos(database)).map((photo) => photo.id),
    ]);
    for (const id of await readKeepsakePhotoIds(database)) known.delete(id);
    // Asked last, so that a photo taken into use while the lists were read is safe.
    const inUse = journal.photoKeeper.inUse(snapshot);
    const unused = [...known].filter((id) => !inUse.has(id));
    await photos.remove(unused);
    await removeRows(database, 'photos', unused);
  });
}

/** Removes deleted items for good, with the photos that nothing else uses. Their lineages stay. */
export async function purgeItems(journal: Journal, ids: readonly Id[]): Promise<void> {
  if (ids.length > 0) {
    await journal.write((snapshot) => ({
      items: removing(ids.filter((id) => snapshot.item(id)?.deletedAt)),
    }));
  }
  await removeUnusedPhotos(journal);
}

export async function purgeExpired(journal: Journal): Promise<void> {
  const now = journal.now();
  if (now.toISOString() < journal.snapshot.device(PURGE_PAUSED_UNTIL)) return;
  await dropExpiredKeepsakes(journal.database, now.toISOString());
  const expired = shelvesOf(journal.snapshot.items).deleted.filter((item) => daysUntilPurge(item, now) === 0);
  await purgeItems(
    journal,
    expired.map((item) => item.id),
  );
}
