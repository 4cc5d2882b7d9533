import { shelfOf } from '../items/shelves';
import { memoize } from '../memoize';
import { sumOf } from '../money/amounts';
import { ordersOf, sharesOf } from '../orders/shares';
import {
  billOf,
  isCostKnown,
  isStopped,
  isTrackedByHand,
  netPaidOn,
  openPaymentsOf,
  spentOn,
  type Bill,
} from '../payments/bill';
import type { Cents, Item, MakeupSession } from '../types';

/**
 * The five figures, and the lines that make them reconcile:
 * `spent = paid + markedPaid + materials + outstanding + notScheduled + makeupBalance − aboveTotal`.
 */
export interface Figures {
  spent: Cents;
  paid: Cents;
  outstanding: Cents;
  income: Cents;
  /** Income less spent: for one sold item, its profit. */
  net: Cents;
  /** Purchases called paid by hand, with no payments recorded. */
  markedPaid: Cents;
  materials: Cents;
  /** The part of a price that no payment covers yet. */
  notScheduled: Cents;
  makeupBalance: Cents;
  /** Payments beyond the price or fee that they belong to. */
  aboveTotal: Cents;
  /** How many costs, and how many sale prices, are not known yet. Each adds nothing to the amounts above. */
  unknownCosts: number;
  unknownSales: number;
}

/** The figures that are counts, not amounts. */
export const COUNTS: readonly (keyof Figures)[] = ['unknownCosts', 'unknownSales'];

/** Deleted items and wishes are in no figure. A cancelled order is: its loss stays. */
export function isCounted(item: Item): boolean {
  const shelf = shelfOf(item);
  return shelf === 'collection' || shelf === 'cancelled';
}

export const billsOf: (items: readonly Item[]) => readonly Bill[] = memoize((items) => [
  ...items.filter(isCounted).flatMap((item) => billOf(item) ?? []),
  ...ordersOf(items),
]);

function addCost(figures: Figures, cost: Cents | null): void {
  if (cost === null) figures.unknownCosts += 1;
  else figures.spent += cost;
}

function unknownAmountsOf(bill: Bill): number {
  const { totalPrice, instalments } = bill.purchase;
  // A payment that is unknown because the price is, is the same gap and not a second one.
  if (isStopped(bill) || totalPrice === null) return isCostKnown(bill) ? 0 : 1;
  return instalments.filter(({ amount }) => amount === null).length;
}

function addBill(figures: Figures, bill: Bill): void {
  const spent = spentOn(bill) ?? 0;
  const paid = netPaidOn(bill.purchase);
  const outstanding = sumOf(openPaymentsOf(bill), ({ amount }) => amount);
  const uncovered = spent - paid - outstanding;

  figures.spent += spent;
  figures.unknownCosts += unknownAmountsOf(bill);
  figures[isTrackedByHand(bill) ? 'markedPaid' : 'paid'] += paid;
  figures.outstanding += outstanding;
  figures[uncovered > 0 ? 'notScheduled' : 'aboveTotal'] += Math.abs(uncovered);
}

function addMakeup(figures: Figures, { fee, depositPaid }: MakeupSession): void {
  addCost(figures, fee);
  const balance = (fee ?? 0) - (depositPaid ?? 0);
  figures.paid += depositPaid ?? 0;
  figures[balance > 0 ? 'makeupBalance' : 'aboveTotal'] += Math.abs(balance);
}

/** Of what the items hold themselves, and of whole orders. */
export function sumFigures(items: readonly Item[], orders: readonly Bill[]): Figures {
  const figures: Figures = {
    spent: 0,
    paid: 0,
    outstanding: 0,
    income: 0,
    net: 0,
    markedPaid: 0,
    materials: 0,
    notScheduled: 0,
    makeupBalance: 0,
    aboveTotal: 0,
    unknownCosts: 0,
    unknownSales: 0,
  };
  for (const item of items) {
    if (!isCounted(item)) continue;
    const { makeup, creation, sale } = item;
    const bill = billOf(item);
    if (bill) addBill(figures, bill);
    for (const session of makeup) addMakeup(figures, session);
    if (creation) {
      addCost(figures, creation.materialsCost);
      figures.materials += creation.materialsCost ?? 0;
    }
    if (sale) figures.income += (sale.price ?? 0) - (sale.fees ?? 0);
    if (sale?.price === null) figures.unknownSales += 1;
  }
  for (const bill of orders) addBill(figures, bill);
  figures.net = figures.income - figures.spent;
  return figures;
}

export const totalsOf = (items: readonly Item[]): Figures => sumFigures(items, ordersOf(items));

const SHARED = ['spent', 'paid', 'outstanding', 'markedPaid', 'notScheduled', 'aboveTotal'] as const;

/** Of some items only: with their shares of orders, and not the whole. */
export function ownFiguresOf(items: readonly Item[]): Figures {
  const figures = sumFigures(items, []);
  for (const { bill, partOf } of items.flatMap(sharesOf)) {
    const whole = sumFigures([], [bill]);
    for (const name of SHARED) figures[name] += partOf(whole[name]);
  }
  figures.unknownCosts += sumFigures([], ordersOf(items)).unknownCosts;
  return { ...figures, net: figures.income - figures.spent };
}

export const figuresOf = (item: Item): Figures => ownFiguresOf([item]);
