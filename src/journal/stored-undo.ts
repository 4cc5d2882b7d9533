// The undo of a restore, a merge or an import, which is kept on disk for 30 days.
import { t } from '@lingui/core/macro';
import { dequal } from 'dequal';
import { isAlive, KIND_NAMES, kindNamed } from '@/domain/collection';
import { instantAfter } from '@/domain/days';
import type { KindName } from '@/domain/kinds';
import { compareLineages, marksOf, revisionOf } from '@/domain/merge/lineage';
import { Refusal } from '@/domain/refusal';
import type { Settings } from '@/domain/settings';
import type { Id, Instant, Lineage } from '@/domain/types';
import { upgraded } from '@/domain/upgrades';
import { newId } from '@/platform/new-id';
import { readStashed } from '@/storage/stash';
import { newRevision, writesOf, type Change, type Consequences } from './change';
import { askingAgain, deviceValue, SYNCS_WITH, type DeviceValue } from './device-state';
import type { Journal } from './journal';
import { photosOn } from './photo-keeper';
import type { Edit, Snapshot } from './snapshot';
import { lastTrustedTime } from './trusted-time';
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
  /** Version 1 did not store it. */
  settingsAfter?: Partial<Settings>;
}

function undoOf(
  snapshot: Snapshot,
  known: ReadonlyMap<Id, Lineage>,
  { lineages: given = new Map() }: Change,
  { edits, settings, revisions }: Consequences,
): StoredUndo {
  const earlier = Object.keys(settings).map((name) => [name, snapshot.settings[name as keyof Settings]]);
  const undo: StoredUndo = { lineages: [], settings: Object.fromEntries(earlier), settingsAfter: settings };
  for (const { kind, id, before, after } of edits) {
    (undo[kind] ??= []).push(before ? [id, before, after] : [id, null]);
    const [lineage = null, revision] = [known.get(id), revisions.get(id)];
    if (!given.has(id))
      undo.lineages.push([id, lineage, revision ? [...(lineage ?? []), revision] : lineage]);
  }
  given.forEach((after, id) => undo.lineages.push([id, known.get(id) ?? null, after]));
  return undo;
}

type LineagePlan = (snapshot: Snapshot, lineages: ReadonlyMap<Id, Lineage>) => Change | Promise<Change>;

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
    const known = await journal.lineages();
    const change = await plan(snapshot, known);
    const expiresAt = instantAfter(now, DAYS_TO_UNDO);
    const undoable = { ...origin, key, at: now.toISOString(), expiresAt };
    return {
      ...change,
      device: {
        ...change.device,
        ...UNDOABLES.set([undoable, ...undoablesOf(snapshot, lastTrustedTime(snapshot))]),
      },
      stash: (delta) => ({
        [key]: {
          value: undoOf(snapshot, known, change, delta),
          photoIds: photosOn(delta.edits, 'before'),
          expiresAt,
        },
      }),
    };
  }, onProgress);
  return async () => void (await undoStored(journal, key));
}

/** Begins the id of a revision that put a record back exactly as its lineage had it. */
const PUT_BACK = 'undo';

const isUnedited = (now: Lineage, then: Lineage) => {
  const edits = (lineage: Lineage) => lineage.filter((revision) => !revision.startsWith(PUT_BACK));
  return compareLineages(edits(now), edits(then)) === 'same';
};

/**
 * Undoing a merge or a restore is a new edit on the earlier lineage: where the undone result has reached another
 * device, the two meet as a conflict. Undoing an import is an edit like any other, which other devices take.
 */
async function planUndo(journal: Journal, snapshot: Snapshot, key: string) {
  const stashed = await readStashed<StoredUndo>(journal.database, key);
  if (!stashed) throw new Refusal(t`This can no longer be undone.`);
  const { value: undo, version } = stashed;
  const known = await journal.lineages();
  const earlier = new Map(undo.lineages.map(([id, before]) => [id, before]));
  const travels = new Set(undo.lineages.flatMap(([id, before, after]) => (before && after ? id : [])));
  const edited = new Set(
    undo.lineages.flatMap(([id, , after]) => (isUnedited(known.get(id) ?? [], after ?? []) ? [] : id)),
  );
  const lineages = new Map([...earlier].filter(([id]) => !edited.has(id)));
  const edits: Omit<Edit, 'before'>[] = [];
  const revision = newRevision();
  for (const kind of KIND_NAMES) {
    const shape = kindNamed(kind);
    const read = (stored: object | null) => stored && upgraded(shape, stored, version);
    for (const [id, stored, after] of undo[kind] ?? []) {
      const [before, latest] = [read(stored), snapshot.find(kind, id) ?? null];
      const undone = marksOf(shape, latest, before);
      if (!edited.has(id)) {
        edits.push({ kind, id, after: before });
        if (travels.has(id)) lineages.set(id, [...earlier.get(id)!, revisionOf(PUT_BACK + revision, undone)]);
      } else if (after) {
        const { record } = withoutEdit(snapshot, { kind, id, before, after: read(after) });
        // Deleting it again would take the later edit along.
        if (dequal(record, latest) || (isAlive(latest) && !isAlive(record))) continue;
        edits.push({ kind, id, after: record });
        lineages.set(id, [
          ...(earlier.get(id) ?? []),
          revisionOf(revision, undone, marksOf(shape, before, record)),
        ]);
      }
    }
  }
  const settings = Object.entries(undo.settings).filter(([name]) => {
    const setting = name as keyof Settings;
    return !undo.settingsAfter || dequal(undo.settingsAfter[setting], snapshot.settings[setting]);
  });
  return { edits, lineages, settings: Object.fromEntries(settings), editedSince: edited.size };
}

/** How many records an undo would take out of the journal. */
export function countRemovedByUndo(journal: Journal, key: string): Promise<number> {
  return journal.withLock(async (snapshot) => {
    const { edits } = await planUndo(journal, snapshot, key);
    return edits.filter(({ kind, id, after }) => !after && snapshot.find(kind, id)).length;
  });
}

/** Puts the earlier records and settings back. What was edited since stays; it answers in how many records. */
export async function undoStored(journal: Journal, key: string): Promise<number> {
  let kept = 0;
  await journal.write(async (snapshot) => {
    const { edits, lineages, settings, editedSince } = await planUndo(journal, snapshot, key);
    kept = editedSince;
    const undoables = snapshot.device(UNDOABLES);
    const device = UNDOABLES.set(undoables.filter((undoable) => undoable.key !== key));
    const change = { ...writesOf(edits), settings, device, stash: { [key]: null } };
    if (undoables.find((undoable) => undoable.key === key)?.kind === 'import') return change;
    return { ...change, lineages, device: { ...device, ...askingAgain(snapshot.device(SYNCS_WITH)) } };
  });
  return kept;
}
