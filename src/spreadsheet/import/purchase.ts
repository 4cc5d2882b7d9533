import { isKnown, UNKNOWN_DAY } from '@/domain/days';
import { sumOf } from '@/domain/money/amounts';
import { isFee } from '@/domain/payments/fees';
import { byKind } from '@/domain/payments/instalments';
import { newPurchase } from '@/domain/records';
import type { Cents, Day, Instalment, PastDay, PaymentStatus, Purchase } from '@/domain/types';
import { hasArrived, type Standing } from '../words/values';
import { asForeign } from './currencies';
import { isOfPurchase, type Row } from './row';
import { amountOf, paymentOf, statedIn, priceParts, withFullPayment, type Stated } from './stated';

/** What a row says, in the terms that decide its payments. */
interface Said extends Stated {
  status: PaymentStatus | null;
  /** Its "Paid on" cell: a day, or false for "no". */
  paidDay: PastDay | false | null | undefined;
  isHere: boolean;
  isShipped: boolean;
  isAwaited: boolean;
  standing: Standing | undefined;
  today: Day;
}

/** The payments that a row becomes. */
interface Outcome {
  /** Which of the payments that the row leaves unticked have been made. */
  ticks(said: Said): Instalment[];
  /** What becomes of the part of the total that no payment covers. */
  rest: 'paid' | 'owed' | 'unscheduled';
}

const isDenied = ({ status, paidDay }: Said) => (status !== null && status !== 'paid') || paidDay === false;
const hasParts = ({ payments }: Said) => priceParts(payments).length > 0;
const paidOf = (payments: readonly Instalment[]) =>
  sumOf(payments, ({ amount, paidAt }) => (paidAt === null ? 0 : amount));

/** Null where the row states neither what is paid nor what is owed. */
const paidInAll = ({ paid, owed, total, standing }: Said): Cents | null =>
  // Nothing is owed on a cancelled order, however little was paid.
  paid ?? (owed === null || total === null || standing === 'cancelled' ? null : Math.max(0, total - owed));

/** Shipping is often billed last, after the price is paid and before the parcel leaves. */
const allButFeesToCome = ({ unticked, isHere, today }: Said) =>
  unticked.filter(
    ({ kind, amount, dueDate }) => isHere || !isFee(kind) || (amount !== null && (dueDate ?? today) <= today),
  );

function asFarAsPaid(said: Said): Instalment[] {
  let left = paidInAll(said)! - paidOf(said.payments);
  return said.unticked.filter(({ amount }) => amount !== null && amount <= left && (left -= amount) >= 0);
}

/** The first line that fits a row decides. */
const OUTCOMES: [what: string, fits: (said: Said) => unknown, Outcome][] = [
  [
    'paid, shipped, arrived or sold',
    (said) => said.status === 'paid' || ((said.isHere || said.isShipped) && !isDenied(said)),
    { ticks: allButFeesToCome, rest: 'paid' },
  ],
  ['an amount paid or still owed', (said) => paidInAll(said) !== null, { ticks: asFarAsPaid, rest: 'owed' }],
  ['called unpaid', (said) => said.status === 'unpaid' && hasParts(said), { ticks: () => [], rest: 'owed' }],
  ['a deposit, or numbered payments', hasParts, { ticks: ({ made }) => made, rest: 'owed' }],
  ['a day of payment', ({ paidDay }) => paidDay, { ticks: allButFeesToCome, rest: 'paid' }],
  [
    'awaited or cancelled, or not known to be paid',
    (said) => said.isAwaited || isDenied(said) || said.paidDay === null || said.owed !== null,
    { ticks: () => [], rest: 'unscheduled' },
  ],
  ['only a price: she already has it', () => true, { ticks: allButFeesToCome, rest: 'paid' }],
];

/** An amount paid that the row's own payments fall short of is one more payment. */
function addUnlistedPayment(said: Said, paidAt: PastDay): void {
  const { payments, total } = said;
  const amount = (paidInAll(said) ?? 0) - paidOf(payments);
  const isFirst =
    paidOf(payments) + amount < (total ?? 0) && !payments.some(({ kind }) => kind === 'deposit');
  if (amount > 0) payments.unshift(paymentOf(isFirst ? 'deposit' : 'final', { amount, paidAt }));
}

/** A final payment that the row dates and does not price is the rest. */
function addRest(said: Said, paidAt: PastDay | null): void {
  const { payments, total, owed } = said;
  const unpriced = priceParts(payments).filter(({ amount }) => amount === null);
  const amount = total === null ? (paidAt ? null : owed) : Math.max(0, total - amountOf(payments));
  if (unpriced.length === 1 && unpriced[0]!.kind === 'final') unpriced[0]!.amount = amount;
  else if (unpriced.length === 0 && (amount ?? (paidAt && !hasParts(said))))
    payments.push(paymentOf('final', { amount, paidAt }));
}

const speaksOfBuying = (row: Row) =>
  row.peek('purchase.deliveredAt') === false ||
  row.entries.some(({ slot, value }) => isOfPurchase(slot) && (value || !slot.module));

/** What is dated in the future has not happened. */
function withoutFutureDays(purchase: Purchase, row: Row, today: Day): Purchase {
  const isFuture = (day: PastDay | null) => isKnown(day) && day > today;
  if (isFuture(purchase.deliveredAt) && !purchase.expectedDelivery)
    [purchase.expectedDelivery, purchase.deliveredAt] = [purchase.deliveredAt, null];
  if (isFuture(purchase.shippedAt)) {
    purchase.shippedAt = null;
    row.keep('purchase.shippedAt');
  }
  return purchase;
}

const isOnItsWay = ({ expectedDelivery, shippedAt }: Purchase, row: Row) =>
  expectedDelivery !== null ||
  row.has('purchase.deliveredAt') ||
  (shippedAt ? row.columns.has('purchase.deliveredAt') : row.has('purchase.shippedAt'));

/** The purchase that a collector's own row stands for, with what the row leaves unsaid filled in. */
export function impliedPurchase(row: Row, standing: Standing | undefined, today: Day): Purchase | null {
  const isOnOrder = standing === 'ordered' || standing === 'shipped' || standing === 'cancelled';
  if (!isOnOrder && !speaksOfBuying(row)) return null;

  const purchase = withoutFutureDays(row.fill('purchase', newPurchase()), row, today);
  purchase.foreignPrice ||= row.foreignPrice;
  const isHere = purchase.deliveredAt !== null || hasArrived(standing);
  const { total, payments, unticked, made, paid, owed } = statedIn(row, today);
  const said: Said = {
    total,
    payments,
    unticked,
    made,
    paid,
    owed,
    status: purchase.manualStatus,
    paidDay: row.take<PastDay | false>('paidAt'),
    isShipped: standing === 'shipped' || purchase.shippedAt !== null,
    isAwaited: !isHere && (isOnOrder || isOnItsWay(purchase, row)),
    isHere,
    standing,
    today,
  };

  const outcome = OUTCOMES.find(([, fits]) => fits(said))!;
  const [, , { ticks, rest }] = outcome;
  row.saysOnlyPrice = outcome === OUTCOMES.at(-1);
  const paidAt = said.paidDay || UNKNOWN_DAY;
  for (const payment of ticks(said)) payment.paidAt = paidAt;
  if (rest === 'owed') addUnlistedPayment(said, paidAt);
  if (rest !== 'unscheduled') addRest(said, rest === 'paid' ? paidAt : null);

  if (paidOf(payments) !== (paidInAll(said) ?? paidOf(payments)))
    row.keep(paid === null ? 'owed' : 'paid', 'disagrees');
  if (isKnown(paidAt) && !payments.some((payment) => payment.paidAt === paidAt)) row.keep('paidAt');
  if (rest === 'unscheduled') row.keep('owed');

  // With nothing said of delivery, what is paid for has come, unless the list has a column that would say so.
  const isPaidUp =
    payments.every((payment) => payment.paidAt !== null) &&
    (rest === 'paid' || (total !== null && paidOf(payments) >= total));
  const lacksArrival = row.columns.has('purchase.deliveredAt') && priceParts(payments).length > 1;
  if (isHere || (isPaidUp && !said.isAwaited && !lacksArrival)) purchase.deliveredAt ??= UNKNOWN_DAY;
  if (standing === 'cancelled') purchase.cancelledAt ??= UNKNOWN_DAY;
  if (/refund|退款|交易关闭|返金/i.test(row.text('status'))) purchase.refund ??= paidOf(payments) || null;
  purchase.totalPrice = total;
  purchase.instalments = payments.sort(byKind);
  if (payments.length > 0) purchase.manualStatus = null;
  withFullPayment(purchase);
  return row.exchange ? asForeign(purchase, row, row.exchange) : purchase;
}
