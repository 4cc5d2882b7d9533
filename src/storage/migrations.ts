import { sql } from 'kysely';
import type { Database } from './connection';
import { SCHEMA_1 } from './schema-1';

/** The statements that lead to each schema version, from version 1. Only ever append. */
const MIGRATIONS: string[][] = [SCHEMA_1];

export class WrittenByNewerApp extends Error {}

export async function migrate(database: Database, migrations: string[][] = MIGRATIONS): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  const stored = rows[0]!.user_version;
  if (stored > migrations.length) throw new WrittenByNewerApp(`The database has schema version ${stored}`);
  for (let version = stored + 1; version <= migrations.length; version++) {
    await database.transaction().execute(async (transaction) => {
      for (const statement of [...migrations[version - 1]!, `pragma user_version = ${version}`]) {
        await sql.raw(statement).execute(transaction);
      }
    });
  }
}
