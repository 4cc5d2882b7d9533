import { isDay } from '../days';
import { ascending, groupBy } from '../lists';
import { memoize } from '../memoize';
import type { CareKind, Day, Entry, Id } from '../types';

/** Within a day, the one that was written later is the newer. */
export const newestFirst = (a: Entry, b: Entry): number =>
  ascending(b.day, a.day) || ascending(b.createdAt, a.createdAt) || ascending(b.id, a.id);

const entriesBySubject = memoize((entries: readonly Entry[]) =>
  groupBy(entries, ({ deletedAt, itemIds, ocIds }) => (deletedAt ? [] : itemIds.concat(ocIds))),
);

const NONE: readonly Entry[] = [];

/** Those that name an item or a character, but for deleted ones, in no particular order. */
export const entriesAbout = (id: Id, entries: readonly Entry[]): readonly Entry[] =>
  entriesBySubject(entries).get(id) ?? NONE;

/** The day on which each kind of care was last done, the latest first. */
export function lastCare(entries: readonly Entry[]): [CareKind, Day][] {
  const last = new Map<CareKind, Day>();
  for (const { care, day } of entries.filter(({ kind }) => kind === 'care').sort(newestFirst))
    for (const done of care) if (!last.has(done)) last.set(done, day);
  return [...last];
}

/** The day in a camera's "2026:03:14 09:30:00", which is local time. Null for a clock that was never set. */
export function dayInCameraTime(time: string): Day | null {
  const day = time.slice(0, 10).replaceAll(':', '-');
  return isDay(day) && !/^(1970|1980|2000)-01-01/.test(day) ? day : null;
}
