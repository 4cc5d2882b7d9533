import { plural } from '@lingui/core/macro';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { countByUrgency } from '@/domain/waiting';
import { useSnapshot } from '@/state/snapshot';
import { useToday } from '@/state/today';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { usePalette } from '@/ui/theme';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

function describe(overdue: number, thisWeek: number): string {
  if (overdue === 0)
    return plural(thisWeek, { one: '# payment due this week', other: '# payments due this week' });
  const late = plural(overdue, { one: '# payment overdue', other: '# payments overdue' });
  return thisWeek === 0 ? late : `${late} · ${plural(thisWeek, { other: '# due this week' })}`;
}

/** Leads from the Gallery to Waiting while a payment is late or due within a week. */
export function DueStrip(): ReactElement | null {
  const { tints } = usePalette();
  const { items } = useSnapshot();
  const today = useToday();
  const { overdue, thisWeek } = useMemo(() => countByUrgency(items, today), [items, today]);
  if (overdue + thisWeek === 0) return null;
  const tint = overdue > 0 ? 'red' : 'amber';
  return (
    <Touchable
      role="link"
      style={[styles.strip, { backgroundColor: tints[tint].ground }]}
      onPress={() => router.navigate('/waiting')}
    >
      <Icon glyph={Clock} tone={tint} size={18} />
      <Text variant="label" tone={tint} style={styles.words}>
        {describe(overdue, thisWeek)}
      </Text>
      <Icon glyph={ChevronRight} tone={tint} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: TARGET,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.m,
  },
  words: { flex: 1 },
});
