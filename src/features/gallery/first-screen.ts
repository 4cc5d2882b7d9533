import { dequal } from 'dequal';
import { useEffect } from 'react';
import { shelvesOf } from '@/domain/shelves';
import type { Item } from '@/domain/types';
import { FIRST_SCREEN } from '@/journal/device-state';
import { useGallery } from '@/state/gallery';
import { useJournal } from '@/state/services';

// A smaller journal is read whole about as fast.
const LARGE_JOURNAL = 1000;
const ONE_SCREEN = 36;
const IDLE_MS = 1000;

/** Notes which items stand first in the whole collection, for the next launch to read before the rest. */
export function useFirstScreen(shown: readonly Item[]): void {
  const journal = useJournal();
  useEffect(() => {
    const timer = setTimeout(() => {
      const { isWhole, items, device } = journal.snapshot;
      if (
        !isWhole ||
        useGallery.getState().shelf !== 'collection' ||
        shown.length !== shelvesOf(items).collection.length
      )
        return;
      const ids = items.length < LARGE_JOURNAL ? [] : shown.slice(0, ONE_SCREEN).map((item) => item.id);
      // Without it the next launch is only slower.
      if (!dequal(ids, device(FIRST_SCREEN)))
        journal.write({ device: FIRST_SCREEN.set(ids) }).catch(() => {});
    }, IDLE_MS);
    return () => clearTimeout(timer);
  }, [journal, shown]);
}
