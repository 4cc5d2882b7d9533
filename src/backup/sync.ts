import { VERSION } from '@/domain/upgrades';
import { CHANGE_COUNT } from '@/journal/device-state';
import type { TaskControl } from '@/journal/progress';
import type { Backups } from './backups';
import { merge } from './merge/merge';
import { cleanPartOf, previewMerge } from './merge/preview';
import type { BackupParts } from './service';
import { backupStateOf, type ListedBackup, type Listing } from './state';
import { otherDevices } from './status';
import { loggedUnlessCancelled } from './tasks';

/** Applies what is clean, and leaves the rest to the collector. */
async function takeIn(
  parts: BackupParts,
  backups: Backups,
  listed: ListedBackup,
  control: TaskControl,
): Promise<void> {
  const { journal } = parts;
  const { id, deviceName, schemaVersion } = listed;
  const state = backupStateOf(journal);
  const changeCount = () => journal.snapshot.device(CHANGE_COUNT);
  const wait = (conflicts: number) =>
    state.setState(({ waiting }) => ({
      waiting: { ...waiting, [id]: { conflicts, atChangeCount: changeCount() } },
    }));
  const { review, waiting } = state.getState();
  if (review || waiting[id]?.atChangeCount === changeCount()) return;
  if (schemaVersion > VERSION) return wait(0);
  // After a launch, the database reads the lineages while the backup is opened.
  const [backup] = await Promise.all([backups.open(id), journal.withLock(() => journal.lineages())]);
  const preview = await previewMerge(journal, backup, control);
  try {
    const clean = cleanPartOf(preview);
    if (!clean) return wait(0);
    const conflicts = preview.conflicts.length;
    const undo = await merge(journal, clean, new Map(), conflicts > 0);
    if (undo) parts.onMerged(deviceName, undo);
    if (conflicts > 0) wait(conflicts);
  } finally {
    preview.photos.release();
  }
}

/** One round of sync. Her changes are written first, since a leaving app has only seconds. */
export async function sync(
  parts: BackupParts,
  backups: Backups,
  { backsUp, isQuick }: { backsUp: () => boolean; isQuick: boolean },
  control: TaskControl,
): Promise<Listing> {
  const origin = { deviceName: parts.deviceName, automatic: true, light: true };
  const backUp = async () => backsUp() && (await backups.isLightDue()) && backups.make(origin, control);
  // A device with no room for a backup still lists the others.
  await backUp().catch(loggedUnlessCancelled('making a light backup', control));
  const listing = await backups.tidy(control, isQuick);
  for (const { latest, isNew, isAutomatic } of otherDevices(parts.journal.snapshot, listing)) {
    // One that has not arrived whole is tried again in the next round.
    if (isNew && isAutomatic)
      await takeIn(parts, backups, latest, control).catch(
        loggedUnlessCancelled('taking in changes', control),
      );
  }
  return (await backUp()) ? backups.tidy(control, true) : listing;
}
