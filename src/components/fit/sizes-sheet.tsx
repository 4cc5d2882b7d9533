import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { fitFieldsOf } from '@/domain/fit/rules';
import { newDetails } from '@/domain/records';
import { itemSchema } from '@/domain/schema/schemas';
import type { Item } from '@/domain/types';
import { saveItem } from '@/journal/edits';
import { useJournal } from '@/state/services';
import { FormSheet } from '../form/form-sheet';
import { DetailField } from './detail-field';

/** Asks for just those details of an item that decide what fits it. */
export function SizesSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactElement {
  const journal = useJournal();
  const { name, category } = item;
  return (
    <FormSheet<Item>
      title={t`Sizes of “${name}”`}
      schema={itemSchema}
      initial={{ ...item, details: item.details ?? newDetails() }}
      onSave={(edited, base) => saveItem(journal, edited, base)}
      onClose={onClose}
    >
      {fitFieldsOf(category).map((field) => (
        <DetailField key={field} name={field} category={category} />
      ))}
    </FormSheet>
  );
}
