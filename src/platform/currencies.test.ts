import { currencyOfRegion } from './currencies';

it.each(Object.entries({ JP: 'JPY', CN: 'CNY', GB: 'GBP', CH: 'CHF', DE: 'EUR', US: 'USD', 419: 'USD' }))(
  'the region %s pays in %s',
  (region, currency) => expect(currencyOfRegion(region)).toBe(currency),
);
