import type * as Native from './time-taken';

export const timeTaken: typeof Native.timeTaken = async ({ source }) => {
  const { load } = await import('exifreader');
  const bytes = await (source as Blob).arrayBuffer();
  return load(bytes, { includeTags: { exif: ['DateTimeOriginal'] } }).DateTimeOriginal?.description;
};
