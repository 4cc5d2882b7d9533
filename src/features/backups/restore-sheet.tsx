import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { Backup } from '@/backup/format/open-backup';
import type { BackupService } from '@/backup/service';
import type { Review } from '@/backup/state';
import { announceUndo } from '@/components/outcomes';
import { backupPlace } from '@/platform/backup-place';
import { confirm } from '@/ui/confirm';
import { DAYS_TO_UNDO as days } from '@/journal/stored-undo';
import { titleOf, type KindedRecord } from '@/domain/collection';
import { useOwnJournal } from '@/state/services';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { describeOrigin, listOf } from './describe';
import { previewFolder } from './restoring';
import { withBackups } from './service';

const MAX_NAMES = 5;

function Loss({ title, records }: { title: string; records: readonly KindedRecord[] }): ReactElement | null {
  if (records.length === 0) return null;
  const names = listOf(records.slice(0, MAX_NAMES).map(titleOf));
  return <Banner tint="amber" title={title} detail={names + (records.length > MAX_NAMES ? '…' : '')} />;
}

function goesWithout(missing: number, { hasPhotos, record }: Backup): Promise<boolean> {
  return confirm({
    title:
      hasPhotos && !record.light
        ? plural(missing, { one: '# photo is missing or damaged', other: '# photos are missing or damaged' })
        : plural(missing, { one: '# photo is not on this device', other: '# photos are not on this device' }),
    message: t`Everything else can be restored. A backup that has those photos can bring them back later.`,
    action: t`Restore the rest`,
  });
}

async function restore(backups: BackupService) {
  const undo = await backups.restore(goesWithout);
  if (undo) announceUndo(t`Backup restored`, undo);
}

export function RestoreSheet({ preview, isFile }: Review & { kind: 'restore' }): ReactElement {
  const journal = useOwnJournal();
  const close = () => withBackups(journal, (backups) => backups.closeReview());
  const { backup, removed, reverted } = preview;
  const { currency } = backup.settings;
  const isHarmless = removed.length + reverted.length === 0;
  const buttons = (
    <>
      <Button
        kind={isHarmless ? 'outline' : 'primary'}
        label={t`Merge`}
        onPress={() => withBackups(journal, (backups) => backups.reviewMerge())}
      />
      <Button
        kind={isHarmless ? 'primary' : 'danger'}
        label={t`Restore`}
        onPress={() => withBackups(journal, restore)}
      />
    </>
  );
  return (
    <Sheet title={t`Restore this backup?`} onClose={close} footer={buttons}>
      <Text variant="strong">{describeOrigin(backup.record)}</Text>
      {isHarmless && <Banner tint="green" title={t`Nothing on this device would be lost`} />}
      <Loss
        records={removed}
        title={plural(removed.length, {
          one: '# record is not in this backup and would go',
          other: '# records are not in this backup and would go',
        })}
      />
      <Loss
        records={reverted}
        title={plural(reverted.length, {
          one: '# record would lose changes made here',
          other: '# records would lose changes made here',
        })}
      />
      {currency && currency !== journal.snapshot.settings.currency && (
        <Banner title={t`The journal’s currency becomes ${currency}`} />
      )}
      {isFile && backup.record.light && (
        <Banner
          title={t`This is a light backup`}
          detail={t`Its photos are not in the file. They lie beside it, in the folder “photos”.`}
        >
          {backupPlace.choose && (
            <Button
              kind="plain"
              label={t`Restore from folder`}
              onPress={() => Promise.all([close(), previewFolder(journal)])}
            />
          )}
        </Banner>
      )}
      {!backup.hasPhotos && (
        <Banner
          title={t`This file holds no photos`}
          detail={t`Those that are already on this device are used.`}
        />
      )}
      <Text tone="muted">{t`Restore replaces the journal and its settings on this device. Merge keeps what is here and adds the backup’s changes. Either can be undone for ${days} days.`}</Text>
    </Sheet>
  );
}
