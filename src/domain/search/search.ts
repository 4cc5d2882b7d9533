import { t } from '@lingui/core/macro';
import { namesOfScale } from '../fit/scales';
import { CATEGORY_LABELS } from '../labels';
import { fold, spellingsOf, wordsOf } from '../text';
import type { Item } from '../types';
import { foldPassages, passagesOf, type Passage, type SearchContext } from './search-text';

/** Chinese and Japanese put no space before a category's name: 金色假发 is "blonde wig". */
function splitOffCategory(word: string): string[] {
  const names = Object.values(CATEGORY_LABELS).map((label) => fold(label()));
  const name = names.find((known) => !/[a-z]/.test(known) && word !== known && word.endsWith(known));
  return name ? [word.slice(0, -name.length).replace(/(.)[的の]$/, '$1'), name] : [word];
}

/** One for each word. A scale is found under any of its names. */
const patternsOf = (query: string): RegExp[] =>
  wordsOf(query)
    .flatMap(splitOffCategory)
    .map((word) => new RegExp([spellingsOf(word), namesOfScale(word) ?? []].flat().join('|')));

/** Like `matcher`, and knows the hobby's words. */
export function searchMatcher(query: string): (folded: string) => boolean {
  const patterns = patternsOf(query);
  return (folded) => patterns.every((pattern) => pattern.test(folded));
}

const LEAD_IN = 10;
const EXCERPT = 60;

/** One line of a text, starting shortly before the match, so that a narrow tile still shows it. */
function excerptOf(text: string, pattern: RegExp): string {
  const line = text.split('\n').find((each) => pattern.test(fold(each))) ?? text;
  const letters = Array.from(line);
  const found = fold(line).search(pattern);
  const wordStart = letters.lastIndexOf(' ', found) + 1;
  const from = found <= LEAD_IN ? 0 : found - wordStart <= LEAD_IN ? wordStart : found - 2;
  return `${from > 0 ? '…' : ''}${letters.slice(from, from + EXCERPT).join('')}`;
}

/** Where the words that are not in an item's name were found, such as "Store: Moon Garden". */
export function describeMatch(item: Item, query: string, journal: SearchContext): string {
  if (!query) return '';
  const outsideName = patternsOf(query).filter((pattern) => !pattern.test(fold(item.name)));
  if (outsideName.length === 0) return '';
  const passages = passagesOf(item, journal);
  const found = new Map<Passage, RegExp>();
  for (const pattern of outsideName) {
    const passage = passages.find((each) => pattern.test(foldPassages([each])));
    if (passage && !found.has(passage)) found.set(passage, pattern);
  }
  return passages
    .filter((passage) => found.has(passage))
    .map((passage) => {
      const [label, excerpt] = [passage.label(), excerptOf(passage.text, found.get(passage)!)];
      return passage.isPrice ? label : t`${label}: ${excerpt}`;
    })
    .join(' · ');
}
