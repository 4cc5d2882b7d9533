import { dayOf, daysAfter, isDay, momentOf } from '../days';
import { billsOf } from '../finance/figures';
import { memoizeByKey } from '../memoize';
import { awaitedOn } from '../orders/arrival';
import { openPaymentsOf, type Bill } from '../payments/bill';
import { canRemind } from '../records';
import type { Settings } from '../settings';
import type { Cents, Day, Instalment, Item } from '../types';

export type ReminderKind = keyof Settings['reminderFlags'];

export interface Reminder {
  /** The same for as long as the payment or order exists, so scheduling it again replaces it. */
  id: string;
  bill: Bill;
  /** Null for a delivery. */
  instalment: Instalment | null;
  kind: ReminderKind;
  amount: Cents | null;
  dueDate: Day;
  at: Date;
}

type Timing = Pick<Settings, 'reminderFlags' | 'leadDays' | 'remindTime'>;

/** iOS keeps only 64, and drops the rest without a word. */
export const MAX_SCHEDULED = 50;

export const reminderTime = (dueDate: Day, { leadDays, remindTime }: Timing): Date =>
  momentOf(daysAfter(dueDate, -leadDays), remindTime);

/** Every day that is still to come and has a reminder, the soonest first, even where its time has passed. */
export function remindedDates(items: readonly Item[], timing: Timing, today: Day): Reminder[] {
  const timeFor = memoizeByKey((dueDate) => reminderTime(dueDate, timing));
  const dates: Reminder[] = [];
  function add(bill: Bill, kind: ReminderKind, instalment: Instalment | null) {
    const { expectedDelivery, totalPrice } = bill.purchase;
    const { id, amount, dueDate } = instalment ?? { id: kind, amount: totalPrice, dueDate: expectedDelivery };
    if (dueDate && dueDate >= today && timing.reminderFlags[kind] && isDay(dueDate))
      dates.push({ id: `${bill.id}.${id}`, bill, instalment, kind, amount, dueDate, at: timeFor(dueDate) });
  }
  for (const bill of billsOf(items)) {
    for (const row of openPaymentsOf(bill)) if (row.remind && canRemind(row.kind)) add(bill, row.kind, row);
    if (awaitedOn(bill).some(({ sale }) => !sale)) add(bill, 'delivery', null);
  }
  return dates.sort((a, b) => a.at.getTime() - b.at.getTime());
}

/** Every reminder that is still to come, the soonest first. */
export const planReminders = (items: readonly Item[], timing: Timing, now: Date): Reminder[] =>
  remindedDates(items, timing, dayOf(now)).filter(({ at }) => at > now);
