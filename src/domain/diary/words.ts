import { t } from '@lingui/core/macro';
import { CARE_LABELS, ENTRY_KIND_LABELS, firstAndMore } from '../labels';
import type { Entry } from '../types';
import { describeWait, waitBefore, type EventKind } from './events';
import type { EventLine } from './timeline';

export const EVENT_SENTENCES: Record<EventKind, (name: string) => string> = {
  ordered: (name) => t`Ordered ${name}`,
  arrived: (name) => t`${name} arrived`,
  sent: (name) => t`${name} went to the artist`,
  back: (name) => t`${name} came back from the artist`,
  finished: (name) => t`Finished ${name}`,
  sold: (name) => t`Sold ${name}`,
};

/** A whole order goes by its own name. */
export function nameOfLine([{ item, bill }, ...others]: EventLine): string {
  const more = others.length;
  const isWhole = more > 0 && bill?.shares.filter((share) => share.item).length === more + 1;
  return isWhole ? bill.name : firstAndMore(item.name, more);
}

/** How long it took, or else the store or the artist. */
export const detailOfLine = ([event]: EventLine): string => describeWait(waitBefore(event)) || event.party;

/** What sort of entry it is, where that needs saying: "Look", or "Restrung · Cleaned". */
export function describeKind({ kind, care }: Entry): string {
  if (kind === 'note') return '';
  return care.map((done) => CARE_LABELS[done]()).join(' · ') || ENTRY_KIND_LABELS[kind]();
}

const MAX_LETTERS = 300;

/** The start of her words as one paragraph, for a line or a small card. */
export const excerptOf = ({ text }: Entry): string => text.trim().slice(0, MAX_LETTERS).replace(/\s+/g, ' ');
