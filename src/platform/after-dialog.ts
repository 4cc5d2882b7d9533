import { Platform } from 'react-native';

// Several frames. A dialog that is no longer rendered sends no event when it has gone.
const CLOSING_MS = 100;

/**
 * Runs what follows the closing of a dialog. While iOS takes one down it may ignore a request to
 * present another, or to close the one below, which would then block the screen.
 */
export function afterDialog(next: () => void): void {
  if (Platform.OS === 'ios') setTimeout(next, CLOSING_MS);
  else next();
}
