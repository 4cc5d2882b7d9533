import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { Bill } from '@/domain/payments/bill';
import { arrived } from '@/domain/payments/endings';
import { isShippingToBeQuoted } from '@/domain/payments/instalments';
import { useToday } from '@/state/today';
import { Button } from '@/ui/button';
import { attempt } from '../outcomes';
import { usePurchaseEdit } from './use-purchase-edit';

export function ArrivedButton({ bill }: { bill: Bill }): ReactElement {
  const edit = usePurchaseEdit();
  const today = useToday();
  const { name } = bill;
  const done = bill.purchase.instalments.some(isShippingToBeQuoted)
    ? t`“${name}” has arrived, with no shipping fee`
    : t`“${name}” has arrived`;
  const arrive = () => attempt(edit(bill, done, (purchase) => arrived(purchase, today)));
  return <Button snug label={t`Arrived`} aria-label={t`Arrived: ${name}`} onPress={arrive} />;
}
