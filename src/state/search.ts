import { useEffect, useMemo } from 'react';
import { SearchIndex } from '@/domain/search/search-index';

const IDLE_MS = 300;
const STEP_MS = 10;
const VALUES_AT_ONCE = 50;

const preparing = new Set<object>();

/** For other work in idle moments, which lets a search go first. */
export const isSearchReady = (): boolean => preparing.size === 0;

/** The values that match. Their text is read a little at a time beforehand, so that the first keystroke need not. */
export function useSearch<Value>(
  values: readonly Value[],
  query: string,
  textOf: (value: Value) => string,
): readonly Value[] {
  const index = useMemo(() => new SearchIndex(values, textOf), [values, textOf]);
  useEffect(() => {
    const finish = () => void preparing.delete(index);
    function step() {
      const end = performance.now() + STEP_MS;
      while (performance.now() < end) if (index.prepare(VALUES_AT_ONCE)) return finish();
      timer = setTimeout(step);
    }
    let timer = setTimeout(step, IDLE_MS);
    preparing.add(index);
    return () => {
      clearTimeout(timer);
      finish();
    };
  }, [index]);
  return useMemo(() => index.find(query), [index, query]);
}
