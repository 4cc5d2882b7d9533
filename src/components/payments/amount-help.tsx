import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { isFee } from '@/domain/payments/fees';
import {
  isAmount,
  remainderOf,
  restOf,
  withInstalment,
  withoutInstalment,
} from '@/domain/payments/instalments';
import type { Instalment, Purchase } from '@/domain/types';
import { useMoney } from '@/state/money';
import { Chip, ChoiceChips } from '@/ui/chips';
import { Row } from '@/ui/layout';

/** Under the amount in an instalment's form: the rest of the price for a final, the effect on the total for a fee. */
export function AmountHelp({ purchase }: { purchase: Purchase }): ReactElement | null {
  const money = useMoney();
  const { setValue } = useFormContext<Instalment>();
  const row = useWatch() as Instalment;
  const others = withoutInstalment(purchase, row.id);

  if (!isFee(row.kind)) {
    const remainder = remainderOf(others);
    const rest = restOf(others, remainder);
    const shown = rest.foreignAmount ?? rest.amount;
    if (row.kind !== 'final' || !remainder || shown === (row.foreignAmount ?? row.amount)) return null;
    const amount = money(shown!, rest.foreignAmount === null ? undefined : purchase.foreignCurrency);
    return (
      <Row>
        <Chip
          label={t`The rest: ${amount}`}
          onPress={() => {
            setValue('amount', rest.amount, { shouldDirty: true });
            setValue('foreignAmount', rest.foreignAmount, { shouldDirty: true });
          }}
        />
      </Row>
    );
  }

  if (!isAmount(others.totalPrice)) return null;
  const before = money(others.totalPrice);
  const after = money(withInstalment(others, { ...row, addedToTotal: true }).totalPrice!);
  return (
    <ChoiceChips
      label={t`Fee and total`}
      options={[
        { value: true, label: row.amount ? t`Add to total: ${before} → ${after}` : t`Add to total` },
        { value: false, label: t`Already included` },
      ]}
      value={row.addedToTotal}
      onChange={(isAdded) => setValue('addedToTotal', isAdded, { shouldDirty: true })}
    />
  );
}
