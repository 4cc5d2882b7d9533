// What was typed and chosen for an artist stays on this device for a while, so that it can be sent again.
import { instantAfter } from '@/domain/days';
import type { Id } from '@/domain/types';
import { readStashed } from '@/storage/stash';
import type { Journal } from './journal';

export interface Brief {
  wishes: string;
  photoIds: Id[];
  /** Reference photos that no record holds. */
  addedIds: Id[];
}

/** Long enough for an artist's queue. */
const KEPT_DAYS = 365;

const keyOf = (itemId: Id) => `brief ${itemId}`;

export const readBrief = async (journal: Journal, itemId: Id): Promise<Brief | undefined> =>
  (await journal.withLock(() => readStashed<Brief>(journal.database, keyOf(itemId))))?.value;

export async function keepBrief(journal: Journal, itemId: Id, brief: Brief): Promise<void> {
  const expiresAt = instantAfter(journal.now(), KEPT_DAYS);
  const value = { ...brief, addedIds: brief.addedIds.filter((id) => brief.photoIds.includes(id)) };
  await journal.write({ stash: { [keyOf(itemId)]: { value, photoIds: value.addedIds, expiresAt } } });
}
