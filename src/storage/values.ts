import type { Database } from './connection';

type ValueTable = 'settings' | 'deviceState';

export async function readValues(database: Database, table: ValueTable): Promise<Record<string, unknown>> {
  const rows = await database.selectFrom(table).selectAll().execute();
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export async function writeValues(database: Database, table: ValueTable, values: object): Promise<void> {
  const rows = Object.entries(values).map(([key, value]) => ({ key, value: JSON.stringify(value) }));
  if (rows.length > 0) await database.replaceInto(table).values(rows).execute();
}
