// Backups are told apart by their device's count of changes, never by a date.
import type { Id } from '@/domain/types';
import { CHANGE_COUNT, DEVICE_ID, deviceValue, TAKEN_IN, type DeviceValue } from '@/journal/device-state';
import type { Snapshot } from '@/journal/snapshot';
import { changesSinceBackup } from '../backup-state';
import type { BackupRecord } from '../format/record';

/** Names one backup of each of some devices. */
type Counts = Record<Id, number>;

export const countOf = ({ deviceId, changeCount }: BackupRecord): Counts => ({ [deviceId]: changeCount });

/** At `changeCount`, this device held nothing beyond its own last backup and those of `others`. */
const HELD_BY: DeviceValue<{ changeCount: number; others: Counts } | null> = deviceValue('heldBy', null);

function latestOfOthers({ device }: Snapshot, listed: readonly BackupRecord[]): Map<Id, BackupRecord> {
  const others = listed.filter(({ deviceId }) => deviceId !== device(DEVICE_ID));
  return new Map(
    others.sort((a, b) => a.changeCount - b.changeCount).map((record) => [record.deviceId, record]),
  );
}

/** The latest backup of each other device, unless it has been merged here. */
export function newsOf(snapshot: Snapshot, listed: readonly BackupRecord[]): BackupRecord[] {
  return [...latestOfOthers(snapshot, listed).values()].filter(
    ({ deviceId, changeCount }) => changeCount > (snapshot.device(TAKEN_IN)[deviceId] ?? 0),
  );
}

function holdersOf(snapshot: Snapshot): Counts | null {
  if (changesSinceBackup(snapshot) <= 0) return {};
  const held = snapshot.device(HELD_BY);
  return held?.changeCount === snapshot.device(CHANGE_COUNT) ? held.others : null;
}

/** Whether the latest backups in the store hold all that is here, so that one more would tell nobody anything. */
export function storeHoldsAll(snapshot: Snapshot, listed: readonly BackupRecord[]): boolean {
  const latest = latestOfOthers(snapshot, listed);
  const holders = holdersOf(snapshot);
  return (
    holders !== null && Object.entries(holders).every(([id, count]) => latest.get(id)?.changeCount === count)
  );
}

interface Merged {
  changesAnything: boolean;
  makesRevision: boolean;
  backupHoldsAll: boolean;
}

/** The device's own values after it has merged a backup. */
export function notesOfMerge(
  snapshot: Snapshot,
  record: BackupRecord,
  merged: Merged,
): Record<string, unknown> {
  // Counted here, since a merge that only unites lineages is news to other devices too.
  const changeCount = snapshot.device(CHANGE_COUNT) + Number(merged.changesAnything);
  const takenIn = snapshot.device(TAKEN_IN);
  const isLatest = record.changeCount > (takenIn[record.deviceId] ?? 0);
  const earlier = merged.makesRevision ? null : holdersOf(snapshot);
  const others = merged.backupHoldsAll ? countOf(record) : earlier && { ...countOf(record), ...earlier };
  return {
    ...CHANGE_COUNT.set(changeCount),
    ...(isLatest && TAKEN_IN.set({ ...takenIn, ...countOf(record) })),
    ...HELD_BY.set(others && { changeCount, others }),
  };
}
