import { chooseFiles } from './choose.web';
import { storedBlob } from './folder.web';
import type * as Files from './index';

// Long enough for the browser to have started the download.
const KEEP_ADDRESS_MS = 60_000;

export const pickFile: typeof Files.pickFile = async () => {
  const [file] = await chooseFiles({});
  return file ? storedBlob(file) : null;
};

export const handOver: typeof Files.handOver = async ({ name, source }, type) => {
  const href = URL.createObjectURL(new Blob([source], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
};

export const saveFile: typeof Files.saveFile = ({ name, type, content }) =>
  handOver({ name, source: new Blob([content]) }, type);

export const openFile: typeof Files.openFile = saveFile;
