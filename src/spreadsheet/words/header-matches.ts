import { memoize, memoizeByKey } from '@/domain/memoize';
import { splitSign } from '@/domain/money/currency-signs';
import { isOfExports } from '../columns';
import { fold } from '@/domain/text';
import { HEADERS, PAYMENT_PARTS, type ColumnKey } from './headers';
import { wordKey } from './vocabulary';

/** How well a header's words fit a meaning. `LOOSE` leaves a word unexplained, as "Release name" does. */
export const [LOOSE, CLOSE, EXACT] = [1, 2, 3];

export interface HeaderMatch {
  key: ColumnKey;
  score: number;
}

const SAME_AS: Record<string, string> = {
  ...{ bought: 'purchas', buy: 'purchas', buying: 'purchas', cost: 'pric', amt: 'amount', colour: 'color' },
  ...{ time: 'dat', day: 'dat', no: 'number', num: 'number', nr: 'number', faceup: 'makeup', est: 'estimat' },
};

const stemOf = (word: string) =>
  SAME_AS[word] ?? (word.length > 3 ? word.replace(/(?<!s)s$/, '').replace(/ed?$/, '') : word);

/** `purchase_shop` and `purchaseShop` are two words each. */
const stemsOf = (text: string): string[] =>
  (
    fold(text.replace(/([a-z])([A-Z])/g, '$1 $2').replace('#', ' number '))
      .replace(/(face|make)[ -]up/g, '$1up')
      .match(/[a-z]+/g) ?? []
  ).map(stemOf);

const FILLERS = new Set(
  stemsOf(
    'of the my a on in at by for from to per each item doll product purchase order name current actual approx incl inc with yes y n i it was did you your has is how much',
  ),
);
const CJK_FILLERS =
  /购买|购入|購入|購買|入手|商品|物品|娃娃|娃|的|の|税込み?|税抜き?|含税|实际|是否|名称|名/g;
// These say which kind of cell follows, and the cells show that too.
const KIND_WORDS = new Set(stemsOf('date amount price fee'));

/** Figures and days of the product, not of the collector's purchase. */
const NOT_HERS =
  /releas|retail|msrp|rrp|list pri|launch|birth|added|updated|year|points|discount|saving|profit|定价|定価|发售|発売|发行|生日|誕生|年份|折扣|优惠|割引/;
const WITH_SHIPPING = /(?<=.)(incl\S*|inc\.?|with|w\/|\+) ?(ship|post)\w*|含[邮运]|包邮|送料込/i;
const NUMBERED =
  /(?:payment|instal+ment|pmt|layaway|付款|支払い?) ?#?\d+|(?:\d+(?:st|nd|rd|th)|first|second|third|fourth) (?:payment|instal+ment)|第?[一二三四五六七八九十\d]+(?:期|回目|次付款)|(?<=^(?:due|paid|date|due date) ?)#?\d$/;

const isLatin = (text: string) => !/[\u3040-\u9fff]/.test(text);

// Only a header that is not known word for word needs them.
const phrasesOf = memoize((vocabulary: typeof HEADERS) =>
  vocabulary.meanings
    .filter((key) => !isOfExports(key))
    .flatMap((key) =>
      vocabulary
        .wordsOf(key)
        .map((word) => ({ key, word: wordKey(word), stems: isLatin(word) ? stemsOf(word) : [] })),
    ),
);
const knownStemsOf = memoize((vocabulary: typeof HEADERS) => [
  ...new Set(phrasesOf(vocabulary).flatMap(({ stems }) => stems)),
]);

/** One letter wrong, missing or too many, or two swapped. */
function isSlipOf(typed: string, word: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at += 1;
  const restsAgree = (inTyped: number, inWord: number) =>
    typed.slice(at + inTyped) === word.slice(at + inWord);
  const isSwap = typed[at] === word[at + 1] && typed[at + 1] === word[at] && restsAgree(2, 2);
  // A short word with another letter is usually another word.
  return isSwap || (word.length > 5 && at > 0 && (restsAgree(1, 1) || restsAgree(1, 0) || restsAgree(0, 1)));
}

function corrected(stem: string): string {
  const known = stem.length < 4 ? [] : knownStemsOf(HEADERS);
  return known.includes(stem) ? stem : (known.find((word) => isSlipOf(stem, word)) ?? stem);
}

function latinScore(phrase: string[], header: string[]): number {
  if (phrase.length === 0 || !phrase.every((stem) => header.includes(stem))) return 0;
  const others = header.filter((stem) => !phrase.includes(stem) && !FILLERS.has(stem));
  // More words are a better match, and "Deposit price" is more a deposit than a price.
  const detail =
    phrase.filter((stem) => !KIND_WORDS.has(stem) && !FILLERS.has(stem)).length / 10 + phrase.length / 100;
  if (others.every((stem) => KIND_WORDS.has(stem)) && !(phrase.join() === 'for' && header.length > 2))
    return CLOSE + detail - others.length / 20;
  // The noun says what a column holds: "Display location" is a place, and "Store rating" is no store.
  const noun = header[header.indexOf('of') - 1] ?? header.at(-1)!;
  return phrase.includes(noun) ? LOOSE + detail : 0;
}

function cjkScore(phrase: string, header: string): number {
  if (isLatin(phrase) || !header.includes(phrase)) return 0;
  const others = header.replace(phrase, '').replace(CJK_FILLERS, '');
  if (/^(金额|金額|价格|价|日期|时间|日)?$/.test(others))
    return CLOSE + phrase.length / 100 - others.length / 20;
  return header.endsWith(phrase) && phrase.length > 1 ? LOOSE + phrase.length / 100 : 0;
}

function numberedMatches(header: string): HeaderMatch[] | undefined {
  if (!NUMBERED.test(header)) return undefined;
  const part = PAYMENT_PARTS.meaningOf(header.replace(NUMBERED, ''));
  const parts = part === 'paidAt' ? ([part, 'amount'] as const) : [part ?? 'amount'];
  return parts.map((each) => ({ key: `payment.${each}`, score: EXACT }));
}

function findMatches(header: string): HeaderMatch[] {
  const whole = header.normalize('NFKC');
  const { sign, rest } = splitSign(whole);
  if (sign && !wordKey(rest)) return [{ key: 'price', score: CLOSE }];
  const bare = rest.replace(WITH_SHIPPING, '').replace(/\([^)]*\)|\[[^\]]*\]| in$/g, '');
  const numbered = numberedMatches(fold(bare).replaceAll('_', ' ').trim());
  if (numbered) return numbered;
  // "Price (€)", "Date (sold)" and "名称/Name" mean what their known part does.
  const turned = whole.replace(/^(.*)\((.*)\)$/, '$2 $1');
  const tries = [
    whole.replace(/(?<=.)#/, ' number'),
    whole,
    turned,
    bare,
    ...bare.split(/[/\n]|(?<=[^\0-\x7f]) +(?=[a-z])/i),
  ];
  const exact = tries.map((text) => HEADERS.meaningsOf(text)).find(({ length }) => length > 0);
  if (exact) return exact.map((key, rank) => ({ key, score: EXACT - rank / 100 }));

  const [stems, key] = [stemsOf(bare).map(corrected), wordKey(bare)];
  const scores = phrasesOf(HEADERS).map((phrase) => ({
    key: phrase.key,
    score: latinScore(phrase.stems, stems) || cjkScore(phrase.word, key),
  }));
  return scores.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score);
}

/** What a header may mean, the likeliest first. Its cells have the last word. */
export function matchesOf(header: string): readonly HeaderMatch[] {
  return header.length > 80 || header === '' ? [] : remembered(header);
}

const remembered = memoizeByKey((header): HeaderMatch[] =>
  findMatches(header).map((match) =>
    match.key === 'price' && WITH_SHIPPING.test(header) ? { ...match, key: 'purchase.totalPrice' } : match,
  ),
);

/** Whether a header of amounts or days speaks of something other than what the collector did. */
export const isAboutTheProduct = (header: string): boolean => NOT_HERS.test(fold(header));
