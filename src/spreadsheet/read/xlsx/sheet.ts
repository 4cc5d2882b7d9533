import { MAX_COLUMNS, tooManyColumns, type CellCounter } from '../limits';
import { cellAt, EMPTY, isFilled, tidy, type Cell, type Line } from '../table';
import { shownCell, type Shared, type StoredCell } from './cells';
import {
  isTrue,
  positionOf,
  targetOf,
  textRuns,
  type Package,
  type Position,
  type Relation,
} from './package';
import { readFloatingPictures } from './pictures';

/** A tab's filled rows, while they are being read. */
class Grid {
  private readonly rows = new Map<number, Line>();
  readonly hidden = new Set<number>();
  /** In points. */
  readonly heights = new Map<number, number>();

  constructor(
    private readonly name: string,
    private readonly counter: CellCounter,
  ) {}

  get({ row, column }: Position): Cell {
    return this.rows.get(row)?.cells[column] ?? EMPTY;
  }

  set({ row, column }: Position, cell: Cell): void {
    if (column >= MAX_COLUMNS) throw tooManyColumns(this.name);
    if (!this.rows.has(row)) {
      this.counter.addRow(0);
      this.rows.set(row, { number: row, cells: [], isHidden: this.hidden.has(row) });
    }
    const { cells } = this.rows.get(row)!;
    this.counter.addCells(Math.max(0, column + 1 - cells.length));
    while (cells.length < column) cells.push(EMPTY);
    cells[column] = cell;
  }

  add(at: Position, more: Partial<Cell>): void {
    this.set(at, { ...this.get(at), ...more });
  }

  /** The first cell learns how wide it is, and the filled rows below it repeat it. */
  merge(from: Position, to: Position): void {
    const first = this.get(from);
    if (!isFilled(first)) return;
    if (to.column > from.column) this.add(from, { span: to.column - from.column + 1 });
    this.counter.addCells(to.row - from.row);
    for (let row = from.row + 1; row <= to.row; row += 1) {
      const line = this.rows.get(row);
      if (line && cellAt(line, from.column).text === '')
        this.add(
          { ...from, row },
          { ...first, comment: undefined, pictures: cellAt(line, from.column).pictures, isRepeat: true },
        );
    }
  }

  lines(): Line[] {
    return [...this.rows.values()].sort((a, b) => a.number - b.number);
  }
}

/** Gives the merged ranges, which are applied once the comments and pictures are in. */
async function readCells(
  parts: Package,
  path: string,
  relations: Map<string, Relation>,
  shared: Shared,
  grid: Grid,
) {
  const merges: [Position, Position][] = [];
  const runs = textRuns();
  let at: Position = { row: 0, column: -1 };
  let stored: StoredCell;
  await parts.visit(path, {
    open: {
      ...runs.open,
      row(attribute) {
        at = { row: Number(attribute('r')) || at.row + 1, column: -1 };
        if (isTrue(attribute('hidden'))) grid.hidden.add(at.row);
        if (attribute('ht')) grid.heights.set(at.row, Number(attribute('ht')));
      },
      c(attribute) {
        const reference = attribute('r');
        at = reference ? positionOf(reference) : { row: at.row, column: at.column + 1 };
        stored = {
          type: attribute('t'),
          metadata: attribute('vm'),
          style: Number(attribute('s')),
          value: '',
          formula: undefined,
        };
      },
      mergeCell(attribute) {
        const [from, to] = attribute('ref').split(':').map(positionOf);
        if (from && to && to.row >= from.row) merges.push([from, to]);
      },
      hyperlink(attribute) {
        const link = relations.get(attribute(':id'))?.target;
        const where = positionOf(attribute('ref'));
        const anchor = attribute('location') && `#${attribute('location')}`;
        if (link && isFilled(grid.get(where))) grid.add(where, { link: link + anchor });
      },
    },
    close: {
      ...runs.close,
      v: (text) => (stored.value = text),
      f: (text) => stored && (stored.formula = text),
      is: () => (stored.value = runs.take()),
      c() {
        const cell = shownCell(stored, shared);
        if (isFilled(cell)) grid.set(at, cell);
      },
    },
  });
  return merges;
}

// Excel repeats a threaded comment as a plain one, after a paragraph for older versions.
const THREAD_NOTICE = /^\[[^\]\n]+\]\n[^]*?linkid=870924\s+[^\n]*\n/;

async function readComments(parts: Package, path: string | undefined, grid: Grid): Promise<void> {
  const runs = textRuns();
  let at: Position;
  await parts.visit(path, {
    open: { ...runs.open, comment: (attribute) => (at = positionOf(attribute('ref'))) },
    close: {
      ...runs.close,
      comment() {
        const comment = tidy(runs.take().replace(THREAD_NOTICE, ''));
        if (comment) grid.add(at, { comment });
      },
    },
  });
}

const USUAL_ROW_HEIGHT = 15;

export async function readSheet(
  parts: Package,
  path: string,
  shared: Shared,
  counter: CellCounter,
): Promise<Line[]> {
  counter.startTab();
  const grid = new Grid(parts.name, counter);
  const relations = await parts.relationsOf(path);
  const merges = await readCells(parts, path, relations, shared, grid);
  await readComments(parts, targetOf(relations, 'comments'), grid);
  for (const { row, column, offset, picture } of await readFloatingPictures(
    parts,
    targetOf(relations, 'drawing'),
  )) {
    // Dragged into place by hand, a picture often starts at the foot of the row above its own.
    const isOverhanging = offset > 0.7 * (grid.heights.get(row) ?? USUAL_ROW_HEIGHT);
    const at = { row: isOverhanging ? row + 1 : row, column };
    grid.add(at, { pictures: [...(grid.get(at).pictures ?? []), picture] });
  }
  for (const [from, to] of merges) grid.merge(from, to);
  return grid.lines();
}
