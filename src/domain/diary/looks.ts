// A look is an entry whose items are what its one character wears. Wearing changes no cost and no link.
import { isKept } from '../items/shelves';
import { memoize } from '../memoize';
import type { Category, Entry, Id, Item } from '../types';
import { entriesAbout, newestFirst } from './entries';

/** From head to foot. */
export const WEARABLE: readonly Category[] = ['wig', 'eyeball', 'clothes', 'shoes', 'accessory'];

export interface Wardrobe {
  entries: readonly Entry[];
  item(id: Id): Item | undefined;
}

const isLook = ({ kind, deletedAt }: Entry) => kind === 'look' && !deletedAt;

/** A character's looks, or those that an item was in, the latest first. */
export const looksOf = (id: Id, entries: readonly Entry[]): Entry[] =>
  entriesAbout(id, entries).filter(isLook).sort(newestFirst);

export const wasEverWorn = (item: Item, entries: readonly Entry[]): boolean =>
  entriesAbout(item.id, entries).some(isLook);

const latestLooks = memoize((entries: readonly Entry[]) => {
  const latest = new Map<Id, Entry>();
  for (const entry of entries) {
    const [characterId] = entry.ocIds;
    if (!characterId || !isLook(entry)) continue;
    const known = latest.get(characterId);
    if (!known || newestFirst(entry, known) < 0) latest.set(characterId, entry);
  }
  return latest;
});

export const latestLook = (characterId: Id, entries: readonly Entry[]): Entry | undefined =>
  latestLooks(entries).get(characterId);

const wearers = memoize((entries: readonly Entry[]) => {
  const wearer = new Map<Id, Id>();
  // The later look takes an item from the earlier.
  for (const { itemIds, ocIds } of [...latestLooks(entries).values()].sort(newestFirst).reverse())
    for (const id of itemIds) wearer.set(id, ocIds[0]!);
  return wearer;
});

/** The character that wears an item now. Nobody wears what has left the collection. */
export const wearerOf = (item: Item, entries: readonly Entry[]): Id | undefined =>
  isKept(item) ? wearers(entries).get(item.id) : undefined;

/** The items that an entry names, but for deleted ones: dolls and their parts first, then from head to foot. */
export const itemsIn = ({ itemIds }: Pick<Entry, 'itemIds'>, journal: Pick<Wardrobe, 'item'>): Item[] =>
  itemIds
    .flatMap((id) => journal.item(id) ?? [])
    .filter(({ deletedAt }) => !deletedAt)
    .sort((a, b) => WEARABLE.indexOf(a.category) - WEARABLE.indexOf(b.category));

/** What is left on a character of its latest look. */
export function wornBy(characterId: Id, journal: Wardrobe): Item[] {
  const look = latestLook(characterId, journal.entries);
  return look ? itemsIn(look, journal).filter((item) => wearerOf(item, journal.entries) === characterId) : [];
}

/** Leaves out the looks that only repeat an earlier one, with no photo or word of their own. The latest first. */
export function withoutRepeats(looks: readonly Entry[]): Entry[] {
  const outfitOf = ({ ocIds, itemIds }: Entry) => [...ocIds, ...itemIds].sort().join();
  const earliest = new Map(looks.map((look) => [outfitOf(look), look]));
  return looks.filter(
    (look) => look.text || look.photoIds.length > 0 || earliest.get(outfitOf(look)) === look,
  );
}
