import { newDetails, newItem, newPurchase } from '../records';
import type { Item } from '../types';
import { lastUsed } from './last-used';

const wig = (day: number, values: Partial<Item>) =>
  newItem({ category: 'wig', createdAt: `2026-01-0${day}T00:00:00.000Z`, ...values });
const sized = (wigSize: string) => ({ details: newDetails({ wigSize }) });

it('offers nothing to someone who keeps only names and photos', () => {
  expect(lastUsed([wig(1, { photoIds: ['photo'] })], 'wig')).toEqual({
    sizes: [],
    characterIds: [],
    recordsPrices: false,
  });
});

it('offers the newest size of the category, and the newest character of any', () => {
  const items = [
    wig(2, sized('7-8 in')),
    wig(1, { ...sized('6-7 in'), ocIds: ['ash'], purchase: newPurchase() }),
    wig(3, { ...sized('8-9 in'), category: 'head', ocIds: ['luna'] }),
    wig(4, {}),
    wig(5, { ...sized('3-4 in'), ocIds: ['ren'], deletedAt: '2026-02-01T00:00:00.000Z' }),
  ];
  expect(lastUsed(items, 'wig')).toEqual({
    sizes: [{ key: 'wigSize', value: '7-8 in' }],
    characterIds: ['luna'],
    recordsPrices: true,
  });
});
