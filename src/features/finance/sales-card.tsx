import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ItemRow } from '@/components/item-row';
import { useMoney } from '@/state/money';
import { CappedRows } from '@/ui/long-lists';
import { soldItemsOf, type SoldItem } from '@/domain/finance/sales';
import type { Item } from '@/domain/types';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { listAddress } from './links';

export function SaleRow(sold: SoldItem): ReactElement {
  const money = useMoney();
  const { item, profit } = sold;
  const income = money(sold.income);
  const spent = money(sold.spent);
  const amount = money(Math.abs(profit ?? 0));
  const detail =
    profit === null ? (
      t`Profit not known: an amount is missing`
    ) : (
      <>
        <Text variant="label" tone={profit < 0 ? 'red' : 'green'}>
          {profit < 0 ? t`Loss of ${amount}` : t`Profit of ${amount}`}
        </Text>
        <Text variant="small" tone="muted">{t`${income} received, ${spent} spent`}</Text>
      </>
    );
  return <ItemRow item={item} detail={detail} />;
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
