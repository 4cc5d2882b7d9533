import { plural, t } from '@lingui/core/macro';
import { fitOf, gapOf, oppositeFieldsOf, reasonOf, type FitList, type Gap } from '@/domain/fit/fit';
import { readingsOf } from '@/domain/fit/read-size';
import { formatSize } from '@/domain/fit/sizes';
import { sentences } from '@/domain/text';
import type { Item } from '@/domain/types';

function describeUnread({ field, text }: Gap): string {
  const [one, other] = field === 'scale' ? [] : readingsOf(field, text).map(formatSize);
  return one && other
    ? t`“${text}” could mean ${one} or ${other}.`
    : t`“${text}” could not be read as a size.`;
}

/** How another item goes with the list's own. */
export function describeFit(list: FitList, other: Item): string {
  const fit = fitOf(list, list.item, other);
  const reason = reasonOf(fit);
  if (fit.mark !== null) return fit.mark ? t`You marked it as fitting` : t`You marked it as not fitting`;
  if (fit.fits !== null) return fit.fits ? reason : t`Other size: ${reason}`;
  const unread = [gapOf(other, oppositeFieldsOf(list)), list.gap].find((gap) => gap?.text);
  return unread ? describeUnread(unread) : t`No size to compare`;
}

function askFor({ field }: Gap, { side }: FitList): string {
  if (field === 'scale') return t`Add the scale.`;
  if (field === 'eyeSize') return t`Add the eye size.`;
  if (field === 'neckGirth') return t`Add the neck girth.`;
  if (field === 'footLength') return side === 'part' ? t`Add the shoe length.` : t`Add the foot length.`;
  return side === 'part' ? t`Add the wig size.` : t`Add the head girth or wig size.`;
}

/** Why a list may be shorter than it should be. Empty where all is known. */
export function describeGaps(list: FitList): string {
  const { gap, fitting, unsized, unread } = list;
  if (gap) return gap.text ? describeUnread(gap) : askFor(gap, list);
  if (unsized + unread === 0) return fitting.length === 0 ? t`None of yours fits.` : '';
  return sentences(
    unsized > 0 &&
      plural(unsized, {
        one: '# of yours has no size to compare.',
        other: '# of yours have no size to compare.',
      }),
    unread > 0 &&
      plural(unread, {
        one: '# of yours has a size that could not be read.',
        other: '# of yours have sizes that could not be read.',
      }),
  );
}
