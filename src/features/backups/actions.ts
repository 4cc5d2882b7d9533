import { t } from '@lingui/core/macro';
import { Platform } from 'react-native';
import { HAS_LEFT_DEVICE } from '@/backup/backup-state';
import type { Listing } from '@/backup/backups';
import { Cancelled } from '@/backup/progress';
import { attempt, describeFailure } from '@/components/outcomes';
import { dayOf } from '@/domain/days';
import { Refusal } from '@/domain/refusal';
import type { Journal } from '@/journal/journal';
import { backupPlace } from '@/platform/backup-place';
import { handOver, saveFile } from '@/platform/files';
import { openOwnFolder } from '@/platform/files/folder';
import { confirm } from '@/ui/confirm';
import { showToast } from '@/ui/toast';
import { describeWhere } from './describe';
import { backupsOf, updateListing } from './own-backups';
import { runTask } from './task';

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

export function saveBackupAsFile(journal: Journal): Promise<void> {
  return runTask(t`Making the backup file…`, async (watch) => {
    const backups = await backupsOf(journal);
    await handOver(
      await backups.asFile(fileName(journal, 'zip'), await openOwnFolder('outbox'), watch),
      'application/zip',
    );
    if (!journal.snapshot.device(HAS_LEFT_DEVICE) && (await wasSaved()))
      await journal.write({ device: HAS_LEFT_DEVICE.set(true) });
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
