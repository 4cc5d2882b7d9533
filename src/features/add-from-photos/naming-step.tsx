import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormField } from '@/components/form/form-field';
import { Form, useRecordForm } from '@/components/form/record-form';
import { Photo } from '@/components/photos/photo';
import { schemaOf } from '@/domain/field-kinds';
import { ITEM_FIELDS } from '@/domain/fields';
import type { Item } from '@/domain/types';
import { editItem } from '@/journal/edits';
import { useJournal } from '@/state/services';
import { Button } from '@/ui/button';
import { SideBySide } from '@/ui/layout';
import { radius } from '@/ui/tokens';

const { name, category } = ITEM_FIELDS;
const schema = schemaOf({ name, category });

interface Props {
  item: Item;
  isLast: boolean;
  onDone: () => void;
}

export function NamingStep({ item, isLast, onDone }: Props): ReactElement {
  const journal = useJournal();
  const record = useRecordForm(schema, { name: '', category: item.category });
  const save = async () =>
    (await record.submit((values) => editItem(journal, item.id, (latest) => ({ ...latest, ...values })))) &&
    onDone();
  return (
    <Form of={record}>
      <View style={styles.picture}>
        <Photo id={item.photoIds[0]!} />
      </View>
      <FormField name="name" field={name} autoFocus onSubmitEditing={save} />
      <FormField name="category" field={category} />
      <SideBySide>
        <Button kind="outline" label={t`Name it later`} onPress={onDone} />
        <Button kind="primary" label={isLast ? t`Finish` : t`Next`} busy={record.saving} onPress={save} />
      </SideBySide>
    </Form>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', width: 220, height: 220, borderRadius: radius.l, overflow: 'hidden' },
});
