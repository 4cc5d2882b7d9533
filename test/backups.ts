import { cpSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { basename, join } from 'node:path';
import { BackupService, type BackupParts } from '@/backup/service';
import type { Id } from '@/domain/types';
import type { Journal } from '@/journal/journal';
import type { Undo } from '@/journal/undo';
import type { Folder, OwnFolder, StoredFile } from '@/platform/files/types';
import { openDevice } from './device';
import * as fs from './disk';
import { databaseFolder } from './native-sqlite';
import { temporaryFolder } from './temporary';

export async function fileAt(path: string): Promise<StoredFile> {
  const bytes = new Uint8Array(await fs.readFile(path));
  return {
    name: basename(path),
    size: bytes.length,
    source: path,
    read: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

export async function fileOf(content: string | Uint8Array, name = 'picked') {
  const path = join(temporaryFolder(), name);
  await fs.writeFile(path, content);
  return fileAt(path);
}

/** A plain folder on this computer. */
export function plainFolder(path = temporaryFolder()): OwnFolder & { path: string } {
  const at = (name: string) => join(path, name);
  return {
    path,
    list: () => fs.readdir(path),
    open: (name) => fileAt(at(name)),
    sizeOf: async (name) => (await fs.stat(at(name))).size,
    put: (file) => fs.copyFile(file.source as string, at(file.name)),
    write: (name, content) => fs.writeFile(at(name), content),
    remove: (name) => fs.rm(at(name), { force: true }),
    subfolder: (name) => fs.mkdir(at(name), { recursive: true }).then(() => plainFolder(at(name))),
    async create(name, fill) {
      await fs.writeFile(at(name), '');
      await fill((pieces) => fs.appendFile(at(name), Buffer.concat(pieces)));
    },
  };
}

const services = new WeakMap<Journal, BackupService>();

/** The undo of each journal's latest merge, as its message would offer it. */
export const mergeUndos = new WeakMap<Journal, Undo | null>();

/** The app's own service for a journal. Without `parts`, on a device that shares no folder. */
export function serviceOf(journal: Journal, parts?: Partial<BackupParts>): BackupService {
  const service =
    services.get(journal) ??
    new BackupService({
      journal,
      ownFolder: parts?.ownFolder ?? plainFolder(),
      place: { kind: 'folder', connect: async () => null },
      deviceName: 'Phone',
      freeBytes: async () => Infinity,
      onMerged: (_, undo) => mergeUndos.set(journal, undo),
      ...parts,
    });
  services.set(journal, service);
  return service;
}

export type Device = Awaited<ReturnType<typeof openBackedUpDevice>>;

/** A device whose backups go on to `shared`, for as long as `reach.isUp`. */
export async function openBackedUpDevice(
  deviceName: string,
  shared: Folder | null,
  { name = `${randomUUID()}.db`, ...options }: NonNullable<Parameters<typeof openDevice>[0]> = {},
) {
  const device = await openDevice({ name, ...options });
  const ownFolder = plainFolder();
  const reach = { isUp: true };
  const place = {
    kind: 'folder' as const,
    connect: () => (reach.isUp ? Promise.resolve(shared) : Promise.reject(new Error('Unreachable'))),
  };
  const backups = () => serviceOf(device.journal, { ownFolder, place, deviceName });
  const { restart } = device;
  backups();
  return Object.assign(device, {
    name,
    ownFolder,
    reach,
    backups,
    restart: () => restart().then(() => void backups()),
    /** As on opening the app. Answers with what is then listed. */
    visit: () =>
      backups()
        .keepUp('visit')
        .then(() => backups().state.getState().listing!),
  });
}

/** A new phone, set up from the system's backup of another. Android's holds the database alone. */
export async function cloneOf(original: Device, shared: Folder | null, { hasFiles = true } = {}) {
  const name = `${randomUUID()}.db`;
  await original.restart();
  cpSync(join(databaseFolder, original.name), join(databaseFolder, name));
  const clone = await openBackedUpDevice('New phone', shared, {
    name,
    now: original.clock.now.toISOString(),
  });
  if (!hasFiles) return clone;
  cpSync(original.ownFolder.path, clone.ownFolder.path, { recursive: true });
  for (const id of await original.photos.list())
    await clone.photos.write(new Map([[id, (await original.photos.read(id))!]]));
  return clone;
}

/** Picks a backup, taps Restore, and goes on without the photos that are missing. */
export async function restoreFrom(journal: Journal, source: Id | StoredFile) {
  let missing = 0;
  await serviceOf(journal).reviewRestore(source);
  const undo = await serviceOf(journal).restore(async (count) => ((missing = count), true));
  return { missing, undo: undo! };
}
