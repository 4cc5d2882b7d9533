import { openDB } from 'idb';
import { folderOf } from '../files/folder.web';
import { BACKUPS_FOLDER, type BackupPlace } from './types';

const WRITING = { mode: 'readwrite' };

// Only Chromium has these.
type Picked = FileSystemDirectoryHandle &
  Record<'queryPermission' | 'requestPermission', (mode: object) => Promise<PermissionState>>;
const picker = window as { showDirectoryPicker?(mode: object): Promise<Picked> };

const openChoice = () =>
  openDB('backup-place', 1, { upgrade: (database) => void database.createObjectStore('choice') });

async function choose() {
  const picked = await picker.showDirectoryPicker!(WRITING).catch((error: DOMException) => {
    if (error.name === 'AbortError') return null;
    throw error;
  });
  if (picked) await (await openChoice()).put('choice', picked, 'folder');
  return picked !== null;
}

export const backupPlace: BackupPlace = {
  kind: 'folder',
  choose: picker.showDirectoryPicker && choose,

  async connect() {
    const picked: Picked | undefined = await (await openChoice()).get('choice', 'folder');
    if (!picked) return null;
    // The grant may have ended with the last visit, and can be asked for again only after a click.
    const grant = await (navigator.userActivation.isActive
      ? picked.requestPermission(WRITING)
      : picked.queryPermission(WRITING));
    if (grant !== 'granted') throw new Error('The browser has not allowed the folder');
    const directory =
      picked.name === BACKUPS_FOLDER
        ? picked
        : await picked.getDirectoryHandle(BACKUPS_FOLDER, { create: true });
    return folderOf(directory);
  },
};
