import { transfer } from 'comlink';
import { workerOnDemand } from '../workers.web';
import type * as Folders from './folder';
import type { FolderWorker } from './folder-worker.web';
import type { Fill, Folder, StoredFile } from './types';

const worker = workerOnDemand<FolderWorker>(
  () => new Worker(new URL('./folder-worker.web', window.location.href)),
);

export const storedBlob = (file: File): StoredFile => ({
  name: file.name,
  size: file.size,
  source: file,
  read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
});

export function folderOf(
  directory: FileSystemDirectoryHandle,
  write = async (name: string, content: Blob): Promise<void> => {
    const file = await (await directory.getFileHandle(name, { create: true })).createWritable();
    await file.write(content);
    await file.close();
  },
): Folder {
  const open = async (name: string) => storedBlob(await (await directory.getFileHandle(name)).getFile());
  return {
    list: async () => (await worker()).list(directory),
    open,
    sizeOf: async (name) => (await open(name)).size,
    put: (file) => write(file.name, file.source as Blob),
    write: (name, content) => write(name, new Blob([content])),
    remove: (name) =>
      directory.removeEntry(name).catch((error: DOMException) => {
        if (error.name !== 'NotFoundError') throw error;
      }),
    subfolder: async (name) => folderOf(await directory.getDirectoryHandle(name, { create: true })),
  };
}

export const openOwnFolder: typeof Folders.openOwnFolder = async (folder) => {
  const directory = await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle(folder, { create: true });

  async function create(name: string, fill: Fill) {
    const { append, close } = await (await worker()).create(folder, name);
    await fill((pieces) => {
      const buffers = pieces.map(({ buffer }) => buffer);
      return append(transfer(pieces, buffers));
    }).finally(() => close());
  }

  const write = (name: string, content: Blob) =>
    create(name, (append) =>
      content.stream().pipeTo(new WritableStream({ write: (piece) => append([piece]) })),
    );
  // It holds few files, and not every browser can hand a folder to a worker.
  const list = () => Array.fromAsync(directory.keys());
  return { ...folderOf(directory, write), list, create };
};

export const measureStorage: typeof Folders.measureStorage = async () => {
  const { usage = 0, quota = 0 } = await navigator.storage.estimate();
  // Chromium reports a quota that is a fixed amount above the usage, so this is a lower bound.
  return { used: usage, free: quota - usage, isLasting: await navigator.storage.persisted() };
};

export const askToKeepStorage: typeof Folders.askToKeepStorage = async () =>
  void (await navigator.storage.persist());
