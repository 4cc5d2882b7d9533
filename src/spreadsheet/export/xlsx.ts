import { strToU8, zipSync } from 'fflate';
import { daysBetween } from '@/domain/days';
import { smallestUnit, toDecimal } from '@/domain/money/amounts';
import type { Item } from '@/domain/types';
import type { Snapshot } from '@/journal/snapshot';
import type { Bytes } from '@/platform/bytes';
import { guard, unguard } from '../guard';
import { columnLetter } from '../read/table';
import { escapeMarkup } from './markup';
import { tabsOf, type ExportCell, type ExportTable } from './tables';

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;

// Each style's built-in number format. The date's is the reader's own short date.
const STYLES = { plain: 0, header: 49, text: 49, day: 14, amount: 4, wholeAmount: 3 };
const STYLE_NAMES = Object.keys(STYLES);

const STYLE_SHEET = `<styleSheet ${MAIN}>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border/></borders><cellStyleXfs count="1"><xf/></cellStyleXfs>
<cellXfs count="${STYLE_NAMES.length}">${Object.entries(STYLES)
  .map(
    ([name, id]) =>
      `<xf numFmtId="${id}" fontId="${Number(name === 'header')}" applyNumberFormat="1" applyFont="1"/>`,
  )
  .join('')}</cellXfs></styleSheet>`;

const [FIRST_DAY, ITS_SERIAL] = ['1970-01-01', 25_569];

function cellXml(cell: ExportCell, at: string, isHeader: boolean, hasCents: boolean): string {
  const tag = (style: keyof typeof STYLES, rest: string) =>
    `<c r="${at}" s="${STYLE_NAMES.indexOf(style)}"${rest}</c>`;
  if (cell === '') return '';
  if (typeof cell === 'string') {
    // The format reads `_x0041_` as a letter, and an import would take `'=x` for guarded text.
    const text = escapeMarkup(unguard(cell) === cell ? cell : guard(cell)).replace(
      /_(?=x[\dA-F]{4}_)/gi,
      '_x005F_',
    );
    return tag(isHeader ? 'header' : 'text', ` t="inlineStr"><is><t xml:space="preserve">${text}</t></is>`);
  }
  if ('day' in cell) return tag('day', `><v>${ITS_SERIAL + daysBetween(FIRST_DAY, cell.day)}</v>`);
  return tag(
    hasCents || cell.amount % 100 > 0 ? 'amount' : 'wholeAmount',
    `><v>${toDecimal(cell.amount)}</v>`,
  );
}

function sheetXml({ header, rows }: ExportTable, hasCents: boolean): string {
  const letters = header.map((_, index) => columnLetter(index));
  const top = [header, ...rows.slice(0, 100)];
  const widths = header.map((_, index) => {
    // A Chinese or Japanese character is about two letters wide.
    const lengths = top.map(({ [index]: cell }) =>
      typeof cell === 'string' ? cell.replace(/[\u3000-\uffef]/g, '..').length : 10,
    );
    return `<col min="${index + 1}" max="${index + 1}" width="${Math.min(40, Math.max(...lengths)) + 3}" customWidth="1"/>`;
  });
  const lines = [header, ...rows].map(
    (cells, at) =>
      `<row r="${at + 1}">${cells.map((cell, index) => cellXml(cell, letters[index]! + (at + 1), at === 0, hasCents)).join('')}</row>`,
  );
  const frozen = '<pane xSplit="1" ySplit="1" topLeftCell="B2" activePane="bottomRight" state="frozen"/>';
  return `<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0">${frozen}</sheetView></sheetViews><cols>${widths.join('')}</cols><sheetData>${lines.join('')}</sheetData></worksheet>`;
}

const relationsXml = (relations: [type: string, target: string][]) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relations
    .map(
      ([type, target], at) =>
        `<Relationship Id="rId${at + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
    )
    .join('')}</Relationships>`;

export function writeXlsx(items: readonly Item[], snapshot: Snapshot): Bytes {
  const tabs = tabsOf(items, snapshot);
  const hasCents = smallestUnit(snapshot.settings.currency) === 1;
  const sheets = tabs.map(
    ({ name }, at) => `<sheet name="${escapeMarkup(name)}" sheetId="${at + 1}" r:id="rId${at + 1}"/>`,
  );
  const inWorkbook = [
    ...tabs.map((tab, at) => ({
      type: 'worksheet',
      path: `worksheets/sheet${at + 1}.xml`,
      xml: sheetXml(tab, hasCents),
    })),
    { type: 'styles', path: 'styles.xml', xml: STYLE_SHEET },
  ];
  const types = [...inWorkbook, { type: 'sheet.main', path: 'workbook.xml' }].map(
    ({ type, path }) =>
      `<Override PartName="/xl/${path}" ContentType="${XLSX_TYPE.replace(/sheet$/, type)}+xml"/>`,
  );
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/>${types.join('')}</Types>`,
    '_rels/.rels': relationsXml([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationsXml(inWorkbook.map(({ type, path }) => [type, path])),
    ...Object.fromEntries(inWorkbook.map(({ path, xml }) => [`xl/${path}`, xml])),
  };
  const declaration = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
  const files = Object.entries(parts).map(([path, xml]) => [path, strToU8(declaration + xml)]);
  return zipSync(Object.fromEntries(files), { level: 2 }) as Bytes;
}
