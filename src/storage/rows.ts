// Rows cross to and from SQLite as a few JSON strings, which is many times faster than value by value.
import { dequal } from 'dequal';
import { sql, type RawBuilder } from 'kysely';
import type { Field } from '@/domain/schema/field-kinds';
import type { Database } from './connection';

/** A table's columns. Null stands for one that is plain text or a number. */
export type Columns = Record<string, Pick<Field, 'kind'> | null>;

const ROWS_PER_READ = 5000;

export const eachOf = (values: readonly string[]): RawBuilder<string> =>
  sql`(select value from json_each(${JSON.stringify(values)}))`;

function asJson([name, field]: [string, Columns[string]]): RawBuilder<unknown> {
  if (field?.kind === 'flag')
    return sql`json(case ${sql.id(name)} when 1 then 'true' when 0 then 'false' end)`;
  return field?.kind === 'list' || field?.kind === 'photos' ? sql`json(${sql.id(name)})` : sql.id(name);
}

/** Each row's values, in the order of `columns`. The rows come in the order in which they were written. */
export async function readTuples<Tuple extends unknown[]>(
  database: Database,
  table: string,
  columns: Columns,
  where: RawBuilder<unknown> = sql`true`,
): Promise<Tuple[]> {
  const values = sql.join(Object.entries(columns).map(asJson));
  const rows: Tuple[] = [];
  for (let after = 0; ;) {
    const page = await sql<{ json: string; last: number }>`
      select json_group_array(json_array(${values})) as json, max(rowid) as last
      from (select rowid, * from ${sql.id(table)} where rowid > ${after} and ${where}
        order by rowid limit ${sql.lit(ROWS_PER_READ)})
    `.execute(database);
    const { json, last } = page.rows[0]!;
    const tuples = JSON.parse(json) as Tuple[];
    rows.push(...tuples);
    if (tuples.length < ROWS_PER_READ) return rows;
    after = last;
  }
}

/** With `replace`, a row takes the place of the one that has its key. */
export async function insertRows(
  database: Database,
  table: string,
  columns: Columns,
  rows: readonly object[],
  verb: 'insert' | 'replace' = 'insert',
): Promise<void> {
  const all = rows as readonly Record<string, unknown>[];
  const first = all[0];
  if (!first) return;
  // Many columns hold one value in all the rows, such as their blank. It crosses once.
  const names = Object.keys(columns);
  const varying = names.filter((name) => {
    const value = first[name];
    return all.some((row) => row[name] !== value && !dequal(row[name], value));
  });
  const tuples = all.map((row) => varying.map((name) => row[name]));
  const values = names.map((name) =>
    varying.includes(name)
      ? sql.raw(`tuple ->> '$[${varying.indexOf(name)}]'`)
      : sql`${JSON.stringify([first[name]])} ->> '$[0]'`,
  );
  // As binary JSON each row is parsed once. The offset keeps SQLite from doing that again for each column.
  await sql`
    ${sql.raw(verb)} into ${sql.id(table)} (${sql.join(names.map((name) => sql.id(name)))})
    select ${sql.join(values)}
    from (select jsonb(value) as tuple from json_each(${JSON.stringify(tuples)}) limit -1 offset 0)
  `.execute(database);
}
