import { t } from '@lingui/core/macro';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Folder from 'lucide-react-native/icons/folder';
import { useState, type ReactElement } from 'react';
import { backupPlace } from '@/platform/backup-place';
import { useServices } from '@/state/services';
import { Button } from '@/ui/button';
import { Menu } from '@/ui/menu';
import { previewFile, previewFolder } from './restoring';

/** For an empty Gallery, on a new device. */
export function RestoreButton(): ReactElement | null {
  const { journal, isSample } = useServices();
  const [isAsking, setAsking] = useState(false);
  if (isSample) return null;
  const fromFile = () => previewFile(journal);
  return (
    <>
      <Button
        kind="plain"
        label={t`Restore`}
        onPress={backupPlace.choose ? () => setAsking(true) : fromFile}
      />
      {isAsking && (
        <Menu
          title={t`Restore`}
          entries={[
            {
              title: t`Restore from folder`,
              detail: t`The backup folder of your other device`,
              icon: Folder,
              onPress: () => previewFolder(journal),
            },
            {
              title: t`Restore from file`,
              detail: t`A backup that you saved`,
              icon: FileArchive,
              onPress: fromFile,
            },
          ]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
