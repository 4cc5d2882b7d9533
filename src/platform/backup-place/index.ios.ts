import Constants from 'expo-constants';
import { CloudStorage, CloudStorageScope } from 'react-native-cloud-storage';
import { cachedCopies } from '../files/copies';
import { storedFile } from '../files/folder';
import type { Folder } from '../files/types';
import { BACKUPS_FOLDER, type BackupPlace } from './types';

// Every call names the scope: without it, downloadFile resolves and copies nothing.
const SCOPE = CloudStorageScope.Documents;
const POLL_MS = 500;
const ARCHIVES = { waitMs: 30 * 60_000, newCopy: cachedCopies('icloud-archives', 3) };
const SMALL_FILES = { waitMs: 10_000, newCopy: cachedCopies('icloud-files', 500) };
const PHOTOS = { waitMs: 60_000, newCopy: cachedCopies('icloud-photos', 32) };

const plainPath = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, ''));

/** Where a file is not downloaded yet, the library's 3.1.0 denies that it exists, and 3.1.1 waits for it without end. */
async function download(path: string, to: string, isWanted: () => boolean) {
  if (!(await CloudStorage.exists(path, SCOPE))) {
    await CloudStorage.triggerSync(path, SCOPE);
    while (!(await CloudStorage.exists(path, SCOPE))) {
      if (!isWanted()) return;
      await new Promise((resume) => setTimeout(resume, POLL_MS));
    }
  }
  await CloudStorage.downloadFile(path, plainPath(to), SCOPE);
}

const upload = (path: string, from: string, mimeType: string) =>
  CloudStorage.uploadFile(path, plainPath(from), { mimeType }, SCOPE);

async function openFolder(path: string): Promise<Folder> {
  const pathOf = (name: string) => `${path}/${name}`;
  // This also fails where iCloud Drive is turned off for the app.
  await CloudStorage.mkdir(pathOf(''), SCOPE);
  return {
    // A file that is not downloaded yet may be listed as ".name.icloud".
    list: async () =>
      (await CloudStorage.readdir(pathOf(''), SCOPE)).map((name) => name.replace(/^\.(.+)\.icloud$/, '$1')),

    async open(name, signal) {
      const { waitMs, newCopy } = name.endsWith('.zip')
        ? ARCHIVES
        : name.endsWith('.jpg')
          ? PHOTOS
          : SMALL_FILES;
      const copy = newCopy();
      let isWanted = true;
      await new Promise((resolve, reject) => {
        const giveUp = () => {
          isWanted = false;
          clearTimeout(timer);
          reject(new Error(`${name} has not arrived from iCloud`));
        };
        const timer = setTimeout(giveUp, waitMs);
        if (signal?.aborted) return giveUp();
        signal?.addEventListener('abort', giveUp);
        download(pathOf(name), copy.uri, () => isWanted)
          .then(resolve, reject)
          .finally(() => {
            clearTimeout(timer);
            signal?.removeEventListener('abort', giveUp);
          });
      });
      return storedFile(copy, name);
    },

    sizeOf: async (name) => (await CloudStorage.stat(pathOf(name), SCOPE)).size,

    put: ({ name, source }) => upload(pathOf(name), source as string, 'application/zip'),

    async write(name, content) {
      if (typeof content === 'string') return CloudStorage.writeFile(pathOf(name), content, SCOPE);
      const copy = PHOTOS.newCopy();
      copy.write(content);
      await upload(pathOf(name), copy.uri, 'image/jpeg');
    },

    subfolder: (name) => openFolder(pathOf(name)),

    async remove(name) {
      for (const form of [name, `.${name}.icloud`]) {
        if (await CloudStorage.exists(pathOf(form), SCOPE)) await CloudStorage.unlink(pathOf(form), SCOPE);
      }
    },
  };
}

const iCloud: BackupPlace = {
  kind: 'icloud',
  async connect() {
    if (!(await CloudStorage.isCloudAvailable())) throw new Error('Not signed in to iCloud');
    return openFolder(`/${BACKUPS_FOLDER}`);
  },
};

/** As in a browser that cannot pick a folder: backups leave the device when they are saved as files. */
const nowhere: BackupPlace = { kind: 'folder', connect: async () => null };

export const backupPlace: BackupPlace = Constants.expoConfig?.extra?.hasICloud === false ? nowhere : iCloud;
