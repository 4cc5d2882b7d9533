import { transfer } from 'comlink';
import DataLoader from 'dataloader';
import pLimit from 'p-limit';
import { logged } from '../log';
import { workerOnDemand } from '../workers.web';
import { keepAddresses } from './addresses.web';
import { toJpeg } from './convert';
import { embed } from './embed';
import type * as Library from './library';
import type { PhotoFiles } from './library-worker.web';
import { PHOTO_SIDES, PRINTED_SIDE } from './store';

const files = workerOnDemand<PhotoFiles>(
  () => new Worker(new URL('./library-worker.web', window.location.href)),
);
const queue = pLimit(2);

/** Photos that are asked for together are read in one transaction. */
const reader = new DataLoader(async (ids: readonly string[]) => (await files()).read(ids), {
  cache: false,
  batchScheduleFn: (run) => queueMicrotask(run),
});

async function makeThumbnail(id: string, signal?: AbortSignal): Promise<void> {
  const { blobOf, keepThumbnail } = await files();
  if (signal?.aborted || (await blobOf(id, 'thumbnail'))) return;
  const full = await blobOf(id, 'full');
  if (full) await keepThumbnail(id, (await toJpeg(full, PHOTO_SIDES.thumbnail)).bytes);
}

/** Asks for a thumbnail. Where there is none, it is made and asked for again. */
async function withThumbnail<Form>(id: string, ask: () => Promise<Form | null>, signal?: AbortSignal) {
  return (await ask()) ?? queue(makeThumbnail, id, signal).then(ask);
}

export const openPhotoLibrary: typeof Library.openPhotoLibrary = () => {
  const { peek, find } = keepAddresses(files);
  // It starts beside SQLite. A failure is told to whoever needs a photo.
  files().catch(logged('starting the photo worker'));

  return {
    peek,
    locate: (id, size, signal) =>
      size === 'full' ? find(id, size) : withThumbnail(id, () => find(id, size), signal),
    prefetchThumbnails: (ids) =>
      void Promise.all(ids.map((id) => find(id, 'thumbnail'))).catch(logged('finding covers')),
    read: (id) => reader.load(id),
    async embedThumbnail(id) {
      const { blobOf } = await files();
      const source = (await blobOf(id, 'thumbnail')) ?? (await blobOf(id, 'full'));
      return source ? embed((await toJpeg(source, PRINTED_SIDE)).bytes) : null;
    },
    list: async () => (await files()).list(),
    async write(jpegs) {
      const buffers = new Set([...jpegs.values()].map(({ buffer }) => buffer));
      await (await files()).write(transfer(new Map(jpegs), [...buffers]));
    },
    remove: async (ids) => (await files()).remove(ids),
  };
};
