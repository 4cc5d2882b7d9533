import { dequal } from 'dequal';
import { KIND_NAMES, kindNamed, linkedIds, linksOf, type KindedRecord } from '@/domain/collection';
import type { KindName, Records, StoredRecord } from '@/domain/kinds';
import { marksOf, revisionOf } from '@/domain/merge/lineage';
import type { Settings } from '@/domain/settings';
import type { Id, Lineage, Photo } from '@/domain/types';
import { newId } from '@/platform/new-id';
import type { Writes } from '@/storage/records';
import type { Stash } from '@/storage/stash';
import { CHANGE_COUNT } from './device-state';
import type { Delta, Edit, Snapshot } from './snapshot';

export type RecordWrites = { [Name in KindName]?: Writes<Records[Name]> };

/** What one write does, all of it or none. Records are stored exactly as given. */
export interface Change extends RecordWrites {
  /** A record named here gets this lineage. Any other that is written gets a new revision. */
  lineages?: Writes<Lineage>;
  photos?: readonly Photo[];
  settings?: Partial<Settings>;
  device?: Record<string, unknown>;
  /** An undo is made from what the change turns out to do. */
  stash?: Stash | ((delta: Consequences) => Stash);
}

/** 64 random bits: the parts of a UUID that hold its version and variant are left out. */
export function newRevision(): string {
  const uuid = newId();
  return uuid.slice(0, 8) + uuid.slice(-8);
}

export const byId = <Value extends { id: Id }>(records: readonly Value[]): Map<Id, Value | null> =>
  new Map(records.map((record) => [record.id, record]));

export const removing = (ids: readonly Id[]): Map<Id, null> => new Map(ids.map((id) => [id, null]));

export function writesOf(edits: readonly Omit<Edit, 'before'>[]): RecordWrites {
  const writes: Partial<Record<KindName, Map<Id, StoredRecord | null>>> = {};
  for (const { kind, id, after } of edits) (writes[kind] ??= new Map()).set(id, after);
  return writes as RecordWrites;
}

const existsAfter = (snapshot: Snapshot, change: RecordWrites, kind: KindName, id: Id) =>
  Boolean(change[kind]?.has(id) ? change[kind].get(id) : snapshot.find(kind, id));

/** The edits of one kind, with those that it takes to leave no link to a record that is gone. */
function editsOf(snapshot: Snapshot, change: RecordWrites, kind: KindName): Edit[] {
  const writes = new Map<Id, StoredRecord | null>(change[kind] ?? []);
  for (const link of linksOf(kind)) {
    const targets: Writes<StoredRecord> = change[link.target] ?? new Map();
    const exists = (id: Id) => existsAfter(snapshot, change, link.target, id);
    const losesTarget = [...targets.values()].includes(null);
    const bystanders = losesTarget ? snapshot[kind].filter(({ id }) => !writes.has(id)) : [];
    for (const record of [...writes.values(), ...bystanders]) {
      if (record && !linkedIds(record, link).every(exists))
        writes.set(record.id, { ...record, [link.key]: linkedIds(record, link).filter(exists) });
    }
  }
  return Array.from(writes, ([id, after]) => ({ kind, id, before: snapshot.find(kind, id) ?? null, after }));
}

/** Whether a change leaves none of the records that this one is kept for. */
export function isLeftOver(
  snapshot: Snapshot,
  change: RecordWrites,
  { kind, record }: KindedRecord,
): boolean {
  const remains = (id: Id) => KIND_NAMES.some((name) => existsAfter(snapshot, change, name, id));
  return kindNamed(kind).keptFor?.(record).some(remains) === false;
}

export interface Consequences extends Delta {
  /** The edits that were asked for and can be undone: not a purge, nor a link that was lost. */
  revised: Edit[];
  /** The new revision that the change gives each record. */
  revisions: Map<Id, string>;
}

export function deltaOf(snapshot: Snapshot, change: Change): Consequences {
  const { lineages, settings = {} } = change;
  const edits = KIND_NAMES.flatMap((kind) => editsOf(snapshot, change, kind));
  // Neither a lost link nor a purge makes a revision: the deletion behind it already did.
  const isPurge = ({ kind, before: record, after }: Edit) =>
    !after && record && (record.deletedAt || isLeftOver(snapshot, change, { kind, record }));
  const revised = edits.filter((edit) => change[edit.kind]?.has(edit.id) && !isPurge(edit));
  const revision = newRevision();
  const revisions = new Map<Id, string>();
  for (const { kind, id, before, after } of revised)
    if (!lineages?.has(id)) revisions.set(id, revisionOf(revision, marksOf(kindNamed(kind), before, after)));
  const count = snapshot.device(CHANGE_COUNT);
  const changesSettings = count > 0 && !dequal({ ...snapshot.settings, ...settings }, snapshot.settings);
  const counts = revised.length > 0 || Boolean(lineages?.size) || changesSettings;
  return {
    edits,
    settings,
    revised,
    revisions,
    device: { ...(counts && CHANGE_COUNT.set(count + 1)), ...change.device },
  };
}
