import { sql } from 'kysely';
import { ALL_TABLES, collectionOf, KIND_NAMES, kindNamed, type Collection } from '@/domain/collection';
import type { KindName, StoredRecord } from '@/domain/kinds';
import { shapeAt, upgraded, VERSION } from '@/domain/upgrades';
import type { Database } from './connection';
import { insertRecords, readRecords } from './records';
import { SCHEMA_1 } from './schema-1';
import { SCHEMA_2 } from './schema-2';

/** The statements that lead to each schema version, from version 1. Only ever append. */
export const MIGRATIONS: string[][] = [SCHEMA_1, SCHEMA_2];

export const DATABASE_VERSION: number = MIGRATIONS.length;

export class WrittenByNewerApp extends Error {}

/** Reads the columns that the earlier version has. The upgrade fills in the rest. */
async function readUpgraded(database: Database, version: number): Promise<Collection> {
  const { rows } = await sql<{ name: string }>`
    select tables.name || '.' || columns.name as name
    from sqlite_schema as tables, pragma_table_info(tables.name) as columns
  `.execute(database);
  const stored = new Set(rows.map(({ name }) => name));
  const lists = new Map<KindName, StoredRecord[]>();
  for (const name of KIND_NAMES) {
    const kind = kindNamed(name);
    const records = await readRecords(database, shapeAt(kind, version), (table, column) =>
      stored.has(`${table}.${column}`),
    );
    lists.set(
      name,
      records.map((record) => upgraded(kind, record, version)),
    );
  }
  return collectionOf((name) => lists.get(name)!);
}

async function replaceRecords(database: Database, collection: Collection): Promise<void> {
  for (const { name } of ALL_TABLES) await sql`delete from ${sql.id(name)}`.execute(database);
  for (const name of KIND_NAMES) await insertRecords(database, kindNamed(name), collection[name]);
}

/**
 * All steps are one transaction, so a failure leaves the database as it was. It follows SQLite's procedure for
 * table changes: foreign keys are off, or dropping a table would cascade, and are checked before the commit.
 */
export async function migrate(database: Database, migrations: string[][] = MIGRATIONS): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  const stored = rows[0]!.user_version;
  if (stored > migrations.length) throw new WrittenByNewerApp(`The database has schema version ${stored}`);
  if (stored === migrations.length) return;
  // Inside a transaction this pragma does nothing.
  await sql`pragma foreign_keys = off`.execute(database);
  try {
    await database.transaction().execute(async (transaction) => {
      const records = stored > 0 && stored < VERSION ? await readUpgraded(transaction, stored) : null;
      for (const statement of migrations.slice(stored).flat()) await sql.raw(statement).execute(transaction);
      if (records) await replaceRecords(transaction, records);
      const orphans = await sql<{ table: string }>`pragma foreign_key_check`.execute(transaction);
      if (orphans.rows[0])
        throw new Error(`The migration left rows of ${orphans.rows[0].table} without an owner`);
      await sql.raw(`pragma user_version = ${migrations.length}`).execute(transaction);
    });
  } finally {
    await sql`pragma foreign_keys = on`.execute(database);
  }
}
