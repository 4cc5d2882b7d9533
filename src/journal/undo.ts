import { t } from '@lingui/core/macro';
import { dequal } from 'dequal';
import { kindNamed } from '@/domain/collection';
import type { StoredRecord } from '@/domain/kinds';
import { mergeFromBase } from '@/domain/merge/three-way';
import { Refusal } from '@/domain/refusal';
import { schemaFor } from '@/domain/schema/schemas';
import { writesOf, type Change } from './change';
import type { Edit, Snapshot } from './snapshot';

export type Undo = () => Promise<void>;

/** The record as it is now, less one earlier edit. Where a later edit is in the way, that one stays. */
export function withoutEdit(
  snapshot: Snapshot,
  { kind, id, before, after }: Edit,
): { record: StoredRecord | null; isComplete: boolean } {
  const latest = snapshot.find(kind, id) ?? null;
  if (dequal(latest, after)) return { record: before, isComplete: true };
  let isComplete = true;
  const record = mergeFromBase(kindNamed(kind), after, { here: latest, there: before }, () => {
    isComplete = false;
    return 'here';
  });
  const isValid = !record || schemaFor(kindNamed(kind)).isValidSync(record);
  return isValid ? { record, isComplete } : { record: latest, isComplete: false };
}

export function planUndo(snapshot: Snapshot, edits: readonly Edit[]): Change {
  return writesOf(
    edits.map((edit) => {
      const { record, isComplete } = withoutEdit(snapshot, edit);
      if (!isComplete) throw new Refusal(t`This was changed again since, so it can no longer be undone.`);
      return { ...edit, after: record };
    }),
  );
}
