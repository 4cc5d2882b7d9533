import { reloadAppAsync } from 'expo';

/**
 * Once Android has made the activity anew, Expo's pickers fail until the app is loaded again
 * (expo/expo#50386). An editor has written its draft before a picker opens, and comes back with it.
 */
export const restartPickers = (): Promise<void> => reloadAppAsync('The pickers have lost their activity');

/** For a `catch` after a picker. */
export async function restartIfUnregistered(error: unknown): Promise<null> {
  if (!String(error).includes('unregistered ActivityResultLauncher')) throw error;
  await restartPickers();
  return null;
}
