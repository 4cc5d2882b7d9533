import { t } from '@lingui/core/macro';
import { INSTALMENT_KIND_LABELS } from '../labels';
import { sumOf } from '../money';
import {
  INSTALMENT_KINDS,
  type Cents,
  type Id,
  type Instalment,
  type InstalmentKind,
  type Purchase,
} from '../types';

/** Fees come on top of the price. Deposits and finals are parts of it. */
export const isFee = (kind: InstalmentKind): boolean => kind === 'shipping' || kind === 'other';

export const priceRowsOf = ({ instalments }: Purchase): Instalment[] =>
  instalments.filter(({ kind }) => !isFee(kind));

/** In a form, an amount that cannot be read yet is NaN. */
export const isAmount = (amount: Cents | null): amount is Cents => Number.isFinite(amount);

export const isFullPayment = (purchase: Purchase, { kind, paidAt, dueDate }: Instalment): boolean =>
  kind === 'final' && paidAt !== null && dueDate === null && priceRowsOf(purchase).length === 1;

/** "Deposit", "Final payment", or "Payment 2 of 3" in a layaway. */
export function instalmentTitle(purchase: Purchase, instalment: Instalment): string {
  if (isFullPayment(purchase, instalment)) return t`Full payment`;
  const rows = priceRowsOf(purchase);
  const isOneOfMany = instalment.kind === 'final' && rows.filter(({ kind }) => kind === 'final').length > 1;
  if (!isOneOfMany) return INSTALMENT_KIND_LABELS[instalment.kind]();
  const number = rows.findIndex(({ id }) => id === instalment.id) + 1;
  const count = rows.length;
  return t`Payment ${number} of ${count}`;
}

export const addedBy = (rows: readonly Instalment[]): Cents =>
  sumOf(rows, ({ kind, addedToTotal, amount }) => (isFee(kind) && addedToTotal ? amount || 0 : 0));

/** The total follows the fees that were added to it. */
function withRows(purchase: Purchase, instalments: Instalment[]): Purchase {
  const { totalPrice } = purchase;
  const change = addedBy(instalments) - addedBy(purchase.instalments);
  return {
    ...purchase,
    instalments,
    totalPrice: totalPrice === null ? null : Math.max(0, totalPrice + change),
  };
}

export const byKind = (a: Instalment, b: Instalment): number =>
  INSTALMENT_KINDS.indexOf(a.kind) - INSTALMENT_KINDS.indexOf(b.kind);

/** Adds the instalment, or replaces the one with its id. */
export function withInstalment(purchase: Purchase, instalment: Instalment): Purchase {
  // A total that is entered later is all-in, so a fee that is known before it never raised it.
  const canRaise = isFee(instalment.kind) && (isAmount(purchase.totalPrice) || instalment.amount === null);
  const row = { ...instalment, addedToTotal: instalment.addedToTotal && canRaise };
  const rows = purchase.instalments.map((other) => (other.id === row.id ? row : other));
  return withRows(purchase, (rows.includes(row) ? rows : [...rows, row]).sort(byKind));
}

export const withoutInstalment = (purchase: Purchase, id: Id): Purchase =>
  withRows(
    purchase,
    purchase.instalments.filter((row) => row.id !== id),
  );

export function changeInstalment(purchase: Purchase, id: Id, change: Partial<Instalment>): Purchase {
  const row = purchase.instalments.find((other) => other.id === id);
  return row ? withInstalment(purchase, { ...row, ...change }) : purchase;
}

/** The total less all instalments: negative where they are above it. Null while the total is not known. */
export const unplannedOf = ({ totalPrice, instalments }: Purchase): Cents | null =>
  isAmount(totalPrice) ? totalPrice - sumOf(instalments, ({ amount }) => amount || 0) : null;

/** What is left for one more payment. Null where the total, or another part of the price, is not known. */
export function remainderOf(purchase: Purchase): Cents | null {
  const unplanned = unplannedOf(purchase);
  const isSure = unplanned !== null && priceRowsOf(purchase).every(({ amount }) => isAmount(amount));
  return isSure ? Math.max(0, unplanned) : null;
}

/** The kind of payment that is most likely to be added next. */
export function nextKindOf(purchase: Purchase): InstalmentKind {
  const has = (kind: InstalmentKind) => purchase.instalments.some((row) => row.kind === kind);
  if (priceRowsOf(purchase).length === 0) return 'deposit';
  if (remainderOf(purchase) ?? !has('final')) return 'final';
  return has('shipping') ? 'other' : 'shipping';
}
