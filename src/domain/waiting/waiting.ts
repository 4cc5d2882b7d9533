import { daysAfter } from '../days';
import { duesOf, type Due } from '../finance/due';
import { billsOf } from '../finance/figures';
import { shelvesOf } from '../items/shelves';
import { paymentStatusOf, statusOf } from '../items/status';
import { awaitedOn } from '../orders/arrival';
import { isParcel } from '../orders/shares';
import { hasOpenPrice, hasUnknownPayment, openPaymentsOf, type Bill } from '../payments/bill';
import { restOf, unplannedOf } from '../payments/instalments';
import { compareDays } from '../periods';
import { newInstalment } from '../records';
import { compareText } from '../text';
import type { Day, Item, MakeupSession } from '../types';

export interface Visit {
  item: Item;
  session: MakeupSession;
}

export interface Waiting {
  overdue: Due[];
  toPay: Due[];
  onItsWay: Bill[];
  atArtist: Visit[];
}

/** An order that has not come and has no payment open may still lack some of its price. Paying it adds the row. */
function unplannedDueOf(bill: Bill): Due | null {
  const { purchase } = bill;
  if (hasOpenPrice(bill) || paymentStatusOf(purchase) === 'paid') return null;
  const rest = unplannedOf(purchase);
  if (rest === null ? purchase.instalments.length > 0 || purchase.manualStatus === null : rest <= 0)
    return null;
  const amount = hasUnknownPayment(purchase) ? null : rest;
  return { bill, instalment: newInstalment('final', restOf(purchase, amount)) };
}

const isComing = (item: Item): boolean =>
  !item.sale && item.makeup.every(({ returnedAt }) => returnedAt !== null);

/** In each part what is expected soonest comes first, then what has been awaited longest. */
export function waitingOf(items: readonly Item[], today: Day): Waiting {
  const { collection } = shelvesOf(items);
  const dues = duesOf(items);
  const isLate = ({ instalment }: Due) => (instalment.dueDate ?? today) < today;
  const awaited = billsOf(items)
    .filter((bill) => awaitedOn(bill).some(isComing))
    .sort(
      (a, b) =>
        compareDays(a.purchase.expectedDelivery, b.purchase.expectedDelivery) ||
        compareDays(a.purchase.orderDate, b.purchase.orderDate) ||
        compareText(a.name, b.name),
    );
  // What is shipped together is awaited once, as its parcel.
  const packed = new Set(awaited.filter(isParcel).flatMap((bill) => awaitedOn(bill).map(({ id }) => id)));
  const isPacked = (bill: Bill) => !isParcel(bill) && awaitedOn(bill).every(({ id }) => packed.has(id));
  return {
    overdue: dues.filter(isLate),
    toPay: [...dues.filter((due) => !isLate(due)), ...awaited.flatMap((bill) => unplannedDueOf(bill) ?? [])],
    onItsWay: awaited.filter((bill) => !hasOpenPrice(bill) && !unplannedDueOf(bill) && !isPacked(bill)),
    atArtist: collection
      .filter((item) => statusOf(item) === 'at_makeup')
      .flatMap((item) =>
        item.makeup.filter(({ returnedAt }) => returnedAt === null).map((session) => ({ item, session })),
      )
      .sort(
        (a, b) =>
          compareDays(a.session.expectedReturn, b.session.expectedReturn) ||
          compareDays(a.session.sentAt, b.session.sentAt) ||
          compareText(a.item.name, b.item.name),
      ),
  };
}

type Urgency = 'overdue' | 'thisWeek' | 'none';

/** "This week" runs from today to this day next week, whatever the weekday. */
export function urgencyOf(today: Day): (dueDate: Day | null) => Urgency {
  const nextWeek = daysAfter(today, 7);
  return (dueDate) =>
    dueDate === null || dueDate > nextWeek ? 'none' : dueDate < today ? 'overdue' : 'thisWeek';
}

export function countByUrgency(items: readonly Item[], today: Day): Record<Urgency, number> {
  const urgency = urgencyOf(today);
  const counts = { overdue: 0, thisWeek: 0, none: 0 };
  for (const bill of billsOf(items)) {
    for (const { dueDate } of openPaymentsOf(bill)) counts[urgency(dueDate)] += 1;
  }
  return counts;
}
