import { useEffect, useState } from 'react';
import { reminderNote } from '@/domain/reminder-text';
import type { Instalment } from '@/domain/types';
import { ASKED_TO_NOTIFY } from '@/journal/reminder-keeper';
import { logged } from '@/platform/log';
import { notifier } from '@/platform/notifier';
import type { Permission } from '@/platform/notifier-types';
import { useJournal } from '@/state/services';
import { useSelected, useSettings } from '@/state/snapshot';
import { useOnReturn } from '@/state/today';

/** Whether the system lets the app notify, and the way to look again. It is looked up on each return. */
export function usePermission(): [Permission, () => void] {
  const [permission, setPermission] = useState<Permission>('granted');
  const check = () => void notifier.permission().then(setPermission, logged('notification permission'));
  useEffect(check, []);
  useOnReturn(check);
  return [permission, check];
}

/** Gives the sentence under a payment that says whether and when it will remind. */
export function useReminderNote(): (instalment: Instalment) => string | null {
  const settings = useSettings();
  const journal = useJournal();
  const [permission] = usePermission();
  const wasAsked = useSelected(journal, (snapshot) => snapshot.device(ASKED_TO_NOTIFY));
  // The first reminder brings the system's question.
  const canNotify = permission === 'granted' || (permission === 'askable' && !wasAsked);
  return (instalment) => reminderNote(instalment, settings, journal.now(), canNotify);
}
