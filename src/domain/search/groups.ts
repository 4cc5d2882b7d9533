import { t } from '@lingui/core/macro';
import { CATEGORY_GROUP_LABELS } from '../labels';
import { compareText, fold } from '../text';
import { CATEGORIES, type Character, type Item } from '../types';

export type Grouping = 'category' | 'character' | 'place';

export interface Group {
  title: string;
  items: Item[];
}

/** The groups that an item stands in, each as its key and its title. */
function homesOf(item: Item, by: Grouping, names: Map<string, string>): [string, string][] {
  if (by === 'category') return [[item.category, CATEGORY_GROUP_LABELS[item.category]()]];
  if (by === 'character')
    return [...new Set(item.ocIds)].filter((id) => names.has(id)).map((id) => [id, names.get(id)!]);
  const place = item.details?.place.trim();
  return place ? [[fold(place), place]] : [];
}

/** Items keep their order within a group, and one that two characters share stands with both. */
export function groupItems(items: readonly Item[], by: Grouping, characters: readonly Character[]): Group[] {
  const names = new Map(characters.map(({ id, name }) => [id, name]));
  const groups = new Map<string, Group>();
  const rest: Group = { title: by === 'place' ? t`No place given` : t`No character`, items: [] };
  for (const item of items) {
    const homes = homesOf(item, by, names);
    if (homes.length === 0) rest.items.push(item);
    for (const [key, title] of homes) {
      if (!groups.has(key)) groups.set(key, { title, items: [] });
      groups.get(key)!.items.push(item);
    }
  }
  if (by === 'category') return CATEGORIES.flatMap((category) => groups.get(category) ?? []);
  const titled = [...groups.values()].sort((a, b) => compareText(a.title, b.title));
  return rest.items.length > 0 ? [...titled, rest] : titled;
}
