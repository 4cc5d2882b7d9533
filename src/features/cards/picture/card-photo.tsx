import { createContext, use, useEffect, useState, type Context, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CategoryDrawing } from '@/components/drawings/category-drawing';
import { Photo } from '@/components/photos/photo';
import type { CardPhoto, Drawing } from '@/domain/cards/card';
import { radius } from '@/ui/tokens';

/** Told 1 when a photo starts to load and -1 when it has, so that no picture is taken with a hole in it. */
export const LoadingContext: Context<(change: number) => void> = createContext((_: number) => {});

function Missing({ drawing, onShown }: { drawing: Drawing; onShown: (isShown: true) => void }): ReactElement {
  useEffect(() => onShown(true), [onShown]);
  return <CategoryDrawing {...drawing} />;
}

interface Props {
  photo: CardPhoto | undefined;
  drawing: Drawing;
  isSmall?: boolean;
  /** Shows all of the photo. */
  isWhole?: boolean;
}

function CountedPhoto({ photo, drawing, isSmall, isWhole }: Props & { photo: CardPhoto }): ReactElement {
  const countLoading = use(LoadingContext);
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    if (isShown) return;
    countLoading(1);
    return () => countLoading(-1);
  }, [isShown, countLoading]);
  return (
    <Photo
      {...photo}
      size={isSmall ? 'thumbnail' : 'full'}
      fit={isWhole ? 'contain' : 'cover'}
      missing={<Missing drawing={drawing} onShown={setShown} />}
      onAspect={() => setShown(true)}
    />
  );
}

/** A photo, or the drawing that stands in for it. */
export function Framed({ style, ...props }: Props & { style: StyleProp<ViewStyle> }): ReactElement {
  const { photo, drawing } = props;
  return (
    <View style={[styles.frame, style]}>
      {photo ? <CountedPhoto {...props} key={photo.id} photo={photo} /> : <CategoryDrawing {...drawing} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.m, overflow: 'hidden' } });
