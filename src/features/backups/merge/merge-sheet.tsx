import { plural, t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { resolve, type Choices, type Conflict } from '@/backup/merge/conflict';
import type { Choice, Difference } from '@/backup/merge/difference';
import type { MergePreview } from '@/backup/merge/preview';
import { formatInstant } from '@/domain/days';
import type { Journal } from '@/journal/journal';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { CappedCard } from './capped-card';
import { ConflictSheet } from './conflict-sheet';
import { titleOf } from './difference-choice';
import { Cautions, Effects } from './effects';
import { SideButtons } from './side-buttons';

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
  const { deviceName, createdAt } = preview.backup.record;
  const isOpen = (conflict: Conflict) => !resolve(conflict, choices).record;
  const choose = (differences: Difference[], choice: Choice) =>
    setChoices(new Map([...choices, ...differences.map(({ key }) => [key, choice] as const)]));

  if (shown) {
    return (
      <ConflictSheet
        key={shown.copies.here.id}
        journal={journal}
        preview={preview}
        conflict={shown}
        choices={choices}
        resolution={resolve(shown, choices)}
        onChoose={choose}
        onNext={() => setShown(conflicts.slice(conflicts.indexOf(shown) + 1).find(isOpen))}
        onBack={() => setShown(undefined)}
      />
    );
  }

  const open = conflicts.filter(isOpen);
  const count = open.length;
  const date = formatInstant(createdAt);
  const cancel = async () => {
    if (!busy && (choices.size === 0 || (await agreesToLeave()))) onAnswer(null);
  };
  const merge = () => {
    setAnswered(() => onAnswer);
    onAnswer(choices);
  };
  const footer = (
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
  );
  return (
    <Sheet title={t`Changes from ${deviceName}`} onClose={cancel} footer={footer}>
      <Text variant="small" tone="muted">
        {t`From its backup of ${date}. You can undo the merge afterwards.`}
      </Text>
      <Cautions preview={preview} />
      <CappedCard
        title={t`Changed on both devices`}
        entries={conflicts}
        row={(conflict) => (
          <ListRow
            key={conflict.copies.here.id}
            title={conflict.copies.here.name}
            detail={open.includes(conflict) ? conflict.differences.map(titleOf).join(', ') : t`Decided`}
            trailing={open.includes(conflict) ? undefined : <Icon glyph={Check} tone="green" />}
            disabled={busy}
            onPress={() => setShown(conflict)}
          />
        )}
      >
        {count > 1 && (
          <>
            <Text variant="small" tone="muted">
              {plural(count, { other: 'Or decide the # that are still open at once:' })}
            </Text>
            <SideButtons
              deviceName={deviceName}
              onChoose={(side) =>
                choose(
                  open.flatMap((conflict) => conflict.differences),
                  side,
                )
              }
            />
          </>
        )}
      </CappedCard>
      <Effects preview={preview} />
    </Sheet>
  );
}
