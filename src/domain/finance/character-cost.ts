import { hasUnknownPayment, isStopped } from '../payments/bill';
import { unplannedOf } from '../payments/instalments';
import type { Cents, Item } from '../types';
import { billsOf, ownFiguresOf, type Figures } from './figures';

interface CharacterCost extends Figures {
  /** All that is left to pay, whether or not a payment has been planned for it. */
  owed: Cents;
  /** Less than `owed` is left: a deposit was paid whose amount is not known. */
  isOwedLess: boolean;
}

/** The linked items' share of Finance, former parts included. A shared part counts in full for each character. */
export function costOf(linked: readonly Item[]): CharacterCost {
  const figures = ownFiguresOf(linked);
  const owed = figures.outstanding + figures.notScheduled + figures.makeupBalance;
  const isOwedLess = billsOf(linked).some(
    (bill) => !isStopped(bill) && hasUnknownPayment(bill.purchase) && unplannedOf(bill.purchase)! > 0,
  );
  return { ...figures, owed, isOwedLess };
}
