import { t } from '@lingui/core/macro';
import type { Cents, Rate } from '../types';
import { decimalAsTyped, smallestUnit } from './amounts';

const DECIMALS = 12;
const ONE = BigInt(10 ** DECIMALS);

export const isRate = (text: string): boolean => /^\d{1,7}(\.\d{1,12})?$/.test(text) && Number(text) > 0;

export function describeRateProblem(): string {
  const example = decimalAsTyped('0.13');
  return t`Enter a rate, such as ${example}`;
}

/** To so many figures, or all its whole ones. Empty where the number can be no rate. */
export function rateOf(value: number, figures: number = 6): Rate {
  if (!(value > 0 && Number.isFinite(value))) return '';
  const decimals = Math.min(DECIMALS, Math.max(1, figures - 1 - Math.floor(Math.log10(value))));
  const rate = value.toFixed(decimals).replace(/\.?0*$/, '');
  return isRate(rate) ? rate : '';
}

function scaled(rate: Rate): bigint {
  const [whole, fraction = ''] = rate.split('.');
  return BigInt(whole + fraction.padEnd(DECIMALS, '0'));
}

/** In whole numbers, so that half a cent always rounds away from 0. */
function times(amount: Cents, above: bigint, below: bigint, currency: string): Cents {
  const unit = currency ? smallestUnit(currency) : 1;
  const [part, whole] = [BigInt(Math.abs(amount)) * above, below * BigInt(unit)];
  return Math.sign(amount) * Number((part + part + whole) / (whole + whole)) * unit || 0;
}

/** A foreign amount in the currency `to`. Null without an amount or a rate. */
export const converted = (amount: Cents | null, rate: Rate, to: string): Cents | null =>
  Number.isInteger(amount) && isRate(rate) ? times(amount!, scaled(rate), ONE, to) : null;

/** The other way: the journal's amount in the foreign currency `to`. */
export const convertedBack = (amount: Cents | null, rate: Rate, to: string): Cents | null =>
  Number.isInteger(amount) && isRate(rate) ? times(amount!, ONE, scaled(rate), to) : null;

/** The shortest rate at which a foreign amount comes to exactly `amount`. */
export function rateBetween(foreignAmount: Cents, amount: Cents, to: string): Rate {
  const rates = [3, 4, 5, 6, 7, 8, 10, 12].map((figures) => rateOf(amount / foreignAmount, figures));
  return (
    rates.find((rate) => converted(foreignAmount, rate, to) === amount) ?? rateOf(amount / foreignAmount)
  );
}
