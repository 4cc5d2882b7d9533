import { t } from '@lingui/core/macro';
import type { SoldItem } from '@/domain/finance/sales';
import type { Cents } from '@/domain/types';

/** What a sale came to. Null while an amount is missing. */
export function profitWords(
  sold: SoldItem,
  money: (amount: Cents) => string,
): { isLoss: boolean; title: string; detail: string } | null {
  if (sold.profit === null) return null;
  const isLoss = sold.profit < 0;
  const [amount, income, spent] = [money(Math.abs(sold.profit)), money(sold.income), money(sold.spent)];
  return {
    isLoss,
    title: isLoss ? t`Loss of ${amount}` : t`Profit of ${amount}`,
    detail: t`${income} received, ${spent} spent`,
  };
}
