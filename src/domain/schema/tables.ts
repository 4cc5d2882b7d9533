// Records taken apart into flat tables, as the database and `data.json` hold them.
import type { RecordKind } from '../kinds';
import { memoize } from '../memoize';
import { id, type Field } from './field-kinds';
import { rowsIn, type Row, type Shape } from './shape';

export interface Table {
  name: string;
  shape: Shape;
  /** The record's key comes first. */
  columns: Record<string, Field>;
  /** The column that holds the record's id. Kinds may share a table: a row is that kind's whose key it has. */
  recordKey: string;
  /** Where its rows go in the rows of another table. Absent for the record's own. */
  parent?: { table: Table; key: string; isList: boolean };
}

/** A table comes after the one that it refers to. */
export const tablesOf: (kind: RecordKind) => Table[] = memoize((kind) => {
  function from(shape: Shape, parent?: Table['parent']): Table[] {
    const recordKey = parent ? kind.ownerKey : 'id';
    const table = {
      name: shape.table,
      shape,
      columns: { [recordKey]: id, ...shape.fields },
      recordKey,
      parent,
    };
    const below = Object.entries(shape.parts).flatMap(([key, { shape, isList }]) =>
      from(shape, { table, key, isList }),
    );
    return [table, ...below];
  }
  return from(kind);
});

/** A row may hold more than its table's columns. */
export function toTables(kind: RecordKind, records: readonly object[]): Map<Table, readonly Row[]> {
  const rows = new Map<Table, readonly Row[]>();
  for (const table of tablesOf(kind)) {
    const { parent, recordKey } = table;
    const rowsOf = ({ table: above, key }: NonNullable<Table['parent']>) =>
      rows
        .get(above)!
        .flatMap((owner) =>
          rowsIn(owner, key).map((row) => ({ ...row, [recordKey]: owner[above.recordKey] })),
        );
    rows.set(table, parent ? rowsOf(parent) : (records as Row[]));
  }
  return rows;
}
