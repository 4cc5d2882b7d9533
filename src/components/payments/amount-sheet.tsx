import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { INSTALMENT_FIELDS } from '@/domain/fields';
import { instalmentTitle } from '@/domain/payments/instalments';
import { schemaOf } from '@/domain/schema/field-kinds';
import type { Instalment, Purchase } from '@/domain/types';
import { FormField } from '../form/form-field';
import { FormSheet } from '../form/form-sheet';
import { AmountHelp } from './amount-help';
import { useAmounts } from './use-amounts';

const schema = schemaOf(INSTALMENT_FIELDS, {
  amount: INSTALMENT_FIELDS.amount.schema.required(() => t`Enter what you paid`),
});

interface Props {
  purchase: Purchase;
  instalment: Instalment;
  onSave: (instalment: Instalment) => Promise<unknown>;
  onClose: () => void;
}

/** Asks what a payment came to, when it is ticked before its amount is known or sure. */
export function AmountSheet({ purchase, instalment, ...sheet }: Props): ReactElement {
  const amounts = useAmounts(purchase);
  const [foreign, estimate] = [amounts.foreignOf(instalment), amounts.of(instalment)];
  return (
    <FormSheet
      {...sheet}
      title={instalmentTitle(purchase, instalment)}
      action={t`Mark paid`}
      schema={schema}
      initial={instalment}
    >
      <FormField
        name="amount"
        field={INSTALMENT_FIELDS.amount}
        label={foreign ? t`What your card was charged` : t`Amount paid`}
        hint={foreign ? [foreign, estimate].filter(Boolean).join(' ') : undefined}
        autoFocus={instalment.amount === null}
      />
      {!foreign && <AmountHelp purchase={purchase} />}
    </FormSheet>
  );
}
