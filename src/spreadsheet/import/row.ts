import { t } from '@lingui/core/macro';
import type { Cents } from '@/domain/types';
import { COLUMNS } from '../columns';
import { splitAmount } from '../read/amounts';
import type { Cell, Line } from '../read/table';
import { splitSign } from '../words/currencies';
import { HEADERS, type ColumnKey } from '../words/headers';
import { isPlaceholder, readerOf, type Fault, type Sheet, type Value } from './cells';
import { columnLetter, isPrice } from './layout';
import { memoTest } from './spelling';

export type ProblemKind = Fault | 'order' | 'disagrees' | 'shortened' | 'unnamed' | 'notesCut';

export interface Problem {
  row: number;
  column: string;
  text: string;
  kind: ProblemKind;
}

interface Entry {
  header: string;
  title: string;
  cell: Cell;
  value: Value;
  /** The item holds what the cell says. Whatever is not used goes to the notes, so no cell is lost. */
  isUsed: boolean;
  /** It goes to the notes even when it is used. */
  isKept: boolean;
}

const FIELDS_OF = new Map<string, [ColumnKey, string][]>();
for (const key of HEADERS.meanings) {
  const [group, field] = key.split('.') as [string, string?];
  if (field) FIELDS_OF.set(group, [...(FIELDS_OF.get(group) ?? []), [key, field]]);
}

/** One row's cells, read. */
export class Row {
  readonly problems: Problem[] = [];
  /** The price as written, where it is in another currency and is not counted. */
  foreignPrice = '';
  private readonly entries: Entry[] = [];
  private readonly byKey = new Map<ColumnKey, Entry>();

  constructor(
    readonly number: number,
    /** The columns that the sheet has, filled in this row or not. */
    readonly columns: ReadonlySet<string>,
  ) {}

  add(entry: Entry, key?: ColumnKey): void {
    this.entries.push(entry);
    if (key && !this.byKey.has(key)) this.byKey.set(key, entry);
  }

  has(key: ColumnKey): boolean {
    return this.byKey.has(key);
  }

  text(key: ColumnKey): string {
    return String(this.byKey.get(key)?.cell ?? '');
  }

  peek(key: ColumnKey): Value | undefined {
    return this.byKey.get(key)?.value;
  }

  take<Type extends Value = string>(key: ColumnKey): Type | null | undefined {
    const entry = this.byKey.get(key);
    if (entry) entry.isUsed = true;
    return entry?.value as Type | null | undefined;
  }

  amount(key: ColumnKey): Cents | null | undefined {
    return this.take<Cents>(key);
  }

  /** Whether any column of a module says more than "no", "unknown" or 0. */
  mentions(module: string): boolean {
    return FIELDS_OF.get(module)!.some(([key]) => this.peek(key));
  }

  /** Takes what the row says of a module's fields. */
  fields<Shape>(module: string): Partial<Shape> {
    const values: Record<string, Value> = {};
    for (const [key, field] of FIELDS_OF.get(module)!) {
      const value = this.take<Value>(key);
      if (value || value === 0) values[field] = value;
    }
    return values as Partial<Shape>;
  }

  correct(key: ColumnKey, value: Value): void {
    this.byKey.get(key)!.value = value;
  }

  /** Keeps a cell in the notes, and lists it if it is a problem. */
  keep(key: ColumnKey, kind?: ProblemKind): void {
    const entry = this.byKey.get(key);
    if (entry) entry.isKept = true;
    if (kind)
      this.problems.push({ row: this.number, column: entry?.title ?? '', text: this.text(key), kind });
  }

  leftovers(): string[] {
    return this.entries
      .filter(({ isUsed, isKept }) => isKept || !isUsed)
      .map(({ header, cell }) => (header ? `${header}: ${cell}` : String(cell)));
  }
}

export function columnTitle({ header, index }: { header: string; index: number }): string {
  const letter = columnLetter(index);
  return header || t`Column ${letter}`;
}

/** Decides how each column is spelled, and gives the reader of the sheet's rows. */
export function rowReader(sheet: Sheet, currency: string): (line: Line) => Row {
  const isMemo = memoTest(currency, sheet.interview);
  const columns = sheet.columns
    .filter(({ target }) => target !== 'drop')
    .map((column) => {
      const key = column.target === 'toNotes' ? undefined : (column.target as ColumnKey);
      const read = key && readerOf(key, column.index, sheet);
      return { ...column, key, read, title: columnTitle(column), sign: splitSign(column.header).sign };
    });
  const keys = new Set(columns.map(({ target }) => target));
  const currencyAt = columns.find(({ key }) => key === 'currency')?.index ?? -1;
  const priceAt = columns.find(({ target }) => isPrice(target))?.index ?? -1;

  return ({ number, cells }) => {
    const row = new Row(number, keys);
    const named = isPlaceholder(cells[currencyAt] ?? '') ? '' : String(cells[currencyAt]);
    const rowSign = named
      ? splitSign(named).sign || named.toUpperCase()
      : splitAmount(cells[priceAt] ?? '').sign;
    for (const { index, header, title, key, read, sign } of columns) {
      const cell = cells[index] ?? '';
      if (cell === '') continue;
      const reading = read ? read(cell) : isPlaceholder(cell) ? undefined : { value: null };
      if (!reading) continue;
      const isKept = Boolean(reading.fault);
      const entry = { header, title, cell, value: reading.value, isUsed: key === 'currency', isKept };
      if (reading.fault)
        row.problems.push({ row: number, column: title, text: String(cell), kind: reading.fault });
      if (key && COLUMNS[key].kind === 'amount' && entry.value) {
        const own = splitAmount(cell).sign;
        const written = own || sign || rowSign;
        if (isMemo(written)) {
          Object.assign(entry, { value: null, isKept: true, cell: own ? cell : `${written} ${cell}` });
          if (isPrice(key)) row.foreignPrice = String(entry.cell).slice(0, 80);
        }
      }
      row.add(entry, key);
    }
    return row;
  };
}
