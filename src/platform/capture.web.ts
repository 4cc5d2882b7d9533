import type * as Capture from './capture';
import { JPEG_QUALITY } from './photos/store';

/** As sharp as on a phone, whatever the screen. */
const PIXELS_PER_POINT = 3;

export const capture: typeof Capture.capture = async (view) => {
  const { snapdom } = await import('@zumer/snapdom');
  const options = { format: 'jpeg', quality: JPEG_QUALITY, dpr: PIXELS_PER_POINT } as const;
  const jpeg = await snapdom.toBlob(view as unknown as HTMLElement, options);
  return new Uint8Array(await jpeg.arrayBuffer());
};
