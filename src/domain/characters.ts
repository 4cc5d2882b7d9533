import { t } from '@lingui/core/macro';
import { isKept } from './items/shelves';
import type { Label } from './labels';
import { groupBy } from './lists';
import { memoize } from './memoize';
import { awaitedBillsFor } from './orders/arrival';
import { byName, fold } from './text';
import type { Category, Character, Id, Item } from './types';

export const PART_GROUPS = [
  'doll',
  'head',
  'body',
  'eyes',
  'wig',
  'wardrobe',
  'accessories',
  'belongings',
] as const;
export type PartGroup = (typeof PART_GROUPS)[number];

export const PART_GROUP_LABELS: Record<PartGroup, Label> = {
  doll: () => t`Whole doll`,
  head: () => t`Head`,
  body: () => t`Body`,
  eyes: () => t`Eyes`,
  wig: () => t`Wig`,
  wardrobe: () => t`Wardrobe`,
  accessories: () => t`Accessories`,
  belongings: () => t`Belongings`,
};

export const PART_GROUP_OF: Record<Category, PartGroup> = {
  doll: 'doll',
  head: 'head',
  body: 'body',
  eyeball: 'eyes',
  wig: 'wig',
  clothes: 'wardrobe',
  shoes: 'wardrobe',
  accessory: 'accessories',
  dollhouse: 'belongings',
  diy_kit: 'belongings',
};

const linkedByCharacter = memoize((items: readonly Item[]) =>
  groupBy(items, ({ deletedAt, ocIds }) => (deletedAt ? [] : new Set(ocIds))),
);

/** The items that link to a character, but for deleted ones, in no particular order. */
export const linkedTo = (characterId: Id, items: readonly Item[]): readonly Item[] =>
  linkedByCharacter(items).get(characterId) ?? [];

export const isUndelivered = (item: Item): boolean => isKept(item) && awaitedBillsFor(item).length > 0;

/** A character's items, each list by name. */
export interface Parts {
  current: Record<PartGroup, Item[]>;
  /** Those of the current ones that have not been delivered. */
  onTheirWay: Item[];
  wished: Item[];
  /** Sold or cancelled. */
  former: Item[];
}

export function partsOf(linked: readonly Item[]): Parts {
  const current: Parts['current'] = {
    doll: [],
    accessories: [],
    head: [],
    body: [],
    eyes: [],
    wig: [],
    wardrobe: [],
    belongings: [],
  };
  const parts: Parts = { current, onTheirWay: [], wished: [], former: [] };
  for (const item of [...linked].sort(byName)) {
    if (isKept(item)) current[PART_GROUP_OF[item.category]].push(item);
    else parts[item.wish ? 'wished' : 'former'].push(item);
    if (isUndelivered(item)) parts.onTheirWay.push(item);
  }
  return parts;
}

/** Those that hold something, and the empty places that a doll needs filled. A whole doll lacks only clothes. */
export function shownPartGroups({ current }: Parts): PartGroup[] {
  const needed: PartGroup[] =
    current.doll.length > 0 ? ['wardrobe'] : ['head', 'body', 'eyes', 'wig', 'wardrobe'];
  return PART_GROUPS.filter((group) => needed.includes(group) || current[group].length > 0);
}

/** The record whose pictures show a character: itself, or its doll or head if it has no portrait. */
export function faceOf(character: Character, linked: readonly Item[]): Character | Item {
  if (character.photoIds.length > 0) return character;
  const heads = linked
    .filter((item) => ['doll', 'head'].includes(item.category) && isKept(item))
    .sort(byName);
  return heads.find((head) => head.photoIds.length > 0) ?? heads[0] ?? character;
}

export const charactersByName: (characters: readonly Character[]) => readonly Character[] = memoize(
  (characters) => [...characters].sort(byName),
);

export const characterTextOf: (character: Character) => string = memoize(({ name, profile, traits }) =>
  fold([name, profile, ...traits.flatMap(({ key, value }) => [key, value])].join('\n')),
);
