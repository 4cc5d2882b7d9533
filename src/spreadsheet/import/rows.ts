import { fold } from '@/domain/text';
import type { Category } from '@/domain/types';
import { readSheetAmount } from '../read/amounts';
import type { Cell, Line } from '../read/table';
import { CATEGORY_WORDS, PLAIN_WORDS, TOTAL_LABEL } from '../words/values';
import { isPlaceholder } from './cells';
import { isPrice, type SheetColumn, type Target } from './layout';

export interface ItemLine extends Line {
  /** The category named by the last heading row above it, such as "Wigs". */
  section: Category | undefined;
}

const isNumber = (cell: Cell) => readSheetAmount(cell, 'thousands') !== null;
const saysNothing = (cell: Cell) =>
  isNumber(cell) || isPlaceholder(cell) || PLAIN_WORDS.meaningOf(String(cell)) === 'no';
const isTotalLabel = (cell: Cell) => String(cell).length < 40 && TOTAL_LABEL.test(fold(String(cell)));

/** Tells the items from totals, headings and rows that are only numbered. */
export function sortLines(
  lines: readonly Line[],
  columns: readonly SheetColumn[],
): { items: ItemLine[]; others: Line[] } {
  const indexOf = (key: Target) => columns.find(({ target }) => target === key)?.index ?? -1;
  const nameAt = (['name', 'details.sculpt', 'characters'] as const).map(indexOf);
  const categoryAt = indexOf('category');
  const priceAt = columns.find(({ target }) => isPrice(target))?.index ?? -1;
  const items: ItemLine[] = [];
  const others: Line[] = [];
  let section: Category | undefined;

  for (const line of lines) {
    const { cells } = line;
    const filled = cells.filter((cell) => cell !== '');
    const name = nameAt.map((index) => cells[index] ?? '').find((cell) => cell !== '');
    const heading = filled.length === 1 && columns.length > 1 && CATEGORY_WORDS.meaningOf(String(filled[0]));
    const isTotal =
      name === undefined
        ? filled.some(isTotalLabel)
        : !CATEGORY_WORDS.meaningOf(String(cells[categoryAt] ?? '')) && [name, filled[0]!].some(isTotalLabel);
    const isBare = name === undefined && filled.every(saysNothing);
    if (heading) section = heading;
    if (isBare && !readSheetAmount(cells[priceAt] ?? '', 'thousands')) continue;
    if (heading || isTotal || isBare || (name === undefined && filled.length === 1)) others.push(line);
    else items.push({ ...line, section });
  }
  return { items, others };
}

/** Two 32-bit FNV-1a hashes with different multipliers, so that 100,000 rows do not collide. */
function hash(text: string): string {
  let [first, second] = [0x811c9dc5, 0x811c9dc5];
  for (let at = 0; at < text.length; at += 1) {
    first = Math.imul(first ^ text.charCodeAt(at), 0x01000193);
    second = Math.imul(second ^ (second >>> 15) ^ text.charCodeAt(at), 0x5bd1e995);
  }
  return `${(first >>> 0).toString(36)}-${(second >>> 0).toString(36)}`;
}

/** Names each row by its cells, and equal rows by their count, whatever the collector answers. */
export function rowKeys(): (line: Line) => string {
  const counts = new Map<string, number>();
  return ({ cells }) => {
    const key = hash(cells.join('\0'));
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return `${key}-${count}`;
  };
}
