import { DAY_MS, isDay } from '@/domain/days';
import { fold } from '@/domain/text';
import type { Day } from '@/domain/types';

export const DAY_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DayOrder = (typeof DAY_ORDERS)[number];

// English, with the German, French and Spanish names that begin otherwise.
const MONTHS = [
  'jan(uary?|v|vier)?|ene(ro)?',
  'feb(ruary?|rero)?|fevr?(ier)?',
  'mar(ch|z|s|zo)?|mrz',
  'apr(il)?|avr(il)?|abr(il)?',
  'mayo?|mai',
  'jun(e|io?)?|juin',
  'jul(y|io?)?|juil(let)?',
  'aug(ust)?|aout|ago(sto)?',
  'sep(t|tember|tembre|tiembre)?',
  'o[ck]t(ober|obre|ubre)?',
  'nov(ember|embre|iembre)?',
  'de[cz](ember|embre)?|dic(iembre)?',
].map((names) => new RegExp(`^(${names})$`));

const TIME =
  /(t|,? +(at )?)(上午|下午)?\d{1,2}:\d\d(:\d\d([.,]\d+)?)? ?([ap]\.?m\.?)? ?(z|utc|gmt)?([+-]\d\d:?\d\d)?$/;
const FILLER =
  /\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b|\b(of|de)\b|(?<=\d)(st|nd|rd|th)\b|\(.\)|(星期|周).|.曜日/g;
const ERAS: Record<string, number> = { 令和: 2018, r: 2018, 平成: 1988, h: 1988 };

/** Two digits are a year from 1970 to 2069. */
function dayFrom(year = '', month = '', day = ''): Day | null {
  const century = year.length !== 2 ? '' : Number(year) < 70 ? '20' : '19';
  const text = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDay(text) ? text : null;
}

/** A spreadsheet stores a date as a count of days. Null for one outside the years that the journal takes. */
export function dayOfSerial(serial: number, from1904: boolean): Day | null {
  const start = from1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  // A second is added because a date at midnight can be stored a hair before it.
  const date = new Date(start + serial * DAY_MS + 1000);
  return dayFrom(String(date.getUTCFullYear()), String(date.getUTCMonth() + 1), String(date.getUTCDate()));
}

const LONGEST = 60;

const bare = (written: string): string =>
  fold(written.length > LONGEST ? '' : written)
    .replace(TIME, '')
    .replace(FILLER, ' ')
    .replace(/^(令和|平成|[rh])(\d\d?|元)/, (_, era: string, year) =>
      String(ERAS[era]! + (Number(year) || 1)),
    )
    .trim();

const partsOf = (text: string): string[] => text.match(/[a-z]+|\d+|[^\s\-‐–/.,'年月日号년월일]/g) ?? [];
const monthOf = (part: string): number => MONTHS.findIndex((month) => month.test(part)) + 1;

/** Null unless the text names one whole day. `order` counts only where the text leaves it open. */
export function readDay(written: string, order: DayOrder, from1904: boolean = false): Day | null {
  if (/^\d{4}-\d\d-\d\d$/.test(written)) return isDay(written) ? written : null;
  const text = bare(written);
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) return dayOfSerial(parseInt(text), from1904);
  if (/^\d{8}$/.test(text)) return dayFrom(text.slice(0, 4), text.slice(4, 6), text.slice(6));

  const parts = partsOf(text);
  if (parts.length !== 3) return null;
  const [first, second, third] = parts as [string, string, string];
  const [one, two] = [first, second].map(monthOf);
  if (one) return dayFrom(third, String(one), second);
  if (first.length === 4 || /[年년]/.test(text)) return dayFrom(first, two ? String(two) : second, third);
  if (two) return dayFrom(third, String(two), first);
  if (order === 'ymd') return dayFrom(first, second, third);
  return order === 'dmy' ? dayFrom(third, second, first) : dayFrom(third, first, second);
}

// A leap year, so that 29 February is a day.
const ANY_YEAR = '2000';

/** "03-15" of `3月15日`, `15-Mar` or `3/15`. Not of `Jun-19`, which is how spreadsheets show a month of a year. */
export function readDayOfYear(written: string, order: DayOrder): string | null {
  const text = bare(written);
  const parts = partsOf(text);
  if (parts.length !== 2 || /^[a-z]+\.?[-'/]|'|[年년]|^\d+,\d+$/.test(text)) return null;
  const [first, second] = parts as [string, string];
  const [one, two] = parts.map(monthOf);
  const isDayFirst = two || (!one && order === 'dmy' && !/[月월]/.test(text));
  const day = isDayFirst
    ? dayFrom(ANY_YEAR, String(two || second), first)
    : dayFrom(ANY_YEAR, String(one || first), second);
  return day && day.slice(5);
}

const PART_OF_A_YEAR = /^(spring|summer|autumn|fall|winter|early|mid|late|q[1-4]|about|around|ca?)$/;

/** The year of a date without a day, such as "2019", "Jun-19" or "2019年6月": something happened, on an unknown day. */
export function yearOfPartialDay(written: string): string | undefined {
  const text = bare(written).replace(/(頃|ごろ|左右|初|底|末)$/, '');
  const [, month = '', year] = /^([a-z]+)\.? ?[-'/](\d\d)$/.exec(text) ?? [];
  if (year && monthOf(month)) return dayFrom(year, '1', '1')!.slice(0, 4);
  const [, word, whole] =
    /^(?:([a-z]+\d?)[.,]?[ -]|\d\d?[/.-])?((?:19|20)\d\d)(?:年|[/.年-]\d\d?月?(?:-00|[上中下]旬)?)?$/.exec(
      text,
    ) ?? [];
  return !word || monthOf(word) || PART_OF_A_YEAR.test(word) ? whole : undefined;
}

/**
 * The orders that fit all these cells, less those that make no difference: one where the cells settle it.
 * Where they contradict each other, every order that reads any of them.
 */
export function possibleOrders(cells: readonly string[]): { orders: DayOrder[]; example: string } {
  const readings = [...new Set(cells)]
    .filter((cell) => !/^\d{4}-/.test(cell))
    .map((cell) => ({
      cell,
      days: DAY_ORDERS.map((order) => readDay(cell, order) ?? readDayOfYear(cell, order)),
    }))
    .filter(({ days }) => new Set(days).size > 1);
  const indexes = [0, 1, 2];
  const fitting = indexes.filter((index) => readings.every(({ days }) => days[index]));
  const open =
    fitting.length > 0 ? fitting : indexes.filter((index) => readings.some(({ days }) => days[index]));
  const variety = (days: (Day | null)[]) => new Set(open.map((index) => days[index]).filter(Boolean)).size;
  const telling = readings.find(({ days }) => variety(days) > 1) ?? (fitting.length > 0 ? null : readings[0]);
  return {
    orders: open.slice(0, telling ? undefined : 1).map((index) => DAY_ORDERS[index]!),
    example: telling?.cell ?? '',
  };
}
