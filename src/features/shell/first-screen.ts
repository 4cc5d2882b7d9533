import { useEffect } from 'react';
import { sharesOf } from '@/domain/orders/shares';
import { sortedShelf } from '@/domain/sort';
import type { Change } from '@/journal/change';
import { FIRST_COVERS, FIRST_SCREEN } from '@/journal/device-state';
import type { Journal } from '@/journal/journal';
import type { Snapshot } from '@/journal/snapshot';
import { logged } from '@/platform/log';
import { useSelected } from '@/state/snapshot';

// A smaller journal is read whole about as fast.
const LARGE_JOURNAL = 1000;
const ONE_SCREEN = 60;
const COVERS = 30;
const IDLE_MS = 1000;

function noteOf({ items, settings }: Snapshot): Change {
  const first = sortedShelf(items, 'collection', settings.sortKey, settings.sortDir).slice(0, ONE_SCREEN);
  // An item's status may lie in an order.
  const ids = first.flatMap((item) => [item.id, ...sharesOf(item).map(({ bill }) => bill.id)]);
  const covers = first.slice(0, COVERS).flatMap(({ photoIds }) => photoIds.slice(0, 1));
  return { device: { ...FIRST_SCREEN.set(ids), ...FIRST_COVERS.set(covers) } };
}

/** Notes what stands first in the Gallery, for the next launch to read before the rest. Any change voids the note. */
export function useFirstScreen(journal: Journal): void {
  const unnoted = useSelected(journal, (snapshot) =>
    snapshot.items.length >= LARGE_JOURNAL && snapshot.device(FIRST_SCREEN).length === 0
      ? snapshot.items
      : null,
  );
  useEffect(() => {
    if (!unnoted) return;
    // Without it the next launch is only slower.
    const timer = setTimeout(() => journal.write(noteOf).catch(logged('noting the first screen')), IDLE_MS);
    return () => clearTimeout(timer);
  }, [journal, unnoted]);
}
