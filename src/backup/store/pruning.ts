import { DAY_MS, timeOf } from '@/domain/days';
import type { Id } from '@/domain/types';
import { newestFirst, type BackupRecord } from '../format/record';

/**
 * Of a device's own automatic backups, those that can go. It keeps the two newest, since an upload may
 * be stuck unseen, and one at least a week and one at least a month old, since a mistake may be noticed late.
 */
export function expendable(records: readonly BackupRecord[], deviceId: Id, now: Date): BackupRecord[] {
  const own = records.filter((record) => record.automatic && record.deviceId === deviceId).sort(newestFirst);
  const kept = new Set(own.slice(0, 2));
  let younger = own;
  for (const days of [30, 7]) {
    const isOld = (record: BackupRecord) => now.getTime() - timeOf(record.createdAt) >= days * DAY_MS;
    const old = younger.find(isOld);
    younger = younger.filter((record) => !isOld(record));
    // The oldest that is still too young stays as well: it is the next to come of age.
    for (const record of [old, younger.at(-1)]) if (record) kept.add(record);
  }
  return own.filter((record) => !kept.has(record));
}
