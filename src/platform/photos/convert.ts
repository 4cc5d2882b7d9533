import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef, type SaveOptions } from 'expo-image-manipulator';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { Bytes } from '../bytes';
import { logged } from '../log';
import { newId } from '../new-id';
import { JPEG_QUALITY, sizeWithin, type Jpeg, type PictureSource } from './store';

// A decoded photo takes about 16 MB a copy.
const oneAtATime = pLimit(1);

const ALWAYS_OPAQUE = /\.(jpe?g|hei[cf])$/i;
const GLANCE_SIDE = 128;

/** The picker's copy in the cache holds the photo's location, and would outlive a purge. */
function removeIfPicked(uri: string) {
  const copy = uri.startsWith(Paths.cache.uri) ? new File(uri) : null;
  if (copy?.exists) copy.delete();
}

async function bytesOf(picture: ImageRef, options: SaveOptions): Promise<Bytes> {
  const file = new File((await picture.saveAsync(options)).uri);
  return file.bytes().finally(() => file.delete());
}

async function convert(uri: string, side: number): Promise<Jpeg> {
  const held: { release(): void }[] = [];
  const hold = <Native extends { release(): void }>(native: Native) => (held.push(native), native);

  async function render(source: Parameters<typeof ImageManipulator.manipulate>[0], within: number) {
    const context = hold(ImageManipulator.manipulate(source));
    const whole = hold(await context.renderAsync());
    return hold(await context.resize(sizeWithin(within, whole)).renderAsync());
  }

  /** Android would write what is transparent as black. Painting it is slow, so a small copy is looked at first. */
  async function onWhite(picture: ImageRef) {
    const { hasTransparency, bitmapOnWhite } = await import('./transparency');
    const png = { format: SaveFormat.PNG };
    if (!hasTransparency(await bytesOf(await render(picture, GLANCE_SIDE), png))) return picture;
    const painted = new File(Paths.cache, `${newId()}.bmp`);
    painted.write(bitmapOnWhite(await bytesOf(picture, png)));
    return render(painted.uri, side).finally(() => painted.delete());
  }

  try {
    // The manipulator would decode all 48 megapixels. It takes an animation only by its address, though.
    const decoded = hold(await Image.loadAsync(uri, { maxWidth: side, maxHeight: side }));
    let picture = await render(decoded.isAnimated ? uri : decoded, side);
    if (Platform.OS === 'android' && !ALWAYS_OPAQUE.test(uri)) picture = await onWhite(picture);
    const bytes = await bytesOf(picture, { format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { bytes, width: picture.width, height: picture.height };
  } finally {
    for (const native of held) native.release();
    removeIfPicked(uri);
    // Decoding leaves a copy there too.
    await Image.clearDiskCache().catch(logged('clearing the cache of pictures'));
  }
}

/**
 * An upright JPEG of at most `side` pixels, with no location or other metadata. Rejects what is no picture.
 * A picked picture can be converted only once.
 */
export const toJpeg = (source: PictureSource, side: number): Promise<Jpeg> =>
  oneAtATime(convert, source as string, side);
