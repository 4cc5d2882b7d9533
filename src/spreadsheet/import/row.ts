import { isKnown } from '@/domain/days';
import type { Exchange } from '@/domain/payments/foreign';
import type { Cents, Day, PastDay } from '@/domain/types';
import type { Picture } from '../read/table';
import type { ColumnKey } from '../words/headers';
import type { Fault, Reading, Value } from './cells';

export type ProblemKind =
  Fault | 'order' | 'disagrees' | 'shortened' | 'unnamed' | 'notesCut' | 'rounded' | 'pictures' | 'tooMany';

/** Where a row stands in the file. */
export interface Place {
  key: string;
  /** Empty unless the file has several tabs. */
  tab: string;
  row: number;
}

export interface Problem extends Place {
  column: string;
  text: string;
  kind: ProblemKind;
}

/** Numbered payments and further fees are modules of their own: `payment2.amount`. */
export type RowKey = ColumnKey | `${'payment' | 'other' | 'shipping'}${number}.${string}`;

/** What all the cells of a column have in common. */
export interface Slot {
  header: string;
  title: string;
  key?: RowKey;
  /** The two halves of a key such as `sale.price`. */
  module?: string;
  field?: string;
  isAmount: boolean;
}

const OF_PURCHASE = /^(price|paid|owed|paidAt)$|^(purchase|deposit|final|(payment|other|shipping)\d*)\./;

export const isOfPurchase = ({ key = '' }: { key?: string }): boolean => OF_PURCHASE.test(key);

export interface Entry extends Reading {
  slot: Slot;
  text: string;
  /** Of an amount that was brought into the currency of the row's foreign price, what it is in the journal's. */
  inHome?: Cents;
  /** The item holds what the cell says. Whatever is not used goes to the notes, so no cell is lost. */
  isUsed: boolean;
  /** It goes to the notes even when it is used. */
  isKept: boolean;
}

export const numbered = (keys: readonly RowKey[]): Map<RowKey, number> =>
  new Map(Array.from(new Set(keys), (key, at) => [key, at]));

/** One row's cells, read. */
export class Row {
  readonly problems: Problem[] = [];
  readonly entries: Entry[] = [];
  readonly pictures: Picture[] = [];
  /** The addresses that its cells link to. */
  readonly links: string[] = [];
  /** Its cells' comments, and whatever else has no place but the notes. */
  readonly remarks: string[] = [];
  /** The price as written, where it is in another currency and is not counted. */
  foreignPrice = '';
  /** Where the amounts of its purchase are in another currency. */
  exchange: Exchange | undefined;
  /** It says nothing of payment or arrival, and is taken as paid and here. */
  saysOnlyPrice = false;
  /** Its price or a payment is merged with the row above, and is counted there. */
  sharesAmount = false;
  private readonly byColumn: (Entry | undefined)[];

  constructor(
    readonly place: Place,
    /** The columns that the list has, filled in this row or not, each with a number of its own. */
    readonly columns: ReadonlyMap<RowKey, number>,
  ) {
    this.byColumn = new Array(columns.size);
  }

  private entryOf(key: RowKey): Entry | undefined {
    const at = this.columns.get(key);
    return at === undefined ? undefined : this.byColumn[at];
  }

  add(entry: Entry): void {
    const { key } = entry.slot;
    this.entries.push(entry);
    if (key) this.byColumn[this.columns.get(key)!] ??= entry;
  }

  /** The journal's own export states everything, so nothing is concluded from its rows. */
  get isExported(): boolean {
    return this.has('journalId') || this.has('orderId');
  }

  /** Before its fees, or else with them. */
  get price(): Cents | null | undefined {
    return this.peek<Cents>('price') ?? this.peek<Cents>('purchase.totalPrice');
  }

  has(key: RowKey): boolean {
    return this.entryOf(key) !== undefined;
  }

  text(key: RowKey): string {
    return this.entryOf(key)?.text ?? '';
  }

  peek<Type extends Value = Value>(key: RowKey): Type | null | undefined {
    return this.entryOf(key)?.value as Type | null | undefined;
  }

  take<Type extends Value = string>(key: RowKey): Type | null | undefined {
    const entry = this.entryOf(key);
    if (entry) entry.isUsed = true;
    return entry?.value as Type | null | undefined;
  }

  amount(key: RowKey): Cents | null {
    return this.take<Cents>(key) ?? null;
  }

  /** Whether any column of a module says more than "no", "unknown" or 0. */
  mentions(module: string): boolean {
    return this.entries.some(({ slot, value }) => slot.module === module && value);
  }

  /** Takes what the row says of a module's fields, and writes it into `blank`. */
  fill<Shape extends object>(module: string, blank: Shape): Shape {
    const values = blank as Record<string, Value>;
    for (const { slot } of this.entries) {
      const value = slot.module === module ? this.take<Value>(slot.key!) : null;
      // A "no" in place of a day leaves it empty, while "Original box: no" is an answer.
      if (value || value === 0 || (value === false && module === 'details')) values[slot.field!] = value;
    }
    return blank;
  }

  /** The day of a cell, unless it comes before the one that it must follow: then it is kept in the notes only. */
  dayAfter(earlier: Day | null | undefined, later: PastDay | null, key: RowKey): PastDay | null {
    if (!earlier || !isKnown(later) || earlier <= later) return later;
    this.keep(key, 'order');
    return null;
  }

  correct(key: RowKey, value: Value): void {
    this.entryOf(key)!.value = value;
  }

  /** Keeps a cell in the notes, and lists it if it is a problem. */
  keep(key: RowKey, kind?: ProblemKind): void {
    const entry = this.entryOf(key);
    if (entry) entry.isKept = true;
    if (kind) this.report(kind, entry);
  }

  report(kind: ProblemKind, entry?: Entry): void {
    this.problems.push({ ...this.place, column: entry?.slot.title ?? '', text: entry?.text ?? '', kind });
  }

  /** The lines for the notes. */
  leftovers(): string[] {
    const lines: string[] = [];
    for (const { isUsed, isKept, slot, text } of this.entries)
      if (isKept || !isUsed) lines.push(labelled(slot.header, text));
    lines.push(...this.remarks, ...this.links);
    return lines;
  }
}

export const labelled = (header: string, text: string): string => (header ? `${header}: ${text}` : text);
