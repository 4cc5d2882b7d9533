import { plural, t } from '@lingui/core/macro';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { countRemovedByUndo, undoablesOf, undoStored, type Undoable } from '@/journal/stored-undo';
import { formatInstant } from '@/domain/days';
import { useJournal } from '@/state/services';
import { useDeviceSnapshot } from '@/state/snapshot';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { showToast } from '@/ui/toast';
import { attempt } from './outcomes';

const WORDS: Record<Undoable['kind'], (deviceName: string) => { title: string; action: string }> = {
  restore: (deviceName) => ({ title: t`Restored a backup of ${deviceName}`, action: t`Undo restore` }),
  merge: (deviceName) => ({ title: t`Merged a backup of ${deviceName}`, action: t`Undo merge` }),
  import: (name) => ({ title: t`Imported “${name}”`, action: t`Undo import` }),
};

interface Props {
  kinds: readonly Undoable['kind'][];
  /** For a place where it is nearly always shown. */
  asRow?: boolean;
}

/** The latest write of these kinds, for as long as it can be undone. */
export function UndoBanner({ kinds, asRow }: Props): ReactElement | null {
  const journal = useJournal();
  const latest = undoablesOf(useDeviceSnapshot(), journal.now()).find(({ kind }) => kinds.includes(kind));
  if (!latest) return null;
  const { key, kind, deviceName, at } = latest;
  const { title, action } = WORDS[kind](deviceName);

  async function undo() {
    const removed = await countRemovedByUndo(journal, key);
    const message = [
      t`The journal goes back to how it was before. Whatever you have edited since stays as it is now.`,
      removed > 0 && plural(removed, { one: '# record will go.', other: '# records will go.' }),
    ]
      .filter(Boolean)
      .join('\n');
    if (!(await confirm({ title: action, message, action: t`Undo`, destructive: removed > 0 }))) return;
    const kept = await undoStored(journal, key);
    showToast({
      message: plural(kept, {
        0: 'Undone',
        one: 'Undone, but for # record edited since',
        other: 'Undone, but for # records edited since',
      }),
    });
  }

  if (asRow)
    return (
      <ListRow
        icon={Undo}
        title={action}
        detail={`${title}\n${formatInstant(at)}`}
        trailing={null}
        onPress={() => attempt(undo())}
      />
    );
  return (
    <Banner icon={Undo} title={title} detail={formatInstant(at)}>
      <Button kind="plain" label={action} onPress={() => attempt(undo())} />
    </Banner>
  );
}
