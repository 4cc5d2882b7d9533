// Amounts in other currencies than the journal's.
import { t } from '@lingui/core/macro';
import { memoizeByKey } from '@/domain/memoize';
import { MAX_AMOUNT } from '@/domain/money/amounts';
import { currenciesOf } from '@/domain/money/currency-signs';
import { convertedBack, isRate } from '@/domain/money/rates';
import { isFee } from '@/domain/payments/fees';
import { atRate, readAsForeign, repriced, type Exchange } from '@/domain/payments/foreign';
import type { Cents, Purchase } from '@/domain/types';
import type { Interview } from './questions';
import { isOfPurchase, type Entry, type Row } from './row';

/** Nothing for the journal's own currency. A memo is noted and not counted. */
export type Treatment = Exchange | 'memo' | undefined;

// "$" could be any of a dozen.
const MAX_OFFERED = 4;

/** Gives what happens to amounts with a sign. Signs for one currency share a question. */
export function treatmentFinder(currency: string, interview: Interview): (sign: string) => Treatment {
  const asked: string[] = [];
  return memoizeByKey((own): Treatment => {
    if (!own || currenciesOf(own).includes(currency)) return undefined;
    const sign =
      asked.find((other) => currenciesOf(other).some((code) => currenciesOf(own).includes(code))) ?? own;
    asked.push(sign);
    const currencies = currenciesOf(sign)
      .filter((code) => /^[A-Z]{3}$/.test(code))
      .slice(0, MAX_OFFERED);
    const id = `currency:${sign}`;
    const answer = interview.ask(id, () => ({
      text: t`The list has amounts in ${sign}, and your journal is in ${currency}. What should happen to them?`,
      options: [
        ...currencies.map((code) => ({ value: code, label: t`Convert from ${code}` })),
        { value: 'keep', label: t`Count the same figures as ${currency}` },
        { value: 'memo', label: t`Note them, and leave the price unknown` },
      ],
      currencies,
    }));
    if (!answer || !currencies.includes(answer)) return answer === 'memo' ? answer : undefined;
    const rate = interview.askRate(id, answer);
    return isRate(rate) ? { foreignCurrency: answer, rate, homeCurrency: currency } : undefined;
  });
}

const withinLimit = (amount: Cents | null) => (amount !== null && amount <= MAX_AMOUNT ? amount : null);

/** The cell stays in the notes as it was written. */
function replace(entry: Entry, value: Cents | null, sign: string): void {
  const text = entry.text.normalize('NFKC').toUpperCase().includes(sign)
    ? entry.text
    : `${sign} ${entry.text}`;
  Object.assign(entry, { value: withinLimit(value), text, isKept: true });
}

/** Brings the amounts of a row's purchase into the currency of its price, and its other amounts into the journal's. */
export function settleCurrencies(row: Row, treatmentOf: (sign: string) => Treatment): void {
  if (!row.entries.some(({ sign }) => sign && treatmentOf(sign))) return;
  const treated = row.entries.flatMap((entry) => {
    const { sign } = entry;
    return sign === undefined ? [] : { entry, sign, treatment: treatmentOf(sign) };
  });
  const ofKey = (...keys: string[]) => treated.find(({ entry }) => keys.includes(entry.slot.key!));
  const main =
    ofKey('purchase.totalPrice') ?? ofKey('price') ?? treated.find(({ entry }) => isOfPurchase(entry.slot));
  // Beside what her card was charged, the shop's price is only a memo.
  const isCharged =
    main?.treatment &&
    ofKey('paid') &&
    !ofKey('paid')!.treatment &&
    !row.has('owed') &&
    !row.mentions('deposit');
  if (typeof main?.treatment === 'object' && !isCharged) row.exchange = main.treatment;

  for (const { entry, sign, treatment } of treated) {
    const value = entry.value as Cents;
    const inHome = treatment === 'memo' ? null : treatment ? atRate(treatment, value) : value;
    const exchange = isOfPurchase(entry.slot) ? row.exchange : undefined;
    if (entry === main?.entry && (treatment === 'memo' || isCharged)) {
      replace(entry, isCharged ? row.peek<Cents>('paid')! : null, sign);
      row.foreignPrice = entry.text.slice(0, 80);
    } else if (!exchange) {
      if (treatment) replace(entry, inHome, sign);
    } else if (inHome === null || inHome > MAX_AMOUNT) replace(entry, null, sign);
    else if (typeof treatment !== 'object' || treatment.foreignCurrency !== exchange.foreignCurrency) {
      replace(entry, convertedBack(inHome, exchange.rate, exchange.foreignCurrency), sign);
      entry.inHome = inHome;
    }
  }
}

/** The purchase of a row with a foreign price. A fee that she paid in her own currency keeps its amount. */
export function asForeign(purchase: Purchase, row: Row, exchange: Exchange): Purchase {
  const foreign = readAsForeign(purchase, exchange);
  const instalments = foreign.instalments.map((payment) => {
    const own = row.entries.find(
      ({ slot, value }) => slot.module?.startsWith(payment.kind) && value === payment.foreignAmount,
    );
    return isFee(payment.kind) && own?.inHome
      ? { ...payment, amount: own.inHome, foreignAmount: null }
      : payment;
  });
  const priced = repriced({ ...foreign, instalments });
  return { ...priced, totalPrice: withinLimit(priced.totalPrice) };
}
