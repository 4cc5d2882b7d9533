import type { EventLine, Timeline } from '@/domain/diary/timeline';
import { monthOf, type Period } from '@/domain/periods';
import type { Day, Entry } from '@/domain/types';

/** A day of more events, such as that of a whole list's orders, shows the first few. */
const MAX_LINES = 4;

type Content =
  { type: 'entry'; entry: Entry } | { type: 'event'; line: EventLine } | { type: 'more'; count: number };

export type DayRow = Content & { key: string; day: Day; startsDay: boolean };
export type TimelineRow = DayRow | { type: 'month'; key: Period };

function contentsOf(timeline: Timeline, day: Day, isUnfolded: boolean): Content[] {
  const { entries, lines } = timeline.on(day);
  const shown = isUnfolded || lines.length <= MAX_LINES ? lines : lines.slice(0, MAX_LINES - 1);
  const count = lines.length - shown.length;
  return [
    ...entries.map((entry): Content => ({ type: 'entry', entry })),
    ...shown.map((line): Content => ({ type: 'event', line })),
    ...(count > 0 ? [{ type: 'more', count } as const] : []),
  ];
}

export const rowsOf = (timeline: Timeline, days: readonly Day[], unfolded: readonly Day[]): TimelineRow[] =>
  days.flatMap((day, place): TimelineRow[] => {
    const rows = contentsOf(timeline, day, unfolded.includes(day)).map((content, index) => ({
      ...content,
      key: content.type === 'entry' ? content.entry.id : `${day} ${index}`,
      day,
      startsDay: index === 0,
    }));
    const month = monthOf(day);
    return days[place - 1]?.startsWith(month) ? rows : [{ type: 'month', key: month }, ...rows];
  });
