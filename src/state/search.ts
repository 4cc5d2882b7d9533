import { useEffect, useMemo } from 'react';
import { SearchIndex } from '@/domain/search/search';
import type { SearchContext } from '@/domain/search/search-text';
import type { Item } from '@/domain/types';

const IDLE_MS = 300;
const STEP_MS = 10;
const ITEMS_AT_ONCE = 50;

/** The items that match. Their text is read a little at a time beforehand, so that the first keystroke need not. */
export function useSearch(items: readonly Item[], query: string, journal: SearchContext): readonly Item[] {
  const index = useMemo(() => new SearchIndex(items, journal), [items, journal]);
  useEffect(() => {
    function step() {
      const end = performance.now() + STEP_MS;
      while (performance.now() < end) if (index.prepare(ITEMS_AT_ONCE)) return;
      timer = setTimeout(step);
    }
    let timer = setTimeout(step, IDLE_MS);
    return () => clearTimeout(timer);
  }, [index]);
  return useMemo(() => index.find(query), [index, query]);
}
