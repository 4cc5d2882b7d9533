import type { Character, Id, Item } from '@/domain/types';
import { byId } from './change';
import { deleteRecords, stamped, toSave } from './edits';
import type { Journal } from './journal';
import type { Snapshot } from './snapshot';
import type { Undo } from './undo';

/** The items that a form began with and ended with. Only the difference is written, so other links stay. */
interface Links {
  before: readonly Id[];
  after: readonly Id[];
}

function relinked(snapshot: Snapshot, characterId: Id, { before, after }: Links, now: Date): Item[] {
  const [was, is] = [new Set(before), new Set(after)];
  return [...new Set([...before, ...after])].flatMap((id) => {
    const item = snapshot.item(id);
    if (!item || was.has(id) === is.has(id)) return [];
    const others = item.ocIds.filter((other) => other !== characterId);
    return stamped({ ...item, ocIds: is.has(id) ? [...others, characterId] : others }, item, now);
  });
}

export function linkParts(journal: Journal, characterId: Id, links: Links): Promise<Undo> {
  return journal.write((snapshot) => ({
    items: byId(relinked(snapshot, characterId, links, journal.now())),
  }));
}

/** Adds or replaces the character, together with its links. Traits that were left empty are dropped. */
export function saveCharacter(
  journal: Journal,
  character: Character,
  links: Links = { before: [], after: [] },
  base?: Character,
): Promise<Undo> {
  return journal.write((snapshot) => {
    const now = journal.now();
    const valid = toSave(snapshot, now, 'characters', character, base);
    return {
      characters: byId([{ ...valid, traits: valid.traits.filter(({ key, value }) => key || value) }]),
      items: byId(relinked(snapshot, character.id, links, now)),
    };
  });
}

export const deleteCharacter = (journal: Journal, id: Id): Promise<Undo> =>
  deleteRecords(journal, 'characters', [id]);
