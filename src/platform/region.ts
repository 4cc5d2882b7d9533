import { getLocales } from 'expo-localization';
import { currencyOfRegion } from './currencies';
import { likelyRegion } from './likely-region';

// A system may name a locale such as "C" or "en-US@posix", at which every formatter throws.
function isFormattable({ languageTag }: { languageTag: string }): boolean {
  try {
    return Intl.getCanonicalLocales(languageTag).length > 0;
  } catch {
    // Throwing is how it says no.
    return false;
  }
}

const locales = getLocales().filter(isFormattable);
const preferred = locales[0] ?? { languageTag: 'en', regionCode: null, currencyCode: null };

/** The languages that the device's owner reads, the best first, as BCP 47 tags. */
export const deviceLanguages: readonly string[] = locales.map(({ languageTag }) => languageTag);

/** How the device writes numbers and dates, as a BCP 47 tag. */
export const deviceLocale: string = preferred.languageTag;

export const deviceRegion: string | null = preferred.regionCode;

/** A browser names no currency, and often no region: "ja" then stands for Japan. */
export const deviceCurrency: string =
  preferred.currencyCode ?? currencyOfRegion(deviceRegion ?? likelyRegion(deviceLocale) ?? 'US');
