// A copy of what the Gallery of a large journal shows first, so that a launch need not wait for the database.
import { AppState } from 'react-native';
import { mapKinds } from '@/domain/collection';
import type { KindName, StoredRecord } from '@/domain/kinds';
import { sharesOf } from '@/domain/orders/shares';
import { sortedShelf } from '@/domain/search/sort';
import type { Item } from '@/domain/types';
import { VERSION } from '@/domain/upgrades';
import type { Journal } from '@/journal/journal';
import { indexed, type JournalState, type Snapshot } from '@/journal/snapshot';
import { logError } from '@/platform/log';
import { readSmallFile, writeSmallFile } from '@/platform/small-files';

const FILE = 'first-screen';
// A smaller journal is read whole about as fast.
export const LARGE_JOURNAL = 1000;
const ONE_SCREEN = 60;
const IDLE_MS = 1000;

interface FirstScreen extends Pick<JournalState, 'settings' | 'device'> {
  version: number;
  records: Partial<Record<KindName, readonly StoredRecord[]>>;
}

function firstScreenOf({ items, orders, settings, deviceValues }: Snapshot): FirstScreen {
  const first = sortedShelf(items, 'collection', settings.sortKey, settings.sortDir).slice(0, ONE_SCREEN);
  // An item's status may lie in an order.
  const billIds = new Set(first.flatMap(sharesOf).map(({ bill }) => bill.id));
  const records = { items: first, orders: orders.filter(({ id }) => billIds.has(id)) };
  return { version: VERSION, settings, device: deviceValues, records };
}

/** Without a first screen a launch is only slower, so no failure here is told. */
function write(firstScreen: FirstScreen | null): void {
  try {
    writeSmallFile(FILE, firstScreen ? JSON.stringify(firstScreen) : '');
  } catch (error) {
    logError('writing the first screen', error);
  }
}

export const forgetFirstScreen = (): void => write(null);

export function readFirstScreen(): JournalState | null {
  try {
    const stored = JSON.parse(readSmallFile(FILE) || 'null') as FirstScreen | null;
    if (stored?.version !== VERSION) return null;
    const { settings, device, records } = stored;
    return { isWhole: false, settings, device, records: mapKinds((name) => indexed(records[name] ?? [])) };
  } catch (error) {
    logError('reading the first screen', error);
    return null;
  }
}

/** A change of items voids the first screen. It is copied anew after a pause, or at once when the collector leaves. */
export function keepFirstScreen(journal: Journal): void {
  let copied: readonly Item[] = [];
  let waiting: ReturnType<typeof setTimeout> | undefined;
  function copy() {
    clearTimeout(waiting);
    waiting = undefined;
    copied = journal.snapshot.items;
    write(copied.length >= LARGE_JOURNAL ? firstScreenOf(journal.snapshot) : null);
  }
  function follow() {
    const { items } = journal.snapshot;
    // A journal that stays small has no copy to keep up.
    if (!waiting && Math.max(items.length, copied.length) < LARGE_JOURNAL) return;
    // Only sorting other items is slow enough to hold up a save.
    if (items === copied || items.length < LARGE_JOURNAL || AppState.currentState === 'background')
      return copy();
    forgetFirstScreen();
    clearTimeout(waiting);
    waiting = setTimeout(copy, IDLE_MS);
  }
  copy();
  journal.subscribe(follow);
  AppState.addEventListener('change', () => waiting && copy());
}
