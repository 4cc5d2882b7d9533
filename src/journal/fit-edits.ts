import { t } from '@lingui/core/macro';
import { withMark, type Fit } from '@/domain/fit/fit';
import { Refusal } from '@/domain/refusal';
import { byId } from './change';
import { stamped } from './edits';
import type { Journal } from './journal';
import type { Undo } from './undo';

/** Records the owner's verdict on a pair. Null leaves it to the sizes again. */
export function markFit(journal: Journal, pair: Fit, fits: boolean | null): Promise<Undo> {
  return journal.write((snapshot) => {
    const [doll, part] = [snapshot.item(pair.doll.id), snapshot.item(pair.part.id)];
    if (!doll || !part) throw new Refusal(t`This item is no longer in the journal.`);
    return { items: byId(withMark(doll, part, fits).map((item) => stamped(item, item, journal.now()))) };
  });
}
