import * as fs from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Backups } from '@/backup/backups';
import { copyPhotos } from '@/backup/copy-photos';
import type { Backup } from '@/backup/format/open-backup';
import { checkBackup, restore } from '@/backup/restore';
import { photoIdsIn } from '@/domain/collection';
import type { Journal } from '@/journal/journal';
import type { OwnFolder, StoredFile } from '@/platform/files/types';
import { openDevice } from './device';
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
    writeText: (name, text) => fs.writeFile(at(name), text),
    remove: (name) => fs.rm(at(name), { force: true }),
    async create(name, fill) {
      await fs.writeFile(at(name), '');
      await fill((pieces) => fs.appendFile(at(name), Buffer.concat(pieces)));
    },
  };
}

/** A device whose backups go on to `shared`, for as long as `reach.isUp`. */
export async function openBackedUpDevice(
  deviceName: string,
  shared: OwnFolder | null,
  options?: Parameters<typeof openDevice>[0],
) {
  const device = await openDevice(options);
  const ownFolder = plainFolder();
  const reach = { isUp: true };
  const place = {
    kind: 'folder' as const,
    connect: () => (reach.isUp ? Promise.resolve(shared) : Promise.reject(new Error('Unreachable'))),
  };
  return Object.assign(device, {
    ownFolder,
    reach,
    backups: () => new Backups({ journal: device.journal, ownFolder, place, deviceName }),
  });
}

/** The steps that the restore screen takes. */
export async function restoreFrom(journal: Journal, backup: Backup) {
  const restorable = await checkBackup(backup);
  const photos = await copyPhotos(journal, backup, photoIdsIn(restorable.records));
  try {
    return { missing: photos.missing, undo: await restore(journal, restorable, photos.rows) };
  } finally {
    photos.release();
  }
}
