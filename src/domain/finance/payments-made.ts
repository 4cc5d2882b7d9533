import { isKnown } from '../days';
import { memoize } from '../memoize';
import { isTrackedByHand, isUnpaid, refundOn, settledOn, type Bill } from '../payments/bill';
import type { Cents, Day, Item, PastDay } from '../types';
import { billsOf, isCounted } from './figures';
import { billShare, type DatedShare } from './spending';

const dayIfKnown = (day: PastDay | null): Day | null => (isKnown(day) ? day : null);

/** A refund comes off the latest payments, so that no month falls below 0. */
function paymentsOn(bill: Bill): DatedShare[] {
  const { purchase } = bill;
  const made: { amount: Cents; day: Day | null }[] =
    purchase.instalments.length === 0
      ? [{ amount: settledOn(purchase), day: purchase.orderDate }]
      : purchase.instalments
          .filter((row) => !isUnpaid(row))
          .map(({ amount, paidAt }) => ({ amount: amount ?? 0, day: dayIfKnown(paidAt) }));
  let refund = refundOn(purchase);
  return made
    .sort((a, b) => ((a.day ?? '') < (b.day ?? '') ? 1 : -1))
    .map(({ amount, day }) => {
      const back = Math.min(refund, amount);
      refund -= back;
      return { ...billShare(bill, amount - back), day };
    });
}

const hasAmount = ({ amount }: DatedShare) => amount > 0;

/** They sum to Total paid. What is paid for makeup has no day of its own, and counts when it was sent. */
export const paymentsMadeOf: (items: readonly Item[]) => readonly DatedShare[] = memoize((items) =>
  [
    ...billsOf(items).flatMap((bill) => (isTrackedByHand(bill) ? [] : paymentsOn(bill))),
    ...items
      .filter(isCounted)
      .flatMap((item) =>
        item.makeup.map(({ depositPaid, sentAt }) => ({ item, amount: depositPaid ?? 0, day: sentAt })),
      ),
  ].filter(hasAmount),
);

/** All the money that has left: those, and the purchases marked paid by hand and the materials, which have no ticks. */
export const outlaysOf: (items: readonly Item[]) => readonly DatedShare[] = memoize((items) =>
  [
    ...paymentsMadeOf(items),
    ...billsOf(items).filter(isTrackedByHand).flatMap(paymentsOn),
    ...items
      .filter(isCounted)
      .flatMap((item) =>
        item.creation ? { item, amount: item.creation.materialsCost ?? 0, day: item.creation.startedAt } : [],
      ),
  ].filter(hasAmount),
);
