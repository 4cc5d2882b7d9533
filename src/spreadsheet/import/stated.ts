// The payments and the total that a row's cells state, before anything is concluded from them.
import { isKnown } from '@/domain/days';
import { MAX_FEE_LABEL } from '@/domain/fields';
import { memoizeByKey } from '@/domain/memoize';
import { MAX_AMOUNT, sumOf } from '@/domain/money/amounts';
import { addedBy, isFee } from '@/domain/payments/fees';
import { atRate } from '@/domain/payments/foreign';
import { isFullPayment } from '@/domain/payments/instalments';
import { newInstalment } from '@/domain/records';
import type { Cents, Day, Instalment, InstalmentKind, Purchase } from '@/domain/types';
import type { Row, RowKey } from './row';
import { readPayments } from './version-1';

export interface Stated {
  /** With its fees. */
  total: Cents | null;
  payments: Instalment[];
  /** Those of which the row does not say whether they are paid. */
  unticked: Instalment[];
  /** Deposits and numbered payments with no date: a collector writes these down once she has made them. */
  made: Instalment[];
  /** What the row says is paid, or still owed, in all. */
  paid: Cents | null;
  owed: Cents | null;
}

// It gets its id with its item.
const blankPayment = memoizeByKey((kind: InstalmentKind) => newInstalment(kind, { id: '' }));

export const paymentOf = (kind: InstalmentKind, values?: Partial<Instalment>): Instalment =>
  Object.assign({ ...blankPayment(kind) }, values);

export const amountOf = (payments: readonly Instalment[]): Cents => sumOf(payments, ({ amount }) => amount);
export const priceParts = (payments: readonly Instalment[]): Instalment[] =>
  payments.filter(({ kind }) => !isFee(kind));

/** What the first half of a key says of its payment, if it is one's. */
const paymentNamed = memoizeByKey((module: string) => {
  const name = /^(deposit|final|shipping|other|payment)\d*$/.exec(module)?.[1] as InstalmentKind | 'payment';
  return name && { name, amountKey: `${module}.amount` as RowKey, paidKey: `${module}.paidAt` as RowKey };
});

interface OwnPayment {
  payment: Instalment;
  isNumbered: boolean;
  /** The row says whether it is paid. */
  isTicked: boolean;
}

/** Each payment that has columns of its own. */
export function statedPayments(row: Row): OwnPayment[] {
  const payments: OwnPayment[] = [];
  const seen: string[] = [];
  for (const { slot } of row.entries) {
    const { module = '', field, header } = slot;
    const named = paymentNamed(module);
    if (!named || seen.includes(module)) continue;
    seen.push(module);
    const { name, amountKey, paidKey } = named;
    const amount = row.peek(amountKey);
    const numbered = module === 'payment1' && !row.mentions('deposit') ? 'deposit' : 'final';
    const kind =
      name === 'payment' ? (row.peek<InstalmentKind>(`${module}.kind` as RowKey) ?? numbered) : name;
    const payment = row.fill(module, paymentOf(kind));
    // "Customs" or "Agent fee" says what the fee is for.
    if (
      kind === 'other' &&
      !row.isExported &&
      field === 'amount' &&
      !/other|其他|その他|^fees$/i.test(header)
    )
      payment.label = header.slice(0, MAX_FEE_LABEL).trim();
    // In a collector's own sheet a lone 0 means that there is no such payment.
    if (row.mentions(module) || amount === null || (amount === 0 && row.isExported))
      payments.push({ payment, isNumbered: name === 'payment', isTicked: row.has(paidKey) });
  }
  return payments;
}

/** The single payment of something paid in full follows a later correction of the price. */
export function withFullPayment(purchase: Purchase): Purchase {
  const { totalPrice, instalments } = purchase;
  const price = totalPrice === null ? null : totalPrice - addedBy(instalments);
  // What a card was charged for a foreign price follows nothing.
  const isAtRate = ({ amount, foreignAmount }: Instalment) =>
    foreignAmount === null || amount === atRate(purchase, foreignAmount);
  for (const row of instalments)
    row.followsPrice = row.amount === price && isFullPayment(purchase, row) && isAtRate(row);
  return purchase;
}

/** Version 1 exported the payments that had no columns of their own in one cell. */
export function listedPayments(row: Row): Instalment[] {
  const listed = row.take('morePayments');
  const payments = listed ? readPayments(listed) : [];
  if (!payments) row.keep('morePayments', 'word');
  return payments ?? [];
}

/** The figure that the total starts from, and whether the fees are in it already. */
function baseOf(row: Row, { payments, paid, owed }: Stated): [base: Cents | null, holdsFees: boolean] {
  const parts = priceParts(payments);
  const total = row.amount('purchase.totalPrice');
  const price = row.peek<Cents>('price') ?? null;
  const stated = total ?? price;
  if (price === stated || price! + amountOf(payments) - amountOf(parts) === stated) row.take('price');
  if (stated !== null) {
    // Fees come on top of a price and are inside a total, unless the payments add up the other way.
    const addsUpTo = (some: Instalment[]) => parts.length > 0 && amountOf(some) === stated;
    return [stated, !addsUpTo(parts) && (total !== null || addsUpTo(payments))];
  }
  if (row.has('price') || row.has('purchase.totalPrice')) return [null, true];
  if (parts.some(({ kind }) => kind === 'final') && parts.every(({ amount }) => amount !== null))
    return [amountOf(parts), false];
  return [paid === null ? null : paid + (owed ?? 0), true];
}

/** "Balance" beside a deposit is the final payment, whether or not it has been paid since. */
function takeBalance(row: Row, figures: Stated): void {
  if (!figures.owed || figures.paid !== null) return;
  const parts = priceParts(figures.payments);
  const sum = amountOf(parts) + figures.owed;
  if (amountOf(parts) === 0 || sum !== (row.price ?? sum)) return;
  const final = parts.find(({ kind, amount }) => kind === 'final' && amount === null) ?? paymentOf('final');
  if (!parts.includes(final)) for (const list of [figures.payments, figures.unticked]) list.push(final);
  [final.amount, figures.owed] = [figures.owed, null];
}

export function statedIn(row: Row, today: Day): Stated {
  const own = statedPayments(row);
  const payments = own.map(({ payment }) => payment).concat(listedPayments(row));
  // What is dated in the future has not happened: it is due then.
  for (const payment of payments)
    if (isKnown(payment.paidAt) && payment.paidAt > today)
      [payment.dueDate, payment.paidAt] = [payment.dueDate ?? payment.paidAt, null];
  const figures: Stated = {
    total: null,
    payments,
    unticked: [],
    made: [],
    paid: row.amount('paid'),
    owed: row.amount('owed'),
  };
  for (const { payment, isNumbered, isTicked } of own) {
    if (isTicked) continue;
    figures.unticked.push(payment);
    if ((isNumbered || payment.kind === 'deposit') && !payment.dueDate) figures.made.push(payment);
  }
  takeBalance(row, figures);

  const [base, holdsFees] = baseOf(row, figures);
  const fees = payments.filter(({ kind }) => isFee(kind));
  const sum = base === null ? null : base + (holdsFees ? 0 : amountOf(fees));
  const isTooLarge = sum !== null && sum > MAX_AMOUNT;
  figures.total = isTooLarge ? Math.min(base!, MAX_AMOUNT) : sum;
  for (const fee of fees)
    fee.addedToTotal = sum !== null && !isTooLarge && (!holdsFees || fee.amount === null);
  return figures;
}
