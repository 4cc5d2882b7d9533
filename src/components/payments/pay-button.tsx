import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { instalmentTitle } from '@/domain/payments/instalments';
import type { Instalment, Item } from '@/domain/types';
import { Button } from '@/ui/button';
import { usePay } from './use-pay';

export function PayButton({ item, instalment }: { item: Item; instalment: Instalment }): ReactElement {
  const { pay, sheet } = usePay();
  const { name } = item;
  const payment = instalmentTitle(item.purchase!, instalment);
  return (
    <>
      <Button
        snug
        label={t({ message: 'Paid', context: 'a button, not a status' })}
        aria-label={t`Paid: ${payment} for ${name}`}
        onPress={() => pay(item, instalment)}
      />
      {sheet}
    </>
  );
}
