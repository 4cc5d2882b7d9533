import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemLink } from '@/components/item-tile';
import { Cover, PORTRAIT } from '@/components/photos/cover';
import { isUndelivered } from '@/domain/characters';
import { statusOf } from '@/domain/items/status';
import { STATUS_LABELS } from '@/domain/labels';
import type { Item } from '@/domain/types';
import { Badge } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/tokens';
import { ItemsSheet } from './items-sheet';

const MAX_CELLS = 8;

function PartTile({ item }: { item: Item }): ReactElement {
  return (
    <ItemLink item={item} style={styles.tile}>
      {/* First for screen readers, and drawn under the picture. */}
      <Text variant="small" numberOfLines={2}>
        {item.name}
      </Text>
      <View style={styles.picture}>
        <Cover of={item} />
        <Row style={styles.badge}>
          {statusOf(item) === 'at_makeup' ? (
            <Badge tint="violet" label={STATUS_LABELS.at_makeup()} />
          ) : (
            isUndelivered(item) && <Badge tint="blue" label={t`On order`} />
          )}
        </Row>
      </View>
    </ItemLink>
  );
}

interface Props {
  title: string;
  items: readonly Item[];
  /** Of the grid that all groups share. */
  columns: number;
  onLink: () => void;
}

/** One group of a character's parts, or the empty place where it would be. Its cells flow on from the group before. */
export function PartShelf({ title, items, columns, onLink }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const count = items.length;
  const cells = items
    .slice(0, count > MAX_CELLS ? MAX_CELLS - 1 : count)
    .map((item) => <PartTile key={item.id} item={item} />);
  if (count > MAX_CELLS) {
    cells.push(
      <Button key="all" label={t`See all ${count}`} onPress={() => setOpen(true)} style={styles.picture} />,
    );
  } else if (count === 0) {
    const label = t`Link items: ${title}`;
    cells.push(
      <IconButton
        key="link"
        kind="dashed"
        icon={Plus}
        label={label}
        onPress={onLink}
        style={styles.picture}
      />,
    );
  }
  return (
    <>
      {cells.map((cell, place) => (
        <Column key={cell.key} gap="xs" style={[styles.cell, { width: `${100 / columns}%` }]}>
          <Text
            variant="label"
            tone="muted"
            numberOfLines={1}
            level={place === 0 ? 3 : undefined}
            aria-hidden={place > 0}
            style={place > 0 && styles.unseen}
          >
            {title}
          </Text>
          {cell}
        </Column>
      ))}
      {isOpen && <ItemsSheet title={title} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the pictures of a row level.
  unseen: { opacity: 0 },
  cell: { paddingHorizontal: space.xs },
  tile: { flexDirection: 'column-reverse', gap: space.xs, borderRadius: radius.s },
  picture: { aspectRatio: PORTRAIT, borderRadius: radius.m, overflow: 'hidden' },
  badge: { position: 'absolute', left: space.xs, right: space.xs, bottom: space.xs },
});
