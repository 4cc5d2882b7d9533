import { t } from '@lingui/core/macro';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { INSTALMENT_FIELDS } from '@/domain/fields';
import { fieldProps, FormField } from '../form/form-field';
import { FormSheet } from '../form/form-sheet';
import { AmountHelp } from '../payments/amount-help';
import { useReminderNote } from '../reminder-note';
import { isFee } from '@/domain/payments/fees';
import { instalmentTitle } from '@/domain/payments/instalments';
import { canRemind } from '@/domain/records';
import { inThePast, paymentEventDates } from '@/domain/schema/chronology';
import { schemaOf } from '@/domain/schema/field-kinds';
import type { Instalment, Purchase } from '@/domain/types';
import { Button } from '@/ui/button';
import { ChoiceChips } from '@/ui/chips';
import { Column } from '@/ui/layout';
import { PaidSwitch } from './paid-switch';
import { PaymentAmount } from './payment-amount';

const field = fieldProps(INSTALMENT_FIELDS);

function FeeLabel(): ReactElement {
  const { setValue } = useFormContext<Instalment>();
  const usual = [t`Customs`, t`Agent`, 'PayPal'];
  return (
    <Column gap="xs">
      <FormField {...field('label')} />
      <ChoiceChips
        label={t`Usual fees`}
        options={usual.map((label) => ({ value: label, label }))}
        value={useWatch({ name: 'label' })}
        onChange={(label) => setValue('label', label, { shouldDirty: true })}
      />
    </Column>
  );
}

function PaymentFields({ purchase, isNew }: { purchase: Purchase; isNew: boolean }): ReactElement {
  const row = useWatch() as Instalment;
  const reminder = useReminderNote()(row);
  const isPaid = row.paidAt !== null;
  const [hadLabel] = useState(row.label !== '');
  return (
    <>
      <FormField {...field('kind')} />
      {(row.kind === 'other' || (isFee(row.kind) && hadLabel)) && <FeeLabel />}
      <PaymentAmount purchase={purchase} isNew={isNew} />
      <AmountHelp purchase={purchase} />
      <PaidSwitch />
      {isPaid && <FormField {...field('paidAt')} />}
      {!isPaid && canRemind(row.kind) && <FormField {...field('remind')} hint={reminder ?? undefined} />}
    </>
  );
}

interface Props {
  purchase: Purchase;
  instalment: Instalment;
  isSaved?: boolean;
  onSave: (instalment: Instalment, before: Instalment) => Promise<unknown>;
  onRemove: () => void;
  onClose: () => void;
}

/** Adds or edits one payment. */
export function PaymentSheet({ purchase, instalment, isSaved, onRemove, ...sheet }: Props): ReactElement {
  const isNew = !purchase.instalments.some(({ id }) => id === instalment.id);
  const { kind, remind, addedToTotal } = instalment;
  // A row that becomes another kind starts with that kind's switches on.
  const initial = {
    ...instalment,
    remind: remind || !canRemind(kind),
    addedToTotal: addedToTotal || isNew || !isFee(kind),
  };
  // In an editor the order date can still be corrected, so Save checks against it.
  const ordered = isSaved ? purchase.orderDate : null;
  const schema = schemaOf(INSTALMENT_FIELDS).test(
    inThePast((row: Instalment) => paymentEventDates(row, ordered)),
  );
  const saved = (row: Instalment) => ({
    ...row,
    remind: row.remind && canRemind(row.kind),
    label: row.kind === 'other' || row.kind === kind ? row.label : '',
  });
  return (
    <FormSheet
      {...sheet}
      action={isSaved ? undefined : t`Done`}
      title={isNew ? t`New payment` : instalmentTitle(purchase, instalment)}
      schema={schema}
      initial={initial}
      onSave={(row) => sheet.onSave(saved(row), instalment)}
    >
      <PaymentFields purchase={purchase} isNew={isNew} />
      {!isNew && <Button kind="danger" icon={Trash} label={t`Remove payment`} onPress={onRemove} />}
    </FormSheet>
  );
}
