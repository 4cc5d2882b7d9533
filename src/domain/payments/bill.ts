import { sumOf } from '../money/amounts';
import type { Cents, Id, Instalment, Item, Order, Purchase } from '../types';
import { isFee } from './fees';

/** An item's purchase, or an order. Each figure, wait and reminder is worked out from bills. */
export interface Bill {
  id: Id;
  name: string;
  /** Of an order, the first. */
  item: Item;
  order: Order | null;
  purchase: Purchase;
  /** It was sold on, and what is still to pay is the buyer's. */
  isTakenOver: boolean;
}

export function billOf(item: Item): Bill | null {
  const { id, name, purchase, sale } = item;
  return purchase && { id, name, item, order: null, purchase, isTakenOver: sale?.buyerTakesOver ?? false };
}

export const isUnpaid = ({ paidAt }: Instalment): boolean => paidAt === null;

/** Its unpaid rows are kept, but no longer count, wait or remind. */
export const isStopped = ({ purchase, isTakenOver }: Bill): boolean =>
  isTakenOver || purchase.cancelledAt !== null;

/** It has no payments of its own, so what is paid is only said by its status. */
export const isTrackedByHand = (bill: Bill): boolean =>
  bill.purchase.instalments.length === 0 && !isStopped(bill);

export const openPaymentsOf = (bill: Bill): Instalment[] =>
  isStopped(bill) ? [] : bill.purchase.instalments.filter(isUnpaid);

export const paidOn = ({ instalments }: Purchase): Cents =>
  sumOf(instalments, (row) => (isUnpaid(row) ? 0 : row.amount));

/** The part of the total that the collector has settled, by instalments or by saying so. */
export const settledOn = (purchase: Purchase): Cents =>
  purchase.instalments.length === 0 && purchase.manualStatus === 'paid'
    ? (purchase.totalPrice ?? 0)
    : paidOn(purchase);

/** Something was paid, and the journal cannot tell how much. */
export const hasUnknownPayment = ({ instalments, manualStatus, totalPrice }: Purchase): boolean =>
  instalments.length > 0
    ? instalments.some((row) => !isUnpaid(row) && row.amount === null)
    : manualStatus === 'deposit_paid' || (manualStatus === 'paid' && totalPrice === null);

/** No more comes back than was paid, also after a payment is unticked. */
export const refundOn = (purchase: Purchase): Cents => Math.min(purchase.refund ?? 0, settledOn(purchase));

/** What was paid and did not come back. */
export const netPaidOn = (purchase: Purchase): Cents => settledOn(purchase) - refundOn(purchase);

/** What a bill adds to Total spent. Null where that is not known. */
export function spentOn(bill: Bill): Cents | null {
  const { purchase } = bill;
  if (isStopped(bill))
    return hasUnknownPayment(purchase) && settledOn(purchase) === 0 ? null : netPaidOn(purchase);
  // A total of 0 with a fee still to be quoted was not free.
  if (!purchase.totalPrice) return isCostKnown(bill) ? 0 : null;
  return Math.max(0, purchase.totalPrice - refundOn(purchase));
}

/** False while it may still turn out to have cost more than `spentOn` says. */
export function isCostKnown(bill: Bill): boolean {
  const { purchase } = bill;
  if (isStopped(bill)) return !hasUnknownPayment(purchase);
  return (
    purchase.totalPrice !== null &&
    !purchase.instalments.some((row) => row.addedToTotal && row.amount === null)
  );
}

/** Only an open fee is no sign that the shop still waits for its money: customs often come last. */
export const hasOpenPrice = (bill: Bill): boolean => openPaymentsOf(bill).some(({ kind }) => !isFee(kind));
