import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { BillRow } from '@/components/payments/bill-row';
import { daysBetween, formatDay } from '@/domain/days';
import type { Bill } from '@/domain/payments/bill';
import { useToday } from '@/state/today';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

export function DisputesCard({ bills }: { bills: readonly Bill[] }): ReactElement {
  const today = useToday();
  return (
    <Card tight title={t`Time to dispute is running out`}>
      {bills.map((bill) => {
        const last = bill.purchase.disputeUntil!;
        const days = daysBetween(today, last);
        const left = plural(days, { 0: 'Today is the last day', one: '# day left', other: '# days left' });
        const detail = (
          <Text variant="small" tone="red">
            {[t`Has not come`, left, formatDay(last, today)].join(' · ')}
          </Text>
        );
        return <BillRow key={bill.id} bill={bill} detail={detail} />;
      })}
    </Card>
  );
}
