import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { t } from '@lingui/core/macro';
import chardet from 'chardet';
import { Refusal } from '@/domain/refusal';
import type { TaskControl } from '@/journal/progress';
import type { StoredFile } from '@/platform/files/types';
import { logError } from '@/platform/log';
import { listsOn } from '../layout/lists';
import { MAX_ROWS, MAX_TEXT_MB, MAX_WORKBOOK_MB, MB, notASpreadsheet, tooLarge, tooManyRows } from './limits';
import type { Table } from './table';
import { readCsv } from './text';
import { readWorkbook } from './xlsx/workbook';

/** What the collector handed over. */
export interface Source {
  name: string;
  /** Those that hold anything. */
  tables: Table[];
  /** For a text file, so that it can be read again in another encoding. */
  text?: { bytes: Uint8Array; encoding: string; sample: string };
  /** Why a text file gave no table. Another encoding may still give one. */
  refusal?: string;
}

function checkSize(name: string, size: number, megabytes: number): void {
  if (size > megabytes * MB) throw tooLarge(name, megabytes);
}

function sourceOf(name: string, all: Table[]): Source {
  const tables = all.filter(({ lines }) => lines.length > 0);
  if (tables.length === 0) throw new Refusal(t`“${name}” is empty.`);
  // Reading leaves room for a header, and only now is it known how much of that the header takes.
  const isTooLong = (table: Table) => listsOn(table).some(({ lines }) => lines.length > MAX_ROWS);
  if (tables.some((table) => table.lines.length > MAX_ROWS && isTooLong(table))) throw tooManyRows(name);
  return { name, tables };
}

/** The text around the first letter that another encoding would show differently. */
function sampleOf(text: string): string {
  const at = text.search(/[^\0-\x7f]/);
  const from = Math.max(text.lastIndexOf('\n', at) + 1, at - 30);
  return at < 0 ? '' : text.slice(from, from + 80).split(/[\r\n]/)[0]!;
}

export function decodeSource(name: string, bytes: Uint8Array, encoding: string): Source {
  let sample = '';
  try {
    const text = legacyHookDecode(bytes, encoding);
    sample = sampleOf(text);
    return { ...sourceOf(name, [readCsv(name, text)]), text: { bytes, encoding, sample } };
  } catch (error) {
    if (!(error instanceof Refusal)) logError('reading a text file', error);
    const { message } = error instanceof Refusal ? error : notASpreadsheet(name);
    return { name, tables: [], text: { bytes, encoding, sample }, refusal: message };
  }
}

export function pastedSource(text: string): Source {
  const name = t`Pasted cells`;
  checkSize(name, text.length, MAX_TEXT_MB);
  return sourceOf(name, [readCsv(name, text)]);
}

// PDF, PNG, JPEG, GIF, WebP, HEIC and video, gzip.
const OTHER_FORMATS = /^(%PDF|\x89PNG|\xff\xd8\xff|GIF8|RIFF|[^]{4}ftyp|\x1f\x8b)/;
const OLD_OR_LOCKED_EXCEL = '\xd0\xcf\x11\xe0';

const SAMPLE_BYTES = 20_000;

/** From the first line that is not plain ASCII, since only such lines tell encodings apart. */
function encodingOf(bytes: Uint8Array): string {
  let at = 0;
  while (at < bytes.length && bytes[at]! < 0x80 && bytes[at] !== 0) at += 1;
  const from = at < SAMPLE_BYTES / 2 ? 0 : at - 100;
  const end = bytes.indexOf(10, from + SAMPLE_BYTES);
  const sample = bytes.subarray(from, Math.min(end < 0 ? Infinity : end, from + 2 * SAMPLE_BYTES));
  // Letters in another encoding are hardly ever valid UTF-8.
  const isUtf8 = bytes[0]! < 0xfe && !/[\0\x1b\ufffd]/.test(legacyHookDecode(sample, 'utf-8'));
  return isUtf8 ? 'UTF-8' : chardet.detect(sample)!;
}

export async function openSource(
  file: Omit<StoredFile, 'source'>,
  control: TaskControl = {},
): Promise<Source> {
  const { name, size } = file;
  if (size === 0) return sourceOf(name, []);
  const signature = String.fromCharCode(...(await file.read(0, Math.min(8, size))));
  if (signature.startsWith('PK\x03\x04')) {
    checkSize(name, size, MAX_WORKBOOK_MB);
    return sourceOf(name, await readWorkbook(file, control));
  }
  if (signature.startsWith(OLD_OR_LOCKED_EXCEL))
    throw new Refusal(
      t`“${name}” is in an old format or has a password. Save it as XLSX or CSV, without a password.`,
    );
  if (OTHER_FORMATS.test(signature)) throw notASpreadsheet(name);
  checkSize(name, size, MAX_TEXT_MB);
  const bytes = await file.read(0, size);
  return decodeSource(name, bytes, encodingOf(bytes));
}
