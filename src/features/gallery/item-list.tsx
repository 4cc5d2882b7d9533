import { plural } from '@lingui/core/macro';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { BannerSlot } from '@/components/banner-slot';
import { useDeviceValue } from '@/components/device-value';
import { ItemRow } from '@/components/item-row';
import { ItemTile, type ItemLinkProps } from '@/components/item-tile';
import { useThumbnailAhead } from '@/components/photos/photo';
import { WhenWhole } from '@/components/when-whole';
import { groupItems, type Group } from '@/domain/groups';
import { describeMatch } from '@/domain/search';
import type { Settings } from '@/domain/settings';
import { shelvesOf } from '@/domain/shelves';
import { priceOf } from '@/domain/status';
import type { Id, Item } from '@/domain/types';
import { useArrangement } from '@/state/arrangement';
import { useGallery } from '@/state/gallery';
import { useMoney } from '@/state/money';
import { useJournal } from '@/state/services';
import { useSnapshot } from '@/state/snapshot';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColumnCount } from '@/ui/theme';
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
  const journal = useJournal();
  const match = useGallery(({ query }) => describeMatch(item, query, journal.snapshot));
  const Shown = VIEWS[viewMode];
  return (
    <View style={[styles.cell, viewMode === 'grid' && styles.tile, isSpaced && styles.spaced]}>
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

// By default a list lays its first rows out two at a time, and in a browser draws twice as far ahead.
const DRAWING = {
  overrideProps: { initialDrawBatchSize: 24 },
  drawDistance: 250,
  scrollEventThrottle: 32,
  maintainVisibleContentPosition: { disabled: true },
};

type ListEntry = Item | Group;

const isGroup = (entry: ListEntry | undefined): entry is Group => entry !== undefined && 'items' in entry;
const typeOf = (entry: ListEntry) => (isGroup(entry) ? 'group' : 'item');
const coverOf = (entry: ListEntry | undefined) => (isGroup(entry) ? undefined : entry?.photoIds[0]);

function spanGroups(layout: { span?: number }, entry: ListEntry, _index: number, columns: number) {
  layout.span = isGroup(entry) ? columns : 1;
}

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

const FIRST_ENTRIES = 200;
const SETTLE_MS = 300;

/** A list works out a place for every entry before it draws any. So a new `view` begins with its first entries. */
function useFirstEntriesFirst(entries: readonly ListEntry[], view: object): readonly ListEntry[] {
  const [settled, setSettled] = useState<object>();
  const isCut = view !== settled && entries.length > FIRST_ENTRIES;
  useEffect(() => {
    if (!isCut) return;
    const timer = setTimeout(setSettled, SETTLE_MS, view);
    return () => clearTimeout(timer);
  }, [isCut, view]);
  return useMemo(() => (isCut ? entries.slice(0, FIRST_ENTRIES) : entries), [entries, isCut]);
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
  const { characters, items: all, isWhole } = useSnapshot();
  const [grouping] = useDeviceValue(GROUPING);
  const [isSmall] = useDeviceValue(SMALL_TILES);
  const allEntries = useMemo<readonly ListEntry[]>(() => {
    if (grouping === 'none') return items;
    // The first items of a large journal would make groups that then jump.
    return isWhole ? groupItems(items, grouping, characters).flatMap((group) => [group, ...group.items]) : [];
  }, [items, grouping, characters, isWhole]);
  const layout = `${viewMode} ${grouping} ${isSmall}`;
  const view = useMemo(() => ({ asked, sortKey, sortDir, layout }), [asked, sortKey, sortDir, layout]);
  const entries = useFirstEntriesFirst(allEntries, view);
  const tilesAcross = useColumnCount(isSmall ? SMALL_TILE : TILE);
  const rowsAcross = useColumnCount(384, 1);
  const columns = { grid: tilesAcross, list: rowsAcross, table: 1 }[viewMode];
  const list = useRef<FlashListRef<ListEntry>>(null);
  const renderItem = useCallback(
    ({ item, index }: { item: ListEntry; index: number }) =>
      isGroup(item) ? (
        <GroupHeading {...item} />
      ) : (
        <Cell
          item={item}
          comingPhotoId={viewMode === 'grid' ? coverOf(entries[index + ROWS_AHEAD * columns]) : undefined}
          viewMode={viewMode}
          isSpaced={viewMode === 'list' && columns > 1}
        />
      ),
    [entries, viewMode, columns],
  );
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);
  return (
    <FlashList
      // A list that was kept would leave gaps where the other layout's rows were taller.
      key={layout}
      ref={list}
      data={entries}
      getItemType={typeOf}
      overrideItemLayout={grouping === 'none' ? undefined : spanGroups}
      onScroll={onScroll}
      numColumns={columns}
      renderItem={renderItem}
      {...DRAWING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListEmptyComponent={empty}
      ListHeaderComponent={
        <Column gap="none" style={[styles.cell, { paddingTop: inset }]}>
          <WhenWhole>
            <BannerSlot>{banners}</BannerSlot>
          </WhenWhole>
          <Text variant="small" tone="muted" aria-live="polite">
            {items.length < shelvesOf(all)[asked.shelf].length && plural(items.length, { other: '# shown' })}
          </Text>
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
  cell: { paddingHorizontal: GUTTER },
  spaced: { paddingRight: space.xxl },
  tile: { paddingVertical: GUTTER },
  group: { alignItems: 'baseline', paddingTop: space.m },
  groupTitle: { flexShrink: 1 },
});
