// Finds the lists on a tab: one below the other, side by side, and apart from the summaries beside them.
import { memoize } from '@/domain/memoize';
import { cellAt, EMPTY, isFilled, writtenIn, type Line, type Table } from '../read/table';
import { groupOf } from '../words/groups';
import { fits, isFigure, isSummaryLabel, isTotalLabel } from './contents';
import { findHeaders, headersOf, isNaming, meaningOfHeader, type HeaderRows } from './headers';
import { matchColumns, type Header, type SheetColumn } from './match-columns';

export interface List {
  /** Unique on its tab. */
  id: string;
  /** The lines above the header. */
  titles: Line[];
  /** None, one or two. */
  header: Line[];
  lines: Line[];
  /** Among the lines, those that repeat the header. */
  repeats: ReadonlySet<number>;
  /** No header was understood, so the columns were matched by their cells. */
  isGuessed: boolean;
  columns: SheetColumn[];
  /** The cells beside the list that are no part of it. */
  beside: Line[];
}

type Stretch = Pick<List, 'titles' | 'header' | 'lines' | 'isGuessed'> & { repeats: Set<number> };

const wordsOf = (header: readonly Line[]) => JSON.stringify(headersOf(header)).toLowerCase();

/** Splits a tab at each header that differs from the one before. */
function stretchesOf(lines: readonly Line[], headers: readonly HeaderRows[]): Stretch[] {
  if (headers.length === 0)
    return [{ titles: [], header: [], lines: [...lines], isGuessed: true, repeats: new Set() }];
  const stretches: Stretch[] = [];
  headers.forEach(({ first, last, isKnown }, at) => {
    const header = lines.slice(first, last + 1);
    const body = lines.slice(last + 1, headers[at + 1]?.first);
    const previous = stretches.at(-1);
    if (previous && wordsOf(previous.header) === wordsOf(header)) {
      for (const line of header) previous.repeats.add(line.number);
      for (const line of [...header, ...body]) previous.lines.push(line);
      return;
    }
    const above = previous?.lines.at(-1);
    const isTitle =
      above && writtenIn(above).length === 1 && above.number - 1 !== previous?.lines.at(-2)?.number;
    const titles = previous ? previous.lines.splice(isTitle ? -1 : Infinity) : lines.slice(0, first);
    stretches.push({ titles, header, lines: body, isGuessed: !isKnown, repeats: new Set() });
  });
  return stretches;
}

/** Neighbouring columns, from the first to before the last. */
type Block = [from: number, to: number];

const within = (lines: readonly Line[], isIn: (index: number) => boolean): Line[] =>
  lines
    .map((line) => ({
      ...line,
      width: undefined,
      cells: line.cells.map((cell, index) => (isIn(index) ? cell : EMPTY)),
    }))
    .filter(({ cells }) => cells.some(isFilled));

/** A block ends at an empty column, where the header ends, or where it names its items a second time. */
function blocksOf({ header, lines }: Stretch, headers: readonly Header[]): Block[] {
  const isUsed: boolean[] = [];
  for (const { cells } of [...header, ...lines])
    cells.forEach((cell, index) => (isUsed[index] ||= isFilled(cell)));
  const firstName = headers.findIndex(({ text }) => meaningOfHeader(text) === 'name');
  const blocks: Block[] = [];
  isUsed.forEach((used, index) => {
    if (!used) return;
    const isAgain =
      index > firstName &&
      firstName >= 0 &&
      headers[index]?.text === headers[firstName]!.text &&
      !headers[index]!.group;
    const isApart = !isUsed[index - 1] || isAgain || (index === headers.length && index > 0);
    if (isApart) blocks.push([index, index + 1]);
    else blocks.at(-1)![1] = index + 1;
  });
  return blocks;
}

/** Labels with figures beside them, or a key: nothing that tells of the item in its row. */
function isSummary([from, to]: Block, stretch: Stretch, taken: ReadonlySet<string | undefined>): boolean {
  const rows = within(
    [...stretch.header, ...stretch.lines.slice(0, 100)],
    (index) => index >= from && index < to,
  ).map(writtenIn);
  const labels = rows.flatMap((cells) => cells.slice(0, 1));
  const [top = []] = rows;
  const meanings = top.map(({ text }) => meaningOfHeader(text));
  const isHeaded = stretch.header.some((line) => cellAt(line, from).text) && !top.some(isFigure);
  if (labels.slice(0, 1).some(({ text }) => isSummaryLabel(text))) return true;
  if (
    isHeaded &&
    meanings.some((key) => key && !taken.has(key) && !/total|quantity|category|status/i.test(key))
  )
    return false;
  const pairs = rows.filter(
    (cells) => cells.length > 1 && !isFigure(cells[0]!) && cells.slice(1).every(isFigure),
  );
  const isByGroup =
    labels.length > 1 &&
    pairs.length >= rows.length - 1 &&
    pairs.length > 0 &&
    (!isHeaded || taken.has(meanings[0]));
  return (
    isByGroup ||
    (to - from > 1 && labels.some(isTotalLabel) && (!isHeaded || labels.slice(1).some(isTotalLabel))) ||
    (isHeaded && meanings.every((key) => key && taken.has(key)) && to - from > 1)
  );
}

function listsOf(stretch: Stretch, id: string): List[] {
  const headers = headersOf(stretch.header);
  const groups: { blocks: Block[]; meanings: Set<string | undefined> }[] = [];
  const summaries: Block[] = [];
  for (const block of blocksOf(stretch, headers)) {
    const texts = headers.slice(...block).map(({ text }) => text);
    const meanings = texts.map(meaningOfHeader).filter(Boolean);
    const isNamed = meanings.some(isNaming) || fits('category', { text: texts[0] ?? '' });
    const current = groups.at(-1);
    const repeatsCurrent = meanings.some((key) => current?.meanings.has(key));
    if (!current || (isNamed && repeatsCurrent && texts.length > 1))
      groups.push({ blocks: [block], meanings: new Set(meanings) });
    else if (current.meanings.size > 0 && isSummary(block, stretch, current.meanings)) summaries.push(block);
    else {
      current.blocks.push(block);
      for (const key of meanings) current.meanings.add(key);
    }
  }

  const inAny = (blocks: Block[]) => (index: number) =>
    blocks.some(([from, to]) => index >= from && index < to);
  const isWhole = groups.length <= 1 && summaries.length === 0;
  return (isWhole ? [undefined] : groups).map((group, at): List => {
    const [from, to] = [at === 0 ? 0 : group!.blocks[0]![0], groups[at + 1]?.blocks[0]![0] ?? Infinity];
    const own = (lines: Line[]) => (group ? within(lines, inAny(group.blocks)) : lines);
    const [header, lines] = [own(stretch.header), own(stretch.lines)];
    const body = lines.filter((line) => !stretch.repeats.has(line.number));
    return {
      ...{ ...stretch, id: `${id}.${at}`, header, lines },
      titles: group ? within(stretch.titles, inAny([[from, to]])) : stretch.titles,
      columns: matchColumns(headersOf(header), body, stretch.isGuessed, `${id}.${at}`),
      beside: at === 0 && group ? within([...stretch.header, ...stretch.lines], inAny(summaries)) : [],
    };
  });
}

export const listsOn: (table: Table) => List[] = memoize(({ name, lines }) =>
  stretchesOf(lines, findHeaders(lines)).flatMap((stretch, at) => listsOf(stretch, `${name}:${at}`)),
);

/** A cover, a summary or the choices of a drop-down list. */
export function holdsNoList(table: Table): boolean {
  const { category, standing } = groupOf(table.name);
  const hasNames = ({ isGuessed, columns }: List) =>
    !isGuessed && columns.some(({ target }) => isNaming(target) || target === 'characters');
  return isSummaryLabel(table.name) || !(category ?? standing ?? listsOn(table).some(hasNames));
}
