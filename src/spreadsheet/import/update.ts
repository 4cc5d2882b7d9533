import { dequal } from 'dequal';
import { UNKNOWN_DAY } from '@/domain/days';
import { paymentStatusOf } from '@/domain/items/status';
import { KINDS } from '@/domain/kinds';
import { purchaseOf } from '@/domain/orders/shares';
import { addedBy, isFee } from '@/domain/payments/fees';
import { isForeign } from '@/domain/payments/foreign';
import { byKind, priceRowsOf } from '@/domain/payments/instalments';
import { MAX_NOTES } from '@/domain/schema/field-kinds';
import { schemaFor } from '@/domain/schema/schemas';
import type { Shape } from '@/domain/schema/shape';
import type { Item, Order, Purchase } from '@/domain/types';
import { importKeyOf, markAt, marksIn } from './marks';
import type { Row } from './row';
import { withRowChanges } from './row-changes';
import { amountOf, paymentOf } from './stated';

/** The collector's own notes stay, and the row's new lines go below them. */
function notesAfter(row: Item, held: Item, marks: readonly string[]): string {
  if (!row.notes || marks.includes(markAt(['notes'], row.notes))) return held.notes;
  if (marksIn(held.importKey)?.includes(markAt(['notes'], held.notes))) return row.notes;
  const added = row.notes.split('\n').filter((line) => !held.notes.includes(line));
  return [held.notes, ...added].filter(Boolean).join('\n').slice(0, Math.max(MAX_NOTES, held.notes.length));
}

/** Payments that were written down one by one, and not one that stands for the whole price. */
const hasPlan = (purchase: Purchase) => priceRowsOf(purchase).some(({ followsPrice }) => !followsPrice);

/** A row that names no payments erases none. If it says that all is paid, the open ones are ticked. */
function withPlanKept<Value extends Purchase>(said: Value, held: Purchase, isPaidUp: boolean): Value {
  const feesOf = ({ instalments }: Purchase) => instalments.filter(({ kind }) => isFee(kind));
  const keptFees = feesOf(said).length > 0 ? [] : feesOf(held);
  const kept = [...priceRowsOf(held), ...keptFees].map((row) => ({
    ...row,
    paidAt: row.paidAt ?? (isPaidUp ? UNKNOWN_DAY : null),
  }));
  const instalments = [...kept, ...feesOf(said)];
  const totalPrice =
    said.totalPrice === held.totalPrice ? said.totalPrice : said.totalPrice! + addedBy(keptFees);
  const rest = isPaidUp && !isForeign(said) ? (totalPrice ?? 0) - amountOf(instalments) : 0;
  if (rest > 0) instalments.push(paymentOf('final', { amount: rest, paidAt: UNKNOWN_DAY }));
  return { ...said, totalPrice, instalments: instalments.sort(byKind), manualStatus: null };
}

/** The row's purchase, less what was only concluded from its silence. */
function asFarAsSaid<Value extends Purchase>(said: Value, held: Purchase, row: Row): Value {
  const { totalPrice, instalments, manualStatus } = held;
  const deliveredAt = row.saysOnlyPrice ? held.deliveredAt : said.deliveredAt;
  if (said.totalPrice === null && totalPrice !== null && !isForeign(said))
    return { ...said, totalPrice, instalments, manualStatus, deliveredAt };
  if (!row.isExported && hasPlan(held) && !hasPlan(said))
    return withPlanKept(
      { ...said, deliveredAt },
      held,
      !row.saysOnlyPrice && paymentStatusOf(said) === 'paid',
    );
  const isAlike = paymentStatusOf({ ...said, manualStatus }) === paymentStatusOf(said);
  return isAlike ? { ...said, manualStatus } : said;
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
export function updatedItem(row: Row, said: Item, held: Item): Item {
  // What was bought in an order is not paid for a second time.
  const isOnOrder = !held.purchase && !row.isExported && purchaseOf(held) !== null;
  const own = isOnOrder ? null : said.purchase;
  const purchase = own && held.purchase ? asFarAsSaid(own, held.purchase, row) : own;
  const notes = notesAfter(said, held, marksOf(KINDS.items, held, row.isExported));
  return updated(KINDS.items, { ...said, purchase }, held, row.isExported, { notes });
}

export const updatedOrder = (row: Row, said: Order, held: Order): Order =>
  updated(KINDS.orders, asFarAsSaid(said, held, row), held, row.isExported);
