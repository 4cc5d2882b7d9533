import { UNKNOWN_DAY } from '../days';
import { newInstalment } from '../records';
import type { Cents, Instalment, PastDay, Purchase } from '../types';
import { hasUnknownPayment, isUnpaid, paidOn } from './bill';
import { withoutUnquotedShipping } from './instalments';
import { isForeign, repriced } from './foreign';

/** A shipping fee that was never quoted is no longer waited for. */
export const arrived = (purchase: Purchase, deliveredAt: PastDay): Purchase => ({
  ...withoutUnquotedShipping(purchase),
  deliveredAt,
});

/** Records the answer to "Paid so far", which is asked only where the journal cannot tell. */
export function withPaidSoFar(purchase: Purchase, paid: Cents): Purchase {
  if (!hasUnknownPayment(purchase)) return purchase;
  const { instalments, manualStatus } = purchase;
  if (instalments.length === 0) {
    const row = newInstalment(manualStatus === 'paid' ? 'final' : 'deposit', {
      amount: paid,
      paidAt: UNKNOWN_DAY,
    });
    return { ...purchase, manualStatus: null, instalments: [row] };
  }
  const unknown = instalments.find((row) => !isUnpaid(row) && row.amount === null);
  const amount = Math.max(0, paid - paidOn(purchase));
  const answered = (row: Instalment) => ({
    ...row,
    amount,
    followsPrice: row.followsPrice && !isForeign(purchase),
  });
  return repriced({
    ...purchase,
    instalments: instalments.map((row) => (row === unknown ? answered(row) : row)),
  });
}

/** The total and the rows stay. `refund` is all that came back. Cancelling again corrects it. */
export const cancelled = (purchase: Purchase, cancelledAt: PastDay, refund: Cents | null): Purchase => ({
  ...purchase,
  cancelledAt,
  refund,
  earlierRefund: purchase.cancelledAt ? purchase.earlierRefund : purchase.refund,
});

export const reopened = (purchase: Purchase): Purchase =>
  purchase.cancelledAt
    ? { ...purchase, cancelledAt: null, refund: purchase.earlierRefund, earlierRefund: null }
    : purchase;
