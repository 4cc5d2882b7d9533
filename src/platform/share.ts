import { Platform, Share } from 'react-native';
import type { Bytes } from './bytes';
import { cachedFile, handOver } from './files';

/** Where a photo cannot take a text along, `copyText` is called and the photo goes alone. */
export async function share(text: string, jpeg: Bytes | null, copyText: () => Promise<void>): Promise<void> {
  const photo = jpeg && cachedFile('doll.jpg', jpeg);
  if (!photo || Platform.OS === 'ios') return void (await Share.share({ message: text, url: photo?.source }));
  await copyText();
  await handOver(photo, 'image/jpeg');
}

export const canSharePictures = (): boolean => true;

export const sharePicture = (name: string, jpeg: Bytes): Promise<void> =>
  handOver(cachedFile(name, jpeg), 'image/jpeg');
