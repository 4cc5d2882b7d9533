// What cells hold, whatever their header says.
import { fold } from '@/domain/text';
import { COLUMNS, isDayColumn } from '../columns';
import { readShare, readSheetAmount, splitAmount } from '../read/amounts';
import { DAY_ORDERS, readDay, readDayOfYear, yearOfPartialDay } from '../read/days';
import type { Cell } from '../read/table';
import { groupOf } from '../words/groups';
import type { ColumnKey } from '../words/headers';
import { PLAIN_WORDS, SUMMARY_LABEL, TOTAL_LABEL } from '../words/values';

export const isPlaceholder = ({ text }: Cell): boolean =>
  /^([-–—−ー/.]*|[$€£¥] *-|0+([-/.]0+){2}( 00:00:00)?)$/.test(text);

export const plainWordOf = ({ text }: Cell): string | undefined => PLAIN_WORDS.meaningOf(text);

/** "-", "n/a" or "none". */
export const marksGap = (cell: Cell): boolean => isPlaceholder(cell) || plainWordOf(cell) === 'nothing';

export const holdsAmount = (cell: Cell): boolean =>
  /\d/.test(cell.text) && readSheetAmount(cell, 'thousands') !== null;

export const holdsDate = ({ text, day }: Cell): boolean =>
  day !== undefined ||
  (/\d/.test(text) && DAY_ORDERS.some((order) => readDay(text, order) ?? readDayOfYear(text, order)));

export const isFigure = (cell: Cell): boolean =>
  holdsAmount(cell) || holdsDate(cell) || readShare(cell) !== null;

const isYesOrNo = (cell: Cell) => ['yes', 'no'].includes(plainWordOf(cell) ?? '');

export const isLink = ({ text, link }: Cell): boolean =>
  link !== undefined || /^(https?:\/\/|www\.)\S+$/i.test(text);

/** A stock or article number, such as `XK-204`. */
export const isCode = ({ text }: Cell): boolean => /^[#\w./-]*\d\d[\w./-]*$/.test(text);

export function isTotalLabel({ text }: Cell): boolean {
  if (text.length > 40 || !/tot|sum|aver|gesamt|ｔ|[均计計总總総]/i.test(text)) return false;
  const [, ofWhat] = /^totals?,? (.+)$/i.exec(text) ?? [];
  return TOTAL_LABEL.test(fold(text)) || (ofWhat !== undefined && !groupOf(ofWhat).name);
}

export const isSummaryLabel = (text: string): boolean => text.length < 40 && SUMMARY_LABEL.test(fold(text));

export function fits(key: ColumnKey, cell: Cell): boolean {
  const { kind, words } = COLUMNS[key];
  if (words) return Boolean(words.meaningOf(cell.text));
  if (kind === 'amount') return holdsAmount(cell) || readShare(cell) !== null || plainWordOf(cell) === 'free';
  if (kind === 'flag') return isYesOrNo(cell) || /^[01]$/.test(cell.text);
  if (isDayColumn(key))
    return (
      holdsDate(cell) || yearOfPartialDay(cell.text) !== undefined || (kind === 'pastDay' && isYesOrNo(cell))
    );
  if (key === 'wish.link') return isLink(cell);
  if (key === 'quantity') return /\d/.test(cell.text.normalize('NFKC'));
  if (/Number$|^details\..*(scale|Size|Girth|Length)$/.test(key)) return true;
  return !isFigure(cell) && !isYesOrNo(cell);
}

/** From 0 to 1. Cells that only mark a gap say nothing either way. */
export function shareOf(cells: readonly Cell[], test: (cell: Cell) => boolean): number {
  const telling = cells.filter((cell) => !marksGap(cell) && plainWordOf(cell) !== 'unknown');
  return telling.length === 0 ? 0.5 : telling.filter(test).length / telling.length;
}

export const varietyOf = (cells: readonly Cell[]): number =>
  new Set(cells.map(({ text }) => text)).size / Math.max(1, cells.length);

/** Amounts, and not row numbers, quantities, years or order numbers. */
export function looksLikePrices(cells: readonly Cell[]): boolean {
  if (shareOf(cells, holdsAmount) <= 0.5) return false;
  if (cells.some(({ text }) => splitAmount(text).sign || /[.,]\d\d?$/.test(text))) return true;
  const all = (pattern: RegExp) => cells.every(({ text }) => pattern.test(text));
  const isCounter =
    cells.length > 1 && cells.every(({ text }, at) => Number(text) === Number(cells[0]!.text) + at);
  const areIds = all(/^\d{5,}$/) && !all(/0$/);
  const areYears = all(/^(19[5-9]|20[0-3])\d$/) && !all(/0$/);
  return !isCounter && !areIds && !areYears && !all(/^[1-5]$/);
}
