// expo-file-system over real files. A `content://` address is a folder picked on Android, with its faults.
import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { temporaryFolder } from '../temporary';

type Part = string | { uri: string };

const root = temporaryFolder();

export const phone = {
  /** The path of what the collector picks next. Null cancels. */
  pickedFolder: null as string | null,
  grantWithdrawn: false,
  /** A provider that runs out of room may stop without an error. */
  cutsCopiesShort: false,
  /** Android closes the descriptor of the next handle on a picked file, as its garbage collector can. */
  losesNextHandle: false,
  /** The provider hands files over through a pipe, which `copy` takes for empty. */
  streamsPickedFiles: false,
  /** Android has made the activity anew. */
  hasLostPickers: false,
  /** How often a picked folder was listed, which is slow. */
  listings: 0,
  wipe() {
    for (const folder of ['document', 'cache']) {
      fs.rmSync(join(root, folder), { recursive: true, force: true });
      fs.mkdirSync(join(root, folder));
    }
    Object.assign(phone, {
      pickedFolder: null,
      grantWithdrawn: false,
      cutsCopiesShort: false,
      losesNextHandle: false,
      streamsPickedFiles: false,
      hasLostPickers: false,
      listings: 0,
    });
  },
};
phone.wipe();

class Entry {
  uri: string;

  constructor(...parts: Part[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get isPicked() {
    return this.uri.startsWith('content:');
  }

  /** Without its grant a folder looks empty and its files look gone. Only reading and writing fail. */
  get isHidden() {
    return this.isPicked && phone.grantWithdrawn;
  }

  get path() {
    if (this.isHidden) throw new Error('Missing permission');
    return fileURLToPath(this.uri.replace(/^content:/, 'file:'));
  }

  get name() {
    return basename(decodeURIComponent(this.uri));
  }

  get exists() {
    return !this.isHidden && fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export const FileMode = { ReadOnly: 'r' };

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  get contentUri() {
    return this.uri.replace(/^file:/, 'content:');
  }

  create({ overwrite = false } = {}) {
    if (this.isPicked) throw new Error('File.create does not work with content addresses');
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(content: string | Uint8Array, { append = false } = {}) {
    if (!this.exists) this.create();
    fs.writeFileSync(this.path, content, { flag: append ? 'a' : 'w' });
  }

  textSync = () => fs.readFileSync(this.path, 'utf8');
  text = async () => fs.readFileSync(this.path, 'utf8');
  bytes = async () => new Uint8Array(fs.readFileSync(this.path));

  async copy(destination: File | Directory, { overwrite = false } = {}) {
    const target = destination instanceof Directory ? new File(destination, this.name) : destination;
    fs.copyFileSync(this.path, target.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
    if (this.isPicked && phone.streamsPickedFiles) fs.truncateSync(target.path, 0);
    if (target.isPicked && phone.cutsCopiesShort) fs.truncateSync(target.path, this.size >> 1);
  }

  async move(destination: File, options?: { overwrite: boolean }) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }

  open(mode = 'r+') {
    const descriptor = fs.openSync(this.path, mode);
    const isLost = this.isPicked && phone.losesNextHandle;
    if (isLost) phone.losesNextHandle = false;
    const handle = {
      offset: 0,
      close: () => fs.closeSync(descriptor),
      writeBytes: (bytes: Uint8Array) =>
        void (handle.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, handle.offset)),
      readBytes(length: number) {
        if (handle.offset < 0 || length < 0) throw new Error('iOS would end the app here');
        if (isLost) throw new Error('Bad file descriptor');
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, handle.offset));
      },
    };
    return handle;
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (phone.hasLostPickers) throw new Error('Attempting to launch an unregistered ActivityResultLauncher');
    if (!phone.pickedFolder)
      throw Object.assign(new Error('The file picker was cancelled by the user'), {
        code: 'ERR_PICKER_CANCELLED',
      });
    return new Directory(pathToFileURL(phone.pickedFolder).href.replace(/^file:/, 'content:'));
  }

  get size(): number {
    return this.list().reduce((sum, entry) => sum + entry.size, 0);
  }

  create({ idempotent = false } = {}) {
    if (this.isPicked) throw new Error('Directory.create does not work with content addresses');
    fs.mkdirSync(this.path, { recursive: idempotent });
  }

  list() {
    if (this.isHidden) return [];
    if (this.isPicked) phone.listings++;
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, encodeURIComponent(entry.name)));
  }

  /** Android's storage ignores case, and gives a second folder of the same name a number. */
  createDirectory(name: string) {
    const isTaken = this.isPicked && fs.readdirSync(this.path).some((other) => other.toLowerCase() === name);
    const directory = new Directory(this, isTaken ? `${name} (1)` : name);
    fs.mkdirSync(directory.path);
    return directory;
  }

  /** Android gives a second file of the same name a number. */
  createFile(name: string) {
    const isTaken = this.isPicked && new File(this, name).exists;
    const file = new File(this, isTaken ? name.replace('.', ' (1).') : name);
    fs.writeFileSync(file.path, '', { flag: 'wx' });
    return file;
  }
}

export const Paths = {
  document: new Directory(pathToFileURL(join(root, 'document')).href),
  cache: new Directory(pathToFileURL(join(root, 'cache')).href),
  availableDiskSpace: 10 ** 10,
  basename,
};
