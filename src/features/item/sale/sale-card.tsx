import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Facts } from '@/components/facts';
import { SALE_FIELDS } from '@/domain/fields';
import { figuresOf } from '@/domain/finance/figures';
import { MODULE_LABELS } from '@/domain/labels';
import { priceOf } from '@/domain/status';
import type { Item, Sale } from '@/domain/types';
import { useMoney } from '@/state/snapshot';
import { Banner } from '@/ui/banner';
import { Card } from '@/ui/card';

function Profit({ item }: { item: Item }): ReactElement {
  const money = useMoney();
  const figures = figuresOf(item);
  const income = money(figures.income);
  const spent = money(figures.spent);
  const amount = money(Math.abs(figures.net));
  if (priceOf(item) === null) {
    return <Banner title={t`${income} received`} detail={t`Add what it cost to see the profit.`} />;
  }
  return (
    <Banner
      tint={figures.net < 0 ? 'amber' : 'green'}
      title={figures.net < 0 ? t`Loss of ${amount}` : t`Profit of ${amount}`}
      detail={
        figures.unknownCosts > 0
          ? t`${income} received, ${spent} spent, and costs that are not known yet`
          : t`${income} received, ${spent} spent`
      }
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
