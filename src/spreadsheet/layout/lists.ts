// Finds the lists on a tab: one below the other, side by side, and apart from the summaries beside them.
import { memoize } from '@/domain/memoize';
import { isIdColumn } from '../columns';
import { writtenIn, type Line, type Table } from '../read/table';
import { groupOf } from '../words/groups';
import { LEDGER_LABEL } from '../words/values';
import { splitAcross, within, type Block } from './blocks';
import { isSummaryLabel } from './contents';
import { withoutDittos } from './dittos';
import { findHeaders, headersOf, isNaming, type HeaderRows } from './headers';
import { headsAnExport, matchColumns, type SheetColumn } from './match-columns';
import { upright } from './upright';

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

function listsOf(stretch: Stretch, id: string): List[] {
  const { lists, summaries } = splitAcross(stretch);
  const isWhole = lists.length <= 1 && summaries.length === 0;
  return (isWhole ? [undefined] : lists).map((blocks, at): List => {
    const own = (lines: Line[]) => (blocks ? within(lines, blocks) : lines);
    const header = own(stretch.header);
    const lines = headsAnExport(headersOf(header)) ? own(stretch.lines) : withoutDittos(own(stretch.lines));
    const body = lines.filter((line) => !stretch.repeats.has(line.number));
    const room: Block = [at === 0 ? 0 : blocks![0]![0], lists[at + 1]?.[0]![0] ?? Infinity];
    return {
      ...{ ...stretch, id: `${id}.${at}`, header, lines },
      titles: blocks ? within(stretch.titles, [room]) : stretch.titles,
      columns: matchColumns(headersOf(header), body, stretch.isGuessed, `${id}.${at}`),
      beside: at === 0 && blocks ? within([...stretch.header, ...stretch.lines], summaries) : [],
    };
  });
}

export const listsOn: (table: Table) => List[] = memoize((table) => {
  const lines = upright(table.lines);
  return stretchesOf(lines, findHeaders(lines)).flatMap((stretch, at) =>
    listsOf(stretch, `${table.name}:${at}`),
  );
});

/** A cover, a summary, the choices of a drop-down list, or a log whose rows would be items a second time. */
export function holdsNoList(table: Table): boolean {
  const { category, standing } = groupOf(table.name);
  const hasNames = ({ isGuessed, columns }: List) =>
    !isGuessed && columns.some(({ target }) => isNaming(target) || target === 'characters');
  if (listsOn(table).some(({ columns }) => columns.some(({ target }) => isIdColumn(target)))) return false;
  return (
    isSummaryLabel(table.name) ||
    LEDGER_LABEL.test(table.name) ||
    !(category ?? standing ?? listsOn(table).some(hasNames))
  );
}
