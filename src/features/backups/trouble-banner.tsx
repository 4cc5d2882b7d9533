import { t } from '@lingui/core/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { BACKUP_FAILED } from '@/backup/backup-state';
import { SlotBanner } from '@/components/banner-slot';
import { backupPlace } from '@/platform/backup-place';
import { useOwnJournal } from '@/state/services';
import { useSelected } from '@/state/snapshot';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { backUpNow } from './actions';
import { updateListing, useListing } from './own-backups';
import { runTask } from './task';

/** A backup that failed, or a place that cannot be reached. */
export function TroubleBanner({ inSlot }: { inSlot?: boolean }): ReactElement | null {
  const journal = useOwnJournal();
  const hasFailed = useSelected(journal, ({ device }) => device(BACKUP_FAILED));
  const isUnavailable = useListing((listing) => listing?.place === 'unavailable');
  if (!hasFailed && !isUnavailable) return null;
  const unavailable = backupPlace.kind === 'icloud' ? t`iCloud unavailable` : t`Backup folder unavailable`;
  const title = hasFailed ? t`Backup failed, will retry` : unavailable;
  const retry = () =>
    hasFailed ? backUpNow(journal) : runTask(t`Backing up…`, () => updateListing(journal));
  if (inSlot)
    return (
      <SlotBanner
        id="backup trouble"
        tint="amber"
        title={title}
        action={t`Try now`}
        putOffDays={1}
        onPress={retry}
      />
    );
  return (
    <Banner
      tint="amber"
      icon={CloudOff}
      title={title}
      detail={
        hasFailed
          ? t`Check that this device has free space.`
          : t`Backups stay on this device until it is back.`
      }
    >
      <Button kind="plain" label={t`Try now`} onPress={retry} />
    </Banner>
  );
}
