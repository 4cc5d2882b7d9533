import { t } from '@lingui/core/macro';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { Refusal } from '@/domain/refusal';
import { signsOfStyles, withShownCells } from './shown-cells';
import { addLine, HEADER_ROOM, MAX_ROWS, notASpreadsheet, tooManyColumns, tooManyRows } from './table';
import type { Cell, Table } from './table';

const MAX_UNZIPPED_MB = 200;

// The reader fills in every cell before the last one, so a far cell is refused before it gets there.
const FILLED_PAST_COLUMN_200 = /[<:]c r="(G[S-Z]|[H-Z][A-Z]|[A-Z]{3})\d+"[^>/]*>/;
const FILLED_FAR_DOWN = /[<:]c r="[A-Z]+(\d{6,})"[^>/]*>/g;

function unzip(name: string, bytes: Uint8Array): Unzipped {
  let size = 0;
  return unzipSync(bytes, {
    filter(part) {
      if (!/^xl\/.*\.(xml|rels)$/.test(part.name)) return false;
      size += part.originalSize;
      if (size <= MAX_UNZIPPED_MB * 2 ** 20) return true;
      throw new Refusal(
        t`“${name}” holds more than ${MAX_UNZIPPED_MB} MB once it is unpacked. Save the sheet as CSV and try again.`,
      );
    },
  });
}

function prepareSheets(name: string, parts: Unzipped): void {
  const signs = signsOfStyles(strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()));
  for (const path of Object.keys(parts).filter((part) => part.startsWith('xl/worksheets/'))) {
    const xml = strFromU8(parts[path]!);
    if (FILLED_PAST_COLUMN_200.test(xml)) throw tooManyColumns(name);
    for (const [, row] of xml.matchAll(FILLED_FAR_DOWN))
      if (Number(row) > MAX_ROWS + HEADER_ROOM) throw tooManyRows(name);
    const shown = withShownCells(xml, signs);
    if (shown !== xml) parts[path] = strToU8(shown);
  }
}

function cellOf(value: unknown): Cell {
  // A second is added because a date at midnight can be stored a hair before it.
  if (value instanceof Date) return new Date(value.getTime() + 1000).toJSON()?.slice(0, 10) ?? '#####';
  return typeof value === 'number' ? value : String(value ?? '');
}

/** Reads every sheet of an XLSX file. */
export async function readWorkbook(name: string, bytes: Uint8Array): Promise<Table[]> {
  try {
    const parts = unzip(name, bytes);
    prepareSheets(name, parts);
    const from1904 = /date1904="(1|true)"/.test(strFromU8(parts['xl/workbook.xml']!));
    // Packed without compression, because to inflate a large part the reader wants a Worker, which phones lack.
    const sheets = await readXlsxFile(zipSync(parts, { level: 0 }).buffer as ArrayBuffer);
    return sheets.map(({ sheet, data }) => {
      const table: Table = { name: sheet, lines: [], from1904 };
      data.forEach((row, index) => addLine(table, index + 1, row.map(cellOf)));
      return table;
    });
  } catch (error) {
    throw error instanceof Refusal ? error : notASpreadsheet(name);
  }
}
