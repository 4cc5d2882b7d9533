import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

/** A browser lets one tab at a time have the database. */
export interface TabSharing {
  /** Another tab has it. Opening goes on when that one closes, or after `takeOver`. */
  onHeldElsewhere(takeOver: () => void): void;
  /** Another tab asks for it. Finish writing. */
  letGo(): Promise<void>;
}

export const openJournalDatabase = (_sharing: TabSharing): Promise<SQLiteDatabase> =>
  openDatabaseAsync('journal.db');
