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

/** Records by id and as a list. The map is changed in place, since copying it would slow every save. */
class Records<Value extends { id: Id }> {
  readonly byId = new Map<Id, Value>();

  list: readonly Value[] = [];

  fill(records: readonly Value[]): void {
    for (const record of records) this.byId.set(record.id, record);
    this.list = records;
  }

  apply(writes: Writes<Value>): void {
    for (const [id, record] of writes) {
      if (record) this.byId.set(id, record);
      else this.byId.delete(id);
    }
    if (writes.size > 0) this.list = Array.from(this.byId.values());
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
      item: (id) => this.items.byId.get(id),
      character: (id) => this.characters.byId.get(id),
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
