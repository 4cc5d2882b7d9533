import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { TwoColumns, WIDE_PAGE } from '@/ui/two-columns';
import { TabScreen } from '@/components/tab-screen';
import { totalsOf } from '@/domain/finance/figures';
import { useSnapshot } from '@/state/snapshot';
import { useToday } from '@/state/today';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { BudgetCard } from './budget-card';
import { CategoryCard } from './charts/category-card';
import { MonthlyCard } from './charts/monthly-card';
import { DealersCard } from './dealers-card';
import { SalesCard } from './sales-card';
import { SummaryCard } from './summary-card';
import { UpcomingCard } from './upcoming-card';

export function FinanceScreen(): ReactElement {
  const { items } = useSnapshot();
  const today = useToday();
  const figures = useMemo(() => totalsOf(items), [items]);
  // The five figures are painted first; the cards under them follow.
  const detailed = useDeferredValue<typeof items | null>(items, null);
  const cards = useMemo(
    () =>
      detailed && {
        charts: (
          <>
            <MonthlyCard items={detailed} today={today} />
            <CategoryCard items={detailed} />
          </>
        ),
        lists: (
          <>
            <UpcomingCard items={detailed} today={today} />
            <BudgetCard items={detailed} today={today} />
            <SalesCard items={detailed} />
            <DealersCard items={detailed} trade="store" today={today} />
            <DealersCard items={detailed} trade="artist" today={today} />
          </>
        ),
      },
    [detailed, today],
  );
  const summary = <SummaryCard figures={figures} />;
  if (Object.values(figures).every((figure) => figure === 0)) {
    return (
      <TabScreen title={t`Finance`} maxWidth={WIDE_PAGE}>
        {summary}
        <EmptyState
          picture={<Icon glyph={ChartColumn} tone="accent" size={48} />}
          title={t`Add a purchase to see spending`}
        >
          <Button label={t`Add item`} onPress={() => router.push('/item/new')} />
        </EmptyState>
      </TabScreen>
    );
  }
  return (
    <TabScreen title={t`Finance`} maxWidth={WIDE_PAGE}>
      <TwoColumns
        first={
          <>
            {summary}
            {cards?.charts}
          </>
        }
        second={<>{cards?.lists}</>}
      />
    </TabScreen>
  );
}
