import { reminderNote } from '@/domain/reminder-text';
import type { Instalment } from '@/domain/types';
import { useJournal } from '@/state/services';
import { useSettings } from '@/state/snapshot';

/** Gives the sentence under a payment that says whether and when it will remind. */
export function useReminderNote(): (instalment: Instalment) => string | null {
  const settings = useSettings();
  const journal = useJournal();
  return (instalment) => reminderNote(instalment, settings, journal.now());
}
