import { ALL_TABLES, KIND_NAMES, kindNamed, type Collection } from '@/domain/collection';
import type { Field } from '@/domain/field-kinds';
import type { KindName } from '@/domain/kinds';
import { batchesOf } from '@/domain/lists';
import { toDecimal } from '@/domain/money';
import type { Settings } from '@/domain/settings';
import type { Row } from '@/domain/shape';
import { paymentStatusOf } from '@/domain/status';
import { toTables, type Table } from '@/domain/tables';
import type { Id, Lineage, Photo, Purchase } from '@/domain/types';
import { VERSION } from '@/domain/upgrades';
import type { Bytes } from '@/platform/bytes';
import { yieldToUi } from '@/platform/yield-to-ui';
import { deflated, joinDeflated, type Deflated } from './deflated';
import { layOut, lineOf } from './json-lines';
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

const RECORDS_PER_LINE = 250;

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

type Lines<Line> = [table: string, line: Line][];

function linesOf(name: KindName, batch: object[], { record, settings }: Contents): Lines<string> {
  function rowOf({ columns }: Table, row: Row): Row {
    const written = exported(columns, row, record.light);
    if (!columns.manualStatus || record.light) return written;
    const paymentStatus = paymentStatusOf(row as object as Purchase);
    return Object.assign(written, { currency: settings.currency, paymentStatus });
  }
  const tables = [...toTables(kindNamed(name), batch)].filter(([, rows]) => rows.length > 0);
  return tables.map(([table, rows]) => [table.name, lineOf(rows.map((row) => rowOf(table, row)))]);
}

async function partsOf<Line>(
  contents: Contents,
  encode: (text: string) => Line,
  encodeRecords: (name: KindName, batch: object[]) => Lines<Line>,
): Promise<(Line | string)[]> {
  const { record, settings, collection, photos, lineages } = contents;
  const names = ['photos', 'lineages', ...ALL_TABLES.map(({ name }) => name)];
  const tables = new Map(names.map((name) => [name, [] as Line[]]));
  async function add<Value>(values: readonly Value[], write: (batch: Value[]) => Lines<Line>) {
    for (const batch of batchesOf(values, RECORDS_PER_LINE)) {
      for (const [table, line] of write(batch)) tables.get(table)!.push(line);
      await yieldToUi();
    }
  }
  for (const name of KIND_NAMES) await add<object>(collection[name], (batch) => encodeRecords(name, batch));
  const located = photos.map((photo) => ({ ...photo, localPath: photoPath(photo.id) }));
  await add(located, (batch) => [['photos', encode(lineOf(batch))]]);
  await add(
    Array.from(lineages, ([id, revisions]) => ({ id, revisions })),
    (batch) => [['lineages', encode(lineOf(batch))]],
  );
  return layOut(
    { schemaVersion: VERSION, record, settings: { ...settings, lastBackupAt: record.createdAt } },
    tables,
  );
}

export async function writeData(contents: Contents): Promise<Bytes> {
  const parts = await partsOf(contents, String, (name, batch) => linesOf(name, batch, contents));
  const bytes = new TextEncoder().encode(parts.join(''));
  checkDataSize(bytes.length);
  return bytes;
}

/** By a batch's first record. Records never change in place, so only the batch with the edit is written anew. */
const written = new WeakMap<object, { batch: object[]; lines: Lines<Deflated> }>();

/** All else that the last light backup held, by its text. */
let lastTexts = new Map<string, Deflated>();

/** For a light backup, which is made after every change. */
export async function writeDeflatedData(contents: Contents): Promise<ReturnType<typeof joinDeflated>> {
  const [earlierTexts, texts] = [lastTexts, (lastTexts = new Map())];
  const encode = (text: string) => {
    if (!texts.has(text)) texts.set(text, earlierTexts.get(text) ?? deflated(text));
    return texts.get(text)!;
  };
  const parts = await partsOf(contents, encode, (name, batch) => {
    const earlier = written.get(batch[0]!);
    if (earlier?.batch.length === batch.length && batch.every((record, at) => record === earlier.batch[at]))
      return earlier.lines;
    const lines: Lines<Deflated> = linesOf(name, batch, contents).map(([table, line]) => [
      table,
      deflated(line),
    ]);
    written.set(batch[0]!, { batch, lines });
    return lines;
  });
  const data = joinDeflated(parts.map((part) => (typeof part === 'string' ? encode(part) : part)));
  checkDataSize(data.size);
  return data;
}
