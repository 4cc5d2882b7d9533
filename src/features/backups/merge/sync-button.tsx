import { t } from '@lingui/core/macro';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { attempt } from '@/components/outcomes';
import { useOwnJournal } from '@/state/services';
import { Button } from '@/ui/button';
import { useIsBusy } from '../task';
import { syncNow } from './actions';

export function SyncButton(): ReactElement {
  const journal = useOwnJournal();
  const isBusy = useIsBusy();
  const [isSyncing, setSyncing] = useState(false);
  const sync = async () => {
    setSyncing(true);
    await attempt(syncNow(journal));
    setSyncing(false);
  };
  return <Button label={t`Sync now`} icon={RefreshCw} busy={isSyncing} disabled={isBusy} onPress={sync} />;
}
