import { openDatabaseAsync } from 'expo-sqlite';
import type * as Database from './database';

const NAME = 'journal.db';
// After a reload the page before this one can hold the lock a moment longer.
const PATIENCE_MS = 400;

export const openJournalDatabase: typeof Database.openJournalDatabase = async ({
  onHeldElsewhere,
  letGo,
}) => {
  const tabs = new BroadcastChannel(NAME);
  // Only leaving the page frees the database's files. Each other tab then queues behind the one that asked.
  tabs.onmessage = () => void letGo().finally(() => location.reload());
  const waiting = setTimeout(async () => {
    // A busy page may run this before it hears that the lock is its own.
    const { pending = [] } = await navigator.locks.query();
    if (pending.some(({ name }) => name === NAME)) onHeldElsewhere(() => tabs.postMessage('take over'));
  }, PATIENCE_MS);
  await new Promise<void>(
    (granted) => void navigator.locks.request(NAME, () => new Promise(() => granted())),
  ).finally(() => clearTimeout(waiting));
  return openDatabaseAsync(NAME);
};
