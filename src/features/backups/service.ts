import { t } from '@lingui/core/macro';
import { useStore } from 'zustand';
import { BackupService, type Occasion } from '@/backup/service';
import { backupStateOf, type BackupState } from '@/backup/state';
import { announceUndo, attempt } from '@/components/outcomes';
import { memoize } from '@/domain/memoize';
import type { Journal } from '@/journal/journal';
import type { Undo } from '@/journal/undo';
import { deviceName } from '@/platform/about';
import { backupPlace } from '@/platform/backup-place';
import { measureStorage, openOwnFolder } from '@/platform/files/folder';
import { logged } from '@/platform/log';
import { useOwnJournal } from '@/state/services';
import { showToast } from '@/ui/toast';

function onMerged(deviceName: string, undo: Undo | null) {
  if (undo) announceUndo(t`Changes from ${deviceName} merged`, undo);
  else showToast({ message: t`Nothing new from ${deviceName}` });
}

const freeBytes = async () => (await measureStorage()).free;

/** The service on this device's folders. */
export const backupsOf: (journal: Journal) => Promise<BackupService> = memoize(async (journal) => {
  const [ownFolder, outbox] = await Promise.all([openOwnFolder('backups'), openOwnFolder('outbox')]);
  // A file that was handed over before this launch has been saved by now.
  for (const name of await outbox.list()) await outbox.remove(name);
  return new BackupService({ journal, ownFolder, place: backupPlace, deviceName, freeBytes, onMerged });
});

/** For what the collector asked for: she is told if it fails. */
export const withBackups = (journal: Journal, work: (backups: BackupService) => unknown): Promise<boolean> =>
  attempt(backupsOf(journal).then(work));

export const keepUp = (journal: Journal, occasion: Occasion): Promise<void> =>
  backupsOf(journal).then((backups) => backups.keepUp(occasion), logged('starting the backups'));

export const useBackupState = <Part>(select: (state: BackupState) => Part): Part =>
  useStore(backupStateOf(useOwnJournal()), select);

export const useIsBusy = (): boolean => useBackupState(({ task }) => task !== null);
