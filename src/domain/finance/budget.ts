import { sumOf } from '../money/amounts';
import { isIn, monthsFrom, type Period } from '../periods';
import type { Cents, Day, Item } from '../types';
import { duesOf } from './due';
import { outlaysOf } from './payments-made';
import { billShare, type Share } from './spending';

const MONTHS_AHEAD = 6;

export interface BudgetMonth {
  month: Period;
  paid: Cents;
  due: Cents;
  /** Payments that are due in it, and whose amounts are not known yet. */
  unknown: number;
  /** What `paid` and `due` are made of. */
  shares: Share[];
}

/** This month and the next six. What is overdue is still to pay, so it weighs on this month. */
export function budgetMonthsOf(items: readonly Item[], today: Day): BudgetMonth[] {
  return monthsFrom(today, MONTHS_AHEAD + 1).map((month) => {
    const paid = outlaysOf(items).filter(({ day }) => isIn(month, day));
    const dues = duesOf(items).filter(
      ({ instalment: { dueDate } }) => dueDate !== null && isIn(month, dueDate < today ? today : dueDate),
    );
    const due = dues.map(({ bill, instalment }) => billShare(bill, instalment.amount ?? 0));
    return {
      month,
      paid: sumOf(paid, ({ amount }) => amount),
      due: sumOf(due, ({ amount }) => amount),
      unknown: dues.filter(({ instalment }) => instalment.amount === null).length,
      shares: [...paid, ...due.filter(({ amount }) => amount > 0)],
    };
  });
}
