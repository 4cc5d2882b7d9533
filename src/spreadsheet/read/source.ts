import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { t } from '@lingui/core/macro';
import chardet from 'chardet';
import { Refusal } from '@/domain/refusal';
import type { StoredFile } from '@/platform/files/types';
import { notASpreadsheet, type Table } from './table';
import { readText } from './text';
import { readWorkbook } from './workbook';

const MAX_MB = 50;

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

function checkSize(name: string, size: number): void {
  if (size > MAX_MB * 2 ** 20)
    throw new Refusal(t`“${name}” is larger than ${MAX_MB} MB. Split it and import the parts.`);
}

function sourceOf(name: string, all: Table[]): Source {
  const tables = all.filter(({ lines }) => lines.length > 0);
  if (tables.length === 0) throw new Refusal(t`“${name}” is empty.`);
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
    return { ...sourceOf(name, [readText(name, text)]), text: { bytes, encoding, sample } };
  } catch (error) {
    const { message } = error instanceof Refusal ? error : notASpreadsheet(name);
    return { name, tables: [], text: { bytes, encoding, sample }, refusal: message };
  }
}

export function pastedSource(text: string): Source {
  const name = t`Pasted cells`;
  checkSize(name, text.length);
  return sourceOf(name, [readText(name, text)]);
}

// PDF, PNG, JPEG, GIF, WebP, HEIC and video, gzip.
const OTHER_FORMATS = /^(%PDF|\x89PNG|\xff\xd8\xff|GIF8|RIFF|[^]{4}ftyp|\x1f\x8b)/;
const OLD_OR_LOCKED_EXCEL = '\xd0\xcf\x11\xe0';

export async function openSource({ name, size, read }: Omit<StoredFile, 'source'>): Promise<Source> {
  checkSize(name, size);
  if (size === 0) return sourceOf(name, []);
  const bytes = await read(0, size);
  const signature = String.fromCharCode(...bytes.subarray(0, 8));
  if (signature.startsWith('PK\x03\x04')) return sourceOf(name, await readWorkbook(name, bytes));
  if (signature.startsWith(OLD_OR_LOCKED_EXCEL))
    throw new Refusal(
      t`“${name}” is in an old format or has a password. Save it as XLSX or CSV, without a password.`,
    );
  if (OTHER_FORMATS.test(signature)) throw notASpreadsheet(name);
  return decodeSource(name, bytes, chardet.detect(bytes)!);
}
