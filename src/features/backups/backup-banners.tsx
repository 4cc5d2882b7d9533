import { t } from '@lingui/core/macro';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { HAS_LEFT_DEVICE } from '@/backup/backup-state';
import { CHANGE_COUNT } from '@/journal/device-state';
import { backupPlace } from '@/platform/backup-place';
import { useServices } from '@/state/services';
import { useSnapshot } from '@/state/snapshot';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { chooseFolder, saveBackupAsFile } from './actions';
import { describeOrigin } from './describe';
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
      <Banner
        tint="blue"
        icon={ArchiveRestore}
        title={t`There is a backup of your journal`}
        detail={describeOrigin(newest)}
      >
        <Button kind="plain" label={t`Restore it`} onPress={() => previewListed(journal, newest.id)} />
      </Banner>
    ) : null;
  }
  return (
    <>
      <MergeBanner />
      {settings.autoBackup && <TroubleBanner />}
      {backupPlace.kind === 'folder' && items.length >= A_FEW_ITEMS && !device(HAS_LEFT_DEVICE) && (
        <Banner icon={ShieldAlert} title={t`No backup has left this device yet`}>
          {backupPlace.choose && (
            <Button kind="plain" label={t`Choose a folder`} onPress={() => chooseFolder(journal)} />
          )}
          <Button kind="plain" label={t`Save a file`} onPress={() => saveBackupAsFile(journal)} />
        </Banner>
      )}
    </>
  );
}
