import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { isAmount, isFee, withInstalment, withoutInstalment } from '@/domain/payments/instalments';
import type { Instalment, Purchase } from '@/domain/types';
import { useMoney } from '@/state/snapshot';
import { ChoiceChips } from '@/ui/chips';

/** In the form of one instalment: whether a fee comes on top of the total. */
export function FeeChoice({ purchase }: { purchase: Purchase }): ReactElement | null {
  const money = useMoney();
  const fee = useWatch() as Instalment;
  const { field } = useController<Instalment, 'addedToTotal'>({ name: 'addedToTotal' });
  const others = withoutInstalment(purchase, fee.id);
  if (!isFee(fee.kind) || !isAmount(others.totalPrice)) return null;
  const before = money(others.totalPrice);
  const after = money(withInstalment(others, { ...fee, addedToTotal: true }).totalPrice!);
  return (
    <ChoiceChips
      label={t`Fee and total`}
      options={[
        { value: true, label: fee.amount ? t`Add to total: ${before} → ${after}` : t`Add to total` },
        { value: false, label: t`Already included` },
      ]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
