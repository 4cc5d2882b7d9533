import { rateOf } from '../money/rates';
import type { Bill } from '../payments/bill';
import type { Item, Rate } from '../types';
import { billsOf } from './figures';

const ageOf = ({ purchase, order, item }: Bill) => `${purchase.orderDate ?? ''} ${(order ?? item).updatedAt}`;

/** What one `from` cost in `to` on the latest order, where one of the two is the journal's currency. */
export function lastRate(items: readonly Item[], home: string, from: string, to: string = home): Rate {
  function homePriceOf(currency: string): Rate {
    if (currency === home) return '1';
    const bills = billsOf(items).filter(
      ({ purchase }) => purchase.foreignCurrency === currency && purchase.rate,
    );
    return bills.sort((a, b) => (ageOf(a) < ageOf(b) ? 1 : -1))[0]?.purchase.rate ?? '';
  }
  return to === home ? homePriceOf(from) : rateOf(Number(homePriceOf(from)) / Number(homePriceOf(to)));
}
