import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { Due } from '@/domain/finance/due';
import { instalmentTitle } from '@/domain/payments/instalments';
import { Button } from '@/ui/button';
import { usePay } from './use-pay';

export function PayButton({ bill, instalment }: Due): ReactElement {
  const { pay, sheet } = usePay();
  const { name } = bill;
  const payment = instalmentTitle(bill.purchase, instalment);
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
