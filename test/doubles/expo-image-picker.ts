import type { ImagePickerAsset } from 'expo-image-picker';

export const picker = {
  allowsCamera: true,
  /** Asked for by the camera itself, up to Android 9. */
  allowsStorage: true,
  /** What the collector picks next. */
  next: [] as Partial<ImagePickerAsset>[],
  /** The next time that the library opens, it never answers. */
  endsApp: false,
  /** Android has made the activity anew. */
  isUnregistered: false,
  /** Picked while Android had ended the app. It is given out once. */
  pending: [] as Partial<ImagePickerAsset>[],
};

const resultOf = (assets: Partial<ImagePickerAsset>[]) =>
  assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };

export const requestCameraPermissionsAsync = async () => ({ granted: picker.allowsCamera });
export const getPendingResultAsync = async () =>
  picker.pending.length > 0 ? resultOf(picker.pending.splice(0)) : null;

function checkLauncher() {
  if (picker.isUnregistered) throw new Error('Attempting to launch an unregistered ActivityResultLauncher');
}

export async function launchImageLibraryAsync({ exif = false } = {}) {
  checkLauncher();
  if (picker.endsApp) await new Promise(() => (picker.endsApp = false));
  return resultOf(picker.next.splice(0).map((asset) => ({ ...asset, exif: exif ? asset.exif : null })));
}

export async function launchCameraAsync() {
  checkLauncher();
  if (!picker.allowsCamera || !picker.allowsStorage)
    throw Object.assign(new Error('User rejected permissions'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  return resultOf(picker.next.splice(0));
}
