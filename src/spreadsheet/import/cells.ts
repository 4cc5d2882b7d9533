import { UNKNOWN_DAY } from '@/domain/days';
import { MAX_LINE, MAX_NOTES } from '@/domain/field-kinds';
import { onePerName } from '@/domain/memoize';
import { countCharacters } from '@/domain/text';
import type { Day } from '@/domain/types';
import { COLUMNS, isDayColumn } from '../columns';
import { readSheetAmount } from '../read/amounts';
import { readDay, yearOfPartialDay } from '../read/days';
import type { Cell, Line } from '../read/table';
import type { ColumnKey } from '../words/headers';
import { PLAIN_WORDS } from '../words/values';
import type { SheetColumn } from './layout';
import type { Interview } from './questions';
import { dayOrderOf, loneMarkOf } from './spelling';

/** Null is "not known", and false is a plain "no", also in place of a date. */
export type Value = string | number | boolean | null;

export type Fault = 'amount' | 'day' | 'partialDay' | 'word' | 'tooLong';

/** Nothing where the cell only marks an empty place, as "-" and "0000-00-00" do. */
export type Reading = { value: Value; fault?: Fault } | undefined;

export interface Sheet {
  lines: readonly Line[];
  columns: readonly SheetColumn[];
  from1904: boolean | undefined;
  today: Day;
  interview: Interview;
}

export const isPlaceholder = (cell: Cell): boolean =>
  /^([-–—−ー/.]*|0+([-/.]0+){2}( 00:00:00)?)$/.test(String(cell));

const fitsIn = (text: string, most: number) => text.length <= most || countCharacters(text) <= most;

function inWords(cell: Cell, values: Partial<Record<string, Value>>, fault: Fault): Reading {
  const word = isPlaceholder(cell) ? 'nothing' : (PLAIN_WORDS.meaningOf(String(cell)) ?? '');
  if (word === 'nothing') return undefined;
  return word in values ? { value: values[word]! } : { value: null, fault };
}

/** Decides the column's spelling, and gives the reader of its cells. */
export function readerOf(key: ColumnKey, index: number, sheet: Sheet): (cell: Cell) => Reading {
  const { kind, words } = COLUMNS[key];
  const { lines, columns, interview, from1904, today } = sheet;
  const cellsAt = (at: number) => lines.map(({ cells }) => cells[at] ?? '').filter((cell) => cell !== '');
  const cellsOfKind = (test: (other: ColumnKey) => boolean) => () =>
    columns.flatMap((other) =>
      other.target in COLUMNS && test(other.target as ColumnKey) ? cellsAt(other.index) : [],
    );

  if (kind === 'amount') {
    const loneMark = loneMarkOf(
      cellsAt(index),
      cellsOfKind((other) => COLUMNS[other].kind === 'amount'),
      interview,
    );
    return onePerName((cell: Cell) => {
      const value = readSheetAmount(cell, loneMark);
      return value === null ? inWords(cell, { unknown: null, free: 0 }, 'amount') : { value };
    });
  }
  if (isDayColumn(key)) {
    const order = dayOrderOf(cellsAt(index), cellsOfKind(isDayColumn), interview);
    const said = kind === 'day' ? { unknown: null } : { yes: UNKNOWN_DAY, no: false, unknown: null };
    return onePerName((cell: Cell): Reading => {
      const value = readDay(cell, order, from1904);
      if (value) return { value };
      const year = yearOfPartialDay(cell);
      if (!year) return inWords(cell, said, 'day');
      return { value: kind === 'pastDay' && year <= today ? UNKNOWN_DAY : null, fault: 'partialDay' };
    });
  }
  if (kind === 'flag') {
    return (cell) =>
      /^\d$/.test(String(cell)) && Number(cell) < 2
        ? { value: Number(cell) === 1 }
        : inWords(cell, { yes: true, no: false }, 'word');
  }
  if (words) {
    const meaningOf = onePerName((text) => words.meaningOf(text));
    // An unknown category or status is asked about, so it is no fault.
    const fault = key === 'category' || key === 'status' ? undefined : 'word';
    return (cell) => {
      const value = meaningOf(String(cell));
      return value ? { value } : isPlaceholder(cell) ? undefined : { value: null, fault };
    };
  }
  const most = key === 'name' || key === 'notes' ? Infinity : kind === 'line' ? MAX_LINE : MAX_NOTES;
  return (cell) => (fitsIn(String(cell), most) ? { value: String(cell) } : { value: null, fault: 'tooLong' });
}
