// The undo of a restore, a merge or an import, which is kept on disk for 30 days.
import { t } from '@lingui/core/macro';
import { dequal } from 'dequal';
import { KIND_NAMES, kindNamed, mapKinds, photoIdsIn } from '@/domain/collection';
import { DAY_MS } from '@/domain/days';
import type { KindName } from '@/domain/kinds';
import { compareLineages } from '@/domain/lineage';
import { Refusal } from '@/domain/refusal';
import type { Settings } from '@/domain/settings';
import type { Id, Instant, Lineage } from '@/domain/types';
import { upgraded } from '@/domain/upgrades';
import { newId } from '@/platform/new-id';
import { readLineages } from '@/storage/lineages';
import { readStashed } from '@/storage/stash';
import { deltaOf, newRevision, writesOf, type Change } from './change';
import { deviceValue, TAKEN_IN, type DeviceValue } from './device-state';
import type { Journal } from './journal';
import type { Edit, Snapshot } from './snapshot';
import { withoutEdit, type Undo } from './undo';

export const DAYS_TO_UNDO = 30;

export interface Undoable {
  key: string;
  kind: 'restore' | 'merge' | 'import';
  /** Of an import, the file's name. */
  deviceName: string;
  at: Instant;
  expiresAt: Instant;
}

const UNDOABLES: DeviceValue<Undoable[]> = deviceValue('undoables', []);

/** The writes that can still be undone, the latest first. */
export const undoablesOf = (snapshot: Snapshot, now: Date): Undoable[] =>
  snapshot.device(UNDOABLES).filter(({ expiresAt }) => expiresAt > now.toISOString());

/** Without `after`, which version 1 did not store and a new record does not need, a record is undone only whole. */
type StoredEdit = [id: Id, before: object | null, after?: object | null];

interface StoredUndo extends Partial<Record<KindName, StoredEdit[]>> {
  lineages: [id: Id, before: Lineage | null, after: Lineage | null][];
  settings: Partial<Settings>;
}

export type LineagePlan = (
  snapshot: Snapshot,
  lineages: ReadonlyMap<Id, Lineage>,
) => Change | Promise<Change>;

/** One write that can be undone for 30 days, photos included, also after a restart. */
export async function writeUndoably(
  journal: Journal,
  origin: Pick<Undoable, 'kind' | 'deviceName'>,
  plan: LineagePlan,
  onProgress?: (fraction: number) => void,
): Promise<Undo> {
  const key = `undo ${newId()}`;
  await journal.write(async (snapshot) => {
    const now = journal.now();
    const known = await readLineages(journal.database);
    const change = await plan(snapshot, known);
    const { edits, settings, revisedIds } = deltaOf(snapshot, change);
    const revision = newRevision();
    const lineages = new Map(change.lineages);
    for (const id of revisedIds) lineages.set(id, [...(known.get(id) ?? []), revision]);
    const value: StoredUndo = {
      ...mapKinds((name) =>
        edits
          .filter(({ kind }) => kind === name)
          .map(({ id, before, after }): StoredEdit => (before ? [id, before, after] : [id, null])),
      ),
      lineages: [...new Set([...edits.map(({ id }) => id), ...lineages.keys()])].map((id) => {
        const before = known.get(id) ?? null;
        return [id, before, lineages.has(id) ? lineages.get(id)! : before];
      }),
      settings: Object.fromEntries(
        Object.keys(settings).map((name) => [name, snapshot.settings[name as keyof Settings]]),
      ),
    };
    const photoIds = photoIdsIn(
      edits.flatMap(({ kind, before }) => (before ? { kind, record: before } : [])),
    );
    const expiresAt = new Date(now.getTime() + DAYS_TO_UNDO * DAY_MS).toISOString();
    const undoable = { ...origin, key, at: now.toISOString(), expiresAt };
    return {
      ...change,
      lineages,
      device: { ...change.device, ...UNDOABLES.set([undoable, ...undoablesOf(snapshot, now)]) },
      stash: { [key]: { value, photoIds, expiresAt } },
    };
  }, onProgress);
  return async () => void (await undoStored(journal, key));
}

/** Puts the earlier records and lineages back. What was edited since stays; it answers in how many records. */
export async function undoStored(journal: Journal, key: string): Promise<number> {
  const edited = new Set<Id>();
  await journal.write(async (snapshot) => {
    const stashed = await readStashed<StoredUndo>(journal.database, key);
    if (!stashed) throw new Refusal(t`This can no longer be undone.`);
    const { value: undo, version } = stashed;
    const known = await readLineages(journal.database);
    const earlier = new Map(undo.lineages.map(([id, before]) => [id, before]));
    const lineages = new Map<Id, Lineage | null>();
    for (const [id, before, after] of undo.lineages) {
      if (compareLineages(known.get(id) ?? [], after ?? []) === 'same') lineages.set(id, before);
      else edited.add(id);
    }
    const edits: Omit<Edit, 'before'>[] = [];
    for (const kind of KIND_NAMES) {
      const read = (stored: object | null) => stored && upgraded(kindNamed(kind), stored, version);
      for (const [id, before, after] of undo[kind] ?? []) {
        if (!edited.has(id)) edits.push({ kind, id, after: read(before) });
        else if (after) {
          const { record } = withoutEdit(snapshot, { kind, id, before: read(before), after: read(after) });
          if (dequal(record, snapshot.find(kind, id) ?? null)) continue;
          edits.push({ kind, id, after: record });
          lineages.set(id, [...(earlier.get(id) ?? []), newRevision()]);
        }
      }
    }
    return {
      ...writesOf(edits),
      lineages,
      settings: undo.settings,
      device: {
        // Merges can be undone in any order, so every other device's backup is to be merged again.
        ...TAKEN_IN.set({}),
        ...UNDOABLES.set(snapshot.device(UNDOABLES).filter((undoable) => undoable.key !== key)),
      },
      stash: { [key]: null },
    };
  });
  return edited.size;
}
