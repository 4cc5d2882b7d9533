import { sql } from 'kysely';
import { CHARACTER_FIELDS } from '@/domain/fields';
import { fromTables, ITEM_TABLE_NAMES, ITEM_TABLES, toTables, type ItemTables } from '@/domain/tables';
import type { Character, Id, Item, Photo } from '@/domain/types';
import type { Database } from './connection';
import { eachOf, insertRows, readRows, type Columns } from './rows';

/** New values by id. Null removes. */
export type Writes<Value> = ReadonlyMap<string, Value | null>;

const ITEMS_PER_WRITE = 2000;
const PHOTO_COLUMNS: Columns = { id: null, width: null, height: null, crc32: null };

const kept = <Value>(values: Iterable<Value | null>): Value[] =>
  [...values].filter((value) => value !== null);

export async function removeRows(
  database: Database,
  table: 'items' | 'ocs' | 'photos' | 'lineages',
  ids: Id[],
): Promise<void> {
  if (ids.length > 0) await database.deleteFrom(table).where('id', 'in', eachOf(ids)).execute();
}

/** All of them, unless `ids` are given. */
export async function readItems(database: Database, ids?: readonly Id[]): Promise<Item[]> {
  const where = (table: string) =>
    ids && sql`${sql.id(table === 'items' ? 'id' : 'itemId')} in ${eachOf(ids)}`;
  const tables = await Promise.all(
    ITEM_TABLE_NAMES.map(async (table) => [
      table,
      await readRows(database, table, ITEM_TABLES[table], where(table)),
    ]),
  );
  return fromTables(Object.fromEntries(tables) as ItemTables);
}

export async function writeItems(
  database: Database,
  writes: Writes<Item>,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const entries = [...writes];
  for (let start = 0; start < entries.length; start += ITEMS_PER_WRITE) {
    const batch = new Map(entries.slice(start, start + ITEMS_PER_WRITE));
    // The modules' rows go with their item.
    await removeRows(database, 'items', [...batch.keys()]);
    const tables = toTables(kept(batch.values()));
    for (const table of ITEM_TABLE_NAMES)
      await insertRows(database, table, ITEM_TABLES[table], tables[table]);
    onProgress?.((start + batch.size) / entries.length);
  }
}

export const readCharacters = (database: Database): Promise<Character[]> =>
  readRows(database, 'ocs', CHARACTER_FIELDS);

export async function writeCharacters(database: Database, writes: Writes<Character>): Promise<void> {
  await removeRows(database, 'ocs', [...writes.keys()]);
  await insertRows(database, 'ocs', CHARACTER_FIELDS, kept(writes.values()));
}

export const readPhotos = (database: Database): Promise<Photo[]> =>
  readRows(database, 'photos', PHOTO_COLUMNS);

export async function writePhotos(database: Database, photos: readonly Photo[]): Promise<void> {
  await removeRows(
    database,
    'photos',
    photos.map((photo) => photo.id),
  );
  await insertRows(database, 'photos', PHOTO_COLUMNS, photos);
}
