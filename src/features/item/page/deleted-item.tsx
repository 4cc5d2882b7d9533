import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/notice';
import { attempt } from '@/components/outcomes';
import type { Item } from '@/domain/types';
import { undeleteItems } from '@/journal/edits';
import { useJournal } from '@/state/services';
import { Button } from '@/ui/button';

export function DeletedItem({ item: { id, name } }: { item: Item }): ReactElement {
  const journal = useJournal();
  return (
    <Notice
      title={t`“${name}” was deleted`}
      message={t`It is still in “Recently deleted”, with all that it held.`}
    >
      <Button kind="primary" label={t`Back to the Gallery`} onPress={() => router.dismissTo('/')} />
      <Button label={t`Restore`} onPress={() => attempt(undeleteItems(journal, [id]))} />
    </Notice>
  );
}
