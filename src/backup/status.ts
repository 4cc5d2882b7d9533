// What is safe and what is in sync. It is derived from what the store lists now, so a deleted backup never counts.
import { allPhotoIds } from '@/domain/collection';
import { DAY_MS, timeOf } from '@/domain/days';
import { CHANGE_COUNT, deviceValue, SYNCS_WITH, TAKEN_IN, type DeviceValue } from '@/journal/device-state';
import type { Snapshot } from '@/journal/snapshot';
import type { BackupRecord } from './format/record';
import type { ListedBackup, Listing } from './state';

const A_FEW_ITEMS = 3;
const DAYS_A_FILE_IS_FRESH = 7;

/** True for a whole one, which a light one does not make good. */
export const BACKUP_FAILED: DeviceValue<boolean | 'light'> = deviceValue<boolean | 'light'>(
  'backupFailed',
  false,
);

type Moment = Pick<BackupRecord, 'createdAt' | 'changeCount'>;

/** Remembered, since no store lists a file that the collector has put away. */
export const SAVED_FILE: DeviceValue<Moment | null> = deviceValue('savedFile', null);

/** A backup of this journal, with the number of changes that it lacks. */
export interface Copy extends Moment {
  isFile: boolean;
  changesSince: number;
}

export interface Safety {
  last: Copy | undefined;
  /** The last that would outlive this device. */
  elsewhere: Copy | undefined;
}

export function safetyOf({ device }: Snapshot, { place, backups }: Listing): Safety {
  const file = device(SAVED_FILE);
  const latestOf = (listed: Moment[]) =>
    [...listed, ...(file ? [file] : [])]
      .map((copy) => ({
        ...copy,
        isFile: copy === file,
        changesSince: device(CHANGE_COUNT) - copy.changeCount,
      }))
      .sort((a, b) => a.changesSince - b.changesSince || timeOf(b.createdAt) - timeOf(a.createdAt))[0];
  const own = backups.filter(({ isOwn }) => isOwn);
  return {
    last: latestOf(own),
    elsewhere: latestOf(own.filter(({ isInPlace }) => isInPlace && place === 'ready')),
  };
}

/** Whether to ask for a place off this device: there is something to lose, and no recent file holds it. */
export function needsPlace(snapshot: Snapshot, listing: Listing, now: Date): boolean {
  if (listing.place === 'ready' || listing.place === 'unavailable') return false;
  const { elsewhere } = safetyOf(snapshot, listing);
  if (!elsewhere) return snapshot.items.length >= A_FEW_ITEMS || allPhotoIds(snapshot).length > 0;
  const age = now.getTime() - timeOf(elsewhere.createdAt);
  return elsewhere.changesSince > 0 && Math.abs(age) > DAYS_A_FILE_IS_FRESH * DAY_MS;
}

export interface OtherDevice {
  latest: ListedBackup;
  /** Its latest backup has not been merged here, or not all of it. */
  isNew: boolean;
  /** Its latest backup holds the same revisions as this journal. */
  isInSync: boolean;
  /** Undefined until the collector has said yes or no to it. */
  isAutomatic: boolean | undefined;
}

/** A device's backups are told apart by its count of changes, never by a date. */
export function otherDevices({ device }: Snapshot, { backups }: Listing): OtherDevice[] {
  const ours = backups.find(({ isOwn, changeCount }) => isOwn && changeCount === device(CHANGE_COUNT));
  const superseded = backups.flatMap(({ supersedes = [] }) => supersedes);
  const others = backups
    .filter(
      ({ id, isOwn, isInPlace, changeCount }) =>
        !isOwn && isInPlace && changeCount > 0 && !superseded.includes(id),
    )
    .sort((a, b) => a.changeCount - b.changeCount || Number(a.light ?? false) - Number(b.light ?? false));
  return [...new Map(others.map((backup) => [backup.deviceId, backup])).values()].map((latest) => ({
    latest,
    isNew: latest.changeCount > (device(TAKEN_IN)[latest.deviceId] ?? 0),
    isInSync: latest.digest !== undefined && latest.digest === ours?.digest,
    isAutomatic: device(SYNCS_WITH)[latest.deviceId],
  }));
}
