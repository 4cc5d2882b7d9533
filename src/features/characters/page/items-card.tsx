import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { ItemRow } from '@/components/item-row';
import type { Item } from '@/domain/types';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ItemsSheet } from './items-sheet';

const MAX_SHOWN = 5;

interface Props {
  title: string;
  items: readonly Item[];
  /** In place of the status. */
  detailOf?: (item: Item) => string;
}

export function ItemsCard({ title, items, detailOf }: Props): ReactElement | null {
  const [isOpen, setOpen] = useState(false);
  const count = items.length;
  if (count === 0) return null;
  return (
    <Card
      tight
      title={title}
      aside={
        count > MAX_SHOWN && <Button kind="plain" label={t`See all ${count}`} onPress={() => setOpen(true)} />
      }
    >
      {items.slice(0, MAX_SHOWN).map((item) => (
        <ItemRow key={item.id} item={item} detail={detailOf?.(item)} />
      ))}
      {isOpen && <ItemsSheet title={title} items={items} onClose={() => setOpen(false)} />}
    </Card>
  );
}
