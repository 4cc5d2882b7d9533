// `data.json` is plain JSON, laid out so that it is written and parsed a line at a time while the screen keeps moving.
import type { Row } from '@/domain/schema/shape';
import { yieldIfDue } from '@/journal/progress';
import type { Bytes } from '@/platform/bytes';

const TABLE_START = /^,"(\w+)":\[$/;
const END = '\n]\n}\n';
const NEWLINE = 10;

export const lineOf = (rows: readonly object[]): string => JSON.stringify(rows).slice(1, -1);

/** The whole text in order: the tables' lines, and what stands between them. */
export function layOut<Line>(
  head: object,
  tables: ReadonlyMap<string, Line[]>,
  encode: (text: string) => Line,
): Line[] {
  const between = encode('\n,');
  const inTables = [...tables].flatMap(([name, lines], index) => [
    encode(`${index > 0 ? '\n]' : ''}\n,"${name}":[\n`),
    ...lines.flatMap((line, at) => (at > 0 ? [between, line] : [line])),
  ]);
  return [encode(JSON.stringify(head).slice(0, -1)), ...inTables, encode(END)];
}

const decode = (bytes: Bytes) => new TextDecoder().decode(bytes);

async function parseLines(bytes: Bytes): Promise<Row> {
  let start = bytes.indexOf(NEWLINE) + 1;
  const data = JSON.parse(`${decode(bytes.subarray(0, start))}}`) as Row;
  let rows: unknown[] | undefined;
  while (start <= bytes.length - END.length) {
    const end = bytes.indexOf(NEWLINE, start);
    const line = decode(bytes.subarray(start, end));
    start = end + 1;
    const [, table] = TABLE_START.exec(line) ?? [];
    if (table) data[table] = rows = [];
    if (table || line === ']') continue;
    for (const row of JSON.parse(`[${line.replace(/^,/, '')}]`)) rows!.push(row);
    await yieldIfDue();
  }
  return data;
}

/** Text in any other layout, such as a file that was edited by hand, is parsed in one go. */
export async function parseJson(bytes: Bytes): Promise<unknown> {
  const inOneGo = () => JSON.parse(decode(bytes));
  return decode(bytes.subarray(-END.length)) === END ? parseLines(bytes).catch(inOneGo) : inOneGo();
}
