import { t } from '@lingui/core/macro';
import { memoize } from '@/domain/memoize';
import { fold } from '@/domain/text';
import { COLUMNS, isAmountColumn, isDayColumn, isIdColumn, isOfExports } from '../columns';
import { splitAmount } from '../read/amounts';
import { cellAt, columnLetter, isFilled, writtenIn, type Cell, type Line } from '../read/table';
import { CLOSE, EXACT, isAboutTheProduct, matchesOf, type HeaderMatch } from '../words/header-matches';
import { PAYMENT_PARTS, type ColumnKey } from '../words/headers';
import {
  fits,
  holdsAmount,
  isCode,
  holdsDate,
  isFigure,
  isLink,
  isTotalLabel,
  looksLikePrices,
  shareOf,
  varietyOf,
} from './contents';

/** `toNotes` keeps a column in the notes under its header. */
export type Target = ColumnKey | 'toNotes' | 'drop';

export interface SheetColumn {
  /** The same for columns of one header in several tabs, so that a match is changed once for all. */
  id: string;
  index: number;
  header: string;
  /** Its first few cells. */
  examples: Cell[];
  /** What it was matched to. Two columns may both claim to be the price. */
  target: Target;
}

/** A header of two rows has a group, as "Deposit" over "Amount" and "Paid on". */
export interface Header {
  group: string;
  text: string;
}

export const isPrice = (target: Target): boolean => target === 'price' || target === 'purchase.totalPrice';

export function columnTitle({ header, index }: SheetColumn): string {
  const letter = columnLetter(index);
  return header || t`Column ${letter}`;
}

const EXAMPLES = 30;
const OF_A_SALE = { amount: 'sale.price', paidAt: 'sale.soldAt', dueDate: undefined } as const;

/** What "Due" or "Paid" means beside the header of a payment or a sale. */
function partOf(owner: string, text: string): HeaderMatch[] | undefined {
  const part = PAYMENT_PARTS.meaningOf(text.replace(/\(.*\)/, ''));
  const key = matchesOf(owner).find(({ score }) => score >= CLOSE)?.key;
  const [group] = (key === 'owed' ? 'final' : (key ?? '')).split('.');
  const keyOf = (name: keyof typeof OF_A_SALE) => (group === 'sale' ? OF_A_SALE[name] : `${group}.${name}`);
  const parts = part === 'paidAt' ? ([part, 'amount'] as const) : part ? [part] : [];
  const keys = parts.map(keyOf).filter((each): each is ColumnKey => each !== undefined && each in COLUMNS);
  return keys.length > 0
    ? keys.map((each, rank) => ({ key: each, score: EXACT + 0.1 - rank / 100 }))
    : undefined;
}

const OF_AN_EVENT = /^(deposit|final|shipping|other|payment|sale|makeup|creation)\.|deliver|shipped/i;

/** "Sold" over "Price" makes it a sale's, while "Money" or "Details" over it changes nothing. */
function matchesUnder(group: string, text: string): readonly HeaderMatch[] {
  const alone = matchesOf(text);
  const isTyped = alone[0] && (isAmountColumn(alone[0].key) || isDayColumn(alone[0].key));
  if (isTyped && isAboutTheProduct(group)) return [];
  const joined = matchesOf(`${group} ${text}`).filter(
    ({ key, score }) =>
      score >= CLOSE && (score > EXACT - 0.5 || OF_AN_EVENT.test(key) || alone.length === 0),
  );
  return partOf(group, text) ?? (joined.length > 0 ? joined : alone);
}

export const headsAnExport = (headers: readonly Header[]): boolean =>
  headers.some(({ text }) => isIdColumn(matchesOf(text)[0]?.key));

function wordMatches(headers: readonly Header[]): (readonly HeaderMatch[])[] {
  const isRepeated = (text: string) => headers.filter((other) => fold(other.text) === fold(text)).length > 1;
  const isNumbered = (text: string) => matchesOf(text)[0]?.key.startsWith('payment.');
  const isExport = headsAnExport(headers);
  let owner = '';
  function matchesFor({ group, text }: Header): readonly HeaderMatch[] {
    if (group) return matchesUnder(group, text);
    const part = PAYMENT_PARTS.meaningOf(text);
    if (!part || part === 'amount') owner = text;
    // A lone "Due" beside a deposit is the rest's. Where there are several, each is its neighbour's.
    const isNeighbours = owner !== text && (isRepeated(text) || isNumbered(owner));
    return [...((isNeighbours && partOf(owner, text)?.slice(0, 1)) || []), ...matchesOf(text)];
  }
  return headers.map((header) => matchesFor(header).filter(({ key }) => isExport || !isOfExports(key)));
}

/** The header's score, raised by cells that fit. 0 where they rule the meaning out. */
function scoreOf({ key, score }: HeaderMatch, { header, examples }: SheetColumn): number {
  const share = shareOf(examples, (cell) => fits(key, cell));
  const isExact = score > EXACT - 0.5;
  const isTyped = isAmountColumn(key) || isDayColumn(key);
  // Words for a category or a status that are not ours are asked about.
  const mayBeOdd = score >= CLOSE && (key === 'category' || key === 'status');
  if (!isExact && ((share < 0.5 && !mayBeOdd) || (isTyped && isAboutTheProduct(header)))) return 0;
  if (score < CLOSE && (isDayColumn(key) || (isAmountColumn(key) && !looksLikePrices(examples)))) return 0;
  // "Shipping" may hold the carrier, and "Payment" the card.
  const isOtherwise = (isTyped && !isPrice(key)) || key === 'purchase.manualStatus';
  if (isOtherwise && share === 0 && examples.length > 2) return 0;
  if (key === 'name') {
    const saysName = /name|title|名/i.test(header);
    const holdsOther = shareOf(examples, (cell) => isCode(cell) || fits('category', cell)) > 0.8;
    return holdsOther && !saysName ? 0 : score + (saysName ? 0.7 : 0.5) + varietyOf(examples) / 10;
  }
  // Beside a column of names, "Doll" says whose they are only if some doll has several.
  if (key === 'characters' && /^doll$/i.test(header) && varietyOf(examples) === 1) return 0;
  // A status that only ever says whether it is paid says nothing of delivery.
  return score + share / 2 + (key === 'purchase.manualStatus' && share === 1 ? 0.02 : 0);
}

const MAY_REPEAT = /^(notes$|payment\.)/;

const isLeg = ({ header }: SheetColumn) => /domestic|international|int'?l|国内|国际|国際/i.test(header);

function matchByHeaders(columns: SheetColumn[], headers: readonly Header[]): void {
  const matches = wordMatches(headers);
  const claims = columns
    .flatMap((column) =>
      matches[column.index]!.map((match) => ({ column, key: match.key, score: scoreOf(match, column) })),
    )
    .filter(({ score, column, key }) => score > 0 && (column.examples.length > 0 || MAY_REPEAT.test(key)))
    .sort((a, b) => b.score - a.score);
  const best = new Map<ColumnKey, number>();
  for (const { column, key, score } of claims) {
    const isRival = isPrice(key) && best.get(key)! - score < 0.5;
    const isOneMore =
      MAY_REPEAT.test(key) ||
      (key === 'other.amount' && score > EXACT) ||
      (key === 'shipping.amount' && isLeg(column));
    if (column.target !== 'toNotes' || (best.has(key) && !isRival && !isOneMore)) continue;
    column.target = key;
    if (!best.has(key)) best.set(key, score);
  }
}

function matchByCells(columns: SheetColumn[], isGuessed: boolean): void {
  const has = (key: ColumnKey) => columns.some(({ target }) => target === key);
  function claim(key: ColumnKey, suits: (cells: Cell[], column: SheetColumn) => boolean) {
    const open = columns.filter(({ target, examples }) => target === 'toNotes' && examples.length > 0);
    const column = has(key) ? undefined : open.find((each) => suits(each.examples, each));
    if (column) column.target = key;
  }
  for (const key of ['category', 'status'] as const)
    claim(key, (cells) => shareOf(cells, (cell) => fits(key, cell)) > 0.8);
  const isHers = ({ header }: SheetColumn) => !isAboutTheProduct(header);
  const hasAmounts = columns.some(({ target }) => isAmountColumn(target));
  const isMoney = (cell: Cell) => holdsAmount(cell) && splitAmount(cell.text).sign !== '';
  if (!hasAmounts)
    claim(
      'price',
      (cells, column) => column.header !== '' && isHers(column) && shareOf(cells, isMoney) > 0.8,
    );
  if (isGuessed) {
    claim(
      'purchase.orderDate',
      (cells, column) => isHers(column) && cells.some((cell) => holdsDate(cell) && !holdsAmount(cell)),
    );
    claim('price', (cells, column) => isHers(column) && looksLikePrices(cells));
  }
  if (has('details.sculpt') || has('characters')) return;
  const areWords = (cells: Cell[]) =>
    shareOf(cells, (cell) => isCode(cell) || isFigure(cell) || (isLink(cell) && !cell.link)) < 0.8;
  const isNamed = (column: SheetColumn) => matchesOf(column.header).some(({ key }) => key === 'name');
  claim('name', (cells, column) => column.header !== '' && areWords(cells) && varietyOf(cells) > 0.5);
  claim('name', (_, column) => isNamed(column));
  const description = columns.find(({ header, target }) => target === 'notes' && /descr|说明/i.test(header));
  if (description && !has('name')) description.target = 'name';
  claim('name', areWords);
  claim('name', (cells) => !cells.every(isFigure));
  const category = columns.find((column) => column.target === 'category' && isNamed(column));
  if (category && !has('name')) category.target = 'name';
}

/** Such numbers change whenever the list is sorted, and say nothing of an item. */
const numbersRows = ({ header, examples }: SheetColumn) =>
  /^(no\.?|nr\.?|#|序号|番号)$/i.test(header) &&
  examples.filter(({ text }) => /^\d+$/.test(text)).every(({ text }, at) => Number(text) === at + 1) &&
  examples.some(holdsAmount);

function isFullRow(line: Line): boolean {
  const [first, second] = writtenIn(line);
  return second !== undefined && !isTotalLabel(first!);
}

/** The columns that hold anything, each with what it seems to be. `place` tells apart those with no header. */
export function matchColumns(
  headers: readonly Header[],
  lines: readonly Line[],
  isGuessed: boolean,
  place: string,
): SheetColumn[] {
  const width = lines.reduce((most, { cells }) => Math.max(most, cells.length), headers.length);
  const all = Array.from({ length: width }, (_, index) => headers[index] ?? { group: '', text: '' });
  const titles = all.map(({ group, text }) => `${group} ${text}`.trim());
  // Headings and totals are not what a column holds.
  const isTelling = lines.some(isFullRow) ? memoize(isFullRow) : () => true;
  const columns = titles.map((header, index): SheetColumn => {
    const examples: Cell[] = [];
    for (const line of lines)
      if (cellAt(line, index).text && isTelling(line) && examples.push(cellAt(line, index)) === EXAMPLES)
        break;
    const earlier = titles.slice(0, index).filter((other) => other === header).length;
    return {
      id: header ? `${fold(header)}#${earlier}` : `${place}:${index}`,
      index,
      header,
      examples,
      target: 'toNotes',
    };
  });
  matchByHeaders(columns, all);
  for (const column of columns) if (numbersRows(column)) column.target = 'drop';
  matchByCells(columns, isGuessed);
  // An empty "Date 1" keeps its place, so that "Date 2" goes with "Payment 2".
  return columns.filter(
    ({ index, target }) =>
      target.startsWith('payment.') || lines.some((line) => isFilled(cellAt(line, index))),
  );
}
