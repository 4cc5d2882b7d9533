import { daysAfter, isDay } from '../days';
import { billsOf } from '../finance/figures';
import { awaitedOn } from '../orders/arrival';
import type { Bill } from '../payments/bill';
import { compareDays } from '../periods';
import type { Day, Item, Purchase } from '../types';

export const DISPUTE_DAYS = 180;
const WARNING_DAYS = 21;

/** Each payment has a deadline of its own. This is the first that is still to come. */
export function suggestedDisputeDay(
  { instalments, manualStatus, orderDate }: Purchase,
  today: Day,
): Day | null {
  const isPaidByHand = instalments.length === 0 && manualStatus !== null && manualStatus !== 'unpaid';
  const deadlines = (isPaidByHand ? [orderDate] : instalments.map(({ paidAt }) => paidAt))
    .flatMap((day) => (day !== null && isDay(day) ? daysAfter(day, DISPUTE_DAYS) : []))
    .sort();
  return deadlines.find((day) => day >= today) ?? null;
}

/** What has not come while the time to dispute its payment runs out, the most urgent first. */
export function disputesClosing(items: readonly Item[], today: Day): Bill[] {
  const horizon = daysAfter(today, WARNING_DAYS);
  return billsOf(items)
    .filter((bill) => {
      const day = bill.purchase.disputeUntil;
      return day !== null && day >= today && day < horizon && awaitedOn(bill).length > 0;
    })
    .sort((a, b) => compareDays(a.purchase.disputeUntil, b.purchase.disputeUntil));
}
