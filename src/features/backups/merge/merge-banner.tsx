import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { newsOf } from '@/backup/merge/news';
import { SlotBanner } from '@/components/banner-slot';
import { useOwnJournal } from '@/state/services';
import { useSnapshot } from '@/state/snapshot';
import { useListing } from '../own-backups';
import { useIsBusy } from '../task';
import { mergeListed } from './actions';

export function MergeBanner(): ReactElement[] {
  const journal = useOwnJournal();
  const listed = useListing((listing) => listing?.backups) ?? [];
  const isBusy = useIsBusy();
  return newsOf(useSnapshot(), listed).map(({ id, deviceName }) => (
    <SlotBanner
      key={id}
      id={`merge ${id}`}
      tint="blue"
      title={t`${deviceName} has a new backup`}
      action={t`Bring in its changes`}
      onPress={() => isBusy || mergeListed(journal, id)}
    />
  ));
}
