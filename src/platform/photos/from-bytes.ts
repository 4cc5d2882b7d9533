import type { Bytes } from '../bytes';
import { cachedCopies } from '../files/copies';
import type { PictureSource } from './store';

const newCopy = cachedCopies('pictures', 4);

/** For a picture that came inside another file. */
export function pictureSourceOf(bytes: Bytes): PictureSource {
  const file = newCopy();
  file.create();
  file.write(bytes);
  return file.uri;
}
