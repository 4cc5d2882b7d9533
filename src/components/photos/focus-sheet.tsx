import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { describeFocus, withinPhoto, type Point } from '@/domain/focus';
import type { Id } from '@/domain/types';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { radius, space, TARGET } from '@/ui/tokens';
import { PORTRAIT } from './cover';
import { Photo } from './photo';

const STEP = 5;
const STEPS: Record<string, Point> = {
  ArrowLeft: { x: -STEP, y: 0 },
  ArrowRight: { x: STEP, y: 0 },
  ArrowUp: { x: 0, y: -STEP },
  ArrowDown: { x: 0, y: STEP },
};
const PREVIEW_WIDTH = 84;
const MAX_SIDE = 380;

interface Props {
  photoId: Id;
  focus: Point;
  onChange: (focus: Point) => void;
  onClose: () => void;
}

/** The whole photo with a ring to drag, beside the crops that follow it. */
export function FocusSheet({ photoId, focus, onChange, onClose }: Props): ReactElement {
  const screen = useWindowDimensions();
  const [aspect, setAspect] = useState(PORTRAIT);
  const [point, setPoint] = useState(focus);
  const width = Math.min(
    MAX_SIDE,
    screen.width - PREVIEW_WIDTH - 3 * space.l,
    Math.min(MAX_SIDE, screen.height / 2) * aspect,
  );
  const height = width / aspect;

  const moveTo = (x: number, y: number) => setPoint({ x: withinPhoto(x), y: withinPhoto(y) });
  const drag = ({ nativeEvent }: GestureResponderEvent) =>
    moveTo((100 * nativeEvent.locationX) / width, (100 * nativeEvent.locationY) / height);
  const step = ({ x, y }: Point) => moveTo(point.x + x, point.y + y);
  // A screen reader's one gesture moves along the side that crops cut.
  const forward = aspect > 1 ? STEPS.ArrowRight! : STEPS.ArrowDown!;
  const back = aspect > 1 ? STEPS.ArrowLeft! : STEPS.ArrowUp!;
  const keys = {
    onKeyDown(event: KeyboardEvent) {
      if (!STEPS[event.key]) return;
      event.preventDefault();
      step(STEPS[event.key]!);
    },
  };

  function keep() {
    onChange(point);
    onClose();
  }

  return (
    <Sheet
      title={t`Choose the focus`}
      onClose={onClose}
      footer={<Button kind="primary" label={t`Done`} onPress={keep} />}
    >
      <Text variant="small" tone="muted">
        {Platform.OS === 'web'
          ? t`Drag the ring onto the face, or move it with the arrow keys.`
          : t`Drag the ring onto the face.`}
      </Text>
      <Row gap="l" style={styles.centred}>
        <View
          {...keys}
          accessible
          role="slider"
          tabIndex={0}
          aria-label={t`Photo focus`}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={aspect > 1 ? point.x : point.y}
          aria-valuetext={describeFocus(point)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            step(nativeEvent.actionName === 'increment' ? forward : back)
          }
          style={[styles.photo, { width, height }]}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          // On Android, true keeps the sheet from scrolling in its place.
          onResponderGrant={(event) => {
            drag(event);
            return true;
          }}
          onResponderMove={drag}
        >
          {/* A touch is measured from the view that it lands on, so none may land on these. */}
          <View style={styles.untouched}>
            <Photo id={photoId} size="full" fit="contain" onAspect={setAspect} />
            <View style={[styles.ring, { left: `${point.x}%`, top: `${point.y}%` }]} />
          </View>
        </View>
        <Column gap="l">
          {[styles.tile, styles.avatar].map((shape, place) => (
            <View key={place} style={[styles.preview, shape]}>
              <Photo id={photoId} focus={point} />
            </View>
          ))}
        </Column>
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  photo: {
    borderRadius: radius.m,
    overflow: 'hidden',
    ...({ touchAction: 'none', cursor: 'crosshair', userSelect: 'none' } as object),
  },
  untouched: { flex: 1, pointerEvents: 'none' },
  ring: {
    position: 'absolute',
    width: TARGET,
    height: TARGET,
    marginLeft: -TARGET / 2,
    marginTop: -TARGET / 2,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: 'white',
    boxShadow: '0 0 0 2px rgba(0, 0, 0, 0.55)',
  },
  preview: { width: PREVIEW_WIDTH, overflow: 'hidden' },
  tile: { aspectRatio: PORTRAIT, borderRadius: radius.m },
  avatar: { aspectRatio: 1, borderRadius: radius.round },
});
