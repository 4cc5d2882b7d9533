import { DAY_MS, isDay } from '@/domain/days';
import { fold } from '@/domain/text';
import type { Day } from '@/domain/types';
import type { Cell } from './table';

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

function fromSerial(serial: number, from1904: boolean): Day {
  const start = from1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  return new Date(start + Math.floor(serial) * DAY_MS).toISOString().slice(0, 10);
}

/** Null unless the cell names one whole day. `order` counts only where the cell leaves it open. */
export function readDay(cell: Cell, order: DayOrder, from1904: boolean = false): Day | null {
  if (typeof cell === 'string' && isDay(cell)) return cell;
  const text = fold(String(cell))
    .replace(TIME, '')
    .replace(FILLER, ' ')
    .replace(/^(令和|平成|[rh])(\d\d?|元)/, (_, era: string, year) =>
      String(ERAS[era]! + (Number(year) || 1)),
    )
    .trim();
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) return fromSerial(parseInt(text), from1904);
  if (/^\d{8}$/.test(text)) return dayFrom(text.slice(0, 4), text.slice(4, 6), text.slice(6));

  const parts = text.match(/[a-z]+|\d+|[^\s\-‐–/.,'年月日号년월일]/g) ?? [];
  if (parts.length !== 3) return null;
  const [first, second, third] = parts as [string, string, string];
  const [one, two] = [first, second].map((part) => MONTHS.findIndex((month) => month.test(part)) + 1);
  if (one) return dayFrom(third, String(one), second);
  if (first.length === 4 || /[年년]/.test(text)) return dayFrom(first, two ? String(two) : second, third);
  if (two) return dayFrom(third, String(two), first);
  if (order === 'ymd') return dayFrom(first, second, third);
  return order === 'dmy' ? dayFrom(third, second, first) : dayFrom(third, first, second);
}

/** A year, or a month of one: it says that something happened, though not on which day. */
export const yearOfPartialDay = (cell: Cell): string | undefined =>
  /^(?:[a-z]+\.? |\d\d?[/.-])?((?:19|20)\d\d)(?:年|[/.年-]\d\d?月?(?:-00)?)?$/i.exec(String(cell))?.[1];

/**
 * The orders that fit all these cells, less those that make no difference: one where the cells settle it.
 * Where they contradict each other, every order that reads any of them.
 */
export function possibleOrders(cells: readonly Cell[]): { orders: DayOrder[]; example: Cell } {
  const readings = [...new Set(cells)]
    .filter((cell) => !isDay(String(cell)))
    .map((cell) => ({ cell, days: DAY_ORDERS.map((order) => readDay(cell, order)) }))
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
