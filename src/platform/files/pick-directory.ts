import { Directory } from 'expo-file-system';
import { onCode } from '../on-code';
import { restartIfUnregistered } from '../restart-pickers';

const CANCELLED = { ios: 'ERR_FILE_PICKING_CANCELLED', android: 'ERR_PICKER_CANCELLED' };

/** Null if the collector cancels. */
export const pickDirectory = (): Promise<Directory | null> =>
  Directory.pickDirectoryAsync()
    .catch(onCode(CANCELLED.ios, null))
    .catch(onCode(CANCELLED.android, null))
    .catch(restartIfUnregistered);
