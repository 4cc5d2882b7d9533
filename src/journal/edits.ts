import { t } from '@lingui/core/macro';
import { KINDS, type KindName, type RecordKind, type Records, type StoredRecord } from '@/domain/kinds';
import { memoize } from '@/domain/memoize';
import { applyChanges } from '@/domain/merge/three-way';
import { Refusal } from '@/domain/refusal';
import { withinLimits } from '@/domain/schema/limits';
import { itemSchema, schemaFor } from '@/domain/schema/schemas';
import type { Id, Item } from '@/domain/types';
import { byId, removing } from './change';
import type { Journal } from './journal';
import type { Snapshot } from './snapshot';
import type { Undo } from './undo';

// A form may hold more than the record, such as a purchase's preset.
const ONLY_FIELDS = { stripUnknown: true };

// An import stamps thousands of records with one time.
const instantOf = memoize((time: Date) => time.toISOString());

/** A record as it is saved now. `earlier` is its stored value, if it has one. */
export function stamped<Value extends StoredRecord>(
  record: Value,
  earlier: Value | undefined,
  now: Date,
): Value {
  const updatedAt = instantOf(now);
  return { ...record, createdAt: earlier?.createdAt ?? updatedAt, updatedAt };
}

/** The valid record that a save writes. Given the `base` that a form began with, only what changed since counts. */
export function toSave<Name extends KindName>(
  snapshot: Snapshot,
  now: Date,
  name: Name,
  edited: Records[Name],
  base?: Records[Name],
): Records[Name] {
  const kind: RecordKind<Records[Name]> = KINDS[name];
  const latest = snapshot.find(name, edited.id);
  const merged = base && latest ? applyChanges(kind, base, edited, latest) : edited;
  return schemaFor(kind).validateSync(stamped(withinLimits(kind, merged, latest), latest, now), ONLY_FIELDS);
}

export function saveRecord<Name extends KindName>(
  journal: Journal,
  kind: Name,
  edited: Records[Name],
  base?: Records[Name],
): Promise<Undo> {
  return journal.write((snapshot) => ({
    [kind]: byId([toSave(snapshot, journal.now(), kind, edited, base)]),
  }));
}

/** Edits the latest value of many records. The edit must keep them valid. */
export function editRecords<Name extends KindName>(
  journal: Journal,
  kind: Name,
  ids: readonly Id[],
  edit: (record: Records[Name]) => Records[Name],
): Promise<Undo> {
  return journal.write((snapshot) => {
    const now = journal.now();
    const records = ids.map((id) => {
      const record = snapshot.find(kind, id);
      if (!record) throw new Refusal(t`This item is no longer in the journal.`);
      return stamped(withinLimits<Records[Name]>(KINDS[kind], edit(record), record), record, now);
    });
    return { [kind]: byId(records) };
  });
}

/** Into "Recently deleted" where the kind has a `deletedAt`, and else at once. */
export function deleteRecords(journal: Journal, kind: KindName, ids: readonly Id[]): Promise<Undo> {
  if (!KINDS[kind].fields.deletedAt) return journal.write({ [kind]: removing(ids) });
  const deletedAt = journal.now().toISOString();
  return editRecords(journal, kind, ids, (record) => ({ ...record, deletedAt }));
}

export const undeleteRecords = (journal: Journal, kind: KindName, ids: readonly Id[]): Promise<Undo> =>
  editRecords(journal, kind, ids, (record) => ({ ...record, deletedAt: null }));

export const saveItem = (journal: Journal, item: Item, base?: Item): Promise<Undo> =>
  saveRecord(journal, 'items', item, base);

export const editItems = (journal: Journal, ids: readonly Id[], edit: (item: Item) => Item): Promise<Undo> =>
  editRecords(journal, 'items', ids, edit);

export const editItem = (journal: Journal, id: Id, edit: (item: Item) => Item): Promise<Undo> =>
  editItems(journal, [id], (item) => itemSchema.validateSync(edit(item), ONLY_FIELDS));

export const deleteItems = (journal: Journal, ids: readonly Id[]): Promise<Undo> =>
  deleteRecords(journal, 'items', ids);

export const undeleteItems = (journal: Journal, ids: readonly Id[]): Promise<Undo> =>
  undeleteRecords(journal, 'items', ids);
