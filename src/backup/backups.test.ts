import { execSync } from 'node:child_process';
import { cloneOf, fileAt, openBackedUpDevice, plainFolder, restoreFrom, type Device } from '@test/backups';
import { expectLogged } from '@test/log';
import { backupOf, sync } from '@test/merging';
import { fixturePath } from '@test/version-1';
import { DAY_MS, timeOf } from '@/domain/days';
import { newItem } from '@/domain/records';
import { DEVICE_ID } from '@/journal/device-state';
import { deleteItems, editItem, saveItem } from '@/journal/edits';
import { purgeExpired, purgeRecords } from '@/journal/purge';
import { readText, type Folder } from '@/platform/files/types';
import type { Listing } from './state';
import { BACKUP_FAILED, needsPlace, safetyOf } from './status';

beforeEach(() => expectLogged('reaching the backup folder'));

const jpegOf = (id: string, size = 100) => new TextEncoder().encode(id.padEnd(size));

/** An item whose id and photo are its name. */
async function add({ journal, photos }: Device, name: string, photoBytes?: number) {
  await photos.write(new Map([[name, jpegOf(name, photoBytes)]]));
  await saveItem(journal, newItem({ id: name, name, photoIds: [name] }));
}

async function removeForGood(device: Device, name: string) {
  await deleteItems(device.journal, [name]);
  await purgeRecords(device.journal, [name]);
  await device.restart();
  await purgeExpired(device.journal);
}

const pass = (device: Device, days: number) =>
  (device.clock.now = new Date(device.clock.now.getTime() + days * DAY_MS));
const zipsIn = async (folder: Folder) => (await folder.list()).filter((name) => name.endsWith('.zip'));
const wholesIn = ({ backups }: Listing) => backups.filter(({ light }) => !light);
const listingOf = (device: Device) => device.backups().state.getState().listing!;

async function twoDevices() {
  const shared = plainFolder();
  const phone = await openBackedUpDevice('Phone', shared);
  return {
    shared,
    pool: await shared.subfolder('photos'),
    phone,
    tablet: await openBackedUpDevice('iPad', shared),
  };
}

describe('two devices over one folder', () => {
  it.each([true, false])("the second lists and restores the first's backup (light: %s)", async (isLight) => {
    const { phone, tablet } = await twoDevices();
    await add(phone, 'Head');
    await (isLight ? phone.backups().keepUp('change') : phone.backups().backUpNow());
    const { backups } = await tablet.visit();
    expect(backups).toMatchObject([{ deviceName: 'Phone', itemCount: 1, isInPlace: true }]);
    await restoreFrom(tablet.journal, backups[0]!.id);
    expect([tablet.journal.snapshot.items, await tablet.photos.read('Head')]).toEqual([
      phone.journal.snapshot.items,
      jpegOf('Head'),
    ]);
  });

  it('an empty new device displaces nothing', async () => {
    const { phone, tablet } = await twoDevices();
    await add(phone, 'Head');
    await phone.backups().keepUp('change');
    await tablet.journal.write({ settings: { theme: 'dark', currency: 'EUR' } });
    pass(tablet, 90);
    expect((await tablet.visit()).backups).toMatchObject([{ deviceName: 'Phone' }]);
  });

  it('both back up at once, and both backups are listed', async () => {
    const { shared, phone, tablet } = await twoDevices();
    await Promise.all([add(phone, 'Head'), add(tablet, 'Wig')]);
    await Promise.all([phone, tablet].map((device) => device.backups().keepUp('change')));
    // As iCloud does when two devices write it.
    await shared.write('index.json', '[]');
    await phone.backups().backUpNow();
    expect(
      listingOf(phone)
        .backups.map((backup) => backup.deviceName)
        .sort(),
    ).toEqual(['Phone', 'Phone', 'iPad']);
    expect(JSON.parse(await readText(await shared.open('index.json')))).toHaveLength(3);
  });
});

describe('automatic backups', () => {
  it('are light after each change, and whole after a change and a day, unless they are turned off', async () => {
    const { phone } = await twoDevices();
    async function madeAfter(days: number, change?: () => Promise<unknown>) {
      const earlier = listingOf(phone)?.backups.map(({ id }) => id) ?? [];
      pass(phone, days);
      await change?.();
      const made = (await phone.visit()).backups.filter(({ id }) => !earlier.includes(id));
      return made.map(({ light }) => (light ? 'light' : 'whole'));
    }
    expect([
      await madeAfter(0, () => add(phone, 'Head')),
      await madeAfter(0.5, () => phone.journal.write({ settings: { leadDays: 7 } })),
      await madeAfter(1),
      await madeAfter(2),
      await madeAfter(-9, () => add(phone, 'Wig')),
      await madeAfter(2, () => phone.journal.write({ settings: { autoBackup: false } })),
    ]).toEqual([['light', 'whole'], ['light'], ['whole'], [], ['light', 'whole'], []]);
  });

  it('are tried again at the next launch after a failure', async () => {
    const { phone, shared } = await twoDevices();
    await add(phone, 'Head');
    await phone.journal.write({ settings: { autoBackup: false } });
    jest.spyOn(phone.ownFolder, 'create').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(phone.backups().backUpNow()).rejects.toThrow('ENOSPC');
    await phone.backups().keepUp('change');
    await phone.restart();
    expect(phone.journal.snapshot.device(BACKUP_FAILED)).toBe(true);
    await phone.visit();
    expect([phone.journal.snapshot.device(BACKUP_FAILED), (await zipsIn(shared)).length]).toEqual([false, 2]);
  });

  it('keep a day, a week and a month through daily use, one whole, and all that are manual or of another device', async () => {
    const { phone, tablet, shared } = await twoDevices();
    await add(tablet, 'Wig');
    await tablet.visit();
    await phone.backups().backUpNow();
    for (let day = 1; day <= 65; day++) {
      pass(phone, 1.01);
      await add(phone, `Head${day}`, 100_000);
      const { backups } = await phone.visit();
      const own = backups.filter(({ automatic, isOwn }) => automatic && isOwn);
      const ages = own.flatMap(({ light, createdAt }) =>
        light ? (phone.clock.now.getTime() - timeOf(createdAt)) / DAY_MS : [],
      );
      expect([
        backups.length - own.length,
        own.length - ages.length,
        ages.length <= 9,
        ages.slice(0, 2),
      ]).toEqual([3, 1, true, day > 1 ? [0, 1.01] : [0]]);
      if (day > 8) expect(ages.some((age) => age >= 7 && age < 30)).toBe(true);
      if (day > 31) expect(ages.some((age) => age >= 30)).toBe(true);
    }
    const bytes = parseInt(String(execSync(`cat $(find . -type f) | wc -c`, { cwd: shared.path })));
    expect([bytes / (65 * 100_000) < 2.2, (await zipsIn(phone.ownFolder)).length]).toEqual([true, 1]);
  }, 60_000);

  it('lose no history to one wrong reading of the clock', async () => {
    const { phone } = await twoDevices();
    for (let day = 1; day <= 10; day++)
      await Promise.all([pass(phone, 1), add(phone, `Head${day}`).then(phone.visit)]);
    const before = listingOf(phone)
      .backups.filter(({ light }) => light)
      .slice(0, 1)
      .concat(listingOf(phone).backups.slice(-1));
    pass(phone, 5 * 365);
    expect((await phone.visit()).backups).toEqual(expect.arrayContaining(before));
  });

  it('keep the earlier whole one while the newest does not read back', async () => {
    const { phone, shared } = await twoDevices();
    await add(phone, 'Head');
    const [earlier] = wholesIn(await phone.visit());
    pass(phone, 2);
    await add(phone, 'Wig');
    const put = jest.spyOn(shared, 'put').mockImplementation(async (file) => {
      const bytes = await file.read(0, file.size);
      bytes[Buffer.from(bytes).indexOf('Wig   ')]! ^= 1;
      await shared.write(file.name, bytes);
    });
    expect(wholesIn(await phone.visit())).toEqual([earlier]);
    put.mockRestore();
    expect(wholesIn(await phone.visit())).toMatchObject([{ itemCount: 2 }]);
  });

  it("of version 1 are the history until light ones take their places, and a twin's are left alone", async () => {
    const { phone, shared } = await twoDevices();
    const archive = await fileAt(fixturePath('backup.zip'));
    const ago = (days: number) => new Date(phone.clock.now.getTime() - days * DAY_MS).toISOString();
    const record = {
      deviceName: 'Phone',
      itemCount: 1,
      schemaVersion: 1,
      automatic: true,
      deviceId: phone.journal.snapshot.device(DEVICE_ID),
    };
    for (const [id, days, changeCount] of [
      ['month', 31, 1],
      ['week', 8, 2],
      ['last', 2, 3],
      ['twin', 1, 9],
    ] as const) {
      await shared.put({ ...archive, name: `${id}.zip` });
      await shared.write(`${id}.json`, JSON.stringify({ ...record, id, changeCount, createdAt: ago(days) }));
    }
    await phone.journal.write({ device: { changeCount: 3, lastBackup: { at: ago(2), changeCount: 3 } } });
    const left: string[][] = [];
    for (let day = 0; day < 46; day += 3) {
      await add(phone, `Head${day}`);
      left.push(
        (await phone.visit()).backups
          .filter(({ schemaVersion }) => schemaVersion === 1)
          .map(({ id }) => id)
          .sort(),
      );
      pass(phone, 3);
    }
    expect([left[0], left.at(-1)]).toEqual([['last', 'month', 'twin', 'week'], ['twin']]);
  });
});

describe('the pool', () => {
  it('gets each photo once, before the backup that names it, and gets back one that went missing', async () => {
    const { phone, shared, pool } = await twoDevices();
    shared.subfolder = async () => pool;
    const [write, put] = [jest.spyOn(pool, 'write'), jest.spyOn(shared, 'put')];
    await add(phone, 'Head');
    await phone.visit();
    const [read, list] = [jest.spyOn(phone.photos, 'read'), jest.spyOn(pool, 'list')];
    await editItem(phone.journal, 'Head', (item) => ({ ...item, notes: 'Chipped ear' }));
    await phone.backups().keepUp('change');
    expect([write, read, list].map(({ mock }) => mock.calls.length)).toEqual([1, 0, 0]);
    expect(write.mock.invocationCallOrder[0]).toBeLessThan(put.mock.invocationCallOrder[0]!);
    await pool.remove('Head.jpg');
    await phone.visit();
    expect(await pool.list()).toEqual(['Head.jpg']);
  });

  it('lets a photo go once no backup of any device has named it for 30 days', async () => {
    const { phone, tablet, pool } = await twoDevices();
    await Promise.all([add(phone, 'Head'), add(tablet, 'Wig')]);
    await tablet.visit();
    const { backups } = await phone.visit();
    await removeForGood(phone, 'Head');
    for (const backup of backups.filter(({ isOwn }) => isOwn)) await phone.backups().remove(backup);
    const held = [];
    for (const days of [0, 29, 2, 1]) {
      pass(phone, days);
      await phone.visit();
      held.push((await pool.list()).sort().join());
    }
    expect(held).toEqual(['Head.jpg,Wig.jpg', 'Head.jpg,Wig.jpg', 'Head.jpg,Wig.jpg', 'Wig.jpg']);
  });

  it('may be behind the backup: a photo that has half arrived is fetched later', async () => {
    const { phone, tablet, pool } = await twoDevices();
    await add(phone, 'Head');
    await phone.backups().keepUp('change');
    await pool.write('Head.jpg', jpegOf('Head', 50));
    await sync(tablet);
    expect([listingOf(tablet).missingPhotos, await tablet.photos.list()]).toEqual([1, []]);
    await pool.write('Head.jpg', jpegOf('Head'));
    await tablet.restart();
    expect([(await tablet.visit()).missingPhotos, await tablet.photos.read('Head')]).toEqual([
      0,
      jpegOf('Head'),
    ]);
  });

  it("is the app's own photos where there is no folder, which then stay while a light backup names them", async () => {
    const phone = await openBackedUpDevice('Phone', null);
    await add(phone, 'Head');
    await phone.backups().keepUp('change');
    const [light] = listingOf(phone).backups;
    await removeForGood(phone, 'Head');
    expect(await phone.photos.list()).toEqual(['Head']);
    await phone.backups().remove(light!);
    await purgeExpired(phone.journal);
    expect(await phone.photos.list()).toEqual([]);
  });

  it.each(['the pool', 'the whole backup'])(
    'a phone that got the database alone takes its photos from %s',
    async (source) => {
      const { phone, shared, pool } = await twoDevices();
      await add(phone, 'Head');
      const listing = await phone.visit();
      await (source === 'the pool' ? phone.backups().remove(wholesIn(listing)[0]!) : pool.remove('Head.jpg'));
      const clone = await cloneOf(phone, shared, { hasFiles: false });
      await clone.visit();
      await clone.visit();
      expect([await clone.photos.read('Head'), await pool.list()]).toEqual([jpegOf('Head'), ['Head.jpg']]);
    },
  );
});

describe('what the collector asks for', () => {
  it('deletes a backup from the folder too, if it got there while she was asked', async () => {
    const { phone, shared } = await twoDevices();
    await add(phone, 'Head');
    phone.reach.isUp = false;
    const backup = await phone.backups().backUpNow();
    phone.reach.isUp = true;
    await phone.backups().enterPlace();
    expect(await zipsIn(shared)).toContain(`${backup!.id}.zip`);
    await phone.backups().remove(backup!);
    expect(await zipsIn(shared)).not.toContain(`${backup!.id}.zip`);
  });

  it('is refused aloud while another task runs, and done once if she asks twice', async () => {
    const { phone, shared } = await twoDevices();
    await add(phone, 'Head');
    const backup = await phone.backups().backUpNow();
    const twice = Promise.all([phone.backups().backUpNow(), phone.backups().backUpNow()]);
    await expect(phone.backups().remove(backup!)).rejects.toThrow('still running');
    await twice;
    expect(await zipsIn(shared)).toHaveLength(2);
  });

  it('starts no automatic backup once she has turned them off, even in the middle of a round', async () => {
    const { phone, shared } = await twoDevices();
    await add(phone, 'Head');
    const { put } = shared;
    shared.put = (file) => phone.journal.write({ settings: { autoBackup: false } }).then(() => put(file));
    await phone.visit();
    expect(await zipsIn(shared)).toHaveLength(1);
  });
});

describe('what is said to be safe', () => {
  const elsewhereOf = (device: Device) => safetyOf(device.journal.snapshot, listingOf(device)).elsewhere;
  const isAdvised = (device: Device) =>
    needsPlace(device.journal.snapshot, listingOf(device), device.clock.now);

  it('is what the folder lists now, and a deleted backup is made again', async () => {
    const { phone, shared } = await twoDevices();
    await add(phone, 'Head');
    await phone.visit();
    await add(phone, 'Wig');
    expect(elsewhereOf(phone)).toMatchObject({ changesSince: 1 });
    for (const backup of listingOf(phone).backups) await phone.backups().remove(backup);
    expect([elsewhereOf(phone), await zipsIn(shared), await zipsIn(phone.ownFolder)]).toEqual([
      undefined,
      [],
      [],
    ]);
    await phone.visit();
    execSync('rm -r *', { cwd: shared.path });
    await phone.visit();
    expect([elsewhereOf(phone)!.changesSince, (await zipsIn(shared)).length]).toEqual([0, 2]);
    expect(await (await shared.subfolder('photos')).list()).toHaveLength(2);
  });

  it('is no folder on the phone itself, and a saved file only while it is fresh', async () => {
    const phone = await openBackedUpDevice('Phone', { ...plainFolder(), isOnDevice: true });
    await phone.visit();
    const advised = [isAdvised(phone)];
    for (const step of [
      () => add(phone, 'Head'),
      () => backupOf(phone),
      () => pass(phone, 8),
      () => add(phone, 'Wig'),
    ]) {
      await step();
      await phone.visit();
      advised.push(isAdvised(phone));
    }
    expect(advised).toEqual([false, true, false, false, true]);
  });

  it('counts the photos that a backup lacks', async () => {
    const { phone } = await twoDevices();
    await add(phone, 'Head');
    await phone.photos.remove(['Head']);
    expect([await phone.backups().backUpNow(), listingOf(phone)]).toMatchObject([
      { missingPhotos: 1 },
      { missingPhotos: 1 },
    ]);
  });
});

it('keeps a copy while the place is away, says so, and uploads it once the place is back', async () => {
  const { phone, shared } = await twoDevices();
  phone.reach.isUp = false;
  await phone.backups().backUpNow();
  await phone.backups().backUpNow();
  expect(listingOf(phone)).toMatchObject({
    place: 'unavailable',
    backups: [{ isInPlace: false }, { isInPlace: false }],
  });
  phone.reach.isUp = true;
  expect(await phone.visit()).toMatchObject({
    place: 'ready',
    backups: [{ isInPlace: true }, { isInPlace: true }],
  });
  expect([(await zipsIn(shared)).length, (await zipsIn(phone.ownFolder)).length]).toEqual([2, 1]);
});

it('leaves nothing of a backup that is cancelled or interrupted', async () => {
  const { phone } = await twoDevices();
  await add(phone, 'Head');
  await phone.journal.write({ settings: { autoBackup: false } });
  jest
    .spyOn(phone.photos, 'read')
    .mockImplementation(async () => (phone.backups().state.getState().task!.cancel(), null));
  expect(await phone.backups().backUpNow()).toBeUndefined();
  expect([await zipsIn(phone.ownFolder), phone.journal.snapshot.device(BACKUP_FAILED)]).toEqual([[], false]);
  await phone.ownFolder.write('ended-halfway.zip', 'PK');
  expect([(await phone.visit()).backups, await zipsIn(phone.ownFolder)]).toEqual([[], []]);
});

it('a folder that hangs holds up neither Cancel nor a backup as a file', async () => {
  const { phone, shared } = await twoDevices();
  const list = jest.spyOn(shared, 'list');
  const hanging = () => new Promise((hangs) => list.mockImplementationOnce(() => new Promise(hangs)));
  let isHanging = hanging();
  const syncing = phone.backups().syncNow();
  await isHanging;
  phone.backups().state.getState().task!.cancel();
  expect([await syncing, phone.backups().state.getState().task]).toEqual([undefined, null]);

  isHanging = hanging();
  const visiting = phone.visit();
  await isHanging;
  expect((await backupOf(phone)).size).toBeGreaterThan(0);
  expect((await visiting).place).toBe('ready');
});
