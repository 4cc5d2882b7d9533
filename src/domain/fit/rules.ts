import { t } from '@lingui/core/macro';
import { onePerName } from '../memoize';
import type { Category, Details } from '../types';
import { readScales } from './scales';
import { formatSize, readSize, sizesAgree, type SizeField, type Tolerance } from './sizes';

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

export interface FitRule {
  part: Category;
  doll: Category;
  /** The pair fits if any of them agrees. */
  measures: Measure[];
}

// A collection repeats a few spellings many times, so each is read once.
const sizeReader = onePerName((field) => onePerName((text) => readSize(field as SizeField, text)));
const scalesIn = onePerName(readScales);

export const canRead = (field: FitField, details: Details | null): boolean =>
  details !== null &&
  (field === 'scale' ? scalesIn(details.scale).length > 0 : sizeReader(field)(details[field]) !== null);

function bySize(
  [part, doll]: [SizeField, SizeField],
  tolerance: Tolerance,
  word: (partSize: string, dollSize: string) => string,
): Measure {
  const [readPart, readDoll] = [sizeReader(part), sizeReader(doll)];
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
    const [ofPart, ofDoll] = [scalesIn(partText), scalesIn(dollText)];
    return ofPart.length > 0 && ofDoll.length > 0 ? ofPart.some((scale) => ofDoll.includes(scale)) : null;
  },
  reason: (clothesScale, bodyScale) => t`${clothesScale} clothes, ${bodyScale} body`,
};

const FIT_RULES: readonly FitRule[] = [
  {
    part: 'wig',
    doll: 'head',
    measures: [
      bySize(['wigSize', 'headGirth'], [5, 5], (wigSize, girth) => t`${wigSize} wig, ${girth} head`),
      bySize(['wigSize', 'wigSize'], [5, 5], (wigSize, size) => t`${wigSize} wig, head takes ${size}`),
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

/** The rules in which a category stands on either side. */
export const rulesOf = (category: Category): FitRule[] =>
  FIT_RULES.filter((rule) => rule.part === category || rule.doll === category);

/** The fields of a category that a rule reads. One of them is enough. */
export const fieldsOf = (rule: FitRule, category: Category): FitField[] => [
  ...new Set(rule.measures.map((measure) => (rule.doll === category ? measure.doll : measure.part))),
];
