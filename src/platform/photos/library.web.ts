import { openDB } from 'idb';
import pLimit from 'p-limit';
import type { Bytes } from '../bytes';
import { toJpeg } from './convert';
import type * as Library from './library';
import { PHOTO_SIDES, type PhotoSize } from './store';

const SIZES: PhotoSize[] = ['full', 'thumbnail'];
const MOST_ADDRESSES = 600;

const asBlob = (bytes: Bytes) => new Blob([bytes], { type: 'image/jpeg' });
const asBytes = async (blob: Blob | undefined) => (blob ? new Uint8Array(await blob.arrayBuffer()) : null);

export const openPhotoLibrary: typeof Library.openPhotoLibrary = () => {
  const opening = openDB<Record<PhotoSize, { key: string; value: Blob }>>('photos', 1, {
    upgrade: (database) => SIZES.forEach((size) => database.createObjectStore(size)),
  });
  const addresses = new Map<string, string>();
  const inTurn = pLimit(2);

  async function blobOf(id: string, size: PhotoSize, signal?: AbortSignal): Promise<Blob | undefined> {
    const database = await opening;
    const stored = await database.get(size, id);
    if (stored || size === 'full') return stored;
    return inTurn(async () => {
      if (signal?.aborted) return undefined;
      const [madeMeanwhile, full] = await Promise.all([database.get(size, id), database.get('full', id)]);
      if (madeMeanwhile || !full) return madeMeanwhile;
      const thumbnail = asBlob((await toJpeg(full, PHOTO_SIDES.thumbnail)).bytes);
      // On a full disk it is still shown, and made again next time.
      database.put('thumbnail', thumbnail, id).catch(() => {});
      return thumbnail;
    });
  }

  function addressOf(key: string, blob: Blob): string {
    if (!addresses.has(key)) addresses.set(key, URL.createObjectURL(blob));
    for (const [oldest, address] of addresses) {
      if (addresses.size <= MOST_ADDRESSES) break;
      addresses.delete(oldest);
      URL.revokeObjectURL(address);
    }
    return addresses.get(key)!;
  }

  return {
    peek: (id, size) => addresses.get(`${size} ${id}`),
    async locate(id, size, signal) {
      const blob = await blobOf(id, size, signal);
      return blob ? addressOf(`${size} ${id}`, blob) : null;
    },
    read: async (id) => asBytes(await blobOf(id, 'full')),
    readThumbnail: async (id) => asBytes(await blobOf(id, 'thumbnail')),
    list: async () => (await opening).getAllKeys('full'),
    async write(jpegs) {
      const { store, done } = (await opening).transaction('full', 'readwrite', { durability: 'strict' });
      await Promise.all([done, ...[...jpegs].map(([id, bytes]) => store.put(asBlob(bytes), id))]);
    },
    async remove(ids) {
      const transaction = (await opening).transaction(SIZES, 'readwrite');
      await Promise.all([
        transaction.done,
        ...SIZES.flatMap((size) => ids.map((id) => transaction.objectStore(size).delete(id))),
      ]);
    },
  };
};
