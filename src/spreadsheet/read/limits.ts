import { t } from '@lingui/core/macro';
import { Refusal } from '@/domain/refusal';

export const MB: number = 2 ** 20;
export const MAX_TEXT_MB = 50;
/** A workbook is read in parts, and most of a large one is pictures. */
export const MAX_WORKBOOK_MB = 1000;
export const MAX_UNPACKED_MB = 200;
export const MAX_ROWS = 100_000;
export const MAX_COLUMNS = 200;
export const MAX_CELLS = 5_000_000;
/** Three times what Excel allows. */
export const MAX_CELL_LENGTH = 100_000;
/** How far down the header may stand. */
export const HEADER_ROOM = 50;

export const tooLarge = (name: string, MAX_MB: number): Refusal =>
  new Refusal(t`“${name}” is larger than ${MAX_MB} MB. Split it and import the parts.`);

export const tooLargeUnpacked = (name: string): Refusal =>
  new Refusal(t`“${name}” is too large once it is unpacked. Save the sheet as CSV and try again.`);

export function tooManyRows(name: string): Refusal {
  const limit = MAX_ROWS.toLocaleString();
  return new Refusal(t`“${name}” has more than ${limit} rows. Split it and import the parts.`);
}

export const tooManyColumns = (name: string): Refusal =>
  new Refusal(t`“${name}” has more than ${MAX_COLUMNS} columns. Remove those that you do not need.`);

export function tooManyCells(name: string): Refusal {
  const limit = MAX_CELLS.toLocaleString();
  return new Refusal(t`“${name}” has more than ${limit} cells. Split it and import the parts.`);
}

export const notASpreadsheet = (name: string): Refusal =>
  new Refusal(t`“${name}” is not a spreadsheet that can be read. Save it as CSV or XLSX and try again.`);

/** Counts a file's rows and cells while they are read, and refuses at the first that is too many. */
export class CellCounter {
  private rows = 0;
  private cells = 0;

  constructor(private readonly name: string) {}

  startTab(): void {
    this.rows = 0;
  }

  /** `width` reaches to the row's last filled cell. */
  addRow(width: number): void {
    if (width > MAX_COLUMNS) throw tooManyColumns(this.name);
    if (++this.rows > MAX_ROWS + HEADER_ROOM) throw tooManyRows(this.name);
    this.addCells(width);
  }

  addCells(count: number): void {
    if ((this.cells += count) > MAX_CELLS) throw tooManyCells(this.name);
  }
}
