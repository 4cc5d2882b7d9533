import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { openDatabaseAsync } from 'expo-sqlite';
import { DAY_MS } from '@/domain/days';
import { Journal } from '@/journal/journal';
import { purgeExpired } from '@/journal/purge';
import type { PhotoStore } from '@/platform/photos/store';
import { connect } from '@/storage/connection';
import { migrate } from '@/storage/migrations';
import { readdir, readFile, rm, writeFile } from './disk';
import { databaseFolder, storeDatabase } from './native-sqlite';
import { temporaryFolder } from './temporary';

function folderPhotoStore(folder = temporaryFolder()): PhotoStore {
  const pathOf = (id: string) => join(folder, `${id}.jpg`);
  return {
    write: async (jpegs) =>
      void (await Promise.all([...jpegs].map(([id, jpeg]) => writeFile(pathOf(id), jpeg)))),
    read: (id) =>
      readFile(pathOf(id)).then(
        (bytes) => new Uint8Array(bytes),
        () => null,
      ),
    list: async () => (await readdir(folder)).map((name) => basename(name, '.jpg')),
    remove: async (ids) => void (await Promise.all(ids.map((id) => rm(pathOf(id), { force: true })))),
  };
}

let emptyTables: Promise<Uint8Array> | undefined;

/** Making the tables takes longer than most tests do, so each new journal starts from a copy. */
async function makeEmptyTables() {
  const name = `${randomUUID()}.db`;
  const sqlite = await openDatabaseAsync(name);
  await migrate(connect(sqlite));
  await sqlite.closeAsync();
  return readFileSync(join(databaseFolder, name));
}

/** A journal on real SQLite and real files, with a clock that the test sets. */
export async function openDevice({
  now = '2027-03-10T12:00:00',
  currency = 'USD',
  name = `${randomUUID()}.db`,
} = {}) {
  if (!existsSync(join(databaseFolder, name))) storeDatabase(name, await (emptyTables ??= makeEmptyTables()));
  const photos = folderPhotoStore();
  const clock = { now: new Date(now) };
  const open = async () => {
    const sqlite = await openDatabaseAsync(name);
    return { sqlite, journal: await Journal.open({ sqlite, photos, now: () => clock.now, currency }) };
  };
  const device = {
    ...(await open()),
    photos,
    clock,
    async restart() {
      await device.journal.close();
      Object.assign(device, await open());
    },
  };
  return device;
}

/** The purge believes `time` only once the clock has gone on from it for a day. */
export async function purgeOnTwoDays(
  device: { journal: Journal; clock: { now: Date } },
  time: string | number,
) {
  for (const days of [0, 1]) {
    device.clock.now = new Date(new Date(time).getTime() + days * DAY_MS);
    await purgeExpired(device.journal);
  }
}
