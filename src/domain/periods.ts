import { t } from '@lingui/core/macro';
import { dateFormat, isDay, monthsAfter, timeOf } from './days';
import type { Day } from './types';

/** A month (`2027-03`), a year (`2027`) or `UNDATED`. */
export type Period = string;

export const UNDATED: Period = 'undated';

export const monthOf = (day: Day | null): Period => day?.slice(0, 7) ?? UNDATED;

export const yearOf = (time: Day | Period): Period => (time === UNDATED ? UNDATED : time.slice(0, 4));

export const isMonth = (text: string): boolean => isDay(`${text}-01`);

export const isPeriod = (text: string): boolean => text === UNDATED || isMonth(text) || isMonth(`${text}-01`);

export const isIn = (period: Period, day: Day | null): boolean => (day ?? UNDATED).startsWith(period);

/** `count` months in a row, from the one in which `first` lies. */
export const monthsFrom = (first: Day, count: number): Period[] =>
  Array.from({ length: count }, (_, index) => monthOf(monthsAfter(first, index)));

/** The earlier first, and no date last. */
export function compareDays(a: Day | null, b: Day | null): number {
  if (a === b) return 0;
  return b === null || (a !== null && a < b) ? -1 : 1;
}

const MONTH_FORMATS = {
  long: dateFormat({ month: 'long', year: 'numeric', timeZone: 'UTC' }),
  short: dateFormat({ month: 'short', timeZone: 'UTC' }),
  narrow: dateFormat({ month: 'narrow', timeZone: 'UTC' }),
};

export function formatPeriod(period: Period, width: keyof typeof MONTH_FORMATS = 'long'): string {
  if (period === UNDATED) return t`Undated`;
  return isMonth(period) ? MONTH_FORMATS[width](timeOf(`${period}-15`)) : period;
}
