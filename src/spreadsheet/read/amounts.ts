import { MAX_AMOUNT, readAmount } from '@/domain/money';
import type { Cents } from '@/domain/types';
import { splitSign } from '../words/currencies';
import type { Cell } from './table';

/** What a lone mark before three digits does, as in "1.250". */
export type LoneMark = 'thousands' | 'decimals';

const BARE = /^[\d.,]*$/;
const LONE_MARK = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** An amount's currency sign, if it has one, and its digits. */
export const splitAmount = (cell: Cell): { sign: string; rest: string } =>
  typeof cell === 'number' || BARE.test(cell) ? { sign: '', rest: String(cell) } : splitSign(cell);

function rounded(value: number): Cents | null {
  const cents = Math.round(Number((value * 100).toPrecision(15)));
  return cents >= 0 && cents <= MAX_AMOUNT ? Math.abs(cents) : null;
}

/** Null if it cannot be read. A workbook's own numbers are rounded to hundredths, as it shows them. */
export function readSheetAmount(cell: Cell, loneMark: LoneMark): Cents | null {
  if (typeof cell === 'number') return rounded(cell);
  const digits = splitAmount(cell).rest.replace(/^\+|[.,]-+$|\(税込み?\)$/g, '');
  const groupMark = loneMark === 'thousands' ? LONE_MARK.exec(digits)?.[1] : undefined;
  // An exponent, or the noise of floating point.
  if (/^\d+([.,]\d+)?e[+-]?\d+$|^\d+[.,]\d\d(0{6}|9{6})\d+$/i.test(digits))
    return rounded(Number(digits.replace(',', '.')));
  const amount = readAmount(digits, groupMark ?? '');
  const read = amount === 'tooManyDecimals' ? readAmount(digits.replace(/([.,]\d\d)0+$/, '$1'), '') : amount;
  return typeof read === 'number' ? read : null;
}

/** A cell of `column` such as "1.250" that neither the column nor the rest of the file shows to be thousands. */
export function doubtfulAmount(column: readonly Cell[], file: () => readonly Cell[]): string | undefined {
  const digitsOf = (cells: readonly Cell[]) =>
    cells.filter((cell) => typeof cell === 'string').map((cell) => splitAmount(cell).rest);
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
