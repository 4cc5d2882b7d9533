// Rows whose cells all read well, and that could still give a wrong price.
import { t } from '@lingui/core/macro';
import { MAX_AMOUNT } from '@/domain/money/amounts';
import { fold } from '@/domain/text';
import { isPrice, type SheetColumn } from '../layout/match-columns';
import { cellAt, columnLetter, type Line } from '../read/table';
import type { Interview } from './questions';
import { rowReader, type ListContext, type RowReader } from './read-row';
import type { Row } from './row';

/** Gives a test for rows whose cells stand under the wrong headers, as after a typed `1,200` without quotation marks. */
function shiftTest({ lines, interview }: ListContext, header: Line | undefined): (line: Line) => boolean {
  const room = header?.width ?? Infinity;
  const allEndInSeparator = lines.every(({ width = 0 }) => width > room);
  return ({ number: row, width = 0, cells }) =>
    (allEndInSeparator ? cells.length : width) > room &&
    interview.ask('shifted', () => ({
      text: t`Row ${row} has more cells than the header. A comma in a name or an amount may have moved them. What should happen to such rows?`,
      options: [
        { value: 'read', label: t`Read them as they stand` },
        { value: 'notes', label: t`Keep their cells in the notes` },
      ],
    })) === 'notes';
}

const whenShifted = (column: SheetColumn): SheetColumn =>
  ['name', 'category'].includes(column.target) ? column : { ...column, header: '', target: 'toNotes' };

/** Reads a sheet's rows. Of a shifted one it takes the name and the category, and leaves the rest for the notes. */
export function shiftAwareReader(
  columns: readonly SheetColumn[],
  header: Line | undefined,
  context: ListContext,
): RowReader {
  const readRow = rowReader(columns, context);
  const readShiftedRow = rowReader(columns.map(whenShifted), context);
  const isShifted = shiftTest(context, header);
  return (line, ...rest) => (isShifted(line) ? readShiftedRow : readRow)(line, ...rest);
}

/** Of columns that claim the same price and differ, the collector says which was paid. The rest go to the notes. */
export function withOnePrice(
  columns: SheetColumn[],
  lines: readonly Line[],
  interview: Interview,
): SheetColumn[] {
  return columns.map((column) => {
    const rivals = columns.filter(({ target }) => isPrice(target) && target === column.target);
    if (rivals.length < 2) return column;
    const first = rivals[0]!.index;
    const differing = lines.find((line) =>
      rivals.some(({ index }) => cellAt(line, index).text !== cellAt(line, first).text),
    );
    const answer =
      differing &&
      interview.ask(`price:${rivals.map(({ id }) => id).join()}`, () => ({
        quotesAmounts: true,
        text: t`Which column holds the price that you paid?`,
        options: rivals.map(({ id, index, header }) => ({
          value: id,
          label: `${header} (${columnLetter(index)}) · ${cellAt(differing, index).text || '–'}`,
        })),
      }));
    return column.id === (answer ?? rivals[0]!.id) ? column : { ...column, target: 'toNotes' };
  });
}

/** Where a row has several pieces and no total, its price may be that of one. */
export function priceAllPieces(row: Row, interview: Interview): void {
  const price = row.peek('price');
  if (!row.has('quantity') || !price || row.has('purchase.totalPrice')) return;
  const quantity = Number(/^[x×*]? ?(\d+)(\.0+)?\D*$/.exec(fold(row.text('quantity')))?.[1]);
  if (!(quantity > 1)) return;
  const number = row.place.row;
  const answer = interview.ask('quantity', () => ({
    text: t`Row ${number} has a quantity of ${quantity}. What is the price for?`,
    options: [
      { value: 'all', label: t`All the pieces in its row` },
      { value: 'each', label: t`One piece` },
    ],
  }));
  if (answer !== 'each') return;
  const total = Number(price) * quantity;
  const isTooLarge = total > MAX_AMOUNT;
  row.correct('price', isTooLarge ? null : total);
  row.keep('price', isTooLarge ? 'amount' : undefined);
}
