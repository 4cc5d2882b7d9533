import { t } from '@lingui/core/macro';
import { Platform } from 'react-native';
import { HAS_LEFT_DEVICE } from '@/backup/backup-state';
import type { Listing } from '@/backup/backups';
import { Cancelled } from '@/journal/progress';
import { attempt, describeFailure, isStorageFull } from '@/components/outcomes';
import { dayOf } from '@/domain/days';
import { Refusal } from '@/domain/refusal';
import type { Journal } from '@/journal/journal';
import { backupPlace } from '@/platform/backup-place';
import { handOver, saveFile } from '@/platform/files';
import { openOwnFolder } from '@/platform/files/folder';
import { saveElsewhere } from '@/platform/files/save-elsewhere';
import { logged } from '@/platform/log';
import { confirm } from '@/ui/confirm';
import { showToast } from '@/ui/toast';
import { describeWhere } from './describe';
import { backupsOf, updateListing } from './own-backups';
import { runTask } from './task';

const ZIP = 'application/zip';

const fileName = (journal: Journal, extension: string) => `doll-journal-${dayOf(journal.now())}.${extension}`;

function announce({ backups: [newest] }: Listing) {
  const where = describeWhere(Boolean(newest?.isInPlace));
  showToast({ message: t`Backup made. ${where}.` });
}

export function backUpNow(journal: Journal): Promise<void> {
  return runTask(t`Backing up…`, (watch) =>
    updateListing(journal, (backups) => backups.backUp(false, watch)).then(announce, (error: unknown) => {
      throw error instanceof Cancelled
        ? error
        : new Refusal(`${t`Backup failed, will retry`}. ${describeFailure(error)}`);
    }),
  );
}

/** Android's share sheet answers alike when it is cancelled, and the warning must then stay. */
const wasSaved = async () =>
  Platform.OS !== 'android' ||
  confirm({
    title: t`Did you save the file?`,
    message: t`A backup is safe only once it is off this device.`,
    action: t`It is saved`,
    refusal: t`I cancelled`,
  });

/** A browser needs no other place: it downloads from memory. */
const agreesToOtherPlace = async () =>
  Platform.OS === 'web' ||
  confirm({
    title: t`This device has no room for the file`,
    message: t`It can go straight to a memory card, a USB drive or a file server.`,
    action: t`Choose a folder`,
  });

export function saveBackupAsFile(journal: Journal): Promise<void> {
  return runTask(t`Making the backup file…`, async (watch) => {
    const backups = await backupsOf(journal);
    const name = fileName(journal, 'zip');
    const isFirst = !journal.snapshot.device(HAS_LEFT_DEVICE);
    let isSaved: boolean;
    try {
      await handOver(await backups.asFile(name, await openOwnFolder('outbox'), watch), ZIP);
      isSaved = isFirst && (await wasSaved());
    } catch (error) {
      if (!isStorageFull(error)) throw error;
      isSaved =
        (await agreesToOtherPlace()) &&
        (await saveElsewhere(name, ZIP, (append) => backups.stream(append, watch)));
    }
    // The file is out, so a full device that cannot note this has not failed.
    if (isFirst && isSaved)
      await journal.write({ device: HAS_LEFT_DEVICE.set(true) }).catch(logged('backup file'));
  });
}

export function exportJson(journal: Journal): Promise<void> {
  return runTask(t`Exporting…`, async () => {
    const content = await (await backupsOf(journal)).asJson();
    await saveFile({ name: fileName(journal, 'json'), type: 'application/json', content });
  });
}

export function chooseFolder(journal: Journal): Promise<boolean> {
  return attempt(
    backupPlace.choose!().then(async (isChosen) => {
      if (isChosen)
        await runTask(t`Backing up…`, (watch) =>
          updateListing(journal, (backups) => backups.backUpChanges(watch)),
        );
    }),
  );
}
