import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { openEntry, writeEntry } from '@/components/links';
import { Cover } from '@/components/photos/cover';
import { EntryCover } from '@/components/photos/entry-cover';
import { describeWait, waitBefore } from '@/domain/diary/events';
import type { Memory } from '@/domain/diary/memories';
import { describeKind, EVENT_SENTENCES, excerptOf, nameOfLine } from '@/domain/diary/words';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { textWidth } from '@/ui/text-scale';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { formatLongDay } from './dates';
import { openLine } from './timeline/quiet-line';

interface Wording {
  when: string;
  title: string;
  detail?: string;
  onPress: () => void;
}

const yearsAgo = (years: number) => plural(years, { 1: 'A year ago today', other: '# years ago today' });

function wordingOf(memory: Memory): Wording {
  if (memory.kind === 'entry') {
    const { entry, years } = memory;
    const title = excerptOf(entry) || describeKind(entry) || formatLongDay(entry.day);
    return { when: yearsAgo(years), title, onPress: () => openEntry(entry) };
  }
  const { line } = memory;
  const name = nameOfLine(line);
  if (memory.kind === 'welcome') {
    return {
      when: describeWait(waitBefore(line[0])) || t`Just arrived`,
      title: t`Welcome home, ${name}`,
      detail: t`Add the first photos`,
      onPress: () => writeEntry({ items: line.map(({ item }) => item.id).join() }),
    };
  }
  const { years, inDays } = memory;
  const onPress = () => openLine(line);
  if (inDays === 0) return { when: yearsAgo(years), title: EVENT_SENTENCES.arrived(name), onPress };
  return {
    when: plural(inDays, { 1: 'Tomorrow', other: 'In # days' }),
    title: plural(years, { 1: `A year with ${name}`, other: `# years with ${name}` }),
    onPress,
  };
}

function MemoryCard({ memory, isAlone }: { memory: Memory; isAlone: boolean }): ReactElement {
  const styles = useStyles();
  // The next card always shows its edge.
  const maxWidth = useWindowDimensions().width - 3 * space.l;
  const { when, title, detail, onPress } = wordingOf(memory);
  return (
    <Touchable
      role="link"
      style={[styles.card, isAlone ? styles.alone : [styles.amongOthers, { maxWidth }]]}
      onPress={onPress}
    >
      <View style={styles.picture}>
        {memory.kind === 'entry' ? <EntryCover entry={memory.entry} /> : <Cover of={memory.line[0].item} />}
      </View>
      <Column gap="none" grow>
        <Text variant="caption" tone="muted">
          {when}
        </Text>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {detail && (
          <Text variant="label" tone="accent">
            {detail}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

export function MemoryCards({ memories }: { memories: readonly Memory[] }): ReactElement {
  const styles = useStyles();
  const isAlone = memories.length === 1;
  const cards = (
    <View role="group" aria-label={t`Memories`} style={styles.cards}>
      {memories.map((memory, place) => (
        <MemoryCard key={place} memory={memory} isAlone={isAlone} />
      ))}
    </View>
  );
  return isAlone ? (
    cards
  ) : (
    <ScrollView horizontal keyboardShouldPersistTaps="handled">
      {cards}
    </ScrollView>
  );
}

const useStyles = makeStyles((palette) => ({
  cards: { flexDirection: 'row', gap: space.s, paddingHorizontal: space.l, paddingTop: space.s },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.s,
    paddingRight: space.m,
    borderRadius: radius.l,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  alone: { flex: 1 },
  amongOthers: { width: textWidth(280) },
  picture: { width: 63, height: 84, borderRadius: radius.s, overflow: 'hidden' },
}));
