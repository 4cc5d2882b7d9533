import { plural, t } from '@lingui/core/macro';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemRow } from '@/components/item-row';
import { attempt, offerUndo } from '@/components/outcomes';
import { EntryCover } from '@/components/photos/entry-cover';
import { recordsIn, titleOf } from '@/domain/collection';
import { ascending } from '@/domain/lists';
import type { Entry, Item } from '@/domain/types';
import { undeleteRecords } from '@/journal/edits';
import type { Journal } from '@/journal/journal';
import { DAYS_UNTIL_PURGE as days, daysUntilPurge, purgeRecords } from '@/journal/purge';
import { useJournal } from '@/state/services';
import { useSnapshot } from '@/state/snapshot';
import { Button, IconButton } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { LongList } from '@/ui/long-list';
import { BackButton, Screen, useBottomPadding } from '@/ui/screen';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/tokens';

type Deleted = { kind: 'items'; record: Item } | { kind: 'entries'; record: Entry };

function questionAbout(deleted: readonly Deleted[]): string {
  const count = deleted.length;
  const name = titleOf(deleted[0]!);
  if (count === 1) return t`Remove “${name}” for good?`;
  return deleted.every(({ kind }) => kind === 'items')
    ? plural(count, { other: 'Remove # items for good?' })
    : plural(count, { other: 'Remove all # for good?' });
}

async function confirmAndPurge(journal: Journal, deleted: readonly Deleted[]) {
  const agreed = await confirm({
    title: questionAbout(deleted),
    message: t`The photos go too. This cannot be undone.`,
    action: t`Remove for good`,
    destructive: true,
  });
  const ids = deleted.map(({ record }) => record.id);
  if (agreed) await attempt(purgeRecords(journal, ids));
}

function DeletedRow({ deleted }: { deleted: Deleted }): ReactElement {
  const journal = useJournal();
  const { kind, record } = deleted;
  const name = titleOf(deleted);
  const daysLeft = daysUntilPurge(record, journal.now());
  const detail = plural(daysLeft, { one: '# day left', other: '# days left' });
  const buttons = (
    <Row gap="xs">
      <IconButton
        kind="tinted"
        label={t`Restore ${name}`}
        icon={Undo}
        onPress={() => offerUndo(t`“${name}” restored`, undeleteRecords(journal, kind, [record.id]))}
      />
      <IconButton
        label={t`Remove ${name} for good`}
        icon={Trash}
        onPress={() => confirmAndPurge(journal, [deleted])}
      />
    </Row>
  );
  if (kind === 'items') return <ItemRow item={record} detail={detail} action={buttons} />;
  return (
    <Row gap="m" style={styles.entry}>
      <View style={styles.picture}>
        <EntryCover entry={record} />
      </View>
      <Column gap="none" grow>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </Column>
      {buttons}
    </Row>
  );
}

export function DeletedScreen(): ReactElement {
  const journal = useJournal();
  const deleted = recordsIn(useSnapshot())
    .filter((each): each is Deleted => Boolean(each.record.deletedAt))
    .sort((a, b) => ascending(b.record.deletedAt!, a.record.deletedAt!));
  const paddingBottom = useBottomPadding();
  return (
    <Screen
      title={t`Recently deleted`}
      leading={<BackButton />}
      actions={
        deleted.length > 0 && (
          <Button kind="plain" label={t`Remove all`} onPress={() => confirmAndPurge(journal, deleted)} />
        )
      }
      scroll={false}
    >
      <LongList
        rows={deleted}
        rowHeight={72}
        padding={{ paddingHorizontal: space.l, paddingBottom }}
        empty={
          <EmptyState
            title={t`Nothing deleted`}
            message={t`A deleted item or entry waits here for ${days} days, in case you want it back.`}
          />
        }
      >
        {(row) => <DeletedRow deleted={row} />}
      </LongList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: 6 },
  picture: { width: 45, height: 60, borderRadius: radius.s, overflow: 'hidden' },
});
