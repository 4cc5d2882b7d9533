import { isDay, isKnown, monthsAfter } from '@/domain/days';
import { MAX_AMOUNT } from '@/domain/money/amounts';
import { splitSign } from '@/domain/money/currency-signs';
import { isAmountColumn, isIdColumn, isOfExports } from '../columns';
import { isPlaceholder } from '../layout/contents';
import { columnTitle, isPrice, type SheetColumn } from '../layout/match-columns';
import { splitAmount } from '../read/amounts';
import { cellAt, type Cell, type Line } from '../read/table';
import type { Day, PastDay } from '@/domain/types';
import { readerOf, type CellReader, type ColumnContext, type Reading } from './cells';
import { settleCurrencies, type Treatment } from './currencies';
import { isOfPurchase, labelled, numbered, Row, type Entry, type Place, type RowKey, type Slot } from './row';
import { askYear } from './spelling';

/** What is the same for all the columns of a list. */
export interface ListContext extends Omit<ColumnContext, 'header' | 'cells'> {
  lines: readonly Line[];
  treatmentOf(sign: string): Treatment;
}

/** Each once. */
export function filledIn(lines: readonly Line[], index: number): Cell[] {
  const filled = new Set<Cell>();
  for (const { cells } of lines) if (cells[index]?.text) filled.add(cells[index]);
  return [...filled];
}

interface ReadColumn extends Slot {
  index: number;
  read: CellReader;
  /** The currency that its header names. */
  sign: string;
}

const asNote: CellReader = (cell) => (isPlaceholder(cell) ? undefined : { value: null });

function prepare(columns: readonly SheetColumn[], context: ListContext): ReadColumn[] {
  return columns.flatMap((column, at): ReadColumn | [] => {
    const { index, header, target } = column;
    if (target === 'drop') return [];
    const common = { index, header, title: columnTitle(column), sign: splitSign(header).sign };
    if (target === 'toNotes') return { ...common, read: asNote, isAmount: false };
    const number = columns.slice(0, at + 1).filter((other) => other.target === target).length;
    const key = (
      number > 1 || target.startsWith('payment.')
        ? target.replace(/^(payment|other|shipping)\./, `$1${number}.`)
        : target
    ) as RowKey;
    const [module, field] = key.includes('.') ? key.split('.') : [];
    const read = readerOf(target, {
      ...context,
      header,
      cells: () => filledIn(context.lines, index),
    });
    return { ...common, key, module, field, read, isAmount: isAmountColumn(target) };
  });
}

const LINK_WORDS = /link|page|here|url|www\.|https?:|链接|リンク/i;

/** What a cell has besides its text. */
export function addAttachments(row: Row, { header, key }: Pick<Slot, 'header' | 'key'>, cell: Cell): void {
  const { text, pictures, comment, link } = cell;
  if (pictures) row.pictures.push(...pictures);
  if (comment) row.remarks.push(labelled(key === 'name' ? '' : header, comment));
  if (link && key !== 'wish.link' && link !== text) row.links.push(link);
  if (link && key === 'wish.link' && !LINK_WORDS.test(text)) row.remarks.push(labelled(header, text));
}

/** "30%" is of the price, and "10 Feb" after an order of "20 Nov" is in the year after. */
function settleRelativeCells(row: Row): void {
  for (const entry of row.entries) {
    const { share, dayOfYear, slot } = entry;
    if (share !== undefined) {
      const price = row.price ?? NaN;
      const isOfPrice =
        !/^(price|purchase\.totalPrice|sale\..*)$/.test(slot.key!) && price * share <= MAX_AMOUNT;
      if (isOfPrice) entry.value = Math.round(price * share);
      else row.keep(slot.key!, 'amount');
    }
    const ordered =
      dayOfYear && isKnown(entry.value as PastDay | null) && row.peek<Day>('purchase.orderDate');
    if (ordered && (entry.value as Day) < ordered && (entry.value as Day).slice(0, 4) === ordered.slice(0, 4))
      entry.value = monthsAfter(entry.value as Day, 12);
  }
}

const withoutExportMeaning = (column: SheetColumn): SheetColumn =>
  isOfExports(column.target) ? { ...column, target: 'toNotes' } : column;

function inYear(reading: Reading, year: string): Reading {
  const value = `${year}-${reading.dayOfYear}`;
  return isDay(value) ? { value, dayOfYear: reading.dayOfYear } : reading;
}

/** `year` is that of the tab or heading that the line stands under. */
export type RowReader = (line: Line, place: Place, year: string | undefined) => Row;

/** Decides how each column is spelled, and gives the reader of the list's rows. */
export function rowReader(all: readonly SheetColumn[], context: ListContext): RowReader {
  const ofExport = prepare(all, context);
  // A row that was added to an export by hand is read like any other.
  const ofOthers = all.some(({ target }) => isOfExports(target))
    ? prepare(all.map(withoutExportMeaning), context)
    : ofExport;
  const idAt = all.filter(({ target }) => isIdColumn(target)).map(({ index }) => index);
  const columns = numbered([...ofExport, ...ofOthers].flatMap(({ key }) => key ?? []));
  const currencyAt = all.find(({ target }) => target === 'currency')?.index ?? -1;
  const priceAt = all.find(({ target }) => isPrice(target))?.index ?? -1;

  function signOfRow(line: Line): string {
    const named = currencyAt >= 0 && cellAt(line, currencyAt);
    return !named || isPlaceholder(named)
      ? splitAmount(cellAt(line, priceAt).text).sign
      : splitSign(named.text).sign || named.text.toUpperCase();
  }

  return (line, place, year) => {
    const row = new Row(place, columns);
    const rowSign = signOfRow(line);
    for (const slot of idAt.some((index) => cellAt(line, index).text) ? ofExport : ofOthers) {
      const cell = line.cells[slot.index];
      if (!cell) continue;
      addAttachments(row, slot, cell);
      const isShared = cell.isRepeat && slot.isAmount;
      if (isShared && isOfPurchase(slot)) row.sharesAmount = true;
      const read = cell.text === '' || isShared ? undefined : slot.read(cell);
      if (!read) continue;
      const reading = read.dayOfYear
        ? inYear(read, year ?? askYear(cell, context.today, context.interview))
        : read;
      const text = (slot.key === 'wish.link' && cell.link) || cell.text;
      const { value, fault, share, dayOfYear } = reading;
      const entry: Entry = {
        slot,
        text,
        value,
        sign: slot.isAmount && value ? reading.sign || slot.sign || rowSign : undefined,
        share,
        dayOfYear,
        isUsed: slot.key === 'currency',
        isKept: Boolean(fault),
      };
      if (fault ?? reading.isRounded) row.report(fault ?? 'rounded', entry);
      row.add(entry);
    }
    settleCurrencies(row, context.treatmentOf);
    settleRelativeCells(row);
    return row;
  };
}
