// What stands at the top of the Journal. None of it is ever a notification.
import { daysAfter, monthsAfter } from '../days';
import { isKept } from '../items/shelves';
import type { Day, Entry } from '../types';
import { entriesAbout } from './entries';
import type { EventLine, Timeline } from './timeline';

const WELCOME_DAYS = 7;
const DAYS_AHEAD = 14;
const MOST = 12;

export type Memory =
  /** It has just come, and she has not written about it yet. */
  | { kind: 'welcome'; line: EventLine }
  | { kind: 'anniversary'; line: EventLine; years: number; inDays: number }
  | { kind: 'entry'; entry: Entry; years: number };

function arrivalsOn(timeline: Timeline, day: Day): EventLine[] {
  return timeline
    .on(day)
    .lines.map((line) => line.filter(({ kind, item }) => kind === 'arrived' && isKept(item)))
    .filter((line): line is EventLine => line.length > 0);
}

function welcomes(timeline: Timeline, entries: readonly Entry[], today: Day): Memory[] {
  const since = daysAfter(today, -WELCOME_DAYS);
  const isWrittenAbout = (line: EventLine) =>
    line.some(({ item, day }) => entriesAbout(item.id, entries).some((entry) => entry.day >= day));
  return timeline.days
    .filter((day) => day > since)
    .flatMap((day) => arrivalsOn(timeline, day))
    .filter((line) => !isWrittenAbout(line))
    .map((line) => ({ kind: 'welcome', line }));
}

const yearNumber = (day: Day) => Number(day.slice(0, 4));

/** The days of earlier years whose anniversary is `day`. 29 February is kept on the 28th. */
function sameDayBefore(day: Day, firstYear: number): Day[] {
  const date = day.slice(4);
  const keepsLeapDay = monthsAfter('2000-02-29', 12 * (yearNumber(day) - 2000)) === day && date === '-02-28';
  const dates = keepsLeapDay ? [date, '-02-29'] : [date];
  const years = Array.from({ length: yearNumber(day) - firstYear }, (_, back) => yearNumber(day) - 1 - back);
  return years.flatMap((year) => dates.map((each) => year + each));
}

/** The nearest first. */
export function memoriesOf(timeline: Timeline, entries: readonly Entry[], today: Day): Memory[] {
  const memories = welcomes(timeline, entries, today);
  const firstYear = yearNumber(timeline.days.at(-1) ?? today);
  for (let ahead = 0; ahead <= DAYS_AHEAD && memories.length < MOST; ahead++) {
    const day = daysAfter(today, ahead);
    for (const then of sameDayBefore(day, firstYear)) {
      const years = yearNumber(day) - yearNumber(then);
      if (ahead === 0)
        for (const entry of timeline.on(then).entries) memories.push({ kind: 'entry', entry, years });
      for (const line of arrivalsOn(timeline, then))
        memories.push({ kind: 'anniversary', line, years, inDays: ahead });
    }
  }
  return memories.slice(0, MOST);
}
