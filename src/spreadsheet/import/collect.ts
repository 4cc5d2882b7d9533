// Goes through a file's tabs and lists. Each of their lines is read as a row, or listed as left out.
import { t } from '@lingui/core/macro';
import { memoize } from '@/domain/memoize';
import type { Day } from '@/domain/types';
import { isIdColumn } from '../columns';
import { sortLines, type Role, type SortedLine } from '../layout/lines';
import { holdsNoList, listsOn, type List } from '../layout/lists';
import type { SheetColumn } from '../layout/match-columns';
import { cellAt, writtenIn, type Cell, type Line, type Table } from '../read/table';
import { groupOf, type Group } from '../words/groups';
import { matchesOf } from '../words/header-matches';
import type { Choices } from './choices';
import { treatmentFinder } from './currencies';
import { shiftAwareReader, withOnePrice } from './doubts';
import type { Interview } from './questions';
import { addAttachments, filledIn } from './read-row';
import { labelled, type Place, type Row } from './row';

export type Reason = Exclude<Role, 'item' | 'more'> | 'beside' | 'hidden' | 'chosen';

export interface LeftOut extends Place {
  text: string;
  reason: Reason;
}

export interface FoundRow {
  row: Row;
  line: Line;
  /** What its tab's name and the headings above it say. */
  group: Group;
  /** In an export, the rows with its further payments, makeup sessions and lines. */
  further: Row[];
}

export interface Tab {
  name: string;
  rows: number;
  isHidden: boolean;
  isImported: boolean;
}

export interface Found {
  rows: FoundRow[];
  leftOut: LeftOut[];
  tabs: Tab[];
  /** Those of one header in several tabs are listed once. */
  columns: SheetColumn[];
  /** Some columns were matched without a header to go by. */
  isGuessed: boolean;
  hiddenRows: number;
}

const textOf = ({ text, comment, link, pictures, isRepeat }: Cell) =>
  [!isRepeat && text, comment, link, pictures && t`(picture)`].filter(Boolean).join(' ');

export const leftOutOf = (place: Place, { cells }: Line, reason: Reason): LeftOut => ({
  ...place,
  reason,
  text: cells.map(textOf).filter(Boolean).join(' · '),
});

function tabsOf(tables: readonly Table[], { tabs }: Choices): Tab[] {
  const shown = tables.filter(({ isHidden }) => !isHidden);
  const withLists = shown.filter((table) => !holdsNoList(table));
  const usual = withLists.length > 0 ? withLists : shown;
  return tables.map((table) => ({
    name: table.name,
    rows: table.lines.length,
    isHidden: Boolean(table.isHidden),
    isImported: tabs[table.name] ?? usual.includes(table),
  }));
}

/** A list, with the collector's choices applied to its columns and lines. */
interface ChosenList {
  table: Table;
  list: List;
  columns: SheetColumn[];
  sorted: SortedLine[];
  /** The lines that are items. */
  lines: Line[];
}

const keyOf = (list: List, { number }: Line) => `${list.id}:${number}`;

function withChoices(table: Table, list: List, { targets, rows }: Choices): ChosenList {
  const columns = list.columns.map((column) => ({ ...column, target: targets[column.id] ?? column.target }));
  const sorted = sortLines(list, columns).map((each): SortedLine =>
    each.role !== 'item' && rows[keyOf(list, each.line)] === 'in' ? { ...each, role: 'item' } : each,
  );
  return {
    table,
    list,
    columns,
    sorted,
    lines: sorted.filter(({ role }) => role === 'item').map(({ line }) => line),
  };
}

/** The cells of a line that goes on with the row above become that row's remarks and pictures. */
function addLineTo(row: Row, line: Line, columns: readonly SheetColumn[]): void {
  const written = writtenIn(line);
  for (const { index, header, target } of columns) {
    const cell = cellAt(line, index);
    if (target === 'drop') continue;
    if (written.includes(cell)) row.remarks.push(labelled(header, cell.text));
    addAttachments(row, { header }, cell.isRepeat ? { ...cell, link: undefined } : cell);
  }
}

/** What a header holds besides the names of its columns: comments, pictures, and odd words over nothing. */
function restOfHeader(line: Line, columns: readonly SheetColumn[]): Line {
  const isName = (text: string, at: number) =>
    columns.some(({ header, index }) => index === at && header.includes(text)) || matchesOf(text).length > 0;
  return {
    ...line,
    cells: line.cells.map((cell, at) => (isName(cell.text, at) ? { ...cell, text: '' } : cell)),
  };
}

export function collectRows(
  tables: readonly Table[],
  choices: Choices,
  { interview, currency, today }: { interview: Interview; currency: string; today: Day },
): Found {
  const tabs = tabsOf(tables, choices);
  const imported = tables.filter((_, at) => tabs[at]!.isImported);
  const lists = imported.flatMap((table) => listsOn(table).map((list) => withChoices(table, list, choices)));
  const shared = {
    interview,
    today,
    cellsInFile: (isOfKind: (key: string) => boolean) =>
      lists.flatMap(({ columns, lines }) =>
        columns.flatMap(({ target, index }) => (isOfKind(target) ? filledIn(lines, index) : [])),
      ),
    treatmentOf: treatmentFinder(currency, interview),
  };
  const found: Found = { rows: [], leftOut: [], tabs, columns: [], isGuessed: false, hiddenRows: 0 };

  for (const { table, list, sorted, lines, ...chosen } of lists) {
    const columns = withOnePrice(chosen.columns, lines, interview);
    const readRow = shiftAwareReader(columns, list.header.at(-1), {
      ...shared,
      lines,
      isExport: columns.some(({ target }) => isIdColumn(target)),
      from1904: table.from1904,
    });
    const placeOf = (line: Line): Place => ({
      key: keyOf(list, line),
      tab: tables.length > 1 ? table.name : '',
      row: line.number,
    });
    const leaveOut = (line: Line, reason: Reason) =>
      found.leftOut.push(leftOutOf(placeOf(line), line, reason));
    const ofTab = groupOf(table.name);
    // The only tab's name is that of the whole list, and "Dolls" may hold anything.
    if (imported.length === 1) delete ofTab.name;
    if (imported.length === 1 && ofTab.category === 'doll') delete ofTab.category;

    const underTab = memoize((group: Group): Group => ({ ...ofTab, ...group }));

    let above: Row | undefined;
    for (const { line, role, group } of sorted) {
      const place = placeOf(line);
      const choice = choices.rows[place.key];
      if (role === 'more' && above) {
        addLineTo(above, line, columns);
        continue;
      }
      above = undefined;
      if (role === 'item' && line.isHidden) found.hiddenRows += 1;
      if (role !== 'item') leaveOut(line, role === 'more' ? 'note' : role);
      else if (choice === 'out') leaveOut(line, 'chosen');
      else if (line.isHidden && !choices.withHiddenRows && !choice) leaveOut(line, 'hidden');
      else {
        above = readRow(line, place, underTab(group).year);
        found.rows.push({ row: above, line, group: underTab(group), further: [] });
      }
    }
    for (const line of [...list.header.map((each) => restOfHeader(each, columns)), ...list.beside])
      if (line.cells.some(textOf)) leaveOut(line, 'beside');
    for (const column of columns)
      if (!found.columns.some(({ id }) => id === column.id)) found.columns.push(column);
    found.isGuessed ||= list.isGuessed && lines.length > 0;
  }
  return found;
}
