import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { CHANGE_COUNT } from '@/journal/device-state';
import { askToKeepStorage } from '@/platform/files/folder';
import { useOwnJournal } from '@/state/services';
import { useSelected } from '@/state/snapshot';
import { MergeSheet } from './merge/merge-sheet';
import { RestoreSheet } from './restore-sheet';
import { keepUp, useBackupState } from './service';
import { TaskBar } from './task-bar';

// After the first screen and its photos.
const AFTER_LAUNCH_MS = 1500;
// Long enough for a few edits in a row to make one backup.
const AFTER_CHANGE_MS = 5000;

/** Backs up and syncs after changes and on leaving, and also at launch and on return: iOS allows a leaving app only seconds. */
export function BackupUpkeep(): ReactElement {
  const journal = useOwnJournal();
  const isUsed = useSelected(journal, ({ device }) => device(CHANGE_COUNT) > 0);
  const review = useBackupState((state) => state.review);

  useEffect(() => {
    const launch = setTimeout(keepUp, AFTER_LAUNCH_MS, journal, 'visit');
    const visits = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'background') void keepUp(journal, 'visit');
    });
    let seen = journal.snapshot.device(CHANGE_COUNT);
    let change: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = journal.subscribe(() => {
      if (seen === journal.snapshot.device(CHANGE_COUNT)) return;
      seen = journal.snapshot.device(CHANGE_COUNT);
      clearTimeout(change);
      change = setTimeout(keepUp, AFTER_CHANGE_MS, journal, 'change');
    });
    return () => {
      [launch, change].forEach(clearTimeout);
      visits.remove();
      unsubscribe();
    };
  }, [journal]);

  useEffect(() => {
    if (isUsed) void askToKeepStorage();
  }, [isUsed]);

  return (
    <>
      <TaskBar />
      {review?.kind === 'restore' && <RestoreSheet {...review} />}
      {review?.kind === 'merge' && <MergeSheet {...review} />}
    </>
  );
}
