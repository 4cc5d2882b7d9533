import { MAX_COLUMNS } from '../read/limits';
import { cellAt, isFilled, writtenIn, type Line } from '../read/table';
import { HEADERS } from '../words/headers';
import { fits } from './contents';

/** A tab with its headers down the side and an item in each column, turned. Its columns then count as rows. */
export function upright(lines: readonly Line[]): readonly Line[] {
  if (lines.length < 3 || lines.length > MAX_COLUMNS) return lines;
  const meaningsIn = (cells: Line['cells']) =>
    new Set(cells.flatMap((cell) => (fits('status', cell) ? [] : (HEADERS.meaningOf(cell.text) ?? []))));
  const down = meaningsIn(lines.flatMap((line) => writtenIn(line).slice(0, 1)));
  const isSideways =
    down.size >= Math.max(3, lines.length / 2) &&
    lines.every((line) => meaningsIn(writtenIn(line).slice(1)).size < 2);
  if (!isSideways) return lines;
  const width = Math.max(...lines.map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, at) => ({
    number: at + 1,
    cells: lines.map((line) => cellAt(line, at)),
  })).filter(({ cells }) => cells.some(isFilled));
}
