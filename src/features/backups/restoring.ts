import { t } from '@lingui/core/macro';
import { attempt } from '@/components/outcomes';
import { Refusal } from '@/domain/refusal';
import type { Id } from '@/domain/types';
import type { Journal } from '@/journal/journal';
import { backupPlace } from '@/platform/backup-place';
import { pickFile } from '@/platform/files';
import { backupsOf, withBackups } from './service';

export const previewListed = (journal: Journal, id: Id): Promise<boolean> =>
  withBackups(journal, (backups) => backups.reviewRestore(id));

export const previewFile = (journal: Journal): Promise<boolean> =>
  attempt(pickFile().then(async (file) => file && (await backupsOf(journal)).reviewRestore(file)));

/** Makes the folder this device's backup folder, and shows its latest backup. */
export const previewFolder = (journal: Journal): Promise<boolean> =>
  attempt(
    backupPlace.choose!().then(async (isChosen) => {
      const backups = await backupsOf(journal);
      const listing = isChosen && (await backups.enterPlace());
      if (!listing) return;
      const latest = listing.backups.find(({ isInPlace, isOwn }) => isInPlace && !isOwn);
      if (!latest) throw new Refusal(t`This folder holds no backup from another device.`);
      await backups.reviewRestore(latest.id);
    }),
  );
