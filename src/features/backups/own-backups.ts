// Everything here is loaded on first use, so that the ZIP code is no part of the app's start.
import { create } from 'zustand';
import type { Backups, Listing } from '@/backup/backups';
import { memoize } from '@/domain/memoize';
import type { Journal } from '@/journal/journal';
import { deviceName } from '@/platform/about';
import { backupPlace } from '@/platform/backup-place';
import { openOwnFolder } from '@/platform/files/folder';

export const loadEngine = (): Promise<typeof import('./engine')> => import('./engine');

export const backupsOf: (journal: Journal) => Promise<Backups> = memoize(async (journal) => {
  const [{ Backups }, ownFolder, outbox] = await Promise.all([
    loadEngine(),
    openOwnFolder('backups'),
    openOwnFolder('outbox'),
  ]);
  // A file that was handed over before this launch has been saved by now.
  for (const name of await outbox.list()) await outbox.remove(name);
  return new Backups({ journal, ownFolder, place: backupPlace, deviceName });
});

/** Null until the first look, soon after launch. */
export const useListing = create<Listing | null>(() => null);

/** Does something to the backups, and shows the list that results. */
export async function updateListing(
  journal: Journal,
  work: (backups: Backups) => Promise<Listing> = (backups) => backups.refresh(),
): Promise<Listing> {
  const listing = await work(await backupsOf(journal));
  useListing.setState(listing, true);
  return listing;
}
