import { plural, t } from '@lingui/core/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import type { Listing } from '@/backup/state';
import { BACKUP_FAILED, safetyOf, type Copy } from '@/backup/status';
import { holdsNothing } from '@/domain/collection';
import { formatInstant } from '@/domain/days';
import { backupPlace } from '@/platform/backup-place';
import { useOwnJournal } from '@/state/services';
import { useDeviceSnapshot } from '@/state/snapshot';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { tryAgain } from './actions';
import { describeMissing, describeTrouble } from './describe';

function describeLast(last: Copy | undefined): string {
  if (!last) return t`No backup yet`;
  const time = formatInstant(last.createdAt);
  const changes = plural(last.changesSince, {
    0: 'no changes since',
    one: '# change since',
    other: '# changes since',
  });
  return t`Last backup: ${time}, ${changes}`;
}

/** iCloud uploads later and unseen, so no more is claimed than that it was saved there. */
function describeSafe({ isFile }: Copy): string {
  if (isFile) return t`Your journal is in the file that you saved`;
  return backupPlace.kind === 'icloud'
    ? t`Your journal is saved to iCloud Drive`
    : t`Your journal is saved to your backup folder`;
}

/** What is safe, where, and since when. */
export function StatusLine({ listing }: { listing: Listing }): ReactElement {
  const journal = useOwnJournal();
  const snapshot = useDeviceSnapshot();
  const { last, elsewhere } = safetyOf(snapshot, listing);
  const trouble = describeTrouble(snapshot, listing);
  if (trouble) {
    const advice = snapshot.device(BACKUP_FAILED)
      ? t`Check that this device has free space.`
      : t`Backups stay on this device until it is back.`;
    return (
      <Banner tint="amber" icon={CloudOff} title={trouble} detail={`${advice}\n${describeLast(last)}`}>
        <Button kind="plain" label={t`Try now`} onPress={() => tryAgain(journal)} />
      </Banner>
    );
  }
  if (!last && holdsNothing(snapshot)) return <Text tone="muted">{describeLast(last)}</Text>;

  const isSafe = elsewhere?.changesSince === 0;
  const time = elsewhere ? formatInstant(elsewhere.createdAt) : '';
  const title = !elsewhere
    ? t`No backup has left this device yet`
    : isSafe
      ? describeSafe(elsewhere)
      : plural(elsewhere.changesSince, {
          one: '# change is only on this device',
          other: '# changes are only on this device',
        });
  const details = [
    elsewhere && !isSafe ? t`The rest was saved elsewhere on ${time}` : describeLast(elsewhere ?? last),
    listing.place === 'onDevice' && !isSafe && t`The backup folder is on this device too.`,
    listing.missingPhotos > 0 && describeMissing(listing.missingPhotos),
  ];
  return (
    <Banner
      tint={listing.missingPhotos > 0 ? 'amber' : isSafe ? 'green' : 'neutral'}
      icon={isSafe ? CircleCheck : Smartphone}
      title={title}
      detail={details.filter(Boolean).join('\n')}
    />
  );
}
