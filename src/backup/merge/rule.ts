import { linkedIds, type Link } from '@/domain/collection';
import type { StoredRecord } from '@/domain/kinds';
import { mapPair, type Pair, type Side } from '@/domain/merge/difference';
import {
  contentOf,
  derivedRevision,
  revisionOf,
  type LineageOrder,
  type Marks,
} from '@/domain/merge/lineage';
import type { MergePolicy } from '@/domain/merge/three-way';
import type { Id, Lineage } from '@/domain/types';

/**
 * Whose copy of a record stands. `order` is that of the backup's lineage against the one here, and a
 * copy is alive unless it is deleted, purged or unknown.
 */
export function standingSide(order: LineageOrder, alive: Pair<boolean>): Side | 'both' {
  if (order !== 'diverged') return order === 'newer' ? 'there' : 'here';
  // Whoever deleted it never saw the other side's edit, so the edit stands.
  if (!alive.there) return 'here';
  return alive.here ? 'both' : 'there';
}

/**
 * Unlinking a deleted record makes no revision, so a missing link is an edit only where that side
 * changed it and has the record. Any other missing link is taken from the other copy.
 */
export function withLinksMended(
  links: Link[],
  copies: Pair<StoredRecord>,
  hasChanged: MergePolicy['hasChanged'],
  has: Pair<(id: Id) => boolean>,
  survives: (id: Id) => boolean,
): Pair<StoredRecord> {
  return mapPair(copies, (copy, side) =>
    links.reduce((record, link) => {
      const own = linkedIds(record, link);
      const others = linkedIds(copies[side === 'here' ? 'there' : 'here'], link);
      const isLost = (id: Id) =>
        !own.includes(id) && !(has[side](id) && hasChanged[side](`/${link.key}/"${id}"`));
      const ids = [...own, ...others.filter(isLost)].filter(survives);
      return ids.join() === own.join() ? record : { ...record, [link.key]: ids };
    }, copy),
  );
}

/** With a revision that is the same on every device that settles the same copies the same way, so that they agree. */
export const settledLineage = (lineage: Lineage, outcome: StoredRecord, ...marks: Marks[]): Lineage => [
  ...lineage,
  revisionOf(derivedRevision([...lineage].sort().join() + contentOf(outcome)), ...marks),
];
