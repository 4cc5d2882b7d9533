import { sql } from 'kysely';
import { versionOneSqlite } from '@test/version-1';
import { connect, type Database } from './connection';
import { migrate, MIGRATIONS } from './migrations';

const ADD_COLUMN = 'alter table items add column nickname text';

async function everyRow(database: Database) {
  const query = async (text: string) => (await sql.raw<Record<string, string>>(text).execute(database)).rows;
  const tables = await query("select name from sqlite_schema where type = 'table' order by name");
  const rows = await Promise.all(
    tables.map(async ({ name }) => [name, await query(`select * from ${name}`)]),
  );
  return { ...Object.fromEntries(rows), ...(await query('pragma user_version'))[0] };
}

const versionOne = async () => connect(await versionOneSqlite());

it('runs only the steps that are new, once, and keeps the records', async () => {
  const database = await versionOne();
  await migrate(database, [...MIGRATIONS, [ADD_COLUMN]]);
  await migrate(database, [...MIGRATIONS, [ADD_COLUMN]]);
  expect((await everyRow(database)).items[0]).toMatchObject({ name: 'Spring head', nickname: null });
});

it('keeps every row when a step rebuilds the items, and has foreign keys on again after it', async () => {
  const database = await versionOne();
  await migrate(database);
  const before = await everyRow(database);
  const { rows } = await sql<{ sql: string }>`select sql from sqlite_schema where name = 'items'`.execute(
    database,
  );
  const rebuild = [
    rows[0]!.sql.replace(/"?items"?/, 'copy'),
    'insert into copy select * from items',
    'drop table items',
    'alter table copy rename to items',
  ];
  await migrate(database, [...MIGRATIONS, rebuild]);
  expect(before.instalments.length).toBeGreaterThan(5);
  expect(await everyRow(database)).toEqual({ ...before, user_version: MIGRATIONS.length + 1 });
  await sql`delete from items`.execute(database);
  expect((await everyRow(database)).instalments).toEqual([]);
});

it('leaves version 1 as it was, whichever statement fails', async () => {
  const database = await versionOne();
  const before = await everyRow(database);
  const [first, ...later] = MIGRATIONS;
  const statements = later.flat();
  for (let done = 0; done <= statements.length; done++) {
    await expect(migrate(database, [first!, [...statements.slice(0, done), 'not sql']])).rejects.toThrow(
      'syntax error',
    );
    expect(await everyRow(database)).toEqual(before);
  }
});

it('commits no step that leaves rows without their item', async () => {
  const database = await versionOne();
  await migrate(database);
  const before = await everyRow(database);
  await expect(migrate(database, [...MIGRATIONS, ['delete from items']])).rejects.toThrow('without an owner');
  expect(await everyRow(database)).toEqual(before);
});
