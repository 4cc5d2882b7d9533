import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import { ItemLink, type ItemLinkProps } from '@/components/item-tile';
import { StatusBadges } from '@/components/status-badges';
import { CATEGORY_LABELS } from '@/domain/labels';
import { settledOn } from '@/domain/status';
import { useMoney } from '@/state/snapshot';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { textWidth } from '@/ui/text-scale';
import { makeStyles } from '@/ui/theme';
import { Tick } from '@/ui/toggles';
import { space, TARGET } from '@/ui/tokens';

export function TableHeading(): ReactElement {
  const styles = useStyles();
  const label = (words: string, style: TextStyle) => (
    <Text variant="caption" tone="muted" style={style}>
      {words}
    </Text>
  );
  return (
    <View style={[styles.row, styles.heading]}>
      <Row wrap style={styles.what}>
        {label(t`Name`, styles.name)}
        {label(t`Category`, styles.category)}
      </Row>
      {label(t`Status`, styles.status)}
      {label(t`Paid / total`, styles.money)}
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
      <Row wrap style={styles.what}>
        <Row style={styles.name}>
          {selected !== undefined && <Tick checked={selected} />}
          <Text variant="label" numberOfLines={2} style={styles.name}>
            {item.name}
          </Text>
        </Row>
        <Text variant="small" tone="muted" style={styles.category}>
          {CATEGORY_LABELS[item.category]()}
        </Text>
      </Row>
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
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: space.s,
    minHeight: TARGET,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  heading: { minHeight: 0 },
  // Where the columns do not fit, the category goes under the name, and then the rest on a line of its own.
  what: { flexGrow: 10, flexShrink: 1, flexBasis: textWidth(104), rowGap: 0 },
  name: { flexGrow: 3, flexShrink: 1, flexBasis: textWidth(88) },
  category: { flexGrow: 1, flexBasis: textWidth(68) },
  status: { flexGrow: 3, flexBasis: textWidth(78) },
  money: { flexGrow: 2, flexBasis: textWidth(74), justifyContent: 'flex-end', rowGap: 0, textAlign: 'right' },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
