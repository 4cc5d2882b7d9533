import type { Settings } from '@/domain/settings';
import type { Character, Id, Item } from '@/domain/types';
import type { Writes } from '@/storage/records';
import type { DeviceValue } from './device-state';

/** The journal as it is on disk. A part keeps its identity until it changes, so it can key a memo. */
export interface Snapshot {
  /** False for the moment after a launch in which only the Gallery's first items have been read. */
  isWhole: boolean;
  /** Those of every shelf, in no particular order. */
  items: readonly Item[];
  characters: readonly Character[];
  settings: Settings;
  /** These three always answer with the latest value. */
  item(id: Id): Item | undefined;
  character(id: Id): Character | undefined;
  device<Value>(value: DeviceValue<Value>): Value;
}

export interface Delta {
  items: Writes<Item>;
  characters: Writes<Character>;
  settings: Partial<Settings>;
  device: Record<string, unknown>;
}

/** Records as a list, with each one's place in it. A change copies the list, which is quick, and not the places. */
class Records<Value extends { id: Id }> {
  list: readonly Value[] = [];
  private readonly places = new Map<Id, number>();

  get(id: Id): Value | undefined {
    return this.list[this.places.get(id) ?? -1];
  }

  fill(records: readonly Value[]): void {
    this.list = records;
    this.places.clear();
    records.forEach(({ id }, place) => this.places.set(id, place));
  }

  apply(writes: Writes<Value>): void {
    if (writes.size === 0) return;
    const list = this.list.slice();
    for (const [id, record] of writes) {
      if (!record) continue;
      if (!this.places.has(id)) this.places.set(id, list.length);
      list[this.places.get(id)!] = record;
    }
    this.list = list;
    if ([...writes.values()].includes(null)) this.fill(list.filter(({ id }) => writes.get(id) !== null));
  }
}

export class Memory {
  snapshot: Snapshot;
  private readonly items = new Records<Item>();
  private readonly characters = new Records<Character>();

  constructor(
    settings: Settings,
    private readonly device: Record<string, unknown>,
  ) {
    this.snapshot = {
      isWhole: false,
      items: [],
      characters: [],
      settings,
      item: (id) => this.items.get(id),
      character: (id) => this.characters.get(id),
      device: <Value>({ key, initial }: DeviceValue<Value>) =>
        key in device ? (device[key] as Value) : initial,
    };
  }

  fill(items: Item[], characters: Character[], isWhole: boolean): void {
    this.items.fill(items);
    this.characters.fill(characters);
    this.snapshot = { ...this.snapshot, items, characters, isWhole };
  }

  apply({ items, characters, settings, device }: Delta): void {
    this.items.apply(items);
    this.characters.apply(characters);
    Object.assign(this.device, device);
    this.snapshot = { ...this.snapshot, items: this.items.list, characters: this.characters.list };
    if (Object.keys(settings).length > 0) this.snapshot.settings = { ...this.snapshot.settings, ...settings };
  }
}
