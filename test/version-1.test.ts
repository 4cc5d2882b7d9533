import { figuresOf, totalsOf } from '@/domain/finance/figures';
import { shelfOf } from '@/domain/items/shelves';
import { paymentStatusOf, statusOf } from '@/domain/items/status';
import { KINDS } from '@/domain/kinds';
import type { Item } from '@/domain/types';
import { planReminders } from '@/domain/waiting/reminders';
import { CHANGE_COUNT } from '@/journal/device-state';
import { DRAFTS, resumeDraft } from '@/journal/drafts';
import type { Journal } from '@/journal/journal';
import { purgeExpired } from '@/journal/purge';
import { undoablesOf, undoStored } from '@/journal/stored-undo';
import { readLineages } from '@/storage/lineages';
import { fileAt, restoreFrom } from './backups';
import { openDevice } from './device';
import { mergeFrom } from './merging';
import { expected, fixturePath, fixturePhotos, openVersionOneDevice } from './version-1';

const byId = <Value extends { id: string }>(records: readonly Value[]) =>
  [...records].sort((a, b) => (a.id < b.id ? -1 : 1));

/** An item of version 1, with what later versions store differently spelled out. */
function asStoredToday({ details, ...stored }): Item {
  // A switch that was off is a question not answered.
  const answers = { hasBox: details?.hasBox || null, hasCertificate: details?.hasCertificate || null };
  const item = { ...stored, details: details && { ...details, ...answers } };
  if (!item.purchase) return item;
  const { totalBeforeCancelling, paidBeforeCancelling, ...purchase } = item.purchase;
  if (!purchase.cancelledAt) return { ...item, purchase };
  // A cancelled order has its first total again, and one row for what was paid.
  const instalments = [{ ...purchase.instalments[0], amount: paidBeforeCancelling }];
  return { ...item, purchase: { ...purchase, totalPrice: totalBeforeCancelling, instalments } };
}

function expectItems({ snapshot }: Journal, { items, totals }) {
  expect(byId(snapshot.items)).toMatchObject(items.map(asStoredToday));
  expect(totalsOf(snapshot.items)).toMatchObject(totals);
}

async function expectWhole(journal: Journal) {
  const { items, characters, settings } = journal.snapshot;
  expectItems(journal, expected);
  expect({ characters, settings }).toMatchObject({
    characters: expected.characters,
    settings: expected.settings,
  });
  for (const item of items) {
    const isListed = shelfOf(item) === 'collection';
    expect({
      shelf: shelfOf(item),
      status: isListed ? statusOf(item) : null,
      paymentStatus: isListed && item.purchase ? paymentStatusOf(item.purchase) : null,
      figures: figuresOf(item),
    }).toMatchObject(expected.byItem[item.id]);
  }
  const reminders = planReminders(items, settings, new Date(expected.now));
  expect(reminders.map(({ bill, kind, at }) => ({ itemId: bill.id, kind, at: at.toISOString() }))).toEqual(
    expected.reminders,
  );
  expect(Object.fromEntries(await readLineages(journal.database))).toEqual(expected.lineages);
}

async function expectPhotos({ photos }: Journal, ids: string[]) {
  expect((await photos.list()).sort()).toEqual(ids);
  for (const id of ids) expect(await photos.read(id)).toEqual(fixturePhotos.get(id));
}

const ALL_PHOTOS = [...fixturePhotos.keys()];

describe('the database of version 1', () => {
  it('opens whole, and again after its upgrade, and no photo is taken for unused', async () => {
    const device = await openVersionOneDevice();
    await expectWhole(device.journal);
    await device.restart();
    await purgeExpired(device.journal);
    await expectWhole(device.journal);
    await expectPhotos(device.journal, ALL_PHOTOS);
  });

  it('can still undo its restore', async () => {
    const device = await openVersionOneDevice();
    const [undoable] = undoablesOf(device.journal.snapshot, device.clock.now);
    expect(await undoStored(device.journal, undoable!.key)).toBe(0);
    await device.restart();
    expectItems(device.journal, expected.afterUndoRestore);
  });

  it('resumes its draft', async () => {
    const { snapshot } = (await openVersionOneDevice()).journal;
    const eyes = snapshot.item('cancelled-eyes')!;
    expect(resumeDraft(KINDS.items, snapshot.device(DRAFTS)['/item/cancelled-eyes/edit']!, eyes)).toEqual({
      ...eyes,
      notes: 'Ask about the rest',
      purchase: { ...eyes.purchase, orderNumber: 'SS-7' },
    });
  });
});

describe.each([
  ['backup.zip', ALL_PHOTOS.slice(0, -1)],
  ['export.json', []],
])('the %s of version 1', (name, photoIds) => {
  const open = () => fileAt(fixturePath(name));

  it('restores whole, to the very records that its database gives', async () => {
    const { journal } = await openDevice({ now: expected.now });
    await restoreFrom(journal, await open());
    await expectWhole(journal);
    await expectPhotos(journal, photoIds);
    expect(byId(journal.snapshot.items)).toEqual(byId((await openVersionOneDevice()).journal.snapshot.items));
  });

  it('merges into a new journal, and brings nothing new to its own', async () => {
    const { journal } = await openDevice({ now: expected.now });
    await mergeFrom(journal, await open());
    expect(totalsOf(journal.snapshot.items)).toMatchObject(expected.totals);
    const own = (await openVersionOneDevice()).journal;
    const before = own.snapshot.device(CHANGE_COUNT);
    expect([await mergeFrom(own, await open()), own.snapshot.device(CHANGE_COUNT)]).toEqual([
      { undo: null },
      before,
    ]);
  });
});
