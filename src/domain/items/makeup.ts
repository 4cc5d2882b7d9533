import { isKnown } from '../days';
import { ascending } from '../lists';
import type { Cents, Day, Item, MakeupSession } from '../types';

/** What the artist is still owed. */
export const balanceOf = ({ fee, depositPaid }: MakeupSession): Cents =>
  Math.max(0, (fee ?? 0) - (depositPaid ?? 0));

/** Those with no date first. */
export const bySentDay = (a: MakeupSession, b: MakeupSession): number =>
  ascending(a.sentAt ?? '', b.sentAt ?? '');

const dayDone = ({ returnedAt, sentAt }: MakeupSession) =>
  isKnown(returnedAt) ? returnedAt : (sentAt ?? '');

/** Who did the makeup that an item has now, or had on a day. Empty where nobody is named. */
export const artistOf = ({ makeup }: Item, day?: Day): string =>
  makeup
    .filter((session) => session.returnedAt && (!day || dayDone(session) <= day))
    .sort((a, b) => ascending(dayDone(a), dayDone(b)))
    .at(-1)?.artist ?? '';
