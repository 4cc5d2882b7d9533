import { allPhotoIds, photoIdsIn } from '@/domain/collection';
import type { Id } from '@/domain/types';
import type { Edit, Snapshot } from './snapshot';

export const photosOn = (edits: readonly Edit[], side: 'before' | 'after'): Id[] =>
  photoIdsIn(edits.flatMap(({ kind, [side]: record }) => (record ? { kind, record } : [])));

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

  /** Keeps the photos that an undo of these edits would bring back. */
  track(edits: readonly Edit[]): void {
    for (const id of photosOn(edits, 'before')) this.loose.add(id);
    if (this.loose.size > 0) for (const id of photosOn(edits, 'after')) this.loose.delete(id);
  }

  inUse(snapshot: Snapshot): Set<Id> {
    const held = [...this.holds].flatMap((hold) => hold.ids);
    return new Set([...allPhotoIds(snapshot), ...this.loose, ...held]);
  }
}
