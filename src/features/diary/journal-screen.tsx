import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Cameo } from '@/components/drawings/category-drawing';
import { writeEntry } from '@/components/links';
import { TabScreen } from '@/components/tab-screen';
import { ofKind, storyTexts } from '@/domain/diary/filter';
import { memoriesOf } from '@/domain/diary/memories';
import { characterStory, isEmpty, Timeline, wholeTimeline } from '@/domain/diary/timeline';
import type { Period } from '@/domain/periods';
import { forwardDroppedPictures } from '@/platform/photos/picker';
import { useSearch } from '@/state/search';
import { useSnapshot } from '@/state/snapshot';
import { useToday } from '@/state/today';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { useIsWide } from '@/ui/room';
import { WhileFocused } from '@/ui/while-focused';
import { FilterBar, NO_FILTER } from './filter-bar';
import { MemoryCards } from './memory-cards';
import { TimelineList } from './timeline/timeline-list';

const takeDroppedPictures = () => forwardDroppedPictures(writeEntry);

function EmptyJournal(): ReactElement {
  return (
    <TabScreen title={t`Journal`}>
      <WhileFocused effect={takeDroppedPictures} />
      <EmptyState
        picture={<Cameo category="doll" seed="journal" />}
        title={t`Begin with a photo`}
        message={t`Keep the days you spend with your dolls. Orders and arrivals join them by themselves.`}
      >
        <Button kind="primary" icon={Plus} label={t`New entry`} onPress={() => writeEntry()} />
      </EmptyState>
    </TabScreen>
  );
}

export function JournalScreen(): ReactElement {
  const { items, entries, item, character } = useSnapshot();
  const today = useToday();
  const [filter, setFilter] = useState(NO_FILTER);
  const shown = useDeferredValue(filter);
  const { kind } = shown;
  const [jump, setJump] = useState<{ month?: Period; count: number }>({ count: 0 });
  const query = shown.query.trim();
  const characterId = shown.characterId && character(shown.characterId)?.id;
  const whole = wholeTimeline({ items, entries }, today);
  const story = useMemo(() => {
    const all = characterId ? characterStory(characterId, { items, entries }, today) : whole.story;
    return kind ? ofKind(all, kind) : all;
  }, [whole, items, entries, today, characterId, kind]);
  const texts = useMemo(() => storyTexts({ item, character }), [item, character]);
  const foundEntries = useSearch(story.entries, query, texts.ofEntry);
  const events = useSearch(story.events, query, texts.ofEvent);
  const timeline = useMemo(
    () => (story === whole.story && !query ? whole : new Timeline({ entries: foundEntries, events })),
    [whole, story, query, foundEntries, events],
  );
  const isWhole = timeline === whole;
  const memories = useMemo(
    () => (isWhole ? memoriesOf(timeline, entries, today) : []),
    [isWhole, timeline, entries, today],
  );
  const HeaderButton = useIsWide() ? Button : IconButton;

  if (isEmpty(whole.story)) return <EmptyJournal />;
  return (
    <TabScreen
      title={t`Journal`}
      actions={
        <>
          <HeaderButton
            kind="plain"
            icon={Sparkles}
            label={t`My year`}
            onPress={() => router.push('/card/year')}
          />
          <HeaderButton
            kind="primary"
            icon={Plus}
            label={t`New entry`}
            onPress={() => writeEntry({ character: characterId ?? undefined })}
          />
        </>
      }
      scroll={false}
      withMargins
    >
      <WhileFocused effect={takeDroppedPictures} />
      <FilterBar
        timeline={timeline}
        value={filter}
        onChange={(change) => {
          setFilter({ ...filter, ...change });
          setJump({ count: 0 });
        }}
        onJump={(month) => setJump({ month, count: jump.count + 1 })}
      />
      <TimelineList
        // Another choice starts at the top, and a jump at its month.
        key={[query, kind, characterId, jump.count].join()}
        timeline={timeline}
        from={jump.month}
        header={memories.length > 0 ? <MemoryCards memories={memories} /> : null}
        empty={
          <EmptyState title={t`Nothing in the journal matches`}>
            <Button label={t`Show everything`} onPress={() => setFilter(NO_FILTER)} />
          </EmptyState>
        }
      />
    </TabScreen>
  );
}
