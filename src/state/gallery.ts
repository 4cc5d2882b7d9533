import { useMemo } from 'react';
import { create } from 'zustand';
import { NO_FILTER, type Filter } from '@/domain/filter';
import { findItems } from '@/domain/search';
import { shelvesOf, type Shelf } from '@/domain/shelves';
import { sortItems } from '@/domain/sort';
import type { Item } from '@/domain/types';
import { useSession } from './services';
import { useSnapshot } from './snapshot';

interface GalleryState {
  shelf: Exclude<Shelf, 'deleted'>;
  query: string;
  filter: Filter;
}

/** What the Gallery is asked to show. The sort and the view are settings, since they are remembered. */
export const useGallery = create<GalleryState>(() => ({ shelf: 'collection', query: '', filter: NO_FILTER }));

useSession.subscribe(() => useGallery.setState(useGallery.getInitialState()));

/** The items that the Gallery shows, in its order. */
export function useShownItems(): readonly Item[] {
  const { items, settings } = useSnapshot();
  const { sortKey, sortDir } = settings;
  const { shelf, query, filter } = useGallery();
  const sorted = useMemo(
    () => sortItems(shelvesOf(items)[shelf], sortKey, sortDir),
    [items, shelf, sortKey, sortDir],
  );
  return useMemo(() => findItems(sorted, query, filter), [sorted, query, filter]);
}
