import { createContext, use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { useIsWide } from '@/ui/room';
import { makeStyles } from '@/ui/theme';

/** Until it has been measured. */
const USUAL_HEIGHT = 140;
/** A thumb that rests on the list wobbles less than this. */
const DELIBERATE_SCROLL = 12;
const SLIDE_MS = 180;

interface UnderBar {
  /** The room that the list leaves at its top. */
  inset: number;
  onScroll?: (offset: number) => void;
}

const Under = createContext<UnderBar>({ inset: 0 });

/** For the list inside a `SlidingBar`. */
export const useUnderBar = (): UnderBar => use(Under);

interface Props {
  bar: ReactNode;
  children: ReactNode;
}

/** On a narrow screen the bar lies over a list, leaves as that scrolls on, and returns as it scrolls back. */
export function SlidingBar({ bar, children }: Props): ReactElement {
  const styles = useStyles();
  const slides = !useIsWide();
  const [height, setHeight] = useState(USUAL_HEIGHT);
  const [translateY] = useState(() => new Animated.Value(0));
  const scroll = useRef({ y: 0, isAway: false });

  async function slide(isAway: boolean) {
    if (isAway === scroll.current.isAway) return;
    scroll.current.isAway = isAway;
    const duration = (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : SLIDE_MS;
    Animated.timing(translateY, {
      toValue: isAway ? -height : 0,
      duration,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }

  function onScroll(y: number) {
    const step = y - scroll.current.y;
    if (y > height && Math.abs(step) < DELIBERATE_SCROLL) return;
    scroll.current.y = y;
    void slide(y > height && step > 0);
  }

  return (
    <View style={styles.frame}>
      <Animated.View
        style={slides && [styles.over, { transform: [{ translateY }] }]}
        onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setHeight(nativeEvent.layout.height)}
        onFocus={() => slide(false)}
      >
        {bar}
      </Animated.View>
      <Under value={slides ? { inset: height, onScroll } : { inset: 0 }}>{children}</Under>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  frame: { flex: 1, overflow: 'hidden' },
  over: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, backgroundColor: palette.page },
}));
