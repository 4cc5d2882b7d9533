// A phone that is set up from another's system backup starts with that one's device id. So a device knows its
// backups by their own ids, prunes no others, and takes a new device id once it sees that another uses its own.
import type { Id, Instant } from '@/domain/types';
import { DEVICE_ID, deviceValue, type DeviceValue } from '@/journal/device-state';
import type { Journal } from '@/journal/journal';
import { newId } from '@/platform/new-id';
import type { BackupRecord } from '../format/record';

// A folder that is being synced may show a backup again for a while after it was removed.
const UNLISTED_IDS_KEPT = 100;

const OWN_BACKUPS: DeviceValue<Id[]> = deviceValue('ownBackups', []);

/** All that version 1 remembered of its backups. */
const LAST_OF_VERSION_1: DeviceValue<{ at: Instant; changeCount: number } | null> = deviceValue(
  'lastBackup',
  null,
);
const ID_IN_VERSION_1: DeviceValue<Id | null> = deviceValue('idInVersion1', null);

/** Its backups under its former id, so that no device takes those for a third one's. */
export const SUPERSEDED: DeviceValue<Id[] | undefined> = deviceValue<Id[] | undefined>(
  'supersededBackups',
  undefined,
);

export function isOwn({ snapshot: { device } }: Journal, record: BackupRecord): boolean {
  if (record.schemaVersion > 1) return device(OWN_BACKUPS).includes(record.id);
  const last = device(LAST_OF_VERSION_1);
  if (!last || record.deviceId !== (device(ID_IN_VERSION_1) ?? device(DEVICE_ID))) return false;
  return (
    record.changeCount < last.changeCount ||
    (record.changeCount === last.changeCount && record.createdAt <= last.at)
  );
}

export const isOwnId = ({ snapshot }: Journal, id: Id): boolean => snapshot.device(OWN_BACKUPS).includes(id);

/** Before the backup is listed, so that no interruption leaves one of its own that a device does not know. */
export const noteAsOwn = ({ snapshot }: Journal, id: Id): Record<string, unknown> =>
  OWN_BACKUPS.set([...snapshot.device(OWN_BACKUPS), id]);

/** `listed` is all that the device and its place hold. */
export async function checkIdentity(journal: Journal, listed: readonly BackupRecord[]): Promise<void> {
  const { device } = journal.snapshot;
  if (listed.some((record) => record.deviceId === device(DEVICE_ID) && !isOwn(journal, record))) {
    const earlier = listed.filter((record) => isOwn(journal, record)).map(({ id }) => id);
    const first = device(ID_IN_VERSION_1) ?? device(DEVICE_ID);
    await journal.write({
      device: { ...DEVICE_ID.set(newId()), ...ID_IN_VERSION_1.set(first), ...SUPERSEDED.set(earlier) },
    });
  }
  const own = device(OWN_BACKUPS);
  if (own.length < listed.length + 2 * UNLISTED_IDS_KEPT) return;
  const isKept = (id: Id, index: number) =>
    index >= own.length - UNLISTED_IDS_KEPT || listed.some((record) => record.id === id);
  await journal.write({ device: OWN_BACKUPS.set(own.filter(isKept)) });
}
