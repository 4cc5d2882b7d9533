import { memoizeByKey } from '@/domain/memoize';
import type { Day } from '@/domain/types';
import type { Bytes } from '@/platform/bytes';
import { unguard } from '../guard';
import { MAX_CELL_LENGTH, notASpreadsheet } from './limits';

/** A picture in a workbook. Its bytes stay in the file until they are asked for. */
export interface Picture {
  name: string;
  size: number;
  checksum: number;
  read(): Promise<Bytes>;
}

/** A cell of a text file has only its text. */
export interface Cell {
  /** As the spreadsheet program shows it, except that a whole date is always `YYYY-MM-DD`. */
  text: string;
  /** A workbook's numbers have no spelling to decide. */
  number?: number;
  /** The cell stores more decimals than it shows. */
  isRounded?: boolean;
  /** The day stored behind a date, which may show only a part of it. */
  day?: Day;
  link?: string;
  comment?: string;
  pictures?: Picture[];
  isBold?: boolean;
  /** A formula whose result the file does not hold. The text is the formula. */
  isUncomputed?: boolean;
  /** How many columns it is merged across. */
  span?: number;
  /** It is merged with the cell above, and repeats it. */
  isRepeat?: boolean;
}

export interface Line {
  /** As the spreadsheet numbers it. */
  number: number;
  cells: Cell[];
  /** In a text file, how many cells were written, with the empty ones at its end. */
  width?: number;
  isHidden?: boolean;
}

/** A tab of a workbook or a whole text file, without its empty rows. */
export interface Table {
  /** The tab's. A text file has none. */
  name: string;
  lines: Line[];
  isHidden?: boolean;
  /** The workbook counts its days from 1904, not from 1900. */
  from1904?: boolean;
}

export const EMPTY: Cell = { text: '' };

export const isFilled = ({ text, comment, pictures }: Cell): boolean =>
  text !== '' || comment !== undefined || pictures !== undefined;

export const cellAt = ({ cells }: Line, index: number): Cell => cells[index] ?? EMPTY;

/** The cells with words or figures of their own. */
export const writtenIn = ({ cells }: Line): Cell[] =>
  cells.filter(({ text, isRepeat }) => text !== '' && !isRepeat);

const INVISIBLE = /[\0-\x08\x0b\x0c\x0e-\x1f\u200b\ufeff]/g;

export const tidy = (text: string): string => text.replace(INVISIBLE, '').trim();

/** Gives one cell for equal texts, so that what a column repeats is read once. */
export const cellMaker = (fileName: string): ((written: string) => Cell) =>
  memoizeByKey((written) => {
    if (written.length > MAX_CELL_LENGTH) throw notASpreadsheet(fileName);
    return { text: tidy(unguard(written.trim())) };
  });

/** As a spreadsheet names it. */
export const columnLetter = (index: number): string =>
  (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
