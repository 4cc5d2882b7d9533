import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemLink } from '@/components/item-tile';
import { Cover } from '@/components/photos/cover';
import { isOnItsWay } from '@/domain/characters';
import { STATUS_LABELS } from '@/domain/labels';
import { statusOf } from '@/domain/status';
import type { Item } from '@/domain/types';
import { Badge } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/tokens';
import { ItemsSheet } from './items-sheet';

const MOST_ROWS = 2;

function PartTile({ item }: { item: Item }): ReactElement {
  return (
    <ItemLink item={item} style={styles.tile}>
      {/* First for screen readers, and drawn under the picture. */}
      <Text variant="small" numberOfLines={2}>
        {item.name}
      </Text>
      <View style={styles.picture}>
        <Cover photoId={item.photoIds[0]} category={item.category} seed={item.id} />
        <Row style={styles.badge}>
          {statusOf(item) === 'at_makeup' ? (
            <Badge tint="violet" label={STATUS_LABELS.at_makeup()} />
          ) : (
            isOnItsWay(item) && <Badge tint="blue" label={t`On its way`} />
          )}
        </Row>
      </View>
    </ItemLink>
  );
}

interface Props {
  title: string;
  items: readonly Item[];
  /** Of the grid that the shelves share. Each takes as many as it needs. */
  columns: number;
  onLink: () => void;
}

/** One group of a character's parts, or the empty place where it would be. */
export function PartShelf({ title, items, columns, onLink }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const count = items.length;
  const room = columns * MOST_ROWS;
  const span = Math.max(1, Math.min(count, columns));
  const cell = [styles.cell, { width: `${100 / span}%` as const }];
  return (
    <Column gap="xs" role="group" aria-label={title} style={{ width: `${(100 * span) / columns}%` }}>
      <Text variant="label" tone="muted" level={3} style={styles.cell}>
        {title}
      </Text>
      <Row wrap gap="none" style={styles.tiles}>
        {items.slice(0, count > room ? room - 1 : room).map((item) => (
          <View key={item.id} style={cell}>
            <PartTile item={item} />
          </View>
        ))}
        {count > room && (
          <View style={cell}>
            <Button label={t`See all ${count}`} onPress={() => setOpen(true)} style={styles.picture} />
          </View>
        )}
        {count === 0 && (
          <View style={cell}>
            <IconButton
              kind="dashed"
              icon={Plus}
              label={`${title}: ${t`Link items`}`}
              onPress={onLink}
              style={styles.picture}
            />
          </View>
        )}
      </Row>
      {isOpen && <ItemsSheet title={title} items={items} onClose={() => setOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'flex-start', rowGap: space.s },
  cell: { paddingHorizontal: space.xs },
  tile: { flexDirection: 'column-reverse', gap: space.xs, borderRadius: radius.s },
  picture: { aspectRatio: 1, borderRadius: radius.m, overflow: 'hidden' },
  badge: { position: 'absolute', left: space.xs, right: space.xs, bottom: space.xs },
});
