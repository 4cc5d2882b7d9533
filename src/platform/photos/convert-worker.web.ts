import { offer } from '../workers.web';
import { JPEG_QUALITY, sizeWithin, type Jpeg } from './store';

async function convert(source: Blob | ImageData, side: number): Promise<Jpeg> {
  const picture = await createImageBitmap(source);
  const { width, height } = sizeWithin(side, picture);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  // A JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(picture, 0, 0, width, height);
  picture.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { bytes: new Uint8Array(await jpeg.arrayBuffer()), width, height };
}

export type Converter = typeof convert;

offer(convert);
