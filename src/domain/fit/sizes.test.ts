import fc from 'fast-check';
import { readScales } from './scales';
import { formatSize, readSize, SIZE_FIELDS, sizesAgree, type Size, type SizeField } from './sizes';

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
  ['eyeSize', '14–16 mm', ['14-16mm', '14/16']],
  ['neckGirth', '7.5 cm', ['7.5', '7,5 cm']],
  ['neckGirth', '75 mm', ['75']],
  ['footLength', '5.5 cm', ['5.5', '5.5cm', '5.5センチ']],
  ['footLength', '55 mm', ['55', '55 mm']],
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
  ['eyeSize', '14/7'],
  ['eyeSize', '3/4"'],
  ['footLength', '5.5 x 2.5 cm'],
])('a %s of “%s” is not guessed at', (field, text) => {
  expect(readSize(field, text)).toBeNull();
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
  [['blythe'], ['Blythe', ' BLYTHE ']],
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
