import type { Bytes } from '@/platform/bytes';
import type { StoredFile } from '@/platform/files/types';

const MAX_BYTES = 8 * 1024 * 1024;

/** Serves the reads from `start` to `end` from a single one, since each read of a file is a trip to another process. */
export function withReadAhead(file: StoredFile, start: number, end: number): StoredFile {
  const size = Math.min(end - start, MAX_BYTES);
  let reading: Promise<Bytes> | undefined;
  return {
    ...file,
    async read(offset, length) {
      const within = offset - start;
      if (within < 0 || length < 0 || within + length > size) return file.read(offset, length);
      return (await (reading ??= file.read(start, size))).subarray(within, within + length);
    },
  };
}
