// Text that is deflated in pieces, so that a piece that has not changed is not deflated again.
import { Deflate } from 'fflate';
import { checksumOf } from '@/journal/checksums';
import type { Bytes } from '@/platform/bytes';

export interface Deflated {
  chunks: Bytes[];
  /** Of the text itself. */
  size: number;
  crc32: number;
}

/** Ends on a whole byte and refers to nothing before it, so that any piece can follow any other. */
export function deflated(text: string): Deflated {
  const bytes = new TextEncoder().encode(text);
  const chunks: Bytes[] = [];
  const stream = new Deflate({ level: 1 }, (chunk) => chunks.push(chunk.slice()));
  stream.push(bytes);
  stream.flush(true);
  return { chunks, size: bytes.length, crc32: checksumOf(bytes) };
}

const EMPTY_LAST_BLOCK = [3, 0];
// A checksum is a polynomial, with its lowest power in the highest bit.
const CRC32 = { polynomial: 0xedb88320, oneByte: 1 << 23 };

function multiply(a: number, b: number): number {
  let product = 0;
  for (; a !== 0; a <<= 1, b = (b >>> 1) ^ (b & 1 ? CRC32.polynomial : 0)) if (a < 0) product ^= b;
  return product;
}

/** The checksum of what stands before a piece, and the piece, from theirs alone. */
function checksumWith(before: number, { size, crc32 }: Deflated): number {
  for (let shift = CRC32.oneByte; size > 0; size >>>= 1, shift = multiply(shift, shift))
    if (size & 1) before = multiply(shift, before);
  return (before ^ crc32) >>> 0;
}

/** One deflate stream. */
export function joinDeflated(pieces: readonly Deflated[]): { bytes: Bytes; size: number; crc32: number } {
  const chunks = [...pieces.flatMap((piece) => piece.chunks), Uint8Array.from(EMPTY_LAST_BLOCK)];
  const bytes = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  chunks.reduce((offset, chunk) => (bytes.set(chunk, offset), offset + chunk.length), 0);
  return {
    bytes,
    size: pieces.reduce((sum, { size }) => sum + size, 0),
    crc32: pieces.reduce(checksumWith, 0),
  };
}
