import { t } from '@lingui/core/macro';
import { useKeepAwake } from 'expo-keep-awake';
import { Redirect } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StandIn } from '@/components/photos/cover';
import { KEY_STEPS, TurnButton } from '@/components/photos/paging';
import { Photo } from '@/components/photos/photo';
import type { Id, Item } from '@/domain/types';
import { fillScreen } from '@/platform/page';
import { useShownItems } from '@/state/gallery';
import { useOnReturn } from '@/state/on-return';
import { IconButton } from '@/ui/button';
import { Layer } from '@/ui/layer';
import { Row } from '@/ui/layout';
import { goBack } from '@/ui/screen';
import { Text } from '@/ui/text';
import { AlwaysDark } from '@/ui/theme';
import { DARK, space } from '@/ui/tokens';

const SLIDE_MS = 5000;
const FADE_MS = 600;

interface Slide {
  item: Item;
  photoId?: Id;
}

const slidesOf = (items: readonly Item[]): Slide[] =>
  items.flatMap((item) =>
    item.photoIds.length > 0 ? item.photoIds.map((photoId) => ({ item, photoId })) : { item },
  );

function FadingSlide({ item, photoId, isShown }: Slide & { isShown: boolean }): ReactElement {
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(opacity, {
      toValue: Number(isShown),
      duration: FADE_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [opacity, isShown]);
  const drawing = <StandIn of={item} />;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
      {photoId ? <Photo id={photoId} size="full" fit="contain" missing={drawing} /> : drawing}
    </Animated.View>
  );
}

/** A browser lets go of the screen when its tab is hidden, so each return asks under a new tag. */
function useAwakeScreen(): void {
  const [returns, setReturns] = useState(0);
  useOnReturn(() => setReturns(returns + 1));
  useKeepAwake(`slideshow ${returns}`, { suppressDeactivateWarnings: true });
}

function Slideshow({ slides }: { slides: Slide[] }): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  // It counts on past the end, so that a slide keeps its key while it fades.
  const [turn, setTurn] = useState(0);
  const [isPlaying, setPlaying] = useState(true);
  const slideAt = (place: number) => slides.at(place % slides.length)!;
  useAwakeScreen();
  useEffect(() => fillScreen(goBack), []);
  useEffect(() => {
    if (!isPlaying) return;
    const timer = setTimeout(() => setTurn(turn + 1), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [turn, isPlaying]);
  const advance = (step: number) => setTurn(turn + step);
  const keys = { onKeyDown: ({ key }: KeyboardEvent) => advance(KEY_STEPS[key] ?? 0) };
  return (
    <View
      {...keys}
      style={[
        styles.show,
        { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      <StatusBar hidden />
      <Row style={styles.bar}>
        <Text
          variant="heading"
          level={1}
          numberOfLines={1}
          aria-live={isPlaying ? 'off' : 'polite'}
          style={styles.name}
        >
          {slideAt(turn).item.name}
        </Text>
        <IconButton label={t`Close`} icon={X} onPress={goBack} />
      </Row>
      <View style={styles.stage}>
        {/* The neighbours load unseen. */}
        {[turn - 1, turn, turn + 1].map((place) => (
          <FadingSlide key={place} {...slideAt(place)} isShown={place === turn} />
        ))}
      </View>
      <Row gap="l" style={styles.controls}>
        <TurnButton step={-1} onTurn={advance} />
        <IconButton
          label={isPlaying ? t`Pause` : t`Play`}
          icon={isPlaying ? Pause : Play}
          onPress={() => setPlaying(!isPlaying)}
        />
        <TurnButton step={1} onTurn={advance} />
      </Row>
    </View>
  );
}

/** Plays every photo of what the Gallery shows, round and round. */
export function SlideshowScreen(): ReactElement {
  const slides = slidesOf(useShownItems());
  if (slides.length === 0) return <Redirect href="/" />;
  return (
    <Layer label={t`Slideshow`} onClose={goBack}>
      <AlwaysDark>
        <Slideshow slides={slides} />
      </AlwaysDark>
    </Layer>
  );
}

const styles = StyleSheet.create({
  show: { flex: 1, backgroundColor: DARK.page },
  bar: { padding: space.xs, paddingLeft: space.l },
  name: { flex: 1 },
  stage: { flex: 1 },
  controls: { justifyContent: 'center', padding: space.xs },
});
