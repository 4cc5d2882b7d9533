import fc from 'fast-check';
import { sql } from 'kysely';
import { anyCharacter, anyItem } from '@test/arbitraries';
import { openDevice, purgeOnTwoDays } from '@test/device';
import { duplicateOf } from '@/domain/items/duplicate';
import { newCharacter, newItem, newPurchase } from '@/domain/records';
import { Refusal } from '@/domain/refusal';
import { readLineages } from '@/storage/lineages';
import { WrittenByNewerApp } from '@/storage/migrations';
import { byId, removing } from './change';
import { CHANGE_COUNT, PURGE_PAUSED_UNTIL } from './device-state';
import { deleteItems, editItem, saveItem } from './edits';
import { Journal } from './journal';
import { purgeExpired, purgeRecords } from './purge';
import { undoablesOf, writeUndoably } from './stored-undo';

const revisions = async (journal: Journal, id: string) =>
  (await readLineages(journal.database)).get(id)?.length;
const JPEG = new Uint8Array([0xff, 0xd8]);

describe('the write path', () => {
  it('gives any records back unchanged after a restart', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(anyItem), fc.array(anyCharacter), async (items, characters) => {
        const device = await openDevice();
        await device.journal.write({ items: byId(items), characters: byId(characters) });
        await device.restart();
        expect(device.journal.snapshot.items).toEqual(items);
        expect(device.journal.snapshot.characters).toEqual(characters);
      }),
      { seed: 1, numRuns: 25 },
    );
  });

  it('stores any text as text', async () => {
    const device = await openDevice();
    const texts = [
      "'); drop table items; --",
      "''",
      "\\'",
      'a\0b',
      "\0'); --",
      '"?1 $x /* 🧸\n',
      'null',
      '007',
    ];
    const lists = [texts, ...texts.map((text) => [text])].map((some) =>
      some.map((notes) => newItem({ name: 'Wig', notes, tags: [notes] })),
    );
    for (const items of lists) await device.journal.write({ items: byId(items) });
    await device.restart();
    expect(device.journal.snapshot.items).toEqual(lists.flat());
  });

  it('reads more rows than one page holds', async () => {
    const device = await openDevice();
    const items = Array.from({ length: 5001 }, (_, index) => newItem({ name: `Wig ${index}` }));
    await device.journal.write({ items: byId(items) });
    await device.restart();
    expect(device.journal.snapshot.items.map((item) => item.name)).toEqual(items.map((item) => item.name));
  });

  it('changes nothing when the disk is full, and works again once there is room', async () => {
    const device = await openDevice();
    const item = newItem({ name: 'Head' });
    await saveItem(device.journal, item);
    await sql`vacuum`.execute(device.journal.database);
    await sql`pragma max_page_count = 1`.execute(device.journal.database);
    const longer = { ...item, name: 'Renamed', notes: '娃'.repeat(20_000) };
    await expect(saveItem(device.journal, longer)).rejects.toThrow(/full/);
    expect(device.journal.snapshot.item(item.id)?.name).toBe('Head');
    await sql`pragma max_page_count = 10000`.execute(device.journal.database);
    await saveItem(device.journal, longer);
    expect(await revisions(device.journal, item.id)).toBe(2);
  });

  it.each(['first', 'last'])('changes nothing when its %s statement fails', async (which) => {
    const device = await openDevice();
    const [item, character] = [
      newItem({ name: which === 'first' ? '' : 'Wig' }),
      newCharacter({ name: 'Aria' }),
    ];
    const stash = { note: { value: 1, photoIds: [], expiresAt: which === 'last' ? null! : '2100' } };
    const change = { items: byId([item]), characters: byId([character]), stash };
    await expect(device.journal.write(change)).rejects.toThrow(/constraint/);
    await saveItem(device.journal, newItem({ name: 'Head' }));
    await device.restart();
    expect(device.journal.snapshot).toMatchObject({ items: [{ name: 'Head' }], characters: [] });
  });

  it('counts its progress over all kinds of record', async () => {
    const { journal } = await openDevice();
    const characters = byId(['Aria', 'Bo', 'Cyr'].map((name) => newCharacter({ name })));
    const progress: number[] = [];
    await journal.write({ items: byId([newItem({ name: 'Wig' })]), characters }, (part) =>
      progress.push(part),
    );
    expect(progress).toEqual([0.25, 1]);
  });

  it('keeps both of two edits made at once', async () => {
    const { journal } = await openDevice();
    const item = newItem({ name: 'Head' });
    await saveItem(journal, item);
    await Promise.all([
      editItem(journal, item.id, (latest) => ({ ...latest, notes: 'Seam' })),
      editItem(journal, item.id, (latest) => ({ ...latest, purchase: newPurchase() })),
    ]);
    expect(journal.snapshot.item(item.id)).toMatchObject({ notes: 'Seam', purchase: {} });
  });

  it('refuses an invalid item', async () => {
    const { journal } = await openDevice();
    await expect(saveItem(journal, newItem({ name: '  ' }))).rejects.toThrow('Enter a name');
    expect(journal.snapshot.device(CHANGE_COUNT)).toBe(0);
  });

  it('leaves a database of a newer app as it is', async () => {
    const device = await openDevice();
    await sql`pragma user_version = 99`.execute(device.journal.database);
    await expect(device.restart()).rejects.toBeInstanceOf(WrittenByNewerApp);
  });
});

describe('undo and lineage', () => {
  it('makes a revision for an edit, a delete and an undo, and none for a purge', async () => {
    const { journal } = await openDevice();
    const item = newItem({ name: 'Head' });
    await saveItem(journal, item);
    await (
      await deleteItems(journal, [item.id])
    )();
    expect(journal.snapshot.item(item.id)?.deletedAt).toBeNull();
    await deleteItems(journal, [item.id]);
    await purgeRecords(journal, [item.id]);
    expect(journal.snapshot.items).toEqual([]);
    expect(await revisions(journal, item.id)).toBe(4);
  });

  it('never undoes over a later edit', async () => {
    const { journal } = await openDevice();
    const item = newItem({ name: 'Head' });
    const undo = await saveItem(journal, item);
    await saveItem(journal, { ...item, notes: 'Later' });
    await expect(undo()).rejects.toBeInstanceOf(Refusal);
    expect(journal.snapshot.item(item.id)?.notes).toBe('Later');
  });

  it('unlinks a removed character from deleted items too, with no revision, and relinks on undo', async () => {
    const { journal } = await openDevice();
    const ren = newCharacter({ name: 'Ren' });
    const head = newItem({ name: 'Head', ocIds: [ren.id], deletedAt: '2027-03-01T00:00:00.000Z' });
    await journal.write({ items: byId([head]), characters: byId([ren]) });
    const undo = await journal.write({ characters: removing([ren.id]) });
    expect(journal.snapshot.item(head.id)?.ocIds).toEqual([]);
    expect(await revisions(journal, head.id)).toBe(1);
    await undo();
    expect(journal.snapshot.item(head.id)?.ocIds).toEqual([ren.id]);
  });
});

describe('the purge', () => {
  async function withPhotographedItem() {
    const device = await openDevice({ now: '2027-03-01T12:00:00Z' });
    const item = newItem({ name: 'Head', photoIds: ['front'] });
    await device.photos.write(new Map([['front', JPEG]]));
    await saveItem(device.journal, item);
    return { device, item, journal: device.journal, photos: device.photos };
  }

  it('takes an item and its photo after 30 days, and not before', async () => {
    const { device, journal, photos, item } = await withPhotographedItem();
    await deleteItems(journal, [item.id]);
    await purgeOnTwoDays(device, '2027-03-31T11:59:00Z');
    expect(await photos.list()).toEqual(['front']);
    await purgeOnTwoDays(device, '2027-03-31T12:00:00Z');
    expect([journal.snapshot.items, await photos.list()]).toEqual([[], []]);
  });

  it('takes no item and no undo on the word of one clock reading', async () => {
    const { device, journal, photos, item } = await withPhotographedItem();
    await deleteItems(journal, [item.id]);
    const writeWithUndo = () => writeUndoably(journal, { kind: 'restore', deviceName: '' }, () => ({}));
    const undo = await writeWithUndo();
    for (const time of ['2027-03-02', '2032-03-02', '2027-03-04', '2027-03-05']) {
      device.clock.now = new Date(time);
      await purgeExpired(journal);
      await writeWithUndo();
    }
    expect([journal.snapshot.items.length, await photos.list()]).toEqual([1, ['front']]);
    expect(undoablesOf(journal.snapshot, device.clock.now)).toHaveLength(5);
    await expect(undo()).resolves.toBeUndefined();
  });

  it('waits while it is paused', async () => {
    const { device, journal, item } = await withPhotographedItem();
    await deleteItems(journal, [item.id]);
    await journal.write({ device: PURGE_PAUSED_UNTIL.set('2027-06-01T00:00:00.000Z') });
    await purgeOnTwoDays(device, '2027-05-01');
    expect(journal.snapshot.items).toHaveLength(1);
  });

  it("leaves the original's photo when a duplicate goes", async () => {
    const { journal, photos, item } = await withPhotographedItem();
    const duplicate = duplicateOf(item, '2027-03-10');
    await saveItem(journal, duplicate);
    await deleteItems(journal, [duplicate.id]);
    await purgeRecords(journal, [duplicate.id]);
    expect(await photos.list()).toEqual(['front']);
  });

  it('keeps the photos of a pending undo, an open form, a draft and a backup, until they are gone', async () => {
    const { device, journal, photos, item } = await withPhotographedItem();
    for (const id of ['form', 'draft', 'backup']) await photos.write(new Map([[id, JPEG]]));
    await saveItem(journal, { ...item, photoIds: [] });
    journal.photoKeeper.keepUntilSaved('form');
    journal.photoKeeper.hold(['backup']);
    const draft = { value: {}, photoIds: ['draft'], expiresAt: '2027-04-01T00:00:00.000Z' };
    await journal.write({ stash: { draft } });
    await purgeExpired(journal);
    expect((await photos.list()).sort()).toEqual(['backup', 'draft', 'form', 'front']);
    await device.restart();
    await purgeExpired(device.journal);
    expect(await photos.list()).toEqual(['draft']);
    await purgeOnTwoDays(device, '2027-04-02');
    expect(await photos.list()).toEqual([]);
  });
});
