// Not FlashList, which in a browser measures and draws each row several times, and mixes up the Tab key's order.
import { useVirtualizer } from '@tanstack/react-virtual';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import type { LongListProps } from './long-list';

/** How far beyond the screen rows are drawn. */
const REACH = 300;
const FOCUS_RING = 8;
const ROWS_NEAR_END = 20;
const SCROLLER = { flex: 1, minHeight: 0, overflow: 'hidden auto', overflowAnchor: 'none' } as const;
/** For a list without padding, whose edges would clip the ring. */
const WIDENED = { marginInline: -FOCUS_RING, paddingInline: FOCUS_RING };
const ROWS = { position: 'relative', flexShrink: 0 } as const;
const ROW = {
  position: 'absolute',
  top: 0,
  left: 0,
  width: '100%',
  display: 'flex',
  flexDirection: 'column',
  // A row is then painted once, not again whenever another comes. The margin spares the focus ring.
  contain: 'content',
  overflowClipMargin: `${FOCUS_RING}px`,
} as const;

interface PlaceProps<Row> {
  row: Row;
  index: number;
  draw: LongListProps<Row>['children'];
  isUrgent: boolean;
  measure: (element: HTMLElement | null) => void;
}

/** A row out of sight is drawn when there is time, so that it holds up neither a tap nor a scroll. */
function Place<Row>({ row, index, draw, isUrgent, measure }: PlaceProps<Row>): ReactElement | null {
  const latest = useMemo(() => draw(row, index), [draw, row, index]);
  const deferred = useDeferredValue<ReactElement | null>(latest, null);
  const content = isUrgent ? latest : deferred;
  return (
    content && (
      <div ref={measure} data-index={index} style={ROW}>
        {content}
      </div>
    )
  );
}

function Rows<Row>({
  scroller,
  top,
  rows,
  children,
  rowHeight,
  columns,
  keyOf,
  query,
  firstRow,
  drawsAll = false,
  onNearEnd,
}: LongListProps<Row> & { scroller: HTMLElement; top: number }): ReactElement {
  // eslint-disable-next-line react-hooks/incompatible-library -- It concerns the React Compiler, which is not used.
  const list = useVirtualizer({
    count: rows.length,
    getScrollElement: () => scroller,
    estimateSize: () => rowHeight,
    getItemKey: useMemo(() => keyOf && ((index: number) => keyOf(rows[index]!)), [keyOf, rows]),
    scrollMargin: top,
    overscan: drawsAll ? rows.length : Math.ceil(REACH / rowHeight),
    directDomUpdates: true,
    useFlushSync: false,
  });
  const places = list.getVirtualItems();
  const { startIndex = 0, endIndex = 0 } = list.range ?? {};
  useLayoutEffect(() => {
    if (firstRow) list.scrollToIndex(firstRow, { align: 'start' });
    else if (list.scrollOffset) list.scrollToOffset(0);
  }, [list, query, firstRow]);
  const shown = useRef({ columns, share: 0 });
  useLayoutEffect(() => {
    const before = shown.current;
    const isRegrouped = before.columns !== columns;
    shown.current = { columns, share: isRegrouped ? before.share : startIndex / rows.length };
    if (isRegrouped && before.share > 0)
      list.scrollToIndex(Math.floor(before.share * rows.length), { align: 'start' });
  }, [list, columns, startIndex, rows.length]);
  const reachEnd = useEffectEvent(() => onNearEnd?.());
  useEffect(() => {
    if (rows.length - endIndex < ROWS_NEAR_END) reachEnd();
  }, [rows.length, endIndex]);
  return (
    <div ref={list.containerRef} style={ROWS}>
      {places.map(({ key, index }) => (
        <Place
          key={key}
          row={rows[index]!}
          index={index}
          draw={children}
          isUrgent={drawsAll || (index >= startIndex && index <= endIndex)}
          measure={list.measureElement}
        />
      ))}
    </div>
  );
}

export function LongList<Row>(props: LongListProps<Row>): ReactElement {
  const { rows, layout, header, empty, padding, inset = 0, onScroll } = props;
  const [scroller, setScroller] = useState<HTMLElement | null>(null);
  const [top, setTop] = useState(0);
  const watchHeader = useCallback((element: HTMLDivElement) => {
    const observer = new ResizeObserver(() => setTop(element.offsetHeight));
    setTop(element.offsetHeight);
    observer.observe(element);
    return () => observer.disconnect();
  }, []);
  return (
    <div
      ref={setScroller}
      style={{
        ...SCROLLER,
        ...(!padding && WIDENED),
        scrollPaddingTop: inset + FOCUS_RING,
        scrollPaddingBottom: FOCUS_RING,
      }}
      onScroll={onScroll && (({ currentTarget }) => onScroll(currentTarget.scrollTop))}
    >
      <View style={padding}>
        <div ref={watchHeader}>{header}</div>
        {rows.length === 0
          ? empty
          : scroller && <Rows key={layout} {...props} scroller={scroller} top={top} />}
      </View>
    </div>
  );
}
