import { t } from '@lingui/core/macro';
import { DETAILS_FIELDS } from '../fields';
import type { Category, Details } from '../types';

export type DetailKey = keyof Details;

const FOR_ALL: DetailKey[] = ['maker', 'scale', 'condition', 'flaws', 'place', 'estimatedValue', 'hasBox'];

const SCULPTED: DetailKey[] = ['sculpt', 'resin', 'edition', 'hasCertificate'];

const PARTICULAR: Record<Category, DetailKey[]> = {
  doll: [...SCULPTED, 'headGirth', 'wigSize', 'eyeSize', 'neckGirth', 'footLength'],
  head: [...SCULPTED, 'headGirth', 'wigSize', 'eyeSize', 'neckGirth'],
  body: [...SCULPTED, 'neckGirth', 'footLength'],
  eyeball: ['colour', 'eyeSize'],
  wig: ['colour', 'wigSize'],
  clothes: ['colour'],
  shoes: ['colour', 'footLength'],
  accessory: ['colour'],
  dollhouse: ['colour'],
  diy_kit: ['colour'],
};

/** A doll or a part of one: what takes makeup and comes with papers. */
export const isSculpted = (category: Category): boolean => PARTICULAR[category].includes('sculpt');

export const DETAIL_KEYS = Object.keys(DETAILS_FIELDS) as DetailKey[];

/** A new item's form has no category until one is chosen. */
export const suitsCategory = (key: DetailKey, category: Category | ''): boolean =>
  FOR_ALL.includes(key) || (category !== '' && PARTICULAR[category].includes(key));

export const filledDetails = (details: Details | null): DetailKey[] =>
  details ? DETAIL_KEYS.filter((key) => details[key] !== DETAILS_FIELDS[key].blank) : [];

export const detailLabel = (key: DetailKey, category: Category): string =>
  key === 'footLength' && category === 'shoes' ? t`Shoe length` : DETAILS_FIELDS[key].label();

/** What the hobby usually has. They are offered, never required. */
export const usualDetails = (): Partial<Record<DetailKey, string[]>> => ({
  scale: ['1/3', '1/4', '1/6', '1/8', '1/12', 'Uncle', 'Blythe', 'SD', 'MSD', 'YoSD', 'OB11'],
  resin: [t`Normal`, t`White`, t`Pink`, t`Tan`],
  condition: [t`New`, t`Like new`, t`Good`, t`Well loved`],
  wigSize: ['8-9 in', '7-8 in', '6-7 in', '5-6 in', '3-4 in', '9-10 in'],
  eyeSize: ['14 mm', '16 mm', '12 mm', '18 mm', '10 mm', '8 mm', '6 mm', '4 mm'],
  footLength: ['5.5 cm', '6.5 cm', '3.5 cm', '8.2 cm', '3 cm', '1.5 cm'],
});

/** "Moon Atelier Primrose". */
export const sculptOf = (details?: Details | null): string =>
  [details?.maker, details?.sculpt].filter(Boolean).join(' ');
