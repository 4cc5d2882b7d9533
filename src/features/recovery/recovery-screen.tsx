import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { NotFound } from '@/components/notice';
import { attempt } from '@/components/outcomes';
import { CHANGE_COUNT } from '@/journal/device-state';
import type { Journal } from '@/journal/journal';
import { DAMAGE, readDamagedDatabases, removeDamagedDatabases } from '@/journal/recovery/damage';
import { asSqliteFile } from '@/platform/database';
import { handOver } from '@/platform/files';
import type { StoredFile } from '@/platform/files/types';
import { useOwnJournal } from '@/state/services';
import { useSelected } from '@/state/snapshot';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { BackButton, Screen } from '@/ui/screen';

const toGallery = () => router.dismissTo('/');

async function confirmAndRemove(journal: Journal) {
  const isSure = await confirm({
    title: t`Remove what was kept?`,
    message: t`The damaged file goes for good, and so do the photos that are not in your journal now.`,
    action: t`Remove for good`,
    destructive: true,
  });
  if (isSure && (await attempt(removeDamagedDatabases(journal)))) toGallery();
}

function KeptFiles({ mayRemove }: { mayRemove: boolean }): ReactElement | null {
  const journal = useOwnJournal();
  const [files, setFiles] = useState<StoredFile[]>([]);
  useEffect(() => void attempt(readDamagedDatabases().then(setFiles)), []);
  const count = files.length;
  if (count === 0 && !mayRemove) return null;
  const titleOf = (number: number) =>
    count > 1 ? t`Save damaged file ${number} of ${count}` : t`Save the damaged file`;
  return (
    <Card tight>
      {files.map((file, place) => (
        <ListRow
          key={file.name}
          icon={Download}
          title={titleOf(place + 1)}
          detail={place === 0 ? t`Someone who knows SQLite may get more out of it` : undefined}
          onPress={() => attempt(handOver(asSqliteFile(file), 'application/vnd.sqlite3'))}
        />
      ))}
      {mayRemove && (
        <ListRow
          icon={Trash}
          title={t`Remove what was kept`}
          detail={t`Until then, every photo from before the damage stays`}
          onPress={() => confirmAndRemove(journal)}
        />
      )}
    </Card>
  );
}

interface Props {
  /** The list that the backups feature draws. */
  backups: ReactNode;
  onRestoreFromFile: (journal: Journal) => unknown;
}

export function RecoveryScreen({ backups, onRestoreFromFile }: Props): ReactElement {
  const journal = useOwnJournal();
  const damage = useSelected(journal, ({ device }) => device(DAMAGE));
  const isEmpty = useSelected(journal, ({ device }) => device(CHANGE_COUNT) === 0);
  const [wasEmpty] = useState(isEmpty);
  useEffect(() => {
    if (wasEmpty && !isEmpty) toGallery();
  }, [wasEmpty, isEmpty]);
  if (!damage) return <NotFound />;

  const acknowledge = async () =>
    (await attempt(journal.write({ device: DAMAGE.set({ ...damage, isAcknowledged: true }) }))) &&
    toGallery();

  return (
    <Screen
      title={t`Damaged journal`}
      leading={damage.isAcknowledged || !isEmpty ? <BackButton /> : undefined}
    >
      {damage.wasRepaired ? (
        <Banner
          icon={FileWarning}
          title={t`The journal’s file was damaged, and has been repaired`}
          detail={t`Your records and photos are here. This is a good moment to save a backup.`}
        />
      ) : (
        <>
          <Banner
            tint="amber"
            icon={FileWarning}
            title={t`The journal’s file was damaged or missing`}
            detail={t`Your photos are kept, and so is what was left of the file. Restore a backup to bring your records back.`}
          />
          {backups}
          <Button kind="primary" label={t`Restore from file`} onPress={() => onRestoreFromFile(journal)} />
        </>
      )}
      {damage.wasRepaired && !damage.isAcknowledged && (
        <Button kind="primary" label={t`Back to the Gallery`} onPress={acknowledge} />
      )}
      {isEmpty && !damage.isAcknowledged && (
        <Button kind="plain" label={t`Start with an empty journal`} onPress={acknowledge} />
      )}
      <KeptFiles mayRemove={damage.isAcknowledged || !isEmpty} />
    </Screen>
  );
}
