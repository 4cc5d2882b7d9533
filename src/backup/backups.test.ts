import { openBackedUpDevice, plainFolder, restoreFrom } from '@test/backups';
import { DAY_MS } from '@/domain/days';
import { newItem } from '@/domain/records';
import { saveItem } from '@/journal/edits';
import { readText } from '@/platform/files/types';
import { BACKUP_FAILED, isBackupDue } from './backup-state';
import { Cancelled } from '@/journal/progress';

type Device = Awaited<ReturnType<typeof openBackedUpDevice>>;

const add = (device: Device, name: string) => saveItem(device.journal, newItem({ name }));
const isDue = (device: Device) => isBackupDue(device.journal.snapshot, device.clock.now);
const pass = (device: Device, days: number) =>
  (device.clock.now = new Date(device.clock.now.getTime() + days * DAY_MS));
const zipsIn = async (folder: { list(): Promise<string[]> }) =>
  (await folder.list()).filter((name) => name.endsWith('.zip'));

async function twoDevices() {
  const shared = plainFolder();
  return {
    shared,
    phone: await openBackedUpDevice('Phone', shared),
    tablet: await openBackedUpDevice('iPad', shared),
  };
}

describe('two devices over one folder', () => {
  it("the second lists and restores the first's backup", async () => {
    const { phone, tablet } = await twoDevices();
    await add(phone, 'Head');
    await phone.backups().backUp(false);
    const { backups } = await tablet.backups().refresh();
    expect(backups).toMatchObject([{ deviceName: 'Phone', itemCount: 1, isInPlace: true }]);
    await restoreFrom(tablet.journal, await tablet.backups().open(backups[0]!.id));
    expect(tablet.journal.snapshot.items).toEqual(phone.journal.snapshot.items);
  });

  it('an empty new device displaces nothing', async () => {
    const { phone, tablet } = await twoDevices();
    await add(phone, 'Head');
    await phone.backups().backUpChanges();
    await tablet.journal.write({ settings: { theme: 'dark', currency: 'EUR' } });
    pass(tablet, 90);
    expect(isDue(tablet)).toBe(false);
    expect((await tablet.backups().backUpChanges()).backups).toMatchObject([{ deviceName: 'Phone' }]);
  });

  it('both back up at once, and both backups are listed', async () => {
    const { shared, phone, tablet } = await twoDevices();
    await Promise.all([add(phone, 'Head'), add(tablet, 'Wig')]);
    await Promise.all([phone.backups().backUp(true), tablet.backups().backUp(true)]);
    // As iCloud does when two devices write it.
    await shared.writeText('index.json', '[]');
    expect((await phone.backups().refresh()).backups.map((backup) => backup.deviceName).sort()).toEqual([
      'Phone',
      'iPad',
    ]);
    await phone.backups().backUp(false);
    expect(JSON.parse(await readText(await shared.open('index.json')))).toHaveLength(3);
  });
});

describe('automatic backups', () => {
  it('are due after a change and a day, unless they are turned off', async () => {
    const { phone } = await twoDevices();
    await add(phone, 'Head');
    expect(isDue(phone)).toBe(true);
    await phone.backups().backUpChanges();
    pass(phone, 2);
    expect(isDue(phone)).toBe(false);
    await add(phone, 'Wig');
    expect(isDue(phone)).toBe(true);
    pass(phone, -1.5);
    expect(isDue(phone)).toBe(false);
    pass(phone, 5);
    await phone.journal.write({ settings: { autoBackup: false } });
    expect(isDue(phone)).toBe(false);
  });

  it('are tried again at the next launch after a failure', async () => {
    const { phone, shared } = await twoDevices();
    await add(phone, 'Head');
    jest.spyOn(phone.ownFolder, 'create').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(phone.backups().backUp(true)).rejects.toThrow('ENOSPC');
    await phone.restart();
    expect([phone.journal.snapshot.device(BACKUP_FAILED), isDue(phone)]).toEqual([true, true]);
    await phone.backups().backUpChanges();
    expect([phone.journal.snapshot.device(BACKUP_FAILED), (await zipsIn(shared)).length]).toEqual([false, 1]);
  });

  it('keep a week-old and a month-old one through daily use, and all that are manual or of another device', async () => {
    const { phone, tablet, shared } = await twoDevices();
    await add(tablet, 'Wig');
    await tablet.backups().backUp(true);
    await phone.backups().backUp(false);
    for (let day = 1; day <= 75; day++) {
      pass(phone, 1);
      await add(phone, 'Head');
      const { backups } = await phone.backups().backUpChanges();
      const own = backups.filter((backup) => backup.automatic && backup.deviceName === 'Phone');
      const ages = own.map((backup) => (phone.clock.now.getTime() - Date.parse(backup.createdAt)) / DAY_MS);
      expect([backups.length - own.length, ages.length <= 6, ages.slice(0, 2)]).toEqual([
        2,
        true,
        day > 1 ? [0, 1] : [0],
      ]);
      if (day > 8) expect(ages.some((age) => age >= 7 && age < 30)).toBe(true);
      if (day > 31) expect(ages.some((age) => age >= 30)).toBe(true);
    }
    expect([(await zipsIn(shared)).length <= 8, (await zipsIn(phone.ownFolder)).length]).toEqual([true, 1]);
  });
});

it('keeps a copy while the place is away, says so, and uploads it once the place is back', async () => {
  const { phone, shared } = await twoDevices();
  phone.reach.isUp = false;
  await phone.backups().backUp(false);
  expect(await phone.backups().backUp(false)).toMatchObject({
    place: 'unavailable',
    backups: [{ isInPlace: false }, { isInPlace: false }],
  });
  phone.reach.isUp = true;
  expect(await phone.backups().refresh()).toMatchObject({
    place: 'ready',
    backups: [{ isInPlace: true }, { isInPlace: true }],
  });
  expect([(await zipsIn(shared)).length, (await zipsIn(phone.ownFolder)).length]).toEqual([2, 1]);
});

it('leaves nothing of a backup that is cancelled or interrupted', async () => {
  const { phone } = await twoDevices();
  const controller = new AbortController();
  controller.abort();
  await expect(phone.backups().backUp(false, { signal: controller.signal })).rejects.toBeInstanceOf(
    Cancelled,
  );
  expect([await zipsIn(phone.ownFolder), phone.journal.snapshot.device(BACKUP_FAILED)]).toEqual([[], false]);
  await phone.ownFolder.writeText('ended-halfway.zip', 'PK');
  expect([(await phone.backups().refresh()).backups, await zipsIn(phone.ownFolder)]).toEqual([[], []]);
});

it('deletes a backup everywhere', async () => {
  const { phone, shared } = await twoDevices();
  const { backups } = await phone.backups().backUp(false);
  await phone.backups().remove(backups[0]!);
  expect([await zipsIn(shared), await zipsIn(phone.ownFolder)]).toEqual([[], []]);
});
