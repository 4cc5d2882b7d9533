import { DAY_MS } from '@/domain/days';
import { focusOf, withFocus } from '@/domain/focus';
import { newCharacter, newInstalment, newItem, newPurchase, newWish } from '@/domain/records';
import type { Item } from '@/domain/types';
import { planReminders } from '@/domain/waiting/reminders';
import { byId } from '@/journal/change';
import { deleteCharacter, saveCharacter } from '@/journal/character-edits';
import { deleteItems, editItem, saveItem } from '@/journal/edits';
import { daysUntilPurge, purgeRecords } from '@/journal/purge';
import { undoablesOf, undoStored } from '@/journal/stored-undo';
import { readLineages } from '@/storage/lineages';
import {
  cloneOf,
  mergeUndos,
  openBackedUpDevice,
  plainFolder,
  restoreFrom,
  type Device,
} from '@test/backups';
import { purgeOnTwoDays } from '@test/device';
import { backupOf, mergeFrom, shownMerge, sync } from '@test/merging';
import { openBackup } from '../format/open-backup';
import { otherDevices } from '../status';
import { Outdated } from './merge';
import { planMerge } from './plan';
import type { MergePreview } from './preview';

const mira = newCharacter({ name: 'Mira' });
const final = newInstalment('final', { amount: 200_00, dueDate: '2027-06-01' });
const head = newItem({
  name: 'Spring head',
  ocIds: [mira.id],
  purchase: newPurchase({ totalPrice: 200_00, instalments: [final] }),
});
const body = newItem({ name: 'Body', category: 'body' });
const wig = newItem({ name: 'Blue wig', category: 'wig' });

/** A phone and a tablet that hold the same journal. The tablet's clock is a year behind. */
async function twoDevices() {
  const shared = plainFolder();
  const phone = await openBackedUpDevice('Phone', shared);
  const tablet = await openBackedUpDevice('iPad', shared, { now: '2026-03-10T12:00:00' });
  await saveCharacter(phone.journal, mira);
  await saveItem(phone.journal, head);
  await saveItem(phone.journal, body);
  await sync(phone);
  await sync(tablet);
  await sync(phone);
  return { phone, tablet, shared };
}

const edit = (device: Device, { id }: Item, values: Partial<Item>) =>
  editItem(device.journal, id, (item) => ({ ...item, ...values }));
const itemOn = (device: Device, { id }: Item) => device.journal.snapshot.item(id);
const pull = async (device: Device, from: Device, choose?: Parameters<typeof mergeFrom>[2]) =>
  mergeFrom(device.journal, await backupOf(from), choose);
const summary = ({ effects }: Partial<MergePreview>) =>
  Object.entries(effects!).flatMap(([effect, steps]) =>
    steps.map(({ before, after }) => `${effect} ${(after ?? before)!.name}`),
  );
const stateOf = async ({ journal }: Device) => ({
  records: new Set([...journal.snapshot.items, ...journal.snapshot.characters]),
  lineages: await readLineages(journal.database),
});
const putPhoto = (device: Device, id: string) =>
  device.photos.write(new Map([[id, new TextEncoder().encode(id)]]));

describe('records', () => {
  test('a newer one is taken, an older one ignored, a new one added, and an absent one left alone', async () => {
    const { phone, tablet } = await twoDevices();
    const shoes = newItem({ name: 'Boots' });
    await edit(tablet, head, { name: 'Winter head' });
    await saveItem(tablet.journal, wig);
    await edit(phone, body, { notes: 'Restrung' });
    await saveItem(phone.journal, shoes);
    expect(summary(await pull(phone, tablet))).toEqual(['added Blue wig', 'changed Winter head']);
    await phone.restart();
    const held = phone.journal.snapshot.items.map(({ name, notes }) => name + notes);
    expect(held.sort()).toEqual(['Blue wig', 'BodyRestrung', 'Boots', 'Winter head']);
  });

  test('only the photos that are missing are read', async () => {
    const { phone, tablet } = await twoDevices();
    await Promise.all([putPhoto(phone, 'old'), putPhoto(tablet, 'old'), putPhoto(tablet, 'new')]);
    await edit(tablet, head, { photoIds: ['old', 'new', 'lost'] });
    const backup = await backupOf(tablet);
    const write = jest.spyOn(phone.photos, 'write');
    expect((await mergeFrom(phone.journal, backup)).photos!.missing).toBe(1);
    expect(await phone.photos.read('new')).toEqual(await tablet.photos.read('new'));
    expect(write.mock.calls.flatMap(([jpegs]) => [...jpegs.keys()])).toEqual(['new']);
    const opened = await openBackup(backup);
    const read = jest.spyOn(opened, 'read');
    await planMerge(phone.journal.snapshot, await readLineages(phone.journal.database), opened, '');
    expect(read).not.toHaveBeenCalledWith(body.id);

    await putPhoto(tablet, 'lost');
    await pull(phone, tablet);
    expect(await phone.photos.list()).toContain('lost');
  });

  test('a payment ticked on the tablet stops reminding on the phone', async () => {
    const { phone, tablet } = await twoDevices();
    const reminders = ({ journal: { snapshot } } = phone) =>
      planReminders(snapshot.items, snapshot.settings, phone.clock.now);
    await edit(tablet, head, {
      purchase: { ...head.purchase!, instalments: [{ ...final, paidAt: '2027-03-09' }] },
    });
    expect(reminders()).toHaveLength(1);
    await pull(phone, tablet);
    expect(reminders()).toEqual([]);
  });
});

describe('field by field', () => {
  const paying = (paidAt: string) => ({
    purchase: { ...head.purchase!, instalments: [{ ...final, paidAt }] },
  });

  test('edits to different fields, and photos added on both sides, are all kept without a question', async () => {
    const { phone, tablet } = await twoDevices();
    await Promise.all([putPhoto(phone, 'front'), putPhoto(tablet, 'back')]);
    await edit(phone, head, { ...paying('2027-03-01'), photoIds: ['front'] });
    await edit(tablet, head, { name: 'Winter head', photoIds: ['back'], ocIds: [] });
    await pull(phone, tablet);
    await pull(tablet, phone);
    const merged = { ...paying('2027-03-01'), name: 'Winter head', photoIds: ['back', 'front'], ocIds: [] };
    expect([itemOn(phone, head), itemOn(tablet, head)]).toMatchObject([merged, merged]);
  });

  test('the focuses of different photos are both kept, and one photo’s is taken whole', async () => {
    const { phone, tablet } = await twoDevices();
    await Promise.all([putPhoto(phone, 'front'), putPhoto(phone, 'back')]);
    await edit(phone, head, { photoIds: ['front', 'back'] });
    await pull(tablet, phone);
    const drag = (device: Device, photoId: string, x: number, y: number) =>
      edit(device, head, { focuses: withFocus(itemOn(device, head)!, photoId, { x, y }) });
    const pointsOn = (device: Device) =>
      ['front', 'back'].map((id) => focusOf(itemOn(device, head)!.focuses, id));
    await drag(phone, 'front', 10, 20);
    await drag(tablet, 'back', 30, 40);
    await pull(phone, tablet);
    await pull(tablet, phone);
    for (const device of [phone, tablet])
      expect(pointsOn(device)).toMatchObject([
        { x: 10, y: 20 },
        { x: 30, y: 40 },
      ]);

    await drag(phone, 'front', 90, 20);
    await drag(tablet, 'front', 10, 80);
    await drag(phone, 'back', 50, 60);
    const { conflicts } = await pull(phone, tablet, () => 'there');
    expect(conflicts).toMatchObject([{ differences: [{}] }]);
    expect(pointsOn(phone)).toMatchObject([
      { x: 10, y: 80 },
      { x: 50, y: 60 },
    ]);
  });

  test('one side’s choice decides only the true conflicts, such as more photos than there is room for', async () => {
    const { phone, tablet } = await twoDevices();
    await edit(phone, head, { photoIds: [...'abcde'] });
    await edit(tablet, head, { photoIds: [...'fghij'], ...paying('2027-03-01') });
    const { conflicts } = await pull(phone, tablet, () => 'here');
    expect(conflicts).toMatchObject([{ differences: [{ isPastLimit: true }] }]);
    expect(itemOn(phone, head)).toMatchObject({ photoIds: [...'abcde'], ...paying('2027-03-01') });
  });

  test.each(['here', 'there'] as const)(
    'a wish and a purchase of one item ask, and nothing else does (%s)',
    async (side) => {
      const { phone, tablet } = await twoDevices();
      await edit(phone, body, { wish: newWish({ expectedPrice: 90_00 }), name: 'Tan body' });
      await edit(tablet, body, { purchase: newPurchase({ totalPrice: 80_00 }), notes: 'Restrung' });
      await pull(phone, tablet, () => side);
      const kept = side === 'here' ? { wish: {}, purchase: null } : { wish: null, purchase: {} };
      expect(itemOn(phone, body)).toMatchObject({ name: 'Tan body', notes: 'Restrung', ...kept });
    },
  );

  test('a cancellation and a refund that were made apart are not mixed', async () => {
    const { phone, tablet } = await twoDevices();
    await edit(phone, head, { purchase: { ...head.purchase!, cancelledAt: '2027-03-01' } });
    await edit(tablet, head, { purchase: { ...head.purchase!, refund: 20_00, store: 'Moon' } });
    await pull(phone, tablet, () => 'here');
    expect(itemOn(phone, head)!.purchase).toMatchObject({
      cancelledAt: '2027-03-01',
      refund: null,
      store: 'Moon',
    });
  });

  test('equal records that were made apart are one, and their later edits merge', async () => {
    const { phone, tablet } = await twoDevices();
    for (const device of [phone, tablet]) await saveItem(device.journal, wig);
    expect([await pull(phone, tablet), await pull(tablet, phone)]).toEqual([{ undo: null }, { undo: null }]);
    await edit(phone, wig, { notes: 'Frizzy' });
    await edit(tablet, wig, { name: 'Teal wig' });
    await pull(phone, tablet);
    expect(itemOn(phone, wig)).toMatchObject({ notes: 'Frizzy', name: 'Teal wig' });
  });

  test('a revision of version 1 may have changed anything, so it asks', async () => {
    const { phone, tablet } = await twoDevices();
    const lineage = [...(await stateOf(tablet)).lineages.get(body.id)!, '0123456789abcdef'];
    await tablet.journal.write({
      items: byId([{ ...body, name: 'Tan body' }]),
      lineages: new Map([[body.id, lineage]]),
    });
    await edit(phone, body, { notes: 'Restrung' });
    const { conflicts } = await pull(phone, tablet, () => 'here');
    expect([conflicts![0]!.differences.length, itemOn(phone, body)]).toMatchObject([
      1,
      { name: 'Tan body', notes: 'Restrung' },
    ]);
  });
});

describe('conflicts', () => {
  async function editedOnBoth() {
    const devices = await twoDevices();
    await edit(devices.phone, head, { notes: 'Chipped ear' });
    await edit(devices.tablet, head, { notes: 'New lashes' });
    return devices;
  }

  test('nothing is written until each is decided, and the other device does not ask again', async () => {
    const { phone, tablet } = await editedOnBoth();
    await saveItem(tablet.journal, wig);
    const before = await stateOf(phone);
    await phone.backups().reviewMerge(await backupOf(tablet));
    await expect(phone.backups().merge(new Map())).rejects.toThrow('Choose what to keep of “Spring head”');
    expect(await stateOf(phone)).toEqual(before);
    await pull(phone, tablet, () => 'both');
    await pull(tablet, phone);
    expect(itemOn(tablet, head)!.notes).toBe('Chipped ear\nNew lashes');
  });

  test('equal content is no conflict, and makes no revision', async () => {
    const { phone, tablet } = await editedOnBoth();
    await edit(phone, head, { notes: 'New lashes' });
    expect((await pull(phone, tablet)).undo).toBeNull();
    expect((await stateOf(phone)).lineages.get(head.id)).toHaveLength(4);
  });

  test('two devices that decide alike agree, so a later edit is simply taken', async () => {
    const { phone, tablet } = await editedOnBoth();
    const fromPhone = await backupOf(phone);
    await pull(phone, tablet, () => 'here');
    await mergeFrom(tablet.journal, fromPhone, () => 'there');
    await edit(tablet, head, { name: 'Winter head' });
    expect(summary(await pull(phone, tablet))).toEqual(['changed Winter head']);
  });

  test('two devices that decide differently are asked once more', async () => {
    const { phone, tablet } = await editedOnBoth();
    const fromPhone = await backupOf(phone);
    await pull(phone, tablet, () => 'here');
    await mergeFrom(tablet.journal, fromPhone, () => 'here');
    expect((await pull(phone, tablet, () => 'there')).conflicts).toHaveLength(1);
    await pull(tablet, phone);
    expect([phone, tablet].map((device) => itemOn(device, head)!.notes)).toEqual([
      'New lashes',
      'New lashes',
    ]);
  });

  test('an edit between the preview and the write is not overwritten, and other choices still hold', async () => {
    const { phone, tablet } = await editedOnBoth();
    await edit(tablet, body, { name: 'Tan body' });
    await phone.backups().reviewMerge(await backupOf(tablet));
    const preview = shownMerge(phone.journal)!;
    const choices = new Map([[preview.conflicts[0]!.differences[0]!.key, 'there' as const]]);
    await edit(phone, body, { name: 'Slim body' });
    await expect(phone.backups().merge(choices)).rejects.toThrow(Outdated);
    expect(itemOn(phone, body)).toMatchObject({ name: 'Slim body' });
    const { conflicts } = shownMerge(phone.journal)!;
    expect(conflicts.map(({ differences }) => choices.has(differences[0]!.key))).toEqual([false, true]);
  });
});

describe('deletions', () => {
  test.each(['deleted', 'purged'])('an item %s there starts its 30 days on arrival', async (how) => {
    const { phone, tablet } = await twoDevices();
    await deleteItems(tablet.journal, [head.id]);
    if (how === 'purged') await purgeRecords(tablet.journal, [head.id]);
    expect(summary(await pull(phone, tablet))).toEqual(['deleted Spring head']);
    expect(daysUntilPurge(itemOn(phone, head)!, phone.clock.now)).toBe(30);
    await purgeOnTwoDays(phone, phone.clock.now.getTime() + 30 * DAY_MS);
    await pull(phone, tablet);
    expect(itemOn(phone, head)).toBeUndefined();
  });

  test('an edit that the deleting device never saw brings the item back', async () => {
    const { phone, tablet } = await twoDevices();
    await deleteItems(tablet.journal, [head.id]);
    await purgeRecords(tablet.journal, [head.id]);
    await edit(phone, head, { notes: 'Chipped ear' });
    const fromPhone = await backupOf(phone);
    expect(summary(await pull(phone, tablet))).toEqual(['spared Spring head']);
    expect(summary(await mergeFrom(tablet.journal, fromPhone))).toEqual(['returned Spring head']);
    expect(itemOn(tablet, head)).toEqual(itemOn(phone, head));
    await deleteItems(tablet.journal, [head.id]);
    expect(summary(await pull(phone, tablet))).toEqual(['deleted Spring head']);
  });

  test('links to a deleted character go, also from an item that was edited meanwhile', async () => {
    const { phone, tablet } = await twoDevices();
    await deleteCharacter(tablet.journal, mira.id);
    await edit(phone, head, { notes: 'Chipped ear' });
    expect(summary(await pull(phone, tablet))).toEqual(['deleted Mira']);
    expect(itemOn(phone, head)).toMatchObject({ notes: 'Chipped ear', ocIds: [] });
  });

  test.each([
    ['phone', false],
    ['tablet', false],
    ['phone', true],
    ['tablet', true],
  ] as const)(
    'a character that comes back gets its links back (%s first, item edited: %s)',
    async (first, isEdited) => {
      const { phone, tablet } = await twoDevices();
      await deleteCharacter(tablet.journal, mira.id);
      if (isEdited) await edit(tablet, head, { notes: 'Chipped ear' });
      await saveCharacter(phone.journal, { ...mira, profile: 'Afraid of moths' });
      const [a, b] = first === 'phone' ? [phone, tablet] : [tablet, phone];
      await pull(a, b);
      await pull(b, a);
      expect([a, b].map((device) => itemOn(device, head)!.ocIds)).toEqual([[mira.id], [mira.id]]);
    },
  );

  test('a deletion of a character that is undone gives its links back on the other device', async () => {
    const { phone, tablet } = await twoDevices();
    const undo = await deleteCharacter(tablet.journal, mira.id);
    await pull(phone, tablet);
    await undo();
    await pull(phone, tablet);
    expect(itemOn(phone, head)!.ocIds).toEqual([mira.id]);
  });

  test('a link that was removed by hand stays removed', async () => {
    const { phone, tablet } = await twoDevices();
    await edit(tablet, head, { ocIds: [] });
    await pull(tablet, phone);
    await pull(phone, tablet);
    expect([phone, tablet].map((device) => itemOn(device, head)!.ocIds)).toEqual([[], []]);
  });
});

describe('currency', () => {
  test('amounts that would be relabelled are named', async () => {
    const { phone, tablet } = await twoDevices();
    await tablet.journal.write({ settings: { currency: 'EUR' } });
    await saveItem(tablet.journal, { ...wig, purchase: newPurchase({ totalPrice: 35_00 }) });
    await edit(tablet, body, { name: 'Tan body' });
    expect((await pull(phone, tablet)).relabelled).toMatchObject([{ name: 'Blue wig', amount: 35_00 }]);
    expect(phone.journal.snapshot.settings.currency).toBe('USD');
  });

  test('a difference is shown although no amount arrives, and nothing comes in by itself', async () => {
    const { phone, tablet } = await twoDevices();
    await tablet.journal.write({ settings: { currency: 'EUR' } });
    expect(await pull(phone, tablet)).toMatchObject({ backup: { settings: { currency: 'EUR' } }, steps: [] });
    await saveItem(tablet.journal, wig);
    await tablet.visit();
    await phone.visit();
    expect([itemOn(phone, wig), Object.keys(phone.backups().state.getState().waiting).length]).toEqual([
      undefined,
      1,
    ]);
  });

  test('a journal without items takes the currency of the backup', async () => {
    const { phone, shared } = await twoDevices();
    const laptop = await openBackedUpDevice('Laptop', shared, { currency: 'JPY' });
    expect(await pull(laptop, phone)).toMatchObject({
      relabelled: [],
      currency: { before: 'JPY', after: 'USD' },
    });
    expect(laptop.journal.snapshot.settings.currency).toBe('USD');
  });
});

describe('undo', () => {
  test('does not delete again an item that came back and was edited since', async () => {
    const { phone, tablet } = await twoDevices();
    await deleteItems(phone.journal, [body.id]);
    await edit(tablet, body, { notes: 'Yellowed' });
    const { undo } = await pull(phone, tablet);
    await edit(phone, body, { name: 'Tan body' });
    await undo!();
    expect(itemOn(phone, body)).toMatchObject({ name: 'Tan body', deletedAt: null });
  });

  test('puts the records back as a new edit on their earlier lineages, and the backup is new again', async () => {
    const { phone, tablet } = await twoDevices();
    await edit(phone, body, { notes: 'Restrung' });
    await edit(tablet, body, { notes: 'Yellowed' });
    await saveItem(tablet.journal, wig);
    await deleteCharacter(tablet.journal, mira.id);
    await deleteItems(tablet.journal, [head.id]);
    const before = await stateOf(phone);
    await (
      await pull(phone, tablet, () => 'there')
    ).undo!();
    expect(await stateOf(phone)).toEqual({
      records: before.records,
      lineages: new Map([...before.lineages].map(([id, lineage]) => [id, [...lineage, expect.any(String)]])),
    });
    expect(otherDevices(phone.journal.snapshot, await phone.visit())).toMatchObject([{ isNew: true }]);
  });

  test.each(['merge', 'restore'])(
    'of a %s that has reached the other device loses no payment: both are asked',
    async (kind) => {
      const { phone, tablet } = await twoDevices();
      const earlier = await backupOf(phone);
      const paidOn = (paidAt: string) => ({
        purchase: { ...head.purchase!, instalments: [{ ...final, paidAt }] },
      });
      await edit(phone, head, paidOn('2027-03-01'));
      if (kind === 'restore') await restoreFrom(phone.journal, earlier);
      else await edit(tablet, head, paidOn('2027-03-02'));
      for (const device of [tablet, phone, tablet]) await sync(device, () => 'there');
      const [undoable] = undoablesOf(phone.journal.snapshot, phone.clock.now);
      await undoStored(phone.journal, undoable!.key);
      for (const device of [phone, tablet, phone]) await device.visit();
      expect(itemOn(phone, head)).toMatchObject(paidOn('2027-03-01'));
      expect(Object.values(tablet.backups().state.getState().waiting)).toMatchObject([{ conflicts: 1 }]);
      await sync(tablet, () => 'there');
      await sync(phone);
      expect([itemOn(phone, head), itemOn(tablet, head)]).toMatchObject([
        paidOn('2027-03-01'),
        paidOn('2027-03-01'),
      ]);
    },
  );
});

describe('sync', () => {
  const idle = { read: 0, wrote: false };

  test('two devices with nothing new write nothing', async () => {
    const { phone, tablet } = await twoDevices();
    expect([await sync(phone), await sync(tablet)]).toEqual([idle, idle]);
    await edit(tablet, head, { notes: 'New lashes' });
    await edit(phone, body, { notes: 'Restrung' });
    expect([await sync(tablet), await sync(phone), await sync(tablet), await sync(phone)]).toEqual([
      { read: 0, wrote: true },
      { read: 1, wrote: true },
      { read: 1, wrote: true },
      { read: 1, wrote: false },
    ]);
    expect([await sync(tablet), await sync(phone)]).toEqual([idle, idle]);
  });

  test('takes nothing from a device before her yes, and all that is clean after it', async () => {
    const { phone, tablet, shared } = await twoDevices();
    const laptop = await openBackedUpDevice('Laptop', shared);
    await saveItem(laptop.journal, newItem({ name: 'Boots' }));
    await edit(phone, head, { notes: 'Chipped ear' });
    await edit(tablet, head, { notes: 'New lashes' });
    await saveItem(tablet.journal, wig);
    for (const device of [laptop, tablet, phone]) await device.visit();
    expect(phone.journal.snapshot.items.map(({ name, notes }) => name + notes)).toEqual([
      'Spring headChipped ear',
      'Body',
      'Blue wig',
    ]);
    expect(Object.values(phone.backups().state.getState().waiting)).toMatchObject([{ conflicts: 1 }]);
    await mergeUndos.get(phone.journal)!();
    await phone.visit();
    expect(itemOn(phone, wig)).toBeUndefined();
  });

  test.each([
    [10, 2],
    [11, 13],
  ])('deleting %i items there leaves %i here until she has looked', async (count, left) => {
    const { phone, tablet } = await twoDevices();
    const many = Array.from({ length: count }, () => newItem({ name: 'Eyes' }));
    await tablet.journal.write({ items: byId(many) });
    for (const device of [tablet, phone]) await device.visit();
    await deleteItems(
      tablet.journal,
      many.map(({ id }) => id),
    );
    for (const device of [tablet, phone]) await device.visit();
    expect(phone.journal.snapshot.items.filter(({ deletedAt }) => !deletedAt)).toHaveLength(left);
  });

  test('two devices are in sync only once each holds the other’s changes', async () => {
    const { phone, tablet } = await twoDevices();
    const isInSync = async (device: Device) => {
      const listing = await device.visit();
      return otherDevices(device.journal.snapshot, listing)[0]!.isInSync;
    };
    await edit(phone, body, { notes: 'Restrung' });
    expect([await isInSync(phone), await isInSync(tablet), await isInSync(phone)]).toEqual([
      false,
      true,
      true,
    ]);
  });

  test('a phone that was set up from another takes an id of its own, syncs with it, and prunes none of its backups', async () => {
    const { phone, shared } = await twoDevices();
    const clone = await cloneOf(phone, shared);
    await edit(phone, body, { notes: 'Restrung' });
    const { id } = (await phone.visit()).backups.find(({ isOwn }) => isOwn)!;
    for (const name of ['Tan', 'Tan body', 'Dark body']) {
      await edit(clone, body, { name });
      expect((await clone.visit()).backups).toContainEqual(expect.objectContaining({ id, isOwn: false }));
    }
    for (const device of [clone, phone]) await sync(device);
    const merged = { name: 'Dark body', notes: 'Restrung' };
    const others = otherDevices(phone.journal.snapshot, await phone.visit());
    expect(others.map(({ latest }) => latest.deviceName).sort()).toEqual(['New phone', 'iPad']);
    expect([itemOn(phone, body), itemOn(clone, body)]).toMatchObject([merged, merged]);
  });

  test('what a restore took from the store is sent again by a device that still has it', async () => {
    const { phone, tablet } = await twoDevices();
    const earlier = await backupOf(phone);
    await saveItem(phone.journal, wig);
    await sync(phone);
    await sync(tablet);
    await restoreFrom(phone.journal, earlier);
    for (const device of [phone, tablet, phone]) await sync(device);
    expect(itemOn(phone, wig)).toBeDefined();
  });

  test('the latest backup is found although the clock went back', async () => {
    const { phone, tablet } = await twoDevices();
    await edit(tablet, head, { notes: 'First' });
    await sync(tablet);
    tablet.clock.now = new Date('2020-01-01');
    await edit(tablet, head, { notes: 'Second' });
    await sync(tablet);
    await sync(phone);
    expect(itemOn(phone, head)!.notes).toBe('Second');
  });
});
