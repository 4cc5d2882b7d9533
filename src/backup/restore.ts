import { dequal } from 'dequal';
import {
  isAlive,
  KIND_NAMES,
  kindNamed,
  photoIdsIn,
  recordsIn,
  type KindedRecord,
} from '@/domain/collection';
import { instantAfter } from '@/domain/days';
import type { StoredRecord } from '@/domain/kinds';
import { batchesOf } from '@/domain/lists';
import { compareLineages, contentOf, marksOf, revisionOf, unite } from '@/domain/merge/lineage';
import { Refusal } from '@/domain/refusal';
import type { Id, Lineage, Photo } from '@/domain/types';
import { newRevision, writesOf, type Change } from '@/journal/change';
import { askingAgain, CHANGE_COUNT, PURGE_PAUSED_UNTIL, SYNCS_WITH, TAKEN_IN } from '@/journal/device-state';
import type { Journal } from '@/journal/journal';
import { report, yieldIfDue, type TaskControl } from '@/journal/progress';
import type { Edit, Snapshot } from '@/journal/snapshot';
import { writeUndoably } from '@/journal/stored-undo';
import type { Undo } from '@/journal/undo';
import type { StoredFile } from '@/platform/files/types';
import { readPhotoFiles } from './copy-photos';
import { openBackup, type Backup } from './format/open-backup';
import { logError } from '@/platform/log';

const DAYS_PURGE_PAUSES = 7;
const RECORDS_PER_PAUSE = 500;

/** A backup with every record checked. */
export interface Restorable {
  backup: Backup;
  records: KindedRecord[];
}

export async function checkBackup(backup: Backup, control: TaskControl = {}): Promise<Restorable> {
  const all = KIND_NAMES.flatMap((kind) => backup.ids[kind].map((id) => ({ kind, id })));
  const records: KindedRecord[] = [];
  for (const batch of batchesOf(all, RECORDS_PER_PAUSE)) {
    report(control, records.length / all.length);
    records.push(...batch.map(({ kind, id }) => ({ kind, record: backup.read(id)! })));
    await yieldIfDue();
  }
  return { backup, records };
}

/** Reads a whole backup back: every record, and every photo but those that it is known to lack. */
export async function isIntact(
  file: StoredFile,
  missingPhotos: number,
  control: TaskControl,
): Promise<boolean> {
  try {
    const { backup, records } = await checkBackup(await openBackup(file), control);
    const named = photoIdsIn(records);
    let unreadable = named.length;
    await readPhotoFiles(backup, named, { signal: control.signal }, (jpegs) => (unreadable -= jpegs.size));
    return unreadable <= missingPhotos;
  } catch (error) {
    if (control.signal?.aborted || !(error instanceof Refusal)) throw error;
    logError('checking a backup', error);
    return false;
  }
}

export interface RestorePreview extends Restorable {
  /** Of the journal that the losses were worked out for. */
  changeCount: number;
  /** Here, be it in "Recently deleted", and not in the backup. */
  removed: KindedRecord[];
  /** With changes that the backup does not have. */
  reverted: KindedRecord[];
}

export function previewRestore(journal: Journal, { backup, records }: Restorable): Promise<RestorePreview> {
  const theirs = new Map(records.map(({ record }) => [record.id, record]));
  return journal.withLock(async (snapshot) => {
    const lineages = await journal.lineages();
    const ours = recordsIn(snapshot);
    // Coming back from "Recently deleted" is no loss.
    const asAlive = (record: StoredRecord) => contentOf({ ...record, deletedAt: null });
    const goesBack = ({ record }: KindedRecord) =>
      theirs.has(record.id) &&
      ['older', 'diverged'].includes(
        compareLineages(backup.lineages.get(record.id)!, lineages.get(record.id)!),
      ) &&
      (isAlive(record) ? contentOf : asAlive)(theirs.get(record.id)!) !== asAlive(record);
    return {
      backup,
      records,
      changeCount: snapshot.device(CHANGE_COUNT),
      removed: ours.filter(({ record }) => !theirs.has(record.id)),
      reverted: ours.filter(goesBack),
    };
  });
}

/** Where a record goes back, the result descends from both, so that other devices take it. */
function restoredLineage(theirs: Lineage, ours: Lineage, revision: () => string | null): Lineage {
  const order = compareLineages(theirs, ours);
  if (order === 'newer' || order === 'same') return theirs;
  const added = revision();
  return unite(ours, added ? [...theirs, added] : theirs);
}

function planRestore(
  snapshot: Snapshot,
  ours: ReadonlyMap<Id, Lineage>,
  { backup, records }: Restorable,
): Change {
  const revision = newRevision();
  const lineages = new Map<Id, Lineage | null>();
  const edits: Omit<Edit, 'before'>[] = [];
  for (const [id, removal] of backup.lineages)
    if (!backup.kindOf(id)) lineages.set(id, unite(ours.get(id) ?? [], removal));
  for (const {
    kind,
    record: { id },
  } of recordsIn(snapshot)) {
    if (backup.kindOf(id) === kind) continue;
    edits.push({ kind, id, after: null });
    // What the backup lacks goes with no new revision, so other devices keep theirs.
    lineages.set(id, backup.lineages.get(id) ?? null);
  }
  for (const { kind, record } of records) {
    const { id } = record;
    const own = snapshot.find(kind, id);
    const lineage = restoredLineage(backup.lineages.get(id)!, ours.get(id) ?? [], () =>
      own && contentOf(own) === contentOf(record)
        ? null
        : revisionOf(revision, marksOf(kindNamed(kind), own ?? null, record)),
    );
    const isChanged = !dequal(own, record);
    if (isChanged) edits.push({ kind, id, after: record });
    if (isChanged || !dequal(lineage, ours.get(id))) lineages.set(id, lineage);
  }
  return { ...writesOf(edits), lineages };
}

/** Replaces the journal in one transaction. `photos` are the rows that `copyPhotos` gave. */
export function restore(journal: Journal, restorable: Restorable, photos: Photo[]): Promise<Undo> {
  const { record, settings } = restorable.backup;
  const pausedUntil = instantAfter(journal.now(), DAYS_PURGE_PAUSES);
  return writeUndoably(journal, { kind: 'restore', deviceName: record.deviceName }, (snapshot, lineages) => ({
    ...planRestore(snapshot, lineages, restorable),
    photos,
    settings,
    device: {
      ...PURGE_PAUSED_UNTIL.set(pausedUntil),
      ...askingAgain(snapshot.device(SYNCS_WITH)),
      ...TAKEN_IN.set({ [record.deviceId]: record.changeCount }),
    },
  }));
}
