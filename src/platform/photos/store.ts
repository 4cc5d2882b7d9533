import type { Bytes } from '../bytes';

/** Where a journal's full-size JPEGs live. A photo never changes once it is written. */
export interface PhotoStore {
  /** Each file is stored whole or not at all. It may take the bytes' buffers over, so they are not used again. */
  write(jpegs: ReadonlyMap<string, Bytes>): Promise<void>;
  read(id: string): Promise<Bytes | null>;
  list(): Promise<string[]>;
  /** Takes the thumbnails too. Ids without a file are ignored. */
  remove(ids: readonly string[]): Promise<void>;
  /** Where finding a thumbnail takes time: finds these ahead of their tiles. */
  prefetchThumbnails?(ids: readonly string[]): void;
}

export type PhotoSize = 'thumbnail' | 'full';

/** The longest side, in pixels. */
export const PHOTO_SIDES: Record<PhotoSize, number> = { thumbnail: 560, full: 2048 };

/** Sharp at the size of a stamp. A page may hold thousands of them. */
export const PRINTED_SIDE = 320;

/** What screens need besides. A thumbnail is made when it is first asked for, so no backup holds one. */
export interface PhotoLibrary extends PhotoStore {
  /** An address that an image can show at once, if one is at hand. */
  peek(id: string, size: PhotoSize): string | undefined;
  /** Null if the photo has no file. Once `signal` is aborted, a thumbnail that is still to be made is not. */
  locate(id: string, size: PhotoSize, signal?: AbortSignal): Promise<string | null>;
  /** As an address that holds the picture itself, for a page that leaves the app. */
  embedThumbnail(id: string): Promise<string | null>;
}

export interface Jpeg {
  bytes: Bytes;
  width: number;
  height: number;
}

/** A file's address on a phone, the file itself in a browser. */
export type PictureSource = string | Blob;

export interface PickedPicture {
  name: string;
  size: number;
  source: PictureSource;
  /** See `timeTaken`. */
  takenAt?: string;
}

export function sizeWithin(
  side: number,
  { width, height }: { width: number; height: number },
): { width: number; height: number } {
  const scale = Math.min(1, side / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export const JPEG_QUALITY = 0.85;
