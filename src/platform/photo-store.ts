/** Where a journal's full-size JPEGs live. A photo never changes once it is written. */
export interface PhotoStore {
  /** Resolves once the whole file is stored. */
  write(id: string, jpeg: Uint8Array<ArrayBuffer>): Promise<void>;
  read(id: string): Promise<Uint8Array<ArrayBuffer> | null>;
  list(): Promise<string[]>;
  /** Takes the thumbnails too. Ids without a file are ignored. */
  remove(ids: readonly string[]): Promise<void>;
}
