import Papa from 'papaparse';
import { amountAsTyped, toDecimal } from '@/domain/money/amounts';
import type { Item } from '@/domain/types';
import type { Snapshot } from '@/journal/snapshot';
import { guard } from '../guard';
import { oneTableOf, type ExportCell } from './tables';

// Where decimals follow a comma, spreadsheets expect semicolons between the cells.
const DECIMAL_MARK = amountAsTyped(150).includes(',') ? ',' : '.';
const SEPARATOR = DECIMAL_MARK === ',' ? ';' : ',';
// Without it Excel does not take the file for UTF-8.
const BYTE_ORDER_MARK = '\ufeff';

/** Most cells are empty, and the library is quickest with null. */
function textOf(cell: ExportCell): string | null {
  if (typeof cell === 'string') return cell ? guard(cell) : null;
  return 'day' in cell ? cell.day : toDecimal(cell.amount).replace('.', DECIMAL_MARK);
}

export function writeCsv(items: readonly Item[], snapshot: Snapshot): string {
  const { header, rows } = oneTableOf(items, snapshot);
  // Any mark that a spreadsheet might split at is quoted, so no part of a cell can start a formula.
  const quotes = (cell: string) => /[,;\t]/.test(cell);
  const csv = Papa.unparse([header, ...rows.map((row) => row.map(textOf))], { delimiter: SEPARATOR, quotes });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
