import type { Bytes } from '../bytes';

/** A file that is read in parts, so that its size does not matter. */
export interface StoredFile {
  name: string;
  size: number;
  read(offset: number, length: number): Promise<Bytes>;
  /** For the platform's own copying and sharing: an address on a phone, the file itself in a browser. */
  source: string | Blob;
}

export interface NewFile {
  name: string;
  type: string;
  content: string | Bytes;
}

export interface Folder {
  /** It is known to lie in the phone's own storage. */
  isOnDevice?: boolean;
  list(): Promise<string[]>;
  /** May have to wait for a download, which `signal` cancels. */
  open(name: string, signal?: AbortSignal): Promise<StoredFile>;
  sizeOf(name: string): Promise<number>;
  /** Copies a file in under its own name, replacing any that is there. A failure may leave a part of it. */
  put(file: StoredFile): Promise<void>;
  /** For a small file: a JSON as text, or a JPEG. A failure may leave a part of it. */
  write(name: string, content: string | Bytes): Promise<void>;
  /** A file that is not there is ignored. */
  remove(name: string): Promise<void>;
  /** Creates it if it is not there. */
  subfolder(name: string): Promise<Folder>;
}

/** Appends to a file. It may take the pieces over, so they are not used again. */
export type Append = (pieces: Bytes[]) => Promise<void>;

export type Fill = (append: Append) => Promise<void>;

/** A folder in the app's own storage, where a file can be built piece by piece. */
export interface OwnFolder extends Folder {
  create(name: string, fill: Fill): Promise<void>;
}

/** In bytes. */
export interface StorageUse {
  used: number;
  free: number;
  /** False where a browser may clear it when the disk runs low. */
  isLasting: boolean;
}

export const readText = async (file: StoredFile): Promise<string> =>
  new TextDecoder().decode(await file.read(0, file.size));
