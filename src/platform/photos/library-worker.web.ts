// A worker, because making a blob or its address holds up the thread that does it.
import { transfer } from 'comlink';
import { openDB } from 'idb';
import type { Bytes } from '../bytes';
import { offer } from '../workers.web';
import type { PhotoKey } from './addresses.web';
import type { PhotoSize } from './store';

const SIZES: PhotoSize[] = ['full', 'thumbnail'];

const opening = openDB<Record<PhotoSize, { key: string; value: Blob }>>('photos', 1, {
  upgrade: (database) => SIZES.forEach((size) => database.createObjectStore(size)),
});

/** Thumbnails that a full disk had no room for. They are still shown, and made again at the next launch. */
const unstored = new Map<string, Blob>();

const asBlob = (bytes: Bytes) => new Blob([bytes], { type: 'image/jpeg' });
const blobOf = async (id: string, size: PhotoSize) =>
  (size === 'thumbnail' && unstored.get(id)) || (await opening).get(size, id);

const files = {
  blobOf,
  async read(ids: readonly string[]) {
    const { store } = (await opening).transaction('full');
    const buffers = await Promise.all(ids.map(async (id) => (await store.get(id))?.arrayBuffer()));
    const jpegs = buffers.map((buffer) => (buffer ? new Uint8Array(buffer) : null));
    return transfer(
      jpegs,
      buffers.filter((buffer) => buffer !== undefined),
    );
  },
  async makeAddresses(keys: readonly PhotoKey[]) {
    const blobs = await Promise.all(keys.map((key) => blobOf(...key)));
    return blobs.map((blob) => (blob ? URL.createObjectURL(blob) : null));
  },
  dropAddresses: (addresses: string[]) => addresses.forEach((address) => URL.revokeObjectURL(address)),
  list: async () => (await opening).getAllKeys('full'),
  async write(jpegs: ReadonlyMap<string, Bytes>) {
    const { store, done } = (await opening).transaction('full', 'readwrite', { durability: 'strict' });
    await Promise.all([done, ...[...jpegs].map(([id, bytes]) => store.put(asBlob(bytes), id))]);
  },
  async keepThumbnail(id: string, bytes: Bytes) {
    const thumbnail = asBlob(bytes);
    // No loss: the thumbnail is shown from memory instead.
    await (await opening).put('thumbnail', thumbnail, id).catch(() => unstored.set(id, thumbnail));
  },
  async remove(ids: readonly string[]) {
    const transaction = (await opening).transaction(SIZES, 'readwrite');
    await Promise.all([
      transaction.done,
      ...SIZES.flatMap((size) => ids.map((id) => transaction.objectStore(size).delete(id))),
    ]);
  },
};

export type PhotoFiles = typeof files;

offer(files);
