import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { NotFound } from '@/components/notice';
import { firstChoices, type CardChoices, type CardSource } from '@/domain/cards/card';
import { characterSource, lookSource } from '@/domain/cards/sources';
import { yearSource, yearsOf } from '@/domain/cards/year';
import { useSnapshot } from '@/state/snapshot';
import { useToday } from '@/state/today';
import { ChoiceChips } from '@/ui/chips';
import { EmptyState } from '@/ui/empty-state';
import { BackButton, Screen } from '@/ui/screen';
import { BriefScreen } from './brief-screen';
import { CardComposer } from './card-composer';

/** Begins with nothing private each time. */
function FreshCard({ source, children }: { source: CardSource; children?: ReactNode }): ReactElement {
  // By title, so that each year has its own.
  const [chosen, setChosen] = useState(new Map<string, CardChoices>());
  const choices = chosen.get(source.title) ?? firstChoices(source);
  return (
    <CardComposer
      source={source}
      choices={choices}
      onChange={(change) => setChosen(new Map(chosen).set(source.title, { ...choices, ...change }))}
    >
      {children}
    </CardComposer>
  );
}

function YearScreen(): ReactElement {
  const snapshot = useSnapshot();
  const today = useToday();
  const { years, first } = useMemo(() => yearsOf(snapshot, today), [snapshot, today]);
  const [year, setYear] = useState(first);
  const source = useMemo(() => yearSource(year, snapshot, today), [year, snapshot, today]);
  if (years.length === 0)
    return (
      <Screen title={t`My year`} leading={<BackButton />}>
        <EmptyState
          title={t`Your year is still to come`}
          message={t`Once something has arrived or you have written an entry, it is gathered here.`}
        />
      </Screen>
    );
  const options = years.map((value) => ({ value, label: value }));
  return (
    <FreshCard source={source}>
      {years.length > 1 && <ChoiceChips label={t`Year`} options={options} value={year} onChange={setYear} />}
    </FreshCard>
  );
}

export function CardScreen(): ReactElement {
  const { kind, of = '' } = useLocalSearchParams<{ kind: string; of?: string }>();
  const snapshot = useSnapshot();
  const [character, entry, item] = [snapshot.character(of), snapshot.find('entries', of), snapshot.item(of)];
  if (kind === 'year') return <YearScreen />;
  if (kind === 'character' && character) return <FreshCard source={characterSource(character, snapshot)} />;
  if (kind === 'look' && entry?.kind === 'look' && !entry.deletedAt)
    return <FreshCard source={lookSource(entry, snapshot)} />;
  if (kind === 'brief' && item && !item.deletedAt) return <BriefScreen key={item.id} item={item} />;
  return <NotFound />;
}
