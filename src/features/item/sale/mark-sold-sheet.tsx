import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { announceUndo } from '@/components/outcomes';
import { newSale } from '@/domain/records';
import { itemSchema } from '@/domain/schema/schemas';
import type { Item } from '@/domain/types';
import { saveItem } from '@/journal/edits';
import { useJournal } from '@/state/services';
import { useToday } from '@/state/today';
import { SaleFields } from './sale-fields';

export function MarkSoldSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactElement {
  const journal = useJournal();
  const soldAt = useToday();
  const { name } = item;

  async function sell(sold: Item, base: Item) {
    const undo = await saveItem(journal, sold, { ...base, sale: null });
    announceUndo(t`“${name}” marked sold`, undo);
  }

  return (
    <FormSheet<Item>
      title={t`Mark sold`}
      schema={itemSchema}
      initial={{ ...item, sale: newSale({ soldAt }) }}
      onSave={sell}
      onClose={onClose}
    >
      <SaleFields />
    </FormSheet>
  );
}
