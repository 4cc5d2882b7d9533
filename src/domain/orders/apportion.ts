import { sumOf } from '../money/amounts';
import type { Cents, Order } from '../types';

/** Parts in proportion to `weights` that sum exactly to `amount`. The largest remainders take the rounding. */
export function apportion(amount: Cents, weights: readonly number[], smallest: Cents): Cents[] {
  const unit = amount % smallest === 0 ? smallest : 1;
  // An amount times a price can pass what a number holds exactly.
  const sizes = weights.map((weight) => BigInt(weights.some(Boolean) ? weight : 1));
  const whole = sizes.reduce((sum, size) => sum + size);
  const exact = sizes.map((size) => size * BigInt(amount / unit));
  const parts = exact.map((part) => Number(part / whole));
  const byRemainder = exact
    .map((part, place) => ({ place, remainder: Number(part % whole) }))
    .sort((a, b) => b.remainder - a.remainder);
  const left = amount / unit - sumOf(parts, (part) => part);
  for (const { place } of byRemainder.slice(0, left)) parts[place]! += 1;
  return parts.map((part) => part * unit);
}

/** By price. Lines with none share equally what the priced ones leave of the total. */
export function weightsOf(order: Pick<Order, 'lines' | 'totalPrice'> & Partial<Order>): number[] {
  const { lines } = order;
  const totalPrice = order.foreignCurrency ? order.foreignTotal : order.totalPrice;
  const unpriced = lines.filter(({ price }) => price === null).length;
  const left = Math.max(0, (totalPrice ?? 0) - sumOf(lines, ({ price }) => price));
  return lines.map(({ price }) => (price === null ? left : price * Math.max(1, unpriced)));
}
