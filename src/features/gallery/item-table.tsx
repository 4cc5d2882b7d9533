import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ItemLink, type ItemLinkProps } from '@/components/item-tile';
import { StatusBadges } from '@/components/status-badges';
import { CATEGORY_LABELS } from '@/domain/labels';
import { settledOn } from '@/domain/status';
import { useMoney } from '@/state/snapshot';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { Tick } from '@/ui/toggles';
import { space, TARGET } from '@/ui/tokens';

export function TableHeading(): ReactElement {
  const styles = useStyles();
  const columns = [
    [t`Name`, styles.name],
    [t`Category`, styles.category],
    [t`Status`, styles.status],
    [t`Paid / total`, styles.money],
  ] as const;
  return (
    <View style={[styles.row, styles.heading]}>
      {columns.map(([label, style]) => (
        <Text key={label} variant="caption" tone="muted" style={style}>
          {label}
        </Text>
      ))}
    </View>
  );
}

export function TableRow(props: ItemLinkProps): ReactElement {
  const styles = useStyles();
  const money = useMoney();
  const { item, selected } = props;
  const { purchase } = item;
  return (
    <ItemLink {...props} style={styles.row}>
      <Row style={styles.name}>
        {selected !== undefined && <Tick checked={selected} />}
        <Text variant="label" numberOfLines={2} style={styles.name}>
          {item.name}
        </Text>
      </Row>
      <Text variant="small" tone="muted" style={styles.category}>
        {CATEGORY_LABELS[item.category]()}
      </Text>
      <Row wrap gap="xs" style={styles.status}>
        <StatusBadges item={item} />
      </Row>
      <Row wrap gap="xs" style={styles.money}>
        <Text variant="small" style={styles.figure}>
          {purchase ? money(settledOn(purchase)) : '–'}
        </Text>
        {purchase && (
          <Text variant="small" tone="muted" style={styles.figure}>
            / {purchase.totalPrice === null ? '?' : money(purchase.totalPrice)}
          </Text>
        )}
      </Row>
    </ItemLink>
  );
}

const useStyles = makeStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: TARGET,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  heading: { minHeight: 0 },
  name: { flex: 6 },
  category: { flex: 4 },
  status: { flex: 5 },
  money: { flex: 5, justifyContent: 'flex-end', rowGap: 0, textAlign: 'right' },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
