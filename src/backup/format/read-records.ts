import { t } from '@lingui/core/macro';
import { kindNamed } from '@/domain/collection';
import type { KindName, StoredRecord } from '@/domain/kinds';
import { ruleProblem } from '@/domain/schemas';
import type { Row } from '@/domain/shape';
import { fromTables, tablesOf, type Table } from '@/domain/tables';
import type { Id } from '@/domain/types';
import { shapeAt, upgraded } from '@/domain/upgrades';
import { yieldToUi } from '@/platform/yield-to-ui';
import { invalidRow, rowReader } from './read-rows';

export interface RecordReader {
  ids: Id[];
  /** A record's own row, not checked yet. */
  peek(id: Id): Row | undefined;
  /** Throws a Refusal that names an invalid row. */
  read(id: Id): StoredRecord | undefined;
}

/** For each record, the places of its rows in a table. Refuses a row that has no owner, or that stands twice. */
function indexRows(
  { name, recordKey, parent }: Table,
  rows: Row[],
  hasOwner: (id: Id) => boolean,
  isOtherKinds: (row: Row) => boolean,
): Map<Id, number[]> {
  const places = new Map<Id, number[]>();
  rows.forEach((row, index) => {
    const owner = row[recordKey];
    if (!owner && isOtherKinds(row)) return;
    if (typeof owner !== 'string' || !hasOwner(owner))
      throw invalidRow(name, index, t`It belongs to nothing in the backup.`);
    const earlier = places.get(owner);
    if (earlier?.some((other) => !parent?.isList || rows[other]!.id === row.id))
      throw invalidRow(name, index, t`It stands there twice.`);
    if (earlier) earlier.push(index);
    else places.set(owner, [index]);
  });
  return places;
}

/** The records of one kind in a `data.json`. `keysOf` gives the columns by which any kind owns a table's rows. */
export async function recordReader(
  name: KindName,
  version: number,
  rowsOf: (table: string) => Row[],
  keysOf: (table: string) => string[],
): Promise<RecordReader> {
  const kind = kindNamed(name);
  const stored = shapeAt(kind, version);
  const tables = new Map<
    Table,
    { rows: Row[]; places: Map<Id, number[]>; read: ReturnType<typeof rowReader> }
  >();
  for (const table of tablesOf(stored)) {
    await yieldToUi();
    const rows = rowsOf(table.name);
    const owners = table.parent && tables.get(table.parent.table)!.places;
    const keys = keysOf(table.name);
    const places = indexRows(
      table,
      rows,
      (id) => owners?.has(id) ?? true,
      (row) => keys.some((key) => row[key]),
    );
    tables.set(table, { rows, places, read: rowReader(table.name, table.columns) });
  }

  // Without instalments, the format's `paymentStatus` is the one that was set by hand.
  for (const [{ name, parent }, { places }] of tables) {
    if (name !== 'instalments') continue;
    for (const row of tables.get(parent!.table)!.rows)
      if (!('manualStatus' in row) && !places.has(row[parent!.table.recordKey] as Id))
        row.manualStatus = row.paymentStatus;
  }

  const own = tables.get(tablesOf(stored)[0]!)!;
  return {
    ids: [...own.places.keys()],
    peek: (id) => own.rows[own.places.get(id)?.[0] ?? -1],
    read(id) {
      const [found] = fromTables(stored, (table) => {
        const { rows, places, read } = tables.get(table)!;
        return places.get(id)?.map((place) => read(rows[place]!, place)) ?? [];
      });
      const record = found && upgraded(kind, found, version);
      const problem = record && ruleProblem(kind, record);
      if (problem) throw invalidRow(kind.table, own.places.get(id)![0]!, problem);
      return record;
    },
  };
}
