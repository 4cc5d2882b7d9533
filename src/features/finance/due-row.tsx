import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ItemRow } from '@/components/item-row';
import { formatDay } from '@/domain/days';
import type { Due } from '@/domain/finance/due';
import { instalmentTitle } from '@/domain/payments/instalments';
import { useMoney } from '@/state/snapshot';
import { useToday } from '@/state/today';

export const keyOfDue = ({ item, instalment }: Due): string => `${item.id}.${instalment.id}`;

export function DueRow({ item, instalment }: Due): ReactElement {
  const money = useMoney();
  const today = useToday();
  const { amount, dueDate } = instalment;
  const title = instalmentTitle(item.purchase!, instalment);
  return (
    <ItemRow
      item={item}
      detail={dueDate ? `${title} · ${formatDay(dueDate, today)}` : title}
      figure={amount === null ? t`Not known yet` : money(amount)}
    />
  );
}
