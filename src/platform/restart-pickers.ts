import { reloadAppAsync } from 'expo';

/**
 * For a `catch` after a picker. Once Android has made the activity anew, Expo's pickers refuse until the
 * app is loaded again (expo/expo#50386). An editor has written its draft by then, and opens again with it.
 */
export async function restartIfUnregistered(error: unknown): Promise<null> {
  if (!String(error).includes('unregistered ActivityResultLauncher')) throw error;
  await reloadAppAsync('The pickers have lost their activity');
  return null;
}
