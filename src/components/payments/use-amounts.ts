import { ABOUT, isEstimate, isForeign, isTotalEstimate } from '@/domain/payments/foreign';
import { isAmount } from '@/domain/payments/instalments';
import type { Cents, Instalment, Purchase } from '@/domain/types';
import { useMoney } from '@/state/money';

/** A purchase's amounts in words, with "≈" before those that rest on a rate. Each is null where it is not known. */
interface Amounts {
  total: string | null;
  foreignTotal: string | null;
  /** An amount that is worked out from the total. */
  part(amount: Cents): string;
  of(row: Instalment): string | null;
  foreignOf(row: Instalment): string | null;
}

export function useAmounts(purchase: Purchase): Amounts {
  const money = useMoney();
  const own = (amount: Cents | null, isAbout: boolean) =>
    isAmount(amount) ? (isAbout ? ABOUT : '') + money(amount) : null;
  const foreign = (amount: Cents | null) =>
    isForeign(purchase) && isAmount(amount) ? money(amount, purchase.foreignCurrency) : null;
  return {
    total: own(purchase.totalPrice, isTotalEstimate(purchase)),
    foreignTotal: foreign(purchase.foreignTotal),
    part: (amount) => (isTotalEstimate(purchase) ? ABOUT : '') + money(amount),
    of: (row) => own(row.amount, isEstimate(row)),
    foreignOf: (row) => foreign(row.foreignAmount),
  };
}
