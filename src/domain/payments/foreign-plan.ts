// What the editor does when a price becomes foreign, or stops being so.
import { rateBetween } from '../rates';
import type { Cents, Purchase, Rate } from '../types';
import { settledOn } from './bill';
import { addedBy } from './fees';
import { isForeign, readAsForeign, repriced, withoutForeignPrice, type Exchange } from './foreign';
import { barePriceOf, isAmount, withPrice, withShopPrice } from './instalments';
import type { Plan } from './plan';

/** The price in the currency that the purchase is priced in. */
export function setPrice(plan: Plan, price: Cents | null): Plan {
  const { purchase, charged } = plan;
  // The same number twice was a foreign price all along, and tells nothing of the rate.
  const isImplied = charged && isAmount(price) && price > 0 && price !== charged;
  const rate = isImplied ? rateBetween(price, charged, purchase.homeCurrency) : purchase.rate;
  return { ...plan, purchase: withShopPrice({ ...purchase, rate }, price) };
}

export const setRate = (plan: Plan, rate: Rate): Plan => ({
  ...plan,
  charged: undefined,
  purchase: repriced({ ...plan.purchase, rate }),
});

/**
 * Prices it in another currency. What was typed since the form opened was meant in that currency,
 * while what was `stored` stays in the journal's.
 */
export function setCurrency(plan: Plan, exchange: Exchange, stored: Purchase | null): Plan {
  const { purchase } = plan;
  if (isForeign(purchase))
    return {
      ...plan,
      purchase: repriced({ ...purchase, ...exchange, rate: plan.charged ? purchase.rate : exchange.rate }),
    };
  const price = stored && barePriceOf(stored);
  if (price === null && !stored?.instalments.length)
    return { ...plan, purchase: readAsForeign(purchase, exchange) };
  const charged = price && settledOn(stored!) > 0 && !isForeign(stored!) ? price : undefined;
  const started = { ...plan, charged, purchase: repriced({ ...purchase, ...exchange }) };
  const typed = barePriceOf(purchase);
  return typed === price ? started : setPrice(started, typed);
}

/** What it came to in the journal's currency stays. */
export function dropCurrency({ charged, ...plan }: Plan): Plan {
  const plain = withoutForeignPrice(plan.purchase);
  const isLost = plain.totalPrice === null && charged;
  return { ...plan, purchase: isLost ? withPrice(plain, charged + addedBy(plain.instalments)) : plain };
}
