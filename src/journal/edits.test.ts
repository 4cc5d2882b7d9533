import fc from 'fast-check';
import { addedBy } from '@/domain/payments/fees';
import { openDevice } from '@test/device';
import { KINDS } from '@/domain/kinds';
import { newDetails, newInstalment, newItem, newMakeupSession, newPurchase } from '@/domain/records';
import type { Instalment, Item } from '@/domain/types';
import { DRAFTS, keepDraft, resumeDraft, saveDraft } from './drafts';
import { editItem, saveItem } from './edits';

const head = newItem({
  name: 'Head',
  tags: ['a', 'b'],
  photoIds: ['one', 'two'],
  purchase: newPurchase({
    totalPrice: 300_00,
    instalments: [
      newInstalment('deposit', { id: 'deposit', amount: 100_00 }),
      newInstalment('final', { id: 'final', amount: 200_00 }),
    ],
  }),
  makeup: [newMakeupSession({ id: 'first' })],
});

/** One thing that can be changed by itself. The test reads and writes it with no help from the merge. */
interface Spot {
  get(item: Item): unknown;
  /** `n` tells the two editors' values apart. */
  change(item: Item, n: number): Item;
}

const buying = (item: Item, values: object): Item => ({
  ...item,
  purchase: { ...item.purchase!, ...values },
});
const rowOf = (item: Item, id: string) => item.purchase!.instalments.find((row) => row.id === id);
const priceOf = ({ purchase }: Item) => purchase!.totalPrice! - addedBy(purchase!.instalments);

const text = (key: 'name' | 'notes'): Spot => ({
  get: (item) => item[key],
  change: (item, n) => ({ ...item, [key]: `Text ${n}` }),
});

const element = (key: 'tags' | 'photoIds', value: string): Spot => ({
  get: (item) => item[key].includes(value),
  change: (item) => ({
    ...item,
    [key]: item[key].includes(value) ? item[key].filter((other) => other !== value) : [...item[key], value],
  }),
});

const day = (id: string, key: keyof Instalment): Spot => ({
  get: (item) => rowOf(item, id)![key],
  change: (item, n) =>
    buying(item, {
      instalments: item.purchase!.instalments.map((row) =>
        row.id === id ? { ...row, [key]: `2027-01-0${n}` } : row,
      ),
    }),
});

const fee = (id: string): Spot => ({
  get: (item) => rowOf(item, id)?.amount,
  change: (item, n) =>
    buying(item, {
      totalPrice: item.purchase!.totalPrice! + n * 100,
      instalments: [
        ...item.purchase!.instalments,
        newInstalment('other', { id, amount: n * 100, addedToTotal: true }),
      ],
    }),
});

const detail = (key: 'maker' | 'place'): Spot => ({
  get: (item) => item.details?.[key] ?? '',
  change: (item, n) => ({ ...item, details: newDetails({ ...item.details, [key]: `Text ${n}` }) }),
});

const SPOTS: Spot[] = [
  ...(['name', 'notes'] as const).map(text),
  ...['a', 'b', 'c', 'a/b'].map((tag) => element('tags', tag)),
  ...['one', 'three', 'four'].map((id) => element('photoIds', id)),
  ...['deposit', 'final'].flatMap((id) => [day(id, 'dueDate'), day(id, 'paidAt')]),
  ...['customs', 'agent'].map(fee),
  ...(['maker', 'place'] as const).map(detail),
  { get: (item) => item.purchase!.store, change: (item, n) => buying(item, { store: `Store ${n}` }) },
  { get: priceOf, change: (item, n) => buying(item, { totalPrice: item.purchase!.totalPrice! + n }) },
  {
    get: (item) => item.makeup.some(({ id }) => id === 'first'),
    change: (item) => ({ ...item, makeup: item.makeup.filter(({ id }) => id !== 'first') }),
  },
  {
    get: (item) => item.makeup.find(({ id }) => id === 'second')?.artist,
    change: (item, n) => ({
      ...item,
      makeup: [...item.makeup, newMakeupSession({ id: 'second', artist: `Artist ${n}` })],
    }),
  },
];

const changed = (item: Item, spots: Spot[], n: number) =>
  spots.reduce((edited, spot) => spot.change(edited, n), item);

it('a save changes only what was changed in the form, whatever happened to the record meanwhile', async () => {
  const { journal } = await openDevice();
  const someSpots = fc.shuffledSubarray(SPOTS, { maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(someSpots, someSpots, fc.boolean(), async (inForm, meanwhile, isViaDraft) => {
      await saveItem(journal, head);
      const base = journal.snapshot.item(head.id)!;
      const values = changed(base, inForm, 1);
      await keepDraft(journal, '/edit', JSON.parse(JSON.stringify({ base, values })), []);
      await editItem(journal, head.id, (item) => changed(item, meanwhile, 2));
      const latest = journal.snapshot.item(head.id)!;

      const undo = await (isViaDraft
        ? saveItem(
            journal,
            resumeDraft(KINDS.items, journal.snapshot.device(DRAFTS)['/edit']!, latest),
            latest,
          )
        : saveItem(journal, values, base));
      const saved = journal.snapshot.item(head.id)!;
      expect(SPOTS.map(({ get }) => get(saved))).toEqual(
        SPOTS.map((spot) => spot.get(inForm.includes(spot) ? values : latest)),
      );
      await undo();
      expect(journal.snapshot.item(head.id)).toEqual(latest);
    }),
    { seed: 12, numRuns: 150 },
  );
});

it('an undo takes back its own edit and leaves later ones to other things', async () => {
  const { journal } = await openDevice();
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(SPOTS, { minLength: 2, maxLength: 8 }),
      async ([undone, ...later]) => {
        await saveItem(journal, { ...head, details: newDetails() });
        const undo = await editItem(journal, head.id, (item) => undone!.change(item, 1));
        await editItem(journal, head.id, (item) => changed(item, later, 2));
        await undo();
        const [item, wanted] = [journal.snapshot.item(head.id)!, changed(head, later, 2)];
        expect(SPOTS.map(({ get }) => get(item))).toEqual(SPOTS.map(({ get }) => get(wanted)));
      },
    ),
    { seed: 13, numRuns: 60 },
  );
});

it('keeps the order that the form gave the photos, with one that was added meanwhile', async () => {
  const { journal } = await openDevice();
  await saveItem(journal, { ...head, photoIds: ['one', 'two', 'three'] });
  await saveItem(journal, { ...head, photoIds: ['two', 'one'] }, head);
  expect(journal.snapshot.item(head.id)!.photoIds).toEqual(['two', 'one', 'three']);
});

it('drops no photo where both sides together pass the limit', async () => {
  const { journal } = await openDevice();
  await saveItem(journal, { ...head, photoIds: [...head.photoIds, ...'abcd'] });
  await expect(saveItem(journal, { ...head, photoIds: [...head.photoIds, ...'efgh'] }, head)).rejects.toThrow(
    'There is room for 9 photos',
  );
});

it('a save takes its own draft along, unless it is refused, and no other write does', async () => {
  const device = await openDevice();
  const { journal } = device;
  const values = { ...head, name: 'Typed' };
  for (const address of ['/edit', '/other']) await keepDraft(journal, address, { base: head, values }, []);
  await expect(saveDraft(journal, '/edit', () => saveItem(journal, { ...head, name: '' }))).rejects.toThrow();
  await saveItem(journal, head);
  expect(Object.keys(journal.snapshot.device(DRAFTS))).toEqual(['/edit', '/other']);
  await saveDraft(journal, '/edit', () => saveItem(journal, { ...values, name: 'Typed on' }, head));
  await device.restart();
  expect(Object.keys(device.journal.snapshot.device(DRAFTS))).toEqual(['/other']);
});

it('a snapshot stays as it was', async () => {
  const { journal } = await openDevice();
  await saveItem(journal, head);
  const { snapshot } = journal;
  await saveItem(journal, { ...head, name: 'Renamed' });
  await saveItem(journal, newItem({ id: 'new', name: 'New' }));
  await keepDraft(journal, '/edit', { values: {} }, []);
  await journal.write({ items: new Map([[head.id, null]]) });
  expect([snapshot.item(head.id)?.name, snapshot.item('new'), snapshot.device(DRAFTS)]).toEqual([
    'Head',
    undefined,
    {},
  ]);
});
