import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFound, Notice } from '@/components/notice';
import { offerUndo } from '@/components/outcomes';
import type { Entry } from '@/domain/types';
import { undeleteRecords } from '@/journal/edits';
import { useJournal } from '@/state/services';
import { useSnapshot } from '@/state/snapshot';
import { Button } from '@/ui/button';
import { goBack } from '@/ui/screen';

/** Finds the entry that the address names. */
export function RouteEntry({ children }: { children: (entry: Entry) => ReactElement }): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const journal = useJournal();
  const entry = useSnapshot().find('entries', id);
  if (!entry) return <NotFound />;
  if (!entry.deletedAt) return children(entry);
  return (
    <Notice title={t`Entry deleted`} message={t`It waits in “Recently deleted”, in case you want it back.`}>
      <Button
        kind="primary"
        label={t`Restore`}
        onPress={() => offerUndo(t`Entry restored`, undeleteRecords(journal, 'entries', [id]))}
      />
      <Button label={t`Go back`} onPress={goBack} />
    </Notice>
  );
}
