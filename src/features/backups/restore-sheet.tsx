import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { DAYS_TO_UNDO as days } from '@/journal/stored-undo';
import { titleOf, type KindedRecord } from '@/domain/collection';
import { useOwnJournal } from '@/state/services';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { describeOrigin, listOf } from './describe';
import { mergeOpened } from './merge/actions';
import { closePreview, restorePreviewed, useRestorePreview } from './restoring';

const MOST_NAMES = 5;

function Loss({ title, records }: { title: string; records: readonly KindedRecord[] }): ReactElement | null {
  if (records.length === 0) return null;
  const names = listOf(records.slice(0, MOST_NAMES).map(titleOf));
  return <Banner tint="amber" title={title} detail={names + (records.length > MOST_NAMES ? '…' : '')} />;
}

export function RestoreSheet(): ReactElement | null {
  const journal = useOwnJournal();
  const preview = useRestorePreview();
  if (!preview) return null;
  const { removed, reverted } = preview.losses;
  const { backup } = preview.restorable;
  const { currency } = backup.settings;
  const isHarmless = removed.length + reverted.length === 0;
  const buttons = (
    <>
      <Button
        kind={isHarmless ? 'outline' : 'primary'}
        label={t`Merge`}
        onPress={() => {
          closePreview();
          void mergeOpened(journal, backup);
        }}
      />
      <Button
        kind={isHarmless ? 'primary' : 'danger'}
        label={t`Restore`}
        onPress={() => restorePreviewed(journal, preview)}
      />
    </>
  );
  return (
    <Sheet title={t`Restore this backup?`} onClose={closePreview} footer={buttons}>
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
