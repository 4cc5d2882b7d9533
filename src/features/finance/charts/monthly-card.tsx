import { t } from '@lingui/core/macro';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import List from 'lucide-react-native/icons/list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { paymentsMadeOf } from '@/domain/finance/payments-made';
import { costsOf, spendOverTime, type Bar, type SpendOverTime } from '@/domain/finance/spending';
import { sumOf } from '@/domain/money/amounts';
import { formatPeriod, UNDATED } from '@/domain/periods';
import type { Day, Item } from '@/domain/types';
import { useMoney } from '@/state/money';
import { DELIBERATE } from '@/ui/arrow-keys';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Chip, ChoiceChips } from '@/ui/chips';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { RadioRow } from '@/ui/toggles';
import { space } from '@/ui/tokens';
import { AmountRow } from '../amount-row';
import { openList, type ListName } from '../links';
import { BarChart } from './bar-chart';

interface Span {
  id: string;
  label: string;
  bars: Bar[];
}

const ALL_YEARS = 'all';

const totalOf = ({ bars }: Span) => sumOf(bars, ({ amount }) => amount);

/** Those with any spending. The first is the one to open with. */
function spansOf({ lastTwelveMonths, years, monthsOf }: SpendOverTime): Span[] {
  const eachYear = years
    .filter(({ period }) => period !== UNDATED)
    .map(({ period }) => ({ id: period, label: period, bars: monthsOf(period) }));
  return [
    { id: 'recent', label: t`Last 12 months`, bars: lastTwelveMonths },
    ...eachYear.reverse(),
    { id: ALL_YEARS, label: t`All years`, bars: years },
  ].filter((span) => totalOf(span) > 0);
}

function PeriodRow({ period, amount, list }: Bar & { list: ListName }): ReactElement {
  const money = useMoney();
  return (
    <AmountRow title={formatPeriod(period)} figure={money(amount)} onPress={() => openList(list, period)} />
  );
}

export function MonthlyCard({ items, today }: { items: readonly Item[]; today: Day }): ReactElement | null {
  const money = useMoney();
  const [chosenId, setChosenId] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const [asList, setAsList] = useState(false);
  const [chosenList, setList] = useState<'period' | 'paid'>('period');
  const payments = paymentsMadeOf(items);
  const list = payments.length > 0 ? chosenList : 'period';
  const amountsOf = list === 'paid' ? paymentsMadeOf : costsOf;
  const spend = useMemo(() => spendOverTime(items, today, amountsOf), [items, today, amountsOf]);
  const spans = useMemo(() => spansOf(spend), [spend]);
  const span = spans.find(({ id }) => id === chosenId) ?? spans[0];
  if (!span) return null;
  const { label, bars } = span;
  const total = money(totalOf(span));
  const isByYear = span.id === ALL_YEARS;
  return (
    <Card
      title={isByYear ? t`Yearly spend` : t`Monthly spend`}
      aside={
        <Chip
          label={label}
          aria-label={t`Period: ${label}`}
          icon={ChevronDown}
          onPress={() => setIsChoosing(true)}
        />
      }
    >
      <Column gap="none" style={styles.body}>
        {payments.length > 0 && (
          <ChoiceChips
            label={t`Count money`}
            options={[
              { value: 'period' as const, label: t`When ordered` },
              { value: 'paid' as const, label: t`When paid` },
            ]}
            value={list}
            onChange={setList}
          />
        )}
        {asList ? (
          bars.map((bar) => bar.amount > 0 && <PeriodRow key={bar.period} {...bar} list={list} />)
        ) : (
          <BarChart bars={bars} list={list} caption={t`${total} in all`} />
        )}
        {!isByYear && spend.undated > 0 && <PeriodRow period={UNDATED} amount={spend.undated} list={list} />}
        <Button
          kind="plain"
          label={asList ? t`Show as a chart` : t`Show as a list`}
          icon={asList ? ChartColumn : List}
          onPress={() => setAsList(!asList)}
        />
      </Column>
      {isChoosing && (
        <Sheet title={t`Period`} onClose={() => setIsChoosing(false)}>
          <Column {...DELIBERATE} gap="none" role="radiogroup" aria-label={t`Period`}>
            {spans.map((other) => (
              <RadioRow
                key={other.id}
                label={other.label}
                figure={money(totalOf(other))}
                checked={other === span}
                onPress={() => {
                  setChosenId(other.id);
                  setIsChoosing(false);
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ body: { marginBottom: -space.s } });
