// Each names the fields that it takes, so receipts, notes and places are never among them.
import { faceOf, linkedTo } from '../characters';
import { formatDay } from '../days';
import { entriesAbout, newestFirst } from '../diary/entries';
import { itemsIn, WEARABLE, wornBy, type Wardrobe } from '../diary/looks';
import { DETAILS_FIELDS } from '../fields';
import { focusOf } from '../focus';
import { isSculpted, sculptOf } from '../items/details';
import { artistOf } from '../items/makeup';
import { priceOf } from '../items/price';
import { isKept } from '../items/shelves';
import { CATEGORY_LABELS } from '../labels';
import { purchaseOf } from '../orders/shares';
import { byName } from '../text';
import type { Category, Character, Day, Entry, Id, Item } from '../types';
import { dottedOnce } from './card';
import type { CardPhoto, CardSource, Credit, Drawing, Fact, PrivateCredit } from './card';

export interface CardRecords extends Wardrobe {
  items: readonly Item[];
  character(id: Id): Character | undefined;
}

type Pictured = Pick<Item, 'photoIds' | 'focuses'>;

export const BLANK: Omit<CardSource, 'kind' | 'title' | 'photos' | 'drawing'> = {
  subtitle: '',
  artists: [],
  figures: [],
  traits: [],
  credits: [],
  longestWait: null,
  privateWords: '',
};

const HEAD_TO_FOOT: readonly Category[] = ['doll', 'head', 'body', ...WEARABLE];

/** Each photo once, in the order of the records. */
export function photosOf(records: readonly Pictured[]): CardPhoto[] {
  const photos = new Map<Id, CardPhoto>();
  for (const { photoIds, focuses } of records)
    for (const id of photoIds) if (!photos.has(id)) photos.set(id, { id, focus: focusOf(focuses, id) });
  return [...photos.values()];
}

const drawingOf = (record: Item | Character): Drawing => ({
  category: 'category' in record ? record.category : 'head',
  seed: record.id,
});

export const creditOf = (item: Item): Credit => ({
  label: CATEGORY_LABELS[item.category](),
  name: item.name,
  detail: dottedOnce(sculptOf(item.details), item.creation?.maker, item.details?.resin),
  photo: photosOf([item])[0],
  drawing: drawingOf(item),
});

export const privateCreditOf = (item: Item): PrivateCredit => ({
  ...creditOf(item),
  store: purchaseOf(item)?.store ?? '',
  price: priceOf(item),
});

const traitsOf = (character: Character | undefined): Fact[] =>
  (character?.traits ?? []).map(({ key, value }) => ({ label: key, value })).filter(({ value }) => value);

const partsOf = ({ id }: Character, { items }: CardRecords) =>
  linkedTo(id, items)
    .filter((item) => isKept(item) && HEAD_TO_FOOT.includes(item.category))
    .sort((a, b) => HEAD_TO_FOOT.indexOf(a.category) - HEAD_TO_FOOT.indexOf(b.category) || byName(a, b));

const artistsOf = (parts: readonly Item[], day?: Day) => [
  ...new Set(parts.flatMap((part) => artistOf(part, day) || [])),
];

const entriesOf = (id: Id, { entries }: CardRecords) => [...entriesAbout(id, entries)].sort(newestFirst);

/** What it wears now comes before the rest of its wardrobe. */
export function characterSource(character: Character, records: CardRecords): CardSource {
  const parts = partsOf(character, records);
  const sculpted = parts.filter(({ category }) => isSculpted(category));
  const worn = wornBy(character.id, records);
  const face = faceOf(character, parts);
  const [head] = sculpted;
  return {
    ...BLANK,
    kind: 'character',
    title: character.name,
    subtitle: head ? dottedOnce(sculptOf(head.details), head.details?.scale) : '',
    artists: artistsOf(sculpted),
    photos: photosOf([face, ...entriesOf(character.id, records), ...sculpted]),
    drawing: drawingOf(face),
    traits: traitsOf(character),
    credits: [...new Set([...sculpted, ...worn, ...parts])].map(privateCreditOf),
    privateWords: character.profile.trim(),
  };
}

export function lookSource(look: Entry, records: CardRecords): CardSource {
  const [character] = look.ocIds.map((id) => records.character(id));
  const sculpted = character
    ? partsOf(character, records).filter(({ category }) => isSculpted(category))
    : [];
  const [head] = sculpted;
  return {
    ...BLANK,
    kind: 'look',
    title: character?.name ?? formatDay(look.day),
    subtitle: dottedOnce(character && formatDay(look.day), head && sculptOf(head.details)),
    artists: artistsOf(sculpted, look.day),
    photos: photosOf([look]),
    drawing: { category: 'clothes', seed: look.id },
    credits: itemsIn(look, records).map(privateCreditOf),
    privateWords: look.text.trim(),
  };
}

/** `addedIds` are reference photos from outside the journal. */
export function briefSource(
  item: Item,
  character: Character | undefined,
  addedIds: Id[],
  records: CardRecords,
): CardSource {
  const makeupIds = item.makeup.flatMap((session) => [...session.afterPhotoIds, ...session.beforePhotoIds]);
  const own = [{ photoIds: addedIds, focuses: [] }, item, { photoIds: makeupIds, focuses: [] }];
  return {
    ...BLANK,
    kind: 'brief',
    title: character?.name ?? item.name,
    subtitle: character && character.name !== item.name ? item.name : '',
    photos: photosOf([
      ...own,
      ...entriesOf(item.id, records),
      ...(character ? [character, ...entriesOf(character.id, records)] : []),
    ]),
    drawing: drawingOf(item),
    figures: (['maker', 'sculpt', 'resin', 'scale', 'eyeSize'] as const)
      .map((key) => ({ label: DETAILS_FIELDS[key].label(), value: item.details?.[key] ?? '' }))
      .filter(({ value }) => value),
    traits: traitsOf(character),
  };
}
