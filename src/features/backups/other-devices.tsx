import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { Listing } from '@/backup/state';
import { otherDevices, type OtherDevice } from '@/backup/status';
import { VERSION } from '@/domain/upgrades';
import { useOwnJournal } from '@/state/services';
import { useDeviceSnapshot } from '@/state/snapshot';
import { SwitchRow } from '@/ui/toggles';
import { syncWith } from './actions';
import { useBackupState } from './service';

function describeSync({ latest, isNew, isInSync }: OtherDevice, conflicts = 0): string {
  if (isInSync) return t`In sync`;
  if (isNew && conflicts > 0)
    return plural(conflicts, { one: '# record to decide', other: '# records to decide' });
  if (isNew) return t`It has changes that are not here yet`;
  return latest.schemaVersion < VERSION
    ? t`Update the app there, so that it can take your changes`
    : t`It has not taken your latest changes yet`;
}

/** A switch for each device that shares the backup folder. */
export function OtherDevices({ listing }: { listing: Listing }): ReactElement[] {
  const journal = useOwnJournal();
  const waiting = useBackupState((state) => state.waiting);
  return otherDevices(useDeviceSnapshot(), listing).map((device) => {
    const { id, deviceId, deviceName } = device.latest;
    return (
      <SwitchRow
        key={deviceId}
        label={t`Sync with ${deviceName}`}
        detail={describeSync(device, waiting[id]?.conflicts)}
        value={device.isAutomatic === true}
        onChange={(isOn) => syncWith(journal, device, isOn)}
      />
    );
  });
}
