import { plural, t } from '@lingui/core/macro';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Braces from 'lucide-react-native/icons/braces';
import Download from 'lucide-react-native/icons/download';
import Folder from 'lucide-react-native/icons/folder';
import { useEffect, type ReactElement } from 'react';
import { changesSinceBackup, LAST_BACKUP } from '@/backup/backup-state';
import { useChangeSettings } from '@/components/change-settings';
import { formatInstant } from '@/domain/days';
import type { Snapshot } from '@/journal/snapshot';
import { backupPlace } from '@/platform/backup-place';
import { useOwnJournal, useServices } from '@/state/services';
import { useSnapshot } from '@/state/snapshot';
import { UndoBanner } from '@/components/undo-banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, SideBySide } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { SwitchRow } from '@/ui/toggles';
import { backUpNow, chooseFolder, exportJson, saveBackupAsFile } from './actions';
import { BackupList } from './backup-list';
import { SyncButton } from './merge/sync-button';
import { updateListing, useListing } from './own-backups';
import { previewFile } from './restoring';
import { StorageNote } from './storage-note';
import { useIsBusy } from './task';
import { TroubleBanner } from './trouble-banner';

function describeLastBackup(snapshot: Snapshot): string {
  const last = snapshot.device(LAST_BACKUP);
  if (!last) return t`No backup yet`;
  const time = formatInstant(last.at);
  const changes = plural(changesSinceBackup(snapshot), {
    0: 'no changes since',
    one: '# change since',
    other: '# changes since',
  });
  return t`Last backup: ${time}, ${changes}`;
}

function OwnBackupSettings(): ReactElement {
  const journal = useOwnJournal();
  const snapshot = useSnapshot();
  const change = useChangeSettings();
  const hasFolder = useListing((listing) => listing !== null && listing.place !== 'none');
  const disabled = useIsBusy();
  useEffect(() => void updateListing(journal).catch(() => {}), [journal]);
  const row = { disabled, trailing: null };
  return (
    <>
      <Card title={t`Backup`}>
        <TroubleBanner />
        <UndoBanner kinds={['restore', 'merge']} />
        <Text>{describeLastBackup(snapshot)}</Text>
        <SideBySide>
          <Button
            kind="primary"
            label={t`Back up now`}
            disabled={disabled}
            onPress={() => backUpNow(journal)}
          />
          {hasFolder && <SyncButton />}
        </SideBySide>
        <Column gap="none">
          <SwitchRow
            label={t`Automatic backup`}
            detail={
              backupPlace.kind === 'icloud'
                ? t`To iCloud Drive, once a day, if something has changed`
                : t`Once a day, if something has changed`
            }
            value={snapshot.settings.autoBackup}
            onChange={(autoBackup) => change({ autoBackup })}
          />
          {backupPlace.choose && (
            <ListRow
              {...row}
              icon={Folder}
              title={hasFolder ? t`Change the backup folder` : t`Choose a backup folder`}
              detail={t`Best is one that is synced to another device`}
              onPress={() => chooseFolder(journal)}
            />
          )}
          <ListRow
            {...row}
            icon={Download}
            title={t`Save backup as file`}
            detail={t`Everything, with photos`}
            onPress={() => saveBackupAsFile(journal)}
          />
          <ListRow
            {...row}
            icon={ArchiveRestore}
            title={t`Restore from file`}
            detail={t`Or merge another device’s backup`}
            onPress={() => previewFile(journal)}
          />
          <ListRow
            {...row}
            icon={Braces}
            title={t`Export JSON`}
            detail={t`All records, but no photos`}
            onPress={() => exportJson(journal)}
          />
        </Column>
        <StorageNote />
      </Card>
      <BackupList />
    </>
  );
}

export function BackupSettings(): ReactElement {
  if (!useServices().isSample) return <OwnBackupSettings />;
  return (
    <Card title={t`Backup`}>
      <Text tone="muted">{t`The sample collection is never backed up. Leave it to see your own backups.`}</Text>
    </Card>
  );
}
