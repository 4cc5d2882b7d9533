// Tells apart what stands side by side: the parts of one list, a second list, and a summary.
import { cellAt, EMPTY, isFilled, writtenIn, type Line } from '../read/table';
import { matchesOf } from '../words/header-matches';
import { fits, isFigure, isSummaryLabel, isTotalLabel } from './contents';
import { headersOf, meaningOfHeader } from './headers';
import type { Header } from './match-columns';

/** Neighbouring columns, from the first to before the last. */
export type Block = [from: number, to: number];

interface Rows {
  header: Line[];
  lines: Line[];
}

/** The lines with nothing but their cells in these blocks, each in its old column. */
export function within(lines: readonly Line[], blocks: readonly Block[]): Line[] {
  const isIn = (index: number) => blocks.some(([from, to]) => index >= from && index < to);
  return lines
    .map((line) => ({
      ...line,
      width: undefined,
      cells: line.cells.map((cell, index) => (isIn(index) ? cell : EMPTY)),
    }))
    .filter(({ cells }) => cells.some(isFilled));
}

/** A block ends at an empty column, where the header ends, or where it names its items a second time. */
function blocksOf({ header, lines }: Rows, headers: readonly Header[]): Block[] {
  const isUsed: boolean[] = [];
  for (const { cells } of [...header, ...lines])
    for (let index = 0; index < cells.length; index += 1) isUsed[index] ||= isFilled(cells[index]!);
  const nameAt = headers.findIndex(({ text }) => meaningOfHeader(text) === 'name');
  const namesAgain = (index: number) =>
    nameAt >= 0 && index > nameAt && headers[index]?.text === headers[nameAt]!.text;
  const blocks: Block[] = [];
  isUsed.forEach((used, index) => {
    if (!used) return;
    if (!isUsed[index - 1] || index === headers.length || namesAgain(index)) blocks.push([index, index + 1]);
    else blocks.at(-1)![1] = index + 1;
  });
  return blocks;
}

const SAID_OF_GROUPS = /total|quantity|category|status/i;

/** Whether a block tells nothing of the items in its rows. `taken` is what the list's own columns mean. */
function isSummary(block: Block, { header, lines }: Rows, taken: ReadonlySet<string>): boolean {
  const rows = within([...header, ...lines.slice(0, 100)], [block]).map(writtenIn);
  const [top = [], ...below] = rows;
  if (top[0] && isSummaryLabel(top[0].text)) return true;
  if (block[1] - block[0] < 2) return false;

  const isPair = ([label, ...figures]: typeof top) =>
    label && !isFigure(label) && figures.length > 0 && figures.every(isFigure);
  const arePairs = rows.some(isPair) && below.every(isPair);
  const hasTotal = (some: typeof rows) => some.some(([label]) => label && isTotalLabel(label));
  const isHeaded = header.some((line) => cellAt(line, block[0]).text) && !top.some(isFigure);
  if (!isHeaded) return hasTotal(rows) || (arePairs && rows.length > 1);

  const meanings = top.map(({ text }) => meaningOfHeader(text) ?? '');
  if (meanings.some((key) => key && !taken.has(key) && !SAID_OF_GROUPS.test(key))) return false;
  return hasTotal(below) || meanings.every((key) => taken.has(key)) || (arePairs && taken.has(meanings[0]!));
}

/** Each list with its blocks, from left to right. */
export function splitAcross(rows: Rows): { lists: Block[][]; summaries: Block[] } {
  const headers = headersOf(rows.header);
  const [lists, summaries]: [Block[][], Block[]] = [[], []];
  let taken = new Set<string>();
  for (const block of blocksOf(rows, headers)) {
    const texts = headers.slice(...block).map(({ text }) => text);
    const meanings: string[] = texts.flatMap((text) => meaningOfHeader(text) ?? []);
    const mayName = (text: string) => matchesOf(text)[0]?.key === 'name';
    const isNamed = texts.some(mayName) || fits('category', { text: texts[0] ?? '' });
    const isSecondList =
      isNamed &&
      taken.has('name') &&
      texts.length > 1 &&
      (texts.some(mayName) || meanings.some((key) => taken.has(key)));
    if (lists.length === 0 || isSecondList) {
      lists.push([]);
      taken = new Set();
    } else if (taken.size > 0 && isSummary(block, rows, taken)) {
      summaries.push(block);
      continue;
    }
    lists.at(-1)!.push(block);
    for (const key of isNamed ? ['name', ...meanings] : meanings) taken.add(key);
  }
  return { lists, summaries };
}
