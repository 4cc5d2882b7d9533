import { checksumOf } from '@/journal/add-photo';
import type { Bytes } from '@/platform/bytes';
import type { Append } from '@/platform/files/types';
import type { PhotoStore } from '@/platform/photos/store';
import { batchesOf, report, type Watch } from '../progress';
import { checkEntryCount } from './limits';
import { DATA_FILE, photoPath } from './names';
import { writeData, type Contents } from './write-data';
import { ZipWriter } from './zip';

const PHOTOS_PER_BATCH = 8;
const BLOCK_BYTES = 4 * 1024 * 1024;

/** Gathers a ZIP's many small pieces into large writes, one of which is under way while the next fills. */
function blockWriter(append: Append): WritableStream<Uint8Array> {
  let block = new Uint8Array(BLOCK_BYTES);
  let filled = 0;
  let writing = Promise.resolve(new ArrayBuffer(BLOCK_BYTES));
  async function flush() {
    const spare = await writing;
    writing = append(block.subarray(0, filled));
    // Its failure is met at the next flush.
    writing.catch(() => {});
    block = new Uint8Array(spare);
    filled = 0;
  }
  return new WritableStream({
    async write(piece) {
      for (let taken = 0; taken < piece.length;) {
        const part = piece.subarray(taken, taken + BLOCK_BYTES - filled);
        block.set(part, filled);
        filled += part.length;
        taken += part.length;
        if (filled === BLOCK_BYTES) await flush();
      }
    },
    async close() {
      await flush();
      await writing;
    },
  });
}

/** The library's own reader would copy the bytes once more. */
const inOnePiece = (bytes: Bytes) => ({
  size: bytes.length,
  readable: new ReadableStream<Bytes>({
    start(stream) {
      stream.enqueue(bytes);
      stream.close();
    },
  }),
});

/** Streams the ZIP, holding a few photos at a time. A photo whose file is gone is left out. */
export async function writeArchive(
  contents: Contents,
  store: PhotoStore,
  append: Append,
  watch: Watch,
): Promise<void> {
  checkEntryCount(contents.photos.length + 1);
  const zip = new ZipWriter(blockWriter(append), {
    lastModDate: new Date(contents.record.createdAt),
    extendedTimestamp: false,
  });
  // With its checksum given, an entry is a plain copy.
  const add = (name: string, bytes: Bytes, crc32: number | null) =>
    zip.add(name, inOnePiece(bytes), {
      passThrough: true,
      compressionMethod: 0,
      dataDescriptor: false,
      uncompressedSize: bytes.length,
      crc32: crc32 ?? checksumOf(bytes),
    });

  const batches = batchesOf(contents.photos, PHOTOS_PER_BATCH);
  function readBatch(index: number) {
    const reading = Promise.all(
      (batches[index] ?? []).map(async (photo) => ({ ...photo, bytes: await store.read(photo.id) })),
    );
    reading.catch(() => {});
    return reading;
  }

  let next = readBatch(0);
  await add(DATA_FILE, await writeData(contents), null);
  for (let index = 0; index < batches.length; index++) {
    report(watch, index / batches.length);
    const photos = await next;
    next = readBatch(index + 1);
    for (const { id, bytes, crc32 } of photos) if (bytes) await add(photoPath(id), bytes, crc32);
  }
  report(watch, 1);
  await zip.close();
}
