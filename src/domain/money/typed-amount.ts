import { CURRENCY_CODES } from '@/platform/currencies';
import type { Cents } from '../types';
import { formatAmount, MAX_AMOUNT, readAmount, smallestUnit, type AmountProblem } from './amounts';
import { calculate } from './arithmetic';
import { currenciesOf, signsIn } from './currency-signs';

export interface TypedAmount {
  amount: Cents | AmountProblem;
  /** It was worked out, so its result is to be shown. */
  isSum: boolean;
  /** What its sign may stand for, unless that is the field's own currency. Empty for a sign that is not known. */
  others: string[] | null;
}

const RARE_SIGN = /[A-Z]{0,2}\p{Sc}|(?<![A-Z])[A-Z]{3}(?![A-Z])/giu;

/** The currencies that each sign in the text may stand for, and the text without them. */
function currenciesIn(text: string, own: string): { meanings: string[][]; rest: string } {
  const meanings: string[][] = [];
  // The field's own sign, as this device writes it, comes first: the table may know it as another's.
  const ownSign = formatAmount(0, own).replace(/[\p{Nd}\p{P}\s\p{Cf}]/gu, '');
  const rest = text.normalize('NFKC').replace(RARE_SIGN, (written) => {
    const sign = written.toUpperCase();
    if (sign === ownSign.normalize('NFKC'))
      meanings.push([own, ...signsIn(sign).signs.flatMap(currenciesOf)]);
    else if (CURRENCY_CODES.includes(sign)) meanings.push([sign]);
    else if (/\p{Sc}/u.test(signsIn(sign).rest)) meanings.push([]);
    else return written;
    return '';
  });
  const known = signsIn(rest);
  return { meanings: [...meanings, ...known.signs.map(currenciesOf)], rest: known.rest };
}

function resultOf(value: number, unit: Cents): Cents | AmountProblem {
  // Without the binary fraction's error, by which 1.005 would round down.
  const cents = Math.round(Number(((value * 100) / unit).toPrecision(14))) * unit;
  return cents < 0 ? 'negative' : cents > MAX_AMOUNT ? 'tooLarge' : Math.abs(cents);
}

/** What was typed into an amount field that is kept in `currency`. No sign or code is ever dropped. */
export function readTypedAmount(text: string, currency: string): TypedAmount {
  const { meanings, rest } = currenciesIn(text, currency);
  const [first, ...more] = meanings;
  const codes = first?.filter((code) => more.every((meaning) => meaning.includes(code)));
  if (codes?.length === 0 && meanings.some((meaning) => meaning.length > 0))
    return { amount: 'twoCurrencies', isSum: false, others: null };
  const others = codes && !codes.includes(currency) ? codes : null;
  const single = /\p{Sc}/u.test(rest) ? 'unreadable' : readAmount(rest);
  const value = single === 'unreadable' ? calculate(rest) : NaN;
  if (Number.isNaN(value)) return { amount: single, isSum: false, others };
  return { amount: resultOf(value, others ? 1 : smallestUnit(currency)), isSum: true, others };
}
