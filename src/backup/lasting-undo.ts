import { t } from '@lingui/core/macro';
import { DAY_MS } from '@/domain/days';
import { photoIdsOf } from '@/domain/records';
import { Refusal } from '@/domain/refusal';
import type { Settings } from '@/domain/settings';
import type { Character, Id, Instant, Item, Lineage } from '@/domain/types';
import { settle, type Change } from '@/journal/change';
import { deviceValue, type DeviceValue } from '@/journal/device-state';
import type { Journal } from '@/journal/journal';
import type { Snapshot } from '@/journal/snapshot';
import type { Undo } from '@/journal/undo';
import { newId } from '@/platform/new-id';
import { readKeepsake } from '@/storage/keepsakes';
import { readLineages } from '@/storage/lineages';
import { descentOf } from './lineage';
import { TAKEN_IN } from './merge/news';

export const DAYS_TO_UNDO = 30;

export interface Undoable {
  key: string;
  kind: 'restore' | 'merge';
  deviceName: string;
  at: Instant;
  expiresAt: Instant;
}

const UNDOABLES: DeviceValue<Undoable[]> = deviceValue('undoables', []);

/** The restores and merges that can still be undone, the latest first. */
export const undoablesOf = (snapshot: Snapshot, now: Date): Undoable[] =>
  snapshot.device(UNDOABLES).filter(({ expiresAt }) => expiresAt > now.toISOString());

interface Earlier {
  items: [Id, Item | null][];
  characters: [Id, Character | null][];
  lineages: [id: Id, before: Lineage | null, after: Lineage | null][];
  settings: Partial<Settings>;
}

/** A change that names the lineage of every record that it writes. */
export interface LineageChange extends Change {
  lineages: NonNullable<Change['lineages']>;
}

export type LineagePlan = (
  snapshot: Snapshot,
  lineages: ReadonlyMap<Id, Lineage>,
) => LineageChange | Promise<LineageChange>;

function earlierOf(snapshot: Snapshot, lineages: ReadonlyMap<Id, Lineage>, change: LineageChange): Earlier {
  const { items, characters, settings } = settle(snapshot, change);
  const touched = new Set([...items.keys(), ...characters.keys(), ...change.lineages.keys()]);
  const before = (id: Id) => lineages.get(id) ?? null;
  return {
    items: [...items.keys()].map((id) => [id, snapshot.item(id) ?? null]),
    characters: [...characters.keys()].map((id) => [id, snapshot.character(id) ?? null]),
    lineages: [...touched].map((id) => [
      id,
      before(id),
      change.lineages.has(id) ? change.lineages.get(id)! : before(id),
    ]),
    settings: Object.fromEntries(
      Object.keys(settings).map((key) => [key, snapshot.settings[key as keyof Settings]]),
    ),
  };
}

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
    const lineages = await readLineages(journal.database);
    const change = await plan(snapshot, lineages);
    const value = earlierOf(snapshot, lineages, change);
    const photoIds = [...value.items, ...value.characters].flatMap(([, record]) =>
      record ? photoIdsOf(record) : [],
    );
    const expiresAt = new Date(now.getTime() + DAYS_TO_UNDO * DAY_MS).toISOString();
    const undoable = { ...origin, key, at: now.toISOString(), expiresAt };
    return {
      ...change,
      device: { ...change.device, ...UNDOABLES.set([undoable, ...undoablesOf(snapshot, now)]) },
      keepsakes: { [key]: { value, photoIds, expiresAt } },
    };
  }, onProgress);
  return async () => void (await undoLasting(journal, key));
}

/** Puts the earlier records and lineages back. Those edited since stay as they are; it answers how many. */
export async function undoLasting(journal: Journal, key: string): Promise<number> {
  const edited = new Set<Id>();
  await journal.write(async (snapshot) => {
    const earlier = await readKeepsake<Earlier>(journal.database, key);
    if (!earlier) throw new Refusal(t`This can no longer be undone.`);
    const lineages = await readLineages(journal.database);
    for (const [id, , after] of earlier.lineages)
      if (descentOf(lineages.get(id) ?? [], after ?? []) !== 'same') edited.add(id);
    const untouched = <Entry extends [Id, ...unknown[]]>(entries: Entry[]) =>
      entries.filter(([id]) => !edited.has(id));
    return {
      items: new Map(untouched(earlier.items)),
      characters: new Map(untouched(earlier.characters)),
      lineages: new Map(untouched(earlier.lineages).map(([id, before]) => [id, before])),
      settings: earlier.settings,
      device: {
        // Merges can be undone in any order, so every other device's backup is news again.
        ...TAKEN_IN.set({}),
        ...UNDOABLES.set(snapshot.device(UNDOABLES).filter((undoable) => undoable.key !== key)),
      },
      keepsakes: { [key]: null },
    };
  });
  return edited.size;
}
