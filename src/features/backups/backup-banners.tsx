import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { HAS_LEFT_DEVICE } from '@/backup/backup-state';
import { SlotBanner } from '@/components/banner-slot';
import { CHANGE_COUNT } from '@/journal/device-state';
import { backupPlace } from '@/platform/backup-place';
import { useServices } from '@/state/services';
import { useSnapshot } from '@/state/snapshot';
import { chooseFolder, saveBackupAsFile } from './actions';
import { MergeBanner } from './merge/merge-banner';
import { useListing } from './own-backups';
import { previewListed } from './restoring';
import { TroubleBanner } from './trouble-banner';

const A_FEW_ITEMS = 3;

export function BackupBanners(): ReactElement | null {
  const { journal, isSample } = useServices();
  const { items, settings, device } = useSnapshot();
  const newest = useListing((listing) => listing?.backups[0]);
  if (isSample) return null;
  if (device(CHANGE_COUNT) === 0) {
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
  return (
    <>
      <MergeBanner />
      {settings.autoBackup && <TroubleBanner inSlot />}
      {backupPlace.kind === 'folder' && items.length >= A_FEW_ITEMS && !device(HAS_LEFT_DEVICE) && (
        <SlotBanner
          id="backup advice"
          tint="neutral"
          title={t`No backup has left this device yet`}
          action={backupPlace.choose ? t`Choose a folder` : t`Save a file`}
          onPress={() => (backupPlace.choose ? chooseFolder : saveBackupAsFile)(journal)}
        />
      )}
    </>
  );
}
