import { getLocales } from 'expo-localization';

const [preferred] = getLocales();

/** How the device writes numbers and dates, as a BCP 47 tag. */
export const deviceLocale: string = preferred.languageTag;

export const deviceRegion: string | null = preferred.regionCode;

export const deviceCurrency: string = preferred.currencyCode ?? 'USD';
