import { collectionOf, mapKinds, type Collection } from '@/domain/collection';
import type { KindName, Records, StoredRecord } from '@/domain/kinds';
import { smallestUnit } from '@/domain/money/amounts';
import { withOrders } from '@/domain/orders/shares';
import type { Settings } from '@/domain/settings';
import type { Character, Id, Item, Order } from '@/domain/types';
import type { DeviceValue } from './device-state';

/**
 * The journal as it was on disk at one moment. It never changes. Its lists hold deleted records too, in no
 * particular order, and each keeps its identity until it changes, so it can key a memo.
 */
export interface Snapshot extends Collection {
  /** False for the moment after a launch in which it holds only the Gallery's first screen. */
  isWhole: boolean;
  settings: Settings;
  find<Name extends KindName>(kind: Name, id: Id): Records[Name] | undefined;
  item(id: Id): Item | undefined;
  character(id: Id): Character | undefined;
  device<Value>(value: DeviceValue<Value>): Value;
  deviceValues: Record<string, unknown>;
}

/** What a write does to one record. Null where there is none. */
export interface Edit {
  kind: KindName;
  id: Id;
  before: StoredRecord | null;
  after: StoredRecord | null;
}

export interface Delta {
  edits: Edit[];
  settings: Partial<Settings>;
  device: Record<string, unknown>;
}

/** A list with each record's place in it. Successive lists share `places`, which only ever gains entries. */
interface IndexedList {
  list: readonly StoredRecord[];
  places: Map<Id, number>;
}

export function indexed(list: readonly StoredRecord[]): IndexedList {
  const places = new Map<Id, number>();
  list.forEach(({ id }, place) => places.set(id, place));
  return { list, places };
}

function withEdits(earlier: IndexedList, edits: Edit[]): IndexedList {
  if (edits.length === 0) return earlier;
  const { places } = earlier;
  const list: (StoredRecord | null)[] = earlier.list.slice();
  for (const { id, after } of edits) {
    if (!places.has(id) && after) places.set(id, list.length);
    if (places.has(id)) list[places.get(id)!] = after;
  }
  const removes = edits.some(({ after }) => !after);
  return removes
    ? indexed(list.filter((record) => record !== null))
    : { list: list as StoredRecord[], places };
}

/** All that the journal holds in memory. */
export interface JournalState {
  isWhole: boolean;
  records: Record<KindName, IndexedList>;
  settings: Settings;
  device: Record<string, unknown>;
}

export const withDelta = (state: JournalState, { edits, settings, device }: Delta): JournalState => ({
  ...state,
  records: mapKinds((name) =>
    withEdits(
      state.records[name],
      edits.filter(({ kind }) => kind === name),
    ),
  ),
  settings: Object.keys(settings).length > 0 ? { ...state.settings, ...settings } : state.settings,
  device: { ...state.device, ...device },
});

export function snapshotOf({ isWhole, records, settings, device }: JournalState): Snapshot {
  const stored = records.items.list as Item[];
  const items = withOrders(
    stored,
    records.orders.list as Order[],
    smallestUnit(settings.currency),
    (id) => stored[records.items.places.get(id) ?? -1],
  );
  const collection = { ...collectionOf((name) => records[name].list), items };
  const find = <Name extends KindName>(kind: Name, id: Id) =>
    collection[kind][records[kind].places.get(id) ?? -1] as Records[Name] | undefined;
  return {
    ...collection,
    isWhole,
    settings,
    find,
    deviceValues: device,
    item: (id) => find('items', id),
    character: (id) => find('characters', id),
    device: <Value>({ key, initial }: DeviceValue<Value>) =>
      key in device ? (device[key] as Value) : initial,
  };
}
