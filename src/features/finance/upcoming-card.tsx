import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useMoney } from '@/state/money';
import { CappedRows } from '@/ui/long-lists';
import { dueGroupsOf, keyOfDue, type Due, type DueGroup } from '@/domain/finance/due';
import type { Day, Item } from '@/domain/types';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { AmountRow } from './amount-row';
import { countPayments, DueRow, formatDues } from './due-row';
import { DUE_GROUP_LABELS } from './labels';
import { listAddress, openList } from './links';

const ROWS_SHOWN: Record<DueGroup, number> = { overdue: 3, next60: 8, later: 0, noDate: 0 };

function Group({ group, dues }: { group: DueGroup; dues: Due[] }): ReactElement | null {
  const styles = useStyles();
  const money = useMoney();
  const title = DUE_GROUP_LABELS[group]();
  const most = ROWS_SHOWN[group];
  if (dues.length === 0 && group !== 'next60') return null;
  return (
    <Column gap="none" role="group" aria-label={title} style={styles.group}>
      <AmountRow
        title={title}
        detail={most === 0 ? countPayments(dues.length) : undefined}
        figure={formatDues(dues, money)}
        tone={group === 'overdue' ? 'red' : 'text'}
        onPress={() => openList('due', group)}
      />
      {dues.length === 0 && (
        <Text variant="small" tone="muted" style={styles.none}>
          {t`Nothing falls due in the next 60 days.`}
        </Text>
      )}
      {most > 0 && (
        <CappedRows rows={dues} most={most} all={listAddress('due', group)}>
          {(due) => <DueRow key={keyOfDue(due)} {...due} />}
        </CappedRows>
      )}
    </Column>
  );
}

export function UpcomingCard({ items, today }: { items: readonly Item[]; today: Day }): ReactElement {
  return (
    <Card tight title={t`Upcoming payments`}>
      {Object.entries(dueGroupsOf(items, today)).map(([group, dues]) => (
        <Group key={group} group={group as DueGroup} dues={dues} />
      ))}
    </Card>
  );
}

const useStyles = makeStyles((palette) => ({
  group: { paddingVertical: space.xs, borderTopWidth: 1, borderColor: palette.line },
  none: { paddingBottom: space.s },
}));
