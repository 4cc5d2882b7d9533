// The recovery folder holds, for each time that the database was damaged, what was left of it (`<id>.db`) and
// a list of the photos of that moment (`<id>.photos`). They are kept until the collector removes them.
import type { Id } from '@/domain/types';
import { moveDatabaseAside } from '@/platform/database';
import { RECOVERY_FOLDER } from '@/platform/database-types';
import { openOwnFolder } from '@/platform/files/folder';
import { readText, type Folder, type StoredFile } from '@/platform/files/types';
import { newId } from '@/platform/new-id';
import type { PhotoStore } from '@/platform/photos/store';
import { CHANGE_COUNT, deviceValue, type DeviceValue } from '../device-state';
import type { Journal } from '../journal';
import type { Snapshot } from '../snapshot';

export interface Damage {
  /** The photo lists that the journal knows of. */
  lists: string[];
  /** Otherwise the journal started empty. */
  wasRepaired: boolean;
  isAcknowledged: boolean;
}

export const DAMAGE: DeviceValue<Damage | null> = deviceValue('damage', null);

/** An empty file in the recovery folder, which says that there has been a journal here. */
export const JOURNAL_MARKER = 'journal-was-here.json';

const photoListsIn = (names: string[]) => names.filter((name) => name.endsWith('.photos'));

export async function setDatabaseAside(folder: Folder, photos: PhotoStore): Promise<void> {
  const id = newId();
  // The list first: if the app ends in between, the damage is found again.
  await folder.write(`${id}.photos`, (await photos.list()).join('\n'));
  await moveDatabaseAside(`${id}.db`);
}

/** The photos that a damaged database may name. */
export async function readKeptPhotoIds(folder: Folder, names: string[]): Promise<Id[]> {
  const lists = await Promise.all(photoListsIn(names).map(async (name) => readText(await folder.open(name))));
  return lists.flatMap((list) => list.split('\n'));
}

export async function noteDamage(journal: Journal, names: string[]): Promise<void> {
  const { device } = journal.snapshot;
  const lists = photoListsIn(names);
  if (lists.every((list) => device(DAMAGE)?.lists.includes(list))) return;
  const damage = { lists, wasRepaired: device(CHANGE_COUNT) > 0, isAcknowledged: false };
  await journal.write({ device: DAMAGE.set(damage) });
}

/** Restoring a backup, or adding to the new journal, counts as having heard. */
export function isDamageUntold({ device }: Snapshot): boolean {
  const damage = device(DAMAGE);
  return damage !== null && !damage.isAcknowledged && (damage.wasRepaired || device(CHANGE_COUNT) === 0);
}

export async function readDamagedDatabases(): Promise<StoredFile[]> {
  const folder = await openOwnFolder(RECOVERY_FOLDER);
  const names = (await folder.list()).filter((name) => name.endsWith('.db'));
  return Promise.all(names.map((name) => folder.open(name)));
}

/** The photos that nothing else uses go at the next launch. */
export async function removeDamagedDatabases(journal: Journal): Promise<void> {
  const folder = await openOwnFolder(RECOVERY_FOLDER);
  for (const name of await folder.list()) if (name !== JOURNAL_MARKER) await folder.remove(name);
  await journal.write({ device: DAMAGE.set(null) });
}
