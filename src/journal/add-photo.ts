import { t } from '@lingui/core/macro';
import { Refusal } from '@/domain/refusal';
import type { Id, Photo } from '@/domain/types';
import type { Bytes } from '@/platform/bytes';
import { logError } from '@/platform/log';
import { newId } from '@/platform/new-id';
import { toJpeg } from '@/platform/photos/convert';
import { PHOTO_SIDES, type PickedPicture } from '@/platform/photos/store';
import { checksumOf, sha1Of } from './checksums';
import type { Journal } from './journal';

const MAX_MEGABYTES = 100;
export const MAX_PHOTO_BYTES: number = MAX_MEGABYTES * 1024 * 1024;

/** Writes a picture's file, and gives the row for the write that first names it. */
export async function storePicture(
  journal: Journal,
  { name, size, source }: PickedPicture,
  idOf: (jpeg: Bytes) => Id = newId,
): Promise<Photo> {
  if (size > MAX_PHOTO_BYTES) throw new Refusal(t`“${name}” is larger than ${MAX_MEGABYTES} MB.`);
  const { bytes, width, height } = await toJpeg(source, PHOTO_SIDES.full).catch((error: unknown) => {
    logError('converting a picture', error);
    throw new Refusal(t`“${name}” is not a picture that can be read here.`);
  });
  const id = idOf(bytes);
  const photo = { id, width, height, crc32: checksumOf(bytes), sha1: await sha1Of(bytes) };
  journal.photoKeeper.keepUntilSaved(id);
  await journal.photos.write(new Map([[id, bytes]]));
  return photo;
}

/** Stores a picture for a record that is still to be saved. */
export async function addPhoto(journal: Journal, picture: PickedPicture): Promise<Id> {
  const photo = await storePicture(journal, picture);
  await journal.write({ photos: [photo] });
  return photo.id;
}
