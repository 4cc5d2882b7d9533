import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { dotted } from '@/domain/text';
import type { Tab } from '@/spreadsheet/import/collect';
import { Card } from '@/ui/card';
import { SwitchRow } from '@/ui/toggles';
import { Capped } from './capped';

interface Props {
  tabs: readonly Tab[];
  onChoose: (name: string, isImported: boolean) => void;
}

export function TabsCard({ tabs, onChoose }: Props): ReactElement | null {
  if (tabs.length === 1 && tabs[0]!.isImported) return null;
  return (
    <Card tight title={t`Tabs`}>
      <Capped entries={tabs} first={12}>
        {({ name, rows, isHidden, isImported }) => (
          <SwitchRow
            label={name}
            detail={dotted(
              plural(rows, { one: '# row', other: '# rows' }),
              isHidden && t`Hidden`,
              !isImported && t`Left out`,
            )}
            value={isImported}
            onChange={(value) => onChoose(name, value)}
          />
        )}
      </Capped>
    </Card>
  );
}
