import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { Folder, OwnFolder, StorageUse, StoredFile } from './types';

export function storedFile(file: File, name: string = file.name): StoredFile {
  const { size } = file;
  return {
    name,
    size,
    source: file.uri,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(Math.min(length, size - offset));
      } finally {
        handle.close();
      }
    },
  };
}

/** Also for a folder that the collector picked on Android, whose files have no path and are found by listing it. */
export function folderAt(directory: Directory): Folder {
  const find = (name: string) =>
    directory.list().find((entry): entry is File => entry instanceof File && entry.name === name);
  return {
    list: async () => directory.list().map((entry) => entry.name),
    async open(name) {
      const file = find(name);
      if (!file) throw new Error(`${name} is not in the folder`);
      return storedFile(file);
    },
    sizeOf: async (name) => find(name)?.size ?? 0,
    put: (file) => new File(file.source as string).copy(directory, { overwrite: true }),
    async writeText(name, text) {
      find(name)?.delete();
      directory.createFile(name, 'application/json').write(text);
    },
    remove: async (name) => find(name)?.delete(),
  };
}

export async function openOwnFolder(name: string): Promise<OwnFolder> {
  const directory = new Directory(Paths.document, name);
  directory.create({ idempotent: true });
  return {
    ...folderAt(directory),
    async create(fileName, fill) {
      const file = new File(directory, fileName);
      file.create({ overwrite: true });
      const handle = file.open();
      await fill(async (bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
    },
  };
}

export async function measureStorage(): Promise<StorageUse> {
  return { used: Paths.document.size ?? 0, free: Paths.availableDiskSpace, isLasting: true };
}

/** Asks a browser never to clear the app's storage. */
export async function askToKeepStorage(): Promise<void> {}
