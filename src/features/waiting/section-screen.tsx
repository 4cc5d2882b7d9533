import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { NotFound } from '@/components/notice';
import { waitingOf } from '@/domain/waiting/waiting';
import { useSnapshot } from '@/state/snapshot';
import { useToday } from '@/state/today';
import { ListScreen } from '@/ui/long-lists';
import { isSection, SECTION_LABELS } from './sections';
import { keyOf, WaitingRow, type WaitingEntry } from './waiting-row';

/** The whole of one part of Waiting. */
export function SectionScreen(): ReactElement {
  const { section } = useLocalSearchParams<{ section: string }>();
  const { items } = useSnapshot();
  const today = useToday();
  const waiting = useMemo(() => waitingOf(items, today), [items, today]);
  if (!isSection(section)) return <NotFound />;
  return (
    <ListScreen<WaitingEntry> title={SECTION_LABELS[section]()} rows={waiting[section]} keyOf={keyOf}>
      {(entry) => <WaitingRow entry={entry} />}
    </ListScreen>
  );
}
