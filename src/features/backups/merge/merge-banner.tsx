import { t } from '@lingui/core/macro';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { newsOf } from '@/backup/merge/news';
import type { Id } from '@/domain/types';
import { useOwnJournal } from '@/state/services';
import { useSelected } from '@/state/snapshot';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useListing } from '../own-backups';
import { useIsBusy } from '../task';
import { mergeListed } from './actions';

export function MergeBanner(): ReactElement | null {
  const journal = useOwnJournal();
  const listed = useListing((listing) => listing?.backups) ?? [];
  const isBusy = useIsBusy();
  const [putOff, setPutOff] = useState<Id[]>([]);
  const record = useSelected(journal, (snapshot) =>
    newsOf(snapshot, listed).find(({ id }) => !putOff.includes(id)),
  );
  if (!record) return null;
  const { id, deviceName } = record;
  return (
    <Banner tint="blue" icon={RefreshCw} title={t`${deviceName} has a new backup`}>
      <Button kind="plain" label={t`Not now`} onPress={() => setPutOff([...putOff, id])} />
      <Button
        kind="plain"
        label={t`Bring in its changes`}
        disabled={isBusy}
        onPress={() => mergeListed(journal, id)}
      />
    </Banner>
  );
}
