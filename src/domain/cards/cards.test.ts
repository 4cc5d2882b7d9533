import { withOrders } from '../orders/shares';
import {
  newCharacter,
  newCreation,
  newDetails,
  newEntry,
  newItem,
  newMakeupSession,
  newOrder,
  newPurchase,
  newSale,
} from '../records';
import type { Entry, Item } from '../types';
import { composeCard, firstChoices, privatePartsOf, type CardSource, type PrivatePart } from './card';
import { briefSource, characterSource, lookSource, type CardRecords } from './sources';
import { yearSource, yearsOf } from './year';

const TODAY = '2027-01-10';
const money = (amount: number) => `$${amount}`;

const hana = newCharacter({ name: 'Hana', profile: 'SECRET profile', traits: [{ key: 'Age', value: '19' }] });
const session = (artist: string, returnedAt: string | null) =>
  newMakeupSession({
    artist,
    returnedAt,
    fee: 77701,
    notes: 'SECRET',
    receiptIds: ['RECEIPT-1'],
    afterPhotoIds: [artist],
  });
const head = newItem({
  name: 'Spring',
  category: 'head',
  ocIds: [hana.id],
  photoIds: ['head'],
  focuses: [{ photoId: 'head', x: 20, y: 70 }],
  notes: 'SECRET',
  tags: ['SECRET'],
  details: newDetails({
    maker: 'Moon',
    sculpt: 'Primrose',
    resin: 'Tan',
    place: 'SECRET',
    flaws: 'SECRET',
    estimatedValue: 77702,
  }),
  purchase: newPurchase({
    store: 'SECRET store',
    totalPrice: 77703,
    foreignPrice: 'SECRET',
    orderNumber: 'SECRET',
    trackingNumber: 'SECRET',
    receiptIds: ['RECEIPT-2'],
    orderDate: '2025-12-01',
    deliveredAt: '2026-03-01',
  }),
  makeup: [session('Ren', '2026-09-01'), session('Mio', '2026-04-01'), session('Yun', null)],
});
const wig = newItem({
  name: 'Bob',
  category: 'wig',
  creation: newCreation({ maker: 'Aki', notes: 'SECRET', materialsCost: 77704 }),
});
const dress = newItem({ name: 'Dress', category: 'clothes' });
const sold = newItem({
  name: 'Sold body',
  category: 'body',
  ocIds: [hana.id],
  sale: newSale({ buyerNote: 'SECRET' }),
});
const order = newOrder({
  store: 'SECRET shop',
  totalPrice: 77705,
  receiptIds: ['RECEIPT-3'],
  orderDate: '2026-05-01',
  deliveredAt: '2026-05-11',
  lines: [{ itemId: dress.id, price: 77705, deliveredAt: null }],
});
const look = newEntry({
  kind: 'look',
  day: '2026-06-01',
  text: 'SECRET words',
  ocIds: [hana.id],
  itemIds: [dress.id, wig.id],
  photoIds: ['look', 'look 2'],
});
const deleted = newEntry({
  day: '2024-06-02',
  ocIds: [hana.id],
  photoIds: ['SECRET'],
  deletedAt: '2026-06-03T00:00:00Z',
});

function recordsOf(own: Item[], entries: Entry[]): CardRecords {
  const items = withOrders(own, [order], 1);
  return {
    items,
    entries,
    item: (id) => items.find((item) => item.id === id),
    character: (id) => (id === hana.id ? hana : undefined),
  };
}

const records = recordsOf([head, wig, dress, sold], [look, deleted]);
const SOURCES = {
  character: characterSource(hana, records),
  look: lookSource(look, records),
  brief: briefSource(records.item(head.id)!, hana, [], records),
  year: yearSource('2026', records, TODAY),
};

/** With every photo, trait and item ticked. */
function fullCard(source: CardSource, revealed: PrivatePart[], format: typeof money | null = money) {
  const all = { photoIds: source.photos.map(({ id }) => id), credits: [...source.credits.keys()], revealed };
  return composeCard(source, { ...firstChoices(source), ...all }, format);
}

// Without the drawings' seeds, which are random ids.
const told = (card: object) => JSON.stringify(card, (key, value) => (key === 'seed' ? undefined : value));

describe.each(Object.values(SOURCES))('the card of a $kind', (source) => {
  it('holds no price, store, place, note or receipt by default', () => {
    const card = told(fullCard(source, firstChoices(source).revealed));
    expect(card).toMatch(/Spring|Dress/);
    expect(card).not.toMatch(/SECRET|RECEIPT|777/);
  });

  it('holds no receipt or place whatever is turned on, and no price while prices are hidden', () => {
    expect(told(fullCard(source, ['words', 'stores', 'prices'], null))).not.toMatch(/RECEIPT|"SECRET"|777/);
    expect(privatePartsOf(source, true)).not.toContain('prices');
  });
});

it('tells only what was turned on', () => {
  const secrets = (...revealed: PrivatePart[]) =>
    told(fullCard(SOURCES.look, revealed)).match(/SECRET \w+|\$77705/g);
  expect(privatePartsOf(SOURCES.look, false)).toEqual(['words', 'stores', 'prices']);
  expect([secrets('words'), secrets('stores'), secrets('prices')]).toEqual([
    ['SECRET words'],
    ['SECRET shop'],
    ['$77705'],
  ]);
});

it('shows a character with its face, the parts that it still has, and its present makeup', () => {
  const card = composeCard(SOURCES.character, firstChoices(SOURCES.character), money);
  expect(card).toMatchObject({
    subtitle: 'Moon Primrose',
    artists: ['Ren'],
    photos: [{ id: 'head', focus: { x: 20, y: 70 } }],
    traits: [{ label: 'Age', value: '19' }],
    credits: [
      { name: 'Spring', detail: 'Moon Primrose · Tan' },
      { name: 'Bob', detail: 'Aki' },
      { name: 'Dress' },
    ],
  });
});

it('credits a look to the artist of the makeup of that day', () => {
  expect(SOURCES.look.artists).toEqual(['Mio']);
});

it('sums up a year, and looks back in January', () => {
  expect(SOURCES.year).toMatchObject({
    figures: [
      { value: '2', label: 'arrivals' },
      { value: '1', label: 'look' },
    ],
    longestWait: { name: 'Spring', detail: '90 days' },
    photos: [{ id: 'look' }, { id: 'head' }, { id: 'look 2' }],
  });
  const later = recordsOf([head], [deleted, newEntry({ day: '2027-01-02' })]);
  expect(yearsOf(later, TODAY)).toEqual({ years: ['2027', '2026'], first: '2026' });
  expect(yearsOf(later, '2027-02-01').first).toBe('2027');
});
