import { findCurrencies } from './currencies';

test.each([
  ['rmb', 'CNY'],
  ['€', 'EUR'],
  ['$', 'USD'],
  ['NT$', 'TWD'],
  ['￥', 'CNY'],
  ['円', 'JPY'],
  ['swiss', 'CHF'],
])('the currency search for %s leads with %s', (query, code) => {
  expect(findCurrencies(query)[0]?.code).toBe(code);
});
