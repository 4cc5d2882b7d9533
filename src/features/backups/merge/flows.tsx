import { t } from '@lingui/core/macro';
import type { Backup } from '@/backup/format/open-backup';
import type { Choices } from '@/backup/merge/conflict';
import { merge, Outdated } from '@/backup/merge/merge';
import { newsOf, storeHoldsAll } from '@/backup/merge/news';
import { hasAnythingToShow, previewMerge, type MergePreview } from '@/backup/merge/preview';
import type { Watch } from '@/backup/progress';
import { announceUndo, attempt } from '@/components/outcomes';
import { Refusal } from '@/domain/refusal';
import type { Id } from '@/domain/types';
import type { Journal } from '@/journal/journal';
import { measureStorage } from '@/platform/files/folder';
import { showToast } from '@/ui/toast';
import { backupsOf, updateListing } from '../own-backups';
import { runTask } from '../task';
import { useMergeSheet } from './merge-host';
import { MergeSheet } from './merge-sheet';

type Ending = 'merged' | 'nothingNew' | 'stopped';

async function prepare(journal: Journal, backup: Backup, watch: Watch = {}): Promise<MergePreview> {
  return previewMerge(journal, backup, { ...watch, freeBytes: (await measureStorage()).free });
}

/** Null if the collector cancels. The sheet stays up, with its choices, until it is taken down. */
function ask(journal: Journal, preview: MergePreview): Promise<Choices | null> {
  return new Promise((answer) =>
    useMergeSheet.setState(<MergeSheet journal={journal} preview={preview} onAnswer={answer} />, true),
  );
}

/** Shows the preview until the merge is written or given up. A failure loses no choice. */
async function review(journal: Journal, first: MergePreview): Promise<Ending> {
  const { deviceName } = first.backup.record;
  let preview = first;

  async function write(choices: Choices) {
    try {
      const undo = await merge(journal, preview, choices);
      if (undo) announceUndo(t`Changes from ${deviceName} merged`, undo);
      else showToast({ message: t`Nothing new from ${deviceName}` });
    } catch (error) {
      if (error instanceof Outdated) {
        const outdated = preview;
        preview = await prepare(journal, preview.backup);
        outdated.photos.release();
      }
      throw error;
    }
  }

  try {
    if (!hasAnythingToShow(preview)) return (await attempt(write(new Map()))) ? 'nothingNew' : 'stopped';
    for (;;) {
      const choices = await ask(journal, preview);
      if (!choices) return 'stopped';
      if (await attempt(write(choices))) return 'merged';
    }
  } finally {
    useMergeSheet.setState(null, true);
    preview.photos.release();
  }
}

export async function bringIn(journal: Journal, open: (watch: Watch) => Promise<Backup>): Promise<Ending> {
  let preview: MergePreview | undefined;
  await runTask(t`Looking for changes…`, async (watch) => {
    preview = await prepare(journal, await open(watch), watch);
  });
  return preview ? review(journal, preview) : 'stopped';
}

export const bringInListed = (journal: Journal, id: Id): Promise<Ending> =>
  bringIn(journal, async ({ signal }) => (await backupsOf(journal)).open(id, signal));

async function listStore(journal: Journal, work?: Parameters<typeof updateListing>[1]) {
  const { place, backups } = await updateListing(journal, work);
  if (place === 'none') throw new Refusal(t`Choose a backup folder that your devices share first.`);
  if (place === 'unavailable') throw new Refusal(t`The shared backups cannot be reached just now.`);
  return backups;
}

/** Brings in what is new, then backs up if this device holds anything that the store does not. */
export async function syncNow(journal: Journal): Promise<void> {
  const listed = await listStore(journal);
  const endings: Ending[] = [];
  for (const { id } of newsOf(journal.snapshot, listed)) endings.push(await bringInListed(journal, id));
  // A merge's own message offers Undo, and a failure's names its cause, so neither is covered up.
  const isQuiet = endings.every((ending) => ending === 'nothingNew');
  if (storeHoldsAll(journal.snapshot, listed)) {
    if (isQuiet) showToast({ message: t`Everything is in sync` });
    return;
  }
  await runTask(t`Backing up…`, async (watch) => {
    await listStore(journal, (backups) => backups.backUpChanges(watch));
    if (isQuiet) showToast({ message: t`Your changes are ready for your other devices` });
  });
}
