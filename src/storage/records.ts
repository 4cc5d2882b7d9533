import { sql } from 'kysely';
import type { RecordKind, StoredRecord } from '@/domain/kinds';
import { batchesOf } from '@/domain/lists';
import type { Row } from '@/domain/schema/shape';
import { fromTables, tablesOf, toTables, type Table } from '@/domain/schema/tables';
import type { Id, Photo } from '@/domain/types';
import type { Database } from './connection';
import { eachOf, insertRows, readRows, type Columns } from './rows';

/** New values by id. Null removes. */
export type Writes<Value> = ReadonlyMap<Id, Value | null>;

const RECORDS_PER_STATEMENT = 2500;
const PHOTO_COLUMNS: Columns = { id: null, width: null, height: null, crc32: null, sha1: null };

export async function removeRows(database: Database, table: string, ids: readonly Id[]): Promise<void> {
  if (ids.length > 0) await sql`delete from ${sql.id(table)} where id in ${eachOf(ids)}`.execute(database);
}

/** `hasColumn` is for the database of an earlier version, which lacks some tables and columns. */
export async function readRecords<Value extends StoredRecord>(
  database: Database,
  kind: RecordKind<Value>,
  hasColumn: (table: string, column: string) => boolean = () => true,
): Promise<Value[]> {
  const rows = new Map<Table, Row[]>();
  for (const table of tablesOf(kind)) {
    const { name, recordKey } = table;
    if (!hasColumn(name, recordKey)) continue;
    const columns = Object.entries(table.columns).filter(([column]) => hasColumn(name, column));
    const where = sql`${sql.id(recordKey)} is not null`;
    rows.set(table, await readRows(database, name, Object.fromEntries(columns), where));
  }
  return fromTables(kind, (table) => rows.get(table) ?? []);
}

/** `onWritten` is told how many more have been written. */
export async function insertRecords(
  database: Database,
  kind: RecordKind,
  records: readonly StoredRecord[],
  onWritten?: (count: number) => void,
): Promise<void> {
  for (const batch of batchesOf(records, RECORDS_PER_STATEMENT)) {
    for (const [{ name, columns }, rows] of toTables(kind, batch))
      await insertRows(database, name, columns, rows);
    onWritten?.(batch.length);
  }
}

export async function readPhotos(database: Database): Promise<Map<Id, Photo>> {
  const photos = await readRows<Photo>(database, 'photos', PHOTO_COLUMNS);
  return new Map(photos.map((photo) => [photo.id, photo]));
}

export const writePhotos = (database: Database, photos: readonly Photo[]): Promise<void> =>
  insertRows(database, 'photos', PHOTO_COLUMNS, photos, 'replace');
