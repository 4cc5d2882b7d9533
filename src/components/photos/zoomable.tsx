import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';

const MAX_SCALE = 6;
const DOUBLE_TAP_MS = 300;
const SWIPE_DISTANCE = 60;

interface Grip {
  x: number;
  y: number;
  /** Between two fingers; 0 for one. */
  spread: number;
}

function gripOf({ nativeEvent: { touches, pageX, pageY } }: GestureResponderEvent): Grip {
  const [a = { pageX, pageY }, b = a] = touches;
  return {
    x: (a.pageX + b.pageX) / 2,
    y: (a.pageY + b.pageY) / 2,
    spread: Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY),
  };
}

export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

export const toggledZoom = ({ scale }: Zoom): Zoom => (scale > 1 ? NO_ZOOM : { ...NO_ZOOM, scale: 2.5 });

interface Props {
  zoom: Zoom;
  onZoom: (change: (zoom: Zoom) => Zoom) => void;
  /** A swipe while not zoomed in: 1 is forward. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

/** Fills the window. Pinch, wheel or tap twice to zoom, and drag to move. */
export function Zoomable({ zoom, onZoom, onSwipe, children }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const gesture = useRef({ start: 0, last: { x: 0, y: 0, spread: 0 }, tappedAt: 0 });

  function adjust(factor: number, dx: number, dy: number) {
    onZoom((before) => {
      const scale = Math.min(MAX_SCALE, Math.max(1, before.scale * factor));
      const within = (offset: number, side: number) => Math.max(-side, Math.min(side, offset));
      const grown = scale / before.scale;
      return {
        scale,
        x: within(before.x * grown + dx, (width * (scale - 1)) / 2),
        y: within(before.y * grown + dy, (height * (scale - 1)) / 2),
      };
    });
  }

  function move(event: GestureResponderEvent) {
    const { last } = gesture.current;
    const grip = gripOf(event);
    gesture.current.last = grip;
    // A finger that lands or lifts moves the middle, which is no drag.
    if (grip.spread > 0 !== last.spread > 0) gesture.current.start = NaN;
    else adjust(last.spread ? grip.spread / last.spread : 1, grip.x - last.x, grip.y - last.y);
  }

  function release({ nativeEvent: { timestamp } }: GestureResponderEvent) {
    const { start, last, tappedAt } = gesture.current;
    const distance = last.x - start;
    if (zoom.scale === 1 && Math.abs(distance) > SWIPE_DISTANCE) onSwipe(-Math.sign(distance));
    if (!(Math.abs(distance) < 10)) return;
    if (timestamp - tappedAt < DOUBLE_TAP_MS) onZoom(toggledZoom);
    gesture.current.tappedAt = timestamp;
  }

  const wheel = { onWheel: ({ deltaY }: WheelEvent) => adjust(Math.exp(-deltaY / 300), 0, 0) };
  return (
    <View
      {...wheel}
      style={[StyleSheet.absoluteFill, styles.surface]}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) =>
        void Object.assign(gesture.current, { start: gripOf(event).x, last: gripOf(event) })
      }
      onResponderMove={move}
      onResponderRelease={release}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          { transform: [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }] },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ surface: { overflow: 'hidden', ...({ touchAction: 'none' } as object) } });
