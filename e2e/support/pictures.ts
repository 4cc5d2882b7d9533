import type { Page } from '@playwright/test';

/** A JPEG whose left half is red and whose right half is `colour`. */
export async function jpegOf(page: Page, name: string, { width = 300, height = 200, colour = 'blue' } = {}) {
  const address = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: size.width,
        height: size.height,
      });
      const context = canvas.getContext('2d')!;
      for (const [index, fill] of ['red', size.colour].entries()) {
        context.fillStyle = fill;
        context.fillRect((index * size.width) / 2, 0, size.width, size.height);
      }
      return canvas.toDataURL('image/jpeg');
    },
    { width, height, colour },
  );
  return { name, mimeType: 'image/jpeg', buffer: Buffer.from(address.split(',')[1]!, 'base64') };
}

/** Adds EXIF as a phone that was held upright writes it: orientation 6, and a GPS latitude. */
export function withCameraTags(jpeg: Buffer) {
  const tiff = Buffer.from(
    [
      '4d4d002a00000008',
      // Two tags: the orientation, and where the GPS tags are.
      '0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000',
      // North, at the three fractions that follow.
      '0002 0001 0002 00000002 4e000000 0002 0005 00000003 00000044 00000000',
      '00000030 00000001 00000033 00000001 0000001e 00000001',
    ]
      .join('')
      .replaceAll(' ', ''),
    'hex',
  );
  const header = Buffer.from([0xff, 0xe1, 0, tiff.length + 8, ...Buffer.from('Exif\0\0')]);
  return Buffer.concat([jpeg.subarray(0, 2), header, tiff, jpeg.subarray(2)]);
}

/** Every photo that the browser holds, by id. */
export async function storedPhotos(page: Page) {
  const photos = await page.evaluate(async () => {
    const answer = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await answer(indexedDB.open('photos'))).transaction('full').objectStore('full');
    const [ids, blobs] = await Promise.all([answer(store.getAllKeys()), answer<Blob[]>(store.getAll())]);
    return Promise.all(
      blobs.map(
        async (blob, index) => [String(ids[index]), [...new Uint8Array(await blob.arrayBuffer())]] as const,
      ),
    );
  });
  return Object.fromEntries(photos.map(([id, bytes]) => [id, Buffer.from(bytes)]));
}
