import { plural, t } from '@lingui/core/macro';
import { dequal } from 'dequal';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormSheet } from '@/components/form/form-sheet';
import { announceUndo, attempt, offerUndo } from '@/components/outcomes';
import { ShipTogetherSheet } from '@/components/purchase/ship-together-sheet';
import { isUndelivered } from '@/domain/characters';
import { MAX_ORDER_LINES } from '@/domain/fields';
import { isKept } from '@/domain/items/shelves';
import { purchaseOf } from '@/domain/orders/shares';
import type { Item } from '@/domain/types';
import { editItems } from '@/journal/edits';
import { markArrived } from '@/journal/purchase-edits';
import { useJournal } from '@/state/services';
import { useToday } from '@/state/today';
import { confirm } from '@/ui/confirm';
import { Menu } from '@/ui/menu';
import { showToast } from '@/ui/toast';
import { bulkEditsFor, type BulkEdit } from './bulk-edits';
import { stopSelecting } from './selection';

interface Props {
  chosen: readonly Item[];
  isMenuOpen: boolean;
  onMenuClose: () => void;
}

/** The menu of changes, and the form of the one that is picked. */
export function BulkEditSheets({ chosen, isMenuOpen, onMenuClose }: Props): ReactElement | null {
  const journal = useJournal();
  const today = useToday();
  const [picked, pick] = useState<BulkEdit | null>(null);
  const [isShipping, setShipping] = useState(false);

  async function apply({ edit, warning }: BulkEdit, values: FieldValues) {
    const title = warning?.(values);
    const question = { message: t`You left the field empty.`, action: t`Clear`, destructive: true };
    if (title && !(await confirm({ ...question, title }))) return;
    const ids = chosen.filter((item) => !dequal(edit(item, values), item)).map((item) => item.id);
    if (ids.length === 0) return showToast({ message: t`There was nothing to change` });
    const undo = await editItems(journal, ids, (item) => edit(item, values));
    announceUndo(plural(ids.length, { one: '# item changed', other: '# items changed' }), undo);
  }

  if (picked?.form) {
    return (
      <FormSheet
        title={picked.title}
        action={t`Apply`}
        schema={picked.form.schema}
        initial={picked.form.initial}
        onSave={(values) => apply(picked, values)}
        onClose={() => pick(null)}
      >
        {picked.form.controls}
      </FormSheet>
    );
  }
  if (isShipping)
    return <ShipTogetherSheet items={chosen} onShipped={stopSelecting} onClose={() => setShipping(false)} />;
  if (!isMenuOpen) return null;
  const awaited = chosen
    .filter((item) => isUndelivered(item) && (purchaseOf(item)?.orderDate ?? today) <= today)
    .map(({ id }) => id);
  const arrive = () =>
    offerUndo(
      plural(awaited.length, { one: '# item changed', other: '# items changed' }),
      markArrived(journal, awaited, today),
    );
  const canShip = chosen.length > 1 && chosen.length <= MAX_ORDER_LINES && chosen.every(isKept);
  const deliveries = [
    awaited.length > 0 && { title: t`Arrived today`, icon: PackageCheck, onPress: arrive },
    canShip && { title: t`Ship together`, icon: Package, onPress: () => setShipping(true) },
  ].filter((entry) => entry !== false);
  return (
    <Menu
      title={plural(chosen.length, { one: 'Change # item', other: 'Change # items' })}
      entries={[
        ...deliveries,
        ...bulkEditsFor(chosen).map((bulk) => ({
          title: bulk.title,
          icon: bulk.icon,
          onPress: () => (bulk.form ? pick(bulk) : attempt(apply(bulk, {}))),
        })),
      ]}
      onClose={onMenuClose}
    />
  );
}
