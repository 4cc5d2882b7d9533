import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface PictureProps {
  /** Without one, only the ground shows. */
  uri: string | undefined;
  fit: 'cover' | 'contain';
  ground?: string;
}

/** Fills its parent. Screen readers pass over it, so the parent carries the words. */
export function Picture({ uri, fit, ground }: PictureProps): ReactElement {
  // The files are on the device already, and a second copy on disk would outlive a purge.
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      contentFit={fit}
      cachePolicy="memory"
      style={[StyleSheet.absoluteFill, { backgroundColor: ground }]}
    />
  );
}
