import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { amountDue, duesIn } from '@/domain/finance/due';
import { monthsFrom } from '@/domain/periods';
import type { Day, Item } from '@/domain/types';
import { useMoney } from '@/state/money';
import { Card } from '@/ui/card';
import { formatDues } from './due-row';
import { openList } from './links';
import { MonthRow } from './month-row';

/** What falls due in the rest of this month and in each of the five after it. */
export function ForecastCard({ items, today }: { items: readonly Item[]; today: Day }): ReactElement | null {
  const money = useMoney();
  const months = monthsFrom(today, 6).map((month) => {
    const dues = duesIn(items, month, today);
    return { month, amount: amountDue(dues), isFree: dues.length === 0, figure: formatDues(dues, money) };
  });
  if (months.every(({ isFree }) => isFree)) return null;
  const most = Math.max(1, ...months.map(({ amount }) => amount));
  return (
    <Card tight title={t`Next six months`}>
      {months.map(({ month, amount, isFree, figure }) => (
        <MonthRow
          key={month}
          month={month}
          figure={figure}
          tone={isFree ? 'muted' : 'text'}
          solid={amount / most}
          onPress={() => openList('month', month)}
        />
      ))}
    </Card>
  );
}
