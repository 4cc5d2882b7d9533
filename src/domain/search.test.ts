import fc from 'fast-check';
import { NO_FILTER, type Filter } from './filter';
import { newDetails, newInstalment, newItem, newMakeupSession, newPurchase, newSale } from './records';
import { findItems } from './search';
import { inNameOrder, sortItems } from './sort';
import type { Item } from './types';

const namesOf = (items: readonly Item[]) => items.map((item) => item.name);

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
      details: newDetails({ maker: 'Luna', scale: '1/4' }),
    }),
  ];

  it.each<[Partial<Filter>, string]>([
    [{ chosen: { category: ['head', 'body'] } }, 'ac'],
    [{ chosen: { category: ['head', 'body'], store: ['moon'] } }, 'a'],
    [{ chosen: { store: ['moon'], category: [] } }, 'ab'],
    [{ chosen: { status: ['at_makeup', 'sold'] } }, 'bc'],
    [{ chosen: { payment: ['unpaid'] } }, 'b'],
    [{ chosen: { makeup: ['false'], sold: ['false'] } }, 'a'],
    [{ chosen: { character: ['ren'] } }, 'a'],
    [{ chosen: { maker: ['luna'], scale: ['1/4'] } }, 'c'],
    [{ orderedFrom: '2026-02-01' }, 'b'],
    [{ orderedFrom: '2026-01-31', orderedTo: '2026-01-31' }, 'a'],
  ])('%j keeps %s', (filter, names) => {
    expect(namesOf(findItems(items, '', { ...NO_FILTER, ...filter })).join('')).toBe(names);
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
