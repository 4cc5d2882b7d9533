import { t } from '@lingui/core/macro';
import { deviceLocale } from '@/platform/region';

export const SIZE_FIELDS = ['headGirth', 'wigSize', 'eyeSize', 'neckGirth', 'footLength'] as const;
export type SizeField = (typeof SIZE_FIELDS)[number];

export type Unit = 'mm' | 'cm' | 'in';

/** A length or a range of lengths, in the unit in which it was written. */
export interface Size {
  from: number;
  to: number;
  unit: Unit;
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

export function middleInMm(size: Size): number {
  const [from, to] = endsOf(size);
  return (from + to) / 2 / MICRONS.mm;
}

function middleLiesIn(inner: Size, outer: Size, below: number, above: number): boolean {
  const [from, to] = endsOf(inner);
  const [least, most] = endsOf(outer);
  const middle = (from + to) / 2;
  return middle >= least - below * MICRONS.mm && middle <= most + above * MICRONS.mm;
}

/** Goes by the middles, so that ranges which only touch, such as 6–7 and 7–8, do not agree. */
export const sizesAgree = (part: Size, doll: Size, [smaller, larger]: Tolerance): boolean =>
  middleLiesIn(part, doll, smaller, larger) || middleLiesIn(doll, part, larger, smaller);
