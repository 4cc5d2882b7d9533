const DOLLARS = 'USD CAD AUD NZD SGD HKD TWD MXN CLP ARS COP';
const CODES = `${DOLLARS} EUR GBP JPY CNY KRW CHF SEK NOK DKK PLN CZK HUF RUB UAH BRL INR THB PHP MYR IDR VND ILS ZAR TRY`;

/** The currencies that a sign may stand for. */
const SIGNS: Record<string, string> = {
  ...Object.fromEntries(CODES.split(' ').map((code) => [code, code])),
  ...{ $: DOLLARS, US$: 'USD', 'US $': 'USD', C$: 'CAD', CA$: 'CAD', A$: 'AUD', AU$: 'AUD', NZ$: 'NZD' },
  ...{ S$: 'SGD', HK$: 'HKD', NT$: 'TWD', MX$: 'MXN', R$: 'BRL', DOLLARS, 美元: 'USD', ドル: DOLLARS },
  ...{ '¥': 'CNY JPY', 'CN¥': 'CNY', RMB: 'CNY', YUAN: 'CNY', 元: 'CNY TWD HKD', 块: 'CNY', 人民币: 'CNY' },
  ...{ 'JP¥': 'JPY', 円: 'JPY', YEN: 'JPY', 日元: 'JPY', '₩': 'KRW', 원: 'KRW', WON: 'KRW', 韩元: 'KRW' },
  ...{ '€': 'EUR', EURO: 'EUR', EUROS: 'EUR', '£': 'GBP', KR: 'SEK NOK DKK', ZŁ: 'PLN', KČ: 'CZK' },
  ...{ $US: 'USD', $CA: 'CAD', $AU: 'AUD', FR: 'CHF', RS: 'INR', RM: 'MYR', РУБ: 'RUB', 港币: 'HKD' },
  // In Shift_JIS and EUC-KR the yen and won signs have the backslash's place.
  '\\': 'JPY KRW',
  ...{ '₽': 'RUB', '₴': 'UAH', '₹': 'INR', '฿': 'THB', '₱': 'PHP', '₫': 'VND', '₪': 'ILS', '₺': 'TRY' },
};

const SIGN = Object.keys(SIGNS)
  .sort((a, b) => b.length - a.length)
  .join('|')
  .replace(/[$\\]/g, '\\$&');
const ANY_SIGN = new RegExp(`(?<![A-Z])(?:${SIGN})(?![A-Z])`, 'gi');

export const currenciesOf = (sign: string): string[] => (SIGNS[sign] ?? sign).split(' ');

/** Every sign in a text, and what is left of it. */
export function signsIn(text: string): { signs: string[]; rest: string } {
  const plain = text.normalize('NFKC');
  const signs = (plain.match(ANY_SIGN) ?? []).map((sign) => sign.toUpperCase());
  return { signs, rest: plain.replace(ANY_SIGN, '').trim() };
}

/** Takes the currency out of an amount or a header. Of "$20 CAD" the more exact sign is kept. */
export function splitSign(text: string): { sign: string; rest: string } {
  const { signs, rest } = signsIn(text);
  const [sign = ''] = signs.sort((a, b) => currenciesOf(a).length - currenciesOf(b).length);
  return { sign, rest };
}
