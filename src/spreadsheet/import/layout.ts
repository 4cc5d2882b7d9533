import { memoize } from '@/domain/memoize';
import { COLUMNS } from '../columns';
import { readSheetAmount } from '../read/amounts';
import { DAY_ORDERS, readDay } from '../read/days';
import { HEADER_ROOM, MAX_ROWS, tooManyRows, type Cell, type Line, type Table } from '../read/table';
import { splitSign } from '../words/currencies';
import { HEADERS, type ColumnKey } from '../words/headers';
import { PLAIN_WORDS } from '../words/values';

/** `toNotes` keeps a column in the notes under its header. */
export type Target = ColumnKey | 'toNotes' | 'drop';

export interface SheetColumn {
  index: number;
  header: string;
  /** Its first few cells. */
  examples: Cell[];
  /** What it was matched to. Two columns may both claim to be the price. */
  target: Target;
}

interface Layout {
  header: Line | undefined;
  /** No header was understood, so the columns were matched by their cells. */
  isGuessed: boolean;
  /** Those that hold anything. */
  columns: SheetColumn[];
  titles: Line[];
  lines: Line[];
}

const isAmount = (cell: Cell) => readSheetAmount(cell, 'thousands') !== null;
const isDate = (cell: Cell) => DAY_ORDERS.some((order) => readDay(cell, order));
const isFigure = (cell: Cell) => isAmount(cell) || isDate(cell);
const isYesOrNo = (cell: Cell) => ['yes', 'no'].includes(PLAIN_WORDS.meaningOf(String(cell)) ?? '');

const WITH_SHIPPING = /(incl\S*|inc\.?|with|w\/|\+) ?(ship|post)|含[邮运]|包邮|送料込/i;

/** "Price (€)", "Date (sold)" and "名称/Name" mean what their known part does. */
function meaningsOf(header: Cell): readonly ColumnKey[] {
  const whole = String(header).normalize('NFKC');
  const bare = splitSign(whole).rest.replace(/\([^)]*\)|\[[^\]]*\]| in$/g, '');
  const turned = whole.replace(/^(.*)\((.*)\)$/, '$2 $1');
  const tries = [whole, turned, bare, ...bare.split(/[/\n]|(?<=[^\0-\x7f]) +(?=[a-z])/i)];
  const meanings = tries.map((text) => HEADERS.meaningsOf(text)).find(({ length }) => length > 0) ?? [];
  return meanings[0] === 'price' && WITH_SHIPPING.test(whole) ? ['purchase.totalPrice'] : meanings;
}

function fits(key: ColumnKey, cell: Cell): boolean {
  const { kind, words } = COLUMNS[key];
  if (words) return Boolean(words.meaningOf(String(cell)));
  if (kind === 'amount') return isAmount(cell);
  if (kind === 'flag') return isYesOrNo(cell);
  return kind === 'day' ? isDate(cell) : kind !== 'pastDay' || isDate(cell) || isYesOrNo(cell);
}

const shareFitting = (key: ColumnKey, examples: Cell[]) =>
  examples.filter((cell) => fits(key, cell)).length / examples.length;

function findHeader(lines: Line[]): { at: number; isKnown: boolean } {
  const top = lines.slice(0, HEADER_ROOM);
  const widths = top.map(({ cells }) => cells.filter((cell) => cell !== '').length);
  const scores = top.map(({ cells }) => {
    const known = new Set(cells.map((cell) => meaningsOf(cell)[0]).filter(Boolean));
    return known.size - cells.filter(isFigure).length + (known.has('name') ? 0.5 : 0);
  });
  const best = Math.max(...scores);
  const start = widths.findIndex((width) => width > Math.max(...widths) / 2);
  if (
    best >= 2 ||
    (best > 1 && scores.indexOf(best) <= start + 1 && widths[scores.indexOf(best)]! >= widths[start]! / 2)
  )
    return { at: scores.indexOf(best), isKnown: true };
  // Words in another language, above a column of figures.
  const [first, ...rest] = top.slice(start);
  const headsFigures = (cell: Cell, index: number) =>
    cell !== '' &&
    rest.length > 0 &&
    rest.every(({ cells }) => !cells[index] || isFigure(cells[index])) &&
    rest.some(({ cells }) => cells[index]);
  const isHeader =
    !first!.cells.some((cell) => isFigure(cell) || fits('category', cell)) && first!.cells.some(headsFigures);
  return { at: isHeader ? start : -1, isKnown: false };
}

const isCounter = (examples: Cell[]) =>
  examples.length > 1 && examples.every((cell, index) => Number(cell) === Number(examples[0]) + index);

function matchColumns(columns: SheetColumn[], isGuessed: boolean): void {
  const has = (key: ColumnKey) => columns.some(({ target }) => target === key);
  for (const column of columns) {
    const open = meaningsOf(column.header).filter((key) => isPrice(key) || key === 'notes' || !has(key));
    const shares = open.map((key) => shareFitting(key, column.examples));
    column.target = open[shares.indexOf(Math.max(...shares))] ?? 'toNotes';
  }
  function claim(key: ColumnKey, suits: (examples: Cell[]) => boolean) {
    const column = columns.find(({ target, examples }) => target === 'toNotes' && suits(examples));
    if (column && !has(key)) column.target = key;
  }
  for (const key of ['category', 'status'] as const) claim(key, (cells) => shareFitting(key, cells) > 0.8);
  if (isGuessed) {
    claim('purchase.orderDate', (cells) => cells.some((cell) => isDate(cell) && !isAmount(cell)));
    claim('price', (cells) => shareFitting('price', cells) > 0.5 && !isCounter(cells));
  }
  if (!has('details.sculpt') && !has('characters')) claim('name', (cells) => !cells.every(isFigure));
}

export const isPrice = (target: Target): boolean => target === 'price' || target === 'purchase.totalPrice';

const EXAMPLES = 30;

/** Finds the header, if there is one, and what each column seems to be. */
export const layoutOf: (table: Table) => Layout = memoize((table) => {
  const { at, isKnown } = findHeader(table.lines);
  const header = table.lines[at];
  const isHeaderAgain = ({ cells }: Line) =>
    header?.cells.every((cell, index) => String(cell).toLowerCase() === String(cells[index]).toLowerCase());
  const lines = table.lines.slice(at + 1).filter((line) => !isHeaderAgain(line));
  if (lines.length > MAX_ROWS) throw tooManyRows(table.name);

  const found: SheetColumn[] = [];
  for (const { cells } of lines) {
    cells.forEach((cell, index) => {
      if (cell === '') return;
      found[index] ??= { index, header: String(header?.cells[index] ?? ''), examples: [], target: 'toNotes' };
      if (found[index].examples.length < EXAMPLES) found[index].examples.push(cell);
    });
  }
  const columns = found.filter(Boolean);
  matchColumns(columns, !isKnown);
  return { header, isGuessed: !isKnown, columns, titles: table.lines.slice(0, Math.max(0, at)), lines };
});

/** As a spreadsheet names it. */
export const columnLetter = (index: number): string =>
  (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
