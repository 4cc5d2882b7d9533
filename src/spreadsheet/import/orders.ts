// The orders that an import adds or changes, once its items have their ids.
import { MAX_ITEM_NAME, MAX_ORDER_LINES } from '@/domain/fields';
import { KINDS } from '@/domain/kinds';
import { isParcel, sharesOf } from '@/domain/orders/shares';
import { newOrder } from '@/domain/records';
import type { Id, Item, Order, OrderLine } from '@/domain/types';
import type { Choices } from './choices';
import type { FoundRow } from './collect';
import { statedPurchase } from './exported';
import { derivedId } from './ids';
import { importKeyOf } from './marks';
import type { OrderOfRows } from './order-rows';
import type { Place, Row } from './row';
import { withRowIds } from './row-changes';
import { canTellChanges, updatedOrder } from './update';

export interface OrderEntry {
  place: Place;
  order: Order;
  /** Where the journal has it already. */
  before?: Order;
  isChosen: boolean;
}

/** The item that a row has become, or that it is already. */
export interface Outcome {
  item: Item;
  isNew: boolean;
}

function entryOf(row: Row, said: Order, before: Order | undefined, choices: Choices): OrderEntry | [] {
  const { place, isExported } = row;
  const marked = { ...said, importKey: importKeyOf(KINDS.orders, said) };
  if (!before)
    return {
      place,
      order: withRowIds(KINDS.orders, marked, null, said.id),
      isChosen: true,
    };
  const order = marked.importKey === before.importKey ? before : updatedOrder(row, marked, before);
  const choice = choices.rows[place.key];
  const isChosen = choice ? choice === 'in' : !isExported && canTellChanges(before);
  return order === before ? [] : { place, order, before, isChosen };
}

const idOf = (lines: readonly OrderLine[]) =>
  derivedId(
    `order ${lines
      .map(({ itemId }) => itemId)
      .sort()
      .join()}`,
  );

export function entryOfRows(
  { row, purchase, lines }: OrderOfRows,
  outcomes: ReadonlyMap<Row, Outcome>,
  choices: Choices,
): OrderEntry | [] {
  const held = [...lines.keys()]
    .map((member) => outcomes.get(member)!)
    .flatMap(({ item, isNew }) => (isNew ? [] : item));
  // An item with a purchase of its own is not paid for a second time.
  if (held.some((item) => item.purchase)) return [];
  const before = held.flatMap(sharesOf).find(({ bill }) => !isParcel(bill))?.bill.order;
  const own = Array.from(lines, ([member, line]) => ({ itemId: outcomes.get(member)!.item.id, ...line }));
  return entryOf(row, newOrder({ ...purchase, id: idOf(own), lines: own }), before, choices);
}

/** `itemIds` leads from the export's ids to this journal's. */
export function entryOfExport(
  { row, further }: FoundRow,
  itemIds: ReadonlyMap<Id, Id>,
  existing: ReadonlyMap<Id, Order>,
  choices: Choices,
): OrderEntry | [] {
  const orderId = row.text('orderId');
  const isOwn = existing.has(orderId);
  const byItem = new Map<Id, OrderLine>();
  for (const each of further.filter((other) => other.has('journalId')).slice(0, MAX_ORDER_LINES)) {
    // The share of an item that is not in the file stays in the order, as that of a deleted one does.
    const itemId =
      itemIds.get(each.text('journalId')) ??
      (isOwn ? each.text('journalId') : derivedId(each.text('journalId')));
    byItem.set(itemId, each.fill('line', { itemId, price: null, deliveredAt: null }));
  }
  const lines = [...byItem.values()];
  if (!further.some((each) => itemIds.has(each.text('journalId')))) return [];
  const id = isOwn ? orderId : derivedId(orderId + idOf(lines));
  const name = row.text('name').slice(0, MAX_ITEM_NAME);
  return entryOf(
    row,
    newOrder({ ...statedPurchase(row, further), id, name, lines }),
    existing.get(id),
    choices,
  );
}
