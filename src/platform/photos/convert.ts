import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import pLimit from 'p-limit';
import { JPEG_QUALITY, sizeWithin, type Jpeg, type PictureSource } from './store';

// A decoded photo takes about 50 MB.
const oneAtATime = pLimit(1);

/** The picker's copy in the cache holds the photo's location, and would outlive a purge. */
function removeIfPicked(uri: string) {
  const copy = uri.startsWith(Paths.cache.uri) ? new File(uri) : null;
  if (copy?.exists) copy.delete();
}

async function convert(uri: string, side: number): Promise<Jpeg> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    held.push(original);
    const scaled = await context.resize(sizeWithin(side, original)).renderAsync();
    held.push(scaled);
    const {
      uri: saved,
      width,
      height,
    } = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const file = new File(saved);
    const bytes = await file.bytes();
    file.delete();
    return { bytes, width, height };
  } finally {
    for (const native of held) native.release();
    removeIfPicked(uri);
  }
}

/**
 * An upright JPEG of at most `side` pixels, with no location or other metadata. Rejects what is no picture.
 * A picked picture can be converted only once.
 */
export const toJpeg = (source: PictureSource, side: number): Promise<Jpeg> =>
  oneAtATime(convert, source as string, side);
