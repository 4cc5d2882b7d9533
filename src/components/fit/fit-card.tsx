import { t } from '@lingui/core/macro';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { fitListsOf } from '@/domain/fit/fit';
import { isKept } from '@/domain/shelves';
import type { Item } from '@/domain/types';
import { useSnapshot } from '@/state/snapshot';
import { Card } from '@/ui/card';
import { FitLists } from './fit-lists';

const Fits = memo(function Fits({ item, items }: { item: Item; items: readonly Item[] }) {
  const lists = isKept(item) || item.wish ? fitListsOf(item, items) : [];
  if (lists.length === 0) return null;
  return (
    <Card title={item.wish ? t`What it would fit` : t`What fits`}>
      <FitLists item={item} lists={lists} />
    </Card>
  );
});

/** Drawn after the rest of the page, since it looks through the whole collection. */
export function FitCard({ item }: { item: Item }): ReactElement | null {
  const items = useDeferredValue<readonly Item[] | null>(useSnapshot().items, null);
  const shown = useDeferredValue(item);
  return items && <Fits item={shown} items={items} />;
}
