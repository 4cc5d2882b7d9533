import type * as Region from './likely-region';

export const likelyRegion: typeof Region.likelyRegion = (tag) => new Intl.Locale(tag).maximize().region;
