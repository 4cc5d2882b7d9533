import { t } from '@lingui/core/macro';
import { deviceLocale } from '@/platform/region';
import { memoizeByKey } from '../memoize';
import type { Cents } from '../types';
import { withLatinDigits } from './digits';

export const MAX_AMOUNT: Cents = 999_999_999_99;

export type AmountProblem = 'unreadable' | 'negative' | 'tooManyDecimals' | 'tooLarge' | 'twoCurrencies';

const CURRENCY_SIGN = /^[A-Z]{0,2}\p{Sc}|(\p{Sc}|[元円원块])$/u;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}([.,' ])(\d{2,3}\2)*\d{3})$/;

const wholeFormat = new Intl.NumberFormat(deviceLocale);
const plainFormat = new Intl.NumberFormat(deviceLocale, {
  minimumFractionDigits: 2,
  numberingSystem: 'latn',
});
// The marks are named, since iOS ignores `numberingSystem` and may write other digits.
const [localeGroupMark = ',', localeDecimalMark = '.'] = plainFormat.format(12345.6).match(/[.,'’\s]/g) ?? [];

function decimalMarkAt(digits: string, groupMark: string): number {
  const last = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const mark = digits[last];
  if (!mark || digits.indexOf(mark) < last) return digits.length;
  const groupsThousands = mark === groupMark && /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
  return groupsThousands ? digits.length : last;
}

/** The digits and marks of any script as the ones that are read here. */
export const withPlainMarks = (text: string, groupMark: string = localeGroupMark): string =>
  withLatinDigits(text.normalize('NFKC'))
    .replace(DIRECTION_MARKS, '')
    .replace(/[’٬]/g, "'")
    .replace(/،/g, ',')
    .replace(/٫/g, groupMark === '.' ? ',' : '.')
    .replace(/。/g, '.')
    .trim();

/** The digits before and after the decimal mark. A lone mark before three digits groups only if it is `groupMark`. */
export function readDecimal(digits: string, groupMark: string = localeGroupMark): [string, string] | null {
  const mark = decimalMarkAt(digits, groupMark);
  const [whole, fraction] = [digits.slice(0, mark), digits.slice(mark + 1)];
  const isNumber = /\d/.test(digits) && WHOLE_PART.test(whole) && /^\d*$/.test(fraction);
  return isNumber ? [whole.replace(/\D/g, ''), fraction] : null;
}

/** Reads one amount as people write it. The caller answers for its currency. */
export function readAmount(text: string, groupMark: string = localeGroupMark): Cents | AmountProblem {
  const digits = withPlainMarks(text, groupMark).replace(CURRENCY_SIGN, '').trim();
  if (/^[-−]\D{0,3}\d/.test(digits)) return 'negative';
  const [whole, fraction] = readDecimal(digits, groupMark) ?? [];
  if (fraction === undefined) return 'unreadable';
  if (fraction.length > 2) return 'tooManyDecimals';
  const cents = Number(whole + fraction.padEnd(2, '0'));
  return cents > MAX_AMOUNT ? 'tooLarge' : cents;
}

export function describeAmountProblem(problem: AmountProblem): string {
  const limit = plainFormat.format(MAX_AMOUNT / 100);
  const example = amountAsTyped(1499);
  return {
    unreadable: t`Enter an amount, such as ${example}`,
    negative: t`An amount cannot be below 0`,
    tooManyDecimals: t`Use at most 2 decimal places`,
    tooLarge: t`An amount can be at most ${limit}`,
    twoCurrencies: t`Use one currency in one amount`,
  }[problem];
}

/** "120.00", the same in every locale. */
export const toDecimal = (amount: Cents): string => (amount / 100).toFixed(2);

export const decimalAsTyped = (decimal: string): string => decimal.replace('.', localeDecimalMark);

/** The text that an amount field shows for a stored amount. */
export const amountAsTyped = (amount: Cents): string =>
  decimalAsTyped(toDecimal(amount).replace(/\.00$/, ''));

const formatsOf = memoizeByKey((currency) => {
  const style = { style: 'currency', currency } as const;
  const usual = new Intl.NumberFormat(deviceLocale, style);
  const decimals = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
  return {
    usual,
    withDecimals: new Intl.NumberFormat(deviceLocale, { ...style, ...decimals }),
    unit: usual.resolvedOptions().maximumFractionDigits === 0 ? 100 : 1,
  };
});

/** The smallest amount that is paid in a currency: a whole yen or won, else one hundredth. */
export const smallestUnit = (currency: string): Cents => formatsOf(currency).unit;

const isWhole = (amount: Cents, currency: string) => smallestUnit(currency) > 1 && amount % 100 === 0;

export function formatAmount(amount: Cents, currency: string): string {
  const { usual, withDecimals } = formatsOf(currency);
  return (isWhole(amount, currency) ? usual : withDecimals).format(amount / 100 || 0);
}

/** For a sentence in which the currency goes without saying. */
export function formatBareAmount(amount: Cents, currency: string): string {
  return (isWhole(amount, currency) ? wholeFormat : plainFormat).format(amount / 100);
}

/** Amounts that are not known add nothing. */
export function sumOf<Entry>(entries: readonly Entry[], amountOf: (entry: Entry) => Cents | null): Cents {
  let sum = 0;
  for (const entry of entries) sum += amountOf(entry) ?? 0;
  return sum;
}

/** Null where not one of the amounts is known, since that sum is not 0. */
export const knownSumOf = <Entry>(
  entries: readonly Entry[],
  amountOf: (entry: Entry) => Cents | null,
): Cents | null => (entries.some((entry) => amountOf(entry) !== null) ? sumOf(entries, amountOf) : null);
