import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { deviceRegion } from '@/platform/region';
import { memoizeByKey } from './memoize';
import type { Day, Instant, PastDay } from './types';

export const UNKNOWN_DAY: PastDay = 'unknown';
export const DAY_MS: number = 24 * 60 * 60 * 1000;

export const isKnown = (day: PastDay | null): day is Day => day !== null && day !== UNKNOWN_DAY;

/**
 * Milliseconds since 1970, a day counting from its start in UTC. NaN for what is on no calendar.
 * `Date.parse` is no judge of that: Hermes takes month 25, and V8 the 30th of February.
 */
export const timeOf = (text: Day | Instant): number =>
  parseISO(text.includes('T') ? text : `${text}T00Z`).getTime();

// A journal names the same few thousand days again and again.
const startOf = memoizeByKey(timeOf);

// Years are bounded so that a slip such as 0027 is caught.
const DAY = /^(?:19|20|21)\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;
const INSTANT = /^.{10}T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

/** Every month has 28 days, so only a later one needs the calendar. */
export const isDay = (text: string): boolean =>
  DAY.test(text) && (text.slice(8) <= '28' || !Number.isNaN(startOf(text)));

/** Exactly as the app writes one: in UTC, with milliseconds. */
export const isInstant = (text: string): boolean => INSTANT.test(text) && isDay(text.slice(0, 10));

/** On a phone, version 1 could store 25/04/2026 as "2026-25-04". Any other text is left as it is. */
export function withMonthFirst(text: string): string {
  const turned = text.replace(/^(\d{4})-(1[3-9]|[23]\d)-(\d\d)$/, '$1-$3-$2');
  return turned !== text && isDay(turned) ? turned : text;
}

/** The day on the local calendar. */
export const dayOf = (moment: Date): Day => formatISO(moment, { representation: 'date' });

/** A local time of day ("HH:mm") on a day. Noon by default, which every time zone has. */
export const momentOf = (day: Day, time: string = '12:00'): Date => parseISO(`${day}T${time}`);

export const daysAfter = (day: Day, days: number): Day => dayOf(addDays(momentOf(day), days));

export const instantAfter = (moment: Date, days: number): Instant =>
  new Date(moment.getTime() + days * DAY_MS).toISOString();

export const monthsAfter = (day: Day, months: number): Day => dayOf(addMonths(momentOf(day), months));

export const daysBetween = (from: Day, to: Day): number => (startOf(to) - startOf(from)) / DAY_MS;

/** A formatter in the app's language and the device's region. */
export function dateFormat(options: Intl.DateTimeFormatOptions): (moment: Date | number) => string {
  const formatOf = memoizeByKey(
    (language) => new Intl.DateTimeFormat(deviceRegion ? `${language}-${deviceRegion}` : language, options),
  );
  return (moment) => formatOf(i18n.locale).format(moment);
}

const DAY_AND_MONTH = { day: 'numeric', month: 'short' } as const;
const withoutYear = dateFormat({ ...DAY_AND_MONTH, timeZone: 'UTC' });
const withYear = dateFormat({ ...DAY_AND_MONTH, year: 'numeric', timeZone: 'UTC' });
const withTime = dateFormat({ ...DAY_AND_MONTH, year: 'numeric', hour: 'numeric', minute: '2-digit' });

/** Given `today`, the year is left out where it is this one. */
export function formatDay(day: PastDay, today?: Day): string {
  if (day === UNKNOWN_DAY) return t`Date unknown`;
  const time = timeOf(day);
  if (Number.isNaN(time)) return day;
  return (today?.startsWith(day.slice(0, 4)) ? withoutYear : withYear)(time);
}

export const formatInstant = (instant: Instant): string => withTime(timeOf(instant));
