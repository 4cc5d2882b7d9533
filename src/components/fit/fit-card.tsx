import { t } from '@lingui/core/macro';
import { useMemo, type ReactElement } from 'react';
import { fitListsOf } from '@/domain/fit/fit';
import { isKept } from '@/domain/shelves';
import type { Item } from '@/domain/types';
import { useSnapshot } from '@/state/snapshot';
import { Card } from '@/ui/card';
import { FitLists } from './fit-lists';

export function FitCard({ item }: { item: Item }): ReactElement | null {
  const { items } = useSnapshot();
  const lists = useMemo(() => (isKept(item) || item.wish ? fitListsOf(item, items) : []), [item, items]);
  if (lists.length === 0) return null;
  return (
    <Card title={item.wish ? t`What it would fit` : t`What fits`}>
      <FitLists item={item} lists={lists} />
    </Card>
  );
}
