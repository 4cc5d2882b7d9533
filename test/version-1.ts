import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { openDatabaseAsync } from 'expo-sqlite';
import { openDevice } from './device';
import { storeDatabase } from './native-sqlite';

export const fixturePath = (name: string) => join(__dirname, 'fixtures/version-1', name);

/** What version 1 itself showed. */
export const expected = JSON.parse(readFileSync(fixturePath('expected.json'), 'utf8'));

export const fixturePhotos = new Map(
  readdirSync(fixturePath('photos')).map((name) => [
    basename(name, '.jpg'),
    new Uint8Array(readFileSync(fixturePath(`photos/${name}`))),
  ]),
);

function storeVersionOne() {
  const name = `${randomUUID()}.db`;
  storeDatabase(name, gunzipSync(readFileSync(fixturePath('journal.db.gz'))));
  return name;
}

export const versionOneSqlite = () => openDatabaseAsync(storeVersionOne());

export async function openVersionOneDevice() {
  const device = await openDevice({ name: storeVersionOne(), now: expected.now });
  await device.photos.write(fixturePhotos);
  return device;
}
