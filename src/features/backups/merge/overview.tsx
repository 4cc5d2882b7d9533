import { plural, t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { nameOf, type Conflict } from '@/backup/merge/conflict';
import type { Side } from '@/domain/merge/difference';
import type { MergePreview } from '@/backup/merge/preview';
import { formatInstant } from '@/domain/days';
import { sentences } from '@/domain/text';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { listOf } from '../describe';
import { CappedCard } from './capped-card';
import { titleOf } from './difference-choice';
import { Cautions, Effects } from './effects';
import { SideButtons } from './side-buttons';

interface Props {
  preview: MergePreview;
  /** Whether merging is also her yes to automatic sync. */
  startsSync: boolean;
  /** The conflicts that are not decided yet. */
  open: Conflict[];
  onShow: (conflict: Conflict) => void;
  onChooseRest: (side: Side) => void;
}

export function Overview({ preview, startsSync, open, onShow, onChooseRest }: Props): ReactElement {
  const { deviceName, createdAt } = preview.backup.record;
  const date = formatInstant(createdAt);
  const count = open.length;
  const conflictRow = (conflict: Conflict) => (
    <ListRow
      key={conflict.copies.here.id}
      title={nameOf(conflict)}
      detail={open.includes(conflict) ? listOf(conflict.differences.map(titleOf)) : t`Decided`}
      trailing={open.includes(conflict) ? undefined : <Icon glyph={Check} tone="green" />}
      onPress={() => onShow(conflict)}
    />
  );
  return (
    <Column>
      <Text variant="small" tone="muted">
        {sentences(
          t`From its backup of ${date}. You can undo the merge afterwards.`,
          startsSync && t`From then on, its changes come in by themselves.`,
        )}
      </Text>
      <Cautions preview={preview} />
      <CappedCard title={t`Changed on both devices`} entries={preview.conflicts} row={conflictRow}>
        {count > 1 && (
          <>
            <Text variant="small" tone="muted">
              {plural(count, { other: 'Or decide the # that are still open at once:' })}
            </Text>
            <SideButtons deviceName={deviceName} onChoose={onChooseRest} />
          </>
        )}
      </CappedCard>
      <Effects preview={preview} />
    </Column>
  );
}
