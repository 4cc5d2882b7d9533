import type { Id, Item } from '@/domain/types';
import type { Descent } from '../lineage';
import { mapPair, type Pair, type Side } from './difference';

/**
 * Whose copy of a record stands. `descent` is that of the backup's lineage against the one here, and a
 * copy is alive unless it is deleted, purged or unknown.
 */
export function standingSide(descent: Descent, alive: Pair<boolean>): Side | 'both' {
  if (descent !== 'diverged') return descent === 'newer' ? 'there' : 'here';
  // Whoever deleted it never saw the other side's edit, so the edit stands.
  if (!alive.there) return 'here';
  return alive.here ? 'both' : 'there';
}

/**
 * Unlinking a deleted character makes no revision, so a missing link is an edit only where the lineages
 * differ and that side has the character. Any other missing link is taken from the other copy.
 */
export function withLinksMended(
  copies: Pair<Item>,
  descent: Descent,
  hasCharacter: Pair<(id: Id) => boolean>,
  survives: (id: Id) => boolean,
): Pair<Item> {
  return mapPair({ here: 'here', there: 'there' } as const, (side) => {
    const item = copies[side];
    const other = copies[side === 'here' ? 'there' : 'here'];
    const isLost = (id: Id) => !item.ocIds.includes(id) && (descent === 'same' || !hasCharacter[side](id));
    const ocIds = [...item.ocIds, ...other.ocIds.filter(isLost)].filter(survives);
    return ocIds.join() === item.ocIds.join() ? item : { ...item, ocIds };
  });
}
