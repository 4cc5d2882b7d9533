import { t } from '@lingui/core/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { schemaFor } from '@/domain/schema/schemas';
import type { Shape } from '@/domain/schema/shape';
import type { Id } from '@/domain/types';
import { holdPage } from '@/platform/page';
import { Button, IconButton } from '@/ui/button';
import { goBack, Screen } from '@/ui/screen';
import { confirmDiscard } from './confirm-discard';
import { Form, useRecordForm } from './record-form';
import { DraftContext, useDraft } from './use-draft';

interface Props<Values extends object> {
  title: string;
  /** The address that opens this editor again, with its draft, if the app is ended meanwhile. */
  address: string;
  shape: Shape<Values>;
  initial: Values;
  /** `base` is what the form began with. Only what differs from it is to be written. */
  onSave: (values: Values, base: Values) => Promise<unknown>;
  /** Leaves the editor after a save. */
  onSaved: () => void;
  /** Offers "Save and add another", and is called in place of `onSaved`. It must mount a new editor. */
  onAnother?: (saved: Values) => void;
  /** Offers to remove the record. `run` answers whether it did; the editor is then left as after a save. */
  removal?: { label: string; run: () => Promise<boolean> };
  /** `FormField`s. */
  children: ReactNode;
}

/** A form that fills a screen. It keeps a draft, and asks before it is left with unsaved changes. */
export function EditorScreen<Values extends { id: Id }>({
  title,
  address,
  shape,
  initial,
  onSave,
  onSaved,
  onAnother,
  removal,
  children,
}: Props<Values>): ReactElement {
  const navigation = useNavigation();
  const [base] = useState(initial);
  const record = useRecordForm(schemaFor(shape), base);
  const { isDirty } = record.form.formState;
  const isFinished = useRef(false);
  const draft = useDraft(record.form, address, shape, base);
  useEffect(() => (isDirty ? holdPage(goBack) : undefined), [isDirty]);
  usePreventRemove(isDirty, async ({ data }) => {
    if (isFinished.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  async function finish(write: () => Promise<boolean>, next: (values: Values) => void) {
    if (isFinished.current || !(await write())) return;
    isFinished.current = true;
    await draft.drop();
    next(record.form.getValues());
  }

  const save = (next: (values: Values) => void) =>
    finish(() => record.submit((values) => draft.save(() => onSave(values, base))), next);

  return (
    <Screen
      title={title}
      leading={<IconButton label={t`Cancel`} icon={X} onPress={goBack} />}
      actions={<Button kind="primary" label={t`Save`} busy={record.saving} onPress={() => save(onSaved)} />}
    >
      <DraftContext value={draft}>
        <Form of={record}>{children}</Form>
      </DraftContext>
      {onAnother && <Button kind="plain" label={t`Save and add another`} onPress={() => save(onAnother)} />}
      {removal && (
        <Button
          kind="danger"
          label={removal.label}
          onPress={() => finish(() => draft.save(removal.run), onSaved)}
        />
      )}
    </Screen>
  );
}
