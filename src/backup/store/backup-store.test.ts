// One contract for every place that holds backups.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileAt, plainFolder } from '@test/backups';
import { expectLogged } from '@test/log';
import { temporaryFolder } from '@test/temporary';
import { phone } from '@test/doubles/expo-file-system';
import { icloud } from '@test/doubles/react-native-cloud-storage';
import { backupPlace as android } from '@/platform/backup-place/index.android';
import { backupPlace as ios } from '@/platform/backup-place/index.ios';
import { openOwnFolder } from '@/platform/files/folder';
import { readText, type Folder } from '@/platform/files/types';
import { openDevice } from '@test/device';
import { checksumOf } from '@/journal/checksums';
import type { BackupRecord } from '../format/record';
import { BackupStore } from './backup-store';
import { interruptible } from './interruptible';
import { PhotoPool } from './photo-pool';

beforeEach(() => expectLogged('reading a backup’s record', 'fetching a backup'));
beforeEach(() => [phone.wipe(), icloud.wipe()]);

const CONTENT = 'PK and the rest of an archive';

const recordOf = (id: string, createdAt = '2027-03-01T00:00:00.000Z'): BackupRecord => ({
  id,
  createdAt,
  deviceName: 'iPad',
  itemCount: 1,
  sizeBytes: CONTENT.length,
  schemaVersion: 1,
  deviceId: id,
  automatic: false,
  changeCount: 1,
});

async function phoneArchive(id: string) {
  const outbox = await openOwnFolder('outbox');
  await outbox.create(`${id}.zip`, (append) => append([new TextEncoder().encode(CONTENT)]));
  return outbox.open(`${id}.zip`);
}

async function pickedFolder() {
  phone.pickedFolder = temporaryFolder();
  await android.choose!();
  return (await android.connect())!;
}

const PLACES: Record<string, () => Promise<Folder>> = {
  'a plain folder': async () => plainFolder(),
  "the app's own storage": () => openOwnFolder('backups'),
  'a folder picked on Android': pickedFolder,
  iCloud: async () => (await ios.connect())!,
};

describe.each(Object.keys(PLACES))('%s', (place) => {
  let folder: Folder;
  let store: BackupStore;
  beforeEach(async () => (store = new BackupStore((folder = await PLACES[place]!()))));

  async function upload(record: BackupRecord) {
    const archive = await phoneArchive(record.id);
    await store.upload(
      record,
      place === 'a plain folder' ? await fileAt(decodeURI(String(archive.source).slice(7))) : archive,
    );
  }

  it('lists what was uploaded, the newest first, in the documented layout', async () => {
    const records = [recordOf('new', '2027-03-02T00:00:00.000Z'), recordOf('old')];
    expect(await store.list()).toEqual([]);
    for (const record of records) await upload(record);
    expect(await store.list()).toEqual(records);
    expect((await folder.list()).sort()).toEqual([
      'index.json',
      'new.json',
      'new.zip',
      'old.json',
      'old.zip',
    ]);
    expect(JSON.parse(await readText(await folder.open('index.json')))).toEqual(records);
  });

  it('gives the same bytes back, twice, and in parts', async () => {
    await upload(recordOf('a'));
    expect(await readText(await store.download('a'))).toBe(CONTENT);
    expect(new TextDecoder().decode(await (await store.download('a')).read(22, 100))).toBe('archive');
  });

  it('replaces the remains of an earlier try', async () => {
    await folder.write('a.zip', 'PK');
    await folder.write('a.json', '{"id":');
    await upload(recordOf('a'));
    expect([await store.list(), await readText(await store.download('a'))]).toEqual([
      [recordOf('a')],
      CONTENT,
    ]);
  });

  it('lists no ZIP without its record, no record without its ZIP, and no damaged record', async () => {
    for (const name of ['cut.zip', 'damaged.zip', 'damaged.json']) await folder.write(name, 'PK');
    await folder.write('early.json', JSON.stringify(recordOf('early')));
    expect(await store.list()).toEqual([]);
  });

  it('keeps photos in a folder of their own, and writes again one that was cut short', async () => {
    const { journal, photos } = await openDevice();
    const jpeg = new TextEncoder().encode('a picture');
    await photos.write(
      new Map([
        ['a', jpeg],
        ['b', jpeg],
      ]),
    );
    const pool = await folder.subfolder('photos');
    const write = jest.spyOn(pool, 'write').mockRejectedValue(new Error('Ended'));
    await expect(
      (await PhotoPool.open({ ...folder, subfolder: async () => pool })).fill(journal, ['a', 'b'], {}),
    ).rejects.toThrow('Ended');
    write.mockRestore();
    await pool.write('a.jpg', jpeg.slice(0, 2));
    await (await PhotoPool.open(folder)).fill(journal, ['a', 'b', 'lost'], {});
    const file = (await PhotoPool.open(folder)).fileOf({
      id: 'a',
      width: 1,
      height: 1,
      crc32: checksumOf(jpeg),
      sha1: null,
    });
    expect([(await pool.list()).sort(), [...(await file!.read())!], await store.list()]).toEqual([
      ['a.jpg', 'b.jpg'],
      [...jpeg],
      [],
    ]);
  });

  it('removes a backup, and does not mind one that is gone', async () => {
    await upload(recordOf('a'));
    await store.remove(['a']);
    await store.remove(['a']);
    expect(await folder.list()).toEqual(['index.json']);
    await expect(store.download('a')).rejects.toThrow('could not be fetched');
  });
});

describe('iCloud', () => {
  async function evictedBackup() {
    const store = new BackupStore((await ios.connect())!);
    await store.upload(recordOf('a'), await phoneArchive('a'));
    icloud.evict();
    return store;
  }

  it('lists, downloads and removes files that are only in the cloud', async () => {
    const store = await evictedBackup();
    expect([await store.list(), await readText(await store.download('a'))]).toEqual([
      [recordOf('a')],
      CONTENT,
    ]);
    icloud.evict();
    await store.remove(['a']);
    expect(await (await ios.connect())!.list()).toEqual(['index.json']);
  });

  it('stops waiting for a download when it is cancelled', async () => {
    await evictedBackup();
    icloud.isOnline = false;
    const controller = new AbortController();
    const download = new BackupStore((await interruptible(ios, () => controller.signal).connect())!).download(
      'a',
    );
    controller.abort();
    await expect(download).rejects.toThrow('could not be fetched');
  });

  it('clears an upload that broke off', async () => {
    const folder = (await ios.connect())!;
    icloud.breaksUploads = true;
    await expect(new BackupStore(folder).upload(recordOf('a'), await phoneArchive('a'))).rejects.toThrow(
      'ERR_WRITE_ERROR',
    );
    expect(await folder.list()).toEqual(['index.json']);
  });

  it('cannot be reached when signed out', async () => {
    icloud.isSignedIn = false;
    await expect(ios.connect()).rejects.toThrow('Not signed in');
  });
});

describe('a folder on Android', () => {
  it('is none after a cancelled choice, and cannot be reached once its grant is withdrawn', async () => {
    expect([await android.choose!(), await android.connect()]).toEqual([false, null]);
    await pickedFolder();
    phone.grantWithdrawn = true;
    await expect(android.connect()).rejects.toThrow('Missing permission');
  });

  it.each([
    ['com.android.externalstorage.documents/tree/primary:Dolls', true],
    ['com.android.externalstorage.documents/tree/1A2B-3C4D:Dolls', false],
    ['org.nextcloud.documents/tree/Dolls', false],
  ])('at %s lies on the phone itself: %s', async (address, isOnDevice) => {
    mkdirSync((phone.pickedFolder = join(temporaryFolder(), address)), { recursive: true });
    await android.choose!();
    expect((await android.connect())!.isOnDevice).toBe(isOnDevice);
  });

  it('does not list a copy that came out short', async () => {
    const store = new BackupStore(await pickedFolder());
    phone.cutsCopiesShort = true;
    await expect(store.upload(recordOf('a'), await phoneArchive('a'))).rejects.toThrow('bytes were copied');
    expect(await store.list()).toEqual([]);
  });
});
