import { i18n } from '@lingui/core';
import { fold } from '@/domain/text';

const LONGEST = 80;

/** What is left of a word for comparing: no case, accents, spaces or punctuation. A lone "?" is a word. */
export const wordKey = (text: string): string =>
  fold(text.length > LONGEST ? '' : text)
    .replace(/[^\p{L}\p{N}✓✔☑☐√✅✗✘❌○◯×?]/gu, '')
    .replace(/(?<=.)\?+$/, '');

// Chinese and Japanese have no spaces, so any of their characters may start a word.
const WORD_START = /[\u3040-\u9fff]|[a-z\u00c0-\u024f]+/gi;
const LONGEST_WORD = 24;

const LANGUAGES = ['en', 'zh', 'ja'];

/**
 * The words that sheets use for some meanings, each given as "English, … | Chinese, … | Japanese, …".
 * They stand outside the catalogs because a sheet in any language must be understood whichever language
 * the app is in. The first word of each language is the one that an export writes.
 */
export class Vocabulary<Meaning extends string> {
  readonly meanings: Meaning[];
  private readonly byKey = new Map<string, Meaning[]>();

  constructor(private readonly words: Record<Meaning, string>) {
    this.meanings = Object.keys(words) as Meaning[];
    const add = (word: string, meaning: Meaning) => {
      const key = wordKey(word);
      const known = this.byKey.get(key) ?? [];
      if (!known.includes(meaning)) this.byKey.set(key, [...known, meaning]);
    };
    for (const meaning of this.meanings) for (const word of this.written(meaning)) add(word, meaning);
    for (const meaning of this.meanings) for (const word of this.wordsOf(meaning)) add(word, meaning);
  }

  /** The likeliest first. */
  meaningsOf(text: string): readonly Meaning[] {
    return this.byKey.get(wordKey(text)) ?? [];
  }

  meaningOf(text: string): Meaning | undefined {
    return this.meaningsOf(text)[0];
  }

  /** The longest known word that ends the text, and what stands before it. */
  endOf(text: string): { meaning: Meaning; before: string } | undefined {
    for (const { index } of text.matchAll(WORD_START)) {
      const meaning = text.length - index <= LONGEST_WORD && this.meaningOf(text.slice(index));
      if (meaning) return { meaning, before: text.slice(0, index) };
    }
    return undefined;
  }

  wordsOf(meaning: Meaning): string[] {
    return this.words[meaning].split(/[,|]/).map((word) => word.trim());
  }

  wordFor(meaning: Meaning): string {
    return this.written(meaning)[Math.max(0, LANGUAGES.indexOf(i18n.locale.slice(0, 2)))]!;
  }

  private written(meaning: Meaning): string[] {
    return this.words[meaning].split('|').map((language) => language.split(',', 1)[0]!.trim());
  }
}
