import { i18n, type Messages } from '@lingui/core';

/** Each name is in its own language, so that it can be found from any other. */
export const LANGUAGE_NAMES = { en: 'English', 'zh-Hans': '简体中文', ja: '日本語' } as const;

export type Language = keyof typeof LANGUAGE_NAMES;

const CATALOGS: Record<Language, () => Promise<{ messages: Messages }>> = {
  en: async () => ({ messages: {} }),
  'zh-Hans': () => import('./zh-Hans.po'),
  ja: () => import('./ja.po'),
};

const baseOf = (tag: string) => tag.split('-')[0];

/** The first of the device's languages that the app speaks, whatever its script or region. */
export function bestLanguage(tags: readonly string[]): Language {
  const spoken = Object.keys(LANGUAGE_NAMES) as Language[];
  return tags.flatMap((tag) => spoken.filter((language) => baseOf(language) === baseOf(tag)))[0] ?? 'en';
}

export async function loadLanguage(language: Language): Promise<void> {
  i18n.load(language, (await CATALOGS[language]()).messages);
}
