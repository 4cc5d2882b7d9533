// A ZIP's checksum is a CRC-32, which a phone can work out only slowly, in JavaScript. SHA-1 it has natively.
import { toBase64 } from '@exodus/bytes/base64.js';
import { buf } from 'crc-32';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import type { Photo } from '@/domain/types';
import type { Bytes } from '@/platform/bytes';
import { yieldIfDue } from './progress';

const BYTES_PER_PAUSE = 512 * 1024;

export const checksumOf = (bytes: Uint8Array): number => buf(bytes) >>> 0;

export const sha1Of = async (bytes: Bytes): Promise<string> =>
  toBase64(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA1, bytes)));

/** Where its SHA-1 shows that a file is the very one that `photo` describes, its CRC-32 is known. */
export async function hasChecksum(bytes: Bytes, crc32: number, photo?: Photo): Promise<boolean> {
  if (photo?.sha1 && photo.crc32 === crc32 && photo.sha1 === (await sha1Of(bytes))) return true;
  let found = 0;
  for (let at = 0; at < bytes.length; at += BYTES_PER_PAUSE) {
    await yieldIfDue();
    found = buf(bytes.subarray(at, at + BYTES_PER_PAUSE), found);
  }
  return found >>> 0 === crc32;
}
