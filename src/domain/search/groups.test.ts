import { newCharacter, newDetails, newItem, newSale } from '../records';
import { groupItems, type Grouping } from './groups';
import { sortItems } from './sort';

const [pip, hana] = [newCharacter({ name: 'Pip' }), newCharacter({ name: 'Hana' })];
const items = [
  newItem({
    name: 'Wig',
    category: 'wig',
    ocIds: [pip.id, hana.id],
    details: newDetails({ place: 'Drawer' }),
  }),
  newItem({ name: 'Head', category: 'head', ocIds: [pip.id], details: newDetails({ place: 'drawer ' }) }),
  newItem({ name: 'Bob', category: 'wig', ocIds: ['gone'] }),
];

test.each<[Grouping, string[]]>([
  ['category', ['Heads: Head', 'Wigs: Wig,Bob']],
  ['character', ['Hana: Wig', 'Pip: Wig,Head', 'No character: Bob']],
  ['place', ['Drawer: Wig,Head', 'No place given: Bob']],
])('grouping by %s loses no item and keeps their order', (by, expected) => {
  const groups = groupItems(items, by, [pip, hana]);
  expect(groups.map((group) => `${group.title}: ${group.items.map(({ name }) => name)}`)).toEqual(expected);
});

test('what was sold stands last under the default sort alone', () => {
  const sold = newItem({ name: 'A', updatedAt: '2027-01-02T00:00:00.000Z', sale: newSale() });
  const kept = newItem({ name: 'B', updatedAt: '2027-01-01T00:00:00.000Z' });
  expect(sortItems([sold, kept], 'updated', 'desc')).toEqual([kept, sold]);
  expect(sortItems([kept, sold], 'name', 'asc')).toEqual([sold, kept]);
});
