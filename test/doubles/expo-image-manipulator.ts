// A picture here is a file that holds its size, such as "4000x3000".
import { randomUUID } from 'node:crypto';
import { File, Paths } from './expo-file-system';

/** Native objects that have not been released. */
export const unreleased = new Set<object>();

function native<Shape extends object>(shape: Shape) {
  unreleased.add(shape);
  return Object.assign(shape, { release: () => void unreleased.delete(shape) });
}

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate(uri: string) {
    let resized: { width: number; height: number } | undefined;
    const context = native({
      resize: (size: typeof resized) => ((resized = size), context),
      async renderAsync() {
        const [, width, height] = /^(\d+)x(\d+)$/.exec(await new File(uri).text()) ?? [];
        if (!width) throw new Error('Could not load the image');
        const size = resized ?? { width: Number(width), height: Number(height) };
        return native({
          ...size,
          async saveAsync() {
            const file = new File(Paths.cache, `${randomUUID()}.jpg`);
            file.write(`${size.width}x${size.height}`);
            return { ...size, uri: file.uri };
          },
        });
      },
    });
    return context;
  },
};
