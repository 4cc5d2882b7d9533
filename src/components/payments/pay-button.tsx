import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { Due } from '@/domain/finance/due';
import {
  instalmentTitle,
  isShippingNeverQuoted,
  withoutUnquotedShipping,
} from '@/domain/payments/instalments';
import { Button } from '@/ui/button';
import { attempt } from '../outcomes';
import { usePay } from './use-pay';
import { usePurchaseEdit } from './use-purchase-edit';

export function PayButton({ bill, instalment }: Due): ReactElement {
  const { pay, sheet } = usePay();
  const edit = usePurchaseEdit();
  const { name } = bill;
  const payment = instalmentTitle(bill.purchase, instalment);
  if (isShippingNeverQuoted(bill.purchase, instalment)) {
    const drop = () =>
      attempt(edit(bill, t`“${name}” has arrived, with no shipping fee`, withoutUnquotedShipping));
    return <Button snug label={t`No fee`} aria-label={t`No fee for shipping ${name}`} onPress={drop} />;
  }
  return (
    <>
      <Button
        snug
        label={t({ message: 'Paid', context: 'a button, not a status' })}
        aria-label={t`Paid: ${payment} for ${name}`}
        onPress={() => pay({ bill, instalment })}
      />
      {sheet}
    </>
  );
}
