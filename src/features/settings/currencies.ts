import { i18n } from '@lingui/core';
import { onePerName } from '@/domain/memoize';

// ISO 4217's currencies in circulation. Hermes cannot list them.
const CODES = `
  USD EUR GBP CNY JPY KRW CAD AUD TWD HKD
  AED AFN ALL AMD AOA ARS AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CDF CHF CLP
  COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB FJD FKP GEL GHS GIP GMD GNF GTQ GYD HNL HTG HUF IDR
  ILS INR IQD IRR ISK JMD JOD KES KGS KHR KMF KPW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD
  MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR
  RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY
  TTD TZS UAH UGX UYU UZS VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`;

export interface Currency {
  code: string;
  name: string;
}

const namedIn = onePerName((language) =>
  CODES.trim()
    .split(/\s+/)
    .map((code) => {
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
