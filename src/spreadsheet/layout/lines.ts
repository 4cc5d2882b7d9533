// Tells a list's items from its headings, totals and footnotes.
import { splitSign } from '@/domain/money/currency-signs';
import { yearOfPartialDay } from '../read/days';
import { cellAt, isFilled, writtenIn, type Cell, type Line } from '../read/table';
import { fold } from '@/domain/text';
import { groupOf, type Group } from '../words/groups';
import { NAMING_KEYS } from '../words/headers';
import { FOOTNOTE } from '../words/values';
import {
  fits,
  holdsAmount,
  isFigure,
  isPlaceholder,
  isSummaryLabel,
  isTotalLabel,
  plainWordOf,
} from './contents';
import type { List } from './lists';
import { isPrice, type SheetColumn, type Target } from './match-columns';

/** `more` goes on with the item above it, as under a name that is merged down two rows. */
export type Role = 'item' | 'more' | 'title' | 'header' | 'heading' | 'total' | 'note' | 'empty';

export interface SortedLine {
  line: Line;
  role: Role;
  /** What the headings above it say. */
  group: Group;
}

const isOnlyMarks = ({ text }: Cell) => !/[\p{L}\p{N}\p{So}]/u.test(splitSign(text.slice(0, 40)).rest);
const saysNothing = (cell: Cell) =>
  holdsAmount(cell) || isPlaceholder(cell) || isOnlyMarks(cell) || plainWordOf(cell) === 'no';
const isShouted = ({ text }: Cell) => /[A-Z]{3}/.test(text) && !/[a-z\d]/.test(text);
const isDecorated = ({ text }: Cell) => /[:：]$|^([-=~—–#★☆■◆●▼【[])/.test(text);
const SENTENCE_WORDS = 8;

const isRule = ({ text }: Cell) => /^[-=_:*~—–─ ]+$/.test(text);

const indexesOf = (columns: readonly SheetColumn[], ...keys: Target[]) =>
  keys.flatMap((key) => columns.find(({ target }) => target === key)?.index ?? []);

function nameFinder(columns: readonly SheetColumn[]): (line: Line) => Cell | undefined {
  const nameAt = indexesOf(columns, ...NAMING_KEYS);
  return ({ cells }) => cells[nameAt.find((index) => cells[index]?.text) ?? cells.length];
}

function roleFinder({ lines, repeats }: List, columns: readonly SheetColumn[]): (at: number) => Role {
  const [categoryAt = -1] = indexesOf(columns, 'category');
  const idAt = indexesOf(columns, 'journalId', 'orderId');
  const priceAt = columns.find(({ target }) => isPrice(target))?.index ?? -1;
  const nameOf = nameFinder(columns);
  const usual = lines
    .slice(0, 100)
    .filter((line) => columns.length === 1 || writtenIn(line).length > 1)
    .flatMap((line) => nameOf(line) ?? []);
  const isRare = (test: (cell: Cell) => unknown) => usual.filter(test).length <= usual.length / 2;
  const distinctions = [({ isBold }: Cell) => isBold, isShouted, isDecorated].filter(isRare);
  const standsOut = (cell: Cell) => Boolean(cell.span) || distinctions.some((test) => test(cell));
  const isKnownGroup = ({ text }: Cell) => {
    const group = text.length < 40 ? groupOf(text) : {};
    return !group.name && Boolean(group.category ?? group.standing ?? group.scale);
  };

  function roleOfLoneCell(cell: Cell, isName: boolean, at: number): Role {
    if (isOnlyMarks(cell)) return 'empty';
    if (isSummaryLabel(cell.text)) return 'total';
    if (FOOTNOTE.test(fold(cell.text.slice(0, 40))) && !/^\*.*\*$/.test(cell.text)) return 'note';
    if (columns.length === 1 && !standsOut(cell)) return 'item';
    const isSentence = cell.text.split(' ').length > SENTENCE_WORDS || /。/.test(cell.text);
    const isAfterGap = lines[at]!.number - 1 !== lines[at - 1]?.number;
    if (isSentence && (isAfterGap || !isName || cell.span)) return 'note';
    if (isKnownGroup(cell) || standsOut(cell) || repeats.has(lines[at + 1]?.number ?? 0)) return 'heading';
    if (yearOfPartialDay(cell.text) && !usual.some(isFigure)) return 'heading';
    return isName ? 'item' : saysNothing(cell) ? 'empty' : 'note';
  }

  return (at) => {
    const line = lines[at]!;
    if (repeats.has(line.number)) return 'header';
    if (idAt.some((index) => cellAt(line, index).text)) return 'item';
    const written = writtenIn(line);
    const name = nameOf(line);
    const hasOwn = (index: number) => written.includes(cellAt(line, index));
    const hasPicture = line.cells.some(({ pictures }) => pictures);
    if (name?.isRepeat && !hasOwn(priceAt) && !hasOwn(categoryAt)) return 'more';
    if (written.length === 0) return hasPicture ? 'more' : 'note';
    const labels = !name ? written : name === written[0] ? [name] : [name, written[0]!];
    if (labels.some(isTotalLabel) && !(name && fits('category', cellAt(line, categoryAt)))) return 'total';
    if (hasPicture) return 'item';
    if (written.every(isRule)) return 'empty';
    const isLone = written.length === 1 && line.cells.filter(isFilled).length === 1;
    if (isLone && !(hasOwn(priceAt) && holdsAmount(written[0]!)))
      return roleOfLoneCell(written[0]!, Boolean(name), at);
    if (!name && written.every(saysNothing)) return hasOwn(priceAt) ? 'total' : 'empty';
    if (!name || !standsOut(name) || !isKnownGroup(name)) return 'item';
    // "HEADS" with the sum of the heads beside it, or with what a formula or a tick box puts in each row.
    const tellsOfItem = ({ index, target }: SheetColumn) =>
      target !== 'toNotes' && cellAt(line, index) !== name && !saysNothing(cellAt(line, index));
    return columns.some(tellsOfItem) ? 'item' : 'heading';
  };
}

/** The lines at the foot, after a gap, if each is a category or a status with its figures. */
function closingSummary(lines: readonly Line[]): number {
  for (let at = lines.length - 1; at > 0; at -= 1) {
    const [label, ...figures] = writtenIn(lines[at]!);
    const isLabel = label && (isTotalLabel(label) || fits('category', label) || fits('status', label));
    if (!isLabel || figures.length === 0 || !figures.every(isFigure)) break;
    if (lines[at]!.number - 1 !== lines[at - 1]!.number) return at < lines.length - 1 ? at : Infinity;
  }
  return Infinity;
}

/** A heading holds until the next. One that stands right above another is over it, and holds until the next like it. */
function headingFollower(): (heading: Group, isOverAnother: boolean) => Group {
  let outer: Group = {};
  return (heading, isOverAnother) => {
    if (isOverAnother || Object.keys(heading).some((key) => key in outer)) outer = {};
    if (isOverAnother) outer = heading;
    return { ...outer, ...heading };
  };
}

function isSummaryTitle(line: Line): boolean {
  const [first, second] = writtenIn(line);
  return !second && isSummaryLabel(first!.text);
}

export function sortLines(list: List, columns: readonly SheetColumn[]): SortedLine[] {
  const { titles, lines } = list;
  const roleAt = roleFinder(list, columns);
  const roles = lines.map((_, at) => roleAt(at));
  const [follow, nameOf] = [headingFollower(), nameFinder(columns)];
  const summaryAt = closingSummary(lines);
  let group: Group = {};
  let isInSummary = false;

  // The last title may be the first heading, and a column of names may be headed "Wigs".
  const nameHeader = columns.find(({ target }) => target === 'name')?.header ?? '';
  const [title, ...besideTitle] = titles.slice(-1).flatMap(writtenIn);
  for (const text of [besideTitle.length === 0 ? (title?.text ?? '') : '', nameHeader]) {
    const { name, ...said } = groupOf(text.slice(0, 80));
    const isSection = text !== nameHeader && roles.includes('heading') && list.repeats.size > 0;
    // A list of "Dolls" may hold anything.
    if (said.category === 'doll' && !isSection) delete said.category;
    if (isSection) group = groupOf(text);
    else if (!name) group = { ...group, ...said };
  }

  return [
    ...titles.map((line): SortedLine => ({ line, role: 'title', group })),
    ...lines.map((line, at): SortedLine => {
      const role = roles[at]!;
      if (role === 'heading')
        group = follow(groupOf((nameOf(line) ?? writtenIn(line)[0]!).text), roles[at + 1] === 'heading');
      const opensSummary = role === 'total' && isSummaryTitle(line);
      isInSummary =
        opensSummary || at >= summaryAt || (isInSummary && role !== 'heading' && role !== 'header');
      return { line, role: isInSummary ? 'total' : role, group };
    }),
  ];
}
