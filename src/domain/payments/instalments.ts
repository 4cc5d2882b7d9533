import { t } from '@lingui/core/macro';
import { isDay, UNKNOWN_DAY } from '../days';
import { INSTALMENT_KIND_LABELS } from '../labels';
import { ascending } from '../lists';
import { sumOf } from '../money/amounts';
import { newInstalment } from '../records';
import {
  INSTALMENT_KINDS,
  type Cents,
  type Id,
  type Instalment,
  type InstalmentKind,
  type Purchase,
} from '../types';
import { addedBy, isFee } from './fees';
import {
  asTheShopSees,
  inShopCurrency,
  isForeign,
  repriced,
  withEstimate,
  withoutForeignPrice,
} from './foreign';

export const byKind = (a: Instalment, b: Instalment): number =>
  INSTALMENT_KINDS.indexOf(a.kind) - INSTALMENT_KINDS.indexOf(b.kind);

/** What was paid on an unknown day comes first, and what has no day yet last. */
function placeInTime({ dueDate, paidAt }: Instalment): string {
  const day = dueDate ?? paidAt;
  return day === UNKNOWN_DAY ? '0' : day !== null && isDay(day) ? day : '9';
}

/** The rows as they are shown and numbered: by kind, then by date. */
export const paymentsOf = ({ instalments }: Purchase): Instalment[] =>
  [...instalments].sort((a, b) => byKind(a, b) || ascending(placeInTime(a), placeInTime(b)));

export const priceRowsOf = (purchase: Purchase): Instalment[] =>
  paymentsOf(purchase).filter(({ kind }) => !isFee(kind));

export const isShippingToBeQuoted = ({ kind, amount, foreignAmount, paidAt }: Instalment): boolean =>
  kind === 'shipping' && amount === null && foreignAmount === null && paidAt === null;

/** It has come, so it will hardly be quoted now. Version 1 left such rows behind. */
export const isShippingNeverQuoted = (purchase: Purchase, row: Instalment): boolean =>
  purchase.deliveredAt !== null && isShippingToBeQuoted(row);

export const withoutUnquotedShipping = (purchase: Purchase): Purchase => ({
  ...purchase,
  instalments: purchase.instalments.filter((row) => !isShippingToBeQuoted(row)),
});

/** In a form, an amount that cannot be read yet is NaN. */
export const isAmount = (amount: Cents | null): amount is Cents => Number.isFinite(amount);

export const isFullPayment = (purchase: Purchase, { kind, paidAt, dueDate }: Instalment): boolean =>
  kind === 'final' && paidAt !== null && dueDate === null && priceRowsOf(purchase).length === 1;

/** "Deposit", "Final payment", or "Payment 2 of 3" in a layaway. */
export function instalmentTitle(purchase: Purchase, instalment: Instalment): string {
  if (instalment.label && isFee(instalment.kind)) return instalment.label;
  if (isFullPayment(purchase, instalment)) return t`Full payment`;
  const rows = priceRowsOf(purchase);
  const number = rows.findIndex(({ id }) => id === instalment.id) + 1;
  const isOneOfMany = instalment.kind === 'final' && rows.filter(({ kind }) => kind === 'final').length > 1;
  if (!isOneOfMany || number === 0) return INSTALMENT_KIND_LABELS[instalment.kind]();
  const count = rows.length;
  return t`Payment ${number} of ${count}`;
}

/** The total without the fees that were added to it. */
export const barePriceOf = ({ totalPrice, instalments }: Purchase): Cents | null =>
  totalPrice === null ? null : Math.max(0, totalPrice - addedBy(instalments));

/** The total follows the fees that were added to it. */
function withRows(purchase: Purchase, instalments: Instalment[]): Purchase {
  const { totalPrice } = purchase;
  const change = addedBy(instalments) - addedBy(purchase.instalments);
  return repriced({
    ...purchase,
    instalments,
    totalPrice: totalPrice === null ? null : Math.max(0, totalPrice + change),
  });
}

/** What was marked paid by hand, as the row that stands for it beside `first`, unless `first` is that payment. */
function paidByHand({ manualStatus, totalPrice }: Purchase, first: Instalment): Instalment[] {
  const isPart = first.paidAt !== null && !isFee(first.kind);
  const paidAt = UNKNOWN_DAY;
  if (manualStatus === 'deposit_paid')
    return first.kind === 'deposit' && isPart ? [] : [newInstalment('deposit', { paidAt })];
  if (manualStatus !== 'paid') return [];
  if (!isAmount(totalPrice)) return isPart ? [] : [newInstalment('final', { paidAt, followsPrice: true })];
  const amount = totalPrice - (isPart ? (first.amount ?? totalPrice) : 0);
  return amount > 0 ? [newInstalment('final', { amount, paidAt })] : [];
}

/** A new shipping fee fills the row that was waiting for it. */
function inItsRow({ instalments }: Purchase, instalment: Instalment): Instalment {
  const isNew = instalment.kind === 'shipping' && !instalments.some(({ id }) => id === instalment.id);
  const blank = isNew && instalments.find(isShippingToBeQuoted);
  return blank ? { ...instalment, id: blank.id, dueDate: instalment.dueDate ?? blank.dueDate } : instalment;
}

/** Adds the instalment, or replaces the one with its id. */
export function withInstalment(purchase: Purchase, instalment: Instalment): Purchase {
  const { instalments, totalPrice } = purchase;
  const row = { ...inItsRow(purchase, instalment) };
  const earlier = instalments.find(({ id }) => id === row.id);
  // A total that is entered later is all-in, so a fee that is known before it never raised it.
  row.addedToTotal &&=
    isFee(row.kind) && (isAmount(totalPrice) || isForeign(purchase) || row.amount === null);
  row.followsPrice &&=
    row.kind === 'final' && row.amount === earlier?.amount && row.foreignAmount === earlier.foreignAmount;
  if (instalments.length === 0)
    return withRows(
      { ...purchase, manualStatus: null },
      [...paidByHand(purchase, withEstimate(purchase, row)), row].sort(byKind),
    );
  const rows = earlier
    ? instalments.map((other) => (other === earlier ? row : other))
    : [...instalments, row];
  return withRows(purchase, rows.sort(byKind));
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

/** `amount`, which is all that the payments leave of the total, in both currencies. */
export const restOf = (
  purchase: Purchase,
  amount: Cents | null,
): Pick<Instalment, 'amount' | 'foreignAmount'> => ({
  amount,
  foreignAmount: amount !== null && isForeign(purchase) ? unplannedOf(asTheShopSees(purchase)) : null,
});

/** The total as the collector corrects it. Of the payments, only a preset's single one follows. */
export function withPrice(purchase: Purchase, totalPrice: Cents | null): Purchase {
  const before = purchase.totalPrice;
  if (totalPrice === before) return purchase;
  if (isForeign(purchase)) return withPrice(withoutForeignPrice(purchase), totalPrice);
  const fees = addedBy(purchase.instalments);
  // Typed back to the bare price, or below the fees, the total no longer has them on top to give back.
  const keepsFees =
    isAmount(totalPrice) && isAmount(before) && totalPrice !== before - fees && totalPrice >= fees;
  const instalments = purchase.instalments.map((row) =>
    row.addedToTotal && row.amount && !keepsFees ? { ...row, addedToTotal: false } : row,
  );
  const priced = { ...purchase, totalPrice, instalments };
  const [only, ...more] = priceRowsOf(priced);
  if (!only?.followsPrice || more.length > 0) return priced;
  const amount =
    isAmount(totalPrice) && isAmount(before) && isAmount(only.amount)
      ? Math.max(0, only.amount + (totalPrice - addedBy(instalments)) - (before - fees))
      : remainderOf({ ...priced, instalments: instalments.filter((row) => row !== only) });
  return { ...priced, instalments: instalments.map((row) => (row === only ? { ...row, amount } : row)) };
}

/** The same for the price in the currency that the purchase is priced in. */
export const withShopPrice = (purchase: Purchase, price: Cents | null): Purchase =>
  inShopCurrency(purchase, (plain) => withPrice(plain, price));

/** The kind of payment that is most likely to be added next. */
export function nextKindOf(purchase: Purchase): InstalmentKind {
  const has = (kind: InstalmentKind) => purchase.instalments.some((row) => row.kind === kind);
  const byHand = purchase.instalments.length === 0 && purchase.manualStatus;
  if (byHand === 'paid') return 'shipping';
  if (priceRowsOf(purchase).length === 0) return byHand === 'deposit_paid' ? 'final' : 'deposit';
  if (remainderOf(purchase) ?? !has('final')) return 'final';
  return has('shipping') && !purchase.instalments.some(isShippingToBeQuoted) ? 'other' : 'shipping';
}
