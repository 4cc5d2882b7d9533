import fc from 'fast-check';
import { characterTextOf } from '../characters';
import { DETAILS_FIELDS } from '../fields';
import {
  newCharacter,
  newCreation,
  newDetails,
  newInstalment,
  newItem,
  newMakeupSession,
  newPurchase,
  newSale,
  newWish,
} from '../records';
import type { Item } from '../types';
import { filterItems, NO_FILTER, withoutStaleChoices, type Filter } from './filter';
import { DIMENSIONS } from './filter-dimensions';
import { describeMatch } from './search';
import { SearchIndex } from './search-index';
import { wholeTextOf } from './search-text';
import { inNameOrder, sortItems } from './sort';

const namesOf = (items: readonly Item[]) => items.map((item) => item.name);

const ren = newCharacter({ id: 'ren', name: 'Ren', traits: [{ key: 'Birthday', value: 'May' }] });
const NO_ENTRIES = [];
const journalOf = (items: readonly Item[], characters = [ren]) => ({
  entries: NO_ENTRIES,
  items,
  characters,
  character: (id: string) => characters.find((character) => character.id === id),
});
const findItems = (items: readonly Item[], query: string) =>
  new SearchIndex(items, (item) => wholeTextOf(item, journalOf(items))).find(query);

describe('search', () => {
  const items = [
    newItem({ name: 'Éloïse', notes: '100% mohair', purchase: newPurchase({ store: 'Straße 9' }) }),
    newItem({ name: 'Весна', makeup: [newMakeupSession({ artist: 'Søren' })] }),
    newItem({
      name: '春日娃头',
      tags: ['ＳＤ'],
      details: newDetails({ maker: 'ボークス', sculpt: '미루', place: 'Top drawer' }),
    }),
  ];

  it.each([
    ['eloise', ['Éloïse']],
    ['весна', ['Весна']],
    ['娃头', ['春日娃头']],
    ['sd', ['春日娃头']],
    ['ﾎﾞｰｸｽ', ['春日娃头']],
    ['ぼーくす', ['春日娃头']],
    ['(', []],
    ['미루', ['春日娃头']],
    ['strasse', ['Éloïse']],
    ['soren', ['Весна']],
    ['DRAWER 春', ['春日娃头']],
    ['drawer eloise', []],
    ['%', ['Éloïse']],
    ['_', []],
    ['.', []],
    ['undefined', []],
    ['  ', ['Éloïse', 'Весна', '春日娃头']],
  ])('%j finds %j', (query, names) => {
    expect(namesOf(findItems(items, query))).toEqual(names);
  });

  it('takes any text as a query, and finds it where it stands', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'grapheme' }),
        (notes) => findItems([newItem({ notes })], notes).length === 1,
      ),
      { seed: 1, examples: [['あ'.repeat(100_000)], ['a-b\\[(*?14mm']] },
    );
  });
});

describe('what a search looks through', () => {
  const items = [
    newItem({
      name: 'Blonde curls',
      category: 'wig',
      ocIds: ['ren'],
      details: newDetails({ wigSize: '7/8"' }),
    }),
    newItem({
      name: 'Luna',
      importKey: 'row-17',
      notes: 'Bought at the fair.\nHer left ear has a tiny chip near the lobe',
      details: newDetails({ scale: '1/4', resin: 'White', eyeSize: '14' }),
      purchase: newPurchase({ orderNumber: 'A-2291' }),
      makeup: [newMakeupSession({ notes: 'Freckles' })],
    }),
    newItem({
      name: 'Coat',
      category: 'clothes',
      tags: ['MSD', 'さくら'],
      creation: newCreation({ maker: 'Mum' }),
    }),
    newItem({ name: 'Jade', category: 'eyeball', details: newDetails({ scale: '60cm' }) }),
  ];

  it.each([
    ['blonde wig', { 'Blonde curls': 'Category: Wig' }],
    ['curls', { 'Blonde curls': '' }],
    ['7-8', { 'Blonde curls': 'Wig size: 7/8"' }],
    ['ren', { 'Blonde curls': 'Character: Ren' }],
    ['MSD', { Luna: 'Scale: 1/4', Coat: 'Tags: MSD' }],
    ['四分', { Luna: 'Scale: 1/4', Coat: 'Tags: MSD' }],
    ['1/3', { Jade: 'Scale: 60cm' }],
    ['heads white', { Luna: 'Resin colour: White · Category: Head' }],
    ['14mm', { Luna: 'Eye size: 14' }],
    ['a-2291', { Luna: 'Order number: A-2291' }],
    ['freckles', { Luna: 'Makeup notes: Freckles' }],
    ['chip', { Luna: 'Notes: …chip near the lobe' }],
    ['mum', { Coat: 'Made by: Mum' }],
    ['サクラ', { Coat: 'Tags: さくら' }],
    ['eyes', { Jade: 'Category: Eyeballs' }],
    ['row-17', {}],
  ])('%j finds %j', (query, matches) => {
    const found = findItems(items, query).map((item) => [
      item.name,
      describeMatch(item, query, journalOf(items)),
    ]);
    expect(Object.fromEntries(found)).toEqual(matches);
  });

  it('includes every text of the details', () => {
    const lines = Object.entries(DETAILS_FIELDS).filter(
      ([, { kind }]) => kind === 'line' || kind === 'notes',
    );
    const filled = lines.map(([key]) => newItem({ name: key, details: newDetails({ [key]: 'zebra' }) }));
    expect(namesOf(findItems(filled, 'zebra'))).toEqual(lines.map(([key]) => key));
  });

  it('includes the names of a character’s traits', () => {
    expect(characterTextOf(ren)).toContain('birthday');
  });
});

describe('filters', () => {
  const items = [
    newItem({
      name: 'a',
      category: 'head',
      ocIds: ['ren'],
      purchase: newPurchase({ store: 'Moon', orderDate: '2026-01-31', manualStatus: 'paid' }),
    }),
    newItem({
      name: 'b',
      category: 'wig',
      sale: newSale(),
      purchase: newPurchase({ store: 'MOON', orderDate: '2026-02-01' }),
    }),
    newItem({
      name: 'c',
      category: 'body',
      makeup: [newMakeupSession()],
      tags: ['Spring', 'tan'],
      details: newDetails({ maker: 'Luna', scale: 'MSD', place: 'Attic', wigSize: '7/8"' }),
    }),
    newItem({ name: 'w', category: 'wig', wish: newWish(), details: newDetails({ wigSize: '7-8 inch' }) }),
  ];
  const journal = journalOf(items);

  it.each<[Partial<Filter>, string]>([
    [{ chosen: { category: ['head', 'body'] } }, 'ac'],
    [{ chosen: { category: ['head', 'body'], store: ['moon'] } }, 'a'],
    [{ chosen: { store: ['moon'], category: [] } }, 'ab'],
    [{ chosen: { status: ['owned'] } }, ''],
    [{ chosen: { tag: ['spring', 'winter'], place: ['attic'] } }, 'c'],
    [{ chosen: { wigSize: ['7–8 in'] } }, 'cw'],
    [{ chosen: { status: ['at_makeup', 'sold'] } }, 'bc'],
    [{ chosen: { payment: ['unpaid'] } }, 'b'],
    [{ chosen: { makeup: ['false'], sold: ['false'] } }, 'aw'],
    [{ chosen: { character: ['ren'] } }, 'a'],
    [{ chosen: { maker: ['luna'], scale: ['1/4'] } }, 'c'],
    [{ orderedFrom: '2026-02-01' }, 'b'],
    [{ orderedFrom: '2026-01-31', orderedTo: '2026-01-31' }, 'a'],
  ])('%j keeps %s', (filter, names) => {
    expect(namesOf(filterItems(items, { ...NO_FILTER, ...filter }, journal)).join('')).toBe(names);
  });

  it('offers only what a shelf has, and what is chosen', () => {
    const offered = (shelf: Item[]) =>
      Object.entries(DIMENSIONS).flatMap(([name, { options }]) =>
        options(shelf, journalOf(shelf, []), []).length > 0 ? name : [],
      );
    expect(offered([newItem({ name: 'plain' })])).toEqual(['category', 'status']);
    expect(offered([items[3]!])).toEqual(['category', 'wigSize']);
    expect(DIMENSIONS.category.options(items, journal, [])).toHaveLength(8);
    expect(DIMENSIONS.wigSize.options(items, journal, [])).toEqual([{ value: '7–8 in', label: '7–8 in' }]);
    expect(DIMENSIONS.store.options([], journal, ['moon'])).toEqual([{ value: 'moon', label: 'Moon' }]);
  });

  it('lets go of a store that was renamed and a character that was deleted', () => {
    const filter = { ...NO_FILTER, chosen: { store: ['moon'], character: ['ren'], status: ['owned'] } };
    expect(withoutStaleChoices(filter, journal)).toBe(filter);
    expect(withoutStaleChoices(filter, journalOf([], [])).chosen).toEqual({
      store: [],
      character: [],
      status: ['owned'],
    });
  });
});

describe('sorting', () => {
  const bought = (name: string, totalPrice: number, orderDate: string, dueDate: string) =>
    newItem({
      name,
      purchase: newPurchase({ totalPrice, orderDate, instalments: [newInstalment('final', { dueDate })] }),
    });
  const items = [
    newItem({ name: 'émile' }),
    bought('Head 10', 100_00, '2026-01-01', '2027-05-01'),
    bought('head 9', 30_00, '2026-06-01', '2027-04-01'),
  ];

  it.each([
    ['name', 'asc', ['émile', 'head 9', 'Head 10']],
    ['price', 'desc', ['Head 10', 'head 9', 'émile']],
    ['price', 'asc', ['head 9', 'Head 10', 'émile']],
    ['purchaseDate', 'desc', ['head 9', 'Head 10', 'émile']],
    ['nextDue', 'asc', ['head 9', 'Head 10', 'émile']],
  ] as const)('by %s, %s, with blanks last', (key, direction, names) => {
    expect(namesOf(sortItems(items, key, direction))).toEqual(names);
  });

  it('gives the same name order whatever order it starts from', () => {
    const all = Array.from({ length: 30 }, (_, number) => newItem({ name: `Wig ${number}` }));
    fc.assert(
      fc.property(fc.shuffledSubarray(all), fc.shuffledSubarray(all), (present, earlier) => {
        expect(inNameOrder(present, earlier)).toEqual(all.filter((item) => present.includes(item)));
      }),
    );
  });
});
