// Each edit writes a mark that nobody else uses. The test follows the marks, and knows nothing of lineages.
import fc from 'fast-check';
import { DAY_MS } from '@/domain/days';
import { withInstalment } from '@/domain/payments/instalments';
import { newCharacter, newInstalment, newItem, newPurchase } from '@/domain/records';
import { Refusal } from '@/domain/refusal';
import type { Item } from '@/domain/types';
import { deleteCharacter, saveCharacter } from '@/journal/character-edits';
import { deleteItems, editItem, saveItem, undeleteItems } from '@/journal/edits';
import { purgeExpired, purgeRecords } from '@/journal/purge';
import type { Undo } from '@/journal/undo';
import { openBackedUpDevice, plainFolder, restoreFrom } from '@test/backups';
import { backupOf, mergeFrom, sync, type Device } from '@test/merging';
import type { Backup } from '../format/open-backup';
import { undoablesOf, undoStored } from '@/journal/stored-undo';
import { contentOf } from '@/domain/lineage';
import type { Choice, Difference } from '@/domain/merge/difference';

const WEIGHTS = {
  add: 1,
  edit: 8,
  link: 2,
  delete: 2,
  undelete: 1,
  purge: 1,
  addCharacter: 1,
  editCharacter: 2,
  deleteCharacter: 1,
  undoEdit: 1,
  setClock: 1,
  backUp: 4,
  merge: 6,
  sync: 3,
  restore: 1,
  undoMergeOrRestore: 2,
};
type Action = keyof typeof WEIGHTS;

const anyStep = fc.record({
  action: fc.oneof(
    ...Object.entries(WEIGHTS).map(([action, weight]) => ({
      weight,
      arbitrary: fc.constant(action as Action),
    })),
  ),
  device: fc.nat(2),
  which: fc.nat(99),
  how: fc.nat(99),
});
type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;

const marksIn = (value: unknown): string[] => JSON.stringify(value).match(/mark\d+x/g) ?? [];
const pick = <Value>(values: readonly Value[], which: number) => values[which % values.length];

function shownOn({ journal: { snapshot } }: Device) {
  const items = snapshot.items.filter((item) => !item.deletedAt);
  return [...items.map((item) => ({ ...item, ocIds: [...item.ocIds].sort() })), ...snapshot.characters];
}

const FIELD_EDITS: ((item: Item, mark: string) => Item)[] = [
  (item, name) => ({ ...item, name }),
  (item, notes) => ({ ...item, notes }),
  (item, tag) => ({ ...item, tags: [...item.tags, tag] }),
  (item, photoId) => ({ ...item, photoIds: [photoId, ...item.photoIds].slice(0, 3) }),
  (item, store) => ({ ...item, purchase: { ...item.purchase!, store } }),
  (item, id) => ({
    ...item,
    purchase: withInstalment(
      item.purchase!,
      newInstalment('shipping', { id, amount: 5_00, addedToTotal: true }),
    ),
  }),
];

class Story {
  /** Marks that must outlive the story, since nobody who saw one has removed it or decided against it. */
  readonly owed = new Set<string>();
  private readonly backups: Backup[] = [];
  private readonly undos = new Map<Device, Undo>();
  private marks = 0;

  constructor(private readonly devices: Device[]) {}

  chooser(how: number) {
    return ({ key, options }: Difference): Choice => {
      const choice = pick(Object.keys(options) as Choice[], how++)!;
      const [, , values] = JSON.parse(key);
      if (choice !== 'both') {
        const kept = marksIn(values[choice]);
        for (const mark of marksIn(values)) if (!kept.includes(mark)) this.owed.delete(mark);
      }
      return choice;
    };
  }

  /** Something that the collector does with the journal before their eyes. */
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
    const device = this.devices[index]!;
    const { journal } = device;
    const { items, characters } = journal.snapshot;
    const item = pick(
      items.filter(({ deletedAt }) => !deletedAt),
      which,
    );
    const deleted = pick(
      items.filter(({ deletedAt }) => deletedAt),
      which,
    );
    const character = pick(characters, how);
    // Any backup at all, so that they arrive late, twice and out of order.
    const backup = pick([...this.backups].reverse(), how % 2 ? which : 0);
    const edit = (write: Parameters<Story['edit']>[1]) => this.edit(device, write);
    const toggled = (ids: string[], id: string) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
    const actions: Record<Action, () => unknown> = {
      add: () =>
        edit((name) =>
          saveItem(
            journal,
            newItem({ id: `item-${this.marks}`, name, purchase: newPurchase({ totalPrice: 100_00 }) }),
          ),
        ),
      edit: () =>
        edit((mark) => item && editItem(journal, item.id, (old) => pick(FIELD_EDITS, how)!(old, mark))),
      link: () =>
        edit(
          () => item && character && saveItem(journal, { ...item, ocIds: toggled(item.ocIds, character.id) }),
        ),
      delete: () => edit(() => item && deleteItems(journal, [item.id])),
      undelete: () => edit(() => deleted && undeleteItems(journal, [deleted.id])),
      purge: () => (deleted && how % 2 ? purgeRecords(journal, [deleted.id]) : purgeExpired(journal)),
      addCharacter: () =>
        edit((name) => saveCharacter(journal, newCharacter({ id: `oc-${this.marks}`, name }))),
      editCharacter: () => edit((profile) => character && saveCharacter(journal, { ...character, profile })),
      deleteCharacter: () => edit(() => character && deleteCharacter(journal, character.id)),
      undoEdit: () =>
        this.knowingly(device, () =>
          this.undos
            .get(device)?.()
            .catch((error) => expect(error).toBeInstanceOf(Refusal)),
        ),
      setClock: () => (device.clock.now = new Date(device.clock.now.getTime() + (how - 50) * DAY_MS)),
      backUp: async () => this.backups.push(await backupOf(device)),
      merge: () => backup && mergeFrom(journal, backup, this.chooser(how)),
      sync: () => sync(device, this.chooser(how)),
      restore: () => this.knowingly(device, () => backup && restoreFrom(journal, backup)),
      undoMergeOrRestore() {
        const undoable = pick(undoablesOf(journal.snapshot, journal.now()).slice(0, 2), which);
        return undoable && undoStored(journal, undoable.key);
      },
    };
    await actions[action]();
  }
}

const step = (action: Action, device: number): Step => ({ action, device, which: 0, how: 0 });
const OPENING = [
  step('add', 0),
  step('add', 0),
  step('addCharacter', 0),
  step('link', 0),
  step('sync', 0),
  step('sync', 1),
  step('sync', 2),
];
const MOST_ROUNDS = 5;

async function playOut(steps: Step[]) {
  const shared = plainFolder();
  const clocks = ['2027-03-10T12:00:00', '2021-01-01T00:00:00', '2031-07-07T07:00:00'];
  const devices = await Promise.all(clocks.map((now) => openBackedUpDevice(now, shared, { now })));
  const story = new Story(devices);
  for (const next of [...OPENING, ...steps]) await story.play(next);

  for (let round = 0, traffic = 1; traffic > 0; round++) {
    expect(round).toBeLessThan(MOST_ROUNDS);
    traffic = 0;
    for (const device of devices) {
      const { read, wrote } = await sync(device, story.chooser(round));
      traffic += read + wrote;
    }
  }

  const journals = devices.map((device) => shownOn(device).map(contentOf).sort());
  expect(journals).toEqual([journals[0], journals[0], journals[0]]);
  const kept = marksIn(journals[0]);
  expect([...story.owed].filter((mark) => !kept.includes(mark))).toEqual([]);
  for (const { journal, photos } of devices) {
    for (const { photoIds, purchase } of journal.snapshot.items) {
      expect(await photos.list()).toEqual(expect.arrayContaining(photoIds));
      expect(purchase!.totalPrice).toBe(100_00 + 5_00 * purchase!.instalments.length);
    }
    await journal.close();
  }
}

test('three devices with wrong clocks end with the same journal, stop writing, and lose no edit', async () => {
  await fc.assert(fc.asyncProperty(fc.array(fc.noBias(anyStep), { maxLength: 60, size: 'max' }), playOut), {
    seed: Number(process.env.MERGE_SEED ?? 6),
    numRuns: Number(process.env.MERGE_RUNS ?? 30),
  });
}, 600_000);
