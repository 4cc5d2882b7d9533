import { useEffect } from 'react';
import { dayOf } from '@/domain/days';
import { eventsOf } from '@/domain/diary/events';
import { wholeTimeline } from '@/domain/diary/timeline';
import { useJournal } from '@/state/services';

const IDLE_MS = 1000;
const ITEMS_AT_ONCE = 1000;

/** Works the timeline out a little at a time after a launch, so that the first tap on the Journal need not. */
export function TimelineUpkeep(): null {
  const journal = useJournal();
  useEffect(() => {
    function step(from: number) {
      const { snapshot } = journal;
      if (from >= snapshot.items.length) return void wholeTimeline(snapshot, dayOf(journal.now()));
      for (const item of snapshot.items.slice(from, from + ITEMS_AT_ONCE)) eventsOf(item);
      timer = setTimeout(() => step(from + ITEMS_AT_ONCE));
    }
    let timer = setTimeout(() => step(0), IDLE_MS);
    return () => clearTimeout(timer);
  }, [journal]);
  return null;
}
