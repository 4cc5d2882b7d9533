import { t } from '@lingui/core/macro';
import type { Category } from '../types';
import { readSize } from './read-size';
import { readScales } from './scales';
import { formatSize, sizesAgree, type SizeField, type Tolerance } from './sizes';

export type FitField = SizeField | 'scale';

/** One way to hold a part against a doll: a field of each. */
export interface Measure {
  part: FitField;
  doll: FitField;
  /** Null where either text cannot be read. */
  agree(part: string, doll: string): boolean | null;
  /** For texts that can be read. */
  reason(part: string, doll: string): string;
}

export type Side = 'doll' | 'part';

export interface FitRule {
  part: Category;
  doll: Category;
  /** The first that can be read on both sides decides. */
  measures: Measure[];
}

export const canRead = (field: FitField, text: string): boolean =>
  field === 'scale' ? readScales(text).length > 0 : readSize(field, text) !== null;

function bySize(
  [part, doll]: [SizeField, SizeField],
  tolerance: Tolerance,
  word: (partSize: string, dollSize: string) => string,
): Measure {
  const [readPart, readDoll] = [
    (text: string) => readSize(part, text),
    (text: string) => readSize(doll, text),
  ];
  return {
    part,
    doll,
    agree(partText, dollText) {
      const [partSize, dollSize] = [readPart(partText), readDoll(dollText)];
      return partSize && dollSize && sizesAgree(partSize, dollSize, tolerance);
    },
    reason: (partText, dollText) => word(formatSize(readPart(partText)!), formatSize(readDoll(dollText)!)),
  };
}

const BY_SCALE: Measure = {
  part: 'scale',
  doll: 'scale',
  agree(partText, dollText) {
    const [ofPart, ofDoll] = [readScales(partText), readScales(dollText)];
    return ofPart.length > 0 && ofDoll.length > 0 ? ofPart.some((scale) => ofDoll.includes(scale)) : null;
  },
  reason: (clothesScale, bodyScale) => t`${clothesScale} clothes, ${bodyScale} body`,
};

const FIT_RULES: readonly FitRule[] = [
  {
    part: 'wig',
    doll: 'head',
    measures: [
      bySize(['wigSize', 'wigSize'], [5, 5], (wigSize, size) => t`${wigSize} wig, head takes ${size}`),
      bySize(['wigSize', 'headGirth'], [5, 5], (wigSize, girth) => t`${wigSize} wig, ${girth} head`),
    ],
  },
  {
    part: 'eyeball',
    doll: 'head',
    measures: [
      bySize(['eyeSize', 'eyeSize'], [0.5, 0.5], (eyeSize, size) => t`${eyeSize} eyes, head takes ${size}`),
    ],
  },
  {
    part: 'body',
    doll: 'head',
    measures: [
      bySize(['neckGirth', 'neckGirth'], [5, 5], (girth, size) => t`${girth} neck, head takes ${size}`),
    ],
  },
  { part: 'clothes', doll: 'body', measures: [BY_SCALE] },
  {
    part: 'shoes',
    doll: 'body',
    measures: [
      bySize(
        ['footLength', 'footLength'],
        [0, 5],
        (shoeLength, footLength) => t`${shoeLength} shoes, ${footLength} foot`,
      ),
    ],
  },
];

export const otherSide = (side: Side): Side => (side === 'doll' ? 'part' : 'doll');

/** A whole doll is a head and a body. */
export const countsAs = (category: Category, role: Category): boolean =>
  category === role || (category === 'doll' && (role === 'head' || role === 'body'));

/** A rule, and the side of it on which an item stands. */
export interface Role {
  rule: FitRule;
  side: Side;
}

export const rolesOf = (category: Category): Role[] =>
  FIT_RULES.flatMap((rule) =>
    (['doll', 'part'] as const).flatMap((side) => (countsAs(category, rule[side]) ? { rule, side } : [])),
  );

/** The fields that a role reads. One of them is enough. */
export const fieldsOf = ({ rule, side }: Role): FitField[] => [
  ...new Set(rule.measures.map((measure) => measure[side])),
];

/** All that decide what fits a category. */
export const fitFieldsOf = (category: Category): FitField[] => [
  ...new Set(rolesOf(category).flatMap(fieldsOf)),
];
