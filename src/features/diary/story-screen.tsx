import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { NotFound } from '@/components/notice';
import { characterStory, itemStory, Timeline } from '@/domain/diary/timeline';
import { useSnapshot } from '@/state/snapshot';
import { useToday } from '@/state/today';
import { EmptyState } from '@/ui/empty-state';
import { BackButton, Screen } from '@/ui/screen';
import { TimelineList } from './timeline/timeline-list';

/** The whole timeline of the item or the character that the address names. */
export function StoryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const snapshot = useSnapshot();
  const today = useToday();
  const item = snapshot.item(id);
  const subject = item ?? snapshot.character(id);
  const timeline = useMemo(
    () => new Timeline(item ? itemStory(item, snapshot, today) : characterStory(id, snapshot, today)),
    [id, item, snapshot, today],
  );
  if (!subject) return <NotFound />;
  return (
    <Screen title={t`Story`} subtitle={subject.name} leading={<BackButton />} scroll={false} withMargins>
      <TimelineList timeline={timeline} empty={<EmptyState title={t`Nothing here now`} />} />
    </Screen>
  );
}
