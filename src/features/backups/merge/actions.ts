import { t } from '@lingui/core/macro';
import type { Backup } from '@/backup/format/open-backup';
import { newsOf, storeHoldsAll } from '@/backup/merge/news';
import type { Watch } from '@/journal/progress';
import { Refusal } from '@/domain/refusal';
import type { Id } from '@/domain/types';
import type { Journal } from '@/journal/journal';
import { showToast } from '@/ui/toast';
import { backupsOf, loadEngine, updateListing } from '../own-backups';
import { runTask } from '../task';
import type { Ending } from './review';

async function bringIn(journal: Journal, open: (watch: Watch) => Promise<Backup>): Promise<Ending> {
  // Begun once the task's bar has gone.
  let review = async (): Promise<Ending> => 'stopped';
  await runTask(t`Looking for changes…`, async (watch) => {
    const { prepareMerge, reviewMerge } = await loadEngine();
    const preview = await prepareMerge(journal, await open(watch), watch);
    review = () => reviewMerge(journal, preview);
  });
  return review();
}

export const mergeOpened = (journal: Journal, backup: Backup): Promise<Ending> =>
  bringIn(journal, async () => backup);

export const mergeListed = (journal: Journal, id: Id): Promise<Ending> =>
  bringIn(journal, async ({ signal }) => (await backupsOf(journal)).open(id, signal));

async function listStore(journal: Journal, work?: Parameters<typeof updateListing>[1]) {
  const { place, backups } = await updateListing(journal, work);
  if (place !== 'ready') throw new Refusal(t`The shared backups cannot be reached just now.`);
  return backups;
}

/** Brings in what is new, then backs up if this device holds anything that the store does not. */
export async function syncNow(journal: Journal): Promise<void> {
  const listed = await listStore(journal);
  const endings: Ending[] = [];
  for (const { id } of newsOf(journal.snapshot, listed)) endings.push(await mergeListed(journal, id));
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
