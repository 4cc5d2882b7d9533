import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { attempt } from '@/components/outcomes';
import { useArrangement, type Arrangement } from '@/state/arrangement';
import { saveChoice } from '@/state/choices';
import { useJournal } from '@/state/services';
import { ChoiceChips, optionsOf } from '@/ui/chips';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { RadioRow } from '@/ui/toggles';

const KEY_LABELS = {
  name: () => t`Name`,
  purchaseDate: () => t`Purchase date`,
  price: () => t`Price`,
  updated: () => t`Last updated`,
  nextDue: () => t`Next due date`,
};

/** Names are read from A, and what is due soonest matters most. Otherwise the latest or dearest leads. */
const firstDirection = (key: Arrangement['sortKey']) =>
  key === 'name' || key === 'nextDue' ? 'asc' : 'desc';

const DIRECTION_LABELS = { asc: () => t`Ascending`, desc: () => t`Descending` };

export function SortSheet({ onClose }: { onClose: () => void }): ReactElement {
  const sortKey = useArrangement('sortKey');
  const sortDir = useArrangement('sortDir');
  const journal = useJournal();
  const change = (choice: Partial<Arrangement>) => attempt(saveChoice(journal, { settings: choice }));
  return (
    <Sheet title={t`Sort by`} onClose={onClose}>
      <Column gap="none" role="radiogroup" aria-label={t`Sort by`}>
        {optionsOf(KEY_LABELS).map(({ value, label }) => (
          <RadioRow
            key={value}
            label={label}
            checked={value === sortKey}
            onPress={() => value !== sortKey && change({ sortKey: value, sortDir: firstDirection(value) })}
          />
        ))}
      </Column>
      <ChoiceChips
        label={t`Direction`}
        options={optionsOf(DIRECTION_LABELS)}
        value={sortDir}
        onChange={(value) => change({ sortDir: value })}
      />
    </Sheet>
  );
}
