import { newDetails, newItem, newPurchase, newSale, newWish } from '../records';
import type { Category, Details, Item } from '../types';
import { fitListsOf, fitOf, reasonOf, withMark } from './fit';

const make = (category: Category, details: Partial<Details>, more?: Partial<Item>) =>
  newItem({ name: category, category, details: newDetails(details), ...more });

const listOf = (item: Item, category: Category, items: Item[]) =>
  fitListsOf(item, items).find((list) => list.category === category)!;

type Side = [Category, Partial<Details>];
const head = (details: Partial<Details>): Side => ['head', details];
const body = (details: Partial<Details>): Side => ['body', details];
const wig = (wigSize: string): Side => ['wig', { wigSize }];
const eyes = (eyeSize: string): Side => ['eyeball', { eyeSize }];
const shoes = (footLength: string): Side => ['shoes', { footLength }];
const clothes = (scale: string): Side => ['clothes', { scale }];

test.each<[Side, Side, boolean | null, string]>([
  [head({ headGirth: '18.5 cm' }), wig('7-8'), true, '7–8 in wig, 18.5 cm head'],
  [head({ headGirth: '18.5 cm' }), wig('6/7"'), false, '6–7 in wig, 18.5 cm head'],
  [head({ headGirth: '18.5 cm' }), wig('8-9'), false, '8–9 in wig, 18.5 cm head'],
  [head({ headGirth: '18.5' }), wig('19cm'), true, '19 cm wig, 18.5 cm head'],
  [head({ headGirth: '18.5' }), wig('19.1cm'), false, '19.1 cm wig, 18.5 cm head'],
  [head({ wigSize: '7-8' }), wig('18-19 cm'), true, '18–19 cm wig, head takes 7–8 in'],
  [head({ wigSize: '7-8' }), wig('6-7'), false, '6–7 in wig, head takes 7–8 in'],
  [head({ wigSize: '6-7' }), wig('6-6.5'), true, '6–6.5 in wig, head takes 6–7 in'],
  [head({ headGirth: '18.5', wigSize: '6-7' }), wig('6-7'), true, '6–7 in wig, head takes 6–7 in'],
  [head({ headGirth: '18.5', wigSize: '6-7' }), wig('7-8'), false, '7–8 in wig, head takes 6–7 in'],
  [head({ headGirth: '18.5', wigSize: 'small' }), wig('7-8'), true, '7–8 in wig, 18.5 cm head'],
  [head({ scale: '1/4' }), wig('7-8'), null, ''],
  [head({ headGirth: '18.5' }), wig('smallish'), null, ''],
  [head({ eyeSize: '14mm' }), eyes('14'), true, '14 mm eyes, head takes 14 mm'],
  [head({ eyeSize: '14mm' }), eyes('16'), false, '16 mm eyes, head takes 14 mm'],
  [head({ eyeSize: '12-14' }), eyes('12'), true, '12 mm eyes, head takes 12–14 mm'],
  [head({ neckGirth: '7.5' }), body({ neckGirth: '8' }), true, '8 cm neck, head takes 7.5 cm'],
  [head({ neckGirth: '7.5' }), body({ neckGirth: '6.9' }), false, '6.9 cm neck, head takes 7.5 cm'],
  [head({ scale: '1/4' }), body({ scale: '1/4' }), null, ''],
  [body({ footLength: '5.5' }), shoes('55mm'), true, '55 mm shoes, 5.5 cm foot'],
  [body({ footLength: '5.5' }), shoes('6'), true, '6 cm shoes, 5.5 cm foot'],
  [body({ footLength: '5.5' }), shoes('6.1'), false, '6.1 cm shoes, 5.5 cm foot'],
  [body({ footLength: '5.5' }), shoes('5.4'), false, '5.4 cm shoes, 5.5 cm foot'],
  [body({ scale: '1/4' }), clothes('MSD'), true, 'MSD clothes, 1/4 body'],
  [body({ scale: 'SD' }), clothes('Yo-SD'), false, 'Yo-SD clothes, SD body'],
  [body({ scale: '' }), clothes(''), null, ''],
])('%j and %j: %s', (dollSide, partSide, fits, reason) => {
  const [doll, part] = [make(...dollSide), make(...partSide)];
  const [ofDoll, ofPart] = [
    listOf(doll, part.category, [doll, part]),
    listOf(part, doll.category, [doll, part]),
  ];
  const fit = fitOf(ofDoll, doll, part);
  expect([fit.fits, reasonOf(fit)]).toEqual([fits, reason]);
  expect([ofDoll.fitting, ofPart.fitting]).toEqual(fits ? [[part], [doll]] : [[], []]);
});

test('a whole doll counts as a head and as a body', () => {
  const doll = make('doll', {
    wigSize: '7-8',
    eyeSize: '14',
    neckGirth: '7',
    footLength: '5.5',
    scale: 'MSD',
  });
  const sides = [
    wig('7-8'),
    eyes('14'),
    body({ neckGirth: '7' }),
    head({ neckGirth: '7' }),
    clothes('1/4'),
    shoes('5.8'),
  ];
  const parts = sides.map((side) => make(...side));
  expect(fitListsOf(doll, [doll, ...parts]).map(({ fitting }) => fitting)).toEqual(
    parts.map((part) => [part]),
  );
  for (const part of parts)
    expect(fitListsOf(part, [doll]).flatMap(({ fitting }) => fitting)).toEqual([doll]);
  const unmeasured = fitListsOf(make('doll', {}), parts);
  expect(unmeasured.map(({ category }) => category)).toEqual(['wig', 'eyeball', 'clothes', 'shoes']);
});

test('lists only what is owned or ordered', () => {
  const wigs = [
    { name: 'owned' },
    { name: 'ordered', purchase: newPurchase() },
    { name: 'sold', sale: newSale() },
    { name: 'wished', wish: newWish() },
    { name: 'cancelled', purchase: newPurchase({ cancelledAt: '2027-01-01' }) },
    { name: 'deleted', deletedAt: '2027-01-01T00:00:00.000Z' },
  ].map((more) => make(...wig('7-8'), more));
  const { fitting } = listOf(make('head', { wigSize: '7-8' }), 'wig', wigs);
  expect(fitting.map(({ name }) => name)).toEqual(['ordered', 'owned']);
});

test('tells a size that is missing from one that cannot be read', () => {
  const others = [make(...wig('7-8')), make(...eyes('')), make(...eyes('tiny')), make(...body({}))];
  const lists = fitListsOf(make('head', { eyeSize: '14', neckGirth: 'slim' }), others);
  expect(lists.map(({ category, gap, unsized, unread }) => [category, gap, unsized, unread])).toEqual([
    ['wig', { field: 'wigSize', text: '' }, 0, 0],
    ['eyeball', null, 1, 1],
    ['body', { field: 'neckGirth', text: 'slim' }, 1, 0],
  ]);
});

test('has no list for a category of which there is nothing', () => {
  expect(fitListsOf(make('head', {}), [make(...wig(''))]).map((list) => list.category)).toEqual(['wig']);
});

test.each([
  ['7-8', false, false],
  ['7-8', null, true],
  ['5-6', true, true],
  ['5-6', null, false],
  ['', true, true],
])('a wig of “%s” marked %s fits: %s, whatever either side said before', (size, mark, fits) => {
  const [bareHead, bareWig] = [make('head', { wigSize: '7-8' }), make(...wig(size))];
  const [doll, part] = withMark(
    { ...bareHead, fitMarks: [{ itemId: bareWig.id, fits: !fits }] },
    { ...bareWig, fitMarks: [{ itemId: bareHead.id, fits: !fits }] },
    mark,
  ) as [Item, Item];
  expect([...doll.fitMarks, ...part.fitMarks]).toHaveLength(mark === null ? 0 : 1);
  expect(listOf(doll, 'wig', [part]).fitting).toEqual(fits ? [part] : []);
  expect(listOf(part, 'head', [doll]).fitting).toEqual(fits ? [doll] : []);
});
