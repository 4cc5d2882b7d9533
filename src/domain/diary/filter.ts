import { memoize, memoizeByKey } from '../memoize';
import { fold } from '../text';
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

/** What a search looks through: her words, the names of whatever they are about, and what an event's line says. */
export function storyTexts(names: Names): {
  ofEntry(entry: Entry): string;
  ofEvent(event: ItemEvent): string;
} {
  const foldOnce = memoizeByKey(fold);
  const verbs = new Map(Object.entries(EVENT_SENTENCES).map(([kind, say]) => [kind, fold(say(''))]));
  return {
    ofEntry(entry) {
      const subjects = [...entry.itemIds.map(names.item), ...entry.ocIds.map(names.character)];
      const named = subjects.map((subject) => (subject ? foldedName(subject) : ''));
      return [foldedText(entry), foldOnce(describeKind(entry)), ...named].join('\n');
    },
    ofEvent: ({ kind, item, party, bill }) =>
      [verbs.get(kind), foldedName(item), foldOnce(party), bill ? foldedName(bill.order) : ''].join('\n'),
  };
}
