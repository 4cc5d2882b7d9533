import { shelfOf } from '../shelves';
import { paidOn, settledOn } from '../status';
import type { Cents, Item, MakeupSession, Purchase } from '../types';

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

function addCost(figures: Figures, cost: Cents | null): void {
  if (cost === null) figures.unknownCosts += 1;
  else figures.spent += cost;
}

function addPurchase(figures: Figures, purchase: Purchase): void {
  addCost(figures, purchase.totalPrice);
  let outstanding = 0;
  for (const { amount, paidAt } of purchase.instalments) {
    // A payment that is unknown because the price is, is the same gap and not a second one.
    if (amount === null && purchase.totalPrice !== null) figures.unknownCosts += 1;
    if (paidAt === null) outstanding += amount ?? 0;
  }
  const paid = paidOn(purchase);
  const settled = settledOn(purchase);
  const uncovered = (purchase.totalPrice ?? 0) - settled - outstanding;
  figures.paid += paid;
  figures.markedPaid += settled - paid;
  figures.outstanding += outstanding;
  figures[uncovered > 0 ? 'notScheduled' : 'aboveTotal'] += Math.abs(uncovered);
}

function addMakeup(figures: Figures, { fee, depositPaid }: MakeupSession): void {
  addCost(figures, fee);
  const balance = (fee ?? 0) - (depositPaid ?? 0);
  figures.paid += depositPaid ?? 0;
  figures[balance > 0 ? 'makeupBalance' : 'aboveTotal'] += Math.abs(balance);
}

export function totalsOf(items: readonly Item[]): Figures {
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
    const { purchase, makeup, creation, sale } = item;
    if (purchase) addPurchase(figures, purchase);
    for (const session of makeup) addMakeup(figures, session);
    if (creation) {
      addCost(figures, creation.materialsCost);
      figures.materials += creation.materialsCost ?? 0;
    }
    if (sale) figures.income += (sale.price ?? 0) - (sale.fees ?? 0);
    if (sale?.price === null) figures.unknownSales += 1;
  }
  figures.net = figures.income - figures.spent;
  return figures;
}

export const figuresOf = (item: Item): Figures => totalsOf([item]);
