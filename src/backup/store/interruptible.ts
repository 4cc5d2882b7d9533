import { Cancelled } from '@/journal/progress';
import type { BackupPlace } from '@/platform/backup-place/types';
import type { Folder } from '@/platform/files/types';

const MAX_WAIT_MS = { small: 2 * 60_000, archive: 60 * 60_000 };

/** A place that cannot hang: each call ends when the current signal is aborted, or after too long a wait. */
export function interruptible(place: BackupPlace, currentSignal: () => AbortSignal): BackupPlace {
  function guard<Result>(call: (signal: AbortSignal) => Promise<Result>, name = ''): Promise<Result> {
    const signal = currentSignal();
    if (signal.aborted) return Promise.reject(new Cancelled());
    let stopWaiting = () => {};
    const interruption = new Promise<never>((_, reject) => {
      const cancel = () => reject(new Cancelled());
      const waitMs = MAX_WAIT_MS[name.endsWith('.zip') ? 'archive' : 'small'];
      const timer = setTimeout(() => reject(new Error('The folder does not answer')), waitMs);
      signal.addEventListener('abort', cancel);
      stopWaiting = () => (clearTimeout(timer), signal.removeEventListener('abort', cancel));
    });
    return Promise.race([call(signal), interruption]).finally(stopWaiting);
  }

  const guarded = (folder: Folder): Folder => ({
    isOnDevice: folder.isOnDevice,
    list: () => guard(() => folder.list()),
    async open(name) {
      const file = await guard((signal) => folder.open(name, signal), name);
      return { ...file, read: (offset, length) => guard(() => file.read(offset, length)) };
    },
    sizeOf: (name) => guard(() => folder.sizeOf(name)),
    put: (file) => guard(() => folder.put(file), file.name),
    write: (name, content) => guard(() => folder.write(name, content)),
    remove: (name) => guard(() => folder.remove(name)),
    subfolder: (name) => guard(() => folder.subfolder(name)).then(guarded),
  });

  return {
    ...place,
    connect: () => guard(() => place.connect()).then((folder) => folder && guarded(folder)),
  };
}
