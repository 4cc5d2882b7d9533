import { dequal } from 'dequal';
import { DAY_MS } from '@/domain/days';
import type { Character, Id, Item, Lineage, Photo } from '@/domain/types';
import { newRevision } from '@/journal/change';
import { PURGE_PAUSED_UNTIL } from '@/journal/device-state';
import type { Journal } from '@/journal/journal';
import type { Snapshot } from '@/journal/snapshot';
import type { Undo } from '@/journal/undo';
import { breathe } from '@/platform/breathe';
import { readLineages } from '@/storage/lineages';
import type { Backup } from './format/open-backup';
import { writeUndoably } from './lasting-undo';
import { contentOf, descentOf, unite } from './lineage';
import { countOf, TAKEN_IN } from './merge/news';
import { batchesOf, report, type Watch } from './progress';

const DAYS_PURGE_PAUSES = 7;
const ITEMS_PER_BREATH = 500;

type Entry = Item | Character;

/** A backup with every record checked. */
export interface Restorable {
  backup: Backup;
  items: Item[];
  characters: Character[];
}

export async function checkBackup(backup: Backup, watch: Watch = {}): Promise<Restorable> {
  const items: Item[] = [];
  for (const ids of batchesOf(backup.itemIds, ITEMS_PER_BREATH)) {
    report(watch, items.length / backup.itemIds.length);
    items.push(...ids.map((id) => backup.item(id)!));
    await breathe();
  }
  return { backup, items, characters: backup.characterIds.map((id) => backup.character(id)!) };
}

export interface Losses {
  /** Here, and not in the backup. */
  removed: Entry[];
  /** With changes that the backup does not have. */
  reverted: Entry[];
}

export function lossesOf(journal: Journal, { backup, items, characters }: Restorable): Promise<Losses> {
  const theirs = new Map([...items, ...characters].map((record) => [record.id, record]));
  return journal.inTurn(async (snapshot) => {
    const lineages = await readLineages(journal.database);
    const live = [...snapshot.items.filter((item) => !item.deletedAt), ...snapshot.characters];
    const goesBack = (record: Entry) =>
      ['older', 'diverged'].includes(descentOf(backup.lineages.get(record.id)!, lineages.get(record.id)!)) &&
      contentOf(record) !== contentOf(theirs.get(record.id)!);
    return {
      removed: live.filter((record) => !theirs.has(record.id)),
      reverted: live.filter((record) => theirs.has(record.id) && goesBack(record)),
    };
  });
}

/** Where a record goes back, the result descends from both, so that other devices take it. */
function restoredLineage(
  theirs: Lineage,
  ours: Lineage,
  isSameContent: () => boolean,
  revision: string,
): Lineage {
  const descent = descentOf(theirs, ours);
  if (descent === 'newer' || descent === 'same') return theirs;
  return unite(ours, isSameContent() ? theirs : [...theirs, revision]);
}

function planRestore(
  snapshot: Snapshot,
  ours: ReadonlyMap<Id, Lineage>,
  { backup, items, characters }: Restorable,
) {
  const revision = newRevision();
  const lineages = new Map<Id, Lineage | null>();

  function replace<Value extends Entry>(
    present: readonly Value[],
    find: (id: Id) => Value | undefined,
    restored: Value[],
  ) {
    const writes = new Map<Id, Value | null>(present.map(({ id }) => [id, null]));
    // What the backup lacks goes with no new revision, so other devices keep theirs.
    for (const { id } of present) lineages.set(id, backup.lineages.get(id) ?? null);
    for (const record of restored) {
      const { id } = record;
      const own = find(id);
      const isSameContent = () => own !== undefined && contentOf(own) === contentOf(record);
      const lineage = restoredLineage(backup.lineages.get(id)!, ours.get(id) ?? [], isSameContent, revision);
      if (dequal(own, record)) writes.delete(id);
      else writes.set(id, record);
      if (writes.has(id) || !dequal(lineage, ours.get(id))) lineages.set(id, lineage);
      else lineages.delete(id);
    }
    return writes;
  }

  const change = {
    items: replace(snapshot.items, snapshot.item, items),
    characters: replace(snapshot.characters, snapshot.character, characters),
    lineages,
  };
  for (const [id, removal] of backup.lineages) {
    const isGoneOnBothSides = !lineages.has(id) && !snapshot.item(id) && !snapshot.character(id);
    if (isGoneOnBothSides) lineages.set(id, unite(ours.get(id) ?? [], removal));
  }
  return change;
}

/** Replaces the journal in one transaction. `photos` are the rows that `copyPhotos` gave. */
export function restore(
  journal: Journal,
  restorable: Restorable,
  photos: Photo[],
  onProgress?: (fraction: number) => void,
): Promise<Undo> {
  const { record, settings } = restorable.backup;
  const pausedUntil = new Date(journal.now().getTime() + DAYS_PURGE_PAUSES * DAY_MS).toISOString();
  return writeUndoably(
    journal,
    { kind: 'restore', deviceName: record.deviceName },
    (snapshot, lineages) => ({
      ...planRestore(snapshot, lineages, restorable),
      photos,
      settings,
      device: { ...PURGE_PAUSED_UNTIL.set(pausedUntil), ...TAKEN_IN.set(countOf(record)) },
    }),
    onProgress,
  );
}
