import { isUndelivered, linkedTo } from '../characters';
import { fitOf } from '../fit/fit';
import { rolesOf } from '../fit/rules';
import { isKept } from '../items/shelves';
import { byName } from '../text';
import type { Category, Id, Item } from '../types';

export const canBeWorn = (item: Item): boolean => isKept(item) && !isUndelivered(item);

export interface Garment {
  id: Id;
  item: Item;
  /** Null where neither the sizes nor the owner say. */
  fits: boolean | null;
}

/** All that a character could put on of one category: what it has on, then what fits, its own before the rest. */
export function garmentsFor(
  characterId: Id,
  category: Category,
  items: readonly Item[],
  worn: readonly Id[],
): Garment[] {
  const dolls = linkedTo(characterId, items)
    .filter(isKept)
    .flatMap((doll) =>
      rolesOf(doll.category)
        .filter(({ rule, side }) => side === 'doll' && rule.part === category)
        .map((role) => ({ doll, role })),
    );
  return items
    .filter(
      (item) => item.category === category && (worn.includes(item.id) ? !item.deletedAt : canBeWorn(item)),
    )
    .map((item) => {
      const verdicts = dolls.map(({ doll, role }) => fitOf(role, doll, item).fits);
      const fits = verdicts.includes(true) || (verdicts.includes(false) ? false : null);
      const rank = worn.includes(item.id)
        ? 0
        : (fits ? 2 : fits === null ? 4 : 6) - Number(item.ocIds.includes(characterId));
      return { id: item.id, item, fits, rank };
    })
    .sort((a, b) => a.rank - b.rank || byName(a.item, b.item));
}

const ONE_AT_A_TIME: readonly Category[] = ['wig', 'shoes'];

/** Puts an item on or takes it off. A wig, or a pair of shoes, takes the place of the last. */
export function withToggled(worn: readonly Id[], item: Item, find: (id: Id) => Item | undefined): Id[] {
  if (worn.includes(item.id)) return worn.filter((id) => id !== item.id);
  const replaces = (id: Id) => ONE_AT_A_TIME.includes(item.category) && find(id)?.category === item.category;
  return [...worn.filter((id) => !replaces(id)), item.id];
}
