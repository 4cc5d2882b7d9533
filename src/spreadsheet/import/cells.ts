import { UNKNOWN_DAY } from '@/domain/days';
import { MAX_LINK } from '@/domain/fields';
import { memoizeByKey } from '@/domain/memoize';
import { MAX_LINE, MAX_NOTES } from '@/domain/schema/field-kinds';
import { fitsIn } from '@/domain/text';
import type { Day } from '@/domain/types';
import { COLUMNS, isAmountColumn, isDayColumn, isOfExports } from '../columns';
import { isPlaceholder, marksGap, plainWordOf } from '../layout/contents';
import { readShare, readSheetAmount, splitAmount } from '../read/amounts';
import { readDay, readDayOfYear, yearOfPartialDay } from '../read/days';
import type { Cell } from '../read/table';
import type { ColumnKey } from '../words/headers';
import type { Interview } from './questions';
import { dayOrderOf, loneMarkOf } from './spelling';

/** Null is "not known", and false is a plain "no", also in place of a date. */
export type Value = string | number | boolean | null;

export type Fault = 'amount' | 'day' | 'partialDay' | 'word' | 'tooLong' | 'formula';

export interface Reading {
  value: Value;
  fault?: Fault;
  isRounded?: boolean;
  /** The currency that an amount names. */
  sign?: string;
  /** A part of the price, in place of an amount. */
  share?: number;
  /** "03-15", of a date that shows no year. The rest of the reading holds only if none is found for it. */
  dayOfYear?: string;
}

/** Gives nothing where the cell only marks an empty place, as "-" and "0000-00-00" do. */
export type CellReader = (cell: Cell) => Reading | undefined;

/** What a column's spelling is decided from. */
export interface ColumnContext {
  header: string;
  cells(): Cell[];
  /** Of all the file's columns of amounts, or of days. */
  cellsInFile(isOfKind: (key: string) => boolean): Cell[];
  from1904: boolean | undefined;
  /** In the journal's own export, "-" is a text like any other. */
  isExport: boolean;
  today: Day;
  interview: Interview;
}

function inWords(cell: Cell, values: Partial<Record<string, Value>>, fault: Fault): Reading | undefined {
  if (marksGap(cell)) return undefined;
  const word = plainWordOf(cell) ?? '';
  return word in values ? { value: values[word]! } : { value: null, fault };
}

function amountReader({ header, cells, cellsInFile, interview }: ColumnContext): CellReader {
  const loneMark = loneMarkOf(cells(), () => cellsInFile(isAmountColumn), interview);
  const isInPercent = /[%％]$|\([%％]\)/.test(header) && !/\d/.test(header);
  return (cell) => {
    const amount = readSheetAmount(cell, loneMark);
    const share =
      amount && isInPercent ? amount.cents / (amount.cents <= 100 ? 100 : 100_00) : readShare(cell);
    if (share !== null) return { value: null, share };
    return amount
      ? {
          value: amount.cents,
          isRounded: amount.isRounded,
          sign: splitAmount(cell.text).sign,
        }
      : inWords(cell, { unknown: null, free: 0 }, 'amount');
  };
}

function dayReader(
  isPast: boolean,
  { cells, cellsInFile, interview, from1904, today }: ColumnContext,
): CellReader {
  const order = dayOrderOf(cells(), () => cellsInFile(isDayColumn), interview);
  const said = isPast ? { yes: UNKNOWN_DAY, no: false, unknown: null } : { unknown: null };
  const withoutDay = (year: string): Reading => ({
    value: isPast && year <= today ? UNKNOWN_DAY : null,
    fault: 'partialDay',
  });
  return (cell) => {
    const value = readDay(cell.text, order, from1904);
    if (value) return { value };
    const stored = cell.day?.slice(5);
    const orders = stored ? (['mdy', 'dmy'] as const) : [order];
    const dayOfYear = orders
      .map((each) => readDayOfYear(cell.text, each))
      .find((day) => day && day === (stored ?? day));
    if (dayOfYear) return { ...withoutDay(''), dayOfYear };
    const year = cell.day?.slice(0, 4) ?? yearOfPartialDay(cell.text);
    return year ? withoutDay(year) : inWords(cell, said, 'day');
  };
}

/** Typed into a spreadsheet, the scale 1/3 and the wig size 8-9 become dates, and 1:6 becomes a time. */
function sizeAsTyped({ text, day }: Cell, key: ColumnKey): string {
  const isScale = key === 'details.scale';
  const [, hour, minute] = /^0?(1):0?(\d\d?)(?::00)?(?: AM)?$/i.exec(text) ?? [];
  if (isScale && hour) return `${hour}:${minute}`;
  const dayOfYear = day?.slice(5) ?? (/[a-z月]/i.test(text) ? readDayOfYear(text, 'mdy') : null);
  if (!dayOfYear) return text;
  const [small, large] = dayOfYear
    .split('-')
    .map(Number)
    .sort((a, b) => a - b);
  return `${small}${small === 1 ? '/' : '-'}${large}`;
}

function textReader(key: ColumnKey, { isExport }: ColumnContext): CellReader {
  const isLine = COLUMNS[key].kind === 'line';
  const most =
    key === 'name' || key === 'notes'
      ? Infinity
      : key === 'wish.link'
        ? MAX_LINK
        : isLine
          ? MAX_LINE
          : MAX_NOTES;
  // Any other line of text is valid if it is short enough, which is much quicker to see.
  const schema = isLine && isOfExports(key) ? COLUMNS[key].schema : undefined;
  const isSize = /^details\.(scale|.*Size|.*Girth|.*Length)$/.test(key);
  return (cell) => {
    if (!isExport && (isPlaceholder(cell) || /^n\/a$/i.test(cell.text))) return undefined;
    const text = isSize ? sizeAsTyped(cell, key) : (key === 'wish.link' && cell.link) || cell.text;
    if (schema && !schema.isValidSync(text)) return { value: null, fault: 'word' };
    return fitsIn(text, most) ? { value: text } : { value: null, fault: 'tooLong' };
  };
}

function kindReader(key: ColumnKey, context: ColumnContext): CellReader {
  const { kind, words } = COLUMNS[key];
  if (kind === 'amount') return amountReader(context);
  if (isDayColumn(key)) return dayReader(kind === 'pastDay', context);
  if (kind === 'flag')
    return (cell) =>
      /^[01]$/.test(cell.text)
        ? { value: cell.text === '1' }
        : inWords(cell, { yes: true, no: false }, 'word');
  if (!words) return textReader(key, context);
  // An unknown category or status is asked about, so it is no fault.
  const fault = key === 'category' || key === 'status' ? undefined : 'word';
  return (cell) => {
    const value = words.meaningOf(cell.text);
    return value ? { value } : marksGap(cell) ? undefined : { value: null, fault };
  };
}

/** Decides the column's spelling, and gives the reader of its cells. */
export function readerOf(key: ColumnKey, context: ColumnContext): CellReader {
  const read = kindReader(key, context);
  // A column repeats most of its cells.
  return memoizeByKey((cell: Cell) => (cell.isUncomputed ? { value: null, fault: 'formula' } : read(cell)));
}
