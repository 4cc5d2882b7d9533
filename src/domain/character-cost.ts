import { totalsOf, type Figures } from './finance/figures';
import type { Cents, Item } from './types';

interface CharacterCost extends Figures {
  /** All that is left to pay, whether or not a payment has been planned for it. */
  owed: Cents;
}

/** The linked items' share of Finance, former parts included. A shared part counts in full for each character. */
export function costOf(linked: readonly Item[]): CharacterCost {
  const figures = totalsOf(linked);
  return { ...figures, owed: figures.outstanding + figures.notScheduled + figures.makeupBalance };
}
