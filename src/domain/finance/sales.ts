import { compareText } from '../text';
import type { Cents, Item } from '../types';
import { figuresOf, isCounted } from './figures';
import { compareDays } from './periods';

export interface SoldItem {
  item: Item;
  income: Cents;
  spent: Cents;
  /** Null while the sale price or one of the costs is not known. */
  profit: Cents | null;
}

const soldOn = (item: Item) => item.sale?.soldAt ?? '';

/** The latest sale first. */
export const soldItemsOf = (items: readonly Item[]): SoldItem[] =>
  items
    .filter((item) => item.sale && isCounted(item))
    .sort((a, b) => compareDays(soldOn(b), soldOn(a)) || compareText(a.name, b.name))
    .map((item) => {
      const { income, spent, net, unknownCosts } = figuresOf(item);
      return { item, income, spent, profit: item.sale!.price === null || unknownCosts > 0 ? null : net };
    });
