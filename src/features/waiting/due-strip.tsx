import { plural } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { SlotBanner } from '@/components/banner-slot';
import { countByUrgency } from '@/domain/waiting/waiting';
import { useSnapshot } from '@/state/snapshot';
import { useToday } from '@/state/today';

function describe(overdue: number, thisWeek: number): string {
  if (overdue === 0)
    return plural(thisWeek, { one: '# payment due this week', other: '# payments due this week' });
  const late = plural(overdue, { one: '# payment overdue', other: '# payments overdue' });
  return thisWeek === 0 ? late : `${late} · ${plural(thisWeek, { other: '# due this week' })}`;
}

/** Leads from the Gallery to Waiting while a payment is late or due within a week. */
export function DueStrip(): ReactElement | null {
  const { items } = useSnapshot();
  const today = useToday();
  const { overdue, thisWeek } = useMemo(() => countByUrgency(items, today), [items, today]);
  if (overdue + thisWeek === 0) return null;
  return (
    <SlotBanner
      id={`payments ${overdue} ${thisWeek}`}
      tint={overdue > 0 ? 'red' : 'amber'}
      title={describe(overdue, thisWeek)}
      putOffDays={1}
      onPress={() => router.navigate('/waiting')}
    />
  );
}
