import { t } from '@lingui/core/macro';
import type { Details } from '@/domain/types';

// The shops, makers and artists are made up.
export const MOON = 'Moon Atelier';
export const THREAD = 'Thread & Curl';
export const ARMOIRE = 'Petite Armoire';
export const ACORN = 'Acorn Dolls';
export const ARTIST = 'Atelier Ren';

/** What the dolls of each size have in common. */
export const quarter = (): Partial<Details> => ({
  maker: MOON,
  scale: '1/4',
  resin: t`Normal skin`,
  place: t`Glass cabinet`,
  hasBox: true,
  hasCertificate: true,
});

export const sixth = (): Partial<Details> => ({
  maker: ACORN,
  scale: '1/6',
  resin: t`Tan`,
  place: t`Glass cabinet`,
});
