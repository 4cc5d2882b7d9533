import { chooseFiles } from '../files/choose.web';
import type * as Picker from './picker';
import type { PickedPicture } from './store';

const picturesOf = (files: Iterable<File>): PickedPicture[] =>
  [...files].map((file) => ({ name: file.name, size: file.size, source: file }));

// Only a phone's or tablet's browser opens the camera for a file input.
export const PICTURE_ORIGINS: typeof Picker.PICTURE_ORIGINS = matchMedia('(pointer: coarse)').matches
  ? ['library', 'camera']
  : ['library'];

export const pickPictures: typeof Picker.pickPictures = async (origin) =>
  picturesOf(
    await chooseFiles({
      accept: 'image/*,.heic,.heif',
      ...(origin === 'camera' ? { capture: 'environment' } : { multiple: '' }),
    }),
  );

export const recoverPictures: typeof Picker.recoverPictures = async () => [];

const takers = new Map<Element, (pictures: PickedPicture[]) => void>();

/** On their way to an editor that is opening. */
let forwarded: PickedPicture[] = [];
let editorOpener: (() => void) | null = null;

// A HEIC file has no type on a system that does not know it.
const looksLikePicture = ({ name, source }: PickedPicture) =>
  (source as Blob).type.startsWith('image/') || /\.hei[cf]$/i.test(name);

/** Files go to the field that they were aimed at, or else to the first on the screen. */
function hand(event: Event, data: DataTransfer | null) {
  if (!data?.files.length) return;
  // Otherwise the browser would leave the app to show a dropped file.
  event.preventDefault();
  const shown = [...takers.keys()].filter((view) => !view.closest('[aria-hidden="true"]'));
  const view = shown.find((candidate) => candidate.contains(event.target as Node)) ?? shown[0];
  const pictures = picturesOf(data.files);
  if (view) takers.get(view)!(pictures);
  else if (editorOpener && !document.querySelector('[aria-modal]')) {
    forwarded = pictures.filter(looksLikePicture);
    if (forwarded.length > 0) editorOpener();
  }
}

addEventListener(
  'dragover',
  (event) => event.dataTransfer?.types.includes('Files') && event.preventDefault(),
);
addEventListener('drop', (event) => hand(event, event.dataTransfer));
addEventListener('paste', (event) => {
  // Cells copied from a spreadsheet come with a picture of themselves.
  const isTextForField =
    (event.target as Element).closest('input, textarea') && event.clipboardData?.getData('text/plain');
  if (!isTextForField) hand(event, event.clipboardData);
});

export const acceptDroppedPictures: typeof Picker.acceptDroppedPictures = (view, take) => {
  takers.set(view as Element, take);
  if (forwarded.length > 0) take(forwarded.splice(0));
  return () => void takers.delete(view as Element);
};

export const forwardDroppedPictures: typeof Picker.forwardDroppedPictures = (openEditor) => {
  editorOpener = openEditor;
  return () => {
    if (editorOpener === openEditor) editorOpener = null;
  };
};
