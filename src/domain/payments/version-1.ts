import { UNKNOWN_DAY } from '../days';
import { MAX_AMOUNT } from '../money/amounts';
import { newInstalment } from '../records';
import type { Cents, Purchase } from '../types';
import { isUnpaid, paidOn } from './bill';
import { addedBy } from './fees';
import { isFullPayment } from './instalments';

export type PurchaseOfVersion1 = Omit<Purchase, 'earlierRefund'> & {
  totalBeforeCancelling?: Cents | null;
  paidBeforeCancelling?: Cents | null;
};

/** Version 1 left what the shop kept as the total and as one paid row, and the first figures beside them. */
function withFirstFigures(purchase: Purchase, totalPrice: Cents | null): Purchase {
  const { instalments, refund } = purchase;
  const kept = instalments.find((row) => !isUnpaid(row));
  if (!refund) return { ...purchase, totalPrice };
  // The id is fixed, so that two devices upgrade the same record alike.
  const row = kept ?? newInstalment('deposit', { id: 'refunded', paidAt: UNKNOWN_DAY });
  const paid = { ...row, amount: Math.min(MAX_AMOUNT, (row.amount ?? 0) + refund) };
  return { ...purchase, totalPrice, instalments: [paid, ...instalments.filter((other) => other !== kept)] };
}

/** A purchase as version 1 stored or exported it, in today's terms and with the same figures. */
export function purchaseFromVersion1(stored: PurchaseOfVersion1): Purchase {
  const { totalBeforeCancelling = null, paidBeforeCancelling = null, ...fields } = stored;
  const purchase = { ...fields, earlierRefund: null };
  const { totalPrice, instalments } = purchase;
  const price = totalPrice === null ? null : totalPrice - addedBy(instalments);
  purchase.instalments = instalments.map((row) => ({
    ...row,
    followsPrice: row.amount === price && isFullPayment(purchase, row),
  }));
  // Version 1 counted no refund without a cancellation.
  if (!purchase.cancelledAt) return { ...purchase, refund: null };
  if (paidBeforeCancelling !== null) return withFirstFigures(purchase, totalBeforeCancelling);
  // It came from a spreadsheet, and counted as it stood.
  const total = totalBeforeCancelling ?? totalPrice;
  return paidOn(purchase) > 0 ? withFirstFigures(purchase, total) : { ...purchase, totalPrice: total };
}
