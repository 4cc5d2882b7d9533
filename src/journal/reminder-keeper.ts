import pLimit from 'p-limit';
import { REMINDER_KIND_LABELS, reminderText } from '@/domain/reminder-text';
import { MOST_SCHEDULED, planReminders } from '@/domain/reminders';
import type { Notice, Notifier } from '@/platform/notifier-types';
import { deviceValue, type DeviceValue } from './device-state';
import type { Journal } from './journal';

/** The system's question comes unasked only once. After that the Reminders screen leads the way. */
export const ASKED_TO_NOTIFY: DeviceValue<boolean> = deviceValue('askedToNotify', false);

function noticesOf(journal: Journal): Notice[] {
  const { items, settings } = journal.snapshot;
  return planReminders(items, settings, journal.now())
    .slice(0, MOST_SCHEDULED)
    .map((reminder) => ({
      id: reminder.id,
      itemId: reminder.itemId,
      at: reminder.at,
      title: REMINDER_KIND_LABELS[reminder.kind](),
      body: reminderText(reminder, settings),
    }));
}

/** Gives a function that makes what the device has scheduled match the journal. Calls take turns. */
export function reminderKeeper(journal: Journal, notifier: Notifier): () => Promise<void> {
  const inTurn = pLimit(1);
  let scheduled: string | undefined;

  async function update() {
    let permission = await notifier.permission();
    if (
      permission === 'askable' &&
      !journal.snapshot.device(ASKED_TO_NOTIFY) &&
      noticesOf(journal).length > 0
    ) {
      await journal.write({ device: ASKED_TO_NOTIFY.set(true) });
      permission = await notifier.ask();
    }
    const notices = permission === 'granted' ? noticesOf(journal) : [];
    const wanted = JSON.stringify(notices);
    if (wanted === scheduled) return;
    scheduled = undefined;
    await notifier.schedule(notices);
    scheduled = wanted;
  }

  return () => inTurn(update);
}
