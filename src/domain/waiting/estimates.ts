// Reads a delivery estimate as shops give it, in English, Chinese or Japanese.
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { dayOf, daysAfter, isDay, momentOf, monthsAfter } from '../days';
import type { Day } from '../types';

const HAN_DIGITS = '〇一二三四五六七八九';
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_NAME =
  /\b(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)\b/g;
const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

function hanNumber(written: string): number {
  let [sum, digit] = [0, 0];
  for (const sign of written.replace(/[两兩]/g, '二')) {
    if (sign === '十' || sign === '百') [sum, digit] = [sum + (digit || 1) * (sign === '十' ? 10 : 100), 0];
    else digit = HAN_DIGITS.indexOf(sign);
  }
  return sum + digit;
}

const withDigits = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[一二三四五六七八九十百两兩]+/g, (written) => String(hanNumber(written)))
    .replace(new RegExp(`\\b(${NUMBER_WORDS.join('|')})\\b`, 'g'), (word) =>
      String(NUMBER_WORDS.indexOf(word) + 1),
    )
    .replace(/(\d)年半/g, '$1.5年')
    .replace(/半年|half a year/g, '6 months')
    .replace(/(\d)(?:[个個]半月|[ヶケかカヵ箇]月半)/g, '$1.5 months')
    .replace(/半[个個]?月/g, '15 days')
    .replace(/\ba (?=week|month|year)/g, '1 ');

const monthsOn = (from: Day, count: number) =>
  daysAfter(monthsAfter(from, Math.floor(count)), Math.round((count % 1) * 30));

/** By the words that follow a number. Holidays are not known, so working days only skip weekends. */
const SPANS: [string, (from: Day, count: number) => Day][] = [
  [
    '(?:work(?:ing)?|business|week) ?days?|[个個]?工作[日天]|営業日',
    (from, count) => dayOf(addBusinessDays(momentOf(from), Math.ceil(count))),
  ],
  ['(?:calendar )?d(?:ays?)?\\b|[个個]?自然日|[天日]', (from, count) => daysAfter(from, Math.ceil(count))],
  ['w(?:ee)?ks?\\b|[周週]|[个個]?星期', (from, count) => daysAfter(from, Math.ceil(count * 7))],
  ['mo(?:nth)?s?\\b|[个個ヶケかカヵ箇]月', monthsOn],
  ['years?\\b|年', (from, count) => monthsOn(from, count * 12)],
];

/** Of a range, or of several spans, the longest. */
function spanIn(text: string, from: Day): Day | undefined {
  return SPANS.flatMap(([unit, after]) =>
    Array.from(
      text.matchAll(new RegExp(`(?<![\\d.月])(\\d{1,3}(?:\\.\\d)?)[ +-]*(?:${unit})`, 'g')),
      ([, count]) => after(from, Number(count)),
    ),
  )
    .sort()
    .at(-1);
}

/** Every way to name a month, as `3月` with what follows it. */
const withMonthsAlike = (text: string) =>
  text
    .replace(
      /\b(20\d\d)[-/.](\d\d?)(?:[-/.](\d\d?))?\b/g,
      (_, year, month, day) => `${year}年${month}月${day ? `${day}日` : ''}`,
    )
    .replace(/\b(\d\d?)[/.](20\d\d)\b/g, '$2年$1月')
    .replace(/\bq([1-4])\b|第?([1-4])(?:季度|4半期)/g, (_, ...[q, quarter]) => `${(q ?? quarter) * 3}月`)
    .replace(MONTH_NAME, (name) => ` ${MONTHS.indexOf(name.slice(0, 3)) + 1}月`)
    .replace(/\b(\d\d?)(?:st|nd|rd|th)? (?:of )? (\d+月)/g, '$2$1日')
    .replace(/月\.? (\d\d?)(?:st|nd|rd|th)?\b(?![ ]*月)/g, '月$1日')
    .replace(
      /(early|beginning of|start of|mid|middle of)[ -]+(\d+月)/g,
      (_, part, month) => month + (part.startsWith('mid') ? '中' : '上'),
    );

const LAST_DAY_OF_PART: Record<string, number> = { 上: 10, 初: 10, 中: 20 };

/** The last day of the last month that is named, or of the part of it. With no year, the first such day from `earliest`. */
function monthIn(text: string, earliest: Day, today: Day): Day | undefined {
  const alike = withMonthsAlike(text);
  const named = Array.from(
    alike.matchAll(/(?<!\d)(\d\d?)月(?:(\d\d?)[日号]|(?:[上中]旬[-~〜至到])?([上初中]))?/g),
  ).at(-1);
  if (!named) return undefined;
  const [, month, day = LAST_DAY_OF_PART[named[3] ?? '']] = named;
  function dayIn(year: number) {
    const yearMonth = `${year}-${month!.padStart(2, '0')}`;
    if (!isDay(`${yearMonth}-01`)) return '';
    return day
      ? `${yearMonth}-${String(day).padStart(2, '0')}`
      : daysAfter(monthsAfter(`${yearMonth}-01`, 1), -1);
  }
  const written = alike.match(/(?<!\d)20\d\d(?!\d)/g)?.at(-1);
  const year = Number(earliest.slice(0, 4));
  if (written) return [dayIn(Number(written))].find(isDay);
  if (/next year|明年|来年/.test(alike)) return [dayIn(Number(today.slice(0, 4)) + 1)].find(isDay);
  return [dayIn(year), dayIn(year + 1)].find((found) => isDay(found) && found >= earliest);
}

/** The last day that an estimate such as "90 to 120 days", "60个工作日" or "3月下旬" allows. Null if it is not understood. */
export function readEstimate(text: string, orderDate: Day | null, today: Day): Day | null {
  const words = withDigits(text);
  const from = orderDate !== null && isDay(orderDate) ? orderDate : today;
  // A month that is named long after the order, as in a delay, is not the one of a year ago.
  const earliest = [from, monthsAfter(today, -6)].sort()[1]!;
  return spanIn(words, from) ?? monthIn(words, earliest, today) ?? null;
}
