import { readFileSync } from 'node:fs';
import { strToU8, zipSync } from 'fflate';
import { collectionOf, mapKinds, type Collection } from '@/domain/collection';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { Journal } from '@/journal/journal';
import { indexed, snapshotOf } from '@/journal/snapshot';
import { NO_CHOICES, type Choices, type Destination } from '@/spreadsheet/import/choices';
import { previewImport } from '@/spreadsheet/import/preview';
import { isOpen } from '@/spreadsheet/import/questions';
import { importPreview } from '@/spreadsheet/import/write';
import { openSource, type Source } from '@/spreadsheet/read/source';

export const TODAY = '2027-03-10';

export const sample = (name: string) => readFileSync(`${__dirname}/../src/spreadsheet/samples/${name}`);

export function open(content: string | Uint8Array, name = 'list.csv') {
  const bytes = new Uint8Array(typeof content === 'string' ? strToU8(content) : content);
  return openSource({ name, size: bytes.length, read: async (at, length) => bytes.slice(at, at + length) });
}

export function snapshotWith(records: Partial<Collection>, currency = 'USD') {
  const all = collectionOf((name) => records[name] ?? []);
  const settings = { ...DEFAULT_SETTINGS, currency };
  return snapshotOf({ isWhole: true, records: mapKinds((name) => indexed(all[name])), settings, device: {} });
}

type Options = Partial<Choices & Destination>;

/** With the new items at hand, and the ids of the questions that are still open. */
export function previewOf({ tables, refusal }: Source, options: Options = {}) {
  if (refusal) throw new Error(refusal);
  const given = {
    ...NO_CHOICES,
    items: [],
    characters: [],
    orders: [],
    currency: 'USD',
    today: TODAY,
    ...options,
  };
  const result = previewImport(tables, given, given);
  const asked = result.questions.filter(isOpen).map(({ id }) => id);
  return { ...result, asked, items: result.added.map(({ item }) => item) };
}

export type Previewed = ReturnType<typeof previewOf>;

export const preview = async (content: string | Uint8Array, options?: Options) =>
  previewOf(await open(content), options);

export async function importInto(journal: Journal, content: string | Uint8Array, options?: Options) {
  const result = await preview(content, { ...journal.snapshot, ...options });
  return { ...result, ...(await importPreview(journal, result, { name: 'list.csv', choices: NO_CHOICES })) };
}

type Written = string | number | Date | { amount: number; format: string } | { error: string };

/** An XLSX file. A `Date` becomes a serial number with a date format, as Excel stores it. */
export function workbook(sheets: Record<string, Written[][]>, from1904 = false) {
  const SCHEMAS = 'http://schemas.openxmlformats.org';
  const names = Object.keys(sheets);
  const formats: string[] = [];
  function cell(value: Written, at: string) {
    if (typeof value === 'number') return `<c r="${at}"><v>${value}</v></c>`;
    if (typeof value === 'string')
      return value && `<c r="${at}" t="inlineStr"><is><t>${value.replaceAll('&', '&amp;')}</t></is></c>`;
    if ('error' in value) return `<c r="${at}" t="e"><f>1/0</f><v>${value.error}</v></c>`;
    if ('format' in value)
      return `<c r="${at}" s="${1 + formats.push(value.format)}"><f>A1</f><v>${value.amount}</v></c>`;
    return `<c r="${at}" s="1"><v>${value.getTime() / 86_400_000 + (from1904 ? 24107 : 25569)}</v></c>`;
  }
  const rowsOf = (name: string) =>
    sheets[name]!.map(
      (row, y) =>
        `<row r="${y + 1}">${row.map((value, x) => cell(value, `${String.fromCharCode(65 + x)}${y + 1}`)).join('')}</row>`,
    ).join('');
  const link = (id: string, type: string, target: string) =>
    `<Relationship Id="${id}" Type="${SCHEMAS}/officeDocument/2006/relationships/${type}" Target="${target}"/>`;
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${SCHEMAS}/officeDocument/2006/relationships"><workbookPr date1904="${Number(from1904)}"/><sheets>${names.map((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="r${n}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_, n) => link(`r${n}`, 'worksheet', `worksheets/sheet${n}.xml`)).join('')}${link('s', 'styles', 'styles.xml')}</Relationships>`,
    ...Object.fromEntries(
      names.map((name, n) => [
        `xl/worksheets/sheet${n}.xml`,
        `<worksheet><sheetData>${rowsOf(name)}</sheetData></worksheet>`,
      ]),
    ),
    'xl/styles.xml': `<styleSheet><numFmts>${formats.map((code, n) => `<numFmt numFmtId="${164 + n}" formatCode="${code.replaceAll('"', '&quot;')}"/>`).join('')}</numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/>${formats.map((_, n) => `<xf numFmtId="${164 + n}"/>`).join('')}</cellXfs></styleSheet>`,
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])));
}
