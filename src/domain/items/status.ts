import { awaitedBillsFor } from '../orders/arrival';
import { billsFor } from '../orders/shares';
import { hasUnknownPayment, isUnpaid, openPaymentsOf, paidOn, type Bill } from '../payments/bill';
import type { Day, Instalment, Item, PaymentStatus, Purchase, Status } from '../types';

/** The payments that are still the collector's to make. */
export const unpaidOf = (item: Item): Instalment[] => billsFor(item).flatMap(openPaymentsOf);

export function statusOf(item: Item): Status {
  const { sale, makeup } = item;
  if (sale) return 'sold';
  if (makeup.some((session) => session.returnedAt === null)) return 'at_makeup';
  if (unpaidOf(item).length > 0) return 'awaiting_payment';
  if (awaitedBillsFor(item).length > 0) return 'awaiting_delivery';
  return 'owned';
}

export function paymentStatusOf(purchase: Purchase): PaymentStatus {
  const { totalPrice, instalments, manualStatus } = purchase;
  if (totalPrice === 0) return 'paid';
  if (instalments.length === 0) return manualStatus ?? 'unpaid';
  const paid = paidOn(purchase);
  if (totalPrice !== null && paid >= totalPrice) return 'paid';
  if (totalPrice !== null && !hasUnknownPayment(purchase)) return paid > 0 ? 'deposit_paid' : 'unpaid';
  // With no amounts to compare, the ticks decide.
  if (instalments.every(isUnpaid)) return 'unpaid';
  const isPlanned = totalPrice === null || instalments.some(({ kind }) => kind === 'final');
  return isPlanned && !instalments.some(isUnpaid) ? 'paid' : 'deposit_paid';
}

/** Of the item's own purchase and its orders together; of cancelled ones only if all are. Null where it has none. */
export function itemPaymentStatus(item: Item): PaymentStatus | null {
  const purchases = billsFor(item).map(({ purchase }) => purchase);
  const standing = purchases.filter(({ cancelledAt }) => !cancelledAt);
  const [first = null, ...others] = (standing.length > 0 ? standing : purchases).map(paymentStatusOf);
  return others.every((status) => status === first) ? first : 'deposit_paid';
}

export function nextDueDate(item: Item): Day | null {
  let next: Day | null = null;
  for (const { dueDate } of unpaidOf(item)) if (dueDate && (!next || dueDate < next)) next = dueDate;
  return next;
}

export const isOverdue = (item: Item, today: Day): boolean => (nextDueDate(item) ?? today) < today;

/** Paid and delivered, with nothing left to do. */
export const isSettled = ({ purchase }: Bill): boolean =>
  purchase.deliveredAt !== null &&
  purchase.cancelledAt === null &&
  !purchase.instalments.some(isUnpaid) &&
  paymentStatusOf(purchase) === 'paid';

/** Something is still to pay, which a buyer could take over. */
export const canBeTakenOver = ({ purchase, sale }: Item): boolean =>
  Boolean(sale?.buyerTakesOver) ||
  (purchase !== null &&
    (purchase.instalments.some(isUnpaid) ||
      (purchase.deliveredAt === null && paymentStatusOf(purchase) === 'deposit_paid')));
