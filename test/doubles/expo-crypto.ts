import { createHash } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA1: 'SHA-1' } as const;

export const digest = async (algorithm: string, data: Uint8Array): Promise<ArrayBuffer> =>
  new Uint8Array(createHash(algorithm).update(data).digest()).buffer;
