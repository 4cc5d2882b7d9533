import fc from 'fast-check';
import { CURRENCY_CODES } from '@/platform/currencies';
import { formatAmount } from './amounts';
import { converted, rateBetween, rateOf } from './rates';
import { readTypedAmount } from './typed-amount';

it.each([
  ['890*0.92', 818_80],
  ['300+45', 345_00],
  ['(300 + 45) × 0.925', 319_13],
  ['1,200-200/3=', 1133_33],
  ['３００＋４５', 345_00],
  ['2x14,99', 29_98],
  ['1.005*1', 1_01],
  ['€300+45 EUR', 345_00],
  ['5-5', 0],
  ['90-120', 'negative'],
  ['999999999*9', 'tooLarge'],
  ['1/0', 'unreadable'],
  ['300+', 'unreadable'],
  ['(300', 'unreadable'],
  ['2**3', 'unreadable'],
  ['('.repeat(100_000), 'unreadable'],
  ['12.345', 'tooManyDecimals'],
  ['¥1280+€5', 'twoCurrencies'],
  ['€20 USD', 'twoCurrencies'],
])('works out case %#', (text, amount) => {
  expect(readTypedAmount(text, 'EUR')).toMatchObject({ amount, others: null });
});

it('rounds a sum to whole yen, and calls only a sum a sum', () => {
  expect(readTypedAmount('1000/3', 'JPY')).toEqual({ amount: 333_00, isSum: true, others: null });
  expect(readTypedAmount('1,000', 'JPY').isSum).toBe(false);
});

it.each([
  ['¥1280', 'EUR', ['CNY', 'JPY']],
  ['￥１２８０', 'USD', ['CNY', 'JPY']],
  ['¥1280', 'JPY', null],
  ['¥1280', 'CNY', null],
  ['1280円', 'CNY', ['JPY']],
  ['1280元', 'JPY', ['CNY', 'TWD', 'HKD']],
  ['1280 rmb', 'EUR', ['CNY']],
  ['¥1280 CNY', 'JPY', ['CNY']],
  ['₩1,280', 'EUR', ['KRW']],
  ['1280 aed', 'EUR', ['AED']],
  ['$1280', 'CAD', null],
  ['US$1280', 'CAD', ['USD']],
  ['$1280 CAD', 'USD', ['CAD']],
  ['R$1280', 'USD', ['BRL']],
  ['₸1280', 'EUR', []],
])('%s in %s may be %j', (text, currency, others) => {
  expect(readTypedAmount(text, currency)).toEqual({ amount: 1280_00, isSum: false, others });
});

it('never takes another currency, as it is written or by its code, for the field’s own', () => {
  const isTakenFor = (own: string, text: string) => {
    const { amount, others } = readTypedAmount(text, own);
    return amount === 12_00 && others === null;
  };
  const takenForEuros = (write: (code: string) => string) =>
    CURRENCY_CODES.filter((code) => isTakenFor('EUR', write(code)));
  expect(takenForEuros((code) => formatAmount(12_00, code))).toEqual(['EUR']);
  expect(takenForEuros((code) => `12 ${code}`)).toEqual(['EUR']);
  expect(CURRENCY_CODES.filter((code) => !isTakenFor(code, `12 ${code}`))).toEqual([]);
});

it('converts exactly, to the smallest amount that can be paid', () => {
  expect(converted(1_00, '1.005', 'EUR')).toBe(1_01);
  expect(converted(1280_00, '20.37', 'JPY')).toBe(26_074_00);
  expect(converted(650_000_00, rateOf(1 / 1500), 'EUR')).toBe(433_33);
  expect([converted(1_00, '', 'EUR'), converted(null, '1', 'EUR')]).toEqual([null, null]);
  expect([0, -1, NaN, 1e9, 1e-13, 100, 0.128].map((value) => rateOf(value))).toEqual([
    '',
    '',
    '',
    '',
    '',
    '100',
    '0.128',
  ]);
});

it('finds a rate that gives back what was charged', () => {
  const anyPrice = fc.integer({ min: 1_00, max: 5_000_000_00 });
  fc.assert(
    fc.property(
      anyPrice,
      anyPrice,
      (foreign, own) => converted(foreign, rateBetween(foreign, own, 'EUR'), 'EUR') === own,
    ),
    { seed: 4 },
  );
});
