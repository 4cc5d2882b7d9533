import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Facts } from '@/components/facts';
import { profitWords } from '@/components/profit-words';
import { SALE_FIELDS } from '@/domain/fields';
import { soldItemOf } from '@/domain/finance/sales';
import { MODULE_LABELS } from '@/domain/labels';
import type { Item, Sale } from '@/domain/types';
import { useMoney } from '@/state/money';
import { Banner } from '@/ui/banner';
import { Card } from '@/ui/card';

function Profit({ item }: { item: Item }): ReactElement {
  const money = useMoney();
  const sold = soldItemOf(item);
  const words = profitWords(sold, money);
  if (words)
    return <Banner tint={words.isLoss ? 'amber' : 'green'} title={words.title} detail={words.detail} />;

  const [income, spent] = [money(sold.income), money(sold.spent)];
  const detail =
    sold.spent > 0
      ? t`${spent} spent so far. The profit shows once every cost is known.`
      : t`Add what it cost to see the profit.`;
  return <Banner title={t`${income} received`} detail={detail} />;
}

export function SaleCard({ item, sale }: { item: Item; sale: Sale }): ReactElement {
  return (
    <Card title={MODULE_LABELS.sale()}>
      <Facts fields={SALE_FIELDS} of={sale} />
      {sale.price !== null && <Profit item={item} />}
    </Card>
  );
}
