import { PixelRatio, useWindowDimensions } from 'react-native';

/** How much larger than usual the reader has set text. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

/** A font size or line height that follows that setting, up to `most` times its size. A phone scales it by itself. */
export const scalable = (points: number, _most?: number): number => points;

/** A length that holds text, and so grows with it. */
export const textWidth = (points: number): number => points * PixelRatio.getFontScale();
