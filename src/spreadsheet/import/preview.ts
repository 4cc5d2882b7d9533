import { t } from '@lingui/core/macro';
import { ITEM_FIELDS } from '@/domain/fields';
import { KINDS } from '@/domain/kinds';
import { smallestUnit } from '@/domain/money/amounts';
import { withOrders } from '@/domain/orders/shares';
import { fold } from '@/domain/text';
import type { Character, Id, Item } from '@/domain/types';
import type { Picture, Table } from '../read/table';
import { CharacterIds } from './characters';
import type { Choices, Destination } from './choices';
import { collectRows, type Found } from './collect';
import { draftsOf, type ItemDraft } from './drafts';
import { rowsByRecord } from './exported';
import { idMaker } from './ids';
import { askCategory } from './meanings';
import { entryOfExport, entryOfRows, type OrderEntry, type Outcome } from './orders';
import { Interview, type Question } from './questions';
import { recognise, type Match } from './recognise';
import type { Place, Problem, Row } from './row';
import { withRowIds } from './row-changes';
import { canTellChanges, updatedItem } from './update';

/** A row, as the item that it adds or that it is already. */
export interface Entry {
  place: Place;
  item: Item;
  /** Those that become its photos. */
  pictures: Picture[];
}

export interface Update extends Entry {
  before: Item;
  /** It is offered, but not made unasked, where it might undo what the collector has done in the journal. */
  isChosen: boolean;
}

/** What an import would do. While a question is open, its first option stands in. */
export interface Preview extends Omit<Found, 'rows'> {
  questions: Question[];
  /** Their items know their shares of the new orders. */
  added: Entry[];
  changed: Update[];
  unchanged: Entry[];
  /** The new and the changed. */
  orders: OrderEntry[];
  characters: Character[];
  problems: Problem[];
}

export const MAX_PICTURES: number = ITEM_FIELDS.photoIds.most!;

function picturesOf(row: Row): Picture[] {
  if (row.pictures.length > MAX_PICTURES) row.report('pictures');
  return row.pictures.slice(0, MAX_PICTURES);
}

function additionOf(draft: ItemDraft, idOf: (description: string) => Id, interview: Interview): Entry {
  const { row, item, purchase, journalId } = draft;
  const facts = [
    fold(item.name),
    draft.category,
    purchase?.store.toLowerCase(),
    purchase?.orderDate,
    purchase?.totalPrice,
  ];
  item.id = idOf(journalId ?? facts.join('\n'));
  item.category = draft.category ?? askCategory(row.text('category'), interview) ?? item.category;
  return { place: row.place, item: withRowIds(KINDS.items, item, null, item.id), pictures: picturesOf(row) };
}

function updateOf({ row, item }: ItemDraft, { held, isSame }: Match, choices: Choices): Update {
  const choice = choices.rows[row.place.key];
  return {
    place: row.place,
    before: held,
    item: isSame ? held : updatedItem(row, item, held),
    pictures: held.photoIds.length === 0 ? picturesOf(row) : [],
    isChosen: choice ? choice === 'in' : isSame || (!row.isExported && canTellChanges(held)),
  };
}

function withShares(added: Entry[], orders: readonly OrderEntry[], currency: string): Entry[] {
  const fresh = orders.flatMap(({ order, before }) => (before ? [] : order));
  if (fresh.length === 0) return added;
  const byId = new Map(added.map(({ item }) => [item.id, item]));
  const items = withOrders([...byId.values()], fresh, smallestUnit(currency), (id) => byId.get(id));
  return added.map((entry, at) => ({ ...entry, item: items[at]! }));
}

export function previewImport(tables: readonly Table[], choices: Choices, journal: Destination): Preview {
  const interview = new Interview(choices.answers);
  const characterIds = new CharacterIds(journal.characters);
  const { rows, ...found } = collectRows(tables, choices, { ...journal, interview });
  const records = rowsByRecord(rows);
  const { drafts, leftOut, ...ofRows } = draftsOf(records.items, {
    journal,
    choices,
    characterIds,
    interview,
  });
  const matches = recognise(
    drafts.filter(({ row }) => choices.rows[row.place.key] !== 'apart'),
    journal.items,
  );

  const takenIds = new Set(journal.items.map(({ id }) => id));
  const idOf = idMaker((id) => takenIds.has(id));
  const [added, changed, unchanged]: [Entry[], Update[], Entry[]] = [[], [], []];
  const outcomes = new Map<Row, Outcome>();
  const itemIds = new Map<Id, Id>();
  const reported: Row[] = records.orders.flatMap(({ row, further }) => [row, ...further]);
  for (const draft of drafts) {
    const match = matches.get(draft);
    const update = match && updateOf(draft, match, choices);
    const isUnchanged = update && update.item === update.before && update.pictures.length === 0;
    if (update) (isUnchanged ? unchanged : changed).push(update);
    else added.push(additionOf(draft, idOf, interview));
    const item = match?.held ?? draft.item;
    outcomes.set(draft.row, { item, isNew: !match });
    if (draft.journalId) itemIds.set(draft.journalId, item.id);
    if (!isUnchanged) reported.push(draft.row, ...draft.further);
  }

  const existing = new Map(journal.orders.map((order) => [order.id, order]));
  const orders = [
    ...ofRows.orders.flatMap((order) => entryOfRows(order, outcomes, choices)),
    ...records.orders.flatMap((order) => entryOfExport(order, itemIds, existing, choices)),
  ];

  if (found.isGuessed) {
    interview.ask('columns', () => ({
      text: t`No header row was recognised, so the columns were matched by what they hold. Are the matches below right?`,
      options: [{ value: 'right', label: t`The matches are right` }],
    }));
  }
  // Rows that are all here already raise no questions.
  const isAllKnown = unchanged.length > 0 && added.length + changed.length + orders.length === 0;
  return {
    ...{ ...found, changed, unchanged, orders },
    added: withShares(added, orders, journal.currency),
    leftOut: found.leftOut.concat(leftOut),
    questions: isAllKnown ? [] : [...interview.questions.values()],
    characters: characterIds.newFor([...added, ...changed].map(({ item }) => item)),
    problems: reported.flatMap(({ problems }) => problems),
  };
}

export const entriesToWrite = ({ added, changed }: Preview): (Entry | Update)[] => [
  ...added,
  ...changed.filter(({ isChosen }) => isChosen),
];
