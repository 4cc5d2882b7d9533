import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { needsPlace, otherDevices, safetyOf, type OtherDevice } from '@/backup/status';
import { SlotBanner } from '@/components/banner-slot';
import { CHANGE_COUNT } from '@/journal/device-state';
import { backupPlace } from '@/platform/backup-place';
import { useOwnJournal, useServices } from '@/state/services';
import { useDeviceSnapshot } from '@/state/snapshot';
import { chooseFolder, saveBackupAsFile, tryAgain } from './actions';
import { describeTrouble } from './describe';
import { previewListed } from './restoring';
import { useBackupState, withBackups } from './service';

/** For a device whose changes do not come in by themselves. */
function DeviceBanner({ latest, isNew, isInSync, isAutomatic }: OtherDevice): ReactElement | null {
  const journal = useOwnJournal();
  const { id, deviceId, deviceName } = latest;
  const waiting = useBackupState((state) => state.waiting[id]);
  if (!isNew || (isAutomatic ? !waiting : isAutomatic === false && isInSync)) return null;
  const conflicts = waiting?.conflicts;
  const words = conflicts
    ? {
        title: plural(conflicts, {
          one: `# record was changed both here and on ${deviceName}`,
          other: `# records were changed both here and on ${deviceName}`,
        }),
        action: t`Decide`,
      }
    : {
        title: t`${deviceName} has a new backup`,
        action: isAutomatic === undefined ? t`Sync with it` : t`Look it over`,
      };
  return (
    <SlotBanner
      {...words}
      id={`merge ${waiting ? id : deviceId}`}
      tint="blue"
      putOffDays={waiting ? 1 : undefined}
      onPress={() => withBackups(journal, (backups) => backups.reviewMerge(id, true))}
    />
  );
}

export function BackupBanners(): ReactElement | null {
  const { journal, isSample } = useServices();
  const snapshot = useDeviceSnapshot();
  const listing = useBackupState((state) => state.listing);
  if (isSample || !listing) return null;
  if (snapshot.device(CHANGE_COUNT) === 0) {
    const [newest] = listing.backups;
    return newest ? (
      <SlotBanner
        id={`restore ${newest.id}`}
        tint="blue"
        title={t`There is a backup of your journal`}
        action={t`Restore it`}
        onPress={() => previewListed(journal, newest.id)}
      />
    ) : null;
  }
  const trouble = snapshot.settings.autoBackup && describeTrouble(snapshot, listing);
  return (
    <>
      {otherDevices(snapshot, listing).map((device) => (
        <DeviceBanner key={device.latest.deviceId} {...device} />
      ))}
      {trouble && (
        <SlotBanner
          id="backup trouble"
          tint="amber"
          title={trouble}
          action={t`Try now`}
          putOffDays={1}
          onPress={() => tryAgain(journal)}
        />
      )}
      {needsPlace(snapshot, listing, journal.now()) && (
        <SlotBanner
          id="backup advice"
          tint="neutral"
          title={
            safetyOf(snapshot, listing).elsewhere
              ? t`Your latest changes are only on this device`
              : t`No backup has left this device yet`
          }
          action={backupPlace.choose ? t`Choose a folder` : t`Save a file`}
          onPress={() => (backupPlace.choose ? chooseFolder : saveBackupAsFile)(journal)}
        />
      )}
    </>
  );
}
