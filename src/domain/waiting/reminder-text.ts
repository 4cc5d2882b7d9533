import { plural, t } from '@lingui/core/macro';
import { dateFormat, dayOf, isDay } from '../days';
import { INSTALMENT_KIND_LABELS, type Label } from '../labels';
import { formatBareAmount } from '../money/amounts';
import { ABOUT, isEstimate, isTotalEstimate } from '../payments/foreign';
import { instalmentTitle } from '../payments/instalments';
import { canRemind } from '../records';
import type { Settings } from '../settings';
import type { Instalment } from '../types';
import { reminderTime, type Reminder, type ReminderKind } from './reminders';

export const REMINDER_KIND_LABELS: Record<ReminderKind, Label> = {
  final: INSTALMENT_KIND_LABELS.final,
  shipping: INSTALMENT_KIND_LABELS.shipping,
  delivery: () => t`Delivery date`,
};

const DAY_AND_TIME = { day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' } as const;
const withoutYear = dateFormat(DAY_AND_TIME);
const withYear = dateFormat({ ...DAY_AND_TIME, year: 'numeric' });

/** Given `now`, the year is left out where it is this one. */
export const formatReminderTime = (at: Date, now?: Date): string =>
  (at.getFullYear() === now?.getFullYear() ? withoutYear : withYear)(at);

/** "Final payment", "Payment 2 of 6", "Shipping fee" or "Delivery date". */
export const reminderTitle = ({ bill, instalment }: Reminder): string =>
  instalment ? instalmentTitle(bill.purchase, instalment) : REMINDER_KIND_LABELS.delivery();

export function reminderSubject(reminder: Reminder): string {
  const { name } = reminder.bill;
  const payment = reminderTitle(reminder);
  return reminder.instalment ? t`${payment} for ${name}` : t`Delivery of ${name}`;
}

/** "≈" if its amount rests on a rate. */
export const aboutSignOf = ({ bill, instalment }: Reminder): string =>
  (instalment ? isEstimate(instalment) : isTotalEstimate(bill.purchase)) ? ABOUT : '';

/** Worded for the day on which it fires. A `mask` stands in for the amount. */
export function reminderText(
  reminder: Reminder,
  { leadDays, currency }: Pick<Settings, 'leadDays' | 'currency'>,
  mask?: string,
): string {
  const subject = reminderSubject(reminder);
  const when = plural(leadDays, { 0: 'today', 1: 'tomorrow', other: 'in # days' });
  const isDelivery = reminder.kind === 'delivery';
  if (reminder.amount === null)
    return isDelivery ? t`${subject}: expected ${when}` : t`${subject}: due ${when}, amount not known yet`;
  const amount = mask ?? aboutSignOf(reminder) + formatBareAmount(reminder.amount, currency);
  return isDelivery ? t`${subject} (${amount}): expected ${when}` : t`${subject}: ${amount} due ${when}`;
}

/** What will happen for a payment. Null where there is nothing to say: it is paid or late, or its kind never reminds. */
export function reminderNote(
  { kind, paidAt, remind, dueDate }: Instalment,
  settings: Settings,
  now: Date,
  canNotify: boolean,
): string | null {
  if (paidAt !== null || !canRemind(kind)) return null;
  if (!dueDate || !isDay(dueDate)) return t`No date, so no reminder`;
  if (dueDate < dayOf(now)) return null;
  if (!remind) return t`Reminder off`;
  if (!settings.reminderFlags[kind]) return t`No reminder: these are off in Settings`;
  if (!canNotify) return t`No reminder: notifications are off`;
  const at = reminderTime(dueDate, settings);
  const time = formatReminderTime(at, now);
  return at > now ? t`Reminder ${time}` : t`No reminder: its time has passed`;
}
