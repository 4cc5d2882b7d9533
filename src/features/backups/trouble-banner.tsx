import { t } from '@lingui/core/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { BACKUP_FAILED } from '@/backup/backup-state';
import { backupPlace } from '@/platform/backup-place';
import { useOwnJournal } from '@/state/services';
import { useSelected } from '@/state/snapshot';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { backUpNow } from './actions';
import { updateListing, useListing } from './own-backups';
import { runTask } from './task';

/** A backup that failed, or a place that cannot be reached. */
export function TroubleBanner(): ReactElement | null {
  const journal = useOwnJournal();
  const hasFailed = useSelected(journal, ({ device }) => device(BACKUP_FAILED));
  const isUnavailable = useListing((listing) => listing?.place === 'unavailable');
  if (!hasFailed && !isUnavailable) return null;
  const unavailable = backupPlace.kind === 'icloud' ? t`iCloud unavailable` : t`Backup folder unavailable`;
  return (
    <Banner
      tint="amber"
      icon={CloudOff}
      title={hasFailed ? t`Backup failed, will retry` : unavailable}
      detail={
        hasFailed
          ? t`Check that this device has free space.`
          : t`Backups stay on this device until it is back.`
      }
    >
      <Button
        kind="plain"
        label={t`Try now`}
        onPress={() =>
          hasFailed ? backUpNow(journal) : runTask(t`Backing up…`, () => updateListing(journal))
        }
      />
    </Banner>
  );
}
