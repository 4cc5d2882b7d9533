import { t } from '@lingui/core/macro';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormField } from '@/components/form/form-field';
import { Form, useRecordForm } from '@/components/form/record-form';
import { useSaveAfterPause } from '@/components/form/use-save-after-pause';
import { attempt } from '@/components/outcomes';
import { Photo } from '@/components/photos/photo';
import { ITEM_FIELDS } from '@/domain/fields';
import { schemaOf } from '@/domain/schema/field-kinds';
import type { Item } from '@/domain/types';
import { editItem } from '@/journal/edits';
import { useJournal } from '@/state/services';
import { Button } from '@/ui/button';
import { SideBySide } from '@/ui/layout';
import { radius } from '@/ui/tokens';
import { unnamed } from './use-batch';

const { name, category } = ITEM_FIELDS;
const schema = schemaOf({ name, category });

interface Props {
  item: Item;
  isLast: boolean;
  onDone: () => void;
}

/** The item exists already, so what is entered is saved as it comes: no way out of here loses it. */
export function NamingStep({ item, isLast, onDone }: Props): ReactElement {
  const journal = useJournal();
  const record = useRecordForm(schema, {
    name: item.name === unnamed() ? '' : item.name,
    category: item.category,
  });
  const { form } = record;

  async function keep() {
    const entered = form.getValues();
    const stored = journal.snapshot.item(item.id);
    const typed = entered.name.trim() || unnamed();
    const values = { ...entered, name: name.schema.isValidSync(typed) ? typed : (stored?.name ?? '') };
    if (stored && (values.name !== stored.name || values.category !== stored.category))
      await editItem(journal, item.id, (latest) => ({ ...latest, ...values }));
  }

  const { soon } = useSaveAfterPause(() => attempt(keep()));
  useEffect(() => form.subscribe({ formState: { values: true }, callback: soon }), [form, soon]);

  const save = async () => (await record.submit(keep)) && onDone();
  const later = async () => (await attempt(keep())) && onDone();
  return (
    <Form of={record}>
      <View style={styles.picture}>
        <Photo id={item.photoIds[0]!} />
      </View>
      <FormField name="name" field={name} autoFocus onSubmitEditing={save} />
      <FormField name="category" field={category} />
      <SideBySide>
        <Button kind="outline" label={t`Name it later`} onPress={later} />
        <Button kind="primary" label={isLast ? t`Finish` : t`Next`} busy={record.saving} onPress={save} />
      </SideBySide>
    </Form>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', width: 180, height: 240, borderRadius: radius.l, overflow: 'hidden' },
});
