import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useMoney } from '@/state/money';
import { CappedRows } from '@/ui/long-lists';
import { dealersOf, type Dealer, type Trade } from '@/domain/finance/dealings';
import type { Day, Item } from '@/domain/types';
import { Card } from '@/ui/card';
import { AmountRow } from './amount-row';
import { TRADE_LABELS } from './labels';
import { listAddress, openList } from './links';

export const nameOf = (dealer: Dealer, trade: Trade): string => dealer.name || TRADE_LABELS[trade].unnamed();

export function DealerRow({ dealer, trade }: { dealer: Dealer; trade: Trade }): ReactElement {
  const money = useMoney();
  const { count } = dealer;
  const days = dealer.typicalWait;
  const facts = [
    trade === 'store'
      ? plural(count, { one: '# order', other: '# orders' })
      : plural(count, { one: '# session', other: '# sessions' }),
  ];
  if (days !== null) facts.push(plural(days, { one: 'typical wait # day', other: 'typical wait # days' }));
  const late = dealer.typicalLateness;
  if (late !== null)
    facts.push(
      late > 0
        ? plural(late, { one: 'usually # day late', other: 'usually # days late' })
        : t`usually on time`,
    );
  return (
    <AmountRow
      title={nameOf(dealer, trade)}
      detail={facts.join(' · ')}
      figure={dealer.dealings.some(({ isPriced }) => isPriced) ? money(dealer.amount) : t`Not known yet`}
      onPress={() => openList(trade, dealer.key)}
    />
  );
}

interface Props {
  items: readonly Item[];
  trade: Trade;
  today: Day;
}

export function DealersCard({ items, trade, today }: Props): ReactElement | null {
  const dealers = dealersOf(items, trade, today);
  if (dealers.length === 0) return null;
  return (
    <Card tight title={TRADE_LABELS[trade].title()}>
      <CappedRows rows={dealers} most={5} all={listAddress(`${trade}s`)}>
        {(dealer) => <DealerRow key={dealer.key} dealer={dealer} trade={trade} />}
      </CappedRows>
    </Card>
  );
}
