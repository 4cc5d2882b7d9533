import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BannerSlot } from '@/components/banner-slot';
import { ItemRow } from '@/components/item-row';
import { ItemTile, type ItemLinkProps } from '@/components/item-tile';
import { useThumbnailAhead } from '@/components/photos/photo';
import { WhenWhole } from '@/components/when-whole';
import type { Settings } from '@/domain/settings';
import { priceOf } from '@/domain/status';
import type { Id, Item } from '@/domain/types';
import { useArrangement } from '@/state/arrangement';
import { useGallery } from '@/state/gallery';
import { useMoney } from '@/state/snapshot';
import { Column } from '@/ui/layout';
import { useColumnCount } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { TableHeading, TableRow } from './item-table';
import { toggleSelected, useSelection } from './selection/selection';

function PricedRow(props: ItemLinkProps): ReactElement {
  const money = useMoney();
  const price = priceOf(props.item);
  return <ItemRow {...props} figure={price === null ? undefined : money(price)} />;
}

const VIEWS = { grid: ItemTile, list: PricedRow, table: TableRow };
const ROWS_AHEAD = 2;

interface CellProps {
  item: Item;
  comingPhotoId: Id | undefined;
  viewMode: Settings['viewMode'];
  /** Keeps a row's price away from the picture of the row beside it. */
  isSpaced: boolean;
}

const Cell = memo(function Cell({ item, comingPhotoId, viewMode, isSpaced }: CellProps) {
  useThumbnailAhead(comingPhotoId);
  const selected = useSelection((selection) => selection?.has(item.id));
  const Shown = VIEWS[viewMode];
  return (
    <View style={[styles.cell, viewMode === 'grid' && styles.tile, isSpaced && styles.spaced]}>
      <Shown
        item={item}
        selected={selected}
        onPress={selected === undefined ? undefined : toggleSelected}
        onLongPress={toggleSelected}
      />
    </View>
  );
});

// By default a list lays its first rows out two at a time, and in a browser draws twice as far ahead.
const DRAWING = {
  overrideProps: { initialDrawBatchSize: 24 },
  drawDistance: 250,
  scrollEventThrottle: 32,
  maintainVisibleContentPosition: { disabled: true },
};

interface Props {
  items: readonly Item[];
  banners: ReactNode;
  empty: ReactElement;
}

export function ItemList({ items, banners, empty }: Props): ReactElement {
  const viewMode = useArrangement('viewMode');
  const sortKey = useArrangement('sortKey');
  const sortDir = useArrangement('sortDir');
  const asked = useGallery();
  const tilesAcross = useColumnCount();
  const rowsAcross = useColumnCount(384, 1);
  const columns = { grid: tilesAcross, list: rowsAcross, table: 1 }[viewMode];
  const list = useRef<FlashListRef<Item>>(null);
  const renderItem = useCallback(
    ({ item, index }: { item: Item; index: number }) => (
      <Cell
        item={item}
        comingPhotoId={viewMode === 'grid' ? items[index + ROWS_AHEAD * columns]?.photoIds[0] : undefined}
        viewMode={viewMode}
        isSpaced={viewMode === 'list' && columns > 1}
      />
    ),
    [items, viewMode, columns],
  );
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [asked, sortKey, sortDir]);
  return (
    <FlashList
      // A list that was kept would leave gaps where the other layout's rows were taller.
      key={viewMode}
      ref={list}
      data={items}
      numColumns={columns}
      renderItem={renderItem}
      {...DRAWING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListEmptyComponent={empty}
      ListHeaderComponent={
        <Column gap="s" style={styles.top}>
          <WhenWhole>
            <BannerSlot>{banners}</BannerSlot>
          </WhenWhole>
          {viewMode === 'table' && items.length > 0 && <TableHeading />}
        </Column>
      }
    />
  );
}

const GUTTER = 6;
const CLEAR_OF_ADD_BUTTON = 88;

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.l - GUTTER, paddingBottom: CLEAR_OF_ADD_BUTTON },
  top: { paddingHorizontal: GUTTER, paddingVertical: space.xs },
  cell: { paddingHorizontal: GUTTER },
  spaced: { paddingRight: space.xxl },
  tile: { paddingVertical: GUTTER },
});
