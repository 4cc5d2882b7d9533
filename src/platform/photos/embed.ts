import { toBase64 } from '@exodus/bytes/base64.js';
import type { Bytes } from '../bytes';

export const embed = (jpeg: Bytes): string => `data:image/jpeg;base64,${toBase64(jpeg)}`;
