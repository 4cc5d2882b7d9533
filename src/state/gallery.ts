import { useCallback, useEffect, useMemo } from 'react';
import type { Shelf } from '@/domain/items/shelves';
import { filterItems, NO_FILTER, withoutStaleChoices, type Filter } from '@/domain/search/filter';
import { wholeTextOf } from '@/domain/search/search-text';
import { sortedShelf } from '@/domain/search/sort';
import type { Id, Item } from '@/domain/types';
import { recallFromTab, rememberInTab } from '@/platform/tab-memory';
import { useArrangement } from './arrangement';
import { journalStore, type JournalStore } from './journal-store';
import { useSearch } from './search';
import { useServices, useSession } from './services';
import { useSnapshot } from './snapshot';

interface GalleryState {
  shelf: Exclude<Shelf, 'deleted'>;
  query: string;
  filter: Filter;
}

const TAB_KEY = 'gallery';

/** What the Gallery is asked to show. */
export const useGallery: JournalStore<GalleryState> = journalStore<GalleryState>((journal) => ({
  shelf: 'collection',
  query: '',
  filter: NO_FILTER,
  ...(journal === useSession.getState().own?.journal && recallFromTab<GalleryState>(TAB_KEY)),
}));

/** Keeps what is asked over a reload, and drops from the filter what the journal no longer has. */
function useGalleryUpkeep(): void {
  const snapshot = useSnapshot();
  const { isSample } = useServices();
  const asked = useGallery();
  const { filter } = asked;
  useEffect(() => {
    if (!isSample) rememberInTab(TAB_KEY, asked);
  }, [asked, isSample]);
  useEffect(() => {
    const current = snapshot.isWhole ? withoutStaleChoices(filter, snapshot) : filter;
    if (current !== filter) useGallery.setState({ filter: current });
  }, [filter, snapshot]);
}

/** The items that the Gallery shows, in its order. */
export function useShownItems(): readonly Item[] {
  const { items, characters, entries } = useSnapshot();
  // Not the snapshot itself, which is another after each write of a setting.
  const context = useMemo(() => {
    const byId = new Map(characters.map((character) => [character.id, character]));
    return { items, characters, entries, character: (id: Id) => byId.get(id) };
  }, [items, characters, entries]);
  const sortKey = useArrangement('sortKey');
  const sortDir = useArrangement('sortDir');
  const { shelf, query, filter } = useGallery();
  const sorted = sortedShelf(items, shelf, sortKey, sortDir);
  const filtered = useMemo(() => filterItems(sorted, filter, context), [sorted, filter, context]);
  useGalleryUpkeep();
  return useSearch(
    filtered,
    query,
    useCallback((item) => wholeTextOf(item, context), [context]),
  );
}
