import { dayOf, daysAfter, momentOf } from './days';
import { onePerName } from './memoize';
import { canRemind } from './records';
import type { Settings } from './settings';
import { shelfOf } from './shelves';
import type { Cents, Day, Id, Item } from './types';

export type ReminderKind = keyof Settings['reminderFlags'];

export interface Reminder {
  /** The same for as long as the payment or order exists, so scheduling it again replaces it. */
  id: string;
  itemId: Id;
  name: string;
  kind: ReminderKind;
  amount: Cents | null;
  dueDate: Day;
  at: Date;
}

type Timing = Pick<Settings, 'reminderFlags' | 'leadDays' | 'remindTime'>;

/** iOS keeps only 64, and drops the rest without a word. */
export const MOST_SCHEDULED = 50;

export const reminderTime = (dueDate: Day, { leadDays, remindTime }: Timing): Date =>
  momentOf(daysAfter(dueDate, -leadDays), remindTime);

/** Every reminder that is still to come, the soonest first. */
export function planReminders(items: readonly Item[], timing: Timing, now: Date): Reminder[] {
  const today = dayOf(now);
  const timeFor = onePerName((dueDate) => reminderTime(dueDate, timing));
  const plan: Reminder[] = [];
  function add(item: Item, part: string, kind: ReminderKind, amount: Cents | null, dueDate: Day | null) {
    if (!dueDate || dueDate < today || !timing.reminderFlags[kind]) return;
    const at = timeFor(dueDate);
    if (at > now)
      plan.push({ id: `${item.id}.${part}`, itemId: item.id, name: item.name, kind, amount, dueDate, at });
  }
  for (const item of items) {
    const { purchase } = item;
    if (!purchase || shelfOf(item) !== 'collection') continue;
    for (const { id, kind, amount, dueDate, paidAt, remind } of purchase.instalments) {
      if (paidAt === null && remind && canRemind(kind)) add(item, id, kind, amount, dueDate);
    }
    if (purchase.deliveredAt === null)
      add(item, 'delivery', 'delivery', purchase.totalPrice, purchase.expectedDelivery);
  }
  return plan.sort((a, b) => a.at.getTime() - b.at.getTime());
}
