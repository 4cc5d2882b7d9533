import { fold } from '@/domain/text';
import type { Category } from '@/domain/types';
import { yearOfPartialDay } from '../read/days';
import { CATEGORY_WORDS, STANDING_WORDS, type Standing } from './values';

/** What a tab's name or a heading says of the rows under it. */
export interface Group {
  category?: Category;
  standing?: Standing;
  scale?: string;
  year?: string;
  /** Its words, where they are none of the above: perhaps a character's name. */
  name?: string;
}

const SCALE = /\b1[/:]\d\d?\b|\b(?:yo-?sd|msd|sd)\b|[三四六八]分/i;
const EMPTY_WORDS =
  /\b(my|the|all|our|lists?|collection|inventory|items?|names?|stuff|things|purchases|bjds?|tracker|log|main|master|data|misc|others?|(sheet|tab|table|tabelle|feuille?|hoja) ?\d*|(19|20)\d\d)\b|我的|名称|名前|物品|アイテム|全部|清单|列表|收藏|记录|其他|工作表\d*|シート\d*|一覧|リスト|コレクション|その他|(19|20)\d\d年|\(\d+\)/g;
const DECORATION = /^[^\p{L}\p{N}]+|[^\p{L}\p{N})]+$/gu;

/** "Sold heads", "— WIGS (4) —" and "1/4 娃衣" are understood whole. */
export function groupOf(text: string): Group {
  const scale = SCALE.exec(text)?.[0];
  const year = /\b(19|20)\d\d\b/.exec(text)?.[0];
  if (year && yearOfPartialDay(text)) return { year };
  const group: Group = { ...(scale && { scale }), ...(year && { year }) };
  let rest = fold(text.replace(SCALE, ''));
  for (let turn = 0; turn < 3; turn += 1) {
    const standing = STANDING_WORDS.endOf(rest);
    const category = standing ? undefined : CATEGORY_WORDS.endOf(rest);
    if (standing) group.standing = standing.meaning;
    if (category) group.category = category.meaning;
    rest = (standing ?? category)?.before ?? rest.replace(EMPTY_WORDS, '');
  }
  const isUnderstood = !/[\p{L}\p{N}]/u.test(rest.replace(EMPTY_WORDS, ''));
  if (isUnderstood) return group;
  // "Willow's wigs" are wigs too, and "Wigs & eyes" are not all eyes.
  if (/[&+/,、和]|\band\b/.test(rest) || rest.split(' ').some((word) => CATEGORY_WORDS.meaningOf(word)))
    return {};
  const owner = /^(.+?)(?:['’]s |的|の)/.exec(text)?.[1];
  return { ...group, name: (owner ?? text).replace(DECORATION, '') };
}

const TITLE_WORDS = 5;
const AFTER_THE_NOUN = /( ?\d[\d./:-]* ?(mm|cm|in|")?| x\d+|(?<!full) set|(?<!フル)セット)$/i;

/** Of "Aster body", "Wig, blue" or "Boots for Willow": the noun that ends the first phrase. */
export function categoryIn(text: string): Category | undefined {
  const [phrase = ''] = text.slice(0, 100).split(/[,(（[]| [-–—] | (?:for|with|in|by|from) /i, 1);
  if (/[&+]| (and|or|\/) /i.test(phrase)) return undefined;
  // Chinese and Japanese shops put their keywords one after the other.
  const parts = /[\u3040-\u9fff]/.test(phrase) ? phrase.split(' ') : [phrase];
  const found = new Set(
    parts.flatMap((part) => CATEGORY_WORDS.endOf(part.replace(AFTER_THE_NOUN, ''))?.meaning ?? []),
  );
  // A shop's long title goes on after its noun.
  const words = found.size === 0 ? phrase.split(' ') : [];
  for (const word of words.length >= TITLE_WORDS ? words : [])
    found.add(CATEGORY_WORDS.meaningOf(word) ?? 'doll');
  if (found.size > 1 || words.length > 0) found.delete('doll');
  return found.size === 1 ? [...found][0] : undefined;
}
