import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { announceUndo } from '@/components/outcomes';
import { PurchaseFields } from '@/components/purchase/purchase-fields';
import { asOrdered } from '@/domain/items/wishes';
import { newPurchase } from '@/domain/records';
import { itemSchema } from '@/domain/schema/schemas';
import type { Item, Wish } from '@/domain/types';
import { saveItem } from '@/journal/edits';
import { useJournal } from '@/state/services';
import { useToday } from '@/state/today';

interface Props {
  item: Item;
  wish: Wish;
  onClose: () => void;
}

/** Asks for the Purchase that turns a wish into an item of the collection. */
export function OrderSheet({ item, wish, onClose }: Props): ReactElement {
  const journal = useJournal();
  const orderDate = useToday();
  const { name } = item;

  async function save({ purchase }: Item) {
    const undo = await saveItem(journal, asOrdered(item, purchase), item);
    announceUndo(t`“${name}” is now in your collection`, undo);
  }

  return (
    <FormSheet<Item>
      title={t`I ordered it`}
      action={t`Add to collection`}
      schema={itemSchema}
      initial={{
        ...item,
        wish: null,
        purchase: item.purchase ?? newPurchase({ totalPrice: wish.expectedPrice, orderDate }),
      }}
      onSave={save}
      onClose={onClose}
    >
      <PurchaseFields />
    </FormSheet>
  );
}
