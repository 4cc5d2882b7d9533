// Fails each file and database operation in turn, then reopens: the journal is wholly the old or wholly the new.
import { openBackedUpDevice, plainFolder, restoreFrom, type Device } from '@test/backups';
import { expectLogged } from '@test/log';
import { backupOf } from '@test/merging';
import { photoIdsIn, recordsIn } from '@/domain/collection';
import { newInstalment, newItem, newMakeupSession, newPurchase } from '@/domain/records';
import { saveItem } from '@/journal/edits';
import { purgeExpired } from '@/journal/purge';
import { readLineages } from '@/storage/lineages';

const photographed = (id: string, name: string) =>
  newItem({
    id,
    name,
    photoIds: [name],
    makeup: [newMakeupSession({ id })],
    purchase: newPurchase({ instalments: [newInstalment('final', { id })] }),
  });

async function saveWithPhoto({ photos, journal }: Device, id: string, name: string) {
  journal.photoKeeper.keepUntilSaved(name);
  await photos.write(new Map([[name, new Uint8Array([1, 2, 3])]]));
  await saveItem(journal, photographed(id, name));
}

/** From the given operation on, either that one fails, or all do, as when the app is ended. */
function sabotage(targets: object[], failAt: number, isFatal: boolean) {
  let count = 0;
  const spies = targets.flatMap((target) =>
    ['execAsync', 'prepareAsync', 'write', 'read', 'list', 'remove', 'open', 'put', 'sizeOf', 'create']
      .filter((method) => method in target)
      .map((method) => {
        const methods = target as Record<string, (...parameters: unknown[]) => Promise<unknown>>;
        const original = methods[method]!.bind(target);
        return jest
          .spyOn(methods, method)
          .mockImplementation((...parameters) =>
            ++count === failAt || (isFatal && count > failAt)
              ? Promise.reject(new Error('Injected fault'))
              : original(...parameters),
          );
      }),
  );
  return () => {
    for (const spy of spies) spy.mockRestore();
    return count >= failAt;
  };
}

async function stateOf(device: Device) {
  await device.restart();
  await purgeExpired(device.journal);
  expect(await device.photos.list()).toEqual(
    expect.arrayContaining(photoIdsIn(recordsIn(device.journal.snapshot))),
  );
  const revisions = [...(await readLineages(device.journal.database))].map(
    ([id, lineage]) => `${id} ${lineage.length}`,
  );
  return {
    items: [...device.journal.snapshot.items].sort((a, b) => a.id.localeCompare(b.id)),
    revisions: revisions.sort(),
  };
}

beforeEach(() => expectLogged('Injected fault', 'reaching the backup folder'));

const OPERATIONS: Record<string, (device: Device) => Promise<() => Promise<unknown>>> = {
  save: async (device) => () => saveWithPhoto(device, 'head', 'renamed'),
  backup: async (device) => () => device.backups().backUpNow(),
  'light backup': async (device) => () => device.backups().keepUp('change'),
  async restore(device) {
    const other = await openBackedUpDevice('iPad', null);
    await saveWithPhoto(other, 'head', 'theirs');
    await saveWithPhoto(other, 'wig', 'wig');
    const backup = await backupOf(other);
    return () => restoreFrom(device.journal, backup);
  },
};

describe.each([false, true])('with the app ended at the fault: %s', (isFatal) => {
  it.each(Object.keys(OPERATIONS))('a %s is all or nothing', async (name) => {
    async function run(failAt: number) {
      const shared = plainFolder();
      const device = await openBackedUpDevice('Phone', shared);
      await saveWithPhoto(device, 'head', 'head');
      await saveWithPhoto(device, 'body', 'body');
      const operation = await OPERATIONS[name]!(device);
      const pool = await shared.subfolder('photos');
      shared.subfolder = async () => pool;
      const stop = sabotage([device.sqlite, device.photos, device.ownFolder, shared, pool], failAt, isFatal);
      const succeeded = await operation().then(
        () => true,
        () => false,
      );
      const wasHit = stop();
      // As SQLite does with a transaction that an ended app left open.
      await device.sqlite.execAsync('savepoint any; rollback');
      const state = await stateOf(device);
      await device.journal.write({ settings: { autoBackup: false } });
      for (const { id } of (await device.visit()).backups) {
        await device.backups().reviewRestore(id);
        const { backup } = device.backups().state.getState().review!.preview;
        expect([backup.ids.items.length, await backup.photoFile('body')?.read()]).toEqual([
          2,
          new Uint8Array([1, 2, 3]),
        ]);
      }
      return { wasHit, succeeded, state };
    }

    const [{ state: old }, { state: done }] = [await run(1), await run(Infinity)];
    let failAt = 1;
    for (let outcome = await run(failAt); outcome.wasHit; outcome = await run(++failAt)) {
      expect(outcome.state).toEqual(outcome.succeeded ? done : old);
    }
    expect(failAt).toBeGreaterThan(8);
    expect(old.items.map((item) => item.name)).toEqual(['body', 'head']);
  });
});
