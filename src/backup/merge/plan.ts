import { t } from '@lingui/core/macro';
import { Refusal } from '@/domain/refusal';
import type { Id, Instant, Item, Lineage } from '@/domain/types';
import type { Snapshot } from '@/journal/snapshot';
import type { BackupData } from '../format/read-data';
import { descentOf, unite, type Descent } from '../lineage';
import { differencesOf, isItem, type AnyRecord, type Conflict } from './conflict';
import { mapPair, onBothSides, type Pair } from './difference';
import { standingSide, withLinksMended } from './rule';

/** What becomes of one record. */
export interface Step {
  id: Id;
  /** Null where there is none. */
  before: AnyRecord | null;
  after: AnyRecord | null;
  /** Holds the revisions of both sides. */
  lineage: Lineage;
  /** The sides disagreed, so the outcome is a revision of its own. */
  isRevision: boolean;
  /** Where it is set, `after` is still to be decided. */
  conflict?: Conflict;
}

export interface MergePlan {
  steps: Step[];
  /** Whether the backup holds all that this device will hold after the merge. */
  backupHoldsAll: boolean;
}

export const isAlive = (record: AnyRecord | null): record is AnyRecord =>
  record !== null && !(isItem(record) && record.deletedAt);

/** A deletion starts its 30 days on arrival, even if it was purged there. What was purged here stays so. */
function deleted({ here, there }: Pair<AnyRecord | null>, isKnownHere: boolean, now: Instant): Item | null {
  const last = here || !isKnownHere ? (there ?? here) : null;
  return last && isItem(last) ? { ...last, deletedAt: (here as Item | null)?.deletedAt ?? now } : null;
}

/** Works out a merge and writes nothing. A record that the backup does not name is left alone. */
export function planMerge(
  snapshot: Snapshot,
  lineages: ReadonlyMap<Id, Lineage>,
  backup: BackupData,
  now: Instant,
): MergePlan {
  const sides: Pair<Pick<Snapshot, 'item' | 'character'>> = { here: snapshot, there: backup };
  const theirCharacters = new Set(backup.characterIds);
  const hasCharacter = {
    here: (id: Id) => Boolean(snapshot.character(id)),
    there: (id: Id) => theirCharacters.has(id),
  };
  const descentAt = (id: Id) => descentOf(backup.lineages.get(id) ?? [], lineages.get(id) ?? []);

  function survives(id: Id): boolean {
    const alive = mapPair(hasCharacter, (has) => has(id));
    return standingSide(descentAt(id), alive) === 'there' ? alive.there : alive.here;
  }

  function stepFor(id: Id, descent: Descent): Step {
    let copies = mapPair(sides, (side): AnyRecord | null => side.item(id) ?? side.character(id) ?? null);
    const before = copies.here;
    if (onBothSides(copies)) {
      if (isItem(copies.here) !== isItem(copies.there))
        throw new Refusal(t`This backup cannot be merged: one id names both an item and a character.`);
      if (isItem(copies.here))
        copies = withLinksMended(copies as Pair<Item>, descent, hasCharacter, survives);
    }
    const alive = mapPair(copies, isAlive);
    const lineage = unite(backup.lineages.get(id)!, lineages.get(id) ?? []);
    const step = { id, before, lineage, isRevision: descent === 'diverged' && alive.here !== alive.there };
    const side = standingSide(descent, alive);
    if (side === 'there')
      return { ...step, after: alive.there ? copies.there : deleted(copies, lineages.has(id), now) };
    const conflict = side === 'both' && onBothSides(copies) && { copies, differences: differencesOf(copies) };
    return conflict && conflict.differences.length > 0
      ? { ...step, after: copies.here, isRevision: true, conflict }
      : { ...step, after: copies.here };
  }

  const steps: Step[] = [];
  let backupHoldsAll = [...lineages.keys()].every((id) => backup.lineages.has(id));
  for (const id of backup.lineages.keys()) {
    const descent = descentAt(id);
    const ourLinks = snapshot.item(id)?.ocIds ?? [];
    const theirLinks = backup.linksOf(id);
    const hasMoreLinks =
      descent === 'same' && ourLinks.some((link) => !theirLinks.includes(link) && survives(link));
    if (descent === 'older' || descent === 'diverged' || hasMoreLinks) backupHoldsAll = false;
    // Most of a backup is known here, and is never read.
    const isKnown = descent === 'same' || descent === 'older';
    if (isKnown && theirLinks.every((link) => ourLinks.includes(link))) continue;
    const step = stepFor(id, descent);
    if (!isKnown || step.after !== step.before) steps.push(step);
  }
  return { steps, backupHoldsAll };
}
