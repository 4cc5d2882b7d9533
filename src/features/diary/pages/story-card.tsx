import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { Fact, FactRow } from '@/components/facts';
import { openEntry } from '@/components/links';
import { EntryCover } from '@/components/photos/entry-cover';
import { formatDay } from '@/domain/days';
import { lastCare } from '@/domain/diary/entries';
import { Timeline, type Story } from '@/domain/diary/timeline';
import { describeKind, excerptOf } from '@/domain/diary/words';
import type { Label } from '@/domain/labels';
import { dotted } from '@/domain/text';
import type { CareKind, Id } from '@/domain/types';
import { useToday } from '@/state/today';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { EventRow, QuietLine } from '../timeline/quiet-line';
import { rowsOf } from '../timeline/rows';

const MAX_ROWS = 4;

const LAST_DONE: Record<CareKind, Label> = {
  restrung: () => t`Last restrung`,
  cleaned: () => t`Last cleaned`,
  repaired: () => t`Last repaired`,
  yellowing: () => t`Yellowing last noted`,
};

interface Props {
  /** Of the item or the character. */
  id: Id;
  story: Story;
  onWrite: () => void;
}

/** The latest of a story, and when each kind of care was last done. */
export function StoryCard({ id, story, onWrite }: Props): ReactElement {
  const today = useToday();
  const rows = useMemo(() => {
    // Looks have a card of their own.
    const timeline = new Timeline({ ...story, entries: story.entries.filter(({ kind }) => kind !== 'look') });
    const days = timeline.days.slice(0, MAX_ROWS + 1);
    return rowsOf(timeline, days, days).filter((row) => row.type === 'entry' || row.type === 'event');
  }, [story]);
  const care = lastCare(story.entries);
  return (
    <Card title={t`Story`} aside={<Button kind="plain" label={t`New entry`} onPress={onWrite} />}>
      {care.length > 0 && (
        <FactRow>
          {care.map(([done, day]) => (
            <Fact key={done} label={LAST_DONE[done]()} value={formatDay(day, today)} />
          ))}
        </FactRow>
      )}
      <Column gap="xs">
        {rows
          .slice(0, MAX_ROWS)
          .map((row) =>
            row.type === 'event' ? (
              <EventRow key={row.key} line={row.line} when={formatDay(row.day, today)} />
            ) : (
              <QuietLine
                key={row.key}
                picture={<EntryCover entry={row.entry} />}
                title={excerptOf(row.entry) || describeKind(row.entry) || t`Photos`}
                detail={dotted(formatDay(row.day, today), excerptOf(row.entry) && describeKind(row.entry))}
                onPress={() => openEntry(row.entry)}
              />
            ),
          )}
        {(rows.length > MAX_ROWS || story.entries.length > 0) && (
          <Button
            kind="plain"
            role="link"
            label={t`Read the whole story`}
            onPress={() => router.push(`/story/${id}`)}
          />
        )}
      </Column>
    </Card>
  );
}
