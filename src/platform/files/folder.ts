import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { Bytes } from '../bytes';
import type { Folder, OwnFolder, StorageUse, StoredFile } from './types';

function readPart(file: File, offset: number, length: number): Bytes {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export function storedFile(file: File, name: string = file.name): StoredFile {
  const { size } = file;
  return {
    name,
    size,
    source: file.uri,
    async read(offset, length) {
      // A damaged ZIP can point anywhere, and iOS ends the app at a negative number.
      if (offset < 0 || offset >= size || length <= 0) return new Uint8Array(0);
      const read = async () => readPart(file, offset, Math.min(length, size - offset));
      // In a picked folder a handle does not hold on to its descriptor, so Android's garbage collector may close it.
      return read().catch(read);
    },
  };
}

/** Also for a folder that the collector picked on Android, whose files have no path and are found by listing it. */
export function folderAt(directory: Directory): Folder {
  // A listing there asks the provider about every file, on the JavaScript thread, so the last one is kept.
  let listed = new Map<string, File>();
  function listFiles() {
    const files = directory.list().filter((entry) => entry instanceof File);
    return (listed = new Map(files.map((file) => [file.name, file])));
  }
  const find = (name: string) => (listed.get(name)?.exists ? listed : listFiles()).get(name);
  return {
    list: async () => [...listFiles().keys()],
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
      await fill(async (pieces) => pieces.forEach((piece) => handle.writeBytes(piece))).finally(() =>
        handle.close(),
      );
    },
  };
}

export async function measureStorage(): Promise<StorageUse> {
  return { used: Paths.document.size ?? 0, free: Paths.availableDiskSpace, isLasting: true };
}

/** Asks a browser never to clear the app's storage. */
export async function askToKeepStorage(): Promise<void> {}
