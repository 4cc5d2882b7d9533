import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Facts } from '@/components/facts';
import { SALE_FIELDS } from '@/domain/fields';
import { soldItemOf } from '@/domain/finance/sales';
import { MODULE_LABELS } from '@/domain/labels';
import type { Item, Sale } from '@/domain/types';
import { useMoney } from '@/state/money';
import { Banner } from '@/ui/banner';
import { Card } from '@/ui/card';

function Profit({ item }: { item: Item }): ReactElement {
  const money = useMoney();
  const { profit, ...figures } = soldItemOf(item);
  const income = money(figures.income);
  const spent = money(figures.spent);
  const amount = money(Math.abs(profit ?? 0));
  if (profit === null) {
    const detail =
      figures.spent > 0
        ? t`${spent} spent so far. The profit shows once every cost is known.`
        : t`Add what it cost to see the profit.`;
    return <Banner title={t`${income} received`} detail={detail} />;
  }
  return (
    <Banner
      tint={profit < 0 ? 'amber' : 'green'}
      title={profit < 0 ? t`Loss of ${amount}` : t`Profit of ${amount}`}
      detail={t`${income} received, ${spent} spent`}
    />
  );
}

export function SaleCard({ item, sale }: { item: Item; sale: Sale }): ReactElement {
  return (
    <Card title={MODULE_LABELS.sale()}>
      <Facts fields={SALE_FIELDS} of={sale} />
      {sale.price !== null && <Profit item={item} />}
    </Card>
  );
}
