import pLimit from 'p-limit';
import { DAY_MS } from '@/domain/days';
import { reminderText, reminderTitle } from '@/domain/waiting/reminder-text';
import { MAX_SCHEDULED, planReminders, type Reminder } from '@/domain/waiting/reminders';
import type { Notice, Notifier } from '@/platform/notifier-types';
import { deviceValue, type DeviceValue } from './device-state';
import type { Journal } from './journal';

/** The system's question comes unasked only once. After that the Reminders screen leads the way. */
export const ASKED_TO_NOTIFY: DeviceValue<boolean> = deviceValue('askedToNotify', false);

/** `passed` are those of the last 24 hours that still hold, since Android may not have shown them yet. */
function planOf(journal: Journal): { notices: Notice[]; passed: Pick<Reminder, 'id' | 'at'>[] } {
  const { items, settings } = journal.snapshot;
  const now = journal.now();
  const plan = planReminders(items, settings, new Date(now.getTime() - DAY_MS));
  const notices = plan
    .filter(({ at }) => at > now)
    .slice(0, MAX_SCHEDULED)
    .map((reminder) => ({
      id: reminder.id,
      itemId: reminder.bill.id,
      at: reminder.at,
      title: reminderTitle(reminder),
      body: reminderText(reminder, settings),
    }));
  return { notices, passed: plan.filter(({ at }) => at <= now).map(({ id, at }) => ({ id, at })) };
}

/** Gives a function that makes what the device has scheduled match the journal. Calls take turns. */
export function reminderKeeper(journal: Journal, notifier: Notifier): () => Promise<void> {
  const queue = pLimit(1);
  let scheduled: string | undefined;

  async function update() {
    let permission = await notifier.permission();
    if (
      permission === 'askable' &&
      !journal.snapshot.device(ASKED_TO_NOTIFY) &&
      planOf(journal).notices.length > 0
    ) {
      await journal.write({ device: ASKED_TO_NOTIFY.set(true) });
      permission = await notifier.ask();
    }
    const { notices, passed } = permission === 'granted' ? planOf(journal) : { notices: [], passed: [] };
    const wanted = JSON.stringify([notices, passed]);
    if (wanted === scheduled) return;
    scheduled = undefined;
    await notifier.schedule(notices, passed);
    scheduled = wanted;
  }

  return () => queue(update);
}
