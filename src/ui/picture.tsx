import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export interface PictureProps {
  /** Without one, only the ground shows. */
  uri: string | undefined;
  fit: 'cover' | 'contain';
  ground?: string;
}

/** Fills its parent. Screen readers pass over it, so the parent carries the words. */
export function Picture({ uri, fit, ground }: PictureProps): ReactElement {
  const style = [StyleSheet.absoluteFill, { backgroundColor: ground }];
  // On iOS an image that loses its source goes on loading it, so a recycled tile would show another item.
  if (!uri) return <View style={style} />;
  // The files are on the device already, and a second copy on disk would outlive a purge.
  return <Image source={uri} recyclingKey={uri} contentFit={fit} cachePolicy="memory" style={style} />;
}
