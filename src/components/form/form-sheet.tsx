import { t } from '@lingui/core/macro';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { AnySchema } from 'yup';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { confirmDiscard } from './confirm-discard';
import { Form, useRecordForm } from './record-form';

interface Props<Values> {
  title: string;
  /** The verb on the button. */
  action?: string;
  schema: AnySchema;
  initial: Values;
  /** `base` is what the form began with. A rejection is shown, and keeps the sheet open. */
  onSave: (values: Values, base: Values) => Promise<unknown>;
  onClose: () => void;
  /** `FormField`s. */
  children: ReactNode;
}

/** A short form in a sheet. */
export function FormSheet<Values extends FieldValues>({
  title,
  action = t`Save`,
  schema,
  initial,
  onSave,
  onClose,
  children,
}: Props<Values>): ReactElement {
  const [base] = useState(initial);
  const record = useRecordForm(schema, base);
  const { isDirty } = record.form.formState;
  const close = async () => (!isDirty || (await confirmDiscard())) && onClose();
  const save = async () => (await record.submit((values) => onSave(values, base))) && onClose();
  return (
    <Sheet
      title={title}
      onClose={close}
      footer={<Button kind="primary" label={action} busy={record.saving} onPress={save} />}
    >
      <Form of={record}>{children}</Form>
    </Sheet>
  );
}
