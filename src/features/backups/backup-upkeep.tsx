import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { isBackupDue } from '@/backup/backup-state';
import { CHANGE_COUNT } from '@/journal/device-state';
import type { Journal } from '@/journal/journal';
import { askToKeepStorage } from '@/platform/files/folder';
import { useOwnJournal } from '@/state/services';
import { useSelected } from '@/state/snapshot';
import { MergeHost } from './merge/merge-host';
import { updateListing } from './own-backups';
import { RestoreSheet } from './restore-sheet';
import { TaskBar } from './task';

// After the first screen and its photos.
const SETTLE_MS = 1500;

function catchUp(journal: Journal) {
  // A failure is recorded, shown on the Gallery, and tried again.
  updateListing(journal, (backups) =>
    isBackupDue(journal.snapshot, journal.now()) ? backups.backUpChanges() : backups.refresh(),
  ).catch(() => {});
}

/** Backs up on leaving the app, and also at launch and on return, since iOS allows a leaving app only seconds. */
export function BackupUpkeep(): ReactElement {
  const journal = useOwnJournal();
  const isUsed = useSelected(journal, ({ device }) => device(CHANGE_COUNT) > 0);

  useEffect(() => {
    const timer = setTimeout(catchUp, SETTLE_MS, journal);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || (state === 'background' && isBackupDue(journal.snapshot, journal.now())))
        catchUp(journal);
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [journal]);

  useEffect(() => {
    if (isUsed) void askToKeepStorage();
  }, [isUsed]);

  return (
    <>
      <TaskBar />
      <RestoreSheet />
      <MergeHost />
    </>
  );
}
