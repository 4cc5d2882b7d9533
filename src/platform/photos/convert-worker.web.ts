import { answerCalls } from '../worker-calls.web';
import { JPEG_QUALITY, sizeWithin, type Jpeg } from './store';

answerCalls(async ({ source, side }: { source: Blob; side: number }): Promise<Jpeg> => {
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
});
