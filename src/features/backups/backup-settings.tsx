import { t } from '@lingui/core/macro';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Braces from 'lucide-react-native/icons/braces';
import Download from 'lucide-react-native/icons/download';
import Folder from 'lucide-react-native/icons/folder';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, type ReactElement } from 'react';
import { otherDevices } from '@/backup/status';
import { useChangeSettings } from '@/components/change-settings';
import { holdsNothing } from '@/domain/collection';
import { backupPlace } from '@/platform/backup-place';
import { useOwnJournal, useServices } from '@/state/services';
import { useDeviceSnapshot } from '@/state/snapshot';
import { UndoBanner } from '@/components/undo-banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, SideBySide } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { SwitchRow } from '@/ui/toggles';
import { backUpNow, chooseFolder, exportJson, saveBackupAsFile, syncNow } from './actions';
import { BackupList } from './backup-list';
import { OtherDevices } from './other-devices';
import { previewFile, previewFolder } from './restoring';
import { keepUp, useBackupState, useIsBusy } from './service';
import { StatusLine } from './status-line';
import { StorageNote } from './storage-note';

function OwnBackupSettings(): ReactElement {
  const journal = useOwnJournal();
  const snapshot = useDeviceSnapshot();
  const change = useChangeSettings();
  const listing = useBackupState((state) => state.listing);
  const hasFolder = listing !== null && listing.place !== 'none';
  const disabled = useIsBusy();
  useEffect(() => void keepUp(journal, 'change'), [journal]);
  const row = { disabled, trailing: null };
  return (
    <>
      <Card title={t`Backup`}>
        {listing && <StatusLine listing={listing} />}
        <SideBySide>
          <Button
            kind="primary"
            label={t`Back up now`}
            disabled={disabled}
            onPress={() => backUpNow(journal)}
          />
          {listing && otherDevices(snapshot, listing).length > 0 && (
            <Button
              label={t`Sync now`}
              icon={RefreshCw}
              disabled={disabled}
              onPress={() => syncNow(journal)}
            />
          )}
        </SideBySide>
        <Column gap="none">
          <SwitchRow
            label={t`Automatic backup`}
            detail={
              backupPlace.kind === 'icloud'
                ? t`To iCloud Drive, shortly after each change`
                : t`Shortly after each change`
            }
            value={snapshot.settings.autoBackup}
            onChange={(autoBackup) => change({ autoBackup })}
          />
          {listing && <OtherDevices listing={listing} />}
          {backupPlace.choose && !hasFolder && holdsNothing(snapshot) ? (
            <ListRow
              {...row}
              icon={Folder}
              title={t`Restore from folder`}
              detail={t`The backup folder of your other device`}
              onPress={() => previewFolder(journal)}
            />
          ) : (
            backupPlace.choose && (
              <ListRow
                {...row}
                icon={Folder}
                title={hasFolder ? t`Change the backup folder` : t`Choose a backup folder`}
                detail={t`Best is one that is synced to another device`}
                onPress={() => chooseFolder(journal)}
              />
            )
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
          <UndoBanner asRow kinds={['merge']} />
          <UndoBanner asRow kinds={['restore']} />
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
