// What the editor does when a price becomes foreign, or stops being so.
import { rateBetween } from '../money/rates';
import type { Cents, Purchase, Rate } from '../types';
import { settledOn } from './bill';
import { addedBy } from './fees';
import { isForeign, repriced, withoutForeignPrice, type Exchange } from './foreign';
import { barePriceOf, isAmount, withShopPrice } from './instalments';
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

/** Prices it in another currency. Its payments keep their amounts, and the foreign price is still to be entered. */
export function setCurrency(plan: Plan, exchange: Exchange, stored: Purchase | null): Plan {
  const { purchase } = plan;
  if (isForeign(purchase)) {
    const rate = plan.charged ? purchase.rate : exchange.rate;
    return { ...plan, purchase: repriced({ ...purchase, ...exchange, rate }) };
  }
  const price = stored && barePriceOf(stored);
  const charged = price && settledOn(stored) > 0 && !isForeign(stored) ? price : undefined;
  // No form saves NaN, so a total that was known cannot be lost for want of the foreign one.
  const foreignTotal = purchase.totalPrice === null ? null : NaN;
  return { ...plan, charged, purchase: repriced({ ...purchase, ...exchange, foreignTotal }) };
}

/** The same from the list of currencies: a price that was typed since the form opened was meant in that currency. */
export function pickCurrency(plan: Plan, exchange: Exchange, stored: Purchase | null): Plan {
  const { purchase } = plan;
  const typed = barePriceOf(purchase);
  const started = setCurrency(plan, exchange, stored);
  if (isForeign(purchase) || typed === (stored && barePriceOf(stored))) return started;
  const instalments = purchase.instalments.map((row) =>
    plan.estimated?.includes(row.id) ? { ...row, foreignAmount: row.amount } : row,
  );
  return setPrice({ ...started, purchase: { ...started.purchase, instalments } }, typed);
}

/** What it came to in the journal's currency stays, or else what was `stored`. */
export function dropCurrency(plan: Plan, stored: Purchase | null): Plan {
  const plain = withoutForeignPrice(plan.purchase);
  const price = plain.totalPrice === null && stored ? barePriceOf(stored) : null;
  const purchase = price === null ? plain : { ...plain, totalPrice: price + addedBy(plain.instalments) };
  return { ...plan, charged: undefined, purchase };
}
