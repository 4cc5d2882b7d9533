// Each edit writes a mark that nobody else uses. The test follows the marks, and knows nothing of lineages.
import fc from 'fast-check';
import { isAlive, kindNamed, photoIdsIn, recordsIn, type KindedRecord } from '@/domain/collection';
import { DAY_MS } from '@/domain/days';
import type { KindName } from '@/domain/kinds';
import type { Choice, Difference } from '@/domain/merge/difference';
import { contentOf } from '@/domain/merge/lineage';
import { withInstalment } from '@/domain/payments/instalments';
import { newCharacter, newEntry, newInstalment, newItem, newOrder, newPurchase } from '@/domain/records';
import { Refusal } from '@/domain/refusal';
import type { Purchase } from '@/domain/types';
import { DEVICE_ID } from '@/journal/device-state';
import { deleteRecords, saveRecord, undeleteRecords } from '@/journal/edits';
import { purgeExpired, purgeRecords } from '@/journal/purge';
import { undoablesOf, undoStored } from '@/journal/stored-undo';
import type { Undo } from '@/journal/undo';
import type { StoredFile } from '@/platform/files/types';
import { cloneOf, openBackedUpDevice, plainFolder, restoreFrom, type Device } from '@test/backups';
import { laggingView } from '@test/lagging-folder';
import { expectLogged } from '@test/log';
import { backupOf, mergeFrom, sync } from '@test/merging';
import { otherDevices } from '../status';

beforeEach(() => expectLogged('listing a backup’s files', 'taking in changes', 'reading a backup’s record'));

const PEACEFUL = {
  add: 3,
  edit: 14,
  link: 3,
  setClock: 2,
  restart: 1,
  lag: 3,
  visit: 8,
  sync: 3,
  saveFile: 2,
  merge: 3,
};
const WEIGHTS = {
  ...PEACEFUL,
  delete: 3,
  undelete: 1,
  purge: 1,
  undoEdit: 1,
  restore: 1,
  undoMergeOrRestore: 3,
};
type Action = keyof typeof WEIGHTS;

interface Step {
  action: Action;
  device: number;
  which: number;
  how: number;
}

function anySteps(weights: Partial<typeof WEIGHTS>): fc.Arbitrary<Step[]> {
  const actions = Object.entries(weights).flatMap(([action, weight]) =>
    Array<Action>(weight).fill(action as Action),
  );
  const step = fc.record({
    action: fc.constantFrom(...actions),
    device: fc.nat(2),
    which: fc.nat(99),
    how: fc.nat(99),
  });
  return fc.array(fc.noBias(step), { maxLength: 70, size: 'max' });
}

const marksIn = (value: unknown): string[] => JSON.stringify(value).match(/mark\d+x/g) ?? [];
const pick = <Value>(values: readonly Value[], which: number) => values[which % values.length];
const shownOn = ({ journal }: Device) => recordsIn(journal.snapshot).filter(({ record }) => isAlive(record));

const price = { totalPrice: 100_00 };
const MAKERS: Record<KindName, (id: string, mark: string) => object> = {
  items: (id, name) => newItem({ id, name, purchase: newPurchase(price) }),
  characters: (id, name) => newCharacter({ id, name }),
  orders: (id, name) =>
    newOrder({ id, name, ...price, lines: [{ itemId: 'record-1', price: null, deliveredAt: null }] }),
  entries: (id, text) => newEntry({ id, text, day: '2020-01-01' }),
};

const withFee = (purchase: Purchase, id: string) =>
  withInstalment(purchase, newInstalment('shipping', { id, amount: 5_00, addedToTotal: true }));

/** All the edits that a record's description allows. `mayWrite` says which of its texts may be written over. */
function editsOf({ kind, record }, mark: string, mayWrite: (index: number) => boolean): object[] {
  const { fields } = kindNamed(kind);
  const texts = ['name', 'notes', 'profile', 'text', 'store', 'orderNumber'].filter((key) => key in fields);
  return [
    ...texts.filter((_, index) => mayWrite(index)).map((key) => ({ [key]: mark })),
    fields.tags && { tags: [...record.tags, mark] },
    fields.photoIds && record.photoIds.length < 3 && { photoIds: [mark, ...record.photoIds] },
    record.purchase && mayWrite(2) && { purchase: { ...record.purchase, store: mark } },
    record.purchase && { purchase: withFee(record.purchase, mark) },
    record.instalments && withFee(record, mark),
  ].filter(Boolean);
}

class Story {
  /** Marks that must outlive the story, since nobody who saw one has removed it or decided against it. */
  readonly owed = new Set<string>();
  readonly shared = plainFolder();
  readonly views = [0, 1, 2].map(() => laggingView(this.shared));
  readonly devices: Device[] = [];
  private readonly files: StoredFile[] = [];
  private readonly undos = new Map<Device, Undo>();
  private marks = 0;

  /** In a peaceful story each device has fields of its own, though all add to the same lists. */
  constructor(private readonly isPeaceful: boolean) {}

  chooser(how: number) {
    return ({ key, options }: Difference): Choice => {
      if (this.isPeaceful) throw new Error(`Asked about ${key}`);
      const choice = pick(Object.keys(options) as Choice[], how++)!;
      const [, , values] = JSON.parse(key);
      if (choice !== 'both') {
        const kept = marksIn(values[choice]);
        for (const mark of marksIn(values)) if (!kept.includes(mark)) this.owed.delete(mark);
      }
      return choice;
    };
  }

  /** The third device is set up when it is first used, often from the first one's system backup. */
  async deviceAt(index: number, how: number): Promise<Device> {
    const now = ['2027-03-10T12:00:00', '2021-01-01T00:00:00', '2031-07-07T07:00:00'][index]!;
    const { folder } = this.views[index]!;
    if (this.devices[index]) return this.devices[index];
    if (index < 2 || how % 3 === 0)
      return (this.devices[index] = await openBackedUpDevice(now, folder, { now }));
    this.undos.delete(this.devices[0]!);
    return (this.devices[index] = await cloneOf(this.devices[0]!, folder));
  }

  /** Something that the collector does with the journal before her eyes. */
  private async knowingly(device: Device, act: () => Promise<unknown> | undefined) {
    const before = marksIn(shownOn(device));
    await act();
    const after = marksIn(shownOn(device));
    for (const mark of before) if (!after.includes(mark)) this.owed.delete(mark);
  }

  private edit(device: Device, write: (mark: string) => Promise<Undo> | undefined) {
    const mark = `mark${++this.marks}x`;
    return this.knowingly(device, async () => {
      await device.photos.write(new Map([[mark, new TextEncoder().encode(mark)]]));
      const undo = await write(mark);
      if (undo) this.undos.set(device, undo);
      if (marksIn(shownOn(device)).includes(mark)) this.owed.add(mark);
    });
  }

  async play({ action, device: index, which, how }: Step) {
    const device = await this.deviceAt(index, how);
    const { journal } = device;
    const shown = pick(shownOn(device), which);
    const deleted = pick(
      recordsIn(journal.snapshot).filter(({ record }) => !isAlive(record)),
      which,
    );
    const character = pick(journal.snapshot.characters, how);
    // Any file at all, so that they arrive late, twice and out of order.
    const file = pick([...this.files].reverse(), how % 2 ? which : 0);
    const edit = (write: Parameters<Story['edit']>[1]) => this.edit(device, write);
    const save = ({ kind, record }: KindedRecord, values?: object) =>
      saveRecord(journal, kind, { ...record, ...values });
    const mayWrite = (field: number) => !this.isPeaceful || field % 3 === index;
    const refused = (error: unknown) => expect(error).toBeInstanceOf(Refusal);
    const actions: Record<Action, () => unknown> = {
      add: () => {
        const [kind, make] = pick(Object.entries(MAKERS), how)!;
        return edit((mark) => save({ kind, record: make(`record-${this.marks}`, mark) } as KindedRecord));
      },
      edit: () => edit((mark) => shown && save(shown, pick(editsOf(shown, mark, mayWrite), how))),
      link() {
        const links: string[] | undefined = shown?.record.ocIds;
        if (!links || !character || !mayWrite(0)) return;
        const ocIds = links.includes(character.id)
          ? links.filter((id) => id !== character.id)
          : [...links, character.id];
        return edit(() => save(shown!, { ocIds }));
      },
      delete: () => edit(() => shown && deleteRecords(journal, shown.kind, [shown.record.id])),
      undelete: () => edit(() => deleted && undeleteRecords(journal, deleted.kind, [deleted.record.id])),
      purge: () =>
        this.knowingly(device, () =>
          deleted && how % 2 ? purgeRecords(journal, [deleted.record.id]) : purgeExpired(journal),
        ),
      undoEdit: () => this.knowingly(device, () => this.undos.get(device)?.().catch(refused)),
      setClock: () => (device.clock.now = new Date(device.clock.now.getTime() + (how - 30) * DAY_MS)),
      restart: () => Promise.all([this.undos.delete(device), device.restart()]),
      lag: () => this.views[index]!.lag(how % 3 === 0 ? null : which),
      visit: () => device.visit(),
      sync: () =>
        sync(device, this.chooser(how)).catch(
          (error) => (this.views[index]!.isLagging() && error instanceof Refusal) || Promise.reject(error),
        ),
      saveFile: async () => this.files.push(await backupOf(device)),
      merge: () => file && mergeFrom(journal, file, this.chooser(how)),
      restore: () => this.knowingly(device, () => file && restoreFrom(journal, file)),
      undoMergeOrRestore() {
        const undoable = pick(undoablesOf(journal.snapshot, journal.now()).slice(0, 2), which);
        return undoable && undoStored(journal, undoable.key).catch(refused);
      },
    };
    await actions[action]();
  }
}

const step = (action: Action, device: number, how = 0): Step => ({ action, device, which: 0, how });
const OPENING = [
  ...[0, 1, 2, 3].map((kind) => step('add', 0, kind)),
  step('link', 0),
  ...[0, 1, 0].map((device) => step('sync', device)),
];
const MAX_ROUNDS = 6;

const sortedLinks = (record) => ({ ...record, ocIds: record.ocIds && [...record.ocIds].sort() });

async function playOut(story: Story, steps: Step[]) {
  for (const next of [...OPENING, ...steps, step('visit', 2, steps.length)]) await story.play(next);
  const { devices } = story;
  for (const view of story.views) await view.lag(null);
  for (let round = 0, isQuiet = false; !isQuiet; round++) {
    expect(round).toBeLessThan(MAX_ROUNDS);
    isQuiet = true;
    for (const device of devices) {
      const { read, wrote } = await sync(device, story.chooser(round));
      if (read || wrote) isQuiet = false;
    }
  }

  // An order whose item is deleted shows nowhere, and each device purges it in its own time.
  const journals = devices.map((device) =>
    shownOn(device)
      .filter(({ kind }) => kind !== 'orders' || isAlive(device.journal.snapshot.item('record-1') ?? null))
      .map(({ record }) => contentOf(sortedLinks(record)))
      .sort(),
  );
  expect(journals).toEqual([journals[0], journals[0], journals[0]]);
  const kept = marksIn(devices.map(shownOn));
  expect([...story.owed].filter((mark) => !kept.includes(mark))).toEqual([]);
  // A clone keeps its original's id for as long as neither has written anything.
  const ids = new Set(devices.map(({ journal }) => journal.snapshot.device(DEVICE_ID)));
  for (const device of devices) {
    const { journal, photos } = device;
    const listing = await device.visit();
    const { items, orders } = journal.snapshot;
    expect(await photos.list()).toEqual(expect.arrayContaining(photoIdsIn(shownOn(device))));
    for (const { totalPrice, instalments } of [...items.map((item) => item.purchase!), ...orders])
      expect(totalPrice).toBe(100_00 + 5_00 * instalments.length);
    const others = otherDevices(journal.snapshot, listing).map(({ isInSync }) => isInSync);
    expect(others).toEqual(Array(ids.size - 1).fill(true));
    for (const { id, missingPhotos = 0 } of listing.backups.filter(({ isOwn }) => isOwn)) {
      await device.backups().reviewRestore(id);
      const { backup, records } = device.backups().state.getState().review!.preview;
      const read = await Promise.all(photoIdsIn(records).map((photo) => backup.photoFile(photo)?.read()));
      expect(read.filter((bytes) => !bytes)).toHaveLength(missingPhotos);
    }
    await journal.close();
  }
}

const seed = Number(process.env.MERGE_SEED ?? 6);
const runs = Number(process.env.MERGE_RUNS ?? 18);

test('three devices with wrong clocks end with the same journal, stop writing, and lose no edit and no photo', async () => {
  const property = fc.asyncProperty(anySteps(WEIGHTS), (steps) => playOut(new Story(false), steps));
  await fc.assert(property, { seed, numRuns: runs });
}, 600_000);

test('edits to different fields never ask', async () => {
  const property = fc.asyncProperty(anySteps(PEACEFUL), (steps) => playOut(new Story(true), steps));
  await fc.assert(property, { seed, numRuns: Math.ceil(runs / 2) });
}, 600_000);
