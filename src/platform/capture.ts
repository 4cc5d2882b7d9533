import { fromBase64 } from '@exodus/bytes/base64.js';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Bytes } from './bytes';
import { JPEG_QUALITY } from './photos/store';

/** A JPEG of a view at its own size, however it is scaled or scrolled. It must not be `collapsable`. */
export const capture = async (view: View): Promise<Bytes> =>
  fromBase64(await captureRef(view, { format: 'jpg', quality: JPEG_QUALITY, result: 'base64' }));
