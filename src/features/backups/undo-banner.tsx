import { plural, t } from '@lingui/core/macro';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { undoablesOf, undoStored } from '@/journal/stored-undo';
import { attempt } from '@/components/outcomes';
import { formatInstant } from '@/domain/days';
import { useOwnJournal } from '@/state/services';
import { useSnapshot } from '@/state/snapshot';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { showToast } from '@/ui/toast';

/** The latest restore or merge, for as long as it can be undone. */
export function UndoBanner(): ReactElement | null {
  const journal = useOwnJournal();
  const [latest] = undoablesOf(useSnapshot(), journal.now());
  if (!latest) return null;
  const { key, kind, deviceName, at } = latest;
  const action = kind === 'restore' ? t`Undo restore` : t`Undo merge`;

  async function undo() {
    const message = t`The journal goes back to how it was before. Whatever you have edited since stays as it is now.`;
    if (!(await confirm({ title: action, message, action: t`Undo` }))) return;
    const kept = await undoStored(journal, key);
    showToast({
      message: plural(kept, {
        0: 'Undone',
        one: 'Undone, but for # record edited since',
        other: 'Undone, but for # records edited since',
      }),
    });
  }

  return (
    <Banner
      icon={Undo}
      title={kind === 'restore' ? t`Restored a backup of ${deviceName}` : t`Merged a backup of ${deviceName}`}
      detail={formatInstant(at)}
    >
      <Button kind="plain" label={action} onPress={() => attempt(undo())} />
    </Banner>
  );
}
