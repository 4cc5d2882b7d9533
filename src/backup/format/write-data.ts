import { KIND_NAMES, kindNamed, type Collection } from '@/domain/collection';
import type { Field } from '@/domain/field-kinds';
import { toDecimal } from '@/domain/money';
import type { Settings } from '@/domain/settings';
import type { Row } from '@/domain/shape';
import { paymentStatusOf } from '@/domain/status';
import { tablesOf, toTables, type Table } from '@/domain/tables';
import type { Id, Lineage, Photo, Purchase } from '@/domain/types';
import { VERSION } from '@/domain/upgrades';
import { breathe } from '@/platform/breathe';
import type { Bytes } from '@/platform/bytes';
import { batchesOf } from '@/journal/progress';
import { joinLines, lineOf } from './json-lines';
import { checkDataSize } from './limits';
import { photoPath } from './names';
import type { BackupRecord } from './record';

/** A whole journal at one moment. */
export interface Contents {
  record: BackupRecord;
  settings: Settings;
  collection: Collection;
  photos: readonly Photo[];
  lineages: ReadonlyMap<Id, Lineage>;
}

const RECORDS_PER_LINE = 500;

const isBlank = ({ kind, blank }: Field, value: unknown) =>
  kind !== 'choice' && (value === blank || (Array.isArray(value) && value.length === 0));

/** With amounts as decimal strings. A light backup, which is written after every change, leaves blanks out. */
function exported(columns: Table['columns'], row: Row, isLight?: boolean): Row {
  const written: Row = {};
  for (const name in columns) {
    const [field, value] = [columns[name]!, row[name]];
    if (isLight && isBlank(field, value)) continue;
    if (field.entries) written[name] = (value as Row[]).map((entry) => exported(field.entries!, entry));
    else written[name] = value !== null && field.kind === 'amount' ? toDecimal(value as number) : value;
  }
  return written;
}

/** The text of `data.json`, made a line at a time so that the screen keeps moving. */
export async function writeData({
  record,
  settings,
  collection,
  photos,
  lineages,
}: Contents): Promise<Bytes> {
  const tables = KIND_NAMES.map(kindNamed).flatMap(tablesOf);
  const lines = new Map(
    ['photos', 'lineages', ...tables.map(({ name }) => name)].map((name) => [name, [] as string[]]),
  );
  const add = (table: string, rows: object[]) => rows.length > 0 && lines.get(table)!.push(lineOf(rows));
  function rowOf({ columns }: Table, row: Row): Row {
    const written = exported(columns, row, record.light);
    if (!columns.manualStatus || record.light) return written;
    const paymentStatus = paymentStatusOf(row as object as Purchase);
    return Object.assign(written, { currency: settings.currency, paymentStatus });
  }
  async function inBatches<Value>(values: readonly Value[], write: (batch: Value[]) => unknown) {
    for (const batch of batchesOf(values, RECORDS_PER_LINE)) {
      write(batch);
      await breathe();
    }
  }

  for (const name of KIND_NAMES) {
    await inBatches<object>(collection[name], (batch) =>
      toTables(kindNamed(name), batch).forEach((rows, table) =>
        add(
          table.name,
          rows.map((row) => rowOf(table, row)),
        ),
      ),
    );
  }
  await inBatches(photos, (batch) =>
    add(
      'photos',
      batch.map((photo) => ({ ...photo, localPath: photoPath(photo.id) })),
    ),
  );
  await inBatches([...lineages], (batch) =>
    add(
      'lineages',
      batch.map(([id, revisions]) => ({ id, revisions })),
    ),
  );
  const head = { schemaVersion: VERSION, record, settings: { ...settings, lastBackupAt: record.createdAt } };
  const bytes = new TextEncoder().encode(joinLines(head, lines));
  checkDataSize(bytes.length);
  await breathe();
  return bytes;
}
