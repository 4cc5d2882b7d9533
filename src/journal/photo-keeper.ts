import { photoIdsOf } from '@/domain/records';
import type { Character, Id, Item } from '@/domain/types';
import type { Delta, Snapshot } from './snapshot';

const photosOf = (records: Iterable<Item | Character | null | undefined>): Id[] =>
  [...records].flatMap((record) => (record ? photoIdsOf(record) : []));

/** Knows the users of a photo that are not on disk: open forms, pending undos and running backups. */
export class PhotoKeeper {
  /** Photos that no saved record shows, but that a form or an undo may bring in before the app closes. */
  private readonly loose = new Set<Id>();
  private readonly holds = new Set<{ ids: readonly Id[] }>();

  /** Keeps a new photo until a record that shows it is saved. */
  keepUntilSaved(id: Id): void {
    this.loose.add(id);
  }

  /** Keeps photos until the returned function is called. */
  hold(ids: readonly Id[]): () => void {
    const hold = { ids };
    this.holds.add(hold);
    return () => void this.holds.delete(hold);
  }

  /** Called before a write is applied. */
  track(snapshot: Snapshot, { items, characters }: Delta): void {
    const undoable = [...items].filter(([id, item]) => item || !snapshot.item(id)?.deletedAt);
    const earlier = [
      ...undoable.map(([id]) => snapshot.item(id)),
      ...[...characters.keys()].map(snapshot.character),
    ];
    for (const id of photosOf(earlier)) this.loose.add(id);
    for (const id of photosOf([...items.values(), ...characters.values()])) this.loose.delete(id);
  }

  inUse(snapshot: Snapshot): Set<Id> {
    const held = [...this.holds].flatMap((hold) => hold.ids);
    return new Set([...photosOf(snapshot.items), ...photosOf(snapshot.characters), ...this.loose, ...held]);
  }
}
