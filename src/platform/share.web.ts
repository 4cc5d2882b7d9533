import { saveFile } from './files';
import type * as Sharing from './share';

export const share: typeof Sharing.share = async (text, jpeg, copyText) => {
  const photo = { name: 'doll.jpg', type: 'image/jpeg' };
  const post = { text, ...(jpeg && { files: [new File([jpeg], photo.name, photo)] }) };
  if (navigator.canShare?.(post)) {
    return navigator
      .share(post)
      .catch((error: DOMException) => (error.name === 'AbortError' ? undefined : Promise.reject(error)));
  }
  await copyText();
  if (jpeg) await saveFile({ ...photo, content: jpeg });
};
