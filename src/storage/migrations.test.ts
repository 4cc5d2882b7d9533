import { openDatabaseAsync } from 'expo-sqlite';
import { sql } from 'kysely';
import { byId } from '@/journal/change';
import { newItem } from '@/domain/records';
import { connect } from './connection';
import { migrate } from './migrations';
import { readItems, writeItems } from './records';
import { SCHEMA_1 } from './schema-1';

const head = newItem({ name: 'Head' });
const ADD_COLUMN = 'alter table items add column flaws text';

async function versionOne() {
  const database = connect(await openDatabaseAsync(':memory:', { useNewConnection: true }));
  await migrate(database, [SCHEMA_1]);
  await writeItems(database, byId([head]));
  return database;
}

it('runs only the steps that are new, once, and keeps the records', async () => {
  const database = await versionOne();
  await migrate(database, [SCHEMA_1, [ADD_COLUMN]]);
  await migrate(database, [SCHEMA_1, [ADD_COLUMN]]);
  expect((await sql`select name, flaws from items`.execute(database)).rows).toEqual([
    { name: 'Head', flaws: null },
  ]);
});

it('leaves the database as it was when a step fails', async () => {
  const database = await versionOne();
  await expect(migrate(database, [SCHEMA_1, ['delete from items', 'not sql']])).rejects.toThrow(
    'syntax error',
  );
  expect(await readItems(database)).toEqual([head]);
  expect((await sql`pragma user_version`.execute(database)).rows).toEqual([{ user_version: 1 }]);
});
