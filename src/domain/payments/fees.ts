import { sumOf } from '../money/amounts';
import type { Cents, Instalment, InstalmentKind } from '../types';

/** Fees come on top of the price. Deposits and finals are parts of it. */
export const isFee = (kind: InstalmentKind): boolean => kind === 'shipping' || kind === 'other';

export const isAdded = ({ kind, addedToTotal }: Instalment): boolean => isFee(kind) && addedToTotal;

export const addedBy = (rows: readonly Instalment[]): Cents =>
  sumOf(rows, (row) => (isAdded(row) ? row.amount || 0 : 0));
