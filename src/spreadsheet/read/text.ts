import { t } from '@lingui/core/macro';
import Papa from 'papaparse';
import { Refusal } from '@/domain/refusal';
import { HEADERS } from '../words/headers';
import {
  HEADER_ROOM,
  MAX_CELLS,
  MAX_COLUMNS,
  MAX_ROWS,
  MB,
  notASpreadsheet,
  CellCounter,
  tooManyCells,
  tooManyColumns,
  tooManyRows,
} from './limits';
import { cellMaker, type Line, type Table } from './table';

const SEPARATORS = ['\t', ';', ',', '|', '，'];
const SAMPLE_LENGTH = 100_000;
/** A spreadsheet has no more, even counting empty ones. */
const LAST_ROW = 2 ** 20;

/** The separator that gives a header of known words, or else the most rows of one width. */
function separatorOf(text: string): string {
  function score(delimiter: string): number {
    if (!text.includes(delimiter)) return 0;
    const rows = Papa.parse<string[]>(text, { delimiter, preview: HEADER_ROOM }).data;
    const split = rows.filter((row) => row.length > 1).map((row) => row.slice(0, MAX_COLUMNS));
    const known = split.map((row) => row.filter((cell) => HEADERS.meaningOf(cell)).length - 1);
    const alike = split.map((row) => split.filter((other) => other.length === row.length).length);
    return Math.max(0, ...known) * HEADER_ROOM + Math.max(0, ...alike);
  }
  const scores = SEPARATORS.map(score);
  const best = Math.max(...scores);
  // One column of names may hold a comma here and there.
  const isOneColumn = best <= 1 && text.trim().includes('\n');
  return isOneColumn && !text.startsWith('"') ? '\t' : SEPARATORS[scores.indexOf(best)]!;
}

/** Excel may write separators down to the last row that was ever formatted. */
function withoutEmptyEnd(text: string): string {
  const isBlank = (code: number) => code <= 32 || code === 44 || code === 59;
  let end = text.length;
  while (end > 0 && isBlank(text.charCodeAt(end - 1))) end -= 1;
  const lineEnd = text.slice(end, end + MAX_COLUMNS).search(/[\r\n]|$/);
  return text.slice(0, end && end + lineEnd);
}

/** Counting marks is many times quicker than parsing, so an absurd file is refused before it is parsed. */
function checkCellCount(name: string, text: string, delimiter: string): void {
  const separator = delimiter.charCodeAt(0);
  let [cells, rows, quotes] = [0, 0, 0];
  for (let at = 0; at < text.length && cells + rows <= MAX_CELLS; at += 1) {
    const code = text.charCodeAt(at);
    if (code === separator) cells += 1;
    else if (code === 34 && ++quotes > 2 * MAX_CELLS) throw notASpreadsheet(name);
    else if (code === 10 || (code === 13 && text.charCodeAt(at + 1) !== 10)) rows += 1;
  }
  if (cells + rows <= MAX_CELLS) return;
  if (rows > MAX_ROWS) throw tooManyRows(name);
  throw cells > rows * MAX_COLUMNS ? tooManyColumns(name) : tooManyCells(name);
}

// Many control characters, or markup, JSON and the like.
const NOT_CELLS = /([\0-\x08][^\0-\x08]*){30}|^[^\n]*\0[^\n]*\0|^\s*(<[!?a-z]|\{\s*["\\]|\[\s*[{[])/i;

const BULLET = /^ *(?:[-*•・]|\d+[.)]) +/gm;
const PRICE_AT_END = /(?<![,\s]) +(?:[-–—:] +)?([$€£¥￥] ?\d[\d.,]*|\d[\d.,]* ?[€元円]) *$/gm;

/** A list from a notes app, with lines such as "- Blue wig - $25", as cells. */
function fromNotes(text: string): string {
  if (text.length > SAMPLE_LENGTH || /[\t;|]|^"|,(?! |\d{3})|, "/m.test(text)) return text;
  const isUsual = (pattern: RegExp) => (text.match(pattern)?.length ?? 0) > text.split(/\n+/).length / 2;
  const bare = isUsual(BULLET) ? text.replace(BULLET, '') : text;
  return isUsual(PRICE_AT_END) ? bare.replace(PRICE_AT_END, '\t$1') : bare;
}

/** Reads CSV, TSV or pasted cells. */
export function readCsv(name: string, written: string): Table {
  const start = written.slice(0, 2000);
  if (NOT_CELLS.test(start)) throw notASpreadsheet(name);
  const whole = fromNotes(withoutEmptyEnd(written));
  const delimiter = separatorOf(whole.slice(0, SAMPLE_LENGTH).replace(/\r\n?/g, '\n'));
  if (whole.length > MAX_CELLS) checkCellCount(name, whole, delimiter);
  const text = whole
    .replace(/\r\n?/g, '\n')
    .replace(new RegExp(`([${delimiter}]) +(?="[^"\n]*" *([${delimiter}]|$))`, 'gm'), '$1');
  const cellOf = cellMaker(name);
  const counter = new CellCounter(name);
  const lines: Line[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Between tabs a quotation mark is often just that, as in `"Luna" head`.
    fastMode:
      (delimiter === '\t' && /(^|\t)"[^"\t\n]*("[^"\t\n]|\t)/m.test(text)) ||
      (text.length < 5 * MB && !text.includes('"')),
    step({ data, errors }) {
      row += 1;
      if (errors.length > 0) {
        throw new Refusal(
          t`Row ${row} of “${name}” has a quotation mark (") that is not closed where its cell ends. Mend that cell and try again.`,
        );
      }
      if (row > LAST_ROW) throw tooManyRows(name);
      let filled = data.length;
      while (filled > 0 && (data[filled - 1] === '' || cellOf(data[filled - 1]!).text === '')) filled -= 1;
      if (filled === 0) return;
      counter.addRow(filled);
      lines.push({ number: row, cells: data.slice(0, filled).map(cellOf), width: data.length });
    },
  });
  return { name: '', lines };
}
