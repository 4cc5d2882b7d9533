import { sql } from 'kysely';
import type { Id, Lineage } from '@/domain/types';
import type { Database } from './connection';
import { removeRows, type Writes } from './records';
import { insertRows, readTuples, type Columns } from './rows';

const COLUMNS: Columns = { id: null, revisions: null };

export async function readLineages(database: Database): Promise<Map<Id, Lineage>> {
  const rows = await readTuples<[Id, string]>(database, 'lineages', COLUMNS);
  return new Map(rows.map(([id, revisions]) => [id, revisions.split(' ')]));
}

export async function writeLineages(database: Database, writes: Writes<Lineage>): Promise<void> {
  const [gone, rows]: [Id[], object[]] = [[], []];
  writes.forEach((lineage, id) =>
    lineage ? rows.push({ id, revisions: lineage.join(' ') }) : gone.push(id),
  );
  await removeRows(database, 'lineages', gone);
  await insertRows(database, 'lineages', COLUMNS, rows, 'replace');
}

/** One revision for each record, by its id. */
export async function appendRevisions(database: Database, revisions: ReadonlyMap<Id, string>): Promise<void> {
  if (revisions.size === 0) return;
  await sql`
    insert into lineages (id, revisions)
    select key, value from json_each(${JSON.stringify(Object.fromEntries(revisions))}) where true
    on conflict (id) do update set revisions = revisions || ' ' || excluded.revisions
  `.execute(database);
}
