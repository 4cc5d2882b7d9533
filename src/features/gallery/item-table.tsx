import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import { ItemLink, type ItemLinkProps } from '@/components/item-tile';
import { StatusBadges } from '@/components/status-badges';
import { formatDay } from '@/domain/days';
import { DETAILS_FIELDS, PURCHASE_FIELDS } from '@/domain/fields';
import { boughtFor, paidFor } from '@/domain/items/price';
import { CATEGORY_LABELS } from '@/domain/labels';
import { memoize } from '@/domain/memoize';
import { billsFor, purchaseOf } from '@/domain/orders/shares';
import type { Item } from '@/domain/types';
import { useMoney } from '@/state/money';
import { useSnapshot } from '@/state/snapshot';
import { Row } from '@/ui/layout';
import { useColumnCount } from '@/ui/room';
import { Text } from '@/ui/text';
import { textWidth } from '@/ui/text-scale';
import { makeStyles } from '@/ui/theme';
import { Tick } from '@/ui/toggles';
import { space, TARGET } from '@/ui/tokens';

interface ExtraColumn {
  label: () => string;
  text: (item: Item) => string | null | undefined;
}

/** In the order in which they get room. */
const EXTRA_COLUMNS: ExtraColumn[] = [
  { label: PURCHASE_FIELDS.store.label, text: (item) => purchaseOf(item)?.store },
  {
    label: PURCHASE_FIELDS.orderDate.label,
    text(item) {
      const day = purchaseOf(item)?.orderDate;
      return day && formatDay(day);
    },
  },
  { label: DETAILS_FIELDS.maker.label, text: ({ details, creation }) => details?.maker || creation?.maker },
  { label: DETAILS_FIELDS.place.label, text: ({ details }) => details?.place },
  { label: DETAILS_FIELDS.scale.label, text: ({ details }) => details?.scale },
  { label: () => t`Tags`, text: ({ tags }) => tags.join(', ') },
];

/** Room for a whole date in Chinese or Japanese. */
const EXTRA_WIDTH = 124;
/** The four that every table has take the room of this many others. */
const USUAL_COLUMNS = 4;

const filledColumns = memoize((items: readonly Item[]) =>
  EXTRA_COLUMNS.filter(({ text }) => items.some(text)),
);

/** As many as there is room for, of those that anything in the journal fills. */
function useExtraColumns(): ExtraColumn[] {
  const room = useColumnCount(EXTRA_WIDTH, USUAL_COLUMNS) - USUAL_COLUMNS;
  const { items } = useSnapshot();
  return room > 0 ? filledColumns(items).slice(0, room) : [];
}

export function TableHeading(): ReactElement {
  const styles = useStyles();
  const extras = useExtraColumns();
  const label = (words: string, style: TextStyle) => (
    <Text key={words} variant="caption" tone="muted" style={style}>
      {words}
    </Text>
  );
  return (
    <View style={[styles.row, styles.heading]}>
      <Row wrap style={styles.what}>
        {label(t`Name`, styles.name)}
        {label(t`Category`, styles.category)}
      </Row>
      {extras.map((column) => label(column.label(), styles.extra))}
      {label(t`Status`, styles.status)}
      {label(t`Paid / total`, styles.money)}
    </View>
  );
}

export function TableRow(props: ItemLinkProps): ReactElement {
  const styles = useStyles();
  const money = useMoney();
  const extras = useExtraColumns();
  const { item, selected, match } = props;
  const isBought = billsFor(item).length > 0;
  const spent = boughtFor(item);
  return (
    <ItemLink {...props} style={styles.row}>
      <Row style={styles.what}>
        {selected !== undefined && <Tick checked={selected} />}
        <Row wrap style={styles.words}>
          <Text variant="label" tone={item.sale ? 'muted' : 'text'} numberOfLines={2} style={styles.name}>
            {item.name}
          </Text>
          <Text variant="small" tone="muted" style={styles.category}>
            {CATEGORY_LABELS[item.category]()}
          </Text>
        </Row>
      </Row>
      {extras.map(({ text }, place) => (
        <Text key={place} variant="small" tone="muted" numberOfLines={1} style={styles.extra}>
          {text(item)}
        </Text>
      ))}
      <Row wrap gap="xs" style={styles.status}>
        <StatusBadges item={item} />
      </Row>
      <Row wrap gap="xs" style={styles.money}>
        <Text variant="small" style={styles.figure}>
          {isBought ? money(paidFor(item)) : '–'}
        </Text>
        {isBought && (
          <Text variant="small" tone="muted" style={styles.figure}>
            / {spent === null ? '?' : money(spent)}
          </Text>
        )}
      </Row>
      {match ? (
        <Text variant="small" tone="muted" numberOfLines={1} style={styles.match}>
          {match}
        </Text>
      ) : null}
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
  words: { flex: 1, rowGap: 0 },
  name: { flexGrow: 3, flexShrink: 1, flexBasis: textWidth(88) },
  category: { flexGrow: 1, flexBasis: textWidth(68) },
  match: { width: '100%' },
  extra: { width: textWidth(EXTRA_WIDTH - space.s) },
  status: { flexGrow: 3, flexBasis: textWidth(78) },
  money: { flexGrow: 2, flexBasis: textWidth(74), justifyContent: 'flex-end', rowGap: 0, textAlign: 'right' },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
