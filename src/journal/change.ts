import type { Settings } from '@/domain/settings';
import type { Character, Id, Item, Lineage, Photo } from '@/domain/types';
import { newId } from '@/platform/new-id';
import type { Keepsake } from '@/storage/keepsakes';
import type { Writes } from '@/storage/records';
import { CHANGE_COUNT } from './device-state';
import type { Delta, Snapshot } from './snapshot';

/** What one write does, all of it or none. Records are stored exactly as given. */
export interface Change {
  items?: Writes<Item>;
  characters?: Writes<Character>;
  /** A record named here gets this lineage. Any other that is written gets a new revision. */
  lineages?: Writes<Lineage>;
  photos?: readonly Photo[];
  settings?: Partial<Settings>;
  device?: Record<string, unknown>;
  keepsakes?: Record<string, Keepsake | null>;
}

/** A change with its consequences worked out. */
export interface Settled extends Delta {
  revisedIds: Id[];
}

/** 64 random bits: the parts of a UUID that hold its version and variant are left out. */
export function newRevision(): string {
  const uuid = newId();
  return uuid.slice(0, 8) + uuid.slice(-8);
}

export const byId = <Value extends { id: Id }>(records: readonly Value[]): Map<Id, Value | null> =>
  new Map(records.map((record) => [record.id, record]));

export const removing = (ids: readonly Id[]): Map<Id, null> => new Map(ids.map((id) => [id, null]));

/** No item links to a character that is gone. */
function withoutDeadLinks(
  snapshot: Snapshot,
  items: Writes<Item>,
  characters: Writes<Character>,
): Writes<Item> {
  const lives = (id: Id) => Boolean(characters.has(id) ? characters.get(id) : snapshot.character(id));
  const losesCharacter = [...characters.values()].includes(null);
  const bystanders = losesCharacter ? snapshot.items.filter((item) => !items.has(item.id)) : [];
  const linked = new Map(items);
  for (const item of [...items.values(), ...bystanders]) {
    if (item && !item.ocIds.every(lives)) linked.set(item.id, { ...item, ocIds: item.ocIds.filter(lives) });
  }
  return linked;
}

export function settle(snapshot: Snapshot, change: Change): Settled {
  const {
    items = new Map<Id, Item>(),
    characters = new Map<Id, Character>(),
    lineages,
    settings = {},
  } = change;
  // A purge makes no revision: the deletion before it already did.
  const isPurge = (id: Id) => items.get(id) === null && Boolean(snapshot.item(id)?.deletedAt);
  const written = [...items.keys(), ...characters.keys()].filter((id) => !isPurge(id));
  const relabels = (settings.currency ?? snapshot.settings.currency) !== snapshot.settings.currency;
  const counts = written.length > 0 || (relabels && snapshot.items.length > 0);
  return {
    items: withoutDeadLinks(snapshot, items, characters),
    characters,
    settings,
    device: { ...(counts && CHANGE_COUNT.set(snapshot.device(CHANGE_COUNT) + 1)), ...change.device },
    revisedIds: written.filter((id) => !lineages?.has(id)),
  };
}
