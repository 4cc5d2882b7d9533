import { plural, t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { ItemRow } from '@/components/item-row';
import { NotFound } from '@/components/notice';
import { BillRow } from '@/components/payments/bill-row';
import { budgetMonthsOf } from '@/domain/finance/budget';
import { dealersOf, type Trade } from '@/domain/finance/dealings';
import { dueGroupsOf, duesIn, keyOfDue, type Due } from '@/domain/finance/due';
import { COUNTS } from '@/domain/finance/figures';
import { paymentsMadeOf } from '@/domain/finance/payments-made';
import { soldItemsOf } from '@/domain/finance/sales';
import { costsOf, perItem, sharesIn, sharesInSlice, type Share } from '@/domain/finance/spending';
import { countItems } from '@/domain/labels';
import { sumOf } from '@/domain/money/amounts';
import { orderLabelOf } from '@/domain/orders/shares';
import { formatPeriod, isIn, isMonth, isPeriod } from '@/domain/periods';
import type { Day, Item } from '@/domain/types';
import { useMoney } from '@/state/money';
import { useSnapshot } from '@/state/snapshot';
import { useToday } from '@/state/today';
import { ListScreen } from '@/ui/long-lists';
import { DealerRow, nameOf } from './dealers-card';
import { countPayments, DueRow, formatDues } from './due-row';
import { DUE_GROUP_LABELS, FIGURE_LABELS, SLICE_LABELS, TRADE_LABELS } from './labels';
import type { ListName } from './links';
import { SaleRow } from './sales-card';

const isKeyOf = <Table extends object>(table: Table, key: string): key is keyof Table & string =>
  Object.keys(table).includes(key);

interface SharesProps {
  title: string;
  shares: Share[];
  /** The shares count things instead of money. */
  counted?: boolean;
}

function Shares({ title, shares, counted }: SharesProps): ReactElement {
  const money = useMoney();
  const format = counted ? (count: number) => plural(count, { one: '# amount', other: '# amounts' }) : money;
  const rows = perItem(shares);
  const count = rows.length;
  const total = format(sumOf(rows, ({ amount }) => amount));
  const subtitle = `${total} · ${countItems(count)}`;
  return (
    <ListScreen title={title} subtitle={subtitle} rows={rows} keyOf={({ item, order }) => (order ?? item).id}>
      {({ item, order, amount }) =>
        order ? (
          <BillRow bill={order} detail={orderLabelOf(order)} figure={format(amount)} />
        ) : (
          <ItemRow item={item} figure={format(amount)} />
        )
      }
    </ListScreen>
  );
}

function Dues({ title, dues }: { title: string; dues: Due[] }): ReactElement {
  const money = useMoney();
  const subtitle = `${formatDues(dues, money)} · ${countPayments(dues.length)}`;
  return (
    <ListScreen title={title} subtitle={subtitle} rows={dues} keyOf={keyOfDue}>
      {(due) => <DueRow {...due} />}
    </ListScreen>
  );
}

/** False where the address names nothing. */
type Listing = (asked: { of: string; items: readonly Item[]; today: Day }) => ReactElement | false;

const allDealers = (trade: Trade): Listing =>
  function AllDealers({ items, today }) {
    return (
      <ListScreen
        title={TRADE_LABELS[trade].title()}
        rows={dealersOf(items, trade, today)}
        keyOf={({ key }) => `:${key}`}
      >
        {(dealer) => <DealerRow dealer={dealer} trade={trade} />}
      </ListScreen>
    );
  };

const oneDealer = (trade: Trade): Listing =>
  function OneDealer({ of, items, today }) {
    const dealer = dealersOf(items, trade, today).find(({ key }) => key === of);
    const title = dealer ? nameOf(dealer, trade) : TRADE_LABELS[trade].title();
    return <Shares title={title} shares={dealer?.dealings ?? []} />;
  };

const LISTINGS: Record<ListName, Listing> = {
  figure: ({ of, items }) =>
    isKeyOf(FIGURE_LABELS, of) && (
      <Shares title={FIGURE_LABELS[of]()} shares={sharesIn(of, items)} counted={COUNTS.includes(of)} />
    ),
  period: ({ of, items }) =>
    isPeriod(of) && (
      <Shares title={formatPeriod(of)} shares={costsOf(items).filter(({ day }) => isIn(of, day))} />
    ),
  paid({ of, items }) {
    const period = formatPeriod(of);
    const shares = paymentsMadeOf(items).filter(({ day }) => isIn(of, day));
    return isPeriod(of) && <Shares title={t`Paid: ${period}`} shares={shares} />;
  },
  budget({ of, items, today }) {
    const month = formatPeriod(of);
    const shares = budgetMonthsOf(items, today).find((each) => each.month === of)?.shares;
    return shares !== undefined && <Shares title={t`Paid and due in ${month}`} shares={shares} />;
  },
  category: ({ of, items }) =>
    isKeyOf(SLICE_LABELS, of) && <Shares title={SLICE_LABELS[of]()} shares={sharesInSlice(of, items)} />,
  due: ({ of, items, today }) =>
    isKeyOf(DUE_GROUP_LABELS, of) && (
      <Dues title={DUE_GROUP_LABELS[of]()} dues={dueGroupsOf(items, today)[of]} />
    ),
  month({ of, items, today }) {
    const month = formatPeriod(of);
    return isMonth(of) && <Dues title={t`Due in ${month}`} dues={duesIn(items, of, today)} />;
  },
  sales: ({ items }) => (
    <ListScreen title={t`Profit on sales`} rows={soldItemsOf(items)} keyOf={({ item }) => item.id}>
      {(sold) => <SaleRow {...sold} />}
    </ListScreen>
  ),
  stores: allDealers('store'),
  artists: allDealers('artist'),
  store: oneDealer('store'),
  artist: oneDealer('artist'),
};

/** What a figure, bar, slice or row of the Finance tab is made of. */
export function ListingScreen(): ReactElement {
  const { list, of = '' } = useLocalSearchParams<{ list: string; of?: string }>();
  const { items } = useSnapshot();
  const today = useToday();
  const listing = useMemo(
    () => isKeyOf(LISTINGS, list) && LISTINGS[list]({ of, items, today }),
    [list, of, items, today],
  );
  return listing || <NotFound />;
}
