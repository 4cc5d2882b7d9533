import { dequal } from 'dequal';
import { isKnown } from '@/domain/days';
import { MAX_NOTES } from '@/domain/field-kinds';
import { KINDS } from '@/domain/kinds';
import { purchaseOf } from '@/domain/orders/shares';
import { schemaFor } from '@/domain/schemas';
import type { Shape } from '@/domain/shape';
import { paymentStatusOf } from '@/domain/status';
import type { Item, Order, Purchase } from '@/domain/types';
import { importKeyOf, markAt, marksIn } from './marks';
import { withRowChanges } from './row-changes';

/** The collector's own notes stay, and the row's new lines go below them. */
function notesAfter(row: Item, held: Item, marks: readonly string[]): string {
  if (!row.notes || marks.includes(markAt(['notes'], row.notes))) return held.notes;
  if (marksIn(held.importKey)?.includes(markAt(['notes'], held.notes))) return row.notes;
  const added = row.notes.split('\n').filter((line) => !held.notes.includes(line));
  return [held.notes, ...added].filter(Boolean).join('\n').slice(0, Math.max(MAX_NOTES, held.notes.length));
}

/** The row's purchase, less what was only concluded from its silence. */
function asFarAsSaid<Value extends Purchase>(said: Value, held: Purchase): Value {
  const { totalPrice, instalments, manualStatus } = held;
  const deliveredAt = isKnown(said.deliveredAt) ? said.deliveredAt : held.deliveredAt;
  if (said.totalPrice === null && totalPrice !== null)
    return { ...said, totalPrice, instalments, manualStatus, deliveredAt };
  return paymentStatusOf({ ...said, manualStatus }) === paymentStatusOf(said)
    ? { ...said, manualStatus }
    : said;
}

type Imported = Item | Order;

/** Without marks, the row's changes cannot be told from the collector's, unless she has made none. */
export const canTellChanges = ({ importKey, createdAt, updatedAt }: Imported): boolean =>
  marksIn(importKey) !== null || (importKey !== '' && createdAt === updatedAt);

/** An export leaves no marks, so all that its row says otherwise counts as changed. */
const marksOf = (shape: Shape, held: Imported, isExported: boolean) =>
  marksIn(isExported ? '' : held.importKey) ?? marksIn(importKeyOf(shape, held)) ?? [];

/** `held` itself where the row changes nothing, or would make it invalid. */
function updated<Value extends Imported>(
  shape: Shape<Value>,
  row: Value,
  held: Value,
  isExported: boolean,
  more?: Partial<Value>,
): Value {
  const result = { ...withRowChanges(shape, marksOf(shape, held, isExported), row, held), ...more };
  if (dequal(result, held) || !schemaFor(shape).isValidSync(result)) return held;
  return isExported ? result : { ...result, importKey: row.importKey };
}

/** The item with what its row has changed. */
export function updatedItem(row: Item, held: Item, isExported: boolean): Item {
  // What was bought in an order is not paid for a second time.
  const isOnOrder = !held.purchase && !isExported && purchaseOf(held) !== null;
  const purchase = isOnOrder
    ? null
    : row.purchase && held.purchase
      ? asFarAsSaid(row.purchase, held.purchase)
      : row.purchase;
  const notes = notesAfter(row, held, marksOf(KINDS.items, held, isExported));
  return updated(KINDS.items, { ...row, purchase }, held, isExported, { notes });
}

export const updatedOrder = (rows: Order, held: Order, isExported: boolean): Order =>
  updated(KINDS.orders, asFarAsSaid(rows, held), held, isExported);
