import { execFileSync } from 'node:child_process';
import { i18n } from '@lingui/core';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { LANGUAGES } from '@/domain/settings';
import { bestLanguage, LANGUAGE_NAMES, loadLanguage } from './languages';

// Lingui's extractor needs a plain Node. It reads the source and writes nothing.
const EXTRACT = `
  const config = require('@lingui/conf').getConfig();
  require('@lingui/cli/api').getCatalogs(config).then(([catalog]) => catalog.collect())
    .then((messages) => process.stdout.write(JSON.stringify(messages)));`;

let source: [id: string, { message: string }][];
beforeAll(() => {
  source = Object.entries(JSON.parse(execFileSync(process.execPath, ['-e', EXTRACT], { encoding: 'utf8' })));
});
afterEach(() => i18n.activate('en'));

/** The placeholders and the plural forms. Only `one`, `few` and their like are a language's own affair. */
function partsOf(tokens) {
  return [tokens].flat().flatMap((token) => {
    if (typeof token === 'string') return token === '#' ? ['#'] : [];
    const [name, , forms = {}] = token;
    const shared = Object.keys(forms).filter((form) => /^(\d+|other)$/.test(form));
    return [
      name,
      ...shared.flatMap((form) => [form, ...partsOf(forms[form])].map((part) => `${form}:${part}`)),
    ];
  });
}
const shapeOf = (message: string) => [...new Set(partsOf(compileMessageOrThrow(message)))].sort().join(' ');

describe.each(LANGUAGES.filter((language) => language !== 'system' && language !== 'en'))(
  '%s',
  (language) => {
    const translationOf = (id: string) => i18n.messages[id] as string | undefined;
    beforeEach(async () => {
      await loadLanguage(language);
      i18n.activate(language);
    });

    it('has every message of the source', () => {
      expect(source.length).toBeGreaterThan(500);
      expect(source.filter(([id]) => !translationOf(id)?.trim()).map(([, { message }]) => message)).toEqual(
        [],
      );
    });

    it('keeps every placeholder and plural form', () => {
      const pairs = source.map(([id, { message }]) => [message, translationOf(id) || message]);
      expect(pairs.filter(([english, translated]) => shapeOf(english) !== shapeOf(translated))).toEqual([]);
    });
  },
);

it('offers each language that it has as a setting', () => {
  expect(LANGUAGES).toEqual(['system', ...Object.keys(LANGUAGE_NAMES)]);
});

it.each([
  [['ja-JP', 'en-US'], 'ja'],
  [['en-JP', 'ja-JP'], 'en'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hant-TW'], 'zh-Hans'],
  [['ko-KR', 'ja'], 'ja'],
  [['de-DE'], 'en'],
])('a device that reads %j gets %s', (tags, language) => {
  expect(bestLanguage(tags)).toBe(language);
});
