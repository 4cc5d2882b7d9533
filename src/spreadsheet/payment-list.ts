import { isDay, isKnown, UNKNOWN_DAY } from '@/domain/days';
import { readAmount, sumOf, toDecimal } from '@/domain/money';
import { newInstalment } from '@/domain/records';
import type { Cents, Instalment, InstalmentKind, Purchase } from '@/domain/types';

export const owedOn = ({ instalments }: Purchase): Cents =>
  sumOf(instalments, ({ amount, paidAt }) => (paidAt === null ? amount : 0));

// The payments that have no columns of their own, such as a layaway's, share one cell:
// "final 120.00 due 2026-03-01 paid 2026-02-27; final ? due 2026-04-01".
const PAYMENT = /^(deposit|final|shipping|other) (\S+)(?: due (\S+))?( paid)?(?: (\S+))?$/;

export const writePayments = (instalments: readonly Instalment[]): string =>
  instalments
    .map(({ kind, amount, dueDate, paidAt }) =>
      [
        kind,
        amount === null ? '?' : toDecimal(amount),
        dueDate && `due ${dueDate}`,
        paidAt && 'paid',
        isKnown(paidAt) && paidAt,
      ]
        .filter(Boolean)
        .join(' '),
    )
    .join('; ');

function readPayment(text: string): Instalment | null {
  const [, kind, written = '', dueDate = null, paid, paidOn] = PAYMENT.exec(text.trim()) ?? [];
  const amount = written === '?' ? null : readAmount(written, '');
  if (!kind || typeof amount === 'string' || [dueDate, paidOn].some((day) => day && !isDay(day))) return null;
  return newInstalment(kind as InstalmentKind, {
    amount,
    dueDate,
    paidAt: paidOn ?? (paid ? UNKNOWN_DAY : null),
  });
}

/** Null unless all of them can be read. */
export function readPayments(text: string): Instalment[] | null {
  const payments = text.split(';').map(readPayment);
  return payments.every((payment) => payment !== null) ? payments : null;
}
