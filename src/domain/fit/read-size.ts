// Shops write a size among other things: a scale, a second unit, the iris, the outside of a shoe.
// So a text is scanned for every length that it mentions, and those that are not the size are ruled out.
import { memoizeByKey } from '../memoize';
import { MAX_LINE } from '../schema/field-kinds';
import { DASHES, fold } from '../text';
import { withoutScaleNames } from './scales';
import { middleInMm, type Size, type SizeField, type Unit } from './sizes';

const UNIT_SPELLINGS: Record<Unit, string> = {
  mm: 'mm|millimet(?:er|re)s?|毫米|ミリ',
  cm: 'cm|centimet(?:er|re)s?|厘米|公分|センチ',
  in: `inch(?:es)?|in(?![a-z])|["”“]|''|′′|英寸|寸|吋|インチ`,
};
const UNITS = Object.keys(UNIT_SPELLINGS) as Unit[];

const RANGE = `[${DASHES}ー到至]|to`;
const LENGTH = `(\\d+(?:\\.\\d+)?)(?: ?(${Object.values(UNIT_SPELLINGS).join('|')}))?`;
const JOINT = `${RANGE}|/|[x×*]|or|and|[或和&、]`;
const STEP = new RegExp(`(${JOINT})? ?${LENGTH}`, 'g');
const MENTION = new RegExp(`${LENGTH}(?: ?(?:${JOINT}) ?${LENGTH})*`, 'g');

interface Habits {
  /** What a number without a unit may mean, judged by how large dolls are. */
  bareUnits: (from: number, to: number) => Unit[];
  /** In mm. Among other words, a length outside these is about something else. */
  plausible: readonly [number, number];
  /** The words that mark a length as this size, and as another one. */
  own: string;
  other: string;
}

const [HEAD, EYE, NECK] = ['head|wig|头围|頭囲|頭周り?', 'eyes?|眼珠?|アイ', 'neck|[颈脖]围|首周り?'];
const EXTENT = 'height|tall|high|width|wide|heel|身?高さ?|身長|[宽幅]';
const AROUND_HEAD = {
  plausible: [40, 450],
  own: HEAD,
  other: `${EYE}|${NECK}|${EXTENT}|length|long|[长長]度?さ?`,
} as const;

const HABITS: Record<SizeField, Habits> = {
  headGirth: {
    ...AROUND_HEAD,
    bareUnits: (from, to) => (to > 60 ? ['mm'] : to > 11 ? ['cm'] : from < to ? ['in'] : ['cm', 'in']),
  },
  wigSize: { ...AROUND_HEAD, bareUnits: (_, to) => [to > 60 ? 'mm' : to > 12 ? 'cm' : 'in'] },
  eyeSize: {
    bareUnits: () => ['mm'],
    plausible: [2, 40],
    own: EYE,
    other: `${HEAD}|${NECK}|iris|pupil|虹[膜彩]径?|瞳孔?`,
  },
  neckGirth: {
    bareUnits: (_, to) => [to > 20 ? 'mm' : 'cm'],
    plausible: [10, 200],
    own: NECK,
    other: `${HEAD}|${EYE}|${EXTENT}`,
  },
  footLength: {
    bareUnits: (_, to) => [to > 12 ? 'mm' : 'cm'],
    plausible: [8, 150],
    own: 'inside|inner|interior|internal|insole|foot|feet|内[长長寸径侧側]|[脚足][长長]',
    other: `outside|outer|exterior|external|外[长長寸径侧側]|${EXTENT}`,
  },
};

/** An iris is at most this share of its eye. */
const IRIS = 0.65;
/** How far two units may differ, as a share, and still state one size. */
const CONVERSION = 0.08;

const areNeighbours = (smaller: number, larger: number) => smaller < larger && larger <= smaller * 1.5;

const unitOf = (spelling: string | undefined) =>
  UNITS.find((unit) => new RegExp(`^(?:${UNIT_SPELLINGS[unit]})$`).test(spelling ?? ''));

/** The text with its fractions and decimal commas as plain numbers: twice, where they can be taken in two ways. */
function plainSpellings(field: SizeField, text: string): string[] {
  const plain = fold(text.replace(/[¼-¾⅛-⅞]/g, ' $&')).replace(/\s+/g, ' ');
  // After a range and without a unit, "7-8 1/4" may end in a scale.
  const mayBeScale = new RegExp(`(\\d ?(?:${RANGE}) ?\\d+) 1/[48](?! ?(?:\\d|${UNIT_SPELLINGS.in}))`);
  const spell = (otherwise: boolean) =>
    (otherwise ? plain.replace(mayBeScale, '$1') : plain)
      .replace(/(^|[^a-z\d./])(\d+) (\d+)\/(2|4|8|16)(?!\d)/g, (all, before, whole, part, parts) =>
        part % 2 === 1 && +part < +parts && (field !== 'eyeSize' || parts === '2')
          ? before + (+whole + part / parts)
          : all,
      )
      .replace(/(\d+)( ?mm)?, (?=(\d+))/g, (all, first, _unit, second) =>
        (field === 'eyeSize' || field === 'wigSize') && areNeighbours(+first, +second)
          ? all.replace(',', ' or')
          : all,
      )
      .replace(/\d+(?:,\d+)+/g, (digits) => {
        const [first = 0, second = 0, third] = digits.split(',').map(Number);
        const mayBeList = second !== 5 && areNeighbours(first, second);
        const isWigPair = field === 'wigSize' && otherwise && second === first + 1;
        const isList = third !== undefined || (mayBeList && (field === 'eyeSize' || isWigPair));
        return digits.replaceAll(',', isList ? ' or ' : '.');
      });
  return [...new Set([spell(false), spell(true)])];
}

/** The sizes that one run of lengths, such as "7-8 in" or "6.8 x 2.8 cm", stands for. */
function sizesOf(field: SizeField, mention: string): Size[] {
  const steps = [...mention.matchAll(STEP)];
  const ranges: { from: number; to: number; unit?: Unit }[] = [];
  const isAroundHead = field === 'wigSize' || field === 'headGirth';
  for (const [, joint = '', digits, spelling] of steps) {
    const [length, unit, last] = [Number(digits), unitOf(spelling), ranges.at(-1)];
    const isSameUnit = !unit || !last?.unit || unit === last.unit;
    const isRange = new RegExp(RANGE).test(joint);
    if (length === 0 || (last && isRange && (!isSameUnit || length < last.to))) return [];
    if (joint === '/' && unit === 'in' && !isAroundHead && !last?.unit) return [];
    if (/[x×*]/.test(joint) && last) {
      // Length by width on a shoe, and otherwise a count, as in "14mm x 2".
      if (field !== 'footLength') continue;
      if (length > last.to) last.from = last.to = length;
      last.unit ??= unit;
    } else if (last && (isRange || (isSameUnit && areNeighbours(last.to, length)))) {
      Object.assign(last, { to: length, unit: unit ?? last.unit });
    } else if (!(field === 'eyeSize' && joint === '/' && length <= last!.to * IRIS)) {
      ranges.push({ from: length, to: length, unit });
    }
  }
  return ranges.flatMap(({ from, to, unit }) =>
    (unit ? [unit] : HABITS[field].bareUnits(from, to)).map((meant) => ({ from, to, unit: meant })),
  );
}

interface Mention {
  sizes: Size[];
  label: string;
  /** A lone number with no unit, which may as well be a count or a model. */
  isBare: boolean;
}

function mentionsIn(field: SizeField, clause: string): Mention[] {
  const { own, other } = HABITS[field];
  const leading = new RegExp(`(${own}|${other})(?:[ :=~约約]|size|length|girth|about|approx\\.?)*$`);
  const trailing = new RegExp(`^ ?(${own}|${other})(?![a-z])`);
  const found = [...clause.matchAll(MENTION)].map(({ 0: text, index }) => ({
    text,
    before: clause.slice(0, index),
    after: clause.slice(index + text.length),
  }));
  // Labels stand before their lengths, unless the last length has one after it.
  const labelsTrail = trailing.test(found.at(-1)?.after ?? '');
  return found.flatMap(({ text, before, after }) => {
    const label = ((labelsTrail && trailing.exec(after)) || leading.exec(before))?.[1] ?? '';
    const isBare = /^[\d.]+$/.test(text) && !label;
    const isSomethingElse = /(^-|#|\bno\.? ?)$/.test(before) || (isBare && /^ ?[a-z对個个号組]/.test(after));
    return isSomethingElse ? [] : { sizes: sizesOf(field, text), label, isBare };
  });
}

function sizesIn(field: SizeField, spelling: string): Size[] {
  const { own, other, plausible } = HABITS[field];
  const text = withoutScaleNames(spelling)
    // "Small iris" describes the eye, and a remark in brackets belongs to the length before it.
    .replace(/(small|large|big|normal|[大小]) ?(iris|虹[膜彩])/g, ' ')
    .replace(/ ?\(([^\d()]*)\)/g, ' $1 ')
    // In "L6.8 x W2.8" the longer side is known without its letter.
    .replace(/([x×*]) ?[lwh长長宽幅高] ?(?=\d)/g, '$1')
    .replace(/(?:\b[wh]|[宽幅高])(?= ?[\d.]+ ?[a-z]{0,2} ?[x×*])/g, '')
    .trim();
  const isSizeAlone = text.replace(MENTION, '') === '' && text.match(MENTION)?.length === 1;
  const isPlausible = (size: Size) => middleInMm(size) >= plausible[0] && middleInMm(size) <= plausible[1];
  const mentions = text
    .split(/[,;()[\]【】]/)
    .flatMap((clause) => mentionsIn(field, clause))
    .filter(({ label }) => !new RegExp(`^(?:${other})$`).test(label))
    .map((mention) => (isSizeAlone ? mention : { ...mention, sizes: mention.sizes.filter(isPlausible) }))
    .filter(({ sizes }) => sizes.length > 0);
  const labelled = mentions.filter(({ label }) => new RegExp(own).test(label));
  const best = [labelled, mentions.filter(({ isBare }) => !isBare), mentions].find(
    ({ length }) => length > 0,
  );
  const [first, ...later] = best ?? [];
  if (!first) return [];
  const isIris = (size: Size) =>
    field === 'eyeSize' && middleInMm(size) <= middleInMm(first.sizes[0]!) * IRIS;
  return [...first.sizes, ...later.flatMap(({ sizes }) => sizes.filter((size) => !isIris(size)))];
}

const stateOneSize = (a: Size, b: Size) =>
  a.unit === b.unit
    ? a.from === b.from && a.to === b.to
    : Math.abs(middleInMm(a) / middleInMm(b) - 1) <= CONVERSION;

// A collection repeats a few spellings many times, so each is read once.
const readerOf = memoizeByKey((field: SizeField) =>
  memoizeByKey((text) =>
    plainSpellings(field, text)
      .flatMap((spelling) => sizesIn(field, spelling))
      .filter((size, place, all) => all.findIndex((earlier) => stateOneSize(earlier, size)) === place),
  ),
);

/** Every size that a text may mean: none, one, or several between which only its writer can choose. */
export const readingsOf = (field: SizeField, text: string): readonly Size[] =>
  text.length > MAX_LINE ? [] : readerOf(field)(text);

/** Null unless the text surely means one size. */
export function readSize(field: SizeField, text: string): Size | null {
  const readings = readingsOf(field, text);
  return readings.length === 1 ? readings[0]! : null;
}
