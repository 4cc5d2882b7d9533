import type { Backup } from '@/backup/format/open-backup';
import type { Choice, Difference } from '@/domain/merge/difference';
import { merge } from '@/backup/merge/merge';
import { newsOf, storeHoldsAll } from '@/backup/merge/news';
import { previewMerge } from '@/backup/merge/preview';
import type { Journal } from '@/journal/journal';
import type { openBackedUpDevice } from './backups';

export type Device = Awaited<ReturnType<typeof openBackedUpDevice>>;
type Choose = (difference: Difference) => Choice;

const neverAsked: Choose = ({ key }) => {
  throw new Error(`Asked about ${key}`);
};

/** The steps that the merge sheet takes. */
export async function mergeFrom(journal: Journal, backup: Backup, choose = neverAsked) {
  const preview = await previewMerge(journal, backup);
  const differences = preview.conflicts.flatMap((conflict) => conflict.differences);
  try {
    const choices = new Map(differences.map((difference) => [difference.key, choose(difference)]));
    return { ...preview, undo: await merge(journal, preview, choices) };
  } finally {
    preview.photos.release();
  }
}

/** Makes a backup and opens it. */
export async function backupOf(device: Device) {
  const backups = device.backups();
  const earlier = new Set((await backups.refresh()).backups.map(({ id }) => id));
  return backups.open((await backups.backUp(false)).backups.find(({ id }) => !earlier.has(id))!.id);
}

/** The steps of "Sync now". Answers how many backups it read and wrote. */
export async function sync(device: Device, choose?: Choose) {
  const { journal } = device;
  const backups = device.backups();
  const listed = (await backups.refresh()).backups;
  const news = newsOf(journal.snapshot, listed);
  for (const { id } of news) await mergeFrom(journal, await backups.open(id), choose);
  const after = storeHoldsAll(journal.snapshot, listed) ? listed : (await backups.backUpChanges()).backups;
  return { read: news.length, wrote: after.filter(({ id }) => !listed.some((old) => old.id === id)).length };
}
