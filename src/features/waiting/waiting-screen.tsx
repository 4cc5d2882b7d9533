import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useMemo, type ReactElement } from 'react';
import { TabScreen } from '@/components/tab-screen';
import { amountDue } from '@/domain/finance/due';
import { dotted } from '@/domain/text';
import type { Cents } from '@/domain/types';
import { disputesClosing } from '@/domain/waiting/disputes';
import { waitingOf, type Waiting } from '@/domain/waiting/waiting';
import { useMoney } from '@/state/money';
import { useSnapshot } from '@/state/snapshot';
import { useToday } from '@/state/today';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { CappedRows } from '@/ui/long-lists';
import type { Tint } from '@/ui/tokens';
import { TwoColumns, WIDE_PAGE } from '@/ui/two-columns';
import { DisputesCard } from './disputes-card';
import { SECTION_LABELS, type Section } from './sections';
import { keyOf, WaitingRow, type WaitingEntry } from './waiting-row';

const ROWS_SHOWN = 6;

const TINTS: Record<Section, Tint> = { overdue: 'red', toPay: 'amber', onItsWay: 'blue', atArtist: 'violet' };

function summarise(
  { overdue, toPay, onItsWay, atArtist }: Waiting,
  money: (amount: Cents) => string,
): string {
  const owed = amountDue(overdue) + amountDue(toPay);
  const amount = money(owed);
  const coming = onItsWay.length;
  const away = atArtist.length;
  return dotted(
    owed > 0 && t`${amount} to pay`,
    coming > 0 && plural(coming, { one: '# on its way', other: '# on their way' }),
    away > 0 && plural(away, { other: '# at the artist' }),
  );
}

function SectionCard({ section, entries }: { section: Section; entries: WaitingEntry[] }): ReactElement {
  const count = entries.length;
  return (
    <Card
      tight
      title={SECTION_LABELS[section]()}
      aside={<Badge label={count.toLocaleString()} tint={TINTS[section]} />}
    >
      <CappedRows rows={entries} most={ROWS_SHOWN} all={`/waiting/${section}`}>
        {(entry) => <WaitingRow key={keyOf(entry)} entry={entry} />}
      </CappedRows>
    </Card>
  );
}

export function WaitingScreen(): ReactElement {
  const { items } = useSnapshot();
  const today = useToday();
  const money = useMoney();
  const waiting = useMemo(() => waitingOf(items, today), [items, today]);
  const cards = (...sections: Section[]) =>
    sections
      .filter((section) => waiting[section].length > 0)
      .map((section) => <SectionCard key={section} section={section} entries={waiting[section]} />);
  const disputes = useMemo(() => disputesClosing(items, today), [items, today]);
  const payments = cards('overdue', 'toPay');
  if (disputes.length > 0) payments.unshift(<DisputesCard key="disputes" bills={disputes} />);
  const parcels = cards('onItsWay', 'atArtist');
  return (
    <TabScreen title={t`Waiting`} subtitle={summarise(waiting, money)} maxWidth={WIDE_PAGE}>
      {payments.length + parcels.length > 0 ? (
        <TwoColumns first={payments} second={parcels} />
      ) : (
        <EmptyState
          picture={<Icon glyph={Clock} tone="accent" size={48} />}
          title={t`Nothing to wait for`}
          message={t`Payments to make, orders on their way and dolls at the artist gather here.`}
        >
          <Button label={t`Add item`} onPress={() => router.push('/item/new')} />
          <Button kind="plain" label={t`Add order`} onPress={() => router.push('/order/new')} />
        </EmptyState>
      )}
    </TabScreen>
  );
}
