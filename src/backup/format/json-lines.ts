// `data.json` is plain JSON, laid out so that it can be parsed a line at a time while the screen keeps moving.
import type { Row } from '@/domain/shape';
import { breathe } from '@/platform/breathe';

const TABLE_START = /^,"(\w+)":\[$/;

export const lineOf = (rows: readonly object[]): string => JSON.stringify(rows).slice(1, -1);

export function joinLines(head: object, tables: ReadonlyMap<string, string[]>): string {
  const lines = Array.from(tables, ([name, rows]) => `,"${name}":[\n${rows.join('\n,')}\n]`);
  return [JSON.stringify(head).slice(0, -1), ...lines, '}\n'].join('\n');
}

async function parseLines([head, ...lines]: string[]): Promise<Row> {
  const data = JSON.parse(`${head}}`) as Row;
  let rows: unknown[] = [];
  for (const line of lines) {
    const [, table] = TABLE_START.exec(line) ?? [];
    if (table) data[table] = rows = [];
    if (table || line === ']') continue;
    for (const row of JSON.parse(`[${line.replace(/^,/, '')}]`)) rows.push(row);
    await breathe();
  }
  return data;
}

/** Text in any other layout, such as a file that was edited by hand, is parsed in one go. */
export async function parseJson(text: string): Promise<unknown> {
  const isLaidOut = TABLE_START.test(text.split('\n', 2)[1] ?? '') && text.endsWith('\n]\n}\n');
  return isLaidOut
    ? parseLines(text.split('\n').slice(0, -2)).catch(() => JSON.parse(text))
    : JSON.parse(text);
}
