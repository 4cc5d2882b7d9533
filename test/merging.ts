import type { MergePreview } from '@/backup/merge/preview';
import type { Choice, Difference } from '@/domain/merge/difference';
import type { Id } from '@/domain/types';
import { TAKEN_IN } from '@/journal/device-state';
import type { Journal } from '@/journal/journal';
import type { StoredFile } from '@/platform/files/types';
import { mergeUndos, plainFolder, serviceOf, type Device } from './backups';

type Choose = (difference: Difference) => Choice;

const neverAsked: Choose = ({ key }) => {
  throw new Error(`Asked about ${key}`);
};

export function shownMerge(journal: Journal): MergePreview | undefined {
  const { review } = serviceOf(journal).state.getState();
  return review?.kind === 'merge' ? review.preview : undefined;
}

/** Answers the merge sheet, if one is up. */
async function decide(journal: Journal, choose = neverAsked) {
  const preview = shownMerge(journal);
  const differences = preview?.conflicts.flatMap((conflict) => conflict.differences);
  if (differences) await serviceOf(journal).merge(new Map(differences.map((one) => [one.key, choose(one)])));
  return preview;
}

/** Picks a backup and merges it. Answers with what the sheet showed, if it had anything to show, and the undo. */
export async function mergeFrom(journal: Journal, source: Id | StoredFile, choose?: Choose) {
  await serviceOf(journal).reviewMerge(source);
  return { ...(await decide(journal, choose)), undo: mergeUndos.get(journal) };
}

/** "Save backup as file". */
export async function backupOf({ journal }: { journal: Journal }): Promise<StoredFile> {
  const folder = plainFolder();
  await serviceOf(journal).saveAsFile((write) => folder.create('backup.zip', write).then(() => true));
  return folder.open('backup.zip');
}

/** Taps "Sync now" until it asks no more. Answers from how many devices it read, and whether it wrote. */
export async function sync(device: Device, choose?: Choose) {
  const { journal } = device;
  const [taken, files] = [journal.snapshot.device(TAKEN_IN), await device.ownFolder.list()];
  do await device.backups().syncNow();
  while (await decide(journal, choose));
  return {
    read: Object.entries(journal.snapshot.device(TAKEN_IN)).filter(([id, count]) => taken[id] !== count)
      .length,
    wrote: (await device.ownFolder.list()).some((name) => name.endsWith('.zip') && !files.includes(name)),
  };
}
