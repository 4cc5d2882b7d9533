import type { Locator, Page } from '@playwright/test';
import { expect } from './test';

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

function withExif(jpeg: Buffer, hex: string[]) {
  const tiff = Buffer.from(['4d4d002a00000008', ...hex].join('').replaceAll(' ', ''), 'hex');
  const header = Buffer.from([0xff, 0xe1, 0, tiff.length + 8, ...Buffer.from('Exif\0\0')]);
  return Buffer.concat([jpeg.subarray(0, 2), header, tiff, jpeg.subarray(2)]);
}

/** Adds EXIF as a phone that was held upright writes it: orientation 6, and a GPS latitude. */
export const withCameraTags = (jpeg: Buffer) =>
  withExif(jpeg, [
    // Two tags: the orientation, and where the GPS tags are.
    '0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000',
    // North, at the three fractions that follow.
    '0002 0001 0002 00000002 4e000000 0002 0005 00000003 00000044 00000000',
    '00000030 00000001 00000033 00000001 0000001e 00000001',
  ]);

export const takenAt = <File extends { buffer: Buffer }>(file: File, time: string) => ({
  ...file,
  buffer: withExif(file.buffer, [
    // Where the EXIF tags are, and the one tag there: DateTimeOriginal.
    '0001 8769 0004 00000001 0000001a 00000000',
    '0001 9003 0002 00000014 0000002c 00000000',
    Buffer.from(`${time}\0`).toString('hex'),
  ]),
});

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

export const FACE = [255, 0, 255];
export const FEET = [0, 255, 255];

/** A standing doll on grey: its face is in the top fifth, and its feet at the bottom. */
export async function standingDoll(page: Page, width: number, height: number) {
  const address = await page.evaluate(
    ({ size, face, feet }) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d')!;
      context.scale(size.width / 100, size.height / 100);
      for (const [fill, ...box] of [
        ['grey', 0, 0, 100, 100],
        [`rgb(${face})`, 40, 3, 20, 9],
        [`rgb(${feet})`, 40, 92, 20, 8],
      ] as const) {
        context.fillStyle = fill;
        context.fillRect(...(box as [number, number, number, number]));
      }
      return canvas.toDataURL('image/jpeg');
    },
    { size: { width, height }, face: FACE, feet: FEET },
  );
  return { name: 'doll.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(address.split(',')[1]!, 'base64') };
}

/** Whether a colour is among the pixels that an element puts on the screen. */
async function showsColour(element: Locator, colour: number[]) {
  const png = await element.screenshot();
  return element.page().evaluate(
    async ({ base64, wanted }) => {
      const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
      await image.decode();
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      return data.some(
        (_, at) => at % 4 === 0 && wanted.every((part, index) => Math.abs(data[at + index]! - part) < 60),
      );
    },
    { base64: png.toString('base64'), wanted: colour },
  );
}

/** Looks again also when the element is drawn anew during the look. */
export const expectColour = (element: Locator, colour: number[], isShown = true) =>
  expect(async () => expect(await showsColour(element, colour), String(element)).toBe(isShown)).toPass({
    timeout: 20_000,
  });

export const handOver = (page: Page, type: 'drop' | 'paste', { buffer }: { buffer: Buffer }) =>
  page.evaluate(
    ([name, bytes]) => {
      const data = new DataTransfer();
      data.items.add(new File([new Uint8Array(bytes)], 'photo.jpg', { type: 'image/jpeg' }));
      const options = { bubbles: true, dataTransfer: data, clipboardData: data };
      document.body.dispatchEvent(
        name === 'drop' ? new DragEvent(name, options) : new ClipboardEvent(name, options),
      );
    },
    [type, [...buffer]] as const,
  );
