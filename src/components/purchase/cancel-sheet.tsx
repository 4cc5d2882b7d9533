import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { object, type TestContext } from 'yup';
import { FormField } from '../form/form-field';
import { FormSheet } from '../form/form-sheet';
import { usePurchaseEdit } from '../payments/use-purchase-edit';
import { PURCHASE_FIELDS } from '@/domain/fields';
import { cancelled, paidBeforeCancelling, type Cancellation } from '@/domain/payments/endings';
import { isAmount } from '@/domain/payments/instalments';
import type { Cents, Item, Purchase } from '@/domain/types';
import { useMoney } from '@/state/snapshot';
import { useToday } from '@/state/today';
import { ChoiceChips } from '@/ui/chips';
import { SideBySide } from '@/ui/layout';
import { Text } from '@/ui/text';

type Values = Pick<Cancellation, 'cancelledAt'> & Record<'paid' | 'refund', Cents | null>;

const schema = object({
  cancelledAt: PURCHASE_FIELDS.cancelledAt.schema.required(() => t`Enter a whole, real date`),
  paid: PURCHASE_FIELDS.paidBeforeCancelling.schema.required(() => t`Enter what you paid`),
  refund: PURCHASE_FIELDS.refund.schema
    .required(() => t`Enter the refund, or 0`)
    .test({
      message: () => t`A refund cannot be more than you paid`,
      test: (refund: Cents, { parent }: TestContext) => !isAmount(parent.paid) || !(refund > parent.paid),
    }),
});

function CancelFields(): ReactElement {
  const money = useMoney();
  const { setValue } = useFormContext<Values>();
  const { paid, refund } = useWatch() as Values;
  const kept = isAmount(paid) && isAmount(refund) && refund < paid ? money(paid - refund) : null;
  return (
    <>
      <SideBySide>
        <FormField name="paid" field={PURCHASE_FIELDS.paidBeforeCancelling} label={t`Paid so far`} />
        <FormField name="refund" field={PURCHASE_FIELDS.refund} />
      </SideBySide>
      {paid ? (
        <ChoiceChips
          label={t`Usual refunds`}
          options={[
            { value: paid, label: t`Full refund` },
            { value: 0, label: t`No refund` },
          ]}
          value={refund}
          onChange={(amount) => setValue('refund', amount, { shouldDirty: true, shouldValidate: true })}
        />
      ) : null}
      <FormField name="cancelledAt" field={PURCHASE_FIELDS.cancelledAt} />
      {kept && <Text variant="strong">{t`The shop keeps ${kept}, which stays in your spending.`}</Text>}
      <Text variant="small" tone="muted">
        {t`The item moves to “Cancelled” in the Gallery, and its reminders stop.`}
      </Text>
    </>
  );
}

interface Props {
  item: Item;
  purchase: Purchase;
  onClose: () => void;
}

/** Cancels an order, or corrects the refund of a cancelled one. */
export function CancelSheet({ item, purchase, onClose }: Props): ReactElement {
  const edit = usePurchaseEdit();
  const today = useToday();
  const { name } = item;
  const { cancelledAt, refund } = purchase;
  const paid = paidBeforeCancelling(purchase);
  const done = cancelledAt ? t`Refund for “${name}” changed` : t`Order of “${name}” cancelled`;
  return (
    <FormSheet<Values>
      title={cancelledAt ? t`Change refund` : t`Cancel this order?`}
      action={cancelledAt ? t`Save` : t`Yes, cancel it`}
      schema={schema}
      initial={{ cancelledAt: cancelledAt ?? today, paid, refund: paid === 0 ? 0 : refund }}
      onSave={(values) => edit(item, done, (latest) => cancelled(latest, values as Cancellation))}
      onClose={onClose}
    >
      <CancelFields />
    </FormSheet>
  );
}
