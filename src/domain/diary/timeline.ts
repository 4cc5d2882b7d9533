import { linkedTo } from '../characters';
import { groupBy } from '../lists';
import { memoize, memoizeByKey } from '../memoize';
import { monthOf, type Period } from '../periods';
import type { Day, Entry, Id, Item } from '../types';
import { entriesAbout, newestFirst } from './entries';
import { EVENT_KINDS, eventsOf, type ItemEvent } from './events';

/** What a timeline is made from, in no particular order. */
export interface Story {
  entries: readonly Entry[];
  events: readonly ItemEvent[];
}

export const isEmpty = ({ entries, events }: Story): boolean => entries.length + events.length === 0;

interface StoryRecords {
  items: readonly Item[];
  entries: readonly Entry[];
}

/** One line for one item's event, or for all the items that an order brought on one day. */
export type EventLine = [ItemEvent, ...ItemEvent[]];

export interface TimelineDay {
  day: Day;
  entries: Entry[];
  lines: EventLine[];
}

function eventsUntil(items: readonly Item[], today: Day): ItemEvent[] {
  const events: ItemEvent[] = [];
  for (const item of items) for (const event of eventsOf(item)) if (event.day <= today) events.push(event);
  return events;
}

export const wholeStory = ({ items, entries }: StoryRecords, today: Day): Story => ({
  entries: entries.filter(({ deletedAt }) => !deletedAt),
  events: eventsUntil(items, today),
});

export const itemStory = (item: Item, { entries }: StoryRecords, today: Day): Story => ({
  entries: entriesAbout(item.id, entries),
  events: eventsUntil([item], today),
});

/** With what happened to its items, but for their looks on other characters. */
export function characterStory(id: Id, { items, entries }: StoryRecords, today: Day): Story {
  const parts = linkedTo(id, items);
  const ofParts = parts.flatMap((part) =>
    entriesAbout(part.id, entries).filter(({ kind }) => kind !== 'look'),
  );
  return {
    entries: [...new Set([...entriesAbout(id, entries), ...ofParts])],
    events: eventsUntil(parts, today),
  };
}

function linesOf(events: readonly ItemEvent[]): EventLine[] {
  const lines = groupBy(events, ({ kind, bill, item, party }) => `${kind} ${bill?.id ?? item.id + party}`);
  return ([...lines.values()] as EventLine[]).sort(
    ([a], [b]) => EVENT_KINDS.indexOf(b.kind) - EVENT_KINDS.indexOf(a.kind),
  );
}

/** A story by day, the latest first. A day is only put in order when it is asked for, so a long one opens at once. */
export class Timeline {
  readonly days: readonly Day[];
  private readonly entries: Map<Day, Entry[]>;
  private readonly events: Map<Day, ItemEvent[]>;

  constructor(readonly story: Story) {
    const { entries, events } = story;
    this.entries = groupBy(entries, ({ day }) => day);
    this.events = groupBy(events, ({ day }) => day);
    this.days = [...new Set([...this.entries.keys(), ...this.events.keys()])].sort().reverse();
  }

  get months(): Period[] {
    return [...new Set(this.days.map(monthOf))];
  }

  on(day: Day): TimelineDay {
    return {
      day,
      entries: [...(this.entries.get(day) ?? [])].sort(newestFirst),
      lines: linesOf(this.events.get(day) ?? []),
    };
  }
}

const wholeTimelines = memoize((items: StoryRecords['items']) =>
  memoize((entries: StoryRecords['entries']) =>
    memoizeByKey((today: Day) => new Timeline(wholeStory({ items, entries }, today))),
  ),
);

/** The same one for as long as no item or entry changes. */
export const wholeTimeline = ({ items, entries }: StoryRecords, today: Day): Timeline =>
  wholeTimelines(items)(entries)(today);
