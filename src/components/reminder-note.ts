import type { Instalment } from '@/domain/types';
import { reminderNote } from '@/domain/waiting/reminder-text';
import { ASKED_TO_NOTIFY } from '@/journal/reminder-keeper';
import { useJournal } from '@/state/services';
import { useSelected, useSnapshot } from '@/state/snapshot';
import { usePermission } from './notification-permission';

/** Gives the sentence under a payment that says whether and when it will remind. */
export function useReminderNote(): (instalment: Instalment) => string | null {
  const settings = useSnapshot().settings;
  const journal = useJournal();
  const [permission] = usePermission();
  const wasAsked = useSelected(journal, (snapshot) => snapshot.device(ASKED_TO_NOTIFY));
  // The first reminder brings the system's question.
  const canNotify = permission === 'granted' || (permission === 'askable' && !wasAsked);
  return (instalment) => reminderNote(instalment, settings, journal.now(), canNotify);
}
