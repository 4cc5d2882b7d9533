import { t } from '@lingui/core/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import type { Category, Id } from '@/domain/types';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { makeStyles, useIsWide } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { CategoryDrawing } from '../drawings/category-drawing';
import { Cover } from './cover';
import { Photo } from './photo';
import { describePhoto } from './photo-viewer';

export interface Pictures {
  photoIds: readonly Id[];
  category: Category;
  seed: Id;
}

interface Props extends Pictures {
  name: string;
  onZoom: (index: number) => void;
}

/** Fills its parent. */
export function PhotoCarousel({ photoIds, name, onZoom, ...drawn }: Props): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const pager = useRef<ScrollView>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [page, setPage] = useState(0);
  const count = photoIds.length;
  if (count === 0) return <CategoryDrawing {...drawn} />;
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
      {/* The thumbnail is at hand, and shows until the photo is. */}
      <Cover photoId={photoIds[0]} {...drawn} />
      <ScrollView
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
            style={size}
            onPress={() => onZoom(index)}
          >
            {index > 0 && <Photo id={id} />}
            {Math.abs(index - page) <= 1 && <Photo id={id} size="full" />}
          </Touchable>
        ))}
      </ScrollView>
      {count > 1 && (
        <Row spread={isWide} pointerEvents="box-none" style={[styles.controls, !isWide && styles.centred]}>
          {isWide && (
            <IconButton
              kind="outline"
              label={t`Previous photo`}
              icon={ChevronLeft}
              repeats
              onPress={() => turn(-1)}
              style={styles.round}
            />
          )}
          <Row gap="xs" style={styles.dots}>
            {photoIds.map((id, index) => (
              <View key={id} style={[styles.dot, index === page && styles.here]} />
            ))}
          </Row>
          {isWide && (
            <IconButton
              kind="outline"
              label={t`Next photo`}
              icon={ChevronRight}
              repeats
              onPress={() => turn(1)}
              style={styles.round}
            />
          )}
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  controls: { position: 'absolute', left: space.m, right: space.m, bottom: space.m },
  centred: { justifyContent: 'center' },
  round: { borderRadius: radius.round },
  dots: { padding: 6, borderRadius: radius.round, backgroundColor: palette.card },
  dot: { width: 7, height: 7, borderRadius: radius.round, backgroundColor: palette.edge },
  here: { width: 16, backgroundColor: palette.accent },
}));
