import { UNKNOWN_DAY } from '../days';
import { newInstalment } from '../records';
import { paidOn, settledOn } from '../status';
import type { Cents, Day, Purchase } from '../types';

/** The order was sold on, and what is still to pay is now the buyer's. */
export function takenOverByBuyer(purchase: Purchase): Purchase {
  const instalments = purchase.instalments.filter(({ paidAt }) => paidAt !== null);
  const isUnknown = instalments.length > 0 && instalments.every(({ amount }) => amount === null);
  return {
    ...purchase,
    instalments,
    totalPrice: isUnknown ? null : paidOn(purchase),
    expectedDelivery: null,
  };
}

export interface Cancellation {
  cancelledAt: Day;
  paid: Cents;
  /** At most `paid`. */
  refund: Cents;
}

/** What had been paid when the order was cancelled, or would be now. Null where the journal cannot tell. */
export function paidBeforeCancelling(purchase: Purchase): Cents | null {
  const { cancelledAt, instalments, manualStatus, totalPrice } = purchase;
  if (cancelledAt) return purchase.paidBeforeCancelling;
  const isUnknown =
    instalments.length > 0
      ? instalments.some(({ paidAt, amount }) => paidAt !== null && amount === null)
      : manualStatus === 'deposit_paid' || (manualStatus === 'paid' && totalPrice === null);
  return isUnknown ? null : settledOn(purchase);
}

/** One paid row for an amount, dated as the first payment was. */
function paidAsOne({ instalments }: Purchase, amount: Cents) {
  const paidAt = instalments.find((row) => row.paidAt !== null)?.paidAt ?? UNKNOWN_DAY;
  return amount > 0 ? [newInstalment('deposit', { amount, paidAt })] : [];
}

/** Leaves what the shop kept as both total and paid. Cancelling again corrects the refund. */
export function cancelled(purchase: Purchase, { cancelledAt, paid, refund }: Cancellation): Purchase {
  return {
    ...purchase,
    cancelledAt,
    refund,
    totalBeforeCancelling: purchase.cancelledAt ? purchase.totalBeforeCancelling : purchase.totalPrice,
    paidBeforeCancelling: paid,
    totalPrice: paid - refund,
    instalments: paidAsOne(purchase, paid - refund),
    manualStatus: null,
    expectedDelivery: null,
  };
}

/** The order is on again, with its first figures. */
export const reopened = (purchase: Purchase): Purchase => ({
  ...purchase,
  totalPrice: purchase.totalBeforeCancelling,
  instalments: paidAsOne(purchase, purchase.paidBeforeCancelling ?? 0),
  cancelledAt: null,
  refund: null,
  totalBeforeCancelling: null,
  paidBeforeCancelling: null,
});
