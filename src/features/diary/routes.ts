import type { ComponentType } from 'react';
import { lazily } from '@/ui/lazy';
import type * as Screens from './screens';

const screen = <Props extends object>(
  pick: (screens: typeof Screens) => ComponentType<Props>,
): ComponentType<Props> => lazily(async () => pick(await import('./screens')));

export const JournalRoute = screen(({ JournalScreen }) => JournalScreen);
export const EntryRoute = screen(({ EntryScreen }) => EntryScreen);
export const NewEntryRoute = screen(({ NewEntryScreen }) => NewEntryScreen);
export const EditEntryRoute = screen(({ EditEntryScreen }) => EditEntryScreen);
export const StoryRoute = screen(({ StoryScreen }) => StoryScreen);
export const ItemDiary = screen(({ ItemDiary }) => ItemDiary);
export const CharacterDiary = screen(({ CharacterDiary }) => CharacterDiary);
