import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { Bytes } from '../bytes';
import type { Fill, Folder, OwnFolder, StorageUse, StoredFile } from './types';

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

export function directoryIn(parent: Directory, name: string): Directory {
  const folders = parent.list().filter((entry) => entry instanceof Directory);
  // The phone's own storage ignores case: beside "Backups" it would name a new folder "backups (1)".
  const existing =
    folders.find((folder) => folder.name === name) ??
    folders.find((folder) => folder.name.toLowerCase() === name);
  if (existing) return existing;
  const created = parent.createDirectory(name);
  if (created.name === name) return created;
  // Names come from addresses, and some providers' addresses are only numbers.
  created.delete();
  throw new Error('This storage does not show the names of its files');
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
    async write(name, content) {
      const isText = typeof content === 'string';
      // Photos come by the thousand, each after a listing that is not repeated for it.
      const earlier = isText || listed.has(name) ? find(name) : undefined;
      earlier?.delete();
      const file = directory.createFile(name, isText ? 'application/json' : 'image/jpeg');
      listed.set(name, file);
      file.write(content);
    },
    remove: async (name) => find(name)?.delete(),
    subfolder: async (name) => folderAt(directoryIn(directory, name)),
  };
}

export async function fillFile(file: File, fill: Fill): Promise<void> {
  const handle = file.open();
  await fill(async (pieces) => pieces.forEach((piece) => handle.writeBytes(piece))).finally(() =>
    handle.close(),
  );
}

export async function openOwnFolder(name: string): Promise<OwnFolder> {
  const directory = new Directory(Paths.document, name);
  directory.create({ idempotent: true });
  return {
    ...folderAt(directory),
    async create(fileName, fill) {
      const file = new File(directory, fileName);
      file.create({ overwrite: true });
      await fillFile(file, fill);
    },
  };
}

export async function measureStorage(): Promise<StorageUse> {
  return { used: Paths.document.size ?? 0, free: Paths.availableDiskSpace, isLasting: true };
}

/** Asks a browser never to clear the app's storage. */
export async function askToKeepStorage(): Promise<void> {}
