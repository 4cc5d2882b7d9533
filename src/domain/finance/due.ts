import { daysAfter } from '../days';
import { memoize } from '../memoize';
import { sumOf } from '../money/amounts';
import { openPaymentsOf, type Bill } from '../payments/bill';
import { compareDays, isIn, type Period } from '../periods';
import { compareText } from '../text';
import type { Cents, Day, Instalment, Item } from '../types';
import { billsOf } from './figures';

/** A payment that is still to be made. */
export interface Due {
  bill: Bill;
  instalment: Instalment;
}

/** Each unpaid payment is in exactly one, so the four sum to Outstanding. */
export type DueGroup = 'overdue' | 'next60' | 'later' | 'noDate';

const UPCOMING_DAYS = 60;

/** The soonest first, and those with no date last. */
export const duesOf: (items: readonly Item[]) => readonly Due[] = memoize((items) =>
  billsOf(items)
    .flatMap((bill) => openPaymentsOf(bill).map((instalment) => ({ bill, instalment })))
    .sort(
      (a, b) =>
        compareDays(a.instalment.dueDate, b.instalment.dueDate) || compareText(a.bill.name, b.bill.name),
    ),
);

export function dueGroupsOf(items: readonly Item[], today: Day): Record<DueGroup, Due[]> {
  const lastUpcoming = daysAfter(today, UPCOMING_DAYS);
  const groups: Record<DueGroup, Due[]> = { overdue: [], next60: [], later: [], noDate: [] };
  for (const due of duesOf(items)) {
    const day = due.instalment.dueDate;
    if (day === null) groups.noDate.push(due);
    else if (day < today) groups.overdue.push(due);
    else groups[day <= lastUpcoming ? 'next60' : 'later'].push(due);
  }
  return groups;
}

/** What is yet to fall due in a month. Overdue payments have a group of their own. */
export const duesIn = (items: readonly Item[], month: Period, today: Day): Due[] =>
  duesOf(items).filter(({ instalment: { dueDate } }) => isIn(month, dueDate) && dueDate! >= today);

export const amountDue = (dues: readonly Due[]): Cents => sumOf(dues, ({ instalment }) => instalment.amount);

export const keyOfDue = ({ bill, instalment }: Due): string => `${bill.id}.${instalment.id}`;
