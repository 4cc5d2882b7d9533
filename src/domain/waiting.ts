import { daysAfter } from './days';
import { duesOf, type Due } from './finance/due';
import { compareDays } from './finance/periods';
import { isFee } from './payments/instalments';
import { shelfOf, shelvesOf } from './shelves';
import { statusOf, unpaidOf } from './status';
import { compareText } from './text';
import type { Day, Item, MakeupSession, Purchase } from './types';

export interface Order {
  item: Item;
  purchase: Purchase;
}

export interface Visit {
  item: Item;
  session: MakeupSession;
}

export interface Waiting {
  overdue: Due[];
  toPay: Due[];
  onItsWay: Order[];
  atArtist: Visit[];
}

/** A shop sends once the price is paid. An open fee is no sign against it: customs often come last. */
function isOnItsWay(item: Item): boolean {
  if (item.purchase?.deliveredAt !== null) return false;
  const status = statusOf(item);
  return status !== 'sold' && status !== 'at_makeup' && unpaidOf(item).every(({ kind }) => isFee(kind));
}

/** In each part what is expected soonest comes first, then what has been awaited longest. */
export function waitingOf(items: readonly Item[], today: Day): Waiting {
  const { collection } = shelvesOf(items);
  const dues = duesOf(items).filter(({ item }) => shelfOf(item) === 'collection');
  const isLate = ({ instalment }: Due) => (instalment.dueDate ?? today) < today;
  return {
    overdue: dues.filter(isLate),
    toPay: dues.filter((due) => !isLate(due)),
    onItsWay: collection
      .filter(isOnItsWay)
      .map((item) => ({ item, purchase: item.purchase! }))
      .sort(
        (a, b) =>
          compareDays(a.purchase.expectedDelivery, b.purchase.expectedDelivery) ||
          compareDays(a.purchase.orderDate, b.purchase.orderDate) ||
          compareText(a.item.name, b.item.name),
      ),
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
  for (const item of shelvesOf(items).collection) {
    for (const { dueDate } of unpaidOf(item)) counts[urgency(dueDate)] += 1;
  }
  return counts;
}
