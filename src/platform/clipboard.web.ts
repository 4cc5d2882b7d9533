import type * as Clipboard from './clipboard';
import { logError } from './log';

// In a browser expo-clipboard answers yes also when it was refused.
export const writeClipboard: typeof Clipboard.writeClipboard = (text) =>
  navigator.clipboard.writeText(text).then(
    () => true,
    (error: unknown) => {
      logError('copying text', error);
      return false;
    },
  );
