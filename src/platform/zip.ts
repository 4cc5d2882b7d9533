// Backups and workbooks are ZIPs, and may be larger than memory.
// This build of the library inflates in plain JavaScript, since a phone has neither workers nor WebAssembly.
import { configure, Reader, ZipReader, type FileEntry } from '@zip.js/zip.js/lib/zip-core-native.js';
import type { Bytes } from './bytes';
import type { StoredFile } from './files/types';
import { yieldToUi } from './yield-to-ui';

export { Uint8ArrayWriter, type FileEntry } from '@zip.js/zip.js/lib/zip-core-native.js';

const CHUNK_BYTES = 512 * 1024;

configure({ useWebWorkers: false, chunkSize: CHUNK_BYTES, maxWorkers: 16 });

export type ZipFile = Omit<StoredFile, 'source'>;

/** Throws if a ZIP may not hold so many files. */
type CountCheck = (count: number) => void;

// Several times what a file takes in a ZIP's list.
const BYTES_TO_LIST_A_FILE = 400;
const FILES_PER_PAUSE = 500;
const LOCAL_HEADER_BYTES = 30;
const LISTED = { signature: 0x02014b50, bytes: 46, lengthsAt: [28, 30, 32] };

/** How many entries of a ZIP's list of files the bytes begin with. The count that a ZIP states may have wrapped. */
function countListed({ buffer, byteOffset, length }: Bytes): number {
  const view = new DataView(buffer, byteOffset, length);
  let count = 0;
  for (let at = 0; at + LISTED.bytes <= length && view.getUint32(at, true) === LISTED.signature; count++)
    at += LISTED.lengthsAt.reduce((sum, field) => sum + view.getUint16(at + field, true), LISTED.bytes);
  return count;
}

class FileReader extends Reader<ZipFile> {
  constructor(
    private readonly file: ZipFile,
    private readonly checkCount: CountCheck,
  ) {
    super(file);
    this.size = file.size;
  }

  /** The list of files is read in one piece. It is counted here, since each entry costs kilobytes once it is parsed. */
  override async readUint8Array(offset: number, length: number) {
    this.checkCount(length / BYTES_TO_LIST_A_FILE);
    const bytes = await this.file.read(offset, length);
    this.checkCount(countListed(bytes));
    // A phone reads at once, so it would inflate a whole entry without drawing.
    if (length >= CHUNK_BYTES) await yieldToUi();
    return bytes;
  }
}

/** Calls `take` with each file and its path, leaving out folders. */
export async function forEachZipped(
  file: ZipFile,
  checkCount: CountCheck,
  take: (path: string, entry: FileEntry) => void,
): Promise<void> {
  const zip = new ZipReader(new FileReader(file, checkCount));
  let count = 0;
  for await (const entry of zip.getEntriesGenerator({ filenameValidation: 'tolerant' })) {
    checkCount(++count);
    if (count % FILES_PER_PAUSE === 0) await yieldToUi();
    const path = entry.filename.replaceAll('\\', '/').replace(/^\.\//, '');
    if (!entry.directory && !path.endsWith('/')) take(path, entry);
  }
}

/** An entry's bytes are a plain stretch of the file, after its header, name and extra field. */
export async function startOfEntry(file: ZipFile, offset: number): Promise<number> {
  const header = await file.read(offset, LOCAL_HEADER_BYTES);
  const lengths = new DataView(header.buffer, header.byteOffset + 26, 4);
  return offset + LOCAL_HEADER_BYTES + lengths.getUint16(0, true) + lengths.getUint16(2, true);
}
