import { newItem, newPurchase, newWish } from '../records';
import { shelfOf } from './shelves';
import { asOrdered, isWebLink } from './wishes';

test.each([
  ['https://shop.example/head?id=1', true],
  ['HTTP://shop.example', true],
  ['shop.example', false],
  ['https://', false],
  ['javascript:void(0)//https://shop.example', false],
  ['file:///notes.txt', false],
  ['see https://shop.example', false],
])('“%s” opens: %s', (link, opens) => {
  expect(isWebLink(link)).toBe(opens);
});

test.each([
  ['', '', ''],
  ['', 'https://shop.example', 'https://shop.example'],
  ['Tan only', 'https://shop.example', 'Tan only\nhttps://shop.example'],
  ['At https://shop.example', 'https://shop.example', 'At https://shop.example'],
])('an ordered wish with the notes “%s” keeps the link “%s”', (notes, link, kept) => {
  const item = asOrdered(newItem({ notes, wish: newWish({ link }) }), newPurchase());
  expect([shelfOf(item), item.notes]).toEqual(['collection', kept]);
});
