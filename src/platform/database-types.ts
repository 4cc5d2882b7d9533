export const DATABASE = 'journal.db';
/** The journal as it was before an upgrade that has not yet opened whole. */
export const UPGRADE_COPY = 'before-upgrade.db';
/** The app's own folder for damaged databases. */
export const RECOVERY_FOLDER = 'recovery';

/** A browser lets one tab at a time have the database. */
export interface TabSharing {
  /** Another tab has it. Opening goes on when that one closes, or after `takeOver`. */
  onHeldElsewhere(takeOver: () => void): void;
  /** Another tab asks for it. The collector may yet choose to stay, so the journal must remain usable. */
  finishWriting(): Promise<unknown>;
}

/** What is on the disk, seen before SQLite touches it. */
export interface DatabaseFiles {
  /** An empty file is `missing`. */
  journal: 'present' | 'missing' | 'damaged';
  hasUpgradeCopy: boolean;
}
