import { t } from '@lingui/core/macro';
import { Refusal } from '@/domain/refusal';
import { unguard } from '../guard';

/** A workbook's numbers stay numbers, since they have no spelling to decide. Empty is `''`. */
export type Cell = string | number;

export interface Line {
  /** As the spreadsheet numbers it. */
  number: number;
  cells: Cell[];
  /** How many cells were written, with the empty ones at its end. */
  width: number;
}

/** A sheet without its empty rows. */
export interface Table {
  name: string;
  lines: Line[];
  /** The workbook counts its days from 1904, not from 1900. */
  from1904?: boolean;
}

export const MAX_ROWS = 100_000;
const MAX_COLUMNS = 200;
/** How far down the header may stand. */
export const HEADER_ROOM = 50;

export function tooManyRows(name: string): Refusal {
  const limit = MAX_ROWS.toLocaleString();
  return new Refusal(t`“${name}” has more than ${limit} rows. Split it and import the parts.`);
}

export const tooManyColumns = (name: string): Refusal =>
  new Refusal(t`“${name}” has more than ${MAX_COLUMNS} columns. Remove those that you do not need.`);

export const notASpreadsheet = (name: string): Refusal =>
  new Refusal(t`“${name}” is not a spreadsheet that can be read. Save it as CSV or XLSX and try again.`);

const INVISIBLE = /[\0-\x08\x0b\x0c\x0e-\x1f\u200b\ufeff]/g;

const tidy = (cell: Cell): Cell =>
  typeof cell === 'number' ? cell : unguard(cell.replace(INVISIBLE, '').trim());

/** Adds a row to a table unless it is empty, and holds the limits. */
export function addLine({ name, lines }: Table, number: number, written: readonly Cell[]): void {
  const cells = written.map(tidy);
  while (cells.at(-1) === '') cells.pop();
  if (cells.length > MAX_COLUMNS) throw tooManyColumns(name);
  if (cells.length > 0 && lines.push({ number, cells, width: written.length }) > MAX_ROWS + HEADER_ROOM)
    throw tooManyRows(name);
}
