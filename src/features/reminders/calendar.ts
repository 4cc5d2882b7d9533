import { createEvents, type DateArray, type EventAttributes } from 'ics';
import { daysAfter } from '@/domain/days';
import { formatAmount } from '@/domain/money';
import { reminderSubject, reminderText } from '@/domain/reminder-text';
import type { Reminder } from '@/domain/reminders';
import type { Settings } from '@/domain/settings';
import type { Day } from '@/domain/types';

const wholeDay = (day: Day) => day.split('-').map(Number) as DateArray;

// The library escapes line feeds, but a lone carriage return would end the line too.
const oneLine = (text: string) => text.replace(/\p{Cc}/gu, ' ');

/** An all-day event on each due date, with its alarm unless that has passed. A later file has the same ids and a higher sequence. */
export function calendarOf(reminders: readonly Reminder[], settings: Settings, now: Date): string {
  const events = reminders.map((reminder): EventAttributes => {
    const { id, amount, dueDate, at } = reminder;
    const price = amount === null ? '' : ` (${formatAmount(amount, settings.currency)})`;
    return {
      uid: `${id}@doll-journal`,
      sequence: Math.floor((now.getTime() - Date.UTC(2025, 0)) / 1000),
      productId: 'doll-journal',
      title: oneLine(reminderSubject(reminder) + price),
      start: wholeDay(dueDate),
      end: wholeDay(daysAfter(dueDate, 1)),
      transp: 'TRANSPARENT',
      alarms:
        at > now
          ? [
              {
                action: 'display',
                trigger: at.getTime(),
                description: oneLine(reminderText(reminder, settings)),
              },
            ]
          : [],
    };
  });
  const { error, value } = createEvents(events);
  if (error) throw error;
  return value!;
}
