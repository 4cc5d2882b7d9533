import { EMPTY, type Cell } from '../table';
import type { CellPictures } from './pictures';
import type { Style } from './styles';

/** What all the tabs of a workbook share. */
export interface Shared {
  strings: string[];
  cellOf: (written: string) => Cell;
  styleAt: (index: number) => Style;
  pictures: CellPictures;
}

/** A cell as the file stores it. */
export interface StoredCell {
  type: string;
  style: number;
  metadata: string;
  value: string;
  formula: string | undefined;
}

function valueOf({ type, value }: StoredCell, { strings, cellOf }: Shared, style: Style): Cell {
  if (type === 'b') return { text: value === '1' ? 'TRUE' : 'FALSE' };
  if (type === 'd') return { text: value.slice(0, 10) };
  const number = Number(value);
  if ((type === '' || type === 'n') && Number.isFinite(number)) return style.show(number);
  return cellOf(type === 's' ? (strings[number] ?? '') : value);
}

export function shownCell(stored: StoredCell, shared: Shared): Cell {
  const { type, value, formula, metadata } = stored;
  const [, call, argument = ''] = (formula && /(DISPIMG|HYPERLINK|IMAGE)\("([^"]*)"/.exec(formula)) || [];
  const picture = shared.pictures.get(call === 'DISPIMG' ? argument : metadata);
  if (picture) return { text: '', pictures: [picture] };
  // Such a picture is on the web, and the app fetches nothing.
  if (call === 'IMAGE') return { text: argument };
  if (value === '')
    return formula === undefined || type === 'str' ? EMPTY : { text: `=${formula}`, isUncomputed: true };
  const style = shared.styleAt(stored.style);
  const cell = valueOf(stored, shared, style);
  if (call === 'HYPERLINK') return { ...cell, link: argument };
  return style.isBold ? { ...cell, isBold: true } : cell;
}
