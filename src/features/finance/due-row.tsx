import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { BillRow } from '@/components/payments/bill-row';
import { useAmounts } from '@/components/payments/use-amounts';
import { formatDay } from '@/domain/days';
import { amountDue, type Due } from '@/domain/finance/due';
import { instalmentTitle } from '@/domain/payments/instalments';
import type { Cents } from '@/domain/types';
import { useToday } from '@/state/today';

export const countPayments = (count: number): string =>
  plural(count, { one: '# payment', other: '# payments' });

/** Their sum, which is not called 0 where the amounts are only not known. */
export function formatDues(dues: readonly Due[], money: (amount: Cents) => string): string {
  const amount = amountDue(dues);
  const isUnknown = amount === 0 && dues.some(({ instalment }) => instalment.amount === null);
  return isUnknown ? t`Not known yet` : money(amount);
}

export function DueRow({ bill, instalment }: Due): ReactElement {
  const amounts = useAmounts(bill.purchase);
  const today = useToday();
  const { dueDate } = instalment;
  const title = instalmentTitle(bill.purchase, instalment);
  return (
    <BillRow
      bill={bill}
      detail={dueDate ? `${title} · ${formatDay(dueDate, today)}` : title}
      figure={amounts.of(instalment) ?? t`Not known yet`}
    />
  );
}
