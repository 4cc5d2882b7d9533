// A workbook is a ZIP. Its parts are read one at a time, so that its pictures are never in memory together.
import { Inflate } from 'fflate';
import type { Bytes } from '@/platform/bytes';
import { forEachZipped, startOfEntry, type FileEntry, type ZipFile } from '@/platform/zip';
import { MB, notASpreadsheet, tooLargeUnpacked } from '../limits';

export interface Part {
  path: string;
  size: number;
  packedSize: number;
  checksum: number;
  /** Unpacks it piece by piece, and waits for `take` after each. */
  stream(take: (piece: Uint8Array) => void | Promise<void>): Promise<void>;
}

const MAX_PARTS = 50_000;
const READ_BYTES = MB;
// At worst this unpacks to a thousand times as much.
const INFLATE_BYTES = 16 * 1024;

/** By fflate, in slices: zip.js would unpack a megabyte at a time, which may turn out to be a thousand. */
function streamOf(file: ZipFile, entry: FileEntry): Part['stream'] {
  const { offset, uncompressedSize: size, compressedSize: packedSize } = entry;
  const isDeflated = entry.compressionMethod !== 0;
  return async (take) => {
    const start = await startOfEntry(file, offset);
    const pieces: Uint8Array[] = [];
    const inflate = new Inflate((piece) => pieces.push(piece));
    let unpacked = 0;
    for (let read = 0; read < packedSize; read += READ_BYTES) {
      const packed = await file.read(start + read, Math.min(READ_BYTES, packedSize - read));
      for (let at = 0; at < packed.length; at += INFLATE_BYTES) {
        const slice = packed.subarray(at, at + INFLATE_BYTES);
        if (isDeflated) inflate.push(slice, read + at + slice.length === packedSize);
        else pieces.push(slice);
        for (const piece of pieces.splice(0)) {
          // The limits were checked against the size that the directory states.
          if ((unpacked += piece.length) > size) throw tooLargeUnpacked(file.name);
          await take(piece);
        }
      }
    }
    if (unpacked < size) throw notASpreadsheet(file.name);
  };
}

/** By their paths, in lower case. */
export async function listParts(file: ZipFile): Promise<Map<string, Part>> {
  const parts = new Map<string, Part>();
  function checkCount(count: number) {
    if (count > MAX_PARTS) throw notASpreadsheet(file.name);
  }
  await forEachZipped(file, checkCount, (written, entry) => {
    const path = written.toLowerCase();
    const { uncompressedSize: size, compressedSize: packedSize, crc32 } = entry;
    parts.set(path, { path, size, packedSize, checksum: crc32!, stream: streamOf(file, entry) });
  });
  return parts;
}

export async function bytesOf({ size, stream }: Part): Promise<Bytes> {
  const bytes = new Uint8Array(size);
  let at = 0;
  await stream((piece) => {
    bytes.set(piece, at);
    at += piece.length;
  });
  return bytes;
}
