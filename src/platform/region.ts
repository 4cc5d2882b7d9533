import { getLocales } from 'expo-localization';
import { currencyOfRegion } from './currencies';
import { likelyRegion } from './likely-region';

const locales = getLocales();
const [preferred] = locales;

/** The languages that the device's owner reads, the best first, as BCP 47 tags. */
export const deviceLanguages: readonly string[] = locales.map(({ languageTag }) => languageTag);

/** How the device writes numbers and dates, as a BCP 47 tag. */
export const deviceLocale: string = preferred.languageTag;

export const deviceRegion: string | null = preferred.regionCode;

/** A browser names no currency, and often no region: "ja" then stands for Japan. */
export const deviceCurrency: string =
  preferred.currencyCode ?? currencyOfRegion(deviceRegion ?? likelyRegion(deviceLocale) ?? 'US');
