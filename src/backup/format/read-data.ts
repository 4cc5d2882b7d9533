import { t } from '@lingui/core/macro';
import { reach, type AnySchema } from 'yup';
import { KIND_NAMES, kindNamed, mapKinds } from '@/domain/collection';
import type { KindName, StoredRecord } from '@/domain/kinds';
import { memoizeByKey } from '@/domain/memoize';
import { contentOf, derivedRevision, REVISION } from '@/domain/merge/lineage';
import { Refusal } from '@/domain/refusal';
import type { Row } from '@/domain/schema/shape';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings';
import type { Id, Lineage, Photo } from '@/domain/types';
import { VERSION } from '@/domain/upgrades';
import { yieldIfDue } from '@/journal/progress';
import type { Bytes } from '@/platform/bytes';
import { logError } from '@/platform/log';
import { parseJson } from './json-lines';
import { recordReader, type RecordReader } from './read-records';
import { invalidRow } from './read-rows';
import { backupRecordSchema, type BackupRecord } from './record';

/** A `data.json` whose shape is sound. A record's own values are checked when it is first asked for. */
export interface BackupData {
  record: BackupRecord;
  settings: Partial<Settings>;
  ids: Record<KindName, Id[]>;
  /** Of every record, and of those that were removed. */
  lineages: ReadonlyMap<Id, Lineage>;
  kindOf(id: Id): KindName | undefined;
  /** Upgraded to this version. Throws a Refusal that names an invalid row. */
  read(id: Id): StoredRecord | undefined;
  /** A record's own row, not checked yet. */
  peek(id: Id): Row | undefined;
  photo(id: Id): Photo | undefined;
}

const isRow = (value: unknown): value is Row =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
const isCount = (value: unknown): value is number => Number.isSafeInteger(value) && (value as number) >= 0;
const damaged = (part: string) =>
  new Refusal(t`This backup is damaged: its “${part}” is missing or not valid.`);

async function parse(bytes: Bytes): Promise<Row> {
  const data = await parseJson(bytes).catch((error: unknown) => {
    logError('parsing a backup', error);
    throw new Refusal(t`This backup is damaged: its records are cut off or are not JSON.`);
  });
  if (!isRow(data) || !isCount(data.schemaVersion) || data.schemaVersion < 1)
    throw new Refusal(t`This file is not a Doll Journal backup.`);
  if (data.schemaVersion > VERSION) throw new Refusal(t`Update the app to restore this backup`);
  return data;
}

/** Those of the specification. What the app adds to the format may be left out. */
const REQUIRED_TABLES = [
  'items',
  'purchases',
  'instalments',
  'makeupSessions',
  'sales',
  'creations',
  'ocs',
  'photos',
];

function tableOf(data: Row, table: string): Row[] {
  const rows = data[table] ?? (REQUIRED_TABLES.includes(table) ? null : []);
  if (!Array.isArray(rows)) throw damaged(table);
  const stray = rows.findIndex((row) => !isRow(row));
  if (stray >= 0) throw invalidRow(table, stray, '');
  return rows;
}

/** A preference that this app does not know is left out, but figures mean nothing without their currency. */
function readSettings(stored: unknown): Partial<Settings> {
  if (!isRow(stored)) throw damaged('settings');
  const isValid = (key: string) =>
    (reach(settingsSchema, key) as AnySchema).isValidSync(stored[key], { strict: true });
  if (!isValid('currency')) throw damaged('settings.currency');
  return Object.fromEntries(
    ['currency', ...Object.keys(DEFAULT_SETTINGS)].filter(isValid).map((key) => [key, stored[key]]),
  );
}

const isRevision = (revision: unknown) => typeof revision === 'string' && REVISION.test(revision);

function readLineages(rows: Row[]): Map<Id, Lineage> {
  const lineages = new Map<Id, Lineage>();
  rows.forEach(({ id, revisions }, index) => {
    const isLineage = Array.isArray(revisions) && revisions.length > 0 && revisions.every(isRevision);
    if (typeof id !== 'string' || !isLineage) throw invalidRow('lineages', index, '');
    lineages.set(id, revisions.length > 1 ? [...new Set(revisions)] : revisions);
  });
  return lineages;
}

function readPhotos(rows: Row[]): Map<Id, Photo> {
  return new Map(
    rows.map(({ id, width, height, crc32, sha1 }, index) => {
      if (typeof id !== 'string' || !isCount(width) || !isCount(height))
        throw invalidRow('photos', index, '');
      return [
        id,
        {
          id,
          width,
          height,
          crc32: isCount(crc32) ? crc32 : null,
          sha1: typeof sha1 === 'string' ? sha1 : null,
        },
      ];
    }),
  );
}

export async function readData(bytes: Bytes): Promise<BackupData> {
  const data = await parse(bytes);
  if (!backupRecordSchema.isValidSync(data.record)) throw damaged('record');
  const rowsOf = memoizeByKey((table) => tableOf(data, table));

  const readers = {} as Record<KindName, RecordReader>;
  for (const name of KIND_NAMES)
    readers[name] = await recordReader(name, data.schemaVersion as number, rowsOf);
  const kinds = new Map<Id, KindName>();
  const kindOf = (id: Id) => kinds.get(id);
  const readerOf = (id: Id) => readers[kindOf(id) ?? 'items'];
  await yieldIfDue();
  const photos = readPhotos(rowsOf('photos'));
  const lineages = readLineages(rowsOf('lineages'));
  for (const name of KIND_NAMES) {
    await yieldIfDue();
    readers[name].ids.forEach((id, index) => {
      if (kinds.has(id)) throw invalidRow(kindNamed(name).table, index, t`It stands there twice.`);
      kinds.set(id, name);
      if (!lineages.has(id)) lineages.set(id, [derivedRevision(contentOf(readers[name].read(id)!))]);
    });
  }

  return {
    record: backupRecordSchema.cast(data.record, { stripUnknown: true }),
    settings: readSettings(data.settings),
    ids: mapKinds((name) => readers[name].ids),
    lineages,
    kindOf,
    read: (id) => readerOf(id).read(id),
    peek: (id) => readerOf(id).peek(id),
    photo: (id) => photos.get(id),
  };
}
