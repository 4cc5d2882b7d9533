// What version 1 left behind: the keys on the items that it imported, and the More payments cell of its exports.
import { isDay, UNKNOWN_DAY } from '@/domain/days';
import { readAmount, toDecimal } from '@/domain/money/amounts';
import { newInstalment } from '@/domain/records';
import type { Instalment, InstalmentKind } from '@/domain/types';
import { splitAmount } from '../read/amounts';
import type { Cell, Line } from '../read/table';

function textOf({ text, number, day }: Cell): string {
  if (number === undefined) return day ?? text;
  const { sign } = splitAmount(text);
  return sign ? `${sign} ${toDecimal(Math.round(number * 100))}` : String(number);
}

export const isVersion1Key = (importKey: string): boolean => /^\w+-\w+-\d+$/.test(importKey);

/** A hash of the row's cells, without the count that told equal rows apart. */
export function version1KeyOf({ cells }: Line): string {
  const text = cells.map(textOf).join('\0');
  let [first, second] = [0x811c9dc5, 0x811c9dc5];
  for (let at = 0; at < text.length; at += 1) {
    first = Math.imul(first ^ text.charCodeAt(at), 0x01000193);
    second = Math.imul(second ^ (second >>> 15) ^ text.charCodeAt(at), 0x5bd1e995);
  }
  return `${(first >>> 0).toString(36)}-${(second >>> 0).toString(36)}`;
}

// "final 120.00 due 2026-03-01 paid 2026-02-27; final ? due 2026-04-01"
const PAYMENT = /^(deposit|final|shipping|other) (\S+)(?: due (\S+))?( paid)?(?: (\S+))?$/;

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
