import { t } from '@lingui/core/macro';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import type { ListedBackup } from '@/backup/state';
import type { Journal } from '@/journal/journal';
import { useOwnJournal } from '@/state/services';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { Menu } from '@/ui/menu';
import { Text } from '@/ui/text';
import { describeContent, describeLeftOut, describeOrigin, describeWhere, formatBytes } from './describe';
import { previewListed } from './restoring';
import { useBackupState, useIsBusy, withBackups } from './service';

const SHOWN_AT_FIRST = 4;

/** Of a device's light backups, only the newest shows at first. */
const isNotable = (backup: ListedBackup, _: number, all: ListedBackup[]) =>
  !backup.light || backup === all.find(({ light, deviceId }) => light && deviceId === backup.deviceId);

function detailOf({
  automatic,
  light,
  deviceName,
  sizeBytes,
  isInPlace,
  missingPhotos,
}: ListedBackup): string {
  const kind = light ? t`Light backup` : automatic ? t`Automatic` : t`Manual`;
  const lines = [`${kind} · ${deviceName}`, `${formatBytes(sizeBytes)} · ${describeWhere(isInPlace)}`];
  return [...lines, ...(missingPhotos ? [describeLeftOut(missingPhotos)] : [])].join('\n');
}

async function confirmAndRemove(journal: Journal, backup: ListedBackup) {
  const question = {
    title: t`Delete this backup?`,
    message: describeOrigin(backup),
    action: t`Delete`,
    destructive: true,
  };
  if (await confirm(question)) await withBackups(journal, (backups) => backups.remove(backup));
}

export function BackupList(): ReactElement {
  const journal = useOwnJournal();
  const backups = useBackupState(({ listing }) => listing?.backups);
  const isBusy = useIsBusy();
  const [chosen, setChosen] = useState<ListedBackup | null>(null);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? backups : backups?.filter(isNotable).slice(0, SHOWN_AT_FIRST);
  return (
    <Card tight={Boolean(backups?.length)} title={t`Your backups`}>
      {!backups?.length && <Text tone="muted">{backups ? t`None yet` : t`Looking for backups…`}</Text>}
      {shown?.map((backup) => (
        <ListRow
          key={backup.id}
          title={describeContent(backup)}
          detail={detailOf(backup)}
          disabled={isBusy}
          onPress={() => setChosen(backup)}
        />
      ))}
      {shown?.length !== backups?.length && (
        <Button kind="plain" label={t`Show all`} onPress={() => setShowsAll(true)} />
      )}
      {chosen && (
        <Menu
          title={describeContent(chosen)}
          entries={[
            {
              title: t`Merge`,
              detail: t`Keep what is here, and add the changes in this backup`,
              icon: Merge,
              onPress: () => withBackups(journal, (service) => service.reviewMerge(chosen.id)),
            },
            {
              title: t`Restore`,
              detail: t`Replace the journal with this backup`,
              icon: ArchiveRestore,
              onPress: () => previewListed(journal, chosen.id),
            },
            { title: t`Delete`, icon: Trash, onPress: () => confirmAndRemove(journal, chosen) },
          ]}
          onClose={() => setChosen(null)}
        />
      )}
    </Card>
  );
}
