import { sql } from 'kysely';
import type { RecordKind, StoredRecord } from '@/domain/kinds';
import { batchesOf } from '@/domain/lists';
import type { Row, Shape } from '@/domain/schema/shape';
import { tablesOf, toTables } from '@/domain/schema/tables';
import type { Id, Photo } from '@/domain/types';
import type { Database } from './connection';
import { eachOf, insertRows, readTuples, type Columns } from './rows';

/** New values by id. Null removes. */
export type Writes<Value> = ReadonlyMap<Id, Value | null>;

const RECORDS_PER_STATEMENT = 2500;
const PHOTO_COLUMNS: Columns = { id: null, width: null, height: null, crc32: null, sha1: null };

export async function removeRows(database: Database, table: string, ids: readonly Id[]): Promise<void> {
  if (ids.length > 0) await sql`delete from ${sql.id(table)} where id in ${eachOf(ids)}`.execute(database);
}

/** Makes a value of the shape, with empty parts, from a tuple of these columns. */
function tupleReader({ fields, parts }: Shape, columns: string[]): (tuple: unknown[]) => Row {
  const keys = columns.filter((column) => column in fields);
  const skipped = columns.length - keys.length;
  const lists = Object.keys(parts).filter((key) => parts[key]!.isList);
  // A copy stays a fast object. One that grows key by key becomes a slow one.
  const template: Row = Object.fromEntries([...keys, ...Object.keys(parts)].map((key) => [key, null]));
  return (tuple) => {
    const value = { ...template };
    for (let at = 0; at < keys.length; at++) value[keys[at]!] = tuple[skipped + at];
    for (const key of lists) value[key] = [];
    return value;
  };
}

/** `hasColumn` is for the database of an earlier version, which lacks some tables and columns. */
export async function readRecords<Value extends StoredRecord>(
  database: Database,
  kind: RecordKind<Value>,
  hasColumn: (table: string, column: string) => boolean = () => true,
): Promise<Value[]> {
  const tables = tablesOf(kind);
  const byRecordIn = new Map(tables.map((table) => [table, new Map<unknown, Row>()]));
  for (const table of tables) {
    const { name, recordKey, shape, parent } = table;
    if (!hasColumn(name, recordKey)) continue;
    const columns = Object.entries(table.columns).filter(([column]) => hasColumn(name, column));
    const where = sql`${sql.id(recordKey)} is not null`;
    const [byRecord, owners] = [byRecordIn.get(table)!, parent && byRecordIn.get(parent.table)!];
    const valueOf = tupleReader(
      shape,
      columns.map(([column]) => column),
    );
    for (const tuple of await readTuples(database, name, Object.fromEntries(columns), where)) {
      const [value, recordId] = [valueOf(tuple), tuple[0]];
      if (parent?.isList) (owners!.get(recordId)![parent.key] as Row[]).push(value);
      else byRecord.set(recordId, value);
      if (parent && !parent.isList) owners!.get(recordId)![parent.key] = value;
    }
  }
  return [...byRecordIn.get(tables[0]!)!.values()] as unknown[] as Value[];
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
  const photos = await readTuples<[Id, number, number, number | null, string | null]>(
    database,
    'photos',
    PHOTO_COLUMNS,
  );
  return new Map(photos.map(([id, width, height, crc32, sha1]) => [id, { id, width, height, crc32, sha1 }]));
}

export const writePhotos = (database: Database, photos: readonly Photo[]): Promise<void> =>
  insertRows(database, 'photos', PHOTO_COLUMNS, photos, 'replace');
