import { memoize, memoizeByKey } from '../memoize';
import { fold, matcher } from '../text';
import type { Character, Entry, EntryKind, Id, Item } from '../types';
import type { ItemEvent } from './events';
import type { Story } from './timeline';
import { describeKind, EVENT_SENTENCES } from './words';

export type StoryKind = EntryKind | 'event';

interface Names {
  item(id: Id): Item | undefined;
  character(id: Id): Character | undefined;
}

export function ofKind({ entries, events }: Story, kind: StoryKind): Story {
  return { entries: entries.filter((entry) => entry.kind === kind), events: kind === 'event' ? events : [] };
}

const foldedText = memoize(({ text }: Entry) => fold(text));
const foldedName = memoize(({ name }: { name: string }) => fold(name));

/** Finds her words, the names of whatever they are about, and what an event's line says. */
export function searchStory({ entries, events }: Story, query: string, names: Names): Story {
  const matches = matcher(query);
  const foldOnce = memoizeByKey(fold);
  function entryText(entry: Entry) {
    const subjects = [...entry.itemIds.map(names.item), ...entry.ocIds.map(names.character)];
    const named = subjects.map((subject) => (subject ? foldedName(subject) : ''));
    return [foldedText(entry), foldOnce(describeKind(entry)), ...named].join('\n');
  }
  const verbs = new Map(Object.entries(EVENT_SENTENCES).map(([kind, say]) => [kind, fold(say(''))]));
  const eventText = ({ kind, item, party, bill }: ItemEvent) =>
    `${verbs.get(kind)}\n${foldedName(item)}\n${foldOnce(party)}\n${bill ? foldedName(bill.order) : ''}`;
  return {
    entries: entries.filter((entry) => matches(entryText(entry))),
    events: events.filter((event) => matches(eventText(event))),
  };
}
