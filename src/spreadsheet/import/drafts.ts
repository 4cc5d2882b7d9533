// Each row as an item, before it is known whether the journal has that item already.
import { KINDS } from '@/domain/kinds';
import type { CharacterIds } from './characters';
import type { Choices, Destination } from './choices';
import { leftOutOf, type FoundRow, type LeftOut } from './collect';
import { priceAllPieces } from './doubts';
import { itemOf, type ItemContext } from './item';
import { importKeyOf } from './marks';
import { askAboutGroups, standingOf, statedCategory } from './meanings';
import { ordersAmong, type OrderOfRows } from './order-rows';
import type { Interview } from './questions';
import type { Candidate } from './recognise';
import type { Row } from './row';

export interface ItemDraft extends Candidate {
  row: Row;
  further: readonly Row[];
}

interface Context {
  journal: Destination;
  choices: Choices;
  characterIds: CharacterIds;
  interview: Interview;
}

function inheritedBy(
  { row, group: { name, scale } }: FoundRow,
  { characterIds, interview }: Context,
): ItemContext['inherited'] {
  if (row.isExported) return {};
  const meaning = name && (characterIds.knows(name) ? 'characters' : askAboutGroups(name, interview));
  return {
    scale,
    character: meaning === 'characters' ? name : undefined,
    tag: meaning === 'tags' ? name : undefined,
  };
}

export function draftsOf(
  records: readonly FoundRow[],
  context: Context,
): { drafts: ItemDraft[]; orders: OrderOfRows[]; leftOut: LeftOut[] } {
  const { journal, choices, characterIds, interview } = context;
  const leftOut: LeftOut[] = [];
  const members = records.flatMap((record) => {
    const { row, line, group } = record;
    const standing = standingOf(row, group, interview);
    if (standing === 'leftOut' && choices.rows[row.place.key] !== 'in') {
      leftOut.push(leftOutOf(row.place, line, 'chosen'));
      return [];
    }
    priceAllPieces(row, interview);
    return { record, row, standing };
  });
  const orders = ordersAmong(members, journal, interview);

  const drafts = members.map(({ record, row, standing }): ItemDraft => {
    const { line, group, further } = record;
    const order = orders.get(row)?.purchase;
    const category = statedCategory(row, group);
    const inherited = inheritedBy(record, context);
    const item = itemOf(row, {
      category,
      standing,
      inherited,
      further,
      order,
      today: journal.today,
      characterId: characterIds.idOf,
    });
    item.importKey = importKeyOf(KINDS.items, item);
    return {
      row,
      further,
      line,
      item,
      category,
      purchase: item.purchase ?? order ?? null,
      journalId: row.text('journalId') || undefined,
    };
  });
  return { drafts, orders: [...new Set(orders.values())], leftOut };
}
