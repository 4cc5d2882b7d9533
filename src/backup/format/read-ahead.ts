import type { Bytes } from '@/platform/bytes';
import type { StoredFile } from '@/platform/files/types';

const WINDOW_BYTES = 2 * 1024 * 1024;
const MAX_WINDOWS = 4;

/** Serves small reads from a few large ones, since each read of a file is a trip to another process. */
export function withReadAhead(file: StoredFile): StoredFile {
  const windows = new Map<number, Promise<Bytes>>();
  return {
    ...file,
    async read(offset, length) {
      const within = offset % WINDOW_BYTES;
      const start = offset - within;
      if (within < 0 || length < 0 || within + length > WINDOW_BYTES) return file.read(offset, length);
      if (!windows.has(start)) windows.set(start, file.read(start, WINDOW_BYTES));
      const reading = windows.get(start)!;
      if (windows.size > MAX_WINDOWS) windows.delete(windows.keys().next().value!);
      return (await reading).subarray(within, within + length);
    },
  };
}
