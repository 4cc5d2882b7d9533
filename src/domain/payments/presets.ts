import { t } from '@lingui/core/macro';
import { isDay, monthsAfter, UNKNOWN_DAY } from '../days';
import type { Label } from '../labels';
import { smallestUnit } from '../money/amounts';
import { newInstalment } from '../records';
import type { Cents, Day, Id, Instalment, PastDay, Purchase } from '../types';
import { isFee } from './fees';
import { inShopCurrency, isForeign } from './foreign';
import { priceRowsOf, remainderOf } from './instalments';

export const PRESET_LABELS = {
  owned: () => t`Already have it`,
  paidInFull: () => t`Paid in full`,
  preorder: () => t`Preorder`,
  layaway: () => t`Layaway`,
} satisfies Record<string, Label>;

export type Preset = keyof typeof PRESET_LABELS;

export const LAYAWAY_PAYMENTS = { fewest: 2, usual: 3, most: 36 } as const;

/** When a payment that was made with the order was paid. */
export const paidWithOrder = (orderDate: Day | null): PastDay =>
  orderDate !== null && isDay(orderDate) ? orderDate : UNKNOWN_DAY;

/** Equal parts in whole `unit`s, of which the first takes the rounding. */
function split(amount: Cents, count: number, unit: Cents): Cents[] {
  const part = Math.floor(amount / count / unit) * unit;
  return Array.from({ length: count }, (_, index) => (index === 0 ? amount - part * (count - 1) : part));
}

/** Shares what the other instalments leave of the total among those named. */
export function sharePrice(purchase: Purchase, ids: readonly Id[], unit: Cents): Purchase {
  if (isForeign(purchase))
    return inShopCurrency(purchase, (plain) =>
      sharePrice(plain, ids, smallestUnit(purchase.foreignCurrency)),
    );
  const { instalments } = purchase;
  const sharing = instalments.filter(({ id }) => ids.includes(id));
  const left = remainderOf({ ...purchase, instalments: instalments.filter((row) => !sharing.includes(row)) });
  const parts = left === null ? [] : split(left, sharing.length, unit);
  return {
    ...purchase,
    instalments: instalments.map((row) =>
      sharing.includes(row) ? { ...row, amount: parts[sharing.indexOf(row)] ?? null } : row,
    ),
  };
}

/** Months count from the first date, so that 31 January is followed by 28 February and 31 March. */
export const layawayDate = (first: Day | null, index: number): Day | null =>
  first !== null && isDay(first) ? monthsAfter(first, index) : null;

/**
 * Dates the price's rows month by month. The first is a paid deposit, unless its day is still to come:
 * then it is a payment like the others, since a deposit never reminds.
 */
export function datedFrom(purchase: Purchase, first: Day | null, today: Day): Purchase {
  const rows = priceRowsOf(purchase);
  const paidIfDue = (day: Day | null) => (day !== null && isDay(day) && day <= today ? day : null);
  function dated(row: Instalment, index: number): Instalment {
    if (index > 0) return { ...row, dueDate: layawayDate(first, index) };
    // A tick that she set, cleared or dated herself stays.
    const paidAt = row.paidAt === paidIfDue(row.dueDate) ? paidIfDue(first) : row.paidAt;
    const isToCome = paidAt === null && first !== null && isDay(first) && first > today;
    const kind = isToCome ? 'final' : 'deposit';
    return { ...row, kind, remind: isToCome, dueDate: first, paidAt };
  }
  return {
    ...purchase,
    instalments: [...rows.map(dated), ...purchase.instalments.filter(({ kind }) => isFee(kind))],
  };
}

/** The purchase with a preset's deposit and finals in place of its own. Fees stay. */
export function withPreset(purchase: Purchase, preset: Preset, today: Day): Purchase {
  const { orderDate, deliveredAt } = purchase;
  const fees = purchase.instalments.filter(({ kind }) => isFee(kind));
  const paidAt = paidWithOrder(orderDate);
  const paying = (...rows: Instalment[]) => ({
    ...purchase,
    manualStatus: null,
    instalments: [...rows, ...fees],
  });
  const inFull = (day: PastDay) => {
    const row = newInstalment('final', { paidAt: day, followsPrice: true });
    return sharePrice(paying(row), [row.id], 1);
  };
  switch (preset) {
    case 'owned':
      return {
        ...inFull(UNKNOWN_DAY),
        // Today is only the editor's guess, and an old item was not bought this month.
        orderDate: orderDate === today ? null : orderDate,
        deliveredAt: deliveredAt ?? UNKNOWN_DAY,
      };
    case 'paidInFull':
      return inFull(paidAt);
    case 'preorder': {
      const isShipped = deliveredAt !== null || fees.some(({ kind }) => kind === 'shipping');
      const shipping = isShipped ? [] : [newInstalment('shipping', { addedToTotal: true })];
      return paying(newInstalment('deposit', { paidAt }), newInstalment('final'), ...shipping);
    }
    case 'layaway': {
      const finals = Array.from({ length: LAYAWAY_PAYMENTS.usual - 1 }, () => newInstalment('final'));
      return datedFrom(paying(newInstalment('deposit'), ...finals), orderDate, today);
    }
  }
}
