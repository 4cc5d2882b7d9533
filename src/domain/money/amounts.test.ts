import fc from 'fast-check';
import { anyAmount } from '@test/arbitraries';
import { amountAsTyped, formatAmount, readAmount } from './amounts';

it.each([
  ['14.99', 1499],
  ['14,99', 1499],
  ['1,200.50', 120050],
  ['1.200,50', 120050],
  ['1 200', 120000],
  ['1\u202f200,5', 120050],
  ['１，２００', 120000],
  ['１４．９９', 1499],
  ['١٢٣', 12300],
  ['۱۲۳', 12300],
  ['१२३', 12300],
  ['\u200f١٬٢٠٠٫٥٠', 120050],
  ['١٫٢٠٠', 'tooManyDecimals'],
  ['$8', 800],
  ['US$ 8', 800],
  ['38 €', 3800],
  ['1280元', 128000],
  ['￥680', 68000],
  ['1,200', 120000],
  ['1.234.567', 123456700],
  ['1,00,000', 10000000],
  ["1'200.00", 120000],
  ['.5', 50],
  ['12.', 1200],
  ['0', 0],
  ['999,999,999.99', 99999999999],
  ['12.345', 'tooManyDecimals'],
  ['0,125', 'tooManyDecimals'],
  ['1000000000', 'tooLarge'],
  ['-5', 'negative'],
  ['-$5', 'negative'],
  ['about 40', 'unreadable'],
  ['1e3', 'unreadable'],
  ['1,2,3', 'unreadable'],
  ['12 34', 'unreadable'],
  ['$', 'unreadable'],
  ['.', 'unreadable'],
  ['', 'unreadable'],
])('reads %j as %j in English', (text, expected) => {
  expect(readAmount(text)).toBe(expected);
});

it('lets the locale decide a lone mark before three digits', () => {
  expect([readAmount('1.200', '.'), readAmount('1,200', '.')]).toEqual([120000, 'tooManyDecimals']);
});

it('reads back any amount as a field or a locale writes it', () => {
  const decimals = { minimumFractionDigits: 2 };
  fc.assert(
    fc.property(
      anyAmount,
      fc.constantFrom(
        'en-US',
        'de-DE',
        'fr-FR',
        'de-CH',
        'en-IN',
        'ja-JP',
        'ar-EG',
        'fa-IR',
        'bn-BD',
        'mr-IN',
        'my-MM',
      ),
      (amount, locale) => {
        expect(readAmount(amountAsTyped(amount))).toBe(amount);
        expect(readAmount((amount / 100).toLocaleString(locale, decimals))).toBe(amount);
      },
    ),
    { seed: 2 },
  );
});

it('shows yen without decimals unless there are some', () => {
  expect([formatAmount(120000, 'JPY'), formatAmount(120050, 'JPY'), formatAmount(120000, 'USD')]).toEqual([
    '¥1,200',
    '¥1,200.50',
    '$1,200.00',
  ]);
});

it.each(['ar-EG', 'bn-BD'])(
  'fills a field with an amount that it reads back, on an iPhone in %s',
  (locale) => {
    const { NumberFormat } = Intl;
    const onIos = jest
      .spyOn(Intl, 'NumberFormat')
      .mockImplementation(
        (_, options) => new NumberFormat(locale, { ...options, numberingSystem: undefined }),
      );
    jest.isolateModules(() => expect(jest.requireActual('./amounts').amountAsTyped(1499)).toBe('14.99'));
    onIos.mockRestore();
  },
);
