import type { Field } from '@/domain/field-kinds';
import { toDecimal } from '@/domain/money';
import type { Settings } from '@/domain/settings';
import { paymentStatusOf } from '@/domain/status';
import { ITEM_TABLE_NAMES, ITEM_TABLES, toTables } from '@/domain/tables';
import type { Character, Id, Item, Lineage, Photo } from '@/domain/types';
import { breathe } from '@/platform/breathe';
import type { Bytes } from '@/platform/bytes';
import { batchesOf } from '../progress';
import { checkDataSize } from './limits';
import { photoPath } from './names';
import { SCHEMA_VERSION, type BackupRecord } from './record';

/** A whole journal at one moment. */
export interface Contents {
  record: BackupRecord;
  settings: Settings;
  items: readonly Item[];
  characters: readonly Character[];
  photos: readonly Photo[];
  lineages: ReadonlyMap<Id, Lineage>;
}

type Row = Record<string, unknown>;

const ITEMS_PER_BREATH = 1000;

const amountsIn = (columns: Record<string, Field>) =>
  Object.keys(columns).filter((name) => columns[name]!.kind === 'amount');

/** The rows of some items, with amounts as decimal strings and the fields that the app derives. */
function rowsOf(items: readonly Item[], currency: string): Record<string, Row[]> {
  const tables = toTables(items) as unknown as Record<string, Row[]>;
  for (const table of ITEM_TABLE_NAMES) {
    for (const name of amountsIn(ITEM_TABLES[table])) {
      for (const row of tables[table]!) if (row[name] !== null) row[name] = toDecimal(row[name] as number);
    }
  }
  const purchases = items.flatMap((item) => item.purchase ?? []);
  purchases.forEach((purchase, index) =>
    Object.assign(tables.purchases![index]!, { currency, paymentStatus: paymentStatusOf(purchase) }),
  );
  return tables;
}

/** The text of `data.json`, made a part at a time so that the screen keeps moving. */
export async function writeData({
  record,
  settings,
  items,
  characters,
  photos,
  lineages,
}: Contents): Promise<Bytes> {
  const parts = new Map<string, string[]>(ITEM_TABLE_NAMES.map((table) => [table, []]));
  for (const batch of batchesOf(items, ITEMS_PER_BREATH)) {
    for (const [table, rows] of Object.entries(rowsOf(batch, settings.currency))) {
      if (rows.length > 0) parts.get(table)!.push(JSON.stringify(rows).slice(1, -1));
    }
    await breathe();
  }
  const rest = JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    record,
    settings: { ...settings, lastBackupAt: record.createdAt },
    ocs: characters,
    photos: photos.map((photo) => ({ ...photo, localPath: photoPath(photo.id) })),
    lineages: Array.from(lineages, ([id, revisions]) => ({ id, revisions })),
  });
  const tables = Array.from(parts, ([table, rows]) => `"${table}":[${rows.join()}]`);
  const bytes = new TextEncoder().encode(`${rest.slice(0, -1)},\n${tables.join(',\n')}}\n`);
  checkDataSize(bytes.length);
  return bytes;
}
