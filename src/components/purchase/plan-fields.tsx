import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { FormField } from '../form/form-field';
import { AmountSheet } from '../payments/amount-sheet';
import { PURCHASE_FIELDS } from '@/domain/fields';
import { isAmountAsked } from '@/domain/payments/foreign';
import { putRow, removeRow, tickedOn } from '@/domain/payments/plan';
import type { Instalment } from '@/domain/types';
import { useToday } from '@/state/today';
import { PaymentList } from './payment-list';
import type { Planning, WithPurchase } from './use-plan';

/** The payment rows in the editor. Nothing here is saved before the item is. */
export function PlanFields({ plan, stored, setPlan }: Planning): ReactElement {
  const today = useToday();
  const errors = useFormState<WithPurchase>().errors.purchase?.instalments;
  const [asked, ask] = useState<Instalment | null>(null);
  const put = async (row: Instalment) => setPlan(putRow(plan, row));
  const pay = (row: Instalment) => put({ ...row, paidAt: tickedOn(row, stored, today) });

  function tick(row: Instalment) {
    if (row.paidAt !== null) void put({ ...row, paidAt: null });
    else if (isAmountAsked(row)) ask(row);
    else void pay(row);
  }

  return (
    <>
      <PaymentList
        purchase={plan.purchase}
        errorAt={(index) =>
          (
            errors?.[index]?.foreignAmount ??
            errors?.[index]?.amount ??
            errors?.[index]?.dueDate ??
            errors?.[index]?.paidAt
          )?.message
        }
        onTick={tick}
        onPut={put}
        onRemove={async ({ id }) => setPlan(removeRow(plan, id))}
      />
      {plan.purchase.instalments.length === 0 && (
        <FormField
          name="purchase.manualStatus"
          field={PURCHASE_FIELDS.manualStatus}
          label={t`Or just set the payment status`}
        />
      )}
      {asked && (
        <AmountSheet purchase={plan.purchase} instalment={asked} onSave={pay} onClose={() => ask(null)} />
      )}
    </>
  );
}
