import { plural, t } from '@lingui/core/macro';
import { reasonOf, type Fit, type FitList } from '@/domain/fit/fit';
import type { FitField } from '@/domain/fit/rules';

export function describeFit(fit: Fit): string {
  const reason = reasonOf(fit);
  if (fit.mark !== null) return fit.mark ? t`You marked it as fitting` : t`You marked it as not fitting`;
  if (fit.fits === null) return t`No size to compare`;
  return fit.fits ? reason : t`Other size: ${reason}`;
}

function askFor(field: FitField, { item, missing }: FitList): string {
  const { name, category } = item;
  if (missing.length > 1) return t`Add the head girth or wig size of “${name}”.`;
  if (field === 'scale') return t`Add the scale of “${name}”.`;
  if (field === 'eyeSize') return t`Add the eye size of “${name}”.`;
  if (field === 'neckGirth') return t`Add the neck girth of “${name}”.`;
  if (field !== 'footLength') return t`Add the wig size of “${name}”.`;
  return category === 'shoes' ? t`Add the shoe length of “${name}”.` : t`Add the foot length of “${name}”.`;
}

/** Why a list may be shorter than it should be. Empty where all is known. */
export function describeGaps(list: FitList): string {
  const { missing, candidates, fitting, unknown } = list;
  if (missing[0]) return askFor(missing[0], list);
  if (candidates.length === 0) return t`None in your collection yet.`;
  if (unknown > 0) {
    return plural(unknown, {
      one: '# of yours has no size to compare.',
      other: '# of yours have no size to compare.',
    });
  }
  return fitting.length === 0 ? t`None of yours fits.` : '';
}
