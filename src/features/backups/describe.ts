import { plural, t } from '@lingui/core/macro';
import type { BackupRecord } from '@/backup/format/record';
import type { Listing } from '@/backup/state';
import { BACKUP_FAILED } from '@/backup/status';
import { formatInstant } from '@/domain/days';
import { countItems } from '@/domain/labels';
import type { Snapshot } from '@/journal/snapshot';
import { backupPlace } from '@/platform/backup-place';
import { deviceLocale } from '@/platform/region';

export function formatBytes(bytes: number): string {
  const power = Math.min(3, Math.max(1, Math.floor(Math.log10(bytes || 1) / 3)));
  return `${(Math.max(bytes, 1000) / 1000 ** power).toLocaleString(deviceLocale, { maximumSignificantDigits: 3 })} ${['kB', 'MB', 'GB'][power - 1]}`;
}

export const describeContent = ({ createdAt, itemCount }: BackupRecord): string =>
  [formatInstant(createdAt), countItems(itemCount)].join(' · ');

export const describeOrigin = (backup: BackupRecord): string =>
  `${backup.deviceName} · ${describeContent(backup)}`;

/** With the comma of the app's language. */
export const listOf = ([first = '', ...rest]: readonly string[]): string =>
  rest.reduce((list, next) => t`${list}, ${next}`, first);

/** iCloud uploads later and unseen, so no more is claimed than that it was saved there. */
export function describeWhere(isInPlace: boolean): string {
  if (!isInPlace) return t`Only on this device`;
  return backupPlace.kind === 'icloud' ? t`Saved to iCloud Drive` : t`Saved to your backup folder`;
}

export function describeTrouble({ device }: Snapshot, { place }: Listing): string | null {
  if (device(BACKUP_FAILED)) return t`Backup failed, will retry`;
  if (place !== 'unavailable') return null;
  return backupPlace.kind === 'icloud' ? t`iCloud unavailable` : t`Backup folder unavailable`;
}

export const describeMissing = (count: number): string =>
  plural(count, {
    one: '# photo is missing here. It is fetched once a backup has it.',
    other: '# photos are missing here. They are fetched once a backup has them.',
  });

export const describeLeftOut = (count: number): string =>
  plural(count, { one: 'Without # missing photo', other: 'Without # missing photos' });
