import { DAY_MS, timeOf } from '@/domain/days';
import type { Instant } from '@/domain/types';
import { CHANGE_COUNT, deviceValue, type DeviceValue } from '@/journal/device-state';
import type { Snapshot } from '@/journal/snapshot';

export const LAST_BACKUP: DeviceValue<{ at: Instant; changeCount: number } | null> = deviceValue(
  'lastBackup',
  null,
);

export const BACKUP_FAILED: DeviceValue<boolean> = deviceValue('backupFailed', false);

/** Whether a backup has ever reached iCloud, a chosen folder or a saved file. */
export const HAS_LEFT_DEVICE: DeviceValue<boolean> = deviceValue('backupHasLeftDevice', false);

export const changesSinceBackup = ({ device }: Snapshot): number =>
  device(CHANGE_COUNT) - (device(LAST_BACKUP)?.changeCount ?? 0);

/** Never for an unchanged or unused journal, so that a new device cannot become "the latest backup". */
export function isBackupDue(snapshot: Snapshot, now: Date): boolean {
  if (snapshot.device(BACKUP_FAILED)) return snapshot.device(CHANGE_COUNT) > 0;
  if (!snapshot.settings.autoBackup || changesSinceBackup(snapshot) <= 0) return false;
  const last = snapshot.device(LAST_BACKUP);
  // A last backup in the future means that the clock was wrong.
  return !last || Math.abs(now.getTime() - timeOf(last.at)) > DAY_MS;
}
