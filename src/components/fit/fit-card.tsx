import { t } from '@lingui/core/macro';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { fitListsOf } from '@/domain/fit/fit';
import { isKept } from '@/domain/items/shelves';
import type { Item } from '@/domain/types';
import { useSnapshot } from '@/state/snapshot';
import { Card } from '@/ui/card';
import { FitLists } from './fit-lists';

const AFTER_PAINT_MS = 50;

interface Props {
  item: Item;
  items: readonly Item[];
}

const Fits = memo(function Fits({ item, items }: Props) {
  const lists = isKept(item) || item.wish ? fitListsOf(item, items) : [];
  if (lists.length === 0) return null;
  return (
    <Card title={item.wish ? t`What it would fit` : t`What fits`}>
      <FitLists item={item} lists={lists} />
    </Card>
  );
});

/** Drawn after the rest of the page has been painted, since it looks through the whole collection. */
export function FitCard({ item }: { item: Item }): ReactElement | null {
  const { items } = useSnapshot();
  const [shown, setShown] = useState<Props>();
  useEffect(() => {
    const timer = setTimeout(setShown, AFTER_PAINT_MS, { item, items });
    return () => clearTimeout(timer);
  }, [item, items]);
  return shown ? <Fits {...shown} /> : null;
}
