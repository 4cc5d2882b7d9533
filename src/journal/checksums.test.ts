import { checksumOf, hasChecksum, sha1Of } from './checksums';

const [jpeg, damaged] = [new Uint8Array([1, 2, 3]), new Uint8Array([1, 2, 4])];
const rowOf = async (crc32: number) => ({ id: 'a', width: 1, height: 1, crc32, sha1: await sha1Of(jpeg) });

it('takes a photo that its SHA-1 proves whole without working out its CRC-32', async () => {
  expect(await hasChecksum(jpeg, 7, await rowOf(7))).toBe(true);
  expect(await hasChecksum(jpeg, 8, await rowOf(7))).toBe(false);
});

it('refuses a damaged photo, and takes one that was replaced in the ZIP', async () => {
  const row = await rowOf(checksumOf(jpeg));
  expect(await hasChecksum(damaged, row.crc32, row)).toBe(false);
  expect(await hasChecksum(damaged, checksumOf(damaged), row)).toBe(true);
});
