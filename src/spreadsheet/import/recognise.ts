// Finds the items that a list's rows describe, however the list has been saved or rearranged since.
import { groupBy } from '@/domain/lists';
import { purchaseOf } from '@/domain/orders/shares';
import { fold } from '@/domain/text';
import type { Category, Id, Item, Purchase } from '@/domain/types';
import type { Line } from '../read/table';
import { markAt, marksIn } from './marks';
import { isVersion1Key, version1KeyOf } from './version-1';

export interface Candidate {
  item: Item;
  /** Nothing where the row does not say. */
  category: Category | undefined;
  /** Its own, or that of the order that it is part of. */
  purchase: Purchase | null;
  line: Line;
  /** Of a row from the journal's own export. */
  journalId: Id | undefined;
}

export interface Match {
  held: Item;
  /** The row says just what it said when it was imported. */
  isSame: boolean;
}

// Among thousands of one name, a row is compared with the first that are still free.
const MAX_COMPARED = 100;
const FACTS = ['store', 'orderDate', 'totalPrice', 'orderNumber'] as const;

/** How many facts of its purchase the row gives otherwise. What it said before, and was corrected here, agrees. */
function contradictions({ item, category, purchase }: Candidate, held: Item): number {
  // Version 1 had neither whole dolls nor accessories.
  const wasMisfiled = isVersion1Key(held.importKey) && (category === 'doll' || category === 'accessory');
  const marks = marksIn(held.importKey) ?? [];
  if (
    category &&
    category !== held.category &&
    !wasMisfiled &&
    !marks.includes(markAt(['category'], category))
  )
    return Infinity;
  return FACTS.filter((key) => {
    const [said, kept] =
      key === 'totalPrice'
        ? [item.purchase?.[key], held.purchase?.[key]]
        : [purchase?.[key], purchaseOf(held)?.[key]];
    return (
      said &&
      kept &&
      fold(String(said)) !== fold(String(kept)) &&
      !marks.includes(markAt(['purchase', key], said))
    );
  }).length;
}

/** All that a row said but its name, if that is enough to know an item by. */
function descriptionOf({ importKey, details }: Item, purchase: Purchase | null): string | [] {
  const { orderNumber, orderDate, store, totalPrice } = purchase ?? {};
  const isTelling = orderNumber || (orderDate && (store || totalPrice)) || (details?.maker && details.sculpt);
  const marks = isTelling && marksIn(importKey);
  return marks ? [orderNumber, orderDate, ...marks.slice(1)].join() : [];
}

/** The rows that differ from an item only in their name, where no other row or item is described alike. */
function renamed(candidates: readonly Candidate[], items: readonly Item[]): [Candidate, Item][] {
  const held = groupBy(items, (item) => descriptionOf(item, purchaseOf(item)));
  return [...groupBy(candidates, ({ item, purchase }) => descriptionOf(item, purchase))].flatMap(
    ([description, rows]) => {
      const alike = held.get(description);
      return rows.length === 1 && alike?.length === 1 ? [[rows[0]!, alike[0]!]] : [];
    },
  );
}

/** Each item is matched to one row at most, the surest matches first. */
export function recognise(candidates: readonly Candidate[], items: readonly Item[]): Map<Candidate, Match> {
  const matches = new Map<Candidate, Match>();
  const alive = items.filter(({ deletedAt }) => !deletedAt);
  const free = new Set(alive);

  function matchBy(
    keyOfItem: (item: Item) => string | undefined,
    keyOfRow: (candidate: Candidate) => string | undefined,
    { isSame = false, mostContradictions = Infinity },
  ): void {
    const byKey = new Map<string | undefined, Set<Item>>();
    for (const item of matches.size < candidates.length ? free : []) {
      const key = keyOfItem(item);
      if (key) byKey.set(key, (byKey.get(key) ?? new Set<Item>()).add(item));
    }
    for (const candidate of byKey.size > 0 ? candidates : []) {
      const alike = matches.has(candidate) ? undefined : byKey.get(keyOfRow(candidate));
      let compared = 0;
      for (const held of alike ?? []) {
        if (++compared > MAX_COMPARED) break;
        if (mostContradictions < Infinity && contradictions(candidate, held) > mostContradictions) continue;
        matches.set(candidate, { held, isSame });
        for (const set of [alike!, free]) set.delete(held);
        break;
      }
    }
  }

  const importKey = (item: Item) => item.importKey;
  const firstName = (item: Item) => marksIn(item.importKey)?.[0];
  const name = (item: Item) => fold(item.name);
  const version1Key = (item: Item) =>
    isVersion1Key(item.importKey) ? item.importKey.replace(/-\d+$/, '') : undefined;
  matchBy(
    ({ id }) => id,
    ({ journalId }) => journalId,
    {},
  );
  matchBy(importKey, ({ item }) => importKey(item), { isSame: true, mostContradictions: 1 });
  matchBy(version1Key, ({ line }) => version1KeyOf(line), { isSame: true });
  for (const mostContradictions of [0, 1])
    for (const keyOf of [name, firstName]) matchBy(keyOf, ({ item }) => keyOf(item), { mostContradictions });
  // Only the other rows show that this is the list that the item came from, and that its old name has gone.
  const isSameList = matches.size > 0 && matches.size < candidates.length && free.size > 0;
  for (const [candidate, held] of isSameList ? renamed(candidates, alive) : [])
    if (!matches.has(candidate) && free.has(held)) matches.set(candidate, { held, isSame: false });
  return matches;
}
