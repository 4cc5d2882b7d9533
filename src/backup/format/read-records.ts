import { t } from '@lingui/core/macro';
import { ALL_TABLES, kindNamed } from '@/domain/collection';
import type { KindName, StoredRecord } from '@/domain/kinds';
import { ruleProblem } from '@/domain/schema/schemas';
import type { Row } from '@/domain/schema/shape';
import { tablesOf, type Table } from '@/domain/schema/tables';
import type { Id } from '@/domain/types';
import { shapeAt, upgraded } from '@/domain/upgrades';
import { yieldIfDue } from '@/journal/progress';
import { invalidRow, rowReader } from './read-rows';

export interface RecordReader {
  ids: Id[];
  /** A record's own row, not checked yet. */
  peek(id: Id): Row | undefined;
  /** Throws a Refusal that names an invalid row. */
  read(id: Id): StoredRecord | undefined;
}

/** A table's rows, with the places of each record's among them. */
interface Indexed {
  table: Table;
  rows: Row[];
  places: Map<Id, number[]>;
  readRow: ReturnType<typeof rowReader>;
  parts: Indexed[];
}

/** Refuses a row that has no owner, or that stands twice. `keys` are the columns by which any kind owns one. */
function indexRows(table: Table, rows: Row[], owners: Indexed | undefined, keys: string[]): Indexed {
  const { name, recordKey, parent, shape } = table;
  const places = new Map<Id, number[]>();
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index]!;
    const owner = row[recordKey];
    if (!owner && keys.some((key) => row[key])) continue;
    if (typeof owner !== 'string' || (owners && !owners.places.has(owner)))
      throw invalidRow(name, index, t`It belongs to nothing in the backup.`);
    const earlier = places.get(owner);
    if (earlier?.some((other) => !parent?.isList || rows[other]!.id === row.id))
      throw invalidRow(name, index, t`It stands there twice.`);
    if (earlier) earlier.push(index);
    else places.set(owner, [index]);
  }
  return { table, rows, places, readRow: rowReader(shape), parts: [] };
}

function valueAt({ rows, readRow, parts }: Indexed, place: number, id: Id): Row {
  const value = readRow(rows[place]!, place);
  for (let at = 0; at < parts.length; at++) {
    const part = parts[at]!;
    const places = part.places.get(id);
    if (!places) continue;
    const { key, isList } = part.table.parent!;
    value[key] = isList ? places.map((each) => valueAt(part, each, id)) : valueAt(part, places[0]!, id);
  }
  return value;
}

/** The records of one kind in a `data.json`. */
export async function recordReader(
  name: KindName,
  version: number,
  rowsOf: (table: string) => Row[],
): Promise<RecordReader> {
  const kind = kindNamed(name);
  const tables = new Map<Table, Indexed>();
  for (const table of tablesOf(shapeAt(kind, version))) {
    await yieldIfDue();
    const owners = table.parent && tables.get(table.parent.table)!;
    const keys = ALL_TABLES.filter(({ name }) => name === table.name).map(({ recordKey }) => recordKey);
    const indexed = indexRows(table, rowsOf(table.name), owners, keys);
    tables.set(table, indexed);
    owners?.parts.push(indexed);
    // Without instalments, the format's `paymentStatus` is the one that was set by hand.
    for (const row of table.name === 'instalments' ? owners!.rows : [])
      if (row.paymentStatus !== undefined && !('manualStatus' in row))
        if (!indexed.places.has(row[owners!.table.recordKey] as Id)) row.manualStatus = row.paymentStatus;
  }

  const [own] = [...tables.values()] as [Indexed];
  return {
    ids: [...own.places.keys()],
    peek: (id) => own.rows[own.places.get(id)?.[0] ?? -1],
    read(id) {
      const place = own.places.get(id)?.[0];
      if (place === undefined) return undefined;
      const record = upgraded(kind, valueAt(own, place, id), version);
      const problem = ruleProblem(kind, record);
      if (problem) throw invalidRow(kind.table, place, problem);
      return record;
    },
  };
}
