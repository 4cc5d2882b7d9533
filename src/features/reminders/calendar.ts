// iCalendar (RFC 5545), written out: its libraries need the `crypto` that Hermes lacks.
import { t } from '@lingui/core/macro';
import { daysAfter } from '@/domain/days';
import { formatAmount } from '@/domain/money/amounts';
import type { Settings } from '@/domain/settings';
import type { Day } from '@/domain/types';
import { aboutSignOf, reminderSubject, reminderText } from '@/domain/waiting/reminder-text';
import type { Reminder } from '@/domain/waiting/reminders';
import { deviceValue, type DeviceValue } from '@/journal/device-state';

const MAX_OCTETS = 75;

const compact = (iso: string) => iso.replace(/[-:]|\.\d+/g, '');
const asText = (text: string) => text.replace(/\p{Cc}/gu, ' ').replace(/[\\;,]/g, '\\$&');

function folded(line: string): string {
  const encoder = new TextEncoder();
  let octets = 0;
  return line.replace(/[^]/gu, (character) => {
    const { length } = encoder.encode(character);
    if ((octets += length) <= MAX_OCTETS) return character;
    octets = 1 + length;
    return `\r\n ${character}`;
  });
}

const block = (name: string, lines: string[]) => [`BEGIN:${name}`, ...lines, `END:${name}`];

/** What a later file needs in order to cancel an event. */
export interface CalendarEvent {
  id: string;
  day: Day;
  title: string;
}

/** The events of the files that this device has given out, until their days have passed. */
export const CALENDAR_EVENTS: DeviceValue<CalendarEvent[]> = deviceValue('calendarEvents', []);

function eventOf(reminder: Reminder, { currency }: Settings): CalendarEvent {
  const { id, amount, dueDate } = reminder;
  const price = amount === null ? '' : ` (${aboutSignOf(reminder)}${formatAmount(amount, currency)})`;
  return { id, day: dueDate, title: reminderSubject(reminder) + price };
}

const linesOf = ({ id, day, title }: CalendarEvent, now: Date, more: string[]) =>
  block('VEVENT', [
    `UID:${id}@doll-journal`,
    `SEQUENCE:${Math.floor((now.getTime() - Date.UTC(2025, 0)) / 1000)}`,
    `DTSTAMP:${compact(now.toISOString())}`,
    `SUMMARY:${asText(title)}`,
    `DTSTART;VALUE=DATE:${compact(day)}`,
    `DTEND;VALUE=DATE:${compact(daysAfter(day, 1))}`,
    'TRANSP:TRANSPARENT',
    ...more,
  ]);

const alarmOf = (reminder: Reminder, settings: Settings) =>
  block('VALARM', [
    'ACTION:DISPLAY',
    `DESCRIPTION:${asText(reminderText(reminder, settings))}`,
    `TRIGGER;VALUE=DATE-TIME:${compact(reminder.at.toISOString())}`,
  ]);

/** A calendar that keeps cancelled events still shows that they are over. */
const asCancelled = ({ title, ...event }: CalendarEvent) => ({ ...event, title: t`No longer due: ${title}` });

/** Those of the `earlier` events that are still ahead and no longer have a reminder. */
export function eventsToCancel(
  earlier: readonly CalendarEvent[],
  reminders: readonly Reminder[],
  today: Day,
): CalendarEvent[] {
  const ids = new Set(reminders.map(({ id }) => id));
  return earlier.filter(({ id, day }) => day >= today && !ids.has(id));
}

/** An all-day event on each due date, with its alarm unless that has passed. A later file has the same ids and a higher sequence. */
export function calendarOf(
  reminders: readonly Reminder[],
  cancelled: readonly CalendarEvent[],
  settings: Settings,
  now: Date,
): { content: string; events: CalendarEvent[] } {
  const events = reminders.map((reminder) => eventOf(reminder, settings));
  const lines = block('VCALENDAR', [
    'VERSION:2.0',
    'PRODID:doll-journal',
    'METHOD:PUBLISH',
    ...reminders.flatMap((reminder, place) =>
      linesOf(events[place]!, now, [
        'STATUS:CONFIRMED',
        ...(reminder.at > now ? alarmOf(reminder, settings) : []),
      ]),
    ),
    ...cancelled.flatMap((event) => linesOf(asCancelled(event), now, ['STATUS:CANCELLED'])),
  ]);
  return { content: lines.map((line) => `${folded(line)}\r\n`).join(''), events: [...events, ...cancelled] };
}
