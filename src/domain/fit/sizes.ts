import { t } from '@lingui/core/macro';
import { deviceLocale } from '@/platform/region';
import { fold } from '../text';

export const SIZE_FIELDS = ['headGirth', 'wigSize', 'eyeSize', 'neckGirth', 'footLength'] as const;
export type SizeField = (typeof SIZE_FIELDS)[number];

type Unit = 'mm' | 'cm' | 'in';

/** A length or a range of lengths, in the unit in which it was written. */
export interface Size {
  from: number;
  to: number;
  unit: Unit;
}

const UNIT_SPELLINGS: Record<Unit, string> = {
  mm: 'mm|millimet(?:er|re)s?|毫米|ミリ',
  cm: 'cm|centimet(?:er|re)s?|厘米|公分|センチ',
  in: `in|inch(?:es)?|["”“]|''|′′|英寸|寸|吋|インチ`,
};
const UNITS = Object.keys(UNIT_SPELLINGS) as Unit[];

const ROUGHLY = '(?:size|about|approx\\.?|ca\\.?|[~≈约約])';
const LENGTH = `(\\d{1,3}(?:[.,]\\d{1,3})?) ?(${Object.values(UNIT_SPELLINGS).join('|')})?`;
const SIZE = new RegExp(`^${ROUGHLY}? ?${LENGTH}(?: ?([-‐–—−ー~〜/到至]|to) ?${LENGTH})?\\.?$`);

const FRACTIONS: Record<string, string> = { '1/4': '.25', '1/2': '.5', '3/4': '.75' };

/** What a number without a unit means, judged by how large dolls are. Null where it could be either of two. */
const BARE_UNITS: Record<SizeField, (from: number, to: number) => Unit | null> = {
  headGirth: (from, to) => (to > 60 ? 'mm' : to > 11 ? 'cm' : from < to ? 'in' : null),
  wigSize: (_, to) => (to > 60 ? 'mm' : to > 12 ? 'cm' : 'in'),
  eyeSize: () => 'mm',
  neckGirth: (_, to) => (to > 20 ? 'mm' : 'cm'),
  footLength: (_, to) => (to > 12 ? 'mm' : 'cm'),
};

const unitOf = (spelling: string) =>
  UNITS.find((unit) => new RegExp(`^(?:${UNIT_SPELLINGS[unit]})$`).test(spelling));

function readPlainSize(field: SizeField, text: string): Size | null {
  const [, first, firstUnit, separator, last, lastUnit] = SIZE.exec(text.trim()) ?? [];
  if (!first) return null;
  const [from = 0, to = 0] = [first, last ?? first].map((digits) => Number(digits.replace(',', '.')));
  const [written, another = written] = [firstUnit, lastUnit].flatMap((unit) => (unit ? unitOf(unit)! : []));
  const unit = written ?? BARE_UNITS[field](from, to);
  if (!unit || written !== another || from === 0 || from > to) return null;
  // A slash joins neighbouring sizes. Otherwise it is a scale (1/4), or a fraction of an inch on something small.
  const isAroundHead = field === 'wigSize' || field === 'headGirth';
  if (separator === '/' && (to > from * 1.5 || (unit === 'in' && !isAroundHead))) return null;
  return { from, to, unit };
}

/** Reads a size as people write it, also beside a remark in brackets. Null if it is not surely one. */
export function readSize(field: SizeField, text: string): Size | null {
  const plain = fold(text.replace(/[¼½¾]/g, ' $&'))
    .replace(/\s+/g, ' ')
    .replace(/(\d) (1\/[24]|3\/4)(?!\d)/g, (_, whole: string, part: string) => whole + FRACTIONS[part]);
  for (const part of plain.split(/[()]/)) {
    const size = readPlainSize(field, part);
    if (size) return size;
  }
  return null;
}

const numberFormat = new Intl.NumberFormat(deviceLocale);

export function formatSize({ from, to, unit }: Size): string {
  const length = [...new Set([from, to])].map((end) => numberFormat.format(end)).join('–');
  return { mm: t`${length} mm`, cm: t`${length} cm`, in: t`${length} in` }[unit];
}

const MICRONS: Record<Unit, number> = { mm: 1000, cm: 10_000, in: 25_400 };

/** By how many millimetres a part may be smaller, and larger, than the doll that wears it. */
export type Tolerance = readonly [smaller: number, larger: number];

// Whole microns, so that a size on the very edge of a tolerance is not decided by rounding.
const endsOf = ({ from, to, unit }: Size) =>
  [Math.round(from * MICRONS[unit]), Math.round(to * MICRONS[unit])] as const;

function middleLiesIn(inner: Size, outer: Size, below: number, above: number): boolean {
  const [from, to] = endsOf(inner);
  const [least, most] = endsOf(outer);
  const middle = (from + to) / 2;
  return middle >= least - below * MICRONS.mm && middle <= most + above * MICRONS.mm;
}

/** Goes by the middles, so that ranges which only touch, such as 6–7 and 7–8, do not agree. */
export const sizesAgree = (part: Size, doll: Size, [smaller, larger]: Tolerance): boolean =>
  middleLiesIn(part, doll, smaller, larger) || middleLiesIn(doll, part, larger, smaller);
