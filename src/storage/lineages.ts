import { sql } from 'kysely';
import type { Id, Lineage } from '@/domain/types';
import type { Database } from './connection';
import { removeRows, type Writes } from './records';
import { eachOf, insertRows, readRows, type Columns } from './rows';

const COLUMNS: Columns = { id: null, revisions: null };

export async function readLineages(database: Database): Promise<Map<Id, Lineage>> {
  const rows = await readRows<{ id: Id; revisions: string }>(database, 'lineages', COLUMNS);
  return new Map(rows.map(({ id, revisions }) => [id, revisions.split(' ')]));
}

export async function writeLineages(database: Database, writes: Writes<Lineage>): Promise<void> {
  await removeRows(database, 'lineages', [...writes.keys()]);
  const rows = [...writes].flatMap(([id, lineage]) =>
    lineage ? [{ id, revisions: lineage.join(' ') }] : [],
  );
  await insertRows(database, 'lineages', COLUMNS, rows);
}

export async function appendRevision(database: Database, ids: Id[], revision: string): Promise<void> {
  if (ids.length === 0) return;
  await sql`
    insert into lineages (id, revisions) select value, ${revision} from ${eachOf(ids)} where true
    on conflict (id) do update set revisions = revisions || ' ' || excluded.revisions
  `.execute(database);
}
