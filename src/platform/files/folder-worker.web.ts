import { proxy } from 'comlink';
import type { Bytes } from '../bytes';
import { offer } from '../workers.web';

interface SyncFile {
  write(bytes: Bytes): number;
  truncate(size: number): void;
  flush(): void;
  close(): void;
}

// The disk then works while the next pieces are read, instead of all at the end.
const BYTES_PER_FLUSH = 16 * 1024 * 1024;

const folders = {
  /** Chromium opens a handle for each name, and collecting those holds up the thread that listed them. */
  list: (directory: FileSystemDirectoryHandle) => Array.fromAsync(directory.keys()),
  /** Only in a worker can every browser write a file in place. */
  async create(folder: string, name: string) {
    const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder);
    const handle = await directory.getFileHandle(name, { create: true });
    const file = await (
      handle as unknown as { createSyncAccessHandle(): Promise<SyncFile> }
    ).createSyncAccessHandle();
    file.truncate(0);
    let unflushed = 0;
    return proxy({
      append(pieces: Bytes[]) {
        for (const piece of pieces) {
          if (file.write(piece) !== piece.length) throw new Error('The disk is full');
          unflushed += piece.length;
        }
        if (unflushed < BYTES_PER_FLUSH) return;
        file.flush();
        unflushed = 0;
      },
      close() {
        try {
          file.flush();
        } finally {
          file.close();
        }
      },
    });
  },
};

export type FolderWorker = typeof folders;

offer(folders);
