import { plural, t } from '@lingui/core/macro';
import { FlashList } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ItemRow } from '@/components/item-row';
import { attempt, offerUndo } from '@/components/outcomes';
import { shelvesOf } from '@/domain/shelves';
import { sortItems } from '@/domain/sort';
import type { Item } from '@/domain/types';
import { undeleteItems } from '@/journal/edits';
import type { Journal } from '@/journal/journal';
import { DAYS_UNTIL_PURGE as days, daysUntilPurge, purgeRecords } from '@/journal/purge';
import { useJournal } from '@/state/services';
import { useSnapshot } from '@/state/snapshot';
import { Button, IconButton } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { BackButton, Screen } from '@/ui/screen';
import { space } from '@/ui/tokens';

async function confirmAndPurge(journal: Journal, items: readonly Item[]) {
  const count = items.length;
  const name = items[0]!.name;
  const agreed = await confirm({
    title: count === 1 ? t`Remove “${name}” for good?` : plural(count, { other: 'Remove # items for good?' }),
    message: t`The photos go too. This cannot be undone.`,
    action: t`Remove for good`,
    destructive: true,
  });
  if (agreed)
    await attempt(
      purgeRecords(
        journal,
        items.map((item) => item.id),
      ),
    );
}

function DeletedRow({ item }: { item: Item }): ReactElement {
  const journal = useJournal();
  const { id, name } = item;
  const daysLeft = daysUntilPurge(item, journal.now());
  const buttons = (
    <Row gap="xs">
      <IconButton
        kind="tinted"
        label={t`Restore ${name}`}
        icon={Undo}
        onPress={() => offerUndo(t`“${name}” restored`, undeleteItems(journal, [id]))}
      />
      <IconButton
        label={t`Remove ${name} for good`}
        icon={Trash}
        onPress={() => confirmAndPurge(journal, [item])}
      />
    </Row>
  );
  return (
    <ItemRow
      item={item}
      detail={plural(daysLeft, { one: '# day left', other: '# days left' })}
      action={buttons}
    />
  );
}

export function DeletedScreen(): ReactElement {
  const journal = useJournal();
  const deleted = sortItems(shelvesOf(useSnapshot().items).deleted, 'updated', 'desc');
  const paddingBottom = useSafeAreaInsets().bottom + space.xxl;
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
      <FlashList
        data={deleted}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => <DeletedRow item={item} />}
        contentContainerStyle={{ paddingHorizontal: space.l, paddingBottom }}
        ListEmptyComponent={
          <EmptyState
            title={t`Nothing deleted`}
            message={t`A deleted item waits here for ${days} days, in case you want it back.`}
          />
        }
      />
    </Screen>
  );
}
