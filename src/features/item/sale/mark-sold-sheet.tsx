import { plural, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { announceUndo } from '@/components/outcomes';
import { takenOverByBuyer } from '@/domain/payments/endings';
import { newSale } from '@/domain/records';
import { itemSchema } from '@/domain/schemas';
import { paidOn, unpaidOf } from '@/domain/status';
import type { Item } from '@/domain/types';
import { editItem } from '@/journal/edits';
import { useJournal } from '@/state/services';
import { useMoney } from '@/state/snapshot';
import { useToday } from '@/state/today';
import { SwitchRow } from '@/ui/toggles';
import { SaleFields } from './sale-fields';

export function MarkSoldSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactElement {
  const journal = useJournal();
  const soldAt = useToday();
  const [isTakenOver, setTakenOver] = useState(false);
  const { id, name } = item;
  const unpaid = unpaidOf(item).length;
  const paid = useMoney()(item.purchase ? paidOn(item.purchase) : 0);

  async function sell({ sale }: Item) {
    const undo = await editItem(journal, id, ({ purchase, ...latest }) => ({
      ...latest,
      sale,
      purchase: purchase && isTakenOver ? takenOverByBuyer(purchase) : purchase,
    }));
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
      {unpaid > 0 && (
        <SwitchRow
          label={t`Buyer takes over`}
          detail={
            isTakenOver
              ? t`The open payments are removed, and the total becomes the ${paid} you paid.`
              : plural(unpaid, {
                  one: '# open payment stays yours to pay.',
                  other: '# open payments stay yours to pay.',
                })
          }
          value={isTakenOver}
          onChange={setTakenOver}
        />
      )}
    </FormSheet>
  );
}
