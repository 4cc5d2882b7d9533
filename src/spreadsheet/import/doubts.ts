// Rows whose cells all read well, and that could still give a wrong price.
import { t } from '@lingui/core/macro';
import { MAX_AMOUNT } from '@/domain/money';
import { fold } from '@/domain/text';
import type { Line } from '../read/table';
import type { Sheet } from './cells';
import type { SheetColumn } from './layout';
import type { Interview } from './questions';
import { rowReader, type Row } from './row';

/** Gives a test for rows whose cells stand under the wrong headers, as after a typed `1,200` without quotation marks. */
function shiftTest({ lines, interview }: Sheet, header: Line | undefined): (line: Line) => boolean {
  const room = header?.width ?? Infinity;
  const allEndInSeparator = lines.every(({ width }) => width > room);
  return ({ number: row, width, cells }) =>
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
  sheet: Sheet,
  header: Line | undefined,
  currency: string,
): (line: Line) => Row {
  const readRow = rowReader(sheet, currency);
  const readShiftedRow = rowReader({ ...sheet, columns: sheet.columns.map(whenShifted) }, currency);
  const isShifted = shiftTest(sheet, header);
  return (line) => (isShifted(line) ? readShiftedRow(line) : readRow(line));
}

/** Where a row has several pieces and no total, its price may be that of one. */
export function priceAllPieces(row: Row, interview: Interview): void {
  const price = row.peek('price');
  if (!row.has('quantity') || !price || row.has('purchase.totalPrice')) return;
  const quantity = Number(/^[x×*]? ?(\d+)(\.0+)?\D*$/.exec(fold(row.text('quantity')))?.[1]);
  if (!(quantity > 1)) return;
  const { number } = row;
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
