import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { object, type TestContext } from 'yup';
import { PURCHASE_FIELDS } from '@/domain/fields';
import { applyChanges } from '@/domain/merge/three-way';
import { PURCHASE } from '@/domain/modules';
import { isParcel } from '@/domain/orders/shares';
import { hasUnknownPayment, settledOn, type Bill } from '@/domain/payments/bill';
import { cancelled, withPaidSoFar } from '@/domain/payments/endings';
import { isAmount } from '@/domain/payments/instalments';
import { inThePast } from '@/domain/schema/chronology';
import { schemaOf } from '@/domain/schema/field-kinds';
import type { Cents, Purchase } from '@/domain/types';
import { useMoney } from '@/state/money';
import { useToday } from '@/state/today';
import { ChoiceChips } from '@/ui/chips';
import { SideBySide } from '@/ui/layout';
import { Text } from '@/ui/text';
import { FormField } from '../form/form-field';
import { FormSheet } from '../form/form-sheet';
import { usePurchaseEdit } from '../payments/use-purchase-edit';

type Values = Pick<Purchase, 'orderDate' | 'cancelledAt' | 'refund'> & { paid: Cents | null };

const AMOUNT = PURCHASE_FIELDS.refund;

const paidSchema = AMOUNT.schema.required(() => t`Enter what you paid`);
const amountSchema = AMOUNT.schema.test({
  message: () => t`A refund cannot be more than you paid`,
  test: (refund: Cents, { parent }: TestContext) => !isAmount(parent.paid) || !(refund > parent.paid),
});

const refundSchema = object({ paid: paidSchema, refund: amountSchema });

const cancelSchema = schemaOf(
  {},
  {
    paid: paidSchema,
    refund: amountSchema.required(() => t`Enter the refund, or 0`),
    cancelledAt: PURCHASE_FIELDS.cancelledAt.schema.required(() => t`Enter a whole, real date`),
  },
).test(
  inThePast(({ cancelledAt, orderDate }: Values) => [
    { path: 'cancelledAt', day: cancelledAt, ordered: orderDate },
  ]),
);

function RefundFields({ bill, cancels }: Omit<Props, 'onClose'>): ReactElement {
  const { purchase } = bill;
  const money = useMoney();
  const { setValue } = useFormContext<Values>();
  const { paid, refund } = useWatch() as Values;
  const isAsked = hasUnknownPayment(purchase);
  const amount = money(paid || 0);
  const kept = isAmount(paid) && isAmount(refund) && refund < paid ? money(paid - refund) : null;
  return (
    <>
      <SideBySide>
        {isAsked && <FormField name="paid" field={AMOUNT} label={t`Paid so far`} />}
        <FormField
          name="refund"
          field={AMOUNT}
          hint={isAsked ? undefined : t`You have paid ${amount}.`}
          autoFocus={!cancels}
        />
      </SideBySide>
      {cancels && paid ? (
        <ChoiceChips
          label={t`Usual refunds`}
          options={[
            { value: paid, label: t`Full refund` },
            { value: 0, label: t`No refund` },
          ]}
          value={refund}
          onChange={(chosen) => setValue('refund', chosen, { shouldDirty: true, shouldValidate: true })}
        />
      ) : null}
      {cancels && <FormField name="cancelledAt" field={PURCHASE_FIELDS.cancelledAt} />}
      {cancels && kept && (
        <Text variant="strong">{t`The shop keeps ${kept}, which stays in your spending.`}</Text>
      )}
      {!(cancels && isParcel(bill)) && (
        <Text variant="small" tone="muted">
          {cancels
            ? t`It moves to “Cancelled” in the Gallery and stops reminding. Its payments are kept, in case you reopen it.`
            : t`For a missing or damaged piece. It lowers what you spent and what you paid.`}
        </Text>
      )}
    </>
  );
}

interface Props {
  bill: Bill;
  /** The refund comes with a cancellation. */
  cancels: boolean;
  onClose: () => void;
}

/** Cancels an order, or records a refund with or without that. */
export function RefundSheet({ bill, cancels, onClose }: Props): ReactElement {
  const edit = usePurchaseEdit();
  const today = useToday();
  const [{ name, purchase }] = useState(bill);
  const { orderDate, cancelledAt, refund } = purchase;
  const paid = hasUnknownPayment(purchase) ? null : settledOn(purchase);
  const isCancelling = cancels && !cancelledAt;

  function save(values: Values) {
    const known = withPaidSoFar(purchase, values.paid!);
    const edited = cancels
      ? cancelled(known, values.cancelledAt!, values.refund)
      : { ...known, refund: values.refund || null };
    const done = isCancelling ? t`Order of “${name}” cancelled` : t`Refund for “${name}” saved`;
    return edit(bill, done, (latest) => applyChanges(PURCHASE, purchase, edited, latest));
  }

  return (
    <FormSheet<Values>
      title={isCancelling ? t`Cancel this order?` : t`Refund`}
      action={isCancelling ? t`Yes, cancel it` : t`Save`}
      schema={cancels ? cancelSchema : refundSchema}
      initial={{ orderDate, cancelledAt: cancelledAt ?? today, paid, refund: paid === 0 ? 0 : refund }}
      onSave={save}
      onClose={onClose}
    >
      <RefundFields bill={bill} cancels={cancels} />
    </FormSheet>
  );
}
