import { DAY_MS, timeOf } from '@/domain/days';
import type { BackupRecord } from '../format/record';

/**
 * The two newest, since an upload may be stuck unseen, and one each that is at least a day, a week and a month
 * old, since a mistake may be noticed late.
 */
function keptAt(history: readonly BackupRecord[], now: Date): BackupRecord[] {
  const kept = history.slice(0, 2);
  let younger = history;
  for (const days of [30, 7, 1]) {
    const isOld = (record: BackupRecord) => now.getTime() - timeOf(record.createdAt) >= days * DAY_MS;
    const old = younger.find(isOld);
    younger = younger.filter((record) => !isOld(record));
    // The oldest that is still too young stays as well: it is the next to come of age.
    for (const record of [old, younger.at(-1)]) if (record) kept.push(record);
  }
  return kept;
}

/**
 * Of a device's own automatic backups, those that can go by each of the `times`. The newest whole one stays,
 * and the light ones are the history. So are the whole ones of version 1, until light ones take their places.
 */
export function expendable(automatic: readonly BackupRecord[], times: readonly Date[]): BackupRecord[] {
  const own = [...automatic].sort(
    (a, b) => b.changeCount - a.changeCount || timeOf(b.createdAt) - timeOf(a.createdAt),
  );
  const history = own.filter(({ light, schemaVersion }) => light || schemaVersion === 1);
  const kept = new Set([own.find(({ light }) => !light), ...times.flatMap((time) => keptAt(history, time))]);
  return own.filter((record) => !kept.has(record));
}
