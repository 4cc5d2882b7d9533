// A picture here is a file that holds its size and what it is like, such as "4000x3000" or "60x40 transparent".
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import UPNG from 'upng-js';
import { File, Paths } from './expo-file-system';

interface Size {
  width: number;
  height: number;
}
type Decoded = Size & { look?: string };

/** Native objects that have not been released. */
export const unreleased = new Set<object>();

export const decoder = {
  /** The most pixels that were decoded at once. */
  peak: 0,
  /** What expo-image has copied to its cache on disk, location and all. */
  cached: [] as string[],
};

function native<Shape extends object>(shape: Shape) {
  unreleased.add(shape);
  return Object.assign(shape, { release: () => void unreleased.delete(shape) });
}

async function decode(uri: string, side = Infinity): Promise<Decoded> {
  const bytes = Buffer.from(await new File(uri).bytes());
  if (bytes.toString('latin1', 0, 2) === 'BM') {
    const look = bytes.readUIntLE(bytes.readUInt32LE(10), 3) === 0xffffff ? 'on white' : 'on black';
    return { width: bytes.readInt32LE(18), height: Math.abs(bytes.readInt32LE(22)), look };
  }
  const [, across, down, look] = /^(\d+)x(\d+)(?: (.+))?$/.exec(bytes.toString()) ?? [];
  if (!across) throw new Error('Could not load the image');
  const scale = Math.min(1, side / Math.max(Number(across), Number(down)));
  const [width, height] = [across, down].map((length) => Math.round(Number(length) * scale)) as [
    number,
    number,
  ];
  decoder.peak = Math.max(decoder.peak, width * height);
  return { width, height, look };
}

/** Stands in for expo-image's `Image.loadAsync`. */
export async function loadAsync(uri: string, { maxWidth }: { maxWidth: number }) {
  decoder.cached.push(uri);
  const picture = await decode(uri, maxWidth);
  return native({ ...picture, isAnimated: picture.look === 'animated' });
}

function encode({ width, height, look }: Decoded, format: string) {
  if (format === SaveFormat.PNG) {
    const pixels = new Uint8Array(width * height * 4).fill(look === 'transparent' ? 0 : 255);
    return new Uint8Array(UPNG.encode([pixels.buffer], width, height, 0));
  }
  const ground = Platform.OS === 'android' ? 'on black' : 'on white';
  return [`${width}x${height}`, look === 'transparent' ? ground : look].join(' ').trim();
}

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const ImageManipulator = {
  manipulate(source: string | Decoded) {
    if (
      typeof source !== 'string' &&
      'isAnimated' in source &&
      source.isAnimated &&
      Platform.OS === 'android'
    )
      throw new Error('The drawable cannot be converted to a bitmap');
    let resized: Size | undefined;
    const context = native({
      resize: (size: Size) => ((resized = size), context),
      async renderAsync() {
        const { width, height, look } = typeof source === 'string' ? await decode(source) : source;
        const picture = { width, height, look, ...resized };
        return native({
          ...picture,
          async saveAsync({ format }: { format: string }) {
            const file = new File(Paths.cache, `${randomUUID()}.${format}`);
            file.write(encode(picture, format));
            return { ...picture, uri: file.uri };
          },
        });
      },
    });
    return context;
  },
};
