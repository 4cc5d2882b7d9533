import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Item } from '@/domain/types';
import { useToday } from '@/state/today';
import { Badge } from '@/ui/badge';
import { focusName } from '@/ui/focus';
import { Text } from '@/ui/text';
import { Tick } from '@/ui/toggles';
import { radius, space } from '@/ui/tokens';
import { Touchable, type TouchableProps } from '@/ui/touchable';
import { openItem } from './links';
import { Cover, PORTRAIT } from './photos/cover';
import { badgesOf } from './status-badges';

export interface ItemLinkProps {
  item: Item;
  /** By default a tap opens the item. */
  onPress?: (item: Item) => void;
  onLongPress?: (item: Item) => void;
  /** Given while items are being chosen: it is then a checkbox. */
  selected?: boolean;
  /** Where a search found it, if not in its name. */
  match?: string;
}

/** The tappable shell of any way of showing an item. */
export function ItemLink({
  item,
  onPress = openItem,
  onLongPress,
  selected,
  match: _match,
  ...rest
}: ItemLinkProps & Pick<TouchableProps, 'style' | 'children'>): ReactElement {
  return (
    <Touchable
      {...rest}
      {...focusName(item.id)}
      role={selected === undefined ? 'link' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress(item)}
      onLongPress={onLongPress && (() => onLongPress(item))}
    />
  );
}

/** For the picture of what was sold. */
export const DIMMED: ViewStyle = { opacity: 0.45 };

export function ItemTile(props: ItemLinkProps): ReactElement {
  const { item, selected, match } = props;
  const [status, alarm] = badgesOf(item, useToday());
  return (
    <ItemLink {...props} style={styles.tile}>
      <View style={[styles.picture, item.sale && DIMMED]}>
        <Cover of={item} />
      </View>
      <Text variant="label" tone={item.sale ? 'muted' : 'text'} numberOfLines={1}>
        {item.name}
      </Text>
      {/* Most things are simply owned, so that is said softly and what waits stands out. */}
      <Text
        variant="caption"
        tone={match || QUIET_TINTS.includes(status!.tint) ? 'muted' : status!.tint}
        numberOfLines={1}
        style={styles.status}
      >
        {match || status!.label}
      </Text>
      {alarm && (
        <View style={styles.alarm}>
          <Badge {...alarm} />
        </View>
      )}
      {selected !== undefined && (
        <View style={styles.tick}>
          <Tick checked={selected} />
        </View>
      )}
    </ItemLink>
  );
}

const QUIET_TINTS = ['green', 'neutral'];

const styles = StyleSheet.create({
  tile: { borderRadius: radius.s },
  // In a browser the picture rounds its own corners, which paints faster than a clip.
  picture: {
    aspectRatio: PORTRAIT,
    marginBottom: 6,
    borderRadius: radius.m,
    overflow: Platform.OS === 'web' ? 'visible' : 'hidden',
  },
  status: { fontWeight: '400' },
  // At the foot of the picture, clear of the face.
  alarm: {
    position: 'absolute',
    top: 0,
    width: '100%',
    aspectRatio: PORTRAIT,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: space.s,
  },
  tick: { position: 'absolute', top: space.s, right: space.s },
});
