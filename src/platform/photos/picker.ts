import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { onCode } from '../on-code';
import { restartIfUnregistered, restartPickers } from '../restart-pickers';
import type { PickedPicture } from './store';

export type PictureOrigin = 'library' | 'camera';

export const PICTURE_ORIGINS: readonly PictureOrigin[] = ['library', 'camera'];

function picturesOf({ assets }: Partial<Pick<ImagePickerResult, 'assets'>>): PickedPicture[] {
  return (assets ?? []).map(({ uri, fileName, fileSize, exif }) => ({
    name: fileName ?? uri.split('/').pop()!,
    size: fileSize ?? 0,
    source: uri,
    takenAt: exif?.DateTimeOriginal,
  }));
}

let unanswered = 0;
// A picker whose activity went never answers, and Expo then cancels every later one.
let isStuck = false;

async function launch(open: () => Promise<ImagePickerResult>): Promise<PickedPicture[]> {
  if (isStuck) {
    await restartPickers();
    return [];
  }
  unanswered++;
  try {
    return picturesOf((await open().catch(restartIfUnregistered)) ?? {});
  } finally {
    unanswered--;
    isStuck = false;
  }
}

/** Empty if the collector cancels. A `limit` of 0 is none. It is a wish: not every picker keeps to it. */
export async function pickPictures(
  origin: PictureOrigin,
  limit: number,
): Promise<PickedPicture[] | 'denied'> {
  if (origin === 'library') {
    // The system's picker needs no permission.
    return launch(() =>
      launchImageLibraryAsync({
        allowsMultipleSelection: true,
        exif: true,
        orderedSelection: true,
        selectionLimit: limit,
      }),
    );
  }
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return 'denied';
  // Up to Android 9 the camera goes on to ask for storage.
  return launch(launchCameraAsync).catch(onCode('ERR_USER_REJECTED_PERMISSIONS', 'denied'));
}

/** For a screen that has just been drawn: what was picked while Android had ended the app or its activity. */
export async function recoverPictures(): Promise<PickedPicture[]> {
  isStuck = unanswered > 0;
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? picturesOf(result) : [];
}

/** In a browser, takes what is dropped on `view` or pasted. Returns the way to stop. */
export function acceptDroppedPictures(
  _view: unknown,
  _take: (pictures: PickedPicture[]) => void,
): () => void {
  return () => {};
}

/** In a browser, on a screen with no field for photos: what is dropped or pasted opens an editor, whose field takes it. */
export function forwardDroppedPictures(_openEditor: () => void): () => void {
  return () => {};
}
