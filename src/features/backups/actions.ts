import { t } from '@lingui/core/macro';
import { Platform } from 'react-native';
import { BACKUP_FAILED, otherDevices, type OtherDevice } from '@/backup/status';
import { attempt, describeFailure, isStorageFull } from '@/components/outcomes';
import { dayOf } from '@/domain/days';
import { Refusal } from '@/domain/refusal';
import { CHANGE_COUNT } from '@/journal/device-state';
import type { Journal } from '@/journal/journal';
import { backupPlace } from '@/platform/backup-place';
import { handOver, saveFile } from '@/platform/files';
import { openOwnFolder } from '@/platform/files/folder';
import { saveElsewhere } from '@/platform/files/save-elsewhere';
import type { Append } from '@/platform/files/types';
import { confirm } from '@/ui/confirm';
import { showToast } from '@/ui/toast';
import { describeLeftOut, describeWhere } from './describe';
import { backupsOf, withBackups } from './service';

const ZIP = 'application/zip';

const fileName = (journal: Journal, extension: string) => `doll-journal-${dayOf(journal.now())}.${extension}`;

const announce = (message: string, missingPhotos = 0) =>
  showToast(
    missingPhotos > 0
      ? { message: `${message}\n${describeLeftOut(missingPhotos)}`, failure: true }
      : { message },
  );

export const backUpNow = (journal: Journal): Promise<boolean> =>
  withBackups(journal, async (backups) => {
    const backup = await backups.backUpNow().catch((error: unknown) => {
      throw new Refusal(`${t`Backup failed, will retry`}. ${describeFailure(error)}`);
    });
    if (!backup) return;
    const where = describeWhere(backup.isInPlace);
    announce(t`Backup made. ${where}.`, backup.missingPhotos);
  });

export const tryAgain = (journal: Journal): Promise<boolean> =>
  journal.snapshot.device(BACKUP_FAILED)
    ? backUpNow(journal)
    : withBackups(journal, (backups) => backups.enterPlace());

export const chooseFolder = (journal: Journal): Promise<boolean> =>
  attempt(
    backupPlace.choose!().then(async (isChosen) => isChosen && (await backupsOf(journal)).enterPlace()),
  );

export const syncNow = (journal: Journal): Promise<boolean> =>
  withBackups(journal, async (backups) => {
    const before = journal.snapshot.device(CHANGE_COUNT);
    const listing = await backups.syncNow();
    // A merge's own message offers Undo, so it is not covered up.
    if (!listing || backups.state.getState().review || journal.snapshot.device(CHANGE_COUNT) !== before)
      return;
    const isInSync = otherDevices(journal.snapshot, listing).every((device) => device.isInSync);
    announce(isInSync ? t`Everything is in sync` : t`Your changes are ready for your other devices`);
  });

/** She sees a device's changes before they first come in. */
export const syncWith = (journal: Journal, { latest, isNew }: OtherDevice, isOn: boolean): Promise<boolean> =>
  withBackups(journal, async (backups) => {
    await backups.syncWith(latest.deviceId, isOn && isNew ? undefined : isOn);
    if (isOn && isNew) await backups.reviewMerge(latest.id, true);
  });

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

async function handOverArchive(name: string, write: (append: Append) => Promise<void>): Promise<boolean> {
  const outbox = await openOwnFolder('outbox');
  for (const earlier of await outbox.list()) await outbox.remove(earlier);
  try {
    await outbox.create(name, write);
    await handOver(await outbox.open(name), ZIP);
  } catch (error) {
    await outbox.remove(name);
    if (!isStorageFull(error)) throw error;
    return (await agreesToOtherPlace()) && saveElsewhere(name, ZIP, write);
  }
  return wasSaved();
}

export const saveBackupAsFile = (journal: Journal): Promise<boolean> =>
  withBackups(journal, async (backups) => {
    const name = fileName(journal, 'zip');
    const record = await backups.saveAsFile((write) => handOverArchive(name, write));
    if (record) announce(t`Backup saved as ${name}`, record.missingPhotos);
  });

export const exportJson = (journal: Journal): Promise<boolean> =>
  withBackups(journal, async (backups) => {
    const content = await backups.exportJson();
    if (content) await saveFile({ name: fileName(journal, 'json'), type: 'application/json', content });
  });
