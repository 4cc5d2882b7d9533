import { createContext, use, useEffect, useState, type Context, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CategoryDrawing } from '@/components/drawings/category-drawing';
import { PORTRAIT } from '@/components/photos/cover';
import { Photo } from '@/components/photos/photo';
import type { CardPhoto, Drawing } from '@/domain/cards/card';
import { radius } from '@/ui/tokens';

/** Told 1 when a photo starts to load and -1 when it has, so that no picture is taken with a hole in it. */
export const LoadingContext: Context<(change: number) => void> = createContext((_: number) => {});

/** The least and the most that a frame's width may be over its height. Between them it follows its photo. */
export type Shapes = readonly [tallest: number, widest: number];

export const UPRIGHT: Shapes = [PORTRAIT, PORTRAIT];
export const FULL_LENGTH: Shapes = [9 / 16, PORTRAIT];
/** Nothing of the photo is cut off. */
export const WHOLE: Shapes = [1 / 2, 2];

interface Props {
  photo: CardPhoto | undefined;
  drawing: Drawing;
  shapes?: Shapes;
  isSmall?: boolean;
  style?: StyleProp<ViewStyle>;
}

function Missing({
  drawing,
  onAspect,
}: {
  drawing: Drawing;
  onAspect: (aspect: number) => void;
}): ReactElement {
  useEffect(() => onAspect(PORTRAIT), [onAspect]);
  return <CategoryDrawing {...drawing} />;
}

function Frame({ photo, drawing, shapes = UPRIGHT, isSmall, style }: Props): ReactElement {
  const countLoading = use(LoadingContext);
  const [aspect, setAspect] = useState(photo ? null : PORTRAIT);
  const isLoading = aspect === null;
  useEffect(() => {
    if (!isLoading) return;
    countLoading(1);
    return () => countLoading(-1);
  }, [isLoading, countLoading]);
  const [tallest, widest] = shapes;
  const aspectRatio = Math.min(widest, Math.max(tallest, aspect ?? PORTRAIT));
  return (
    <View style={[styles.frame, { aspectRatio }, style]}>
      {photo ? (
        <Photo
          {...photo}
          size={isSmall ? 'thumbnail' : 'full'}
          fit={shapes === WHOLE ? 'contain' : 'cover'}
          missing={<Missing drawing={drawing} onAspect={setAspect} />}
          onAspect={setAspect}
        />
      ) : (
        <CategoryDrawing {...drawing} />
      )}
    </View>
  );
}

/** A photo, or the drawing that stands in for it. */
export function Framed(props: Props): ReactElement {
  return <Frame key={props.photo?.id} {...props} />;
}

const styles = StyleSheet.create({ frame: { width: '100%', borderRadius: radius.m, overflow: 'hidden' } });
