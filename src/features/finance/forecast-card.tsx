import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { amountDue, duesIn } from '@/domain/finance/due';
import { formatPeriod, monthsFrom } from '@/domain/finance/periods';
import type { Day, Item } from '@/domain/types';
import { useMoney } from '@/state/snapshot';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { formatDues } from './due-row';
import { openList } from './links';

/** What falls due in the rest of this month and in each of the five after it. */
export function ForecastCard({ items, today }: { items: readonly Item[]; today: Day }): ReactElement | null {
  const styles = useStyles();
  const money = useMoney();
  const months = monthsFrom(today, 6).map((month) => {
    const dues = duesIn(items, month, today);
    return { month, amount: amountDue(dues), isFree: dues.length === 0, figure: formatDues(dues, money) };
  });
  if (months.every(({ isFree }) => isFree)) return null;
  const most = Math.max(1, ...months.map(({ amount }) => amount));
  return (
    <Card tight title={t`Next six months`}>
      {months.map(({ month, amount, isFree, figure }) => (
        <Touchable
          key={month}
          role="link"
          aria-label={`${formatPeriod(month)}: ${figure}`}
          style={styles.month}
          onPress={() => openList('month', month)}
        >
          <Row spread wrap gap="xs">
            <Text variant="small">{formatPeriod(month)}</Text>
            <Text variant="label" tone={isFree ? 'muted' : 'text'}>
              {figure}
            </Text>
          </Row>
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${(amount / most) * 100}%` }]} />
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = makeStyles((palette) => ({
  month: {
    gap: space.xs,
    minHeight: TARGET,
    paddingBottom: space.s,
    justifyContent: 'center',
    borderRadius: radius.s,
  },
  track: { borderRadius: radius.round, backgroundColor: palette.tints.accent.ground },
  fill: { height: 6, borderRadius: radius.round, backgroundColor: palette.accent },
}));
