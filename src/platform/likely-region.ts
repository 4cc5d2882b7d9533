/** The region that a bare language tag suggests. A phone names its own, so it needs no guess. */
export const likelyRegion = (_tag: string): string | undefined => undefined;
