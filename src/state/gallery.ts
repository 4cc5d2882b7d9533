import { useMemo } from 'react';
import { NO_FILTER, type Filter } from '@/domain/filter';
import { memoize } from '@/domain/memoize';
import { findItems } from '@/domain/search';
import { shelvesOf, type Shelf } from '@/domain/shelves';
import { inNameOrder, sortItems } from '@/domain/sort';
import type { Item } from '@/domain/types';
import { useArrangement } from './arrangement';
import { journalStore, type JournalStore } from './journal-store';
import { useSnapshot } from './snapshot';

interface GalleryState {
  shelf: Exclude<Shelf, 'deleted'>;
  query: string;
  filter: Filter;
}

/** What the Gallery is asked to show. */
export const useGallery: JournalStore<GalleryState> = journalStore<GalleryState>(() => ({
  shelf: 'collection',
  query: '',
  filter: NO_FILTER,
}));

let lastNameOrder: readonly Item[] = [];
const nameOrderOf = memoize((items: readonly Item[]) => (lastNameOrder = inNameOrder(items, lastNameOrder)));

/** The items that the Gallery shows, in its order. Those that sort alike go by name. */
export function useShownItems(): readonly Item[] {
  const { items } = useSnapshot();
  const sortKey = useArrangement('sortKey');
  const sortDir = useArrangement('sortDir');
  const { shelf, query, filter } = useGallery();
  const sorted = useMemo(
    () => sortItems(shelvesOf(nameOrderOf(items))[shelf], sortKey, sortDir),
    [items, shelf, sortKey, sortDir],
  );
  return useMemo(() => findItems(sorted, query, filter), [sorted, query, filter]);
}
