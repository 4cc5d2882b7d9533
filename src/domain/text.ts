import { deviceLocale } from '@/platform/region';
import { memoizeByKey } from './memoize';

// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points.
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;
// Letters that Unicode does not take apart.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '⁄': '/',
  '’': "'",
};
const WHOLE_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

const BEYOND_ASCII = /[^\n -~]/;

/** Text without case, accents or width, for matching and grouping. */
export function fold(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(WHOLE_LETTERS, (letter) => PLAIN_LETTERS[letter]!)
    .normalize('NFC');
}

/** Names group regardless of case, accents and width. */
export const groupKey: (name: string) => string = memoizeByKey(fold);

/** What people write between the ends of a range, for use inside a pattern's brackets. */
export const DASHES = '\\-‐–—−~〜';
const DASH = new RegExp(`[${DASHES}]`, 'g');
const HIRAGANA_TO_KATAKANA = 0x60;

function bothKana(kana: string): string {
  const other = kana.charCodeAt(0) + (kana < 'ァ' ? HIRAGANA_TO_KATAKANA : -HIRAGANA_TO_KATAKANA);
  return `[${kana}${String.fromCharCode(other)}]`;
}

// A pattern made from a whole pasted page would be too large to compile.
const LONGEST_QUERY = 500;

export const wordsOf = (query: string): string[] =>
  fold(query.slice(0, LONGEST_QUERY)).split(/\s+/).filter(Boolean);

/** A pattern for a folded word however it is written: in either kana, with any dash, "14mm" also as "14 mm". */
export const spellingsOf = (word: string): string =>
  word
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(DASH, ` ?[${DASHES}] ?`)
    .replace(/[ぁ-ゖァ-ヶ]/g, bothKana)
    .replace(/\d(?=mm|cm|in)/g, '$& ?');

/** A test for folded text: every word of the query must stand in it. */
export function matcher(query: string): (folded: string) => boolean {
  const patterns = wordsOf(query).map((word) => new RegExp(spellingsOf(word)));
  return (folded) => patterns.every((pattern) => pattern.test(folded));
}

export const compareText: (a: string, b: string) => number = new Intl.Collator(deviceLocale, {
  numeric: true,
  sensitivity: 'base',
}).compare;

/** Counts as people and SQLite do: an emoji is one character, not two. */
export const countCharacters = (text: string): number => Array.from(text).length;

/** Counts only where it must, since no text has more characters than its length. */
export const fitsIn = (text: string, most: number): boolean =>
  text.length <= most || countCharacters(text) <= most;

/** Each value once, in its most used spelling, the most used first. */
export function byPopularity(values: readonly string[]): string[] {
  const uses = new Map<string, number>();
  for (const value of values) if (value) uses.set(value, (uses.get(value) ?? 0) + 1);
  return distinct([...uses].sort((a, b) => b[1] - a[1]).map(([value]) => value));
}

/** The first of each set of values that differ only in case, accents or width. */
export function distinct(values: readonly string[]): string[] {
  const seen = new Set<string>();
  return values.filter((value) => seen.size < seen.add(fold(value)).size);
}

export const byName = (a: { name: string }, b: { name: string }): number => compareText(a.name, b.name);

/** A NUL comes with pasted text. It cannot be seen, and it makes a file look as if it were no text. */
export const withoutNul = (text: string): string => text.replaceAll('\0', '');

const OPENING = 40;

/** The start of a text's first line, to call it by. */
export function openingOf(text: string): string {
  const letters = Array.from(
    text
      .trim()
      .slice(0, 4 * OPENING)
      .split('\n')[0]!,
  );
  return letters.slice(0, OPENING).join('') + (letters.length > OPENING ? '…' : '');
}

/** Those that say something, on one line. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** Those that say something, one after another. Chinese and Japanese leave no space after a full stop. */
export const sentences = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' ').replaceAll('。 ', '。');
