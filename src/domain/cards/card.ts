// A card is a picture made for sharing. It holds words and photos, never a record, so nothing can slip in.
import type { Point } from '../focus';
import { dotted } from '../text';
import type { Category, Cents, Id } from '../types';

export type CardKind = 'character' | 'look' | 'brief' | 'year';

export interface CardPhoto {
  id: Id;
  focus: Point;
}

export interface Fact {
  label: string;
  value: string;
}

/** What is drawn where there is no photo. */
export interface Drawing {
  category: Category;
  seed: string;
}

/** An item that a card names. */
export interface Credit {
  label: string;
  name: string;
  detail: string;
  photo: CardPhoto | undefined;
  drawing: Drawing;
}

export interface Card {
  kind: CardKind;
  title: string;
  subtitle: string;
  /** Who did the makeup. */
  artists: string[];
  photos: CardPhoto[];
  drawing: Drawing;
  /** A year's counts, or what an artist must know of the sculpt. */
  figures: Fact[];
  traits: Fact[];
  credits: Credit[];
  longestWait: Credit | null;
  words: string;
}

export interface PrivateCredit extends Credit {
  store: string;
  price: Cents | null;
}

/** All that could go on a card, the best photos first. Only `composeCard` makes a card of it. */
export interface CardSource extends Omit<Card, 'credits' | 'words'> {
  credits: PrivateCredit[];
  /** A character's profile, or what was written about a look. */
  privateWords: string;
}

export type PrivatePart = 'words' | 'stores' | 'prices';

export interface CardChoices {
  /** In the order in which they were chosen. */
  photoIds: Id[];
  /** By their places in the source. */
  traits: number[];
  credits: number[];
  revealed: PrivatePart[];
  wishes: string;
}

export const MAX_CARD_PHOTOS: Record<CardKind, number> = { character: 4, look: 4, brief: 6, year: 6 };
export const MAX_WISHES_LENGTH = 2000;

const FIRST_PHOTOS: Record<CardKind, number> = { character: 1, look: 1, brief: 1, year: 3 };
const FIRST_TRAITS = 12;
const FIRST_CREDITS: Record<CardKind, number> = { character: 6, look: 9, brief: 0, year: 4 };

const firstPlaces = (list: readonly unknown[], most: number) => [...list.slice(0, most).keys()];

export const firstChoices = ({ kind, photos, traits, credits }: CardSource): CardChoices => ({
  photoIds: photos.slice(0, FIRST_PHOTOS[kind]).map(({ id }) => id),
  // An artist needs every trait.
  traits: firstPlaces(traits, kind === 'brief' ? Infinity : FIRST_TRAITS),
  credits: firstPlaces(credits, FIRST_CREDITS[kind]),
  revealed: [],
  wishes: '',
});

/** What there is to turn on. */
export function privatePartsOf(
  { privateWords, credits }: CardSource,
  arePricesHidden: boolean,
): PrivatePart[] {
  const parts: PrivatePart[] = [];
  if (privateWords) parts.push('words');
  if (credits.some(({ store }) => store)) parts.push('stores');
  if (!arePricesHidden && credits.some(({ price }) => price !== null)) parts.push('prices');
  return parts;
}

/** `money` is null while prices are hidden. */
export function composeCard(
  { privateWords, ...source }: CardSource,
  { photoIds, traits, credits, revealed, wishes }: CardChoices,
  money: ((amount: Cents) => string) | null,
): Card {
  const told = ({ store, price, ...credit }: PrivateCredit): Credit => ({
    ...credit,
    detail: dottedOnce(
      credit.detail,
      revealed.includes('stores') && store,
      revealed.includes('prices') && price !== null && money?.(price),
    ),
  });
  return {
    ...source,
    photos: photoIds.flatMap((chosen) => source.photos.find(({ id }) => id === chosen) ?? []),
    traits: source.traits.filter((_, place) => traits.includes(place)),
    credits: source.credits.filter((_, place) => credits.includes(place)).map(told),
    words: revealed.includes('words') ? privateWords : wishes.trim(),
  };
}

/** A maker may be the store too, and is named once. */
export const dottedOnce = (...parts: Parameters<typeof dotted>): string => dotted(...new Set(parts));
