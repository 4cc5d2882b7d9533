// iCloud Documents over real files, with the ways in which the library and iOS surprise.
import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { temporaryFolder } from '../temporary';

const container = temporaryFolder();

const placeholderOf = (path: string) => join(dirname(path), `.${basename(path)}.icloud`);

export const icloud = {
  /** From 3.1.1 the library counts a file that is not downloaded as there, and reading it waits for it. */
  version: '3.1.0' as '3.1.0' | '3.1.1',
  isSignedIn: true,
  isOnline: true,
  /** An upload is a copy that is not atomic. */
  breaksUploads: false,
  backups: join(container, 'documents', 'backups'),
  /** Leaves only placeholders, as on a device that has not downloaded the files. */
  evict() {
    for (const name of fs.readdirSync(icloud.backups).filter((name) => !name.startsWith('.'))) {
      fs.renameSync(join(icloud.backups, name), placeholderOf(join(icloud.backups, name)));
    }
  },
  wipe() {
    fs.rmSync(join(container, 'documents'), { recursive: true, force: true });
    Object.assign(icloud, { version: '3.1.0', isSignedIn: true, isOnline: true, breaksUploads: false });
  },
};

export const CloudStorageScope = { Documents: 'documents', AppData: 'app_data' };

function locate(path: string, scope = CloudStorageScope.AppData) {
  if (!icloud.isSignedIn) throw new Error('ERR_DIRECTORY_NOT_FOUND');
  return join(container, scope, path);
}

const isInCloudOnly = (file: string) => icloud.version === '3.1.1' && fs.existsSync(placeholderOf(file));

async function coordinated(file: string) {
  if (!isInCloudOnly(file)) return file;
  if (!icloud.isOnline) await new Promise(() => {});
  fs.renameSync(placeholderOf(file), file);
  return file;
}

export const CloudStorage = {
  isCloudAvailable: async () => icloud.isSignedIn,
  exists: async (path: string, scope?: string) =>
    fs.existsSync(locate(path, scope)) || isInCloudOnly(locate(path, scope)),
  stat: async (path: string, scope?: string) => fs.statSync(await coordinated(locate(path, scope))),
  mkdir: async (path: string, scope?: string) => void fs.mkdirSync(locate(path, scope), { recursive: true }),
  readdir: async (path: string, scope?: string) =>
    fs
      .readdirSync(locate(path, scope))
      .map((name) => (icloud.version === '3.1.1' ? name.replace(/^\.(.+)\.icloud$/, '$1') : name)),

  async unlink(path: string, scope?: string) {
    const file = locate(path, scope);
    fs.unlinkSync(isInCloudOnly(file) ? placeholderOf(file) : file);
  },

  async writeFile(path: string, text: string, scope?: string) {
    fs.rmSync(placeholderOf(locate(path, scope)), { force: true });
    fs.writeFileSync(locate(path, scope), text);
  },

  async triggerSync(path: string, scope?: string) {
    const file = locate(path, scope);
    if (!fs.existsSync(placeholderOf(file))) throw new Error('ERR_FILE_NOT_DOWNLOADABLE');
    if (icloud.isOnline)
      setTimeout(() => fs.existsSync(placeholderOf(file)) && fs.renameSync(placeholderOf(file), file), 20);
  },

  async uploadFile(path: string, local: string, _options: object, scope?: string) {
    fs.copyFileSync(local, locate(path, scope));
    if (!icloud.breaksUploads) return;
    fs.truncateSync(locate(path, scope), 10);
    throw new Error('ERR_WRITE_ERROR');
  },

  async downloadFile(path: string, local: string, scope?: string) {
    if (scope) fs.copyFileSync(await coordinated(locate(path, scope)), local, fs.constants.COPYFILE_EXCL);
  },
};
