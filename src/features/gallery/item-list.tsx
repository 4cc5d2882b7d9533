import { plural } from '@lingui/core/macro';
import { memo, useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BannerSlot } from '@/components/banner-slot';
import { useDeviceValue } from '@/components/device-value';
import { ItemRow } from '@/components/item-row';
import { ItemTile, type ItemLinkProps } from '@/components/item-tile';
import { CoversAhead, PORTRAIT } from '@/components/photos/cover';
import { WhenWhole } from '@/components/when-whole';
import { priceOf } from '@/domain/items/price';
import { shelvesOf } from '@/domain/items/shelves';
import { batchesOf } from '@/domain/lists';
import { groupItems, type Group } from '@/domain/search/groups';
import { describeMatch } from '@/domain/search/search';
import type { Settings } from '@/domain/settings';
import type { Item } from '@/domain/types';
import { useArrangement } from '@/state/arrangement';
import { useGallery } from '@/state/gallery';
import { useMoney } from '@/state/money';
import { useSnapshot } from '@/state/snapshot';
import { GRID_CELL, GridRow } from '@/ui/grid-row';
import { Column, Row } from '@/ui/layout';
import { LongList } from '@/ui/long-list';
import { useColumnCount, usePageWidth } from '@/ui/room';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { TableHeading, TableRow } from './item-table';
import { toggleSelected, useSelection } from './selection/selection';
import { useUnderBar } from './sliding-bar';
import { GROUPING, SMALL_TILES } from './view-options';

function PricedRow(props: ItemLinkProps): ReactElement {
  const money = useMoney();
  const price = priceOf(props.item);
  return <ItemRow {...props} figure={price === null ? undefined : money(price)} />;
}

const VIEWS = { grid: ItemTile, list: PricedRow, table: TableRow };
const ROWS_AHEAD = 2;
const TILE = 176;
const SMALL_TILE = 116;
/** A tile's two lines and its margins. */
const AROUND_PICTURE = 53;

interface CellProps extends Pick<ItemLinkProps, 'item' | 'selected' | 'match'> {
  viewMode: Settings['viewMode'];
  /** Keeps a row's price away from the picture of the row beside it. */
  isSpaced: boolean;
}

const Cell = memo(function Cell({ item, selected, match, viewMode, isSpaced }: CellProps) {
  const Shown = VIEWS[viewMode];
  return (
    <View style={[styles.cell, styles.share, viewMode === 'grid' && styles.tile, isSpaced && styles.spaced]}>
      <Shown
        item={item}
        selected={selected}
        match={match}
        onPress={selected === undefined ? undefined : toggleSelected}
        onLongPress={toggleSelected}
      />
    </View>
  );
});

/** The items that stand side by side, or the heading above them. */
type ListRow = Item[] | Group;

const typeOf = (row: ListRow) => (Array.isArray(row) ? 'items' : 'group');

function GroupHeading({ title, items }: Group): ReactElement {
  return (
    <Row style={[styles.cell, styles.group]}>
      <Text variant="heading" level={2} numberOfLines={1} style={styles.groupTitle}>
        {title}
      </Text>
      <Text variant="small" tone="muted">
        {items.length}
      </Text>
    </Row>
  );
}

interface Props {
  items: readonly Item[];
  banners: ReactNode;
  empty: ReactElement;
}

export function ItemList({ items, banners, empty }: Props): ReactElement {
  const { inset, onScroll } = useUnderBar();
  const viewMode = useArrangement('viewMode');
  const sortKey = useArrangement('sortKey');
  const sortDir = useArrangement('sortDir');
  const asked = useGallery();
  const selection = useSelection();
  const snapshot = useSnapshot();
  const { characters, items: all, isWhole } = snapshot;
  const [grouping] = useDeviceValue(GROUPING);
  const [isSmall] = useDeviceValue(SMALL_TILES);
  const tilesAcross = useColumnCount(isSmall ? SMALL_TILE : TILE);
  const rowsAcross = useColumnCount(384, 1);
  const columns = { grid: tilesAcross, list: rowsAcross, table: 1 }[viewMode];
  const tileWidth = (usePageWidth() - 2 * (space.l - GUTTER)) / columns - 2 * GUTTER;
  const rows = useMemo<ListRow[]>(() => {
    if (grouping === 'none') return batchesOf(items, columns);
    // The first items of a large journal would make groups that then jump.
    const groups = isWhole ? groupItems(items, grouping, characters) : [];
    return groups.flatMap((group) => [group, ...batchesOf(group.items, columns)]);
  }, [items, columns, grouping, characters, isWhole]);
  const draw = useCallback(
    (row: ListRow, index: number) => {
      if (!Array.isArray(row)) return <GroupHeading {...row} />;
      const coming = viewMode === 'grid' && rows[index + ROWS_AHEAD];
      return (
        <GridRow filled={row.length / columns}>
          {Array.isArray(coming) && <CoversAhead of={coming} />}
          {row.map((item, place) => (
            <Cell
              key={place}
              item={item}
              selected={selection?.has(item.id)}
              match={describeMatch(item, asked.query, snapshot)}
              viewMode={viewMode}
              isSpaced={viewMode === 'list' && columns > 1}
            />
          ))}
        </GridRow>
      );
    },
    [rows, viewMode, columns, selection, asked.query, snapshot],
  );
  const layout = `${viewMode} ${grouping} ${isSmall}`;
  const query = useMemo(() => [asked, sortKey, sortDir, layout], [asked, sortKey, sortDir, layout]);
  return (
    <LongList
      rows={rows}
      rowHeight={{ grid: Math.round(tileWidth / PORTRAIT + AROUND_PICTURE), list: 72, table: 45 }[viewMode]}
      layout={layout}
      columns={columns}
      inset={inset}
      typeOf={typeOf}
      query={query}
      onScroll={onScroll}
      padding={styles.list}
      empty={empty}
      header={
        <Column gap="none" style={[styles.cell, { paddingTop: inset }]}>
          <WhenWhole>
            <BannerSlot>{banners}</BannerSlot>
          </WhenWhole>
          <Text variant="small" tone="muted" aria-live="polite">
            {isWhole &&
              items.length < shelvesOf(all)[asked.shelf].length &&
              plural(items.length, { other: '# shown' })}
          </Text>
          {viewMode === 'table' && items.length > 0 && <TableHeading />}
        </Column>
      }
    >
      {draw}
    </LongList>
  );
}

const GUTTER = 6;
const CLEAR_OF_ADD_BUTTON = 88;

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.l - GUTTER, paddingBottom: CLEAR_OF_ADD_BUTTON },
  cell: { paddingHorizontal: GUTTER },
  share: GRID_CELL,
  spaced: { paddingRight: space.xxl },
  tile: { paddingVertical: GUTTER },
  group: { alignItems: 'baseline', paddingTop: space.m },
  groupTitle: { flexShrink: 1 },
});
