import { daysAfter } from '../days';
import { withOrders } from '../orders/shares';
import * as make from '../records';
import { filterItems, NO_FILTER } from '../search/filter';
import { SearchIndex } from '../search/search-index';
import { wholeTextOf } from '../search/search-text';
import type { Character, Day, Entry, Item, Order } from '../types';
import { dayInCameraTime, lastCare } from './entries';
import { ofKind, storyTexts } from './filter';
import { looksOf, wearerOf, withoutRepeats, wornBy } from './looks';
import { memoriesOf } from './memories';
import { characterStory, itemStory, Timeline, wholeStory, type Story } from './timeline';
import { garmentsFor, withToggled } from './wardrobe';
import { detailOfLine, EVENT_SENTENCES, nameOfLine } from './words';

const { newCharacter, newDetails, newEntry, newItem, newPurchase } = make;
const TODAY = '2027-03-10';
const [hana, pip] = ['Hana', 'Pip'].map((name) => newCharacter({ name })) as [Character, Character];

function journalOf(stored: Item[], entries: Entry[] = [], orders: Order[] = []) {
  const [items, characters] = [withOrders(stored, orders, 1), [hana, pip]];
  const item = (id: string) => items.find((each) => each.id === id);
  return {
    items,
    entries,
    characters,
    item,
    character: (id: string) => characters.find((each) => each.id === id),
  };
}

function read(story: Story): string[] {
  const timeline = new Timeline(story);
  return timeline.days.flatMap((day) => {
    const { entries, lines } = timeline.on(day);
    const events = lines.map(
      (line) => `${EVENT_SENTENCES[line[0].kind](nameOfLine(line))} (${detailOfLine(line)})`,
    );
    return [...entries.map(({ text }) => text), ...events].map((words) => `${day} ${words}`);
  });
}

const arrivedOn = (name: string, deliveredAt: Day, more?: Partial<Item>) =>
  newItem({ name, purchase: newPurchase({ deliveredAt }), ...more });

describe('the timeline', () => {
  const head = newItem({
    name: 'Head',
    ocIds: [hana.id],
    purchase: newPurchase({ store: 'Moon', orderDate: '2026-01-01', deliveredAt: '2026-04-07' }),
    makeup: [make.newMakeupSession({ artist: 'Ren', sentAt: '2026-04-07', returnedAt: '2026-05-07' })],
    sale: make.newSale({ soldAt: '2027-01-02' }),
  });
  const dress = newItem({ name: 'Dress', creation: make.newCreation({ finishedAt: '2026-06-01' }) });
  const entries = [
    newEntry({ day: '2026-04-07', text: 'Unboxed', itemIds: [head.id], createdAt: '2026-04-07T10:00:00Z' }),
    newEntry({ day: '2026-04-07', text: '樱花 picnic', ocIds: [pip.id], createdAt: '2026-04-07T11:00:00Z' }),
    newEntry({ day: '2026-04-08', text: 'Borrowed', kind: 'look', ocIds: [pip.id], itemIds: [head.id] }),
    newEntry({ day: '2026-04-09', text: 'Gone', ocIds: [hana.id], deletedAt: '2027-01-01T00:00:00Z' }),
  ];
  const journal = journalOf([head, dress], entries);
  const whole = wholeStory(journal, TODAY);

  it('tells her entries and the six events, the latest first', () => {
    expect(read(whole)).toEqual([
      '2027-01-02 Sold Head ()',
      '2026-06-01 Finished Dress ()',
      '2026-05-07 Head came back from the artist (After 30 days of waiting)',
      '2026-04-08 Borrowed',
      '2026-04-07 樱花 picnic',
      '2026-04-07 Unboxed',
      '2026-04-07 Head went to the artist (Ren)',
      '2026-04-07 Head arrived (After 96 days of waiting)',
      '2026-01-01 Ordered Head (Moon)',
    ]);
  });

  it('has no event for an unknown day, a day to come or a deleted item', () => {
    const items = [
      arrivedOn('Unknown', 'unknown'),
      newItem({ makeup: [make.newMakeupSession({ sentAt: '2027-03-11' })] }),
      arrivedOn('Deleted', '2026-01-01', { deletedAt: '2027-01-01T00:00:00Z' }),
    ];
    expect(read(wholeStory(journalOf(items), TODAY))).toEqual([]);
  });

  it('gives an order one line, and a parcel no order of its own', () => {
    const set = ['Doll', 'Wig', 'Eyes'].map((name) => newItem({ name }));
    const bought = ['Hat', 'Bag'].map((name) =>
      newItem({ name, purchase: newPurchase({ orderDate: '2026-08-01', deliveredAt: '2026-08-11' }) }),
    );
    const linesOf = (items: Item[]) =>
      items.map(({ id, name }) => ({
        itemId: id,
        price: null,
        deliveredAt: name === 'Eyes' ? '2026-02-02' : null,
      }));
    const orders = [
      make.newOrder({
        name: 'Stella',
        orderDate: '2026-02-01',
        deliveredAt: '2026-03-01',
        lines: linesOf(set),
      }),
      make.newOrder({
        orderDate: '2026-08-05',
        deliveredAt: '2026-08-11',
        lines: linesOf(bought),
        totalPrice: 20_00,
        instalments: [make.newInstalment('shipping', { amount: 20_00 })],
      }),
    ];
    const ordered = journalOf([...set, ...bought], [], orders);
    expect(read(wholeStory(ordered, TODAY))).toEqual([
      '2026-08-11 Hat and 1 more arrived (After 10 days of waiting)',
      '2026-08-01 Ordered Hat ()',
      '2026-08-01 Ordered Bag ()',
      '2026-03-01 Doll and 1 more arrived (After 28 days of waiting)',
      '2026-02-02 Eyes arrived (After 1 day of waiting)',
      '2026-02-01 Ordered Stella ()',
    ]);
    expect(read(itemStory(ordered.items[1]!, ordered, TODAY))).toEqual([
      '2026-03-01 Wig arrived (After 28 days of waiting)',
      '2026-02-01 Ordered Wig ()',
    ]);
  });

  it('is narrowed to a character, a kind or a search', () => {
    const ofHana = characterStory(hana.id, journal, TODAY);
    expect([ofHana.entries.map(({ text }) => text), ofHana.events.length]).toEqual([['Unboxed'], 5]);
    expect(read(ofKind(whole, 'look'))).toEqual(['2026-04-08 Borrowed']);
    expect(read(ofKind(whole, 'event'))).toHaveLength(6);
    const { ofEntry, ofEvent } = storyTexts(journal);
    const search = (query: string) => ({
      entries: new SearchIndex(whole.entries, ofEntry).find(query),
      events: new SearchIndex(whole.events, ofEvent).find(query),
    });
    expect(read(search('PIP 樱花'))).toEqual(['2026-04-07 樱花 picnic']);
    expect(read(search('ordered moon'))).toEqual(['2026-01-01 Ordered Head (Moon)']);
  });

  it('lets the Gallery find an item by its entries, but not by a look', () => {
    const index = new SearchIndex(journal.items, (item) => wholeTextOf(item, journal));
    expect([index.find('unboxed'), index.find('borrowed')]).toEqual([[head], []]);
  });
});

describe('memories', () => {
  function memoriesOn(today: Day, items: Item[], entries: Entry[] = []) {
    return memoriesOf(new Timeline(wholeStory(journalOf(items, entries), today)), entries, today).map(
      (memory) =>
        memory.kind === 'entry'
          ? `${memory.entry.text} ${memory.years}`
          : memory.kind === 'welcome'
            ? `Welcome ${nameOfLine(memory.line)}`
            : `${nameOfLine(memory.line)} ${memory.years} in ${memory.inDays}`,
    );
  }

  it('recall this day in earlier years, and look two weeks ahead into the next year', () => {
    const items = [
      arrivedOn('Today', '2025-12-25'),
      arrivedOn('Soon', '2026-01-08'),
      arrivedOn('Later', '2026-01-09'),
      arrivedOn('Sold', '2025-12-25', { sale: make.newSale() }),
    ];
    const entries = ['2024-12-25', '2025-12-26'].map((day) => newEntry({ day, text: 'Snow' }));
    expect(memoriesOn('2026-12-25', items, entries)).toEqual(['Today 1 in 0', 'Snow 2', 'Soon 1 in 14']);
  });

  it('keep 29 February on the 28th, once in every year', () => {
    const items = [arrivedOn('Leap', '2024-02-29')];
    expect(['2027-02-28', '2027-03-01', '2028-02-28'].map((day) => memoriesOn(day, items))).toEqual([
      ['Leap 3 in 0'],
      [],
      ['Leap 4 in 1'],
    ]);
  });

  it('welcome an arrival for a week, or until she writes about it', () => {
    const item = arrivedOn('Wig', TODAY);
    const entry = (day: Day) => [newEntry({ day, itemIds: [item.id] })];
    expect(memoriesOn(daysAfter(TODAY, 6), [item], entry('2027-03-01'))).toEqual(['Welcome Wig']);
    expect([memoriesOn(daysAfter(TODAY, 7), [item]), memoriesOn(TODAY, [item], entry(TODAY))]).toEqual([
      [],
      [],
    ]);
  });
});

describe('looks', () => {
  const wig = (name: string, wigSize = '', more?: Partial<Item>) =>
    newItem({ name, category: 'wig', details: newDetails({ wigSize }), ...more });
  const [bob, curls, sold] = [wig('Bob'), wig('Curls'), wig('Sold', '', { sale: make.newSale() })];
  const dress = newItem({ name: 'Dress', category: 'clothes' });
  const look = ({ id }: Character, day: Day, items: Item[], more?: Partial<Entry>) =>
    newEntry({ kind: 'look', day, ocIds: [id], itemIds: items.map((item) => item.id), ...more });
  const wearing = (...entries: Entry[]) =>
    [hana, pip].map(({ id }) =>
      wornBy(id, journalOf([bob, curls, sold, dress], entries)).map(({ name }) => name),
    );
  const first = look(hana, '2027-01-01', [dress, bob, sold]);

  it('the later look takes an item, and gives it back when it is changed or deleted', () => {
    const later = look(pip, '2027-01-02', [bob]);
    expect(wearing(first)).toEqual([['Bob', 'Dress'], []]);
    expect(wearing(later, first)).toEqual([['Dress'], ['Bob']]);
    expect(wearing(first, { ...later, deletedAt: '2027-01-03T00:00:00Z' })).toEqual([['Bob', 'Dress'], []]);
    expect(wearing(first, later, look(pip, '2027-01-03', [curls]))).toEqual([['Bob', 'Dress'], ['Curls']]);
    expect(wearing(look(hana, first.day, [curls], { createdAt: '2027-01-01T09:00:00Z' }), first)).toEqual([
      ['Curls'],
      [],
    ]);
  });

  it('a note dresses nobody, and a look that has lost its character still counts as worn once', () => {
    const entries = [{ ...first, ocIds: [] }, look(pip, '2027-01-02', [curls], { kind: 'note' })];
    const journal = journalOf([bob, curls, dress, newItem({ category: 'head' })], entries);
    expect([wearerOf(bob, entries), wearerOf(curls, entries)]).toEqual([undefined, undefined]);
    expect(filterItems(journal.items, { ...NO_FILTER, chosen: { worn: ['false'] } }, journal)).toEqual([
      curls,
    ]);
  });

  it('a bare repeat is not shown twice', () => {
    const [bare, told] = [
      look(hana, '2027-01-02', [bob, sold, dress]),
      look(hana, '2027-01-03', [dress, bob, sold], { text: 'Again' }),
    ];
    expect(withoutRepeats(looksOf(hana.id, [bare, first, told]))).toEqual([told, first]);
  });

  it('the wardrobe offers what is on, then what fits, and nothing that is not at home', () => {
    const items = [
      newItem({ category: 'doll', ocIds: [hana.id], details: newDetails({ wigSize: '7-8' }) }),
      wig('A small', '5-6'),
      wig('B unsized'),
      wig('C fitting', '7-8'),
      wig('D own', '7-8', { ocIds: [hana.id] }),
      wig('Coming', '7-8', { purchase: newPurchase() }),
      wig('Wished', '7-8', { wish: make.newWish() }),
      sold,
      curls,
    ];
    expect(garmentsFor(hana.id, 'wig', items, [curls.id]).map(({ item, fits }) => [item.name, fits])).toEqual(
      [
        ['Curls', null],
        ['D own', true],
        ['C fitting', true],
        ['B unsized', null],
        ['A small', false],
      ],
    );
  });

  it('a wig replaces a wig, and clothes go over clothes', () => {
    const coat = newItem({ category: 'clothes' });
    const { item } = journalOf([bob, curls, dress, coat]);
    const worn = [curls, coat].reduce((ids, next) => withToggled(ids, next, item), [bob.id, dress.id]);
    expect(worn).toEqual([dress.id, curls.id, coat.id]);
    expect(withToggled(worn, dress, item)).toEqual([curls.id, coat.id]);
  });
});

it('says when each kind of care was last done', () => {
  const entries = [
    newEntry({ kind: 'care', day: '2026-01-01', care: ['restrung', 'cleaned'] }),
    newEntry({ kind: 'care', day: '2026-06-01', care: ['cleaned'] }),
  ];
  expect(lastCare(entries)).toEqual([
    ['cleaned', '2026-06-01'],
    ['restrung', '2026-01-01'],
  ]);
});

it('takes no day from a camera whose clock was never set', () => {
  const times = [
    '2026:03:14 23:59:00',
    '0000:00:00 00:00:00',
    '2000:01:01 00:03:00',
    '2026:02:30 10:00:00',
    '',
  ];
  expect(times.map(dayInCameraTime)).toEqual(['2026-03-14', null, null, null, null]);
});
