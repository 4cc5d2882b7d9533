import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Item } from '@/domain/types';
import { Text } from '@/ui/text';
import { Tick } from '@/ui/toggles';
import { radius, space } from '@/ui/tokens';
import { Touchable, type TouchableProps } from '@/ui/touchable';
import { Cover } from './photos/cover';
import { StatusBadges } from './status-badges';

export const openItem = ({ id }: Pick<Item, 'id'>): void => router.push(`/item/${id}`);

export interface ItemLinkProps {
  item: Item;
  /** By default a tap opens the item. */
  onPress?: (item: Item) => void;
  onLongPress?: (item: Item) => void;
  /** Given while items are being chosen: it is then a checkbox. */
  selected?: boolean;
}

/** The tappable shell of any way of showing an item. */
export function ItemLink({
  item,
  onPress = openItem,
  onLongPress,
  selected,
  ...rest
}: ItemLinkProps & Pick<TouchableProps, 'style' | 'children'>): ReactElement {
  return (
    <Touchable
      {...rest}
      role={selected === undefined ? 'link' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress(item)}
      onLongPress={onLongPress && (() => onLongPress(item))}
    />
  );
}

export function ItemTile(props: ItemLinkProps): ReactElement {
  const { item, selected } = props;
  return (
    <ItemLink {...props} style={styles.tile}>
      {/* First for screen readers, and drawn under the picture. */}
      <Text variant="label" numberOfLines={1}>
        {item.name}
      </Text>
      <View style={styles.picture}>
        <Cover photoId={item.photoIds[0]} category={item.category} seed={item.id} />
        <View style={styles.badges}>
          <StatusBadges item={item} />
        </View>
        {selected !== undefined && (
          <View style={styles.tick}>
            <Tick checked={selected} />
          </View>
        )}
      </View>
    </ItemLink>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'column-reverse', gap: 6, borderRadius: radius.s },
  // In a browser the picture rounds its own corners, which paints faster than a clip.
  picture: { aspectRatio: 1, borderRadius: radius.l, overflow: Platform.OS === 'web' ? 'visible' : 'hidden' },
  badges: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    bottom: space.s,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: space.xs,
  },
  tick: { position: 'absolute', top: space.s, right: space.s },
});
