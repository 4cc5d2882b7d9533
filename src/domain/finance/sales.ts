import { billsFor, purchaseOf } from '../orders/shares';
import { isCostKnown } from '../payments/bill';
import { compareDays } from '../periods';
import { compareText } from '../text';
import type { Cents, Item } from '../types';
import { figuresOf, isCounted } from './figures';

export interface SoldItem {
  item: Item;
  income: Cents;
  spent: Cents;
  /** Null while the sale price or one of the costs is not known. */
  profit: Cents | null;
}

/** With neither a purchase nor a creation, nothing says what the item itself cost. */
function areCostsKnown(item: Item): boolean {
  const { creation, makeup } = item;
  const others = [...makeup.map(({ fee }) => fee), creation?.materialsCost];
  return Boolean(purchaseOf(item) ?? creation) && billsFor(item).every(isCostKnown) && !others.includes(null);
}

export function soldItemOf(item: Item): SoldItem {
  const { income, spent, net } = figuresOf(item);
  return { item, income, spent, profit: item.sale!.price !== null && areCostsKnown(item) ? net : null };
}

const soldOn = (item: Item) => item.sale?.soldAt ?? '';

/** The latest sale first. */
export const soldItemsOf = (items: readonly Item[]): SoldItem[] =>
  items
    .filter((item) => item.sale && isCounted(item))
    .sort((a, b) => compareDays(soldOn(b), soldOn(a)) || compareText(a.name, b.name))
    .map(soldItemOf);
