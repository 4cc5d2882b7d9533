import { getLocales } from 'expo-localization';

const locales = getLocales();
const [preferred] = locales;

/** The languages that the device's owner reads, the best first, as BCP 47 tags. */
export const deviceLanguages: readonly string[] = locales.map(({ languageTag }) => languageTag);

/** How the device writes numbers and dates, as a BCP 47 tag. */
export const deviceLocale: string = preferred.languageTag;

export const deviceRegion: string | null = preferred.regionCode;

export const deviceCurrency: string = preferred.currencyCode ?? 'USD';
