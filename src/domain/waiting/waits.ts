import { plural, t } from '@lingui/core/macro';
import { daysBetween, isKnown, UNKNOWN_DAY } from '../days';
import type { Day, MakeupSession, PastDay, Purchase } from '../types';

function daysWaited(from: Day | null, until: PastDay | null, today: Day): number | null {
  return isKnown(from) && until !== UNKNOWN_DAY ? Math.max(0, daysBetween(from, until ?? today)) : null;
}

/** Null where a day is not known. */
export const purchaseWait = (purchase: Purchase, today: Day): number | null =>
  daysWaited(purchase.orderDate, purchase.deliveredAt, today);

export const makeupWait = (session: MakeupSession, today: Day): number | null =>
  daysWaited(session.sentAt, session.returnedAt, today);

/** Where a session stands, with its day count. */
export function describeMakeupWait(session: MakeupSession, today: Day): string {
  const { sentAt, returnedAt } = session;
  const days = makeupWait(session, today);
  if (returnedAt)
    return days === null ? t`Back home` : plural(days, { one: 'Took # day', other: 'Took # days' });
  if (isKnown(sentAt) && sentAt > today) {
    const daysLeft = daysBetween(today, sentAt);
    return plural(daysLeft, { one: 'Booked, leaves in # day', other: 'Booked, leaves in # days' });
  }
  return days === null
    ? t`At the artist`
    : plural(days, { 0: 'Sent today', one: 'Away # day', other: 'Away # days' });
}
