import { t } from '@lingui/core/macro';
import type { Backup } from '@/backup/format/open-backup';
import type { Choices } from '@/backup/merge/conflict';
import { merge, Outdated } from '@/backup/merge/merge';
import { hasAnythingToShow, previewMerge, type MergePreview } from '@/backup/merge/preview';
import type { Watch } from '@/journal/progress';
import { announceUndo, attempt } from '@/components/outcomes';
import type { Journal } from '@/journal/journal';
import { measureStorage } from '@/platform/files/folder';
import { showToast } from '@/ui/toast';
import { useMergeSheet } from './merge-host';
import { MergeSheet } from './merge-sheet';

export type Ending = 'merged' | 'nothingNew' | 'stopped';

export async function prepareMerge(
  journal: Journal,
  backup: Backup,
  watch: Watch = {},
): Promise<MergePreview> {
  return previewMerge(journal, backup, { ...watch, freeBytes: (await measureStorage()).free });
}

/** Null if the collector cancels. The sheet stays up, with its choices, until it is taken down. */
function ask(journal: Journal, preview: MergePreview): Promise<Choices | null> {
  return new Promise((answer) =>
    useMergeSheet.setState(<MergeSheet journal={journal} preview={preview} onAnswer={answer} />, true),
  );
}

/** Shows the preview until the merge is written or given up. A failure loses no choice. */
export async function reviewMerge(journal: Journal, first: MergePreview): Promise<Ending> {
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
        preview = await prepareMerge(journal, preview.backup);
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
