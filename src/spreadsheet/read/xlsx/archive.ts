// A workbook is a ZIP. Its parts are read one at a time, so that its pictures are never in memory together.
import { Inflate, strFromU8 } from 'fflate';
import type { Bytes } from '@/platform/bytes';
import type { StoredFile } from '@/platform/files/types';
import { MB, notASpreadsheet, tooLargeUnpacked } from '../limits';

export type PackedFile = Omit<StoredFile, 'source'>;

export interface Part {
  path: string;
  size: number;
  packedSize: number;
  checksum: number;
  /** Unpacks it piece by piece, and waits for `take` after each. */
  stream(take: (piece: Uint8Array) => void | Promise<void>): Promise<void>;
}

const END_SIGNATURE = 0x06054b50;
const END_ROOM = 22 + 0xffff;
const MAX_PARTS = 50_000;
const IN_ZIP64_FIELD = 0xffffffff;
const READ_BYTES = MB;
// At worst this unpacks to a thousand times as much.
const INFLATE_BYTES = 16 * 1024;

const viewOf = ({ buffer, byteOffset, byteLength }: Uint8Array) =>
  new DataView(buffer, byteOffset, byteLength);

async function readDirectory(file: PackedFile): Promise<Bytes> {
  const room = Math.min(file.size, END_ROOM);
  const tail = viewOf(await file.read(file.size - room, room));
  let at = room - 22;
  while (tail.getUint32(at, true) !== END_SIGNATURE) at -= 1;
  const [count, size] = [tail.getUint16(at + 10, true), tail.getUint32(at + 12, true)];
  if (count > MAX_PARTS || size > MAX_PARTS * 100) throw notASpreadsheet(file.name);
  return file.read(tail.getUint32(at + 16, true), size);
}

type Placing = [size: number, packedSize: number, offset: number];

/** Some programs put even small figures in the ZIP64 field. */
function withZip64(placing: Placing, extra: DataView): Placing {
  let at = 0;
  if (placing.includes(IN_ZIP64_FIELD))
    while (extra.getUint16(at, true) !== 1) at += 4 + extra.getUint16(at + 2, true);
  at -= 4;
  return placing.map((value) =>
    value === IN_ZIP64_FIELD ? extra.getUint32((at += 8), true) : value,
  ) as Placing;
}

function streamOf(
  file: PackedFile,
  isDeflated: boolean,
  [size, packedSize, offset]: Placing,
): Part['stream'] {
  return async (take) => {
    const header = viewOf(await file.read(offset, 30));
    const start = offset + 30 + header.getUint16(26, true) + header.getUint16(28, true);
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
export async function listParts(file: PackedFile): Promise<Map<string, Part>> {
  const directory = await readDirectory(file);
  const view = viewOf(directory);
  const parts = new Map<string, Part>();
  for (let at = 0; at < directory.length;) {
    const short = (field: number) => view.getUint16(at + field, true);
    const long = (field: number) => view.getUint32(at + field, true);
    const nameEnd = at + 46 + short(28);
    const path = strFromU8(directory.subarray(at + 46, nameEnd))
      .replaceAll('\\', '/')
      .toLowerCase();
    const extra = viewOf(directory.subarray(nameEnd, nameEnd + short(30)));
    const placing = withZip64([long(24), long(20), long(42)], extra);
    const [size, packedSize] = placing;
    parts.set(path, {
      path,
      size,
      packedSize,
      checksum: long(16),
      stream: streamOf(file, short(10) !== 0, placing),
    });
    at = nameEnd + short(30) + short(32);
  }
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
