import { t } from '@lingui/core/macro';
import { newCharacter } from '@/domain/records';
import { fold } from '@/domain/text';
import type { Character, Day, Id, Item } from '@/domain/types';
import { byId } from '@/journal/change';
import { stamped } from '@/journal/edits';
import type { Journal } from '@/journal/journal';
import type { Snapshot } from '@/journal/snapshot';
import type { Undo } from '@/journal/undo';
import type { Line, Table } from '../read/table';
import { priceAllPieces, shiftAwareReader } from './doubts';
import { itemOf } from './item';
import { columnLetter, isPrice, layoutOf, type SheetColumn, type Target } from './layout';
import { categoryOf, standingOf } from './meanings';
import { Interview, type Answers, type Question } from './questions';
import type { Problem } from './row';
import { rowKeys, sortLines } from './rows';

export interface Choices {
  answers: Answers;
  /** The matches that the collector changed, by the column's index. */
  targets: Readonly<Record<number, Target>>;
}

type Destination = Pick<Snapshot, 'items' | 'characters'> & { currency: string; today: Day };

/** What an import would do. While a question is open, its first option stands in. */
export interface Preview {
  columns: SheetColumn[];
  /** The columns were matched without a header to go by. */
  isGuessed: boolean;
  questions: Question[];
  items: Item[];
  characters: Character[];
  problems: Problem[];
  /** Titles, totals and the like. */
  leftOut: Line[];
  /** How many rows are in the journal already. */
  known: number;
}

/** Of columns that claim the same price and differ, the collector says which was paid. The rest go to the notes. */
function withOnePrice(columns: SheetColumn[], lines: readonly Line[], interview: Interview): SheetColumn[] {
  return columns.map((column) => {
    const rivals = columns.filter(({ target }) => isPrice(target) && target === column.target);
    if (rivals.length < 2) return column;
    const first = rivals[0]!.index;
    const differing = lines.find(({ cells }) => rivals.some(({ index }) => cells[index] !== cells[first]));
    const answer =
      differing &&
      interview.ask(column.target, () => ({
        text: t`Which column holds the price that you paid?`,
        options: rivals.map(({ index, header }) => ({
          value: String(index),
          label: `${header} (${columnLetter(index)}) · ${differing.cells[index] || '–'}`,
        })),
      }));
    return column.index === Number(answer ?? first) ? column : { ...column, target: 'toNotes' };
  });
}

/** Links to the character of a name, and makes one where there is none. */
function characterFinder(existing: readonly Character[], made: Character[]): (name: string) => Id {
  const ids = new Map(existing.map(({ id, name }) => [fold(name), id]));
  return (name) => {
    if (!ids.has(fold(name))) {
      made.push(newCharacter({ name }));
      ids.set(fold(name), made.at(-1)!.id);
    }
    return ids.get(fold(name))!;
  };
}

const presentItems = ({ items }: Pick<Snapshot, 'items'>) => items.filter(({ deletedAt }) => !deletedAt);

export function previewImport(table: Table, { answers, targets }: Choices, journal: Destination): Preview {
  const { currency, today } = journal;
  const layout = layoutOf(table);
  const interview = new Interview(answers);
  const matched = layout.columns.map((column) => ({
    ...column,
    target: targets[column.index] ?? column.target,
  }));
  const { items: lines, others } = sortLines(layout.lines, matched);

  // Rows that are here already raise no questions. An exported row is known by its item's id.
  const present = presentItems(journal);
  const keys = new Set(present.map(({ importKey }) => importKey));
  const ids = new Set(present.map(({ id }) => id));
  const idAt = matched.find(({ target }) => target === 'journalId')?.index ?? -1;
  const keyOf = rowKeys();
  const fresh = lines
    .map((line) => ({ line, importKey: keyOf(line) }))
    .filter(({ line, importKey }) => !ids.delete(String(line.cells[idAt])) && !keys.has(importKey));

  const columns = withOnePrice(matched, lines, interview);
  const sheet = { lines, columns, interview, today, from1904: table.from1904 };
  const readRow = shiftAwareReader(sheet, layout.header, currency);
  const characters: Character[] = [];
  const characterId = characterFinder(journal.characters, characters);
  const items: Item[] = [];
  const problems: Problem[] = [];
  const leftOut = [...layout.titles, ...others];
  for (const { line, importKey } of fresh) {
    const row = readRow(line);
    const standing = standingOf(row, interview);
    if (standing === 'leftOut') {
      leftOut.push(line);
      continue;
    }
    priceAllPieces(row, interview);
    const category = categoryOf(row, line.section, interview) ?? 'head';
    items.push(Object.assign(itemOf(row, { category, standing, today, characterId }), { importKey }));
    problems.push(...row.problems);
  }

  const { isGuessed } = layout;
  if (isGuessed) {
    interview.ask('columns', () => ({
      text: t`No header row was recognised, so the columns were matched by what they hold. Are the matches below right?`,
      options: [{ value: 'right', label: t`The matches are right` }],
    }));
  }
  const questions = fresh.length > 0 ? [...interview.questions.values()] : [];
  return {
    columns,
    isGuessed,
    questions,
    items,
    characters,
    problems,
    leftOut,
    known: lines.length - fresh.length,
  };
}

/** One transaction. A row that has come in since the preview is not added twice. */
export function importPreview(
  journal: Journal,
  preview: Preview,
  onProgress?: (fraction: number) => void,
): Promise<Undo> {
  return journal.write((snapshot) => {
    const now = journal.now();
    const keys = new Set(presentItems(snapshot).map(({ importKey }) => importKey));
    const items = preview.items.filter(({ importKey }) => !keys.has(importKey));
    return {
      items: byId(items.map((item) => stamped(item, undefined, now))),
      characters: byId(preview.characters.map((character) => stamped(character, undefined, now))),
    };
  }, onProgress);
}
