import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ItemRow } from '@/components/item-row';
import { profitWords } from '@/components/profit-words';
import { useMoney } from '@/state/money';
import { CappedRows } from '@/ui/long-lists';
import { soldItemsOf, type SoldItem } from '@/domain/finance/sales';
import type { Item } from '@/domain/types';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { listAddress } from './links';

export function SaleRow(sold: SoldItem): ReactElement {
  const words = profitWords(sold, useMoney());
  const detail = words && (
    <>
      <Text variant="label" tone={words.isLoss ? 'red' : 'green'}>
        {words.title}
      </Text>
      <Text variant="small" tone="muted">
        {words.detail}
      </Text>
    </>
  );
  return <ItemRow item={sold.item} detail={detail ?? t`Profit not known: an amount is missing`} />;
}

export function SalesCard({ items }: { items: readonly Item[] }): ReactElement | null {
  const sales = soldItemsOf(items);
  if (sales.length === 0) return null;
  return (
    <Card tight title={t`Profit on sales`}>
      <CappedRows rows={sales} most={4} all={listAddress('sales')}>
        {(sold) => <SaleRow key={sold.item.id} {...sold} />}
      </CappedRows>
    </Card>
  );
}
