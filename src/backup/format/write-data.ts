import { KIND_NAMES, kindNamed, type Collection } from '@/domain/collection';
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

const RECORDS_PER_PAUSE = 1000;

/** With amounts as decimal strings, and the fields of a purchase that the app derives. */
function exported(columns: Table['columns'], row: Row, currency: string): Row {
  const written: Row = {};
  for (const name in columns) {
    const value = row[name];
    const { kind, entries } = columns[name]!;
    if (entries) written[name] = (value as Row[]).map((entry) => exported(entries, entry, currency));
    else written[name] = value !== null && kind === 'amount' ? toDecimal(value as number) : value;
  }
  if (!columns.manualStatus) return written;
  return Object.assign(written, { currency, paymentStatus: paymentStatusOf(row as object as Purchase) });
}

/** The text of `data.json`, made a part at a time so that the screen keeps moving. */
export async function writeData({
  record,
  settings,
  collection,
  photos,
  lineages,
}: Contents): Promise<Bytes> {
  const parts = new Map(
    KIND_NAMES.map(kindNamed)
      .flatMap(tablesOf)
      .map(({ name }) => [name, [] as string[]]),
  );
  for (const name of KIND_NAMES) {
    for (const batch of batchesOf<object>(collection[name], RECORDS_PER_PAUSE)) {
      for (const [table, rows] of toTables(kindNamed(name), batch)) {
        const written = rows.map((row) => exported(table.columns, row, settings.currency));
        if (written.length > 0) parts.get(table.name)!.push(JSON.stringify(written).slice(1, -1));
      }
      await breathe();
    }
  }
  const rest = JSON.stringify({
    schemaVersion: VERSION,
    record,
    settings: { ...settings, lastBackupAt: record.createdAt },
    photos: photos.map((photo) => ({ ...photo, localPath: photoPath(photo.id) })),
    lineages: Array.from(lineages, ([id, revisions]) => ({ id, revisions })),
  });
  const tables = Array.from(parts, ([table, rows]) => `"${table}":[${rows.join()}]`);
  const bytes = new TextEncoder().encode(`${rest.slice(0, -1)},\n${tables.join(',\n')}}\n`);
  checkDataSize(bytes.length);
  return bytes;
}
