import { t } from '@lingui/core/macro';
import { isAlive, KIND_NAMES, linkedIds, linksOf, type Link } from '@/domain/collection';
import type { KindName, StoredRecord } from '@/domain/kinds';
import { compareLineages, unite } from '@/domain/lineage';
import { onePerName } from '@/domain/memoize';
import { mapPair, onBothSides, type Pair } from '@/domain/merge/difference';
import { Refusal } from '@/domain/refusal';
import type { Id, Instant, Lineage } from '@/domain/types';
import type { Snapshot } from '@/journal/snapshot';
import type { BackupData } from '../format/read-data';
import { differencesOf, type Conflict } from './conflict';
import { standingSide, withLinksMended } from './rule';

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

/** A deletion starts its 30 days on arrival, even if it was purged there. What was purged here stays so. */
function deleted({ here, there }: Pair<StoredRecord | null>, isKnownHere: boolean, now: Instant) {
  const last = here || !isKnownHere ? (there ?? here) : null;
  return last && 'deletedAt' in last ? { ...last, deletedAt: here?.deletedAt ?? now } : null;
}

/** Works out a merge and writes nothing. A record that the backup does not name is left alone. */
export function planMerge(
  snapshot: Snapshot,
  lineages: ReadonlyMap<Id, Lineage>,
  backup: BackupData,
  now: Instant,
): MergePlan {
  const orderAt = (id: Id) => compareLineages(backup.lineages.get(id) ?? [], lineages.get(id) ?? []);
  const kindHere = (id: Id) => KIND_NAMES.find((kind) => snapshot.find(kind, id));
  const has = { here: (id: Id) => Boolean(kindHere(id)), there: (id: Id) => Boolean(backup.kindOf(id)) };
  const survives = (id: Id) =>
    ['same', 'older'].includes(orderAt(id)) ? has.here(id) : stepFor(id).after !== null;

  const stepFor: (id: Id) => Step = onePerName((id) => {
    const order = orderAt(id);
    const kind = kindHere(id) ?? backup.kindOf(id) ?? null;
    if (has.there(id) && backup.kindOf(id) !== kind)
      throw new Refusal(t`This backup cannot be merged: one id names two different things.`);
    let copies: Pair<StoredRecord | null> = {
      here: (kind && snapshot.find(kind, id)) ?? null,
      there: backup.read(id) ?? null,
    };
    const before = copies.here;
    if (onBothSides(copies)) copies = withLinksMended(linksOf(kind!), copies, order, has, survives);
    const alive = mapPair(copies, isAlive);
    const lineage = unite(backup.lineages.get(id)!, lineages.get(id) ?? []);
    const step = {
      id,
      kind,
      before,
      lineage,
      isRevision: order === 'diverged' && alive.here !== alive.there,
    };
    const side = standingSide(order, alive);
    if (side === 'there')
      return { ...step, after: alive.there ? copies.there : deleted(copies, lineages.has(id), now) };
    const both = side === 'both' && onBothSides(copies) && { kind: kind!, copies };
    const differences = both ? differencesOf(both) : [];
    return both && differences.length > 0
      ? { ...step, after: copies.here, isRevision: true, conflict: { ...both, differences } }
      : { ...step, after: copies.here };
  });

  function linksAt(id: Id): Pair<Id[]> {
    const kind = kindHere(id) ?? backup.kindOf(id);
    const idsIn = (row: object | undefined) => (link: Link) => (row ? (linkedIds(row, link) ?? []) : []);
    const rows: Pair<object | undefined> = { here: kind && snapshot.find(kind, id), there: backup.peek(id) };
    return mapPair(rows, (row) => (kind ? linksOf(kind).flatMap(idsIn(row)) : []));
  }

  const steps: Step[] = [];
  let backupHoldsAll = [...lineages.keys()].every((id) => backup.lineages.has(id));
  for (const id of backup.lineages.keys()) {
    const order = orderAt(id);
    const links = linksAt(id);
    const hasMoreLinks =
      order === 'same' && links.here.some((link) => !links.there.includes(link) && survives(link));
    if (order === 'older' || order === 'diverged' || hasMoreLinks) backupHoldsAll = false;
    // Most of a backup is known here, and is never read.
    const isKnown = order === 'same' || order === 'older';
    if (isKnown && links.there.every((link) => links.here.includes(link))) continue;
    const step = stepFor(id);
    if (!isKnown || step.after !== step.before) steps.push(step);
  }
  return { steps, backupHoldsAll };
}
