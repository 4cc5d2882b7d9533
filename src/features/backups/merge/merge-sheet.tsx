import { plural, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { nameOf, resolve, type Choices, type Conflict } from '@/backup/merge/conflict';
import type { Choice, Difference } from '@/domain/merge/difference';
import type { MergePreview } from '@/backup/merge/preview';
import type { Journal } from '@/journal/journal';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import type { DialogProps } from '@/ui/dialog';
import { Sheet } from '@/ui/sheet';
import { ConflictChoices } from './conflict-choices';
import { Overview } from './overview';

interface Props {
  journal: Journal;
  preview: MergePreview;
  /** Null cancels. After choices the sheet is busy until it is given a new `onAnswer`. */
  onAnswer: (choices: Choices | null) => void;
}

const agreesToLeave = () =>
  confirm({
    title: t`Leave without merging?`,
    message: t`Nothing has been changed, and the choices that you made are not kept.`,
    action: t`Leave`,
    refusal: t`Keep choosing`,
  });

/** Shows what a merge will do, and leads through its conflicts one at a time. */
export function MergeSheet({ journal, preview, onAnswer }: Props): ReactElement {
  const [choices, setChoices] = useState<Choices>(new Map());
  const [shown, setShown] = useState<Conflict>();
  const [answered, setAnswered] = useState<Props['onAnswer']>();
  const busy = answered === onAnswer;
  const { conflicts } = preview;
  const { deviceName } = preview.backup.record;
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
      if (!busy && (choices.size === 0 || (await agreesToLeave()))) onAnswer(null);
    };
    const merge = () => {
      setAnswered(() => onAnswer);
      onAnswer(choices);
    };
    return {
      title: t`Changes from ${deviceName}`,
      onClose: cancel,
      children: (
        <Overview
          preview={preview}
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
