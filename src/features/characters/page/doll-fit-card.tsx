import { t } from '@lingui/core/macro';
import { useMemo, useState, type ReactElement } from 'react';
import { FitLists } from '@/components/fit/fit-lists';
import type { Parts } from '@/domain/characters';
import { fitListsOf, type FitList } from '@/domain/fit/fit';
import { countsAs } from '@/domain/fit/rules';
import type { Id, Item } from '@/domain/types';
import { useSnapshot } from '@/state/snapshot';
import { Card } from '@/ui/card';
import { ChoiceChips } from '@/ui/chips';
import { Column } from '@/ui/layout';

const MAX_CHOICES = 20;

interface Wearer {
  /** The character's heads, or its bodies. */
  choices: readonly Item[];
  item: Item | undefined;
  choose: (id: Id) => void;
  lists: FitList[];
}

function useWearer(parts: Parts, role: 'head' | 'body'): Wearer {
  const { items } = useSnapshot();
  const [chosenId, choose] = useState<Id>();
  const choices = Object.values(parts.current).flatMap((group) =>
    group.filter(({ category }) => countsAs(category, role)),
  );
  const item = choices.find(({ id }) => id === chosenId) ?? choices[0];
  const lists = useMemo(
    () => (item ? fitListsOf(item, items).filter(({ rule, side }) => rule[side] === role) : []),
    [item, items, role],
  );
  return { choices, item, choose, lists };
}

function WearerFits({
  label,
  choices,
  item,
  choose,
  lists,
}: Wearer & { label: string }): ReactElement | null {
  if (!item || lists.length === 0) return null;
  return (
    <Column>
      {choices.length > 1 && (
        <ChoiceChips
          label={label}
          scrollInset={0}
          options={choices.slice(0, MAX_CHOICES).map(({ id, name }) => ({ value: id, label: name }))}
          value={item.id}
          onChange={choose}
        />
      )}
      <FitLists item={item} lists={lists} />
    </Column>
  );
}

/** What fits the whole doll: its head's lists, then its body's. */
export function DollFitCard({ parts }: { parts: Parts }): ReactElement | null {
  const head = useWearer(parts, 'head');
  const body = useWearer(parts, 'body');
  const bodyLists = body.lists.filter((list) => !head.item || list.category !== 'head');
  const lists = [...head.lists, ...bodyLists];
  if (lists.length === 0) return null;
  const isOnePiece = head.item === body.item && body.choices.length === 1;
  return (
    <Card title={t`What fits`}>
      <Column gap="l">
        <WearerFits {...head} label={t`Head`} lists={isOnePiece ? lists : head.lists} />
        {!isOnePiece && <WearerFits {...body} label={t`Body`} lists={bodyLists} />}
      </Column>
    </Card>
  );
}
