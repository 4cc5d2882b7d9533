import { plural, t } from '@lingui/core/macro';
import { create } from 'zustand';
import type { Backup } from '@/backup/format/open-backup';
import type { Watch } from '@/journal/progress';
import type { Losses, Restorable } from '@/backup/restore';
import { announceUndo, attempt } from '@/components/outcomes';
import { photoIdsIn } from '@/domain/collection';
import type { Id } from '@/domain/types';
import { CHANGE_COUNT } from '@/journal/device-state';
import type { Journal } from '@/journal/journal';
import { pickFile } from '@/platform/files';
import { measureStorage } from '@/platform/files/folder';
import { confirm } from '@/ui/confirm';
import { backupsOf, loadEngine } from './own-backups';
import { runTask } from './task';

export interface RestorePreview {
  restorable: Restorable;
  losses: Losses;
  /** Of the journal that the losses were worked out for. */
  changeCount: number;
}

export const useRestorePreview = create<RestorePreview | null>(() => null);

export const closePreview = (): void => useRestorePreview.setState(null, true);

async function showPreview(journal: Journal, restorable: Restorable) {
  const changeCount = journal.snapshot.device(CHANGE_COUNT);
  const losses = await (await loadEngine()).lossesOf(journal, restorable);
  useRestorePreview.setState({ restorable, losses, changeCount }, true);
}

function preview(journal: Journal, open: (watch: Watch) => Promise<Backup>): Promise<void> {
  return runTask(t`Checking the backup…`, async (watch) =>
    showPreview(journal, await (await loadEngine()).checkBackup(await open(watch), watch)),
  );
}

export const previewListed = (journal: Journal, id: Id): Promise<void> =>
  preview(journal, async ({ signal }) => (await backupsOf(journal)).open(id, signal));

export const previewFile = (journal: Journal): Promise<boolean> =>
  attempt(
    pickFile().then((file) => file && preview(journal, async () => (await loadEngine()).openBackup(file))),
  );

const confirmWithout = (missing: number, hasPhotos: boolean) =>
  confirm({
    title: hasPhotos
      ? plural(missing, { one: '# photo is missing or damaged', other: '# photos are missing or damaged' })
      : plural(missing, { one: '# photo is not on this device', other: '# photos are not on this device' }),
    message: t`Everything else can be restored. A backup that has those photos can bring them back later.`,
    action: t`Restore the rest`,
  });

export function restorePreviewed(
  journal: Journal,
  { restorable, changeCount }: RestorePreview,
): Promise<void> {
  closePreview();
  return runTask(t`Restoring…`, async (watch) => {
    const { copyPhotos, restore } = await loadEngine();
    const { backup, records } = restorable;
    const { free } = await measureStorage();
    const photos = await copyPhotos(journal, backup, photoIdsIn(records), {
      ...watch,
      freeBytes: free,
    });
    try {
      if (photos.missing > 0 && !(await confirmWithout(photos.missing, backup.hasPhotos))) return;
      // An edit made while the photos were copied would be lost unseen, so the question is put again.
      if (journal.snapshot.device(CHANGE_COUNT) !== changeCount)
        return await showPreview(journal, restorable);
      if (!watch.signal.aborted)
        announceUndo(t`Backup restored`, await restore(journal, restorable, photos.rows));
    } finally {
      photos.release();
    }
  });
}
