import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export interface PictureProps {
  /** Without one, only the ground shows. */
  uri: string | undefined;
  fit: 'cover' | 'contain';
  /** How much of what does not fit lies to the left and above, in per cent. Half, unless given. */
  position?: { left: number; top: number };
  blur?: number;
  ground?: string;
  /** Told the picture's width over its height, once it has loaded. */
  onAspect?: (aspect: number) => void;
  /** The file is there, but is no picture that can be drawn. */
  onError?: () => void;
}

/** Fills its parent. Screen readers pass over it, so the parent carries the words. */
export function Picture({ uri, fit, position, blur, ground, onAspect, onError }: PictureProps): ReactElement {
  const style = [StyleSheet.absoluteFill, { backgroundColor: ground }];
  // On iOS an image that loses its source goes on loading it, so a recycled tile would show another item.
  if (!uri) return <View style={style} />;
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      contentFit={fit}
      contentPosition={position && { left: `${position.left}%`, top: `${position.top}%` }}
      blurRadius={blur}
      // The files are on the device already, and a second copy on disk would outlive a purge.
      cachePolicy="memory"
      style={style}
      onError={onError}
      onLoad={onAspect && (({ source }) => onAspect(source.width / source.height))}
    />
  );
}
