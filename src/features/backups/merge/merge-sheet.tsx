import { plural, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { nameOf, resolve, type Choices, type Conflict } from '@/backup/merge/conflict';
import type { Choice, Difference } from '@/domain/merge/difference';
import type { Review } from '@/backup/state';
import { SYNCS_WITH } from '@/journal/device-state';
import { useOwnJournal } from '@/state/services';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import type { DialogProps } from '@/ui/dialog';
import { Sheet } from '@/ui/sheet';
import { useIsBusy, withBackups } from '../service';
import { ConflictChoices } from './conflict-choices';
import { Overview } from './overview';

const agreesToLeave = () =>
  confirm({
    title: t`Leave without merging?`,
    message: t`Nothing has been changed, and the choices that you made are not kept.`,
    action: t`Leave`,
    refusal: t`Keep choosing`,
  });

/** Shows what a merge will do, and leads through its conflicts one at a time. */
export function MergeSheet({ preview, isSync }: Review & { kind: 'merge' }): ReactElement {
  const journal = useOwnJournal();
  const [choices, setChoices] = useState<Choices>(new Map());
  const [shown, setShown] = useState<Conflict>();
  const busy = useIsBusy();
  const { conflicts } = preview;
  const { deviceId, deviceName } = preview.backup.record;
  const isOpen = (conflict: Conflict) => !resolve(conflict, choices).record;
  const choose = (differences: Difference[], choice: Choice) =>
    setChoices(new Map([...choices, ...differences.map(({ key }) => [key, choice] as const)]));

  function conflictPage(conflict: Conflict): DialogProps {
    const resolution = resolve(conflict, choices);
    const back = () => setShown(undefined);
    const next = () => setShown(conflicts.slice(conflicts.indexOf(conflict) + 1).find(isOpen));
    return {
      title: nameOf(conflict),
      onClose: back,
      children: (
        <ConflictChoices {...{ journal, preview, conflict, choices, resolution }} onChoose={choose} />
      ),
      footer: (
        <>
          <Button kind="outline" label={t`Back`} onPress={back} />
          <Button kind="primary" label={t`Next`} disabled={!resolution.record} onPress={next} />
        </>
      ),
    };
  }

  function overviewPage(): DialogProps {
    const open = conflicts.filter(isOpen);
    const count = open.length;
    const undecided = open.flatMap((conflict) => conflict.differences).filter(({ key }) => !choices.has(key));
    const cancel = async () => {
      if (!busy && (choices.size === 0 || (await agreesToLeave())))
        await withBackups(journal, (backups) => backups.closeReview());
    };
    const merge = () => withBackups(journal, (backups) => backups.merge(choices));
    return {
      title: t`Changes from ${deviceName}`,
      onClose: cancel,
      children: (
        <Overview
          preview={preview}
          startsSync={isSync && journal.snapshot.device(SYNCS_WITH)[deviceId] === undefined}
          open={open}
          onShow={(conflict) => busy || setShown(conflict)}
          onChooseRest={(side) => choose(undecided, side)}
        />
      ),
      footer: (
        <>
          <Button kind="outline" label={t`Cancel`} disabled={busy} onPress={cancel} />
          {count > 0 ? (
            <Button
              kind="primary"
              label={plural(count, { other: 'Decide #' })}
              onPress={() => setShown(open[0])}
            />
          ) : (
            <Button kind="primary" label={t`Merge`} busy={busy} onPress={merge} />
          )}
        </>
      ),
    };
  }

  const { children, ...page } = shown ? conflictPage(shown) : overviewPage();
  // Stepping through conflicts, the sheet keeps one height, and each page starts at its top.
  const tall = conflicts.length > 0;
  return (
    <Sheet {...page} tall={tall}>
      {tall ? (
        <ScrollView key={shown?.copies.here.id} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </Sheet>
  );
}
