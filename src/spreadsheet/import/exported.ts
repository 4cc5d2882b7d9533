// Reads the rows of the journal's own export.
import { isDay, UNKNOWN_DAY } from '@/domain/days';
import { isUnpaid, settledOn } from '@/domain/payments/bill';
import { isFee } from '@/domain/payments/fees';
import { isForeign } from '@/domain/payments/foreign';
import { byKind } from '@/domain/payments/instalments';
import { purchaseFromVersion1 } from '@/domain/payments/version-1';
import { newMakeupSession, newPurchase } from '@/domain/records';
import { MAX_PAYMENTS } from '@/domain/schema/limits';
import { fold } from '@/domain/text';
import type { Instalment, MakeupSession, Purchase } from '@/domain/types';
import { readList } from '../lists-in-cells';
import type { FoundRow } from './collect';
import type { Row } from './row';
import { amountOf, listedPayments, statedPayments, withFullPayment } from './stated';

const isItemRow = (row: Row) => row.has('journalId') && row.has('category');
const isOrderRow = (row: Row) =>
  row.has('orderId') && !row.has('journalId') && row.has('purchase.deliveredAt');

/** Gives each further row to the item or order of its id. One added by hand to such a tab goes by its name. */
export function rowsByRecord(records: FoundRow[]): { items: FoundRow[]; orders: FoundRow[] } {
  if (!records.some(({ row }) => row.isExported)) return { items: records, orders: [] };
  const owners = new Map<string, FoundRow>();
  for (const record of records) {
    const { row } = record;
    if (isItemRow(row)) owners.set(row.text('journalId'), record).set(fold(row.text('name')), record);
    if (isOrderRow(row)) owners.set(row.text('orderId'), record);
  }

  const items = records.filter(({ row }) => {
    for (const key of ['journalId', 'orderId', 'orderShare'] as const) row.take(key);
    if (isOrderRow(row)) return false;
    const byName = row.columns.has('journalId') && !row.columns.has('category') ? fold(row.text('name')) : '';
    const owner = row.has('category')
      ? undefined
      : owners.get(row.text('orderId') || row.text('journalId') || byName);
    if (!owner) return true;
    row.take('name');
    owner.further.push(row);
    return false;
  });
  return { items, orders: records.filter(({ row }) => isOrderRow(row)) };
}

function paymentsIn(row: Row): Instalment[] {
  const isInPrice = row.take<boolean>('isInPrice');
  const payments = [...statedPayments(row).map(({ payment }) => payment), ...listedPayments(row)];
  return payments.map((payment) =>
    Object.assign(payment, { addedToTotal: isFee(payment.kind) && !isInPrice }),
  );
}

export function statedPurchase(row: Row, further: readonly Row[]): Purchase | null {
  if (!row.has('purchase.deliveredAt') && !row.mentions('purchase')) return null;
  const instalments = [row, ...further].flatMap(paymentsIn);
  if (instalments.splice(MAX_PAYMENTS).length > 0) row.report('tooMany');
  const purchase = {
    ...row.fill('purchase', newPurchase()),
    earlierPromises: [...new Set(readList(row.take('purchase.earlierPromises') ?? '').filter(isDay))],
    instalments: instalments.sort(byKind),
  };
  if (instalments.length > 0) purchase.manualStatus = null;
  // These two columns only sum up the payments, so they differ from them only where the file was edited.
  const sums = { paid: settledOn(purchase), owed: amountOf(instalments.filter(isUnpaid)) };
  if (purchase.cancelledAt || row.peek('sale.buyerTakesOver')) sums.owed = 0;
  for (const key of ['paid', 'owed'] as const)
    if ((row.amount(key) ?? sums[key]) !== sums[key]) row.keep(key, 'disagrees');
  // Version 1 did not say which fees were added to the price.
  const fees = amountOf(instalments.filter(({ addedToTotal }) => addedToTotal));
  if (fees > (purchase.totalPrice ?? 0) && !isForeign(purchase))
    for (const payment of instalments) payment.addedToTotal = false;
  const isOfVersion1 = row.has('purchase.paidBeforeCancelling') || row.has('purchase.totalBeforeCancelling');
  return isOfVersion1 ? purchaseFromVersion1(purchase) : withFullPayment(purchase);
}

export function statedMakeup(row: Row): MakeupSession[] {
  if (!row.has('makeup.returnedAt') && !row.mentions('makeup')) return [];
  const session = row.fill('makeup', newMakeupSession());
  const { sentAt, returnedAt } = session;
  return [
    {
      ...session,
      returnedAt: returnedAt && (row.dayAfter(sentAt, returnedAt, 'makeup.returnedAt') ?? UNKNOWN_DAY),
    },
  ];
}
