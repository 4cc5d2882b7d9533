import { t } from '@lingui/core/macro';
import { Refusal } from '@/domain/refusal';
import { itemSchema } from '@/domain/schemas';
import type { Id, Instant, Item } from '@/domain/types';
import { byId } from './change';
import type { Journal } from './journal';
import type { Undo } from './undo';

/** A record as it is saved now. `earlier` is its stored value, if it has one. */
export function stamped<Value extends { createdAt: Instant; updatedAt: Instant }>(
  record: Value,
  earlier: Value | undefined,
  now: Date,
): Value {
  const updatedAt = now.toISOString();
  return { ...record, createdAt: earlier?.createdAt ?? updatedAt, updatedAt };
}

/** Adds the item, or replaces the one with its id. */
export function saveItem(journal: Journal, item: Item): Promise<Undo> {
  return journal.write((snapshot) => ({
    items: byId([itemSchema.validateSync(stamped(item, snapshot.item(item.id), journal.now()))]),
  }));
}

/** Edits the latest value of many items. The edit must keep them valid. */
export function editItems(journal: Journal, ids: readonly Id[], edit: (item: Item) => Item): Promise<Undo> {
  return journal.write((snapshot) => {
    const now = journal.now();
    const items = ids.map((id) => {
      const item = snapshot.item(id);
      if (!item) throw new Refusal(t`This item is no longer in the journal.`);
      return stamped(edit(item), item, now);
    });
    return { items: byId(items) };
  });
}

export function editItem(journal: Journal, id: Id, edit: (item: Item) => Item): Promise<Undo> {
  return editItems(journal, [id], (item) => itemSchema.validateSync(edit(item)));
}

export function deleteItems(journal: Journal, ids: readonly Id[]): Promise<Undo> {
  const deletedAt = journal.now().toISOString();
  return editItems(journal, ids, (item) => ({ ...item, deletedAt }));
}

export function undeleteItems(journal: Journal, ids: readonly Id[]): Promise<Undo> {
  return editItems(journal, ids, (item) => ({ ...item, deletedAt: null }));
}
