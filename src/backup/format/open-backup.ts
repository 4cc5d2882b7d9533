import { t } from '@lingui/core/macro';
import { Refusal } from '@/domain/refusal';
import type { Id, Photo } from '@/domain/types';
import { MAX_PHOTO_BYTES } from '@/journal/add-photo';
import { hasChecksum } from '@/journal/checksums';
import type { Bytes } from '@/platform/bytes';
import type { StoredFile } from '@/platform/files/types';
import { logError, logged } from '@/platform/log';
import { forEachZipped, startOfEntry, Uint8ArrayWriter, type FileEntry } from '@/platform/zip';
import { checkDataSize, checkEntryCount } from './limits';
import { DATA_FILE, photoPath } from './names';
import { withReadAhead } from './read-ahead';
import { readData, type BackupData } from './read-data';

/** Photos that are read together, and may then be views of one buffer. It holds that buffer for as long as it lives. */
export interface Batch {
  first: PhotoFile;
  last: PhotoFile;
  stretch?: StoredFile;
}

export interface PhotoFile {
  size: number;
  /** Photos are read fastest in the order of their offsets. */
  offset: number;
  crc32: number;
  /** Null if it is damaged. */
  read(batch?: Batch): Promise<Bytes | null>;
}

export interface Backup extends BackupData {
  /** False for an exported JSON, which names its photos but holds none. */
  hasPhotos: boolean;
  photoFile(id: Id): PhotoFile | undefined;
}

// More than most archivers put before a file.
const HEADER_BYTES = 1024;

/** What archivers and file managers add by themselves. */
const isLitter = (name: string) => /(^|\/)(__MACOSX\/|\.DS_Store$|\._|Thumbs\.db$|desktop\.ini$)/.test(name);

async function listFiles(file: StoredFile): Promise<Map<string, FileEntry>> {
  const files = new Map<string, FileEntry>();
  try {
    await forEachZipped(file, checkEntryCount, (path, entry) => isLitter(path) || files.set(path, entry));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    logError('listing a backup’s files', error);
    throw new Refusal(t`This backup is cut off or damaged: its list of files cannot be read.`);
  }
  return files;
}

/** The folder that `data.json` stands in: none, unless the backup was unzipped and zipped again. */
function rootOf(files: Map<string, FileEntry>): string {
  const names = [...files.keys()];
  const data = files.has(DATA_FILE) ? DATA_FILE : names.find((name) => name.endsWith(`/${DATA_FILE}`));
  if (!data) throw new Refusal(t`This ZIP is not a Doll Journal backup: it has no data.json.`);
  const root = data.slice(0, -DATA_FILE.length);
  const isInPlace = (name: string) =>
    !/^\/|(^|\/)\.\.\//.test(name) &&
    name.startsWith(root) &&
    (name === data || /^photos\/[^/]+$/.test(name.slice(root.length)));
  const stray = names.find((name) => !isInPlace(name))?.slice(0, 200);
  if (stray) throw new Refusal(t`This backup holds “${stray}”, which is outside its photos folder.`);
  return root;
}

async function readStored(file: StoredFile, entry: FileEntry, photo?: Photo): Promise<Bytes | null> {
  const bytes = await file.read(await startOfEntry(file, entry.offset), entry.uncompressedSize);
  return (await hasChecksum(bytes, entry.crc32!, photo)) ? bytes : null;
}

// The two headers that fflate writes for an entry differ in one flag.
const INFLATING = { checkLocalDirectory: false, checkCrc32: true };

/** Null if it is damaged. */
async function readEntry(file: StoredFile, entry: FileEntry, photo?: Photo): Promise<Bytes | null> {
  const reading =
    entry.compressionMethod === 0
      ? readStored(file, entry, photo)
      : entry.getData(new Uint8ArrayWriter(entry.uncompressedSize), INFLATING);
  return (await reading.catch(logged('reading from a backup'))) ?? null;
}

async function openZip(file: StoredFile): Promise<Backup> {
  const files = await listFiles(file);
  const root = rootOf(files);
  const entry = files.get(root + DATA_FILE)!;
  if (entry.encrypted) throw new Refusal(t`This ZIP has a password. Zip it again without one.`);
  checkDataSize(entry.uncompressedSize);
  const bytes = await readEntry(file, entry);
  if (!bytes) throw new Refusal(t`This backup is damaged: its data.json cannot be read.`);
  const stretchOf = (batch: Batch) =>
    (batch.stretch ??= withReadAhead(
      file,
      batch.first.offset,
      batch.last.offset + HEADER_BYTES + batch.last.size,
    ));
  const data = await readData(bytes);
  return {
    ...data,
    hasPhotos: true,
    photoFile(id) {
      const photo = files.get(root + photoPath(id));
      if (!photo || photo.uncompressedSize > MAX_PHOTO_BYTES) return undefined;
      return {
        size: photo.uncompressedSize,
        offset: photo.offset,
        crc32: photo.crc32!,
        read: (batch) => readEntry(batch ? stretchOf(batch) : file, photo, data.photo(id)),
      };
    },
  };
}

/** Opens a backup's ZIP or an exported JSON. Throws a Refusal that names what is wrong with it. */
export async function openBackup(file: StoredFile): Promise<Backup> {
  const start = new TextDecoder().decode(await file.read(0, 64));
  if (start.startsWith('PK')) return openZip(file);
  if (!start.trimStart().startsWith('{')) throw new Refusal(t`This file is not a Doll Journal backup.`);
  checkDataSize(file.size);
  return { ...(await readData(await file.read(0, file.size))), hasPhotos: false, photoFile: () => undefined };
}
