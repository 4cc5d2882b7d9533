import { knownSumOf, sumOf } from '../money/amounts';
import { sharesOf } from '../orders/shares';
import { billOf, netPaidOn, spentOn } from '../payments/bill';
import type { Cents, Item } from '../types';

/** What the item's own purchase and its shares of orders come to. Null where none of them is known. */
export function boughtFor(item: Item): Cents | null {
  const bill = billOf(item);
  const own = bill && spentOn(bill);
  const shares = knownSumOf(sharesOf(item), ({ amount }) => amount);
  return shares === null ? own : shares + (own ?? 0);
}

/** How much of that is paid. */
export const paidFor = (item: Item): Cents =>
  (item.purchase ? netPaidOn(item.purchase) : 0) +
  sumOf(sharesOf(item), ({ bill, partOf }) => partOf(netPaidOn(bill.order)));

/** The price that lists show and sort by: what it costs, is expected to cost, or cost to make. */
export const priceOf = (item: Item): Cents | null =>
  boughtFor(item) ?? item.wish?.expectedPrice ?? item.creation?.materialsCost ?? null;
