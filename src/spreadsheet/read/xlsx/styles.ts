import type * as Numfmt from 'numfmt';
import { memoizeByKey } from '@/domain/memoize';
import { dayOfSerial } from '../days';
import { tidy, type Cell } from '../table';
import type { Package } from './package';

export interface Style {
  isBold: boolean;
  /** What a cell of this style shows for a number. */
  show(value: number): Cell;
}

// These built-in formats differ by country, and the file does not say which country it is from.
const EAST_ASIAN = {
  chinese: {
    'yyyy"年"m"月"': [27, 36, 50, 52, 57],
    'm"月"d"日"': [28, 29, 51, 53, 54, 58],
    'h:mm': [35, 55, 56],
  },
  japanese: { 'yyyy"年"m"月"': [34, 52, 55], 'm"月"d"日"': [35, 53, 56] },
};
const WITHOUT_SIGN: Record<number, number> = { 5: 37, 6: 38, 7: 39, 8: 40, 42: 41, 44: 43 };
const JAPANESE_CHARSET = '128';
const DAYS_TO_1904 = 1462;

function builtInFormat(
  { getFormatFromId }: typeof Numfmt,
  id: number,
  country: keyof typeof EAST_ASIAN,
): string {
  const local = Object.entries(EAST_ASIAN[country]).find(([, ids]) => ids.includes(id));
  return local?.[0] ?? (id < 59 ? getFormatFromId(WITHOUT_SIGN[id] ?? id) : 'General');
}

function dateShower(
  { dateFromSerial, format, getFormatDateInfo }: typeof Numfmt,
  pattern: string,
  from1904: boolean,
): Style['show'] {
  const { year, month, day, hours } = getFormatDateInfo(pattern);
  return (value) => {
    const serial = value + (from1904 ? DAYS_TO_1904 : 0);
    const stored = (month || year) && dayOfSerial(value, from1904);
    if (!stored) return { text: tidy(format(pattern, value)) };
    const time = hours && dateFromSerial(serial).slice(3).some(Boolean) ? format(' hh:mm', serial) : '';
    return { text: year && month && day ? stored + time : tidy(format(pattern, serial)), day: stored };
  };
}

function showerOf(numfmt: typeof Numfmt, pattern: string, from1904: boolean): Style['show'] {
  const { format, getFormatInfo, isValidFormat, round } = numfmt;
  // In full, where a narrow column would show a tracking number as 1.23E+11.
  if (/^(general|@)?$/i.test(pattern) || !isValidFormat(pattern))
    return (value) => ({ text: String(Number(value.toPrecision(15))), number: value });
  const { isDate, type, scale, maxDecimals } = getFormatInfo(pattern);
  if (isDate) return dateShower(numfmt, pattern, from1904);
  const isPlain =
    scale === 1 && ['number', 'grouped', 'currency'].includes(type) && !/general/i.test(pattern);
  return (value) => {
    const number = isPlain ? round(value, maxDecimals) : value;
    return { text: tidy(format(pattern, value)), number, isRounded: Math.abs(number - value) > 1e-6 };
  };
}

/** Gives each style by its number. */
export async function readStyles(
  parts: Package,
  path: string | undefined,
  from1904: boolean,
): Promise<(index: number) => Style> {
  const numfmt = await import('numfmt');
  const patterns = new Map<number, string>();
  const boldFonts: boolean[] = [];
  const styles: { format: number; font: number }[] = [];
  let section = '';
  let country: keyof typeof EAST_ASIAN = 'chinese';
  const enter = (name: string) => () => (section = name);
  await parts.visit(path, {
    open: {
      ...{ numFmts: enter('formats'), fonts: enter('fonts'), cellXfs: enter('styles') },
      numFmt: (at) => section === 'formats' && patterns.set(Number(at('numFmtId')), at('formatCode')),
      font: () => section === 'fonts' && boldFonts.push(false),
      b: (at) => section === 'fonts' && (boldFonts[boldFonts.length - 1] = !/^(0|false)$/.test(at('val'))),
      charset: (at) => at('val') === JAPANESE_CHARSET && (country = 'japanese'),
      xf: (at) =>
        section === 'styles' && styles.push({ format: Number(at('numFmtId')), font: Number(at('fontId')) }),
    },
    close: { numFmts: enter(''), fonts: enter(''), cellXfs: enter('') },
  });
  return memoizeByKey((index: number) => {
    const { format: id = 0, font = 0 } = styles[index] ?? {};
    const show = showerOf(numfmt, patterns.get(id) ?? builtInFormat(numfmt, id, country), from1904);
    return { isBold: boldFonts[font] ?? false, show: memoizeByKey(show) };
  });
}
