import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { textWidth } from '@/ui/text-scale';
import { Tick } from '@/ui/toggles';
import { radius, space } from '@/ui/tokens';
import { DIMMED, ItemLink, type ItemLinkProps } from './item-tile';
import { Cover } from './photos/cover';
import { StatusBadges } from './status-badges';

interface Props extends ItemLinkProps {
  /** Under the name. The status, unless something else is given. */
  detail?: ReactNode;
  /** At the end, such as an amount. */
  figure?: string;
  /** A button of its own, beside the part that opens the item. */
  action?: ReactNode;
}

export function ItemRow({ detail, figure, action, ...link }: Props): ReactElement {
  const { item, selected, match } = link;
  return (
    <Row wrap style={styles.row}>
      <ItemLink {...link} style={styles.link}>
        {selected !== undefined && <Tick checked={selected} />}
        <View style={[styles.picture, item.sale && DIMMED]}>
          <Cover of={item} />
        </View>
        <Row wrap grow gap="m" style={styles.line}>
          <Column gap="none" style={styles.words}>
            <Text variant="strong" numberOfLines={2}>
              {item.name}
            </Text>
            {typeof detail === 'string' ? (
              <Text variant="small" tone="muted">
                {detail}
              </Text>
            ) : (
              (detail ?? (
                <Row wrap gap="xs">
                  <StatusBadges item={item} />
                </Row>
              ))
            )}
            {match ? (
              <Text variant="small" tone="muted" numberOfLines={1}>
                {match}
              </Text>
            ) : null}
          </Column>
          {figure ? <Text variant="label">{figure}</Text> : null}
        </Row>
      </ItemLink>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  // With large text the button, and the figure, go under the words.
  row: { justifyContent: 'flex-end', rowGap: 0 },
  link: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textWidth(148),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: 6,
    borderRadius: radius.s,
  },
  picture: { width: 45, height: 60, borderRadius: radius.s, overflow: 'hidden' },
  line: { rowGap: 2 },
  words: { gap: 2, flexGrow: 1, flexShrink: 1, flexBasis: textWidth(112) },
});
