import type { PickedPicture } from './store';

/** As the camera wrote it, "2026:03:14 09:30:00", if it did. On a phone the picker has read it. */
export const timeTaken = async ({ takenAt }: PickedPicture): Promise<string | undefined> => takenAt;
