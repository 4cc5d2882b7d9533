import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { reminderKeeper } from '@/journal/reminder-keeper';
import { memoize } from '@/domain/memoize';
import type { Journal } from '@/journal/journal';
import { logError } from '@/platform/log';
import { notifier } from '@/platform/notifier';
import { useOnReturn } from '@/state/on-return';
import { leaveSample, useOwnJournal } from '@/state/services';
import { useSelected } from '@/state/snapshot';
import { useToday } from '@/state/today';
import { showToast } from '@/ui/toast';

const keeperOf = memoize((journal: Journal) => reminderKeeper(journal, notifier));

export function updateReminders(journal: Journal): void {
  keeperOf(journal)().catch((error: unknown) => {
    logError('scheduling reminders', error);
    showToast({
      message: t`Reminders could not be scheduled. The app tries again the next time you open it.`,
      failure: true,
    });
  });
}

function openOwnItem(itemId: string) {
  leaveSample();
  // After the screens of the sample have gone.
  setTimeout(() => router.push(`/item/${itemId}`));
}

/** Plans again at launch, after any change, on a new day, and on return, which may be in another time zone. */
export function ReminderUpkeep(): null {
  const journal = useOwnJournal();
  const items = useSelected(journal, (snapshot) => snapshot.items);
  const settings = useSelected(journal, (snapshot) => snapshot.settings);
  const today = useToday();
  useEffect(() => {
    // After the screen that made the change has been drawn.
    const timer = setTimeout(() => updateReminders(journal), 300);
    return () => clearTimeout(timer);
  }, [journal, items, settings, today]);
  useOnReturn(() => updateReminders(journal));
  useEffect(() => notifier.onTap(openOwnItem), []);
  return null;
}
