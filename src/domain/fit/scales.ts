import { memoizeByKey } from '../memoize';
import { fold } from '../text';

// In this order, since a later name may stand inside an earlier one: SD in Yo-SD, 1/3 in "1/3 uncle".
const SCALE_NAMES: Record<string, string> = {
  Blythe: '\\bblythe\\b|小布|ブライス',
  Pullip: '\\bpullip\\b|プーリップ',
  Barbie: '\\bbarbie\\b|芭比|バービー',
  '1/12': '\\b1 ?[/:] ?12\\b|\\b(ob|obitsu) ?11\\b|オビツ11|(十二|12)分',
  '1/8': '\\b1 ?[/:] ?8\\b|[八8]分',
  '1/6': '\\b1 ?[/:] ?6\\b|(\\byo[- ]?|幼)sd\\b|[六6]分',
  '1/4': '\\b1 ?[/:] ?4\\b|\\b(msd|mdd|sdm|mini dollfie dream)\\b|[四4]分',
  Uncle: '(\\b1/3 )?(\\buncle\\b|叔|\\b7\\d ?cm\\b)',
  '1/3': '\\b1 ?[/:] ?3\\b|\\bsd(\\(\\d\\d\\)|(\\d\\d|gr)?\\b)|\\b(dd(s|dy)?|dollfie dream)\\b|[三3]分',
};
const SCALES = Object.entries(SCALE_NAMES).map(([scale, names]) => [scale, new RegExp(names, 'g')] as const);

// In cm. Smaller dolls are left out: "20 cm" is as often a cotton doll as a 1/8.
const HEIGHTS: [scale: string, least: number, most: number][] = [
  ['1/6', 26, 30],
  ['1/4', 40, 49],
  ['1/3', 55, 69],
  ['Uncle', 70, 80],
];
const HEIGHT = /^(?:bjd ?)?(\d\d)(?:\.\d)?(?: ?[-–~] ?\d\d)? ?(?:cm|厘米|センチ) ?(?:bjd|dolls?|娃|ドール)?$/;

function scaleOfHeight(text: string): string | undefined {
  const height = Number(HEIGHT.exec(text)?.[1]);
  return HEIGHTS.find(([, least, most]) => height >= least && height <= most)?.[0];
}

/** The scales that a text names. One that the hobby has no other name for stands for itself, folded. */
export const readScales: (text: string) => readonly string[] = memoizeByKey((text) => {
  let rest = fold(text);
  const named: string[] = [];
  for (const [scale, names] of SCALES) {
    const without = rest.replace(names, '');
    if (without !== rest) named.push(scale);
    rest = without;
  }
  const pieces = rest.split(/[,;、]|\/(?!\d+\b)/).flatMap((piece) => piece.trim() || []);
  // Beside a known scale, another word is a remark: two things are not alike for both being "slim".
  const others = pieces.flatMap((piece) => scaleOfHeight(piece) ?? (named.length > 0 ? [] : piece));
  return [...new Set([...named, ...others])];
});

/** Takes the scales out of folded text, so that their numbers are not read as lengths. */
export const withoutScaleNames = (folded: string): string =>
  SCALES.reduce((rest, [scale, names]) => (scale === 'Uncle' ? rest : rest.replace(names, ' ')), folded);

/** If a folded word is the name of a scale, a pattern for all the names of that scale. */
export const namesOfScale = (word: string): string | undefined =>
  Object.values(SCALE_NAMES).find((names) => new RegExp(`^(?:${names})$`).test(word));
