// iCalendar (RFC 5545), written out: its libraries need the `crypto` that Hermes lacks.
import { daysAfter } from '@/domain/days';
import { formatAmount } from '@/domain/money';
import { reminderSubject, reminderText } from '@/domain/reminder-text';
import type { Reminder } from '@/domain/reminders';
import type { Settings } from '@/domain/settings';

const MOST_OCTETS = 75;

const compact = (iso: string) => iso.replace(/[-:]|\.\d+/g, '');
const asText = (text: string) => text.replace(/\p{Cc}/gu, ' ').replace(/[\\;,]/g, '\\$&');

function folded(line: string): string {
  const encoder = new TextEncoder();
  let octets = 0;
  return line.replace(/[^]/gu, (character) => {
    const { length } = encoder.encode(character);
    if ((octets += length) <= MOST_OCTETS) return character;
    octets = 1 + length;
    return `\r\n ${character}`;
  });
}

const block = (name: string, lines: string[]) => [`BEGIN:${name}`, ...lines, `END:${name}`];

function eventOf(reminder: Reminder, settings: Settings, now: Date): string[] {
  const { id, amount, dueDate, at } = reminder;
  const price = amount === null ? '' : ` (${formatAmount(amount, settings.currency)})`;
  const alarm = block('VALARM', [
    'ACTION:DISPLAY',
    `DESCRIPTION:${asText(reminderText(reminder, settings))}`,
    `TRIGGER;VALUE=DATE-TIME:${compact(at.toISOString())}`,
  ]);
  return block('VEVENT', [
    `UID:${id}@doll-journal`,
    `SEQUENCE:${Math.floor((now.getTime() - Date.UTC(2025, 0)) / 1000)}`,
    `DTSTAMP:${compact(now.toISOString())}`,
    `SUMMARY:${asText(reminderSubject(reminder) + price)}`,
    `DTSTART;VALUE=DATE:${compact(dueDate)}`,
    `DTEND;VALUE=DATE:${compact(daysAfter(dueDate, 1))}`,
    'TRANSP:TRANSPARENT',
    ...(at > now ? alarm : []),
  ]);
}

/** An all-day event on each due date, with its alarm unless that has passed. A later file has the same ids and a higher sequence. */
export function calendarOf(reminders: readonly Reminder[], settings: Settings, now: Date): string {
  const events = reminders.flatMap((reminder) => eventOf(reminder, settings, now));
  const lines = block('VCALENDAR', ['VERSION:2.0', 'PRODID:doll-journal', 'METHOD:PUBLISH', ...events]);
  return lines.map((line) => `${folded(line)}\r\n`).join('');
}
