import { t } from '@lingui/core/macro';
import Papa from 'papaparse';
import { Refusal } from '@/domain/refusal';
import { HEADERS } from '../words/headers';
import { addLine, HEADER_ROOM, notASpreadsheet, type Table } from './table';

const SEPARATORS = ['\t', ';', ',', '|', '，'];
const SAMPLE_LENGTH = 100_000;

/** The separator that gives a header of known words, or else the most rows of one width. */
function separatorOf(text: string): string {
  function score(delimiter: string): number {
    const rows = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), { delimiter, preview: HEADER_ROOM }).data;
    const split = rows.filter((row) => row.length > 1);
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

/** Reads CSV, TSV or pasted cells. */
export function readText(name: string, written: string): Table {
  const start = written.slice(0, 2000);
  if (/\0|([\x01-\x08][^\x01-\x08]*){9}|^\s*(<[!?a-z]|\{\s*["\\]|\[\s*[{[])/i.test(start))
    throw notASpreadsheet(name);
  const text = written.replace(/\r\n?/g, '\n');
  const delimiter = separatorOf(text);
  // Between tabs a quotation mark is often just that, as in `"Luna" head`.
  const fastMode = delimiter === '\t' && /(^|\t)"[^"\t\n]*("[^"\t\n]|\t)/m.test(text) ? true : undefined;
  const table: Table = { name, lines: [] };
  let row = 0;
  Papa.parse<string[]>(
    text.replace(new RegExp(`([${delimiter}]) +(?="[^"\n]*" *([${delimiter}]|$))`, 'gm'), '$1'),
    {
      delimiter,
      newline: '\n',
      fastMode,
      step({ data, errors }) {
        row += 1;
        if (errors.length > 0) {
          throw new Refusal(
            t`Row ${row} of “${name}” has a quotation mark (") that is not closed where its cell ends. Mend that cell and try again.`,
          );
        }
        addLine(table, row, data);
      },
    },
  );
  return table;
}
