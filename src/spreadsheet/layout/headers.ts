// Finds the rows of a tab that are headers.
import { memoize } from '@/domain/memoize';
import { HEADER_ROOM } from '../read/limits';
import { cellAt, writtenIn, type Cell, type Line } from '../read/table';
import { CLOSE, matchesOf } from '../words/header-matches';
import { HEADERS, PAYMENT_PARTS, type ColumnKey } from '../words/headers';
import { fits, isFigure } from './contents';
import type { Header } from './match-columns';

/** The first and last of a header's one or two rows, as places among the tab's lines. */
export interface HeaderRows {
  first: number;
  last: number;
  /** Its words were understood. */
  isKnown: boolean;
}

export function meaningOfHeader(text: string): ColumnKey | undefined {
  const [best] = matchesOf(text);
  return best && best.score >= CLOSE - 0.2 ? best.key : undefined;
}

export const isNaming = (key: string | undefined): boolean => key === 'name' || key === 'details.sculpt';

const isValue = (text: string) => fits('status', { text }) || fits('category', { text });

const startsAsFigure = ({ text }: Cell) => /^\D{0,3}\d/.test(text) && !/[a-z期回]/i.test(text);

function scoreOf(line: Line): number {
  const cells = writtenIn(line);
  if (cells.filter(startsAsFigure).length > cells.length / 3) return 0;
  const known = new Set(cells.map(({ text }) => meaningOfHeader(text)).filter(Boolean));
  // A column of names may be headed "Wigs".
  const [first, ...others] = cells;
  const isHeader = ({ text }: Cell) => meaningOfHeader(text) && !isValue(text);
  if (first && fits('category', first) && others.some(isHeader)) known.add('name');
  return known.size - cells.filter(isFigure).length + (known.has('name') ? 0.5 : 0);
}

const meaningOfWord = memoize(({ text }: Cell) => (/\d\d/.test(text) ? '' : (HEADERS.meaningOf(text) ?? '')));

/** Sure enough to be believed in the middle of a list. Quick for the many rows that are not. */
function isPlainlyHeader(line: Line): boolean {
  const cells = writtenIn(line);
  if (cells.some(startsAsFigure) || !cells.slice(1).some(meaningOfWord)) return false;
  const meanings = cells.map(meaningOfWord);
  const known = new Set(meanings.filter((key, at) => key && !isValue(cells[at]!.text)));
  return (
    known.size >= Math.max(2, cells.length / 2) &&
    (meanings.some(isNaming) || cells.some((cell) => fits('category', cell)))
  );
}

/** Words in another language, above a column of figures. */
function headsFigures([first, ...rest]: Line[]): boolean {
  if (first!.cells.some((cell) => isFigure(cell) || fits('category', cell))) return false;
  return first!.cells.some(({ text }, index) => {
    const below = rest.map((line) => cellAt(line, index)).filter((cell) => cell.text !== '');
    return text !== '' && below.length > 0 && below.every(isFigure);
  });
}

function mainHeader(lines: readonly Line[]): HeaderRows | undefined {
  const top = lines.slice(0, HEADER_ROOM);
  const widths = top.map((line) => writtenIn(line).length);
  let [best, at] = [-Infinity, -1];
  top.forEach((line, place) => {
    // Most lines have too few cells to do better, and matching their words is slow.
    const score = widths[place]! + 1.5 > best ? scoreOf(line) : best;
    if (score > best) [best, at] = [score, place];
  });
  const start = widths.findIndex((width) => width > Math.max(...widths) / 2);
  // With one word understood, it must be the first full row, and that word must be no row's status.
  const isFirstFullRow = at <= start + (best > 1 ? 1 : 0) && widths[at]! >= widths[start]! / 2;
  const isLikely = best > 1 || (best === 1 && !writtenIn(top[at]!).some(({ text }) => isValue(text)));
  if (best >= 2 || (isFirstFullRow && isLikely)) return { first: at, last: at, isKnown: best > 1 };
  return start >= 0 && headsFigures(top.slice(start))
    ? { first: start, last: start, isKnown: false }
    : undefined;
}

/** Whether `lower` divides the groups of `upper`, as "Amount" and "Paid on" do "Deposit". */
function areTwoRows(upper: Line | undefined, lower: Line | undefined, mostApart = 1): boolean {
  if (!upper || !lower || lower.number - upper.number > mostApart) return false;
  // Past a column that both leave empty, there may be a summary beside the list.
  const isGap = (at: number) => !cellAt(upper, at).text && !cellAt(lower, at).text;
  const start = Math.min(...[upper, lower].map(({ cells }) => cells.findIndex(({ text }) => text)));
  const gap = upper.cells.findIndex((_, at) => at > start && isGap(at));
  const [groups, parts] = [upper, lower].map((line) =>
    writtenIn({ ...line, cells: line.cells.slice(0, gap < 0 ? undefined : gap) }),
  ) as [Cell[], Cell[]];
  if (groups.length < 2 && !groups.some(({ text }) => /\.amount$/.test(meaningOfHeader(text) ?? '')))
    return false;
  if (
    parts.length < 2 ||
    [...groups, ...parts].some(isFigure) ||
    groups.some(({ text }) => text.endsWith(':'))
  )
    return false;
  const known = parts.filter(({ text }) => meaningOfHeader(text) ?? PAYMENT_PARTS.meaningOf(text));
  return (
    known.length > parts.length / 2 &&
    lower.cells.some(({ text }, index) => text && !cellAt(upper, index).text)
  );
}

/** In their order. A tab may hold several lists, one below the other. */
export function findHeaders(lines: readonly Line[]): HeaderRows[] {
  const main = mainHeader(lines);
  const found: HeaderRows[] = [];
  const mainTexts = main && lines[main.first]!.cells.map(({ text }) => text.toLowerCase());
  const repeatsMain = ({ cells }: Line) =>
    mainTexts?.every((text, index) => text === cells[index]?.text.toLowerCase());
  lines.forEach((line, at) => {
    const taken = found.at(-1)?.last ?? -1;
    if (at <= taken || !(repeatsMain(line) || isPlainlyHeader(line))) return;
    // An empty row may divide a header, but what stands above one is a title.
    const last = areTwoRows(line, lines[at + 1], 2) ? at + 1 : at;
    const first = last === at && at - 1 > taken && areTwoRows(lines[at - 1], line) ? at - 1 : at;
    found.push({ first, last, isKnown: repeatsMain(line) ? main!.isKnown : true });
  });
  return found;
}

/** Each column's header. A group reaches as far as it is merged, or else to the next one. */
export function headersOf([upper, lower]: readonly Line[]): Header[] {
  if (!lower) return upper?.cells.map(({ text }) => ({ group: '', text })) ?? [];
  let [group, end] = ['', 0];
  return Array.from({ length: Math.max(upper!.cells.length, lower.cells.length) }, (_, index) => {
    const [above, below] = [cellAt(upper!, index), cellAt(lower, index)];
    const text = below.isRepeat ? '' : below.text;
    if (above.text) [group, end] = [above.text, text ? index + (above.span ?? Infinity) : 0];
    return text ? { group: index < end ? group : '', text } : { group: '', text: above.text };
  });
}
