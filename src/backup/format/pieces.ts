// Text that is encoded in pieces, so that the screen can draw between them, and an unchanged one is not deflated again.
import { Deflate } from 'fflate';
import { checksumOf } from '@/journal/checksums';
import type { Bytes } from '@/platform/bytes';

export interface Piece {
  chunks: Bytes[];
  /** Of the text itself. */
  size: number;
  crc32: number;
}

export function plain(text: string): Piece {
  const bytes = new TextEncoder().encode(text);
  return { chunks: [bytes], size: bytes.length, crc32: checksumOf(bytes) };
}

/** Ends on a whole byte and refers to nothing before it, so that any piece can follow any other. */
export function deflated(text: string): Piece {
  const piece = plain(text);
  const chunks: Bytes[] = [];
  const stream = new Deflate({ level: 1 }, (chunk) => chunks.push(chunk.slice()));
  stream.push(piece.chunks[0]!);
  stream.flush(true);
  return { ...piece, chunks };
}

/** The empty block that ends a deflate stream. */
export const LAST_DEFLATED: Piece = { chunks: [Uint8Array.of(3, 0)], size: 0, crc32: 0 };

// A checksum is a polynomial, with its lowest power in the highest bit.
const CRC32 = { polynomial: 0xedb88320, oneByte: 1 << 23 };

function multiply(a: number, b: number): number {
  let product = 0;
  for (; a !== 0; a <<= 1, b = (b >>> 1) ^ (b & 1 ? CRC32.polynomial : 0)) if (a < 0) product ^= b;
  return product;
}

/** The checksum of what stands before a piece, and the piece, from theirs alone. */
function checksumWith(before: number, { size, crc32 }: Piece): number {
  for (let shift = CRC32.oneByte; size > 0; size >>>= 1, shift = multiply(shift, shift))
    if (size & 1) before = multiply(shift, before);
  return (before ^ crc32) >>> 0;
}

export interface Joined extends Omit<Piece, 'chunks'> {
  bytes: Bytes;
}

export function joined(pieces: readonly Piece[]): Joined {
  const chunks = pieces.flatMap((piece) => piece.chunks);
  const bytes = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  chunks.reduce((offset, chunk) => (bytes.set(chunk, offset), offset + chunk.length), 0);
  return {
    bytes,
    size: pieces.reduce((sum, { size }) => sum + size, 0),
    crc32: pieces.reduce(checksumWith, 0),
  };
}
