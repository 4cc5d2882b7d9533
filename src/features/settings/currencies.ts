import { i18n } from '@lingui/core';
import { onePerName } from '@/domain/memoize';
import { CURRENCY_CODES } from '@/platform/currencies';

export interface Currency {
  code: string;
  name: string;
}

const namedIn = onePerName((language) =>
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

/** Those that collectors pay in most come first. */
export const listCurrencies = (): Currency[] => namedIn(i18n.locale);
