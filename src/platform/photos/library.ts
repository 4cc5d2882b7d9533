import { Directory, File, Paths } from 'expo-file-system';
import pLimit from 'p-limit';
import type { Bytes } from '../bytes';
import { toJpeg } from './convert';
import { embed } from './embed';
import { PHOTO_SIDES, PRINTED_SIDE, type PhotoLibrary, type PhotoSize } from './store';

/** Paths are worked out at each start, since iOS moves the app's folder with every update. */
export function openPhotoLibrary(): PhotoLibrary {
  const folders = {
    full: new Directory(Paths.document, 'photos'),
    thumbnail: new Directory(Paths.cache, 'thumbnails'),
  };
  const fileOf = (id: string, size: PhotoSize) => new File(folders[size], `${id}.jpg`);
  const queue = pLimit(1);

  async function store(id: string, size: PhotoSize, bytes: Bytes) {
    folders[size].create({ intermediates: true, idempotent: true });
    // A write can be cut short, a move cannot.
    const partial = new File(Paths.cache, `${id}.${size}.partial`);
    partial.write(bytes);
    await partial.move(fileOf(id, size), { overwrite: true });
  }

  function peek(id: string, size: PhotoSize) {
    const file = fileOf(id, size);
    return file.exists ? file.uri : undefined;
  }

  async function locate(id: string, size: PhotoSize, signal?: AbortSignal) {
    const full = peek(id, 'full');
    if (!full || size === 'full') return full ?? null;
    return queue(async () => {
      if (!peek(id, size) && !signal?.aborted)
        await store(id, size, (await toJpeg(full, PHOTO_SIDES[size])).bytes);
      return peek(id, size) ?? null;
    });
  }

  const bytesAt = async (uri: string | null | undefined) => (uri ? new File(uri).bytes() : null);

  return {
    peek,
    locate,
    read: (id) => bytesAt(peek(id, 'full')),
    async embedThumbnail(id) {
      const source = peek(id, 'thumbnail') ?? peek(id, 'full');
      return source ? embed((await queue(toJpeg, source, PRINTED_SIDE)).bytes) : null;
    },
    list: async () =>
      folders.full.exists ? folders.full.list().map((file) => Paths.basename(file.name, '.jpg')) : [],
    async write(jpegs) {
      for (const [id, bytes] of jpegs) await store(id, 'full', bytes);
    },
    async remove(ids) {
      for (const file of ids.flatMap((id) => [fileOf(id, 'thumbnail'), fileOf(id, 'full')]))
        if (file.exists) file.delete();
    },
  };
}
