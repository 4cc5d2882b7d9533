import { isKnown, UNKNOWN_DAY } from '@/domain/days';
import { MAX_AMOUNT, sumOf } from '@/domain/money';
import { byKind, isFee } from '@/domain/payments/instalments';
import { purchaseFromVersion1 } from '@/domain/payments/version-1';
import { newInstalment, newPurchase } from '@/domain/records';
import { paidOn } from '@/domain/status';
import { INSTALMENT_KINDS, type Cents, type Day, type Instalment, type Purchase } from '@/domain/types';
import { owedOn, readPayments } from '../payment-list';
import type { ColumnKey } from '../words/headers';
import type { Standing } from '../words/values';
import type { Row } from './row';

const SUMMARIES: ColumnKey[] = ['price', 'purchase.totalPrice', 'paid', 'owed', 'paidAt'];

const amountOf = (payments: readonly Instalment[]) => sumOf(payments, ({ amount }) => amount);
const isOpen = ({ paidAt }: Instalment) => paidAt === null;

/** The purchase exactly as the row's cells state it. */
export function statedPurchase(row: Row): Purchase {
  const instalments = INSTALMENT_KINDS.flatMap((kind) => {
    const amount = row.peek(`${kind}.amount`);
    // In a collector's own sheet a lone 0 means that there is no such payment.
    const isStated = row.mentions(kind) || amount === null || (amount === 0 && row.has('journalId'));
    const values = row.fields<Instalment>(kind);
    return isStated ? [newInstalment(kind, values)] : [];
  });
  const listed = row.take('morePayments');
  const more = listed ? readPayments(listed) : [];
  if (!more) row.keep('morePayments', 'word');
  const purchase = newPurchase({
    foreignPrice: row.foreignPrice,
    ...row.fields<Purchase>('purchase'),
    instalments: instalments.concat(more ?? []).sort(byKind),
  });
  return row.has('purchase.paidBeforeCancelling') || row.has('purchase.totalBeforeCancelling')
    ? purchaseFromVersion1(purchase)
    : purchase;
}

/** What is dated in the future has not happened: it is due or expected then. */
function moveFutureDays(purchase: Purchase, today: Day): void {
  const isFuture = (day: Day | null) => isKnown(day) && day > today;
  if (isFuture(purchase.deliveredAt) && !purchase.expectedDelivery)
    [purchase.expectedDelivery, purchase.deliveredAt] = [purchase.deliveredAt, null];
  for (const payment of purchase.instalments)
    if (isFuture(payment.paidAt) && !payment.dueDate)
      [payment.dueDate, payment.paidAt] = [payment.paidAt, null];
}

/** The all-in cost. Fees come on top of a price, and are inside a total, unless the figures show otherwise. */
function settleTotal(purchase: Purchase, row: Row, paid: Cents | null, owed: Cents | null): void {
  const fees = purchase.instalments.filter(({ kind }) => isFee(kind));
  const parts = purchase.instalments.filter(({ kind }) => !isFee(kind));
  const price = purchase.totalPrice === null ? row.amount('price') : row.peek('price');
  const stated = purchase.totalPrice ?? (price as Cents | null | undefined) ?? null;
  if (price === stated) row.take('price');

  const isSilent = !row.has('price') && !row.has('purchase.totalPrice');
  const fromParts =
    parts.some(({ kind }) => kind === 'final') && parts.every(({ amount }) => amount !== null);
  const fromPaid = paid === null ? null : paid + (owed ?? 0);
  const base = stated ?? (isSilent ? (fromParts ? amountOf(parts) : fromPaid) : null);
  const isAllIn =
    stated === null
      ? !fromParts
      : parts.length > 0 && amountOf(parts) === stated
        ? false
        : purchase.totalPrice !== null || (parts.length > 0 && amountOf(purchase.instalments) === stated);
  const total = base === null ? null : base + (isAllIn ? 0 : amountOf(fees));
  purchase.totalPrice = total !== null && total > MAX_AMOUNT ? base && Math.min(base, MAX_AMOUNT) : total;
  for (const fee of fees) fee.addedToTotal = total !== null && (!isAllIn || fee.amount === null);

  const [unpriced, ...others] = parts.filter(
    ({ kind, amount }) => amount === null && !row.has(`${kind}.amount`),
  );
  if (unpriced?.kind === 'final' && others.length === 0) {
    const rest = restOf(purchase);
    const paidBesides = Math.max(0, (paid ?? 0) - amountOf(parts));
    unpriced.amount = owed ?? (rest && Math.max(0, rest - paidBesides));
  }
}

const restOf = ({ totalPrice, instalments }: Purchase): Cents | null =>
  totalPrice === null ? null : Math.max(0, totalPrice - amountOf(instalments));

/** Makes the payments come to the amount that the row says was paid. */
function payUpTo(purchase: Purchase, paid: Cents, undecided: Instalment[], paidAt: Day): void {
  for (const payment of undecided)
    if (payment.amount !== null && paidOn(purchase) + payment.amount <= paid) payment.paidAt = paidAt;
  const amount = paid - paidOn(purchase);
  const isPart =
    paid < (purchase.totalPrice ?? 0) && !purchase.instalments.some(({ kind }) => kind === 'deposit');
  if (amount > 0) purchase.instalments.push(newInstalment(isPart ? 'deposit' : 'final', { amount, paidAt }));
}

/** The purchase that a collector's own row stands for, with what the row leaves unsaid filled in. */
export function impliedPurchase(row: Row, standing: Standing | undefined, today: Day): Purchase | null {
  const isWaiting = standing === 'ordered' || standing === 'shipped';
  const isMentioned =
    SUMMARIES.some((key) => row.has(key)) ||
    ['purchase', ...INSTALMENT_KINDS].some((part) => row.mentions(part));
  if (!isMentioned && !isWaiting && row.peek('purchase.deliveredAt') !== false) return null;

  const purchase = statedPurchase(row);
  const { instalments, manualStatus } = purchase;
  const statedPaid = row.amount('paid') ?? null;
  const owed = row.amount('owed') ?? null;
  const paidDay = row.take<Day | false>('paidAt');
  const paidAt = paidDay || UNKNOWN_DAY;
  moveFutureDays(purchase, today);
  settleTotal(purchase, row, statedPaid, owed);
  const { totalPrice } = purchase;
  const paid = statedPaid ?? (owed !== null && totalPrice !== null ? Math.max(0, totalPrice - owed) : null);

  const isHere = purchase.deliveredAt !== null || ['owned', 'atMakeup', 'sold'].includes(standing ?? '');
  const isAway =
    !isHere && (isWaiting || purchase.expectedDelivery !== null || row.has('purchase.deliveredAt'));
  const hasParts = instalments.some(({ kind }) => !isFee(kind));
  const isDoubted =
    paidDay === false ||
    paidDay === null ||
    (['purchase.manualStatus', 'paid', 'owed'] as const).some((key) => row.has(key));
  const isPaidUp =
    manualStatus === 'paid' ||
    (!isDoubted && (isHere || standing === 'shipped' || (!hasParts && (Boolean(paidDay) || !isAway))));

  const unticked = instalments.filter((payment) => isOpen(payment) && !row.has(`${payment.kind}.paidAt`));
  if (paid !== null) {
    payUpTo(purchase, paid, unticked, paidAt);
    if (paidOn(purchase) > paid) row.keep(statedPaid === null ? 'owed' : 'paid', 'disagrees');
    const unscheduled = (owed ?? 0) - owedOn(purchase);
    if (unscheduled > 0) instalments.push(newInstalment('final', { amount: unscheduled }));
  } else {
    for (const payment of unticked) {
      const isPaid =
        payment.kind === 'deposit' ? manualStatus !== 'unpaid' : isPaidUp && payment.amount !== null;
      if (payment.dueDate ? manualStatus === 'paid' : isPaid) payment.paidAt = paidAt;
    }
    const amount = restOf(purchase);
    if (isPaidUp && (amount ?? !hasParts)) instalments.push(newInstalment('final', { amount, paidAt }));
  }
  instalments.sort(byKind);
  if (isKnown(paidAt) && !instalments.some((payment) => payment.paidAt === paidAt)) row.keep('paidAt');
  if (instalments.length > 0) purchase.manualStatus = null;

  const isOwing =
    instalments.some(isOpen) ||
    (manualStatus !== null && manualStatus !== 'paid') ||
    (!isPaidUp && (totalPrice === null ? hasParts : paidOn(purchase) < totalPrice));
  const lacksArrival = hasParts && row.columns.has('purchase.deliveredAt');
  if (isHere || !(isAway || isOwing || lacksArrival)) purchase.deliveredAt ??= UNKNOWN_DAY;
  return purchase;
}
