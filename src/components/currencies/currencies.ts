import { i18n } from '@lingui/core';
import { memoizeByKey } from '@/domain/memoize';
import { currenciesOf } from '@/domain/money/currency-signs';
import { fold, matcher } from '@/domain/text';
import { CURRENCY_CODES } from '@/platform/currencies';

export interface Currency {
  code: string;
  name: string;
}

const namedIn = memoizeByKey((language) =>
  CURRENCY_CODES.map((code) => {
    const spelled = new Intl.NumberFormat(language, {
      style: 'currency',
      currency: code,
      currencyDisplay: 'name',
    });
    return {
      code,
      name: spelled
        .format(2)
        .replace(/[\d.,]+/, '')
        .trim(),
    };
  }),
);

/** By code, name or sign, such as `RMB` or `€`. Those that collectors pay in most come first. */
export function findCurrencies(query: string): Currency[] {
  const matches = matcher(query);
  const signed = currenciesOf(query.normalize('NFKC').trim().toUpperCase());
  return namedIn(i18n.locale).filter(
    ({ code, name }) => signed.includes(code) || matches(fold(`${code} ${name}`)),
  );
}
