import { saveFile } from './files';
import type * as Sharing from './share';

const openShareSheet = (post: ShareData) =>
  navigator
    .share(post)
    .catch((error: DOMException) => (error.name === 'AbortError' ? undefined : Promise.reject(error)));

export const share: typeof Sharing.share = async (text, jpeg, copyText) => {
  const photo = { name: 'doll.jpg', type: 'image/jpeg' };
  const post = { text, ...(jpeg && { files: [new File([jpeg], photo.name, photo)] }) };
  if (navigator.canShare?.(post)) return openShareSheet(post);
  await copyText();
  if (jpeg) await saveFile({ ...photo, content: jpeg });
};

const picturePost = (name: string, parts: BlobPart[]) => ({
  files: [new File(parts, name, { type: 'image/jpeg' })],
});

export const canSharePictures: typeof Sharing.canSharePictures = () =>
  navigator.canShare?.(picturePost('doll.jpg', [])) ?? false;

export const sharePicture: typeof Sharing.sharePicture = (name, jpeg) =>
  openShareSheet(picturePost(name, [jpeg]));
