import { t } from '@lingui/core/macro';
import { isAlive, KIND_NAMES, kindNamed, linkedIds, linksOf, type Link } from '@/domain/collection';
import type { KindName, StoredRecord } from '@/domain/kinds';
import { memoizeByKey } from '@/domain/memoize';
import { mapPair, onBothSides, type Pair } from '@/domain/merge/difference';
import { compareLineages, isMarked, marksBeyond, unite } from '@/domain/merge/lineage';
import { Refusal } from '@/domain/refusal';
import type { Id, Instant, Lineage } from '@/domain/types';
import { yieldIfDue } from '@/journal/progress';
import type { Snapshot } from '@/journal/snapshot';
import type { BackupData } from '../format/read-data';
import { conflictOf, differencesOf, type Conflict } from './conflict';
import { settledLineage, standingSide, withLinksMended } from './rule';

/** What becomes of one record. */
export interface Step {
  id: Id;
  /** Null where both sides have only its lineage. */
  kind: KindName | null;
  /** Null where there is none. */
  before: StoredRecord | null;
  after: StoredRecord | null;
  /** Holds the revisions of both sides. */
  lineage: Lineage;
  /** One side deleted it without having seen the other's edit. */
  isRescued?: boolean;
  /** Where it is set, `after` and its revision are still to be decided. */
  conflict?: Conflict;
}

const RECORDS_PER_PAUSE = 1000;

/** A deletion starts its 30 days on arrival, even if it was purged there. What was purged here stays so. */
function deleted({ here, there }: Pair<StoredRecord | null>, isKnownHere: boolean, now: Instant) {
  const last = here || !isKnownHere ? (there ?? here) : null;
  return last && 'deletedAt' in last ? { ...last, deletedAt: here?.deletedAt ?? now } : null;
}

/** Works out a merge and writes nothing. A record that the backup does not name is left alone. */
export async function planMerge(
  snapshot: Snapshot,
  lineages: ReadonlyMap<Id, Lineage>,
  backup: BackupData,
  now: Instant,
): Promise<Step[]> {
  const orderAt = (id: Id) => compareLineages(backup.lineages.get(id) ?? [], lineages.get(id) ?? []);
  const kindHere = (id: Id) => KIND_NAMES.find((kind) => snapshot.find(kind, id));
  const has = { here: (id: Id) => Boolean(kindHere(id)), there: (id: Id) => Boolean(backup.kindOf(id)) };
  const survives = (id: Id) =>
    ['same', 'older'].includes(orderAt(id)) ? has.here(id) : stepFor(id).after !== null;

  const stepFor: (id: Id) => Step = memoizeByKey((id) => {
    const order = orderAt(id);
    const kind = kindHere(id) ?? backup.kindOf(id) ?? null;
    if (has.there(id) && backup.kindOf(id) !== kind)
      throw new Refusal(t`This backup cannot be merged: one id names two different things.`);
    let copies: Pair<StoredRecord | null> = {
      here: (kind && snapshot.find(kind, id)) ?? null,
      there: backup.read(id) ?? null,
    };
    const before = copies.here;
    const [ours, theirs] = [lineages.get(id) ?? [], backup.lineages.get(id)!];
    const marks = { here: marksBeyond(ours, theirs), there: marksBeyond(theirs, ours) };
    const hasChanged = mapPair(marks, isMarked);
    if (onBothSides(copies)) copies = withLinksMended(linksOf(kind!), copies, hasChanged, has, survives);
    const alive = mapPair(copies, isAlive);
    const lineage = unite(theirs, ours);
    const step = { id, kind, before, after: copies.here, lineage };
    const side = standingSide(order, alive);
    if (side === 'both') {
      const both = { kind: kind!, copies: copies as Pair<StoredRecord> };
      if (differencesOf(both).length === 0) return step;
      const conflict = conflictOf(both, hasChanged);
      const after = conflict.outcomes.here;
      return conflict.differences.length > 0
        ? { ...step, conflict }
        : { ...step, after, lineage: settledLineage(lineage, after) };
    }
    const after = side === 'here' || alive.there ? copies[side] : deleted(copies, lineages.has(id), now);
    if (alive.here === alive.there) return { ...step, after };
    const [kept, lacking] = alive.here ? [copies.here!, 'there' as const] : [copies.there!, 'here' as const];
    // A side that holds none of an order's items purged it with them. One that holds some removed it on purpose.
    const keptFor = kindNamed(kind!).keptFor?.(kept) ?? [];
    const isStillNeeded = after !== kept && !keptFor.some(has[lacking]) && keptFor.some(survives);
    if (order !== 'diverged' && !isStillNeeded) return { ...step, after };
    return { ...step, after: kept, isRescued: true, lineage: settledLineage(lineage, kept, marks[lacking]) };
  });

  /** What a purge took along without a revision: a link, or a record that was kept for others. */
  function mayHaveLost(id: Id): boolean {
    const kind = backup.kindOf(id);
    if (!kind) return false;
    const [here, there] = [snapshot.find(kind, id), backup.peek(id)!];
    const isLost = (link: Link) =>
      linkedIds(there, link)?.some((linked) => !here || !linkedIds(here, link).includes(linked));
    return (!here && 'keptFor' in kindNamed(kind)) || linksOf(kind).some(isLost);
  }

  const steps: Step[] = [];
  let seen = 0;
  for (const [id, theirs] of backup.lineages) {
    if (seen++ % RECORDS_PER_PAUSE === 0) await yieldIfDue();
    const order = compareLineages(theirs, lineages.get(id) ?? []);
    // Most of a backup is known here, and is never read.
    const isKnown = order === 'same' || order === 'older';
    if (isKnown && !mayHaveLost(id)) continue;
    const step = stepFor(id);
    if (!isKnown || step.after !== step.before) steps.push(step);
  }
  return steps;
}
