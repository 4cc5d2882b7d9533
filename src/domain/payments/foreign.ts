// A foreign purchase stores its amounts in both currencies, so that no figure needs to know of rates.
// Whatever changes one ends with `repriced`.
import { sumOf } from '../money/amounts';
import { converted, convertedBack } from '../money/rates';
import type { Cents, Instalment, Purchase } from '../types';
import { addedBy, isAdded } from './fees';

export type Exchange = Pick<Purchase, 'foreignCurrency' | 'rate' | 'homeCurrency'>;

export const isForeign = ({ foreignCurrency }: Exchange): boolean => foreignCurrency !== '';

export const atRate = ({ rate, homeCurrency }: Exchange, foreignAmount: Cents | null): Cents | null =>
  converted(foreignAmount, rate, homeCurrency);

/** Its amount is the foreign one at the rate, and not yet what a card was charged. */
export const isEstimate = ({ foreignAmount, paidAt, followsPrice }: Instalment): boolean =>
  foreignAmount !== null && (paidAt === null || followsPrice);

/** Stands before an amount that rests on a rate. */
export const ABOUT = '≈\u00a0';

/** Some of its total rests on the rate. */
export const isTotalEstimate = (purchase: Purchase): boolean =>
  isForeign(purchase) &&
  (purchase.instalments.some(isEstimate) ||
    sumOf(purchase.instalments, (row) => row.amount) !== purchase.totalPrice);

/** Ticking it asks what it came to. */
export const isAmountAsked = ({ amount, foreignAmount }: Instalment): boolean =>
  amount === null || foreignAmount !== null;

export function withEstimate(exchange: Exchange, row: Instalment): Instalment {
  if (!isForeign(exchange) || row.foreignAmount === null) return row;
  const amount = isEstimate(row) || row.amount === null ? atRate(exchange, row.foreignAmount) : row.amount;
  return amount === row.amount ? row : { ...row, amount };
}

/** The purchase as the shop sees it: a plain one in the shop's currency, without the fees that were added. */
export function asTheShopSees<Priced extends Purchase>(purchase: Priced): Priced {
  if (!isForeign(purchase)) return purchase;
  const { foreignCurrency, foreignTotal, rate } = purchase;
  const instalments = purchase.instalments
    .filter((row) => !isAdded(row))
    .map((row) => ({
      ...row,
      amount: row.foreignAmount ?? convertedBack(row.amount, rate, foreignCurrency),
    }));
  return { ...purchase, foreignCurrency: '', totalPrice: foreignTotal, instalments };
}

/** The payments, and at the rate what they leave of the foreign total. */
function totalOf(purchase: Purchase): Cents | null {
  const { foreignTotal, instalments } = purchase;
  if (foreignTotal === null) return null;
  const known = instalments.filter((row) => !isAdded(row) && Number.isFinite(row.amount));
  const planned = sumOf(asTheShopSees({ ...purchase, instalments: known }).instalments, (row) => row.amount);
  // Payments that meet the foreign total are the total, with no cent of rounding left over.
  if (planned === foreignTotal) return sumOf(known, (row) => row.amount) + addedBy(instalments);
  const foreign = known.filter((row) => row.foreignAmount !== null);
  const rest = atRate(purchase, foreignTotal - sumOf(foreign, (row) => row.foreignAmount));
  return rest === null
    ? null
    : Math.max(0, sumOf(foreign, (row) => row.amount) + rest) + addedBy(instalments);
}

/** Brings the journal's amounts in line with the foreign ones. A plain purchase is left as it is. */
export function repriced<Priced extends Purchase>(purchase: Priced): Priced {
  if (!isForeign(purchase)) return purchase;
  const priced = { ...purchase, instalments: purchase.instalments.map((row) => withEstimate(purchase, row)) };
  return { ...priced, totalPrice: totalOf(priced) };
}

/** Without what `repriced` works out, so that a merge compares only what was entered. */
export function asEntered(purchase: Purchase): Purchase {
  const instalments = purchase.instalments.map((row) => (isEstimate(row) ? { ...row, amount: null } : row));
  return { ...purchase, totalPrice: null, instalments };
}

/** Applies a rule about the total and the rows' amounts in the currency that the purchase is priced in. */
export function inShopCurrency(purchase: Purchase, edit: (plain: Purchase) => Purchase): Purchase {
  if (!isForeign(purchase)) return edit(purchase);
  const before = asTheShopSees(purchase);
  const after = edit(before);
  const instalments = purchase.instalments.map((row) => {
    const [from, to] = [before, after].map((plain) => plain.instalments.find(({ id }) => id === row.id));
    return to && to !== from && (to.amount !== from?.amount || row.foreignAmount === null)
      ? { ...row, foreignAmount: to.amount, amount: null }
      : row;
  });
  return repriced({ ...purchase, foreignTotal: after.totalPrice, instalments });
}

/** Makes a plain purchase foreign, where its total, payments and refund were all written in that currency. */
export function readAsForeign<Priced extends Purchase>(purchase: Priced, exchange: Exchange): Priced {
  const { totalPrice, instalments, refund } = purchase;
  return repriced({
    ...purchase,
    ...exchange,
    foreignTotal: totalPrice === null ? null : Math.max(0, totalPrice - addedBy(instalments)),
    refund: atRate(exchange, refund),
    instalments: instalments.map((row) => ({ ...row, foreignAmount: row.amount, amount: null })),
  });
}

/** The journal's amounts stay as they are. */
export const withoutForeignPrice = (purchase: Purchase): Purchase => ({
  ...purchase,
  foreignCurrency: '',
  foreignTotal: null,
  rate: '',
  homeCurrency: '',
  instalments: purchase.instalments.map((row) => ({ ...row, foreignAmount: null })),
});
