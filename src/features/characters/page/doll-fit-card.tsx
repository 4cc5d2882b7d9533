import { t } from '@lingui/core/macro';
import { useMemo, useState, type ReactElement } from 'react';
import { FitLists } from '@/components/fit/fit-lists';
import type { Parts } from '@/domain/characters';
import { fitListsOf } from '@/domain/fit/fit';
import type { Id, Item } from '@/domain/types';
import { useSnapshot } from '@/state/snapshot';
import { Card } from '@/ui/card';
import { ChoiceChips } from '@/ui/chips';
import { Column } from '@/ui/layout';

const MOST_CHOICES = 20;

interface Props {
  label: string;
  /** The character's heads, or its bodies. */
  choices: readonly Item[];
  /** Leaves out the heads that would suit a body. */
  hasHead?: boolean;
}

function FitsOfOne({ label, choices, hasHead }: Props): ReactElement | null {
  const { items } = useSnapshot();
  const [chosenId, choose] = useState<Id>();
  const item = choices.find(({ id }) => id === chosenId) ?? choices[0];
  const lists = useMemo(() => (item ? fitListsOf(item, items) : []), [item, items]);
  if (!item) return null;
  return (
    <Column>
      {choices.length > 1 && (
        <ChoiceChips
          label={label}
          scrollInset={0}
          options={choices.slice(0, MOST_CHOICES).map(({ id, name }) => ({ value: id, label: name }))}
          value={item.id}
          onChange={choose}
        />
      )}
      <FitLists item={item} lists={lists.filter((list) => !hasHead || list.category !== 'head')} />
    </Column>
  );
}

/** What fits the whole doll: its head's lists, then its body's. */
export function DollFitCard({ parts }: { parts: Parts }): ReactElement | null {
  const { head, body } = parts.current;
  if (head.length + body.length === 0) return null;
  return (
    <Card title={t`What fits`}>
      <Column gap="l">
        <FitsOfOne label={t`Head`} choices={head} />
        <FitsOfOne label={t`Body`} choices={body} hasHead={head.length > 0} />
      </Column>
    </Card>
  );
}
