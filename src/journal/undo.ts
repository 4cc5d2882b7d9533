import { t } from '@lingui/core/macro';
import { Refusal } from '@/domain/refusal';
import type { Id } from '@/domain/types';
import type { Writes } from '@/storage/records';
import type { Change } from './change';
import type { Delta, Snapshot } from './snapshot';

export type Undo = () => Promise<void>;

function reversal<Value>(writes: Writes<Value>, current: (id: Id) => Value | undefined): () => Writes<Value> {
  const earlier = new Map([...writes.keys()].map((id) => [id, current(id) ?? null]));
  return () => {
    // Writing the earlier value over a later edit would lose that edit.
    if ([...writes].some(([id, written]) => (current(id) ?? null) !== written)) {
      throw new Refusal(t`This was changed again since, so it can no longer be undone.`);
    }
    return earlier;
  };
}

/** Called before a write is applied. Gives the plan that writes the earlier values back. */
export function planUndo(snapshot: Snapshot, delta: Delta): () => Change {
  const items = reversal(delta.items, snapshot.item);
  const characters = reversal(delta.characters, snapshot.character);
  return () => ({ items: items(), characters: characters() });
}
