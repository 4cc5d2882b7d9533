import { daysBetween, isKnown, UNKNOWN_DAY } from './days';
import { sumOf } from './money';
import type {
  Cents,
  Day,
  Instalment,
  Item,
  MakeupSession,
  PastDay,
  PaymentStatus,
  Purchase,
  Status,
} from './types';

const isUnpaid = (instalment: Instalment): boolean => instalment.paidAt === null;

export const unpaidOf = (item: Item): Instalment[] => item.purchase?.instalments.filter(isUnpaid) ?? [];

export const paidOn = (purchase: Purchase): Cents =>
  sumOf(purchase.instalments, (instalment) => (isUnpaid(instalment) ? 0 : instalment.amount));

export function statusOf({ sale, makeup, purchase }: Item): Status {
  if (sale) return 'sold';
  if (makeup.some((session) => session.returnedAt === null)) return 'at_makeup';
  if (purchase?.instalments.some(isUnpaid)) return 'awaiting_payment';
  if (purchase?.deliveredAt === null) return 'awaiting_delivery';
  return 'owned';
}

export function paymentStatusOf(purchase: Purchase): PaymentStatus {
  const { totalPrice, instalments, manualStatus } = purchase;
  if (totalPrice === 0) return 'paid';
  if (instalments.length === 0) return manualStatus ?? 'unpaid';
  if (totalPrice === null) {
    // With no total to compare with, the ticks decide.
    if (instalments.every(isUnpaid)) return 'unpaid';
    return instalments.some(isUnpaid) ? 'deposit_paid' : 'paid';
  }
  const paid = paidOn(purchase);
  if (paid >= totalPrice) return 'paid';
  return paid > 0 ? 'deposit_paid' : 'unpaid';
}

/** The part of the total that the collector has settled, by instalments or by saying so. */
export const settledOn = (purchase: Purchase): Cents =>
  purchase.instalments.length === 0 && purchase.manualStatus === 'paid'
    ? (purchase.totalPrice ?? 0)
    : paidOn(purchase);

export function nextDueDate(item: Item): Day | null {
  let next: Day | null = null;
  for (const { dueDate } of unpaidOf(item)) if (dueDate && (!next || dueDate < next)) next = dueDate;
  return next;
}

export const isOverdue = (item: Item, today: Day): boolean => (nextDueDate(item) ?? today) < today;

function daysWaited(from: Day | null, until: PastDay | null, today: Day): number | null {
  return isKnown(from) && until !== UNKNOWN_DAY ? Math.max(0, daysBetween(from, until ?? today)) : null;
}

/** Null where a day is not known. */
export const purchaseWait = (purchase: Purchase, today: Day): number | null =>
  daysWaited(purchase.orderDate, purchase.deliveredAt, today);

export const makeupWait = (session: MakeupSession, today: Day): number | null =>
  daysWaited(session.sentAt, session.returnedAt, today);

/** The price that lists show and sort by: what it costs, is expected to cost, or cost to make. */
export const priceOf = ({ purchase, wish, creation }: Item): Cents | null =>
  purchase?.totalPrice ?? wish?.expectedPrice ?? creation?.materialsCost ?? null;
