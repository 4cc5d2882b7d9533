import { File, Paths } from 'expo-file-system';
import { CloudStorage, CloudStorageScope } from 'react-native-cloud-storage';
import { storedFile } from '../files/folder';
import type { Folder } from '../files/types';
import { BACKUPS_FOLDER, type BackupPlace } from './types';

// Every call names the scope: without it, downloadFile resolves and copies nothing.
const SCOPE = CloudStorageScope.Documents;
const POLL_MS = 500;
const WAIT_MS = { json: 10_000, zip: 30 * 60_000 };

const pathOf = (name: string) => `/${BACKUPS_FOLDER}/${name}`;
const plainPath = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, ''));
const kindOf = (name: string) => (name.endsWith('.zip') ? 'zip' : 'json');

async function awaitDownload(name: string, signal?: AbortSignal) {
  if (await CloudStorage.exists(pathOf(name), SCOPE)) return;
  await CloudStorage.triggerSync(pathOf(name), SCOPE);
  for (let waited = 0; !(await CloudStorage.exists(pathOf(name), SCOPE)); waited += POLL_MS) {
    if (signal?.aborted || waited >= WAIT_MS[kindOf(name)])
      throw new Error(`${name} has not arrived from iCloud`);
    await new Promise((resume) => setTimeout(resume, POLL_MS));
  }
}

const folder: Folder = {
  // A file that is not downloaded yet is listed as ".name.icloud".
  list: async () =>
    (await CloudStorage.readdir(pathOf(''), SCOPE)).map((name) => name.replace(/^\.(.+)\.icloud$/, '$1')),

  async open(name, signal) {
    await awaitDownload(name, signal);
    // All archives share one name here, so that old ones do not pile up.
    const copy = new File(Paths.cache, kindOf(name) === 'zip' ? 'icloud.zip' : `icloud-${name}`);
    if (copy.exists) copy.delete();
    await CloudStorage.downloadFile(pathOf(name), plainPath(copy.uri), SCOPE);
    return storedFile(copy, name);
  },

  sizeOf: async (name) => (await CloudStorage.stat(pathOf(name), SCOPE)).size,

  put: ({ name, source }) =>
    CloudStorage.uploadFile(
      pathOf(name),
      plainPath(source as string),
      { mimeType: 'application/zip' },
      SCOPE,
    ),

  writeText: (name, text) => CloudStorage.writeFile(pathOf(name), text, SCOPE),

  async remove(name) {
    for (const form of [name, `.${name}.icloud`]) {
      if (await CloudStorage.exists(pathOf(form), SCOPE)) await CloudStorage.unlink(pathOf(form), SCOPE);
    }
  },
};

export const backupPlace: BackupPlace = {
  kind: 'icloud',
  async connect() {
    if (!(await CloudStorage.isCloudAvailable())) throw new Error('Not signed in to iCloud');
    // This also fails where iCloud Drive is turned off for the app.
    await CloudStorage.mkdir(pathOf(''), SCOPE);
    return folder;
  },
};
