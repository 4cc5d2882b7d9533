import { t } from '@lingui/core/macro';
import { reach, type AnySchema } from 'yup';
import { CHARACTER_FIELDS } from '@/domain/fields';
import { memoize } from '@/domain/memoize';
import { Refusal } from '@/domain/refusal';
import { dayOrderProblem, fieldChecker } from '@/domain/schemas';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings';
import { fromTables, ITEM_TABLE_NAMES, ITEM_TABLES, type ItemTables } from '@/domain/tables';
import type { Character, Id, Item, Lineage, Photo } from '@/domain/types';
import { contentOf, derivedRevision } from '../lineage';
import { invalidRow, rowReader, type Row } from './read-rows';
import { backupRecordSchema, SCHEMA_VERSION, type BackupRecord } from './record';

/** A `data.json` whose shape is sound. A record's own values are checked when it is first asked for. */
export interface BackupData {
  record: BackupRecord;
  settings: Partial<Settings>;
  itemIds: Id[];
  characterIds: Id[];
  /** Of every record, and of those that were removed. */
  lineages: ReadonlyMap<Id, Lineage>;
  /** These two throw a Refusal that names an invalid row. */
  item(id: Id): Item | undefined;
  character(id: Id): Character | undefined;
  /** The characters that an item names, without checking the item. */
  linksOf(id: Id): readonly Id[];
  photo(id: Id): Photo | undefined;
}

const isRow = (value: unknown): value is Row =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
const isCount = (value: unknown): value is number => Number.isSafeInteger(value) && (value as number) >= 0;
const damaged = (part: string) =>
  new Refusal(t`This backup is damaged: its “${part}” is missing or not valid.`);

function parse(text: string): Row {
  let data: unknown;
  try {
    data = JSON.parse(text);
  } catch {
    throw new Refusal(t`This backup is damaged: its records are cut off or are not JSON.`);
  }
  if (!isRow(data) || !isCount(data.schemaVersion) || data.schemaVersion < 1)
    throw new Refusal(t`This file is not a Doll Journal backup.`);
  if (data.schemaVersion > SCHEMA_VERSION) throw new Refusal(t`Update the app to restore this backup`);
  return data;
}

/** What this app adds to the format may be left out. */
const OPTIONAL_TABLES = ['details', 'wishes', 'lineages'];

function tableOf(data: Row, table: string): Row[] {
  const rows = data[table] ?? (OPTIONAL_TABLES.includes(table) ? [] : null);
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

/** For each item, the places of its rows in a table. Refuses a row that has no owner, or that stands twice. */
function indexRows(
  table: string,
  rows: Row[],
  ownerKey: string,
  hasOwner: (id: Id) => boolean,
): Map<Id, number[]> {
  const allowsMany = table === 'instalments' || table === 'makeupSessions';
  const places = new Map<Id, number[]>();
  rows.forEach((row, index) => {
    const owner = row[ownerKey];
    if (typeof owner !== 'string' || !hasOwner(owner))
      throw invalidRow(table, index, t`It belongs to nothing in the backup.`);
    const earlier = places.get(owner);
    if (earlier?.some((other) => !allowsMany || rows[other]!.id === row.id))
      throw invalidRow(table, index, t`It stands there twice.`);
    if (earlier) earlier.push(index);
    else places.set(owner, [index]);
  });
  return places;
}

function readLineages(rows: Row[]): Map<Id, Lineage> {
  const isRevision = (revision: unknown) => typeof revision === 'string' && /^[\w-]{1,64}$/.test(revision);
  return new Map(
    rows.map(({ id, revisions }, index) => {
      if (
        typeof id !== 'string' ||
        !Array.isArray(revisions) ||
        revisions.length === 0 ||
        !revisions.every(isRevision)
      ) {
        throw invalidRow('lineages', index, '');
      }
      return [id, [...new Set<string>(revisions)]];
    }),
  );
}

function readPhotos(rows: Row[]): Map<Id, Photo> {
  return new Map(
    rows.map(({ id, width, height }, index) => {
      if (typeof id !== 'string' || !isCount(width) || !isCount(height))
        throw invalidRow('photos', index, '');
      return [id, { id, width, height, crc32: null }];
    }),
  );
}

function itemReader(data: Row) {
  const placesIn = {} as Record<keyof ItemTables, Map<Id, number[]>>;
  // Shared, so that an item's id is checked once and not in every table.
  const checkerOf = memoize(fieldChecker);
  const tables = ITEM_TABLE_NAMES.map((table) => {
    const rows = tableOf(data, table);
    const owners = placesIn[table === 'instalments' ? 'purchases' : 'items'];
    placesIn[table] =
      table === 'items'
        ? indexRows(table, rows, 'id', () => true)
        : indexRows(table, rows, 'itemId', (id) => owners.has(id));
    return { table, rows, read: rowReader(table, ITEM_TABLES[table], checkerOf) };
  });
  // Without instalments, the format's `paymentStatus` is the one that was set by hand.
  for (const row of tableOf(data, 'purchases')) {
    if (!('manualStatus' in row) && !placesIn.instalments.has(row.itemId as Id))
      row.manualStatus = row.paymentStatus;
  }
  function read(id: Id): Item | undefined {
    const own = tables.map(({ table, rows, read }) => [
      table,
      (placesIn[table].get(id) ?? []).map((place) => read(rows[place]!, place)),
    ]);
    const [item] = fromTables(Object.fromEntries(own) as ItemTables);
    const problem = item && dayOrderProblem(item);
    if (problem) throw invalidRow('items', placesIn.items.get(id)![0]!, problem);
    return item;
  }
  function linksOf(id: Id): Id[] {
    const links = tables[0]!.rows[placesIn.items.get(id)?.[0] ?? -1]?.ocIds;
    return Array.isArray(links) ? links : [];
  }
  return { ids: [...placesIn.items.keys()], read, linksOf };
}

export function readData(text: string): BackupData {
  const data = parse(text);
  if (!backupRecordSchema.isValidSync(data.record)) throw damaged('record');
  const items = itemReader(data);
  const characterRows = tableOf(data, 'ocs');
  const characterPlaces = indexRows('ocs', characterRows, 'id', () => true);
  const readCharacter = rowReader<Character>('ocs', CHARACTER_FIELDS);
  const character = (id: Id) =>
    characterPlaces.get(id)?.map((place) => readCharacter(characterRows[place]!, place))[0];
  const characterIds = [...characterPlaces.keys()];
  const photos = readPhotos(tableOf(data, 'photos'));
  const lineages = readLineages(tableOf(data, 'lineages'));
  for (const id of [...items.ids, ...characterIds]) {
    if (!lineages.has(id)) lineages.set(id, [derivedRevision(contentOf(items.read(id) ?? character(id)!))]);
  }
  return {
    record: backupRecordSchema.cast(data.record, { stripUnknown: true }),
    settings: readSettings(data.settings),
    itemIds: items.ids,
    characterIds,
    lineages,
    item: items.read,
    character,
    linksOf: items.linksOf,
    photo: (id) => photos.get(id),
  };
}
