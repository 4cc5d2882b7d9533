import type * as Clipboard from './clipboard';

// In a browser expo-clipboard answers yes also when it was refused.
export const writeClipboard: typeof Clipboard.writeClipboard = (text) =>
  navigator.clipboard.writeText(text).then(
    () => true,
    () => false,
  );
