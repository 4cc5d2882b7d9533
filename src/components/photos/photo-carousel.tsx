import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import type { Character, Id, Item } from '@/domain/types';
import { Row } from '@/ui/layout';
import { useIsWide } from '@/ui/room';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { StandIn } from './cover';
import { TurnButton } from './paging';
import { Photo } from './photo';
import { describePhoto } from './photo-viewer';

const BACKDROP_BLUR = 28;

/** The whole photo, on a blur of itself where its shape leaves room. */
function WholePhoto({ id, isNear }: { id: Id; isNear: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.backdrop}>
        <Photo id={id} blur={BACKDROP_BLUR} />
      </View>
      {/* The thumbnail is at hand, and shows until the photo is. */}
      <Photo id={id} fit="contain" />
      {isNear && <Photo id={id} size="full" fit="contain" />}
    </>
  );
}

interface Props {
  of: Item | Character;
  name: string;
  onZoom: (index: number) => void;
}

/** Fills its parent. */
export function PhotoCarousel({ of, name, onZoom }: Props): ReactElement {
  const { photoIds } = of;
  const styles = useStyles();
  const isWide = useIsWide();
  const pager = useRef<ScrollView>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [page, setPage] = useState(0);
  const count = photoIds.length;
  if (count === 0) return <StandIn of={of} />;
  const turn = async (step: number) =>
    pager.current?.scrollTo({
      x: ((page + step + count) % count) * size.width,
      animated: !(await AccessibilityInfo.isReduceMotionEnabled()),
    });
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / size.width))}
      >
        {photoIds.map((id, index) => (
          <Touchable
            key={id}
            aria-label={describePhoto(name, index, count)}
            style={[size, styles.page]}
            onPress={() => onZoom(index)}
          >
            <WholePhoto id={id} isNear={Math.abs(index - page) <= 1} />
          </Touchable>
        ))}
      </ScrollView>
      {count > 1 && (
        <Row spread={isWide} pointerEvents="box-none" style={[styles.controls, !isWide && styles.centred]}>
          {isWide && <TurnButton kind="outline" step={-1} onTurn={turn} style={styles.round} />}
          <Row gap="xs" style={styles.dots}>
            {photoIds.map((id, index) => (
              <View key={id} style={[styles.dot, index === page && styles.here]} />
            ))}
          </Row>
          {isWide && <TurnButton kind="outline" step={1} onTurn={turn} style={styles.round} />}
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  page: { overflow: 'hidden' },
  // Larger than the page, since a blur fades at its edges.
  backdrop: { position: 'absolute', inset: -2 * BACKDROP_BLUR, opacity: 0.7 },
  controls: { position: 'absolute', left: space.m, right: space.m, bottom: space.m },
  centred: { justifyContent: 'center' },
  round: { borderRadius: radius.round },
  dots: { padding: 6, borderRadius: radius.round, backgroundColor: palette.card },
  dot: { width: 7, height: 7, borderRadius: radius.round, backgroundColor: palette.edge },
  here: { width: 16, backgroundColor: palette.accent },
}));
