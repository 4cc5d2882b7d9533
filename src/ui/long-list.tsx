import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

export interface LongListProps<Row> {
  rows: readonly Row[];
  children: (row: Row, index: number) => ReactElement;
  /** About that of a usual row. */
  rowHeight: number;
  /** Names how the rows look. With another one, the heights of the earlier rows are forgotten. */
  layout?: string;
  /** How many stand side by side in a row. When a window's width changes that, the same ones stay in view. */
  columns?: number;
  /** How much of its top a bar may cover. What the Tab key reaches stays below it. */
  inset?: number;
  keyOf?: (row: Row) => string;
  /** Tells apart rows that are built differently, since a phone reuses them. */
  typeOf?: (row: Row) => string;
  header?: ReactElement | null;
  empty: ReactElement;
  padding?: ViewStyle;
  /** What the rows answer, such as a search. With another one, the list starts from its top. */
  query?: unknown;
  /** The row to open at. */
  firstRow?: number;
  /** For a short list whose rows the arrow keys must reach. */
  drawsAll?: boolean;
  onScroll?: (offset: number) => void;
  onNearEnd?: () => void;
}

const FIRST_ROWS = 100;
const SETTLE_MS = 300;

/** FlashList works out a place for every row before it draws any. So a new `query` begins with its first rows. */
function useFirstRowsFirst<Row>(rows: readonly Row[], query: unknown): readonly Row[] {
  const [settled, setSettled] = useState<unknown>();
  const isCut = query !== settled && rows.length > FIRST_ROWS;
  useEffect(() => {
    if (!isCut) return;
    const timer = setTimeout(setSettled, SETTLE_MS, query);
    return () => clearTimeout(timer);
  }, [isCut, query]);
  return useMemo(() => (isCut ? rows.slice(0, FIRST_ROWS) : rows), [rows, isCut]);
}

// By default the first rows are laid out two at a time.
const FIRST_BATCH = { initialDrawBatchSize: 12 };

/** A list of any length, which draws only the rows that are near the screen. */
export function LongList<Row>({
  children,
  query,
  firstRow,
  onScroll,
  ...props
}: LongListProps<Row>): ReactElement {
  const list = useRef<FlashListRef<Row>>(null);
  useEffect(() => {
    if (query !== undefined) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);
  return (
    <FlashList
      key={props.layout}
      ref={list}
      data={useFirstRowsFirst(props.rows, query)}
      renderItem={({ item, index }) => children(item, index)}
      keyExtractor={props.keyOf}
      getItemType={props.typeOf}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.empty}
      contentContainerStyle={props.padding}
      initialScrollIndex={firstRow}
      // Rows above the first get their heights only as they come into view.
      maintainVisibleContentPosition={{ disabled: !firstRow }}
      drawDistance={props.drawsAll ? props.rows.length * props.rowHeight : undefined}
      overrideProps={FIRST_BATCH}
      // iOS bounces past the end, and the way back from there is no scroll.
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
        onScroll?.(Math.min(contentOffset.y, contentSize.height - layoutMeasurement.height))
      }
      onEndReached={props.onNearEnd}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
    />
  );
}
