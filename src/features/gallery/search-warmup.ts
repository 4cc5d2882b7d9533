import { useEffect } from 'react';
import { searchTextOf } from '@/domain/search';
import type { Item } from '@/domain/types';

const ITEMS_PER_STEP = 500;
const IDLE_MS = 300;

/** Folds the items' text a little at a time, so that the first keystroke of a search need not. */
export function useSearchWarmup(items: readonly Item[]): void {
  useEffect(() => {
    function step(from: number) {
      for (const item of items.slice(from, from + ITEMS_PER_STEP)) searchTextOf(item);
      if (from + ITEMS_PER_STEP < items.length) timer = setTimeout(step, 0, from + ITEMS_PER_STEP);
    }
    let timer = setTimeout(step, IDLE_MS, 0);
    return () => clearTimeout(timer);
  }, [items]);
}
