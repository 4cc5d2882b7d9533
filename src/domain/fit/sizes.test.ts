import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { readingsOf, readSize } from './read-size';
import { readScales } from './scales';
import { formatSize, SIZE_FIELDS, sizesAgree, type Size, type SizeField } from './sizes';

const read = (field: SizeField, text: string) => {
  const size = readSize(field, text);
  return size && formatSize(size);
};

test.each<[SizeField, string, string[]]>([
  [
    'wigSize',
    '7–8 in',
    ['7-8', '7/8"', '7/8', ' 7 – 8 in ', '7"-8"', '7~8', '7 to 8 inches', '7-8”', "7-8''"],
  ],
  [
    'wigSize',
    '7–8 in',
    ['７～８', '7-8英寸', '7-8寸', '7〜8インチ', '7-8″', 'Size 7-8 IN.', '7-8 (18-20 cm)', '1/4 (7-8)'],
  ],
  ['wigSize', '6 in', ['6', '6"', '6 inch']],
  ['wigSize', '6–6.5 in', ['6-6.5', '6-6,5', '6-6½', '6 - 6 1/2"']],
  ['wigSize', '3–4 in', ['3/4', '3-4']],
  ['wigSize', '18–19 cm', ['18-19', '18-19cm', '18cm-19cm']],
  [
    'headGirth',
    '18.5 cm',
    ['18.5 cm', '18,5cm', '18.5', 'about 18.5 cm', '~18.5', '约18.5厘米', '１８．５㎝'],
  ],
  ['headGirth', '7.25 in', ['7.25"', '7¼ in', '7 1/4 inch']],
  ['headGirth', '7–8 in', ['7-8', '7/8"']],
  ['headGirth', '185 mm', ['185', '185mm']],
  ['eyeSize', '14 mm', ['14mm', '14', '14 MM', '１４ｍｍ', '14毫米', '14ミリ', '14mm (7mm iris)']],
  ['eyeSize', '14–16 mm', ['14-16mm', '14/16', '14, 16mm', '14mm, 16mm', '14 and 16mm']],
  ['neckGirth', '7.5 cm', ['7.5', '7,5 cm']],
  ['neckGirth', '75 mm', ['75']],
  ['footLength', '5.5 cm', ['5.5', '5.5cm', '5.5センチ']],
  ['footLength', '55 mm', ['55', '55 mm']],
  [
    'wigSize',
    '8–9 in',
    ['8-9 for 60cm dolls', '三分 8-9寸', '8-9", hair length 30cm', '8-9 1/3', 'No. 12, 8-9'],
  ],
  ['headGirth', '22 cm', ['head 22cm, neck 9cm', '頭囲：約22cm', '22cm (eyes 16mm)']],
  [
    'eyeSize',
    '14 mm',
    [
      '14/7',
      '14 1/4',
      '1/12, 14mm',
      '2 pairs 14mm',
      '14mm x 2',
      'small iris 14mm',
      '虹膜7mm 14mm',
      'OB11 14',
    ],
  ],
  ['eyeSize', '12–16 mm', ['12/14/16mm', '12,14,16']],
  [
    'footLength',
    '5.5 cm',
    [
      '5.5 x 2.5 cm',
      '2.5×5.5cm',
      'L5.5 x W2.5 cm',
      '宽2.5×长5.5cm',
      'outer 6cm inner 5.5cm',
      '6cm outside 5.5cm inside',
      '6cm, 5.5cm (inside)',
      '长5.5cm 宽2.5cm',
    ],
  ],
])('a %s reads as %s', (field, meaning, spellings) => {
  expect(spellings.map((text) => read(field, text))).toEqual(spellings.map(() => meaning));
});

test.each<[SizeField, string]>([
  ['wigSize', ''],
  ['wigSize', 'MSD'],
  ['wigSize', '1/4'],
  ['wigSize', '¼'],
  ['wigSize', '8-7'],
  ['wigSize', '7in-20cm'],
  ['wigSize', '0'],
  ['wigSize', '-7'],
  ['headGirth', '9'],
  ['eyeSize', 'iris 7mm'],
  ['eyeSize', '2 pairs'],
  ['wigSize', 'SD13'],
  ['wigSize', '30cm long'],
  ['eyeSize', '3/4"'],
  ['footLength', 'outside 7cm'],
])('a %s of “%s” is not guessed at', (field, text) => {
  expect(readSize(field, text)).toBeNull();
});

test.each<[SizeField, string, string[]]>([
  ['headGirth', '9', ['9 cm', '9 in']],
  ['wigSize', '7,8', ['7.8 in', '7–8 in']],
  ['wigSize', '7-8 1/4', ['7–8.25 in', '7–8 in']],
  ['wigSize', '6-7 in / 21-23 cm', ['6–7 in', '21–23 cm']],
  ['eyeSize', '10mm or 18mm', ['10 mm', '18 mm']],
  ['footLength', '7cm (6.2cm)', ['7 cm', '6.2 cm']],
])('a %s of “%s” has two readings, and neither is used', (field, text, readings) => {
  expect(readingsOf(field, text).map(formatSize)).toEqual(readings);
  expect(readSize(field, text)).toBeNull();
});

const SHOP_FIELDS: Record<string, SizeField> = {
  'wig size': 'wigSize',
  'head girth': 'headGirth',
  'eye size': 'eyeSize',
  'shoe length': 'footLength',
};
const [, ...shopSizes] = readFileSync(join(__dirname, 'shop-sizes.tsv'), 'utf8').trim().split(/\r?\n/);

test.each(shopSizes.map((line) => line.split('\t')))('a shop’s %s “%s” is %s', (name, text, reading) => {
  expect(name === 'scale' ? readScales(text).join(' and ') : read(SHOP_FIELDS[name]!, text)).toBe(reading);
});

test.each([
  [['1/3'], ['1/3', 'SD', 'SD13', '三分', '3分', '⅓']],
  [['1/4'], ['1/4', '1:4', '¼', 'msd', 'Slim MSD', '1/4 MSD', '四分', '１／４']],
  [['1/6'], ['1/6', 'YoSD', 'Yo-SD', '幼SD', '六分']],
  [['1/8'], ['1/8', '八分']],
  [['1/12'], ['1/12', 'OB11', '十二分']],
  [['Uncle'], ['uncle', '叔', '70 cm', '1/3 Uncle']],
  [
    ['1/6', '1/4'],
    ['1/4, 1/6', 'MSD/YoSD'],
  ],
  [['Blythe'], ['Blythe', ' BLYTHE ', '小布']],
  [['1/4'], ['45 cm', '1/4, slim', 'MSD (43cm)']],
  [['20cm'], ['20cm']],
  [['40cm cotton'], ['40cm cotton']],
  [['licca', 'momoko'], ['Licca / Momoko']],
  [[], ['', ' ']],
])('the scales %j have many names', (scales, names) => {
  expect(names.map(readScales)).toEqual(names.map(() => scales));
});

const anyField = fc.constantFrom(...SIZE_FIELDS);
const anyLength = fc.integer({ min: 1, max: 9999 }).map((hundredths) => hundredths / 100);
const anySize: fc.Arbitrary<Size> = fc
  .tuple(anyLength, anyLength, fc.constantFrom('mm', 'cm', 'in'))
  .map(([a, b, unit]) => ({ from: Math.min(a, b), to: Math.max(a, b), unit }));

test('a size reads back as it is shown, and agrees with itself', () => {
  fc.assert(
    fc.property(anyField, anySize, (field, size) => {
      expect(readSize(field, formatSize(size))).toEqual(size);
      expect(sizesAgree(size, size, [0, 0])).toBe(true);
    }),
    { seed: 1 },
  );
});

test('any text gives a real size or none', () => {
  const pieces = fc.constantFrom(...'0 1 7 18 . , - / " cm mm in ½ ( ) x'.split(' '), ' ');
  fc.assert(
    fc.property(anyField, fc.oneof(fc.string({ unit: pieces, maxLength: 5 }), fc.string()), (field, text) => {
      const size = readSize(field, text);
      return size === null || (size.from > 0 && size.from <= size.to);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
