import { t } from '@lingui/core/macro';
import { offerUndo } from '@/components/outcomes';
import { dayOf } from '@/domain/days';
import { itemsIn, wornBy } from '@/domain/diary/looks';
import { canBeWorn } from '@/domain/diary/wardrobe';
import { newEntry } from '@/domain/records';
import type { Entry } from '@/domain/types';
import { saveRecord } from '@/journal/edits';
import type { Journal } from '@/journal/journal';

/** Puts on what she still has of a look, as a new look today. Null where that would change nothing. */
export function wearingAgain(journal: Journal, look: Entry): (() => Promise<unknown>) | null {
  const { snapshot } = journal;
  const character = look.kind === 'look' && snapshot.character(look.ocIds[0] ?? '');
  if (!character) return null;
  const { id, name } = character;
  const items = itemsIn(look, snapshot).filter(canBeWorn);
  const worn = wornBy(id, snapshot);
  if (items.length === 0 || (items.length === worn.length && items.every((item) => worn.includes(item))))
    return null;
  const done =
    items.length < look.itemIds.length
      ? t`${name} wears what is left of this look`
      : t`${name} wears this look again`;
  return () => {
    const entry = newEntry({
      kind: 'look',
      day: dayOf(journal.now()),
      ocIds: [id],
      itemIds: items.map((item) => item.id),
    });
    return offerUndo(done, saveRecord(journal, 'entries', entry));
  };
}
