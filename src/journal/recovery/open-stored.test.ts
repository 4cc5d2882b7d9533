import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { openDatabaseAsync } from 'expo-sqlite';
import { phone } from '@test/doubles/expo-file-system';
import { expectLogged } from '@test/log';
import { databaseFolder, storeDatabase } from '@test/native-sqlite';
import expected from '@test/fixtures/version-1/expected.json';
import { mapKinds } from '@/domain/collection';
import { DATABASE, UPGRADE_COPY } from '@/platform/database-types';
import { openPhotoLibrary } from '@/platform/photos/library';
import { MIGRATIONS } from '@/storage/migrations';
import { Journal } from '../journal';
import { purgeRecords } from '../purge';
import { indexed } from '../snapshot';
import { DAMAGE, isDamageUntold, readDamagedDatabases, removeDamagedDatabases } from './damage';
import { openStoredJournal } from './open-stored';
import { UpgradeFailed } from './upgrade-copy';

const VERSION_1 = gunzipSync(readFileSync('test/fixtures/version-1/journal.db.gz'));
const PAGE = 32768;
const PHOTO_IDS = ['photo-1', 'photo-2'];
const [path, copyPath] = [join(databaseFolder, DATABASE), join(databaseFolder, UPGRADE_COPY)];
const photos = openPhotoLibrary();

/** One launch. It ends with the sweep that removes unused photos. */
async function launch(work?: (journal: Journal) => unknown, early?: Journal) {
  const now = () => new Date(expected.now);
  const journal = await openStoredJournal({ photos, now, currency: 'USD', early });
  await work?.(journal);
  await purgeRecords(journal, []);
  await journal.close();
  return journal.snapshot;
}

const damagedBytes = async () =>
  Promise.all((await readDamagedDatabases()).map(async (file) => Buffer.from(await file.read(0, file.size))));

async function installVersion1() {
  storeDatabase(DATABASE, VERSION_1);
  await photos.write(new Map(PHOTO_IDS.map((id) => [id, Uint8Array.of(1)])));
}

function damageDatabase(damage: (bytes: Buffer) => Buffer | null) {
  const bytes = damage(readFileSync(path));
  if (bytes) writeFileSync(path, bytes);
  else rmSync(path);
  return bytes;
}

beforeEach(() => {
  phone.wipe();
  jest.restoreAllMocks();
  expectLogged(
    'setting the journal aside',
    'reading the journal',
    'checking the database',
    'upgrading the journal',
    'checking an upgrade',
  );
});

const DAMAGES: [string, (bytes: Buffer) => Buffer | null][] = [
  ['missing', () => null],
  ['empty', () => Buffer.alloc(0)],
  ['cut short', (bytes) => bytes.subarray(0, bytes.length / 2)],
  ['with a bad header', (bytes) => bytes.fill(7, 0, 16)],
  ['without its version', (bytes) => bytes.fill(0, 60, 64)],
  ['with a bad first page', (bytes) => bytes.fill(7, 100, 200)],
  ['with a bad last page', (bytes) => bytes.fill(7, bytes.length - PAGE)],
];

describe.each([
  ['of version 1', installVersion1],
  ['of this version', () => installVersion1().then(() => launch())],
])('a journal %s', (_, install) => {
  it.each(DAMAGES)('%s keeps its bytes and photos until they are removed', async (__, damage) => {
    await install();
    const bytes = damageDatabase(damage);

    await launch();
    const snapshot = await launch(() => photos.write(new Map([['later-and-unused', Uint8Array.of(1)]])));
    expect([snapshot.items, isDamageUntold(snapshot)]).toEqual([[], true]);
    expect((await damagedBytes()).map((kept) => kept.equals(bytes!))).toEqual(bytes?.length ? [true] : []);
    expect(await photos.list()).toEqual(PHOTO_IDS);

    await launch(removeDamagedDatabases);
    expect((await launch()).device(DAMAGE)).toBeNull();
    expect([await photos.list(), await damagedBytes()]).toEqual([[], []]);
  });
});

it('takes a first start for one, and then misses a journal that had no photos', async () => {
  expect((await launch()).device(DAMAGE)).toBeNull();
  expect((await launch()).device(DAMAGE)).toBeNull();
  rmSync(path);
  expect(isDamageUntold(await launch())).toBe(true);
});

it.each([
  ['items, whose modules then have no owner', 'items'],
  ['characters, whose photos then look unused', 'ocs'],
])('lets no early sweep act when damage hides the %s', async (_, table) => {
  await installVersion1();
  const { settings } = await launch();
  const sqlite = await openDatabaseAsync(DATABASE);
  const roots = await sqlite.getAllAsync<{ rootpage: number }>(
    `select rootpage from sqlite_schema where name = '${table}'`,
  );
  await sqlite.closeAsync();
  const bytes = readFileSync(path);
  for (const { rootpage } of roots) bytes.writeUInt16BE(0, (rootpage - 1) * PAGE + 3);
  writeFileSync(path, bytes);

  const records = mapKinds(() => indexed([]));
  const early = new Journal(photos, () => new Date(), { isWhole: false, settings, device: {}, records });
  const sweep = jest.fn();
  void purgeRecords(early, []).then(sweep, sweep);
  const snapshot = await launch(undefined, early);
  expect(sweep).not.toHaveBeenCalled();
  expect([isDamageUntold(snapshot), await photos.list()]).toEqual([true, PHOTO_IDS]);
});

it('sets nothing aside when the device is at fault', async () => {
  await installVersion1();
  await launch();
  jest.spyOn(Journal, 'open').mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(launch()).rejects.toThrow('disk is full');
  const snapshot = await launch();
  expect([snapshot.items.length, snapshot.device(DAMAGE)]).toEqual([expected.items.length, null]);
});

describe('an upgrade', () => {
  /** The first page counts the writes, so a copy differs there. */
  const isVersion1 = (file: string) =>
    readFileSync(file).readUInt32BE(60) === 1 &&
    readFileSync(file).subarray(100).equals(VERSION_1.subarray(100));

  async function expectWholeAtNextLaunch() {
    const { items, device } = await launch();
    expect(items.map(({ name }) => name).sort()).toEqual(expected.items.map(({ name }) => name));
    expect([existsSync(copyPath), await photos.list()]).toEqual([false, PHOTO_IDS]);
    return device(DAMAGE);
  }

  beforeEach(installVersion1);

  it('falls back to its copy when it commits but the result does not open', async () => {
    MIGRATIONS[1]!.push('drop table settings');
    await expect(launch().finally(() => MIGRATIONS[1]!.pop())).rejects.toThrow(UpgradeFailed);
    expect(isVersion1(path)).toBe(true);
    expect(await expectWholeAtNextLaunch()).toBeNull();
  });

  it('starts again from its copy when the app ended before the result had opened', async () => {
    const sqlite = await openDatabaseAsync(DATABASE);
    await sqlite.execAsync('delete from items; pragma user_version = 2');
    await sqlite.closeAsync();
    storeDatabase(UPGRADE_COPY, VERSION_1);
    expect(await expectWholeAtNextLaunch()).toBeNull();
  });

  it.each(DAMAGES)('that left the database %s starts again from its copy', async (_, damage) => {
    storeDatabase(UPGRADE_COPY, VERSION_1);
    damageDatabase(damage);
    await expectWholeAtNextLaunch();
  });

  it.each(DAMAGES.slice(1))('ignores a copy that is %s', async (_, damage) => {
    storeDatabase(UPGRADE_COPY, damage(Buffer.from(VERSION_1))!);
    expect(await expectWholeAtNextLaunch()).toBeNull();
  });
});
