import { MAX_AMOUNT, readAmount } from '@/domain/money/amounts';
import { splitSign } from '@/domain/money/currency-signs';
import type { Cents } from '@/domain/types';
import type { Cell } from './table';

/** What a lone mark before three digits does, as in "1.250". */
export type LoneMark = 'thousands' | 'decimals';

const BARE = /^[\d.,]*$/;
const LONE_MARK = /^[1-9]\d{0,2}([.,])\d{3}$/;

const MULTIPLES: Record<string, number> = { k: 1e3, 千: 1e3, w: 1e4, 万: 1e4, 萬: 1e4, 만: 1e4 };
const LONGEST = 40;

/** An amount's currency sign, if it has one, and its digits. */
export const splitAmount = (text: string): { sign: string; rest: string } =>
  BARE.test(text) || text.length > LONGEST ? { sign: '', rest: text } : splitSign(text);

export interface SheetAmount {
  cents: Cents;
  /** It had more than two decimals, or more than its cell shows. */
  isRounded: boolean;
}

function rounded(value: number, isRounded: boolean = false): SheetAmount | null {
  const exact = Number((value * 100).toPrecision(13));
  const cents = Math.abs(Math.round(exact));
  return exact >= 0 && cents <= MAX_AMOUNT ? { cents, isRounded: isRounded || cents !== exact } : null;
}

/** "1.2万", "1k", and "1万2" or "1万2000", which are both 12,000. */
function multiplied(digits: string): number | undefined {
  const [, lead, unit, tail = '', tailUnit] =
    /^(\d+(?:[.,]\d{1,2})?) ?([k千w万萬만])([\d,]*)(千)?$/i.exec(digits) ?? [];
  if (!lead || !unit) return undefined;
  const multiple = MULTIPLES[unit.toLowerCase()]!;
  const tailMultiple = tailUnit ? 1e3 : tail.length === 1 ? multiple / 10 : 1;
  return Number(lead.replace(',', '.')) * multiple + Number(tail.replace(',', '')) * tailMultiple;
}

/** Null if it cannot be read. */
export function readSheetAmount(cell: Cell, loneMark: LoneMark): SheetAmount | null {
  if (cell.day || cell.text.endsWith('%') || cell.text.length > LONGEST) return null;
  if (cell.number !== undefined) return rounded(cell.number, cell.isRounded);
  const digits = splitAmount(cell.text).rest.replace(/^\+|[.,]-+$| ?\(税込み?\)$/g, '');
  const groupMark = loneMark === 'thousands' ? LONE_MARK.exec(digits)?.[1] : undefined;
  const cents = readAmount(digits, groupMark ?? '');
  if (typeof cents === 'number') return { cents, isRounded: false };
  if (cents === 'tooManyDecimals')
    return rounded(Number(digits.replace(/\D(?=.*\D)/g, '').replace(',', '.')));
  if (/^\d+([.,]\d+)?e[+-]?\d+$/i.test(digits)) return rounded(Number(digits.replace(',', '.')));
  const value = multiplied(digits);
  return value === undefined ? null : rounded(value);
}

/** Of "30%", 0.3. */
export function readShare({ text }: Cell): number | null {
  const percent = /^(\d{1,3}(?:[.,]\d+)?) ?[%％]$/.exec(text)?.[1];
  return percent ? Number(percent.replace(',', '.')) / 100 : null;
}

/** A cell of `column` such as "1.250" that neither the column nor the rest of the file shows to be thousands. */
export function doubtfulAmount(column: readonly Cell[], file: () => readonly Cell[]): string | undefined {
  const digitsOf = (cells: readonly Cell[]) =>
    cells.filter(({ number }) => number === undefined).map(({ text }) => splitAmount(text).rest);
  const own = digitsOf(column);
  const lone = own.filter((digits) => LONE_MARK.test(digits));

  function groups(mark: string, example: string): boolean {
    for (const cells of [own, digitsOf(file())]) {
      const telling = cells.filter((digits) => !LONE_MARK.test(digits));
      const decimalMarks = new Set(telling.map(decimalMarkOf));
      if (decimalMarks.has(mark)) return false;
      if (decimalMarks.has(mark === '.' ? ',' : '.')) return true;
    }
    // With nothing to go by it is read as it would be if it were typed here.
    return typeof readAmount(example) === 'number';
  }

  return ['.', ',']
    .map((mark) => [mark, lone.find((digits) => digits.includes(mark))] as const)
    .find(([mark, example]) => example && !groups(mark, example))?.[1];
}

/** Of "14,99" the comma, and of "1,200,000" the point. */
function decimalMarkOf(digits: string): string | undefined {
  const last = /([.,])\d+$/.exec(digits)?.[1];
  if (!last || digits.indexOf(last) === digits.lastIndexOf(last)) return last;
  return last === '.' ? ',' : '.';
}
