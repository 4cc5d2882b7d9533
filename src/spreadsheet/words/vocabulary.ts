import { i18n } from '@lingui/core';
import { fold } from '@/domain/text';

/** What is left of a word for comparing: no case, accents, spaces or punctuation. A lone "?" is a word. */
const wordKey = (text: string): string =>
  fold(text)
    .replace(/[^\p{L}\p{N}✓✔☑✅✗✘❌○◯×?]/gu, '')
    .replace(/(?<=.)\?+$/, '');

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
    const add = (word: string, meaning: Meaning) =>
      this.byKey.set(wordKey(word), [...this.meaningsOf(word), meaning]);
    for (const meaning of this.meanings) for (const word of this.written(meaning)) add(word, meaning);
    for (const meaning of this.meanings) for (const word of words[meaning].split(/[,|]/)) add(word, meaning);
  }

  /** The likeliest first. */
  meaningsOf(text: string): readonly Meaning[] {
    return this.byKey.get(wordKey(text)) ?? [];
  }

  meaningOf(text: string): Meaning | undefined {
    return this.meaningsOf(text)[0];
  }

  wordFor(meaning: Meaning): string {
    return this.written(meaning)[Math.max(0, LANGUAGES.indexOf(i18n.locale.slice(0, 2)))]!;
  }

  private written(meaning: Meaning): string[] {
    return this.words[meaning].split('|').map((language) => language.split(',', 1)[0]!.trim());
  }
}
