import { ALL_TABLES, KIND_NAMES, kindNamed, type Collection } from '@/domain/collection';
import { paymentStatusOf } from '@/domain/items/status';
import type { KindName } from '@/domain/kinds';
import { batchesOf } from '@/domain/lists';
import { toDecimal } from '@/domain/money/amounts';
import type { Field } from '@/domain/schema/field-kinds';
import type { Row } from '@/domain/schema/shape';
import { toTables, type Table } from '@/domain/schema/tables';
import type { Settings } from '@/domain/settings';
import type { Id, Lineage, Photo, Purchase } from '@/domain/types';
import { VERSION } from '@/domain/upgrades';
import { yieldIfDue } from '@/journal/progress';
import { layOut, lineOf } from './json-lines';
import { checkDataSize } from './limits';
import { photoPath } from './names';
import { deflated, joined, LAST_DEFLATED, plain, type Joined, type Piece } from './pieces';
import type { BackupRecord } from './record';

/** A whole journal at one moment. */
export interface Contents {
  record: BackupRecord;
  settings: Settings;
  collection: Collection;
  photos: readonly Photo[];
  lineages: ReadonlyMap<Id, Lineage>;
}

const RECORDS_PER_LINE = 100;

const isBlank = ({ kind, blank }: Field, value: unknown) =>
  kind !== 'choice' && (value === blank || (Array.isArray(value) && value.length === 0));

/** With amounts as decimal strings. A light backup leaves blanks out. */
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

type Lines = [table: string, line: Piece][];

async function linesOf(name: KindName, batch: object[], { record, settings }: Contents): Promise<Lines> {
  function rowOf({ columns }: Table, row: Row): Row {
    const written = exported(columns, row, record.light);
    if (!columns.manualStatus || record.light) return written;
    const paymentStatus = paymentStatusOf(row as object as Purchase);
    return Object.assign(written, { currency: settings.currency, paymentStatus });
  }
  const encode = record.light ? deflated : plain;
  const lines: Lines = [];
  for (const [table, rows] of toTables(kindNamed(name), batch)) {
    if (rows.length > 0) lines.push([table.name, encode(lineOf(rows.map((row) => rowOf(table, row))))]);
    await yieldIfDue();
  }
  return lines;
}

async function piecesOf(
  contents: Contents,
  encode: (text: string) => Piece,
  encodeRecords: typeof linesOf,
): Promise<Piece[]> {
  const { record, settings, collection, photos, lineages } = contents;
  const names = ['photos', 'lineages', ...ALL_TABLES.map(({ name }) => name)];
  const tables = new Map(names.map((name) => [name, [] as Piece[]]));
  async function add<Value>(values: readonly Value[], write: (batch: Value[]) => Lines | Promise<Lines>) {
    for (const batch of batchesOf(values, RECORDS_PER_LINE)) {
      for (const [table, line] of await write(batch)) tables.get(table)!.push(line);
      await yieldIfDue();
    }
  }
  for (const name of KIND_NAMES)
    await add<object>(collection[name], (batch) => encodeRecords(name, batch, contents));
  const located = photos.map((photo) => ({ ...photo, localPath: photoPath(photo.id) }));
  await add(located, (batch) => [['photos', encode(lineOf(batch))]]);
  await add(
    Array.from(lineages, ([id, revisions]) => ({ id, revisions })),
    (batch) => [['lineages', encode(lineOf(batch))]],
  );
  const head = { schemaVersion: VERSION, record, settings: { ...settings, lastBackupAt: record.createdAt } };
  return layOut(head, tables, encode);
}

/** By a batch's first record. Records never change in place, so only the batch with the edit is written anew. */
const written = new WeakMap<object, { batch: object[]; lines: Lines }>();

const rememberedLinesOf: typeof linesOf = async (name, batch, contents) => {
  const earlier = written.get(batch[0]!);
  if (earlier?.batch.length === batch.length && batch.every((record, at) => record === earlier.batch[at]))
    return earlier.lines;
  const lines = await linesOf(name, batch, contents);
  written.set(batch[0]!, { batch, lines });
  return lines;
};

/** All else that the last light backup held, by its text. */
let lastTexts = new Map<string, Piece>();

/** A light backup is made after every change, so it deflates only what is new. */
async function deflatedPiecesOf(contents: Contents): Promise<Piece[]> {
  const [earlierTexts, texts] = [lastTexts, (lastTexts = new Map())];
  const encode = (text: string) => texts.set(text, earlierTexts.get(text) ?? deflated(text)).get(text);
  return [...(await piecesOf(contents, encode, rememberedLinesOf)), LAST_DEFLATED];
}

/** `data.json`, deflated for a light backup. */
export async function writeData(contents: Contents): Promise<Joined> {
  const data = joined(
    await (contents.record.light ? deflatedPiecesOf(contents) : piecesOf(contents, plain, linesOf)),
  );
  checkDataSize(data.size);
  return data;
}
